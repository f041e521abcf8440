import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useReceiver, useReceiverState } from '@/context/ReceiverContext';
import { useServices } from '@/context/ServicesContext';
import { useIsCompact } from '@/hooks/useIsCompact';

import { LevelMeter } from './LevelMeter';

/** The main button. In the compact layout the level meter shares its row. */
export function ReceiveControls() {
  const receiver = useReceiver();
  const { systemSettings } = useServices();
  const isCompact = useIsCompact();
  const isCapturing = useReceiverState(({ phase }) => phase !== 'idle' && phase !== 'starting');
  const isDenied = useReceiverState(({ stopReason }) => stopReason === 'permissionDenied');

  function getButtonProps(): ComponentProps<typeof Button> {
    if (isDenied)
      return { label: 'Open system settings', icon: 'open-outline', onPress: () => void systemSettings.open() };
    const haptic = 'mediumImpact';
    if (isCapturing)
      return { label: 'Stop', icon: 'stop', variant: 'neutral', haptic, onPress: () => void receiver.stop() };
    return { label: 'Start', icon: 'mic', haptic, onPress: () => void receiver.start() };
  }

  return (
    <View style={styles.row}>
      {isCompact && !isDenied && <LevelMeter style={styles.meter} />}
      <Button {...getButtonProps()} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  meter: { width: '56%' },
  button: { flex: 1 },
});
