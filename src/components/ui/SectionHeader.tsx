import type { TextProps } from 'react-native';

import { AppText } from './AppText';

export function SectionHeader({ title, style }: { title: string; style?: TextProps['style'] }) {
  return (
    <AppText variant="sectionHeader" color="textTertiary" role="heading" style={style}>
      {title}
    </AppText>
  );
}
