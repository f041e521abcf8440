import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';
import { MODES, type Mode } from '@/sstv/modes';
import { formatDimensions, formatModeDuration } from '@/text/format';

import { AppText } from './AppText';
import { RadioRow } from './RadioRow';

const DURATION_BAR_WIDTH = 44;
/** In a narrower window, or with larger text, the mode's name needs the space of the duration bar. */
const MIN_WIDTH_WITH_BAR = 360;
const MAX_DURATION_S = Math.max(...MODES.map((mode) => mode.roundedDurationS));

interface ModeRowProps {
  mode: Mode;
  isSelected: boolean;
  onPress: () => void;
}

export function ModeRow({ mode, isSelected, onPress }: ModeRowProps) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <RadioRow
      aria-label={mode.name}
      accessibilityHint={`${mode.width} by ${mode.height} pixels, ${mode.roundedDurationS} seconds`}
      isSelected={isSelected}
      onPress={onPress}
    >
      <AppText variant="body" isChrome style={styles.name}>
        {mode.name}
      </AppText>
      <AppText variant="monoSmall" color="textTertiary" isChrome>
        {formatDimensions(mode)}
      </AppText>
      <View style={styles.duration}>
        {width / fontScale >= MIN_WIDTH_WITH_BAR && (
          <View style={styles.track}>
            <View style={[styles.fill, { width: (DURATION_BAR_WIDTH * mode.roundedDurationS) / MAX_DURATION_S }]} />
          </View>
        )}
        <AppText variant="monoMedium" isChrome style={styles.seconds}>
          {formatModeDuration(mode)}
        </AppText>
      </View>
    </RadioRow>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  duration: { flexDirection: 'row', alignItems: 'center', marginLeft: spacing.xs },
  track: { width: DURATION_BAR_WIDTH, borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: 4, borderRadius: radius.pill, backgroundColor: colors.textSecondary },
  seconds: { minWidth: 52, textAlign: 'right' },
});
