import { router } from 'expo-router';
import { memo, useEffect, useRef, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, spacing } from '@/constants/theme';
import { useHaptics } from '@/context/HapticsContext';
import { useDeleteSession } from '@/hooks/useDeleteSession';
import type { Session } from '@/services/storage/session';

import { SessionRow } from './SessionRow';

interface SwipeableSessionRowProps {
  session: Session;
  /** The list keeps at most one row open. */
  isOpen: boolean;
  setOpenSessionId: Dispatch<SetStateAction<string | null>>;
}

export const SwipeableSessionRow = memo(function SwipeableSessionRow({
  session,
  isOpen,
  setOpenSessionId,
}: SwipeableSessionRowProps) {
  const haptics = useHaptics();
  const deleteSession = useDeleteSession();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const markOpen = () => setOpenSessionId(session.id);
  const markClosed = () => setOpenSessionId((openId) => (openId === session.id ? null : openId));

  useEffect(() => {
    if (!isOpen) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isOpen]);

  function handleOpen() {
    haptics.trigger('lightImpact');
    markOpen();
  }

  function handlePress() {
    if (isOpen) return;
    setOpenSessionId(null);
    router.navigate({ pathname: '/session/[id]', params: { id: session.id } });
  }

  async function handleDelete() {
    if (!(await deleteSession(session))) markClosed();
  }

  const renderDeleteAction = () => (
    <PressableScale
      aria-label="Delete session"
      aria-hidden={!isOpen}
      onPress={handleDelete}
      style={styles.deleteAction}
    >
      <Icon name="trash-outline" size={22} />
      <AppText variant="label" isBold isChrome>
        Delete
      </AppText>
    </PressableScale>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={markOpen}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={markClosed}
    >
      <View style={isOpen ? styles.openRow : styles.closedRow}>
        <SessionRow session={session} onPress={handlePress} onDelete={handleDelete} />
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  closedRow: { backgroundColor: colors.background },
  openRow: { backgroundColor: colors.surface },
  deleteAction: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.dangerFill,
  },
});
