import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FadeView } from '@/components/ui/FadeView';
import { PillButton } from '@/components/ui/PillButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useTransmitState, useTransmitter } from '@/context/TransmitContext';
import { useChoosePhoto } from '@/hooks/useChoosePhoto';
import { useIsCompact } from '@/hooks/useIsCompact';

import { CallsignSheet } from './CallsignSheet';
import { DraftOptions } from './DraftOptions';
import { FramingArea } from './FramingArea';
import { PlacementControls } from './PlacementControls';

export function FramingScreen() {
  const transmitter = useTransmitter();
  const choosePhoto = useChoosePhoto();
  const photo = useTransmitState((state) => state.photo);
  const isLoadingPhoto = useTransmitState((state) => state.isLoadingPhoto);
  const [isEditingCallsign, setIsEditingCallsign] = useState(false);
  const gap = useIsCompact() ? spacing.xs : spacing.md;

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
      <ScrollView alwaysBounceVertical={false} style={styles.controls}>
        <FadeView
          isVisible={!isEditingCallsign}
          aria-hidden={isEditingCallsign}
          style={[styles.content, { gap }, isEditingCallsign && styles.inert]}
        >
          {photo && <PlacementControls image={photo.image} />}
          <DraftOptions onEditCallsign={() => setIsEditingCallsign(true)} />
        </FadeView>
      </ScrollView>
      <CallsignSheet isOpen={isEditingCallsign} onClose={() => setIsEditingCallsign(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.lg },
  inert: { pointerEvents: 'box-only' },
});
