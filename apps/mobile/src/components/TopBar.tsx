import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { column, space } from '../theme';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Shows a cross in place of the back arrow. Both do what Android's back button does. */
  closes?: boolean;
  children?: ReactNode;
}

export function TopBar({ title, closes, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={[styles.bar, styles.withButton]}>
      <IconButton
        icon={closes ? 'close' : 'arrow-back'}
        label={closes ? 'Schließen' : 'Zurück'}
        onPress={navigation.goBack}
      />
      <Row grow style={styles.rest}>
        {title !== undefined && (
          <Text level={1} variant="subheading" style={styles.title}>
            {title}
          </Text>
        )}
        {children}
      </Row>
    </Row>
  );
}

export function TabTitle({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <Row gap="sm" style={styles.bar}>
      <Text level={1} variant="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  withButton: { paddingLeft: space.xs },
  rest: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});
