import { format } from 'date-fns/format';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, maxFontScales, spacing } from '@/constants/theme';
import { FIT_MODE_LABELS, framingSchema } from '@/services/imaging/framing';
import type { Session } from '@/services/storage/session';
import { formatDimensions, formatSigned, formatTimer, MISSING_VALUE } from '@/text/format';

/** The longest value, `256 / 256`, and the gap after it, at the default text size. */
const MIN_FIELD_WIDTH = 84;

function formatFraming(framingJson: string | null): string {
  if (framingJson === null) return MISSING_VALUE;
  const { fit, scale } = framingSchema.parse(JSON.parse(framingJson));
  return fit === 'free' ? `${FIT_MODE_LABELS.free} ${scale.toFixed(2)}×` : FIT_MODE_LABELS[fit];
}

/** `2027-01-08 · 09:32:00 UTC`. The date is included because it can differ from the local one. */
function formatUtcTime(timestampMs: number): string {
  return new Date(timestampMs)
    .toISOString()
    .replace('T', ' · ')
    .replace(/\.\d+Z/, ' UTC');
}

function listFields(session: Session): [label: string, value: string][] {
  const { direction, visCode, slantPpm } = session;
  return [
    ['VIS code', visCode === null ? MISSING_VALUE : String(visCode)],
    ['Duration', formatTimer(session.durationMs)],
    [direction === 'rx' ? 'Lines decoded' : 'Lines', `${session.linesDecoded} / ${session.linesTotal}`],
    ['Size', formatDimensions(session)],
    ['Sample rate', `${session.sampleRate} Hz`],
    direction === 'rx'
      ? ['Slant correction', slantPpm === null ? MISSING_VALUE : `${formatSigned(slantPpm)} ppm`]
      : ['Framing', formatFraming(session.framingJson)],
  ];
}

export function MetadataCard({ session }: { session: Session }) {
  const minWidth = MIN_FIELD_WIDTH * Math.min(useWindowDimensions().fontScale, maxFontScales.content);
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {listFields(session).map(([label, value]) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={[styles.field, { minWidth }]}>
            <AppText variant="caption" color="textTertiary">
              {label}
            </AppText>
            <AppText variant="monoMedium">{value}</AppText>
          </View>
        ))}
      </View>
      <View accessible style={styles.startTime}>
        <AppText variant="caption" color="textTertiary">
          Started{' '}
          <AppText variant="monoSmall" color="textSecondary">
            {format(session.startedAt, 'HH:mm:ss')}
          </AppText>
        </AppText>
        <AppText variant="monoSmall" color="textTertiary">
          {formatUtcTime(session.startedAt)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, paddingTop: spacing.md, paddingBottom: 10 },
  field: { flexBasis: '33%', flexGrow: 1, gap: 2 },
  startTime: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
