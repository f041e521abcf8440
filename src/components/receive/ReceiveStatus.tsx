import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatusRow } from '@/components/ui/StatusRow';
import { spacing } from '@/constants/theme';
import { useReceiverState } from '@/context/ReceiverContext';
import type { ReceiverState } from '@/services/receive/receiverState';
import { getResultTitle, PHASE_TITLES, STOP_REASON_TEXTS } from '@/services/receive/receiverText';
import type { Mode } from '@/sstv/modes';
import { formatTimer } from '@/text/format';

import { LineCounter } from './LineCounter';
import { PhaseDot } from './PhaseDot';

export function ReceiveStatus() {
  const phase = useReceiverState((state) => state.phase);
  const mode = useReceiverState((state) => state.mode);
  const detail = useReceiverState(getDetail);
  return (
    <StatusRow
      indicator={<PhaseDot phase={phase} />}
      title={PHASE_TITLES[phase]}
      modeName={mode?.name}
      detail={detail}
      counter={<LiveLineCounter mode={mode} />}
      counterDetail={<RemainingTime />}
      style={styles.status}
    />
  );
}

function LiveLineCounter({ mode }: { mode: Mode | null }) {
  return <LineCounter rowCount={useReceiverState((state) => state.rowCount)} mode={mode} />;
}

function RemainingTime() {
  const remainingS = useReceiverState((state) => state.remainingS);
  if (remainingS === null) return null;
  return (
    <>
      {formatTimer(remainingS * 1000)}
      <AppText variant="label" color="textTertiary">
        {' left'}
      </AppText>
    </>
  );
}

function getDetail({ phase, mode, visCode, rowCount, stopReason, hasUnknownVis, fixedModeId }: ReceiverState): string {
  if (phase === 'receiving') return visCode === null ? 'From line sync' : `VIS ${visCode}`;
  if (stopReason) return STOP_REASON_TEXTS[stopReason].summary;
  if (mode) return getResultTitle(rowCount === mode.height);
  if (phase !== 'listening' || hasUnknownVis) return 'No mode detected';
  return fixedModeId ? 'Waiting for line sync' : 'Waiting for a VIS header';
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg },
});
