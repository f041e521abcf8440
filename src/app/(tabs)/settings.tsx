import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AboutSection } from '@/components/settings/AboutSection';
import { AudioSettings } from '@/components/settings/AudioSettings';
import { ReceiveSettings } from '@/components/settings/ReceiveSettings';
import { StorageSettings } from '@/components/settings/StorageSettings';
import { Divider } from '@/components/ui/Divider';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';

export default function SettingsScreen() {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      {isScrolled && <Divider />}
      <ScrollView
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={50}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      >
        <ReceiveSettings />
        <AudioSettings />
        <StorageSettings />
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, padding: spacing.lg },
});
