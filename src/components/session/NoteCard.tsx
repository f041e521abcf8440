import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors, fontFamilies, maxFontScales, spacing, typography } from '@/constants/theme';
import { useNote } from '@/hooks/useNote';
import { MAX_NOTE_LENGTH, type Session } from '@/services/storage/session';

interface NoteCardProps {
  session: Session;
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

export function NoteCard({ session, isFocused, onFocusChange }: NoteCardProps) {
  const { note, editNote, hasSaveFailed } = useNote(session);
  return (
    <Card style={[styles.card, isFocused && styles.focusedCard]}>
      <View style={styles.header}>
        <SectionHeader title="Note" />
        <Icon name="pencil" size={12} color="textTertiary" />
        <AppText
          variant="monoSmall"
          color={note.length < MAX_NOTE_LENGTH ? 'textTertiary' : 'warning'}
          style={styles.counter}
        >
          {`${note.length} / ${MAX_NOTE_LENGTH}`}
        </AppText>
      </View>
      <TextInput
        aria-label="Note"
        value={note}
        onChangeText={editNote}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        scrollEnabled={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        keyboardAppearance="dark"
        placeholder="Add a note"
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={maxFontScales.content}
        style={styles.input}
      />
      {hasSaveFailed && (
        <AppText variant="caption" color="warning" role="alert" style={styles.error}>
          Not enough storage. Free up some space and open this session again to save the note.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderWidth: 1, borderColor: colors.surface },
  focusedCard: { borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 10, paddingHorizontal: spacing.lg - 1 },
  counter: { marginLeft: 'auto' },
  input: {
    ...typography.label,
    flexGrow: 1,
    minHeight: 56,
    paddingTop: 6,
    paddingBottom: 10,
    paddingHorizontal: spacing.lg - 1,
    fontFamily: fontFamilies.system,
    color: colors.textPrimary,
    textAlignVertical: 'top',
    // The card's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg - 1 },
});
