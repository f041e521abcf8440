import { useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ModePickerSheet } from '@/components/ui/ModePickerSheet';
import { useSettings } from '@/context/SettingsContext';
import { useTransmitState, useTransmitter } from '@/context/TransmitContext';
import { getMode } from '@/sstv/modes';
import { formatModeSummary } from '@/text/format';

import { CallsignForm } from './CallsignForm';
import { COLOR_LABELS, POSITION_LABELS } from './overlayLabels';

/** The Callsign and Mode rows, with their sheets. */
export function DraftOptions() {
  const transmitter = useTransmitter();
  const { updateSettings } = useSettings();
  const overlay = useTransmitState((state) => state.overlay);
  const mode = useTransmitState((state) => getMode(state.modeId));
  const [openSheet, setOpenSheet] = useState<'callsign' | 'mode' | null>(null);
  const callsign = overlay.overlayText.trim();
  const callsignStyle = `${POSITION_LABELS[overlay.overlayPosition]} · ${COLOR_LABELS[overlay.overlayColor]}`;

  function closeCallsignSheet() {
    setOpenSheet(null);
    void updateSettings({ lastOverlay: transmitter.getState().overlay });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="text-outline"
          title="Callsign"
          description={callsign ? callsignStyle : 'Optional text in a corner'}
          value={callsign || 'None'}
          onPress={() => setOpenSheet('callsign')}
        />
        <ListRow
          icon="pulse-outline"
          title="Mode"
          description={formatModeSummary(mode)}
          value={mode.name}
          onPress={() => setOpenSheet('mode')}
        />
      </ListGroup>
      <BottomSheet
        isOpen={openSheet === 'callsign'}
        onClose={closeCallsignSheet}
        isModal={false}
        title="Callsign"
        footer={<Button label="Done" onPress={closeCallsignSheet} />}
      >
        <CallsignForm
          initialOverlay={overlay}
          onChange={(nextOverlay) => transmitter.updateDraft({ overlay: nextOverlay })}
        />
      </BottomSheet>
      <ModePickerSheet
        isOpen={openSheet === 'mode'}
        onClose={() => setOpenSheet(null)}
        title="Transmit mode"
        selectedModeId={mode.id}
        onSelectMode={(modeId) => transmitter.updateDraft({ modeId })}
      />
    </>
  );
}
