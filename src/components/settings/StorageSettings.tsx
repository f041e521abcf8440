import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/context/ConfirmContext';
import { useReceiver } from '@/context/ReceiverContext';
import { useSessionStore } from '@/context/StorageContext';
import { createStorageToast } from '@/context/storageToast';
import { useToast } from '@/context/ToastContext';
import { useStorageUsage } from '@/hooks/useSessionQueries';
import { isPictureArriving } from '@/services/receive/receiverState';
import type { StorageUsage } from '@/services/storage/session';
import { formatByteCount, MISSING_VALUE } from '@/text/format';

import { UsageBreakdown } from './UsageBreakdown';

function formatSessionCount({ sessionCount }: StorageUsage): string {
  return sessionCount === 1 ? '1 session' : `${sessionCount} sessions`;
}

function formatTotalSize({ imageByteCount, audioByteCount }: StorageUsage): string {
  return formatByteCount(imageByteCount + audioByteCount);
}

export function StorageSettings() {
  const store = useSessionStore();
  const receiver = useReceiver();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { data: usage, isError } = useStorageUsage();
  const placeholder = isError ? 'Couldn’t be measured' : 'Measuring…';

  async function deleteAllHistory() {
    const keptItems = isPictureArriving(receiver.getState())
      ? 'Copies in Photos and the picture now arriving'
      : 'Copies in Photos';
    const isConfirmed = await confirm({
      title: 'Delete all history?',
      subtitle: usage && `${formatSessionCount(usage)} · ${formatTotalSize(usage)}`,
      message: `Every image, audio file and note is removed. ${keptItems} are kept. This cannot be undone.`,
      confirmLabel: 'Delete all',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.deleteAllSessions().then(
      () => showToast({ kind: 'success', title: 'History deleted' }),
      () => showToast(createStorageToast('Delete a few sessions in History first, then try again.')),
    );
  }

  return (
    <ListGroup title="Storage">
      <ListRow
        icon="pie-chart-outline"
        title="Storage used"
        description={usage ? formatSessionCount(usage) : placeholder}
        trailing={<AppText variant="monoMedium">{usage ? formatTotalSize(usage) : MISSING_VALUE}</AppText>}
      >
        {usage && <UsageBreakdown usage={usage} />}
      </ListRow>
      <ListRow
        icon="trash-outline"
        title="Delete all history"
        description="Removes every image and audio file"
        isDestructive
        disabled={usage?.sessionCount === 0}
        onPress={deleteAllHistory}
      />
    </ListGroup>
  );
}
