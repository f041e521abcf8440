import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { Readouts } from '@/services/receive/receiverState';
import { formatSigned, MISSING_VALUE } from '@/text/format';

export function ReadoutRow({ readouts: { snrDb, offsetHz, slantPpm } }: { readouts: Readouts }) {
  const height = useIsCompact() ? 28 : 36;
  return (
    <View style={[styles.row, { height }]}>
      <Readout label="Signal" value={snrDb === null ? MISSING_VALUE : String(Math.round(snrDb))} unit="dB" />
      <View style={styles.separator} />
      <Readout label="Tuning" value={formatSigned(offsetHz)} unit="Hz" />
      <View style={styles.separator} />
      <Readout label="Slant" value={formatSigned(slantPpm)} unit="ppm" />
    </View>
  );
}

function Readout({ label, value, unit }: { label: string; value: string; unit: string }) {
  return (
    <AppText variant="caption" color="textTertiary" isChrome isCentered adjustsFontSizeToFit style={styles.readout}>
      {label}&ensp;
      <AppText variant="monoSmall" color={value === MISSING_VALUE ? 'textTertiary' : 'textPrimary'}>
        {`${value} ${unit}`}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  readout: { flex: 1, marginHorizontal: 2 },
  separator: { width: 1, height: 16, backgroundColor: colors.hairline },
});
