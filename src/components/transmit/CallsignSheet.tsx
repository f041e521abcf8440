import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useTransmitState, useTransmitter } from '@/context/TransmitContext';
import { useSettings } from '@/hooks/useSettings';

import { CallsignForm } from './CallsignForm';

/** Edits the draft's callsign while the frame stays in view. Closing it remembers the callsign for the next launch. */
export function CallsignSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const transmitter = useTransmitter();
  const overlay = useTransmitState((state) => state.overlay);
  const { updateSettings } = useSettings();

  function handleClose() {
    onClose();
    void updateSettings({ lastOverlay: overlay });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={handleClose}
      isModal={false}
      title="Callsign"
      footer={<Button label="Done" onPress={handleClose} />}
    >
      <CallsignForm
        initialOverlay={overlay}
        onChange={(nextOverlay) => transmitter.updateDraft({ overlay: nextOverlay })}
      />
    </BottomSheet>
  );
}
