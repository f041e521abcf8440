import { ScrollView, StyleSheet, View } from 'react-native';

import { AppIdentity } from '@/components/notice/AppIdentity';
import { NoticeItem } from '@/components/notice/NoticeItem';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { APP_NAME } from '@/constants/app';
import { spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSettings } from '@/hooks/useSettings';

export default function NoticeScreen() {
  const { updateSettings } = useSettings();
  const isCompact = useIsCompact();
  return (
    <Screen
      hasBottomInset
      footer={<Button label="Continue" onPress={() => updateSettings({ noticeAccepted: true })} />}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !isCompact && styles.regularContent]}
      >
        <AppIdentity />
        <View style={styles.items}>
          <NoticeItem
            icon="volume-high-outline"
            title="Audio only"
            description={`${APP_NAME} listens to and plays sound. It does not transmit radio signals.`}
          />
          <NoticeItem
            icon="radio-outline"
            title="Follow local radio rules"
            description="When you use radio equipment, you must follow the rules where you are."
          />
          <NoticeItem
            icon="lock-closed-outline"
            title="Everything stays on this phone"
            description={'No account, no tracking, no cloud.\nIt all works offline.'}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 32, padding: spacing.lg },
  regularContent: { gap: 56, paddingBottom: 36 },
  items: { width: '100%', maxWidth: 310, gap: 28 },
});
