import { Platform, View, type ViewProps } from 'react-native';

/** iOS has no tab role. VoiceOver announces a tab only inside a native view with the tab bar trait. */
export function TabList(viewProps: ViewProps) {
  return <View collapsable={false} accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'} {...viewProps} />;
}
