import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, radius } from '@/constants/theme';
import { OVERLAY_CORNERS } from '@/services/imaging/callsign';
import type { OverlayPosition } from '@/services/imaging/framing';

import { POSITION_LABELS } from './overlayLabels';

interface CornerTileProps {
  position: OverlayPosition;
  isSelected: boolean;
  onPress: () => void;
}

export function CornerTile({ position, isSelected, onPress }: CornerTileProps) {
  const { isTop, isLeft } = OVERLAY_CORNERS[position];
  const color = isSelected ? 'textPrimary' : 'textTertiary';
  const diagramStyle: ViewStyle = {
    justifyContent: isTop ? 'flex-start' : 'flex-end',
    alignItems: isLeft ? 'flex-start' : 'flex-end',
    borderColor: colors[color],
  };
  return (
    <PressableScale
      role="radio"
      aria-label={POSITION_LABELS[position]}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={[styles.diagram, diagramStyle]}>
        <View style={[styles.marker, isSelected && styles.selectedMarker]} />
      </View>
      <AppText variant="captionSmall" color={color} isChrome isCentered numberOfLines={2}>
        {POSITION_LABELS[position]}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  selectedTile: { borderColor: colors.accent },
  diagram: { width: 36, height: 29, padding: 3.5, borderWidth: 1.5, borderRadius: 5 },
  marker: { width: 13, height: 5, borderRadius: 1.5, backgroundColor: colors.textTertiary },
  selectedMarker: { backgroundColor: colors.accent },
});
