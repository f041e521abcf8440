import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { APP_NAME } from '@/constants/app';
import { spacing } from '@/constants/theme';

export function AboutSection() {
  const version = (
    <AppText variant="monoMedium" color="textTertiary">
      {Constants.expoConfig?.version}
    </AppText>
  );
  return (
    <ListGroup title="About">
      <ListRow
        icon="information-circle-outline"
        title={APP_NAME}
        description="Slow-scan television, offline"
        trailing={version}
      />
      <RegulatoryReminder />
      <ListRow
        icon="lock-closed-outline"
        title="Everything stays on this phone"
        description="No account, ads, tracking or cloud sync"
      />
    </ListGroup>
  );
}

/** Set larger and brighter than a row's description, because it is a legal reminder. */
function RegulatoryReminder() {
  return (
    <View accessible style={styles.reminder}>
      <Icon name="radio-outline" size={22} color="textSecondary" />
      <View style={styles.reminderText}>
        <AppText variant="body">Follow local radio rules</AppText>
        <AppText variant="label" color="textSecondary">
          {APP_NAME} produces audio only. When you use it with radio equipment, you must follow your local radio rules.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { flexDirection: 'row', gap: spacing.md, paddingVertical: 14, paddingHorizontal: spacing.lg },
  reminderText: { flex: 1 },
});
