import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { Direction, SessionStatus } from '@/services/storage/session';

export const DIRECTION_LABELS: Record<Direction, string> = { rx: 'Received', tx: 'Transmitted' };

export const STATUS_STYLES: Record<SessionStatus, { label: string; icon: IconName; color: ColorName }> = {
  receiving: { label: 'Receiving', icon: 'radio-button-on', color: 'success' },
  complete: { label: 'Complete', icon: 'checkmark-circle', color: 'success' },
  partial: { label: 'Partial', icon: 'alert-circle', color: 'warning' },
  generated: { label: 'Generated', icon: 'disc', color: 'textSecondary' },
  played: { label: 'Played', icon: 'play-circle', color: 'textSecondary' },
  exported: { label: 'Exported', icon: 'arrow-redo-circle', color: 'textSecondary' },
};
