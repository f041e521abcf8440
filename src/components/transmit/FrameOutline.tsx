import type { SkRect } from '@shopify/react-native-skia';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/constants/theme';

const MARK_THICKNESS = 3;
const MARK_LENGTH = 21;

const TOP_EDGE = { top: -MARK_THICKNESS, borderTopWidth: MARK_THICKNESS };
const BOTTOM_EDGE = { bottom: -MARK_THICKNESS, borderBottomWidth: MARK_THICKNESS };
const LEFT_EDGE = { left: -MARK_THICKNESS, borderLeftWidth: MARK_THICKNESS };
const RIGHT_EDGE = { right: -MARK_THICKNESS, borderRightWidth: MARK_THICKNESS };

const CORNER_STYLES: ViewStyle[] = [
  { ...TOP_EDGE, ...LEFT_EDGE },
  { ...TOP_EDGE, ...RIGHT_EDGE },
  { ...BOTTOM_EDGE, ...LEFT_EDGE },
  { ...BOTTOM_EDGE, ...RIGHT_EDGE },
];

interface FrameOutlineProps extends PropsWithChildren {
  rect: SkRect;
  hasPhoto: boolean;
}

/** The frame's edge and corner marks, with a thirds grid over a photo. It lets touches through. */
export function FrameOutline({ rect, hasPhoto, children }: FrameOutlineProps) {
  const { x, y, width, height } = rect;
  const markColor = hasPhoto ? colors.textPrimary : colors.textTertiary;
  return (
    <View style={[styles.frame, !hasPhoto && styles.emptyFrame, { left: x, top: y, width, height }]}>
      {hasPhoto && <View style={styles.middleColumn} />}
      {hasPhoto && <View style={styles.middleRow} />}
      {children}
      <View style={[styles.edge, { borderColor: hasPhoto ? colors.frameEdge : colors.hairline }]} />
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.mark, cornerStyle, { borderColor: markColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  emptyFrame: { backgroundColor: colors.surface },
  edge: { position: 'absolute', inset: -1, borderWidth: 1 },
  mark: { position: 'absolute', width: MARK_LENGTH, height: MARK_LENGTH },
  middleColumn: {
    position: 'absolute',
    insetBlock: 0,
    insetInline: '33.3%',
    borderLeftWidth: 0.5,
    borderRightWidth: 0.5,
    borderColor: colors.frameGrid,
  },
  middleRow: {
    position: 'absolute',
    insetBlock: '33.3%',
    insetInline: 0,
    borderTopWidth: 0.5,
    borderBottomWidth: 0.5,
    borderColor: colors.frameGrid,
  },
});
