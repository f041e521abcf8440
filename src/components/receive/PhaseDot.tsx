import { StatusDot } from '@/components/ui/StatusDot';
import type { ColorName } from '@/constants/theme';
import type { ReceiverPhase } from '@/services/receive/receiverState';

const PHASE_COLORS: Record<ReceiverPhase, ColorName> = {
  idle: 'textTertiary',
  starting: 'textTertiary',
  listening: 'accent',
  receiving: 'success',
  signalLost: 'warning',
};

export function PhaseDot({ phase, size }: { phase: ReceiverPhase; size?: number }) {
  return <StatusDot color={PHASE_COLORS[phase]} size={size} isPulsing={phase === 'listening'} />;
}
