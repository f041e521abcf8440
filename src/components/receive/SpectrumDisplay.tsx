import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { colors, typography } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { SPECTRUM_MAX_HZ, SPECTRUM_MIN_HZ } from '@/sstv/decoder/SpectrumAnalyzer';
import { BLACK_HZ, CENTER_HZ, SYNC_HZ, WHITE_HZ } from '@/sstv/tones';

import { SpectrumTrace } from './SpectrumTrace';
import { Waterfall } from './Waterfall';

const REGULAR_HEIGHTS = { trace: 32, waterfall: 68, axis: 24 };
const COMPACT_HEIGHTS = { trace: 20, waterfall: 40, axis: 22 };
const LABEL_WIDTH = 80;

const FREQUENCY_MARKS = [
  { frequencyHz: SYNC_HZ, name: 'Sync' },
  { frequencyHz: BLACK_HZ, name: 'Black' },
  { frequencyHz: CENTER_HZ, name: null },
  { frequencyHz: WHITE_HZ, name: 'White' },
].map((mark) => ({
  ...mark,
  left: `${(100 * (mark.frequencyHz - SPECTRUM_MIN_HZ)) / (SPECTRUM_MAX_HZ - SPECTRUM_MIN_HZ)}%` as const,
}));

/** The spectrum trace over the waterfall, with their frequency axis. Spare height goes to the waterfall. */
export function SpectrumDisplay() {
  const heights = useIsCompact() ? COMPACT_HEIGHTS : REGULAR_HEIGHTS;
  return (
    <View accessible role="img" aria-label="Waterfall, 1000 to 2500 hertz" style={styles.growing}>
      <View style={[styles.growing, { height: heights.trace + heights.waterfall }]}>
        <SpectrumTrace height={heights.trace} />
        <Divider />
        <Waterfall />
        {FREQUENCY_MARKS.map(({ frequencyHz, left }) => (
          <View key={frequencyHz} style={[styles.gridLine, { left }]}>
            <View style={styles.tick} />
          </View>
        ))}
      </View>
      <View style={[styles.axis, { height: heights.axis }]}>
        {FREQUENCY_MARKS.map((mark) => (
          <FrequencyLabel key={mark.frequencyHz} {...mark} />
        ))}
      </View>
    </View>
  );
}

/** Larger text would make neighbouring labels overlap, so these ignore the system text size. */
function FrequencyLabel({ frequencyHz, name, left }: (typeof FREQUENCY_MARKS)[number]) {
  return (
    <AppText
      variant="caption"
      color="textTertiary"
      isCentered
      allowFontScaling={false}
      style={[styles.label, styles.labelText, { left }]}
    >
      <AppText variant="monoSmall" color="textSecondary" allowFontScaling={false} style={styles.labelText}>
        {frequencyHz}
      </AppText>
      {name && ` ${name}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  gridLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    marginLeft: -0.5,
    justifyContent: 'flex-end',
    backgroundColor: colors.hairline,
  },
  tick: { height: 4, backgroundColor: colors.textSecondary },
  axis: { justifyContent: 'center' },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
  labelText: { fontSize: typography.captionSmall.fontSize, letterSpacing: -0.2 },
});
