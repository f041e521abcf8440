import { AUTO_MODE_LABEL, ModePickerSheet } from '@/components/ui/ModePickerSheet';
import { PillButton } from '@/components/ui/PillButton';
import { useReceiver, useReceiverState } from '@/context/ReceiverContext';
import { getMode } from '@/sstv/modes';

const TITLE = 'Receive mode';

export function ReceiveModePicker({
  isOpen,
  onOpenChange,
}: {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}) {
  const receiver = useReceiver();
  const fixedModeId = useReceiverState((state) => state.fixedModeId);
  const label = fixedModeId ? getMode(fixedModeId).name : AUTO_MODE_LABEL;
  return (
    <>
      <PillButton
        label={label}
        aria-label={`${TITLE}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => onOpenChange(true)}
      />
      <ModePickerSheet
        isOpen={isOpen}
        onClose={() => onOpenChange(false)}
        title={TITLE}
        selectedModeId={fixedModeId}
        onSelectMode={(modeId) => receiver.setFixedMode(modeId)}
        onSelectAuto={() => receiver.setFixedMode(null)}
      />
    </>
  );
}
