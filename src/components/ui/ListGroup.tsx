import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { LIST_ROW_TEXT_INSET } from './ListRow';
import { SectionHeader } from './SectionHeader';

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  cardStyle?: ViewProps['style'];
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, cardStyle, children }: ListGroupProps) {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionHeader title={title} />}
      <Card style={cardStyle}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider inset={LIST_ROW_TEXT_INSET} />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
