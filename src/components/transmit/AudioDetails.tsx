import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/constants/theme';
import type { Transmission } from '@/services/transmit/Transmission';
import { computeSampleCount } from '@/sstv/encoder/SstvEncoder';
import { computeWavByteCount } from '@/sstv/wav';
import { formatByteCount, formatTimer } from '@/text/format';

interface Detail {
  label: string;
  value: string;
}

function listFileDetails({ mode, sampleRate }: Transmission): Detail[] {
  return [
    { label: 'Sample rate', value: `${sampleRate} Hz` },
    { label: 'Format', value: 'Mono 16-bit' },
    { label: 'File size', value: formatByteCount(computeWavByteCount(computeSampleCount(mode, sampleRate))) },
  ];
}

/** The properties of the WAV file, one per row. */
export function AudioDetails({ transmission }: { transmission: Transmission }) {
  const details = [
    { label: 'Duration', value: formatTimer(transmission.mode.durationMs) },
    ...listFileDetails(transmission),
  ];
  return (
    <Card style={styles.details}>
      {details.map((detail, index) => (
        <Fragment key={detail.label}>
          {index > 0 && <Divider />}
          <LabeledValue {...detail} isRow />
        </Fragment>
      ))}
    </Card>
  );
}

/** The properties of the WAV file side by side, where there is no room for `AudioDetails`. */
export function AudioSummary({ transmission }: { transmission: Transmission }) {
  return (
    <Card style={styles.summary}>
      {listFileDetails(transmission).map((detail) => (
        <LabeledValue key={detail.label} {...detail} />
      ))}
    </Card>
  );
}

function LabeledValue({ label, value, isRow = false }: Detail & { isRow?: boolean }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={isRow ? styles.row : styles.column}>
      <AppText variant={isRow ? 'label' : 'caption'} color="textTertiary">
        {label}
      </AppText>
      <AppText variant="monoMedium" color="textSecondary">
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  row: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  summary: {
    minHeight: 72,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  column: { gap: 2 },
});
