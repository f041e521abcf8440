import { ScrollView, StyleSheet } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { WarningBanner } from '@/components/ui/WarningBanner';
import { spacing } from '@/constants/theme';
import { useTransmitState, useTransmitter } from '@/context/TransmitContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsSystemVolumeLow } from '@/hooks/useIsSystemVolumeLow';
import type { Transmission } from '@/services/transmit/Transmission';

import { AudioDetails, AudioSummary } from './AudioDetails';
import { OutputActions } from './OutputActions';
import { OutputProgress } from './OutputProgress';
import { VolumeCard } from './VolumeCard';

/** The Transmit tab after Generate: generating, ready and playing. */
export function OutputScreen({ transmission }: { transmission: Transmission }) {
  const transmitter = useTransmitter();
  const isGenerating = useTransmitState((state) => state.generationProgress !== null);
  const GenerationDetails = useIsCompact() ? AudioSummary : AudioDetails;

  return (
    <Screen footer={<OutputActions key={String(isGenerating)} isGenerating={isGenerating} />}>
      <ScreenHeader
        title="Transmit"
        trailing={!isGenerating && <PillButton label="Edit" icon="crop" onPress={() => transmitter.discardOutput()} />}
      />
      <OutputProgress transmission={transmission} />
      <ScrollView alwaysBounceVertical={false} style={styles.cards} contentContainerStyle={styles.content}>
        {isGenerating ? (
          <GenerationDetails transmission={transmission} />
        ) : (
          <PlaybackCards transmission={transmission} />
        )}
      </ScrollView>
    </Screen>
  );
}

function PlaybackCards({ transmission }: { transmission: Transmission }) {
  const isSystemVolumeLow = useIsSystemVolumeLow();
  const isCompact = useIsCompact();
  return (
    <>
      <VolumeCard />
      {isSystemVolumeLow && (
        <WarningBanner title="System volume is below 50%" description="Turn it up so the radio hears a clean signal." />
      )}
      {!isSystemVolumeLow && !isCompact && <AudioSummary transmission={transmission} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The picture gives way to the cards up to this share of the screen. Beyond it, as with large text, they scroll.
  cards: { maxHeight: '40%', flexGrow: 0, flexShrink: 0, marginTop: spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
