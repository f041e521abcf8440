import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius } from '@/constants/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
});
