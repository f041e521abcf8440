import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { LoadErrorMessage } from '@/components/session/LoadErrorMessage';
import { SessionDetail } from '@/components/session/SessionDetail';
import { SessionHeader } from '@/components/session/SessionHeader';
import { SessionSkeleton } from '@/components/session/SessionSkeleton';
import { CanvasMessage } from '@/components/ui/CanvasMessage';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/constants/theme';
import { useDeleteSession } from '@/hooks/useDeleteSession';
import { useSession } from '@/hooks/useSessionQueries';
import type { Session } from '@/services/storage/session';

function openHistory() {
  router.dismissTo('/history');
}

export default function SessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: storedSession, isPending, isError, refetch } = useSession(id);
  const deleteSession = useDeleteSession();
  // Stays on screen during the exit transition, in place of "Session not found".
  const [deletedSession, setDeletedSession] = useState<Session | null>(null);
  const session = storedSession ?? deletedSession;

  async function handleDelete(sessionToDelete: Session) {
    Keyboard.dismiss();
    setDeletedSession(sessionToDelete);
    if (await deleteSession(sessionToDelete)) openHistory();
    else setDeletedSession(null);
  }

  function renderContent() {
    if (session) return <SessionDetail key={session.id} session={session} />;
    if (isPending) return <SessionSkeleton />;
    if (isError) return <LoadErrorMessage title="Couldn’t load this session" onRetry={refetch} />;
    return (
      <CanvasMessage
        title="Session not found"
        description="It may have been deleted from this phone."
        action={{ label: 'Open History', onPress: openHistory }}
      />
    );
  }

  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen hasBottomInset>
        <SessionHeader session={session} onBack={openHistory} onDelete={handleDelete} />
        {renderContent()}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
});
