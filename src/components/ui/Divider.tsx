import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

const styles = StyleSheet.create({
  // The negative margin keeps the divider from adding to the height of the rows around it.
  divider: { height: 1, marginTop: -1, backgroundColor: colors.hairline },
});
