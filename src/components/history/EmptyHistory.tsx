import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/ui/AppMark';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useReceiver } from '@/context/ReceiverContext';
import { useChoosePhoto } from '@/hooks/useChoosePhoto';
import type { SessionFilter } from '@/services/storage/session';

const MESSAGES: Record<SessionFilter, string> = {
  all: 'No images yet — start receiving or transmit a photo',
  rx: 'No received images yet — hold the phone near your radio',
  tx: 'No transmitted images yet — play or export a photo',
};

export function EmptyHistory({ filter }: { filter: SessionFilter }) {
  const receiver = useReceiver();
  const choosePhoto = useChoosePhoto();

  function startReceiving() {
    router.navigate('/');
    void receiver.start();
  }

  function startDraft() {
    router.navigate('/transmit');
    void choosePhoto();
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <AppMark width={120} />
      <AppText variant="heading" isCentered style={styles.message}>
        {MESSAGES[filter]}
      </AppText>
      <View style={styles.buttons}>
        {filter !== 'tx' && <Button size="medium" icon="mic" label="Start receiving" onPress={startReceiving} />}
        {filter !== 'rx' && (
          <Button
            size="medium"
            variant={filter === 'tx' ? 'primary' : 'neutral'}
            icon="image-outline"
            label="Choose photo"
            onPress={startDraft}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    padding: spacing.xxl,
    paddingBottom: 40,
  },
  message: { maxWidth: 280, marginTop: spacing.sm, fontWeight: '500', lineHeight: 26 },
  buttons: { minWidth: 220, gap: spacing.sm },
});
