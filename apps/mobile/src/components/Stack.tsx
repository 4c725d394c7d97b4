import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings in a row leave. */
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  grow,
  centered,
  style,
  ...rest
}: StackProps & { centered?: boolean }): ReactElement {
  return <View style={[gaps[gap], grow && styles.grow, centered && styles.centered, style]} {...rest} />;
}

export function Row({
  wrap,
  spread,
  top,
  style,
  ...rest
}: StackProps & { wrap?: boolean; spread?: boolean; top?: boolean }): ReactElement {
  return (
    <Stack
      centered
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...rest}
    />
  );
}

/** Pushes what follows to the end of its row or stack. */
export function Spacer(): ReactElement {
  return <View style={styles.spacer} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  centered: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  spacer: { flexGrow: 1 },
});
