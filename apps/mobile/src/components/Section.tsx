import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';

/** `minor` sets the title small and in capitals. */
export function Section({
  title,
  minor,
  children,
}: {
  title: string;
  minor?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack gap={minor ? 'sm' : 'md'} style={!minor && styles.apart}>
      <Text level={2} variant={minor ? 'overline' : 'subheading'} ink={minor ? 'muted' : 'text'}>
        {title}
      </Text>
      <Stack>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: space.sm } });
