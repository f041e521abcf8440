import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useSessionStore } from '@/context/StorageContext';
import type { Session } from '@/services/storage/session';

import { MetadataCard } from './MetadataCard';
import { NoteCard } from './NoteCard';
import { PictureViewer } from './PictureViewer';
import { SessionActionTiles } from './SessionActionTiles';

export function SessionDetail({ session }: { session: Session }) {
  const hasImage = useSessionStore().hasFile(session.imagePath);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isNoteFocused, setIsNoteFocused] = useState(false);

  /** The note comes last, so the end of the content keeps it in view as the keyboard opens or the text grows. */
  function revealNote() {
    if (isNoteFocused) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={revealNote}
      onContentSizeChange={revealNote}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <PictureViewer session={session} hasImage={hasImage} />
      <View style={styles.cards}>
        <SessionActionTiles session={session} hasImage={hasImage} />
        <MetadataCard session={session} />
        <NoteCard session={session} isFocused={isNoteFocused} onFocusChange={setIsNoteFocused} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cards: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
