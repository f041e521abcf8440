import { useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ModePickerSheet } from '@/components/ui/ModePickerSheet';
import { useTransmitState, useTransmitter } from '@/context/TransmitContext';
import { getMode } from '@/sstv/modes';
import { formatModeSummary } from '@/text/format';

import { COLOR_LABELS, POSITION_LABELS } from './overlayLabels';

/** The Callsign and Mode rows. */
export function DraftOptions({ onEditCallsign }: { onEditCallsign: () => void }) {
  const transmitter = useTransmitter();
  const overlay = useTransmitState((state) => state.overlay);
  const mode = useTransmitState((state) => getMode(state.modeId));
  const [isModePickerOpen, setIsModePickerOpen] = useState(false);
  const callsign = overlay.overlayText.trim();
  const callsignStyle = `${POSITION_LABELS[overlay.overlayPosition]} · ${COLOR_LABELS[overlay.overlayColor]}`;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="text-outline"
          title="Callsign"
          description={callsign ? callsignStyle : 'Optional text in a corner'}
          value={callsign || 'None'}
          onPress={onEditCallsign}
        />
        <ListRow
          icon="pulse-outline"
          title="Mode"
          description={formatModeSummary(mode)}
          value={mode.name}
          onPress={() => setIsModePickerOpen(true)}
        />
      </ListGroup>
      <ModePickerSheet
        isOpen={isModePickerOpen}
        onClose={() => setIsModePickerOpen(false)}
        title="Transmit mode"
        selectedModeId={mode.id}
        onSelectMode={(modeId) => transmitter.updateDraft({ modeId })}
      />
    </>
  );
}
