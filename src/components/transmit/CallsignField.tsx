import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, fontFamilies, maxFontScales, MIN_TOUCH_SIZE, radius, spacing, typography } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { MAX_OVERLAY_TEXT_LENGTH } from '@/services/imaging/framing';

const HEIGHT = 52;

export function CallsignField({ value, onChange }: { value: string; onChange: (value: string) => void }) {
  const { fontSize } = useIsCompact() ? typography.body : typography.monoLarge;
  return (
    <View style={styles.field}>
      <BottomSheetTextInput
        aria-label="Callsign text"
        value={value}
        // Text that an input method is still composing can exceed `maxLength`.
        onChangeText={(text) => onChange(text.slice(0, MAX_OVERLAY_TEXT_LENGTH))}
        maxLength={MAX_OVERLAY_TEXT_LENGTH}
        placeholder="Your callsign"
        placeholderTextColor={colors.textTertiary}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        maxFontSizeMultiplier={maxFontScales.chrome}
        style={[styles.input, { fontSize }, value !== '' && styles.filledInput]}
      />
      <AppText variant="monoSmall" color="textTertiary" isChrome>
        {`${value.length} / ${MAX_OVERLAY_TEXT_LENGTH}`}
      </AppText>
      {value !== '' && (
        <PressableScale aria-label="Clear callsign" onPress={() => onChange('')} style={styles.clearButton}>
          <Icon name="close-circle" color="textTertiary" />
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    color: colors.textPrimary,
  },
  filledInput: { fontFamily: fontFamilies.monoBold },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.lg,
  },
});
