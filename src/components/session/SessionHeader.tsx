import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import type { Session } from '@/services/storage/session';
import { getMode } from '@/sstv/modes';
import { formatDayAndTime } from '@/text/format';

import { DirectionBadge } from './DirectionBadge';
import { STATUS_STYLES } from './sessionLabels';

interface SessionHeaderProps {
  /** Without a session the header has only its back button. */
  session: Session | null;
  onBack: () => void;
  onDelete: (session: Session) => void;
}

export function SessionHeader({ session, onBack, onDelete }: SessionHeaderProps) {
  return (
    <ScreenHeader
      leading={<IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      title={session && <SessionTitle session={session} />}
      trailing={
        session && (
          <IconButton icon="trash-outline" label="Delete session" color="danger" onPress={() => onDelete(session)} />
        )
      }
    />
  );
}

function SessionTitle({ session }: { session: Session }) {
  const status = STATUS_STYLES[session.status];
  return (
    <View style={styles.title}>
      <View style={styles.modeLine}>
        <AppText variant="heading" role="heading" isChrome>
          {getMode(session.modeId).name}
        </AppText>
        <DirectionBadge direction={session.direction} />
      </View>
      <AppText variant="caption" color="textTertiary" isChrome adjustsFontSizeToFit>
        {formatDayAndTime(session.startedAt)} ·{' '}
        <AppText variant="caption" color={status.color}>
          {status.label}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: 'center' },
  modeLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
