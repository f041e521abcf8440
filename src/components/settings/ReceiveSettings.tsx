import { ListGroup } from '@/components/ui/ListGroup';
import { usePhotoPermission } from '@/hooks/usePhotoPermission';
import { useSettings } from '@/hooks/useSettings';

import { SwitchRow } from './SwitchRow';

export function ReceiveSettings() {
  const { settings, updateSettings } = useSettings();
  const requestPhotoPermission = usePhotoPermission();

  /** Permission is requested here, so that no prompt interrupts a reception later. */
  async function updateAutoSave(autoSave: boolean) {
    if (!autoSave || (await requestPhotoPermission())) await updateSettings({ autoSave });
  }

  return (
    <ListGroup title="Receive">
      <SwitchRow
        icon="mic-outline"
        title="Keep received audio"
        description="Stores a WAV with each image"
        isOn={settings.keepAudio}
        onChange={(keepAudio) => updateSettings({ keepAudio })}
      />
      <SwitchRow
        icon="download-outline"
        title="Auto-save decoded images to Photos"
        description="Adds each image that you keep"
        isOn={settings.autoSave}
        onChange={updateAutoSave}
      />
      <SwitchRow
        icon="swap-horizontal-outline"
        title="Slant correction"
        description="Straightens leaning pictures"
        isOn={settings.slantCorrection}
        onChange={(slantCorrection) => updateSettings({ slantCorrection })}
      />
    </ListGroup>
  );
}
