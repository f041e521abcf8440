import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/constants/theme';
import { useReceiverState } from '@/context/ReceiverContext';
import { useIsCompact } from '@/hooks/useIsCompact';

import { LevelMeter } from './LevelMeter';
import { ReadoutRow } from './ReadoutRow';
import { SpectrumDisplay } from './SpectrumDisplay';

export function SignalPanel() {
  const isCompact = useIsCompact();
  return (
    <Card style={styles.panel}>
      <LiveReadoutRow />
      <Divider />
      <SpectrumDisplay />
      {!isCompact && (
        <>
          <Divider />
          <LevelMeter />
        </>
      )}
    </Card>
  );
}

function LiveReadoutRow() {
  return <ReadoutRow readouts={useReceiverState((state) => state.readouts)} />;
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, marginHorizontal: spacing.lg },
});
