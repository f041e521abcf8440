import { fitRects, type SkRect, type SkSize } from '@shopify/react-native-skia';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CanvasMessage } from '@/components/ui/CanvasMessage';
import { FadeView } from '@/components/ui/FadeView';
import { colors, spacing } from '@/constants/theme';
import { useTransmitState } from '@/context/TransmitContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { getMode } from '@/sstv/modes';

import { FrameOutline } from './FrameOutline';
import { FramingEditor } from './FramingEditor';

/** Shows enough of the photo around the frame to tell what a drag would bring in. */
const HORIZONTAL_MARGIN = 30;

function computeFrameRect(areaSize: SkSize, modeSize: SkSize, verticalMargin: number): SkRect {
  const bounds = {
    x: HORIZONTAL_MARGIN,
    y: verticalMargin,
    width: areaSize.width - 2 * HORIZONTAL_MARGIN,
    height: areaSize.height - 2 * verticalMargin,
  };
  return fitRects('contain', { x: 0, y: 0, width: modeSize.width, height: modeSize.height }, bounds).dst;
}

/** The frame in the mode's aspect, as large as the controls below it allow. */
export function FramingArea() {
  const photo = useTransmitState((state) => state.photo);
  const isLoadingPhoto = useTransmitState((state) => state.isLoadingPhoto);
  const mode = useTransmitState((state) => getMode(state.modeId));
  const isCompact = useIsCompact();
  const [areaSize, handleLayout] = useLayoutSize();
  const frameRect = computeFrameRect(areaSize, mode, isCompact ? spacing.sm : spacing.xl);

  return (
    <View testID="framing-area" onLayout={handleLayout} style={[styles.area, isCompact && styles.compactArea]}>
      {photo && frameRect.width > 0 && <FramingEditor photo={photo} frameRect={frameRect} />}
      <FrameOutline rect={frameRect} hasPhoto={photo !== null}>
        {isLoadingPhoto && <LoadingOverlay />}
        {!isLoadingPhoto && !photo && (
          <CanvasMessage title="No image chosen" description={'Pick a photo, frame it\nand turn it into sound.'} />
        )}
      </FrameOutline>
    </View>
  );
}

function LoadingOverlay() {
  return (
    <FadeView accessible aria-busy aria-live="polite" style={styles.loading}>
      <ActivityIndicator color={colors.textPrimary} />
      <AppText variant="label" isBold isChrome>
        Opening photo…
      </AppText>
    </FadeView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 200, overflow: 'hidden' },
  compactArea: { marginBottom: spacing.sm },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, backgroundColor: colors.scrim },
});
