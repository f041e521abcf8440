import type { SkImage } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { Slider } from '@/components/ui/Slider';
import { spacing } from '@/constants/theme';
import { useHaptics } from '@/context/HapticsContext';
import { useTransmitState, useTransmitter } from '@/context/TransmitContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import { FIT_MODE_LABELS, type FitMode } from '@/services/imaging/framing';
import { computeMinScale, MAX_SCALE, resolvePlacement, scalePlacement } from '@/services/imaging/placement';
import { getImageSize } from '@/services/imaging/rasterize';
import { getMode } from '@/sstv/modes';

const FIT_OPTIONS: SegmentOption<FitMode>[] = [
  { value: 'fit', label: FIT_MODE_LABELS.fit, icon: 'contract' },
  { value: 'fill', label: FIT_MODE_LABELS.fill, icon: 'expand' },
  { value: 'free', label: FIT_MODE_LABELS.free, icon: 'move' },
];

/** Fit, Fill and Free, and the logarithmic scale slider. */
export function PlacementControls({ image }: { image: SkImage }) {
  const transmitter = useTransmitter();
  const haptics = useHaptics();
  const isCompact = useIsCompact();
  const mode = useTransmitState((state) => getMode(state.modeId));
  const draftPlacement = useTransmitState((state) => state.placement);
  const layout = { photoSize: getImageSize(image), frameSize: mode };
  const placement = resolvePlacement(draftPlacement, layout);
  const scaleText = `${placement.scale.toFixed(2)}×`;
  const minScale = computeMinScale(layout);
  const scaleRatio = MAX_SCALE / minScale;

  function handleSliderChange(position: number) {
    const scale = minScale * scaleRatio ** position;
    const hasCrossedFill = scale >= 1 !== placement.scale >= 1;
    if (hasCrossedFill) haptics.trigger('selection');
    const center = { x: mode.width / 2, y: mode.height / 2 };
    transmitter.updateDraft({ placement: scalePlacement(placement, layout, scale / placement.scale, center) });
  }

  return (
    <>
      {!isCompact && (
        <AppText variant="caption" color="textTertiary" isCentered isChrome style={styles.hint}>
          Pinch to scale, drag to reposition
        </AppText>
      )}
      <SegmentedControl
        label="Framing"
        options={FIT_OPTIONS}
        value={placement.fit}
        onChange={(fit) => transmitter.updateDraft({ placement: { ...placement, fit } })}
      />
      <View style={styles.scaleRow}>
        <AppText variant="label" color="textSecondary" isChrome aria-hidden>
          Scale
        </AppText>
        <Slider
          label="Scale"
          valueText={scaleText}
          value={Math.log(placement.scale / minScale) / Math.log(scaleRatio)}
          onValueChange={handleSliderChange}
          style={styles.slider}
        />
        <AppText variant="monoMedium" isChrome>
          {scaleText}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.xs },
  scaleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg },
  slider: { flex: 1 },
});
