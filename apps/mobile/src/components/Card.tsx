import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { radius, raised, space, themedStyles, useColors, type Tone } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

/** White with a raised edge, or flat in a tone's tint. */
export function Card({ tone, style, ...rest }: ViewProps & { tone?: Tone }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[styles.card, tone ? { backgroundColor: colors[tone].tint } : styles.raised, style]}
      {...rest}
    />
  );
}

/** With a tone it shows as picked. */
export function TouchableCard({ tone, style, ...rest }: TouchableProps & { tone?: Tone }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const picked: StyleProp<ViewStyle> = tone && {
    backgroundColor: colors[tone].tint,
    borderColor: colors[tone].solid,
  };
  return <Touchable style={[styles.card, styles.raised, styles.compact, picked, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.card, padding: space.md, gap: space.md },
  raised: { ...raised, padding: space.lg, backgroundColor: colors.card, borderColor: colors.border },
  compact: { padding: space.md },
}));
