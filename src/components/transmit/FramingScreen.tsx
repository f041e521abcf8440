import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PillButton } from '@/components/ui/PillButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useTransmitState, useTransmitter } from '@/context/TransmitContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLeaveAppGuard } from '@/hooks/useLeaveAppGuard';

import { DraftOptions } from './DraftOptions';
import { FramingArea } from './FramingArea';
import { PlacementControls } from './PlacementControls';

export function FramingScreen() {
  const transmitter = useTransmitter();
  const guardLeaveApp = useLeaveAppGuard();
  const photo = useTransmitState((state) => state.photo);
  const isLoadingPhoto = useTransmitState((state) => state.isLoadingPhoto);
  const gap = useIsCompact() ? spacing.xs : spacing.md;

  const choosePhoto = () => guardLeaveApp(() => transmitter.choosePhoto());
  const mainButton = photo ? (
    <Button label="Generate" icon="pulse" disabled={isLoadingPhoto} onPress={() => transmitter.generateAudio()} />
  ) : (
    <Button label="Choose photo" icon="image" disabled={isLoadingPhoto} onPress={choosePhoto} />
  );

  return (
    <Screen footer={mainButton}>
      <ScreenHeader
        title="Transmit"
        trailing={
          photo && (
            <PillButton label="Choose photo" icon="image-outline" disabled={isLoadingPhoto} onPress={choosePhoto} />
          )
        }
      />
      <FramingArea />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.controls}
        contentContainerStyle={[styles.content, { gap }]}
      >
        {photo && <PlacementControls image={photo.image} />}
        <DraftOptions />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.lg },
});
