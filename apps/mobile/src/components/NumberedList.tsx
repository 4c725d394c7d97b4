import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface NumberedItem {
  title?: string;
  text: string;
}

export function NumberedList({ items }: { items: readonly NumberedItem[] }): ReactElement {
  const styles = useStyles();
  return (
    <Stack role="list">
      {items.map(({ title, text }, index) => (
        <Row key={text} role="listitem" top>
          <View style={styles.number}>
            <Text variant="label" ink="brand">
              {index + 1}
            </Text>
          </View>
          <Stack grow gap="none" style={styles.text}>
            {title !== undefined && <Text variant="strong">{title}</Text>}
            <Text>{text}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brand.tint,
  },
  text: { paddingTop: 2 },
}));
