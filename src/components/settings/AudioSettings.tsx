import { useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ModePickerSheet } from '@/components/ui/ModePickerSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSettings } from '@/hooks/useSettings';
import { SAMPLE_RATES } from '@/services/storage/settings';
import { getMode } from '@/sstv/modes';
import { formatModeSummary } from '@/text/format';

const SAMPLE_RATE_OPTIONS = SAMPLE_RATES.map((value) => ({ value, label: `${value} Hz` }));

export function AudioSettings() {
  const { settings, updateSettings } = useSettings();
  const [isModePickerOpen, setIsModePickerOpen] = useState(false);
  const defaultMode = getMode(settings.defaultTxMode);

  return (
    <>
      <ListGroup title="Audio">
        <ListRow icon="speedometer-outline" title="Sample rate" description="For receiving and generated audio">
          <SegmentedControl
            label="Sample rate"
            options={SAMPLE_RATE_OPTIONS}
            value={settings.sampleRate}
            onChange={(sampleRate) => updateSettings({ sampleRate })}
          />
        </ListRow>
        <ListRow
          icon="pulse-outline"
          title="Default TX mode"
          description={formatModeSummary(defaultMode)}
          value={defaultMode.name}
          onPress={() => setIsModePickerOpen(true)}
        />
      </ListGroup>
      <ModePickerSheet
        title="Default TX mode"
        isOpen={isModePickerOpen}
        onClose={() => setIsModePickerOpen(false)}
        selectedModeId={defaultMode.id}
        onSelectMode={(defaultTxMode) => updateSettings({ defaultTxMode })}
      />
    </>
  );
}
