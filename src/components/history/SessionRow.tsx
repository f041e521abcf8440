import { StyleSheet, View } from 'react-native';

import { DirectionBadge } from '@/components/session/DirectionBadge';
import { DIRECTION_LABELS, STATUS_STYLES } from '@/components/session/sessionLabels';
import { SessionPicture } from '@/components/session/SessionPicture';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { colors, radius, spacing } from '@/constants/theme';
import type { Session } from '@/services/storage/session';
import { getMode } from '@/sstv/modes';
import { formatClockTime, formatDayAndTime } from '@/text/format';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SessionRowProps {
  session: Session;
  onPress: () => void;
  /** The screen reader's counterpart of the swipe. */
  onDelete: () => void;
}

function describeSession({ modeId, direction, startedAt, status, audioPath }: Session): string {
  const parts = [
    getMode(modeId).name,
    DIRECTION_LABELS[direction],
    formatDayAndTime(startedAt),
    STATUS_STYLES[status].label,
  ];
  return (audioPath ? [...parts, 'with audio'] : parts).join(', ');
}

export function SessionRow({ session, onPress, onDelete }: SessionRowProps) {
  return (
    <PressableScale
      aria-label={describeSession(session)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      onPress={onPress}
      style={rowStyles.row}
    >
      <View style={rowStyles.thumbnail}>
        <SessionPicture
          session={session}
          path={session.thumbPath}
          fallback={<Icon name="image-outline" size={24} color="textTertiary" />}
        />
        <View style={styles.thumbnailOutline} />
      </View>
      <View style={rowStyles.text}>
        <View style={styles.line}>
          <AppText variant="body" isBold style={styles.modeName}>
            {getMode(session.modeId).name}
          </AppText>
          <AppText variant="monoSmall" color="textTertiary">
            {formatClockTime(session.startedAt)}
          </AppText>
        </View>
        <View style={styles.line}>
          <StatusLine session={session} />
          {session.audioPath !== null && <Icon name="volume-medium-outline" size={18} color="textSecondary" />}
        </View>
      </View>
    </PressableScale>
  );
}

function StatusLine({ session }: { session: Session }) {
  const { label, icon, color } = STATUS_STYLES[session.status];
  const decodedPercent = Math.floor((100 * session.linesDecoded) / session.linesTotal);
  return (
    <View style={styles.statusLine}>
      <DirectionBadge direction={session.direction} />
      <View style={styles.status}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="label" color={session.status === 'partial' ? color : 'textSecondary'}>
          {label}
        </AppText>
      </View>
      {session.status === 'partial' && (
        <AppText variant="monoSmall" color="textTertiary">
          {`${decodedPercent}%`}
        </AppText>
      )}
    </View>
  );
}

/** The row's geometry, which its loading placeholder shares. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  thumbnail: {
    width: 100,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1, gap: spacing.sm },
});

const styles = StyleSheet.create({
  thumbnailOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.thumbnail,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  modeName: { flexGrow: 1 },
  statusLine: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
