import { memo, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, raised, space, themedStyles, TOUCH_TARGET, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { inkColor, Text, type Ink } from './Text';
import { Touchable } from './Touchable';

export type ButtonKind = 'primary' | 'secondary' | 'danger' | 'quiet';

const INK: Record<ButtonKind, Ink> = {
  primary: 'onSolid',
  secondary: 'brand',
  danger: 'onSolid',
  quiet: 'brand',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Takes no taps for a moment, without looking any different. */
  inert?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  inert,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = disabled ? 'neutral' : INK[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy || inert}
      aria-busy={busy}
      style={[styles.button, styles[kind], disabled && styles.disabled]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(colors, ink)} />
      ) : (
        icon && <Icon name={icon} ink={ink} size={20} />
      )}
      <Text variant={kind === 'primary' ? 'subheading' : 'strong'} ink={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  disabled,
}: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.iconButton, disabled && styles.faded]}
    >
      <Icon name={icon} size={26} />
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.button,
  },
  primary: { backgroundColor: colors.brand.solid, borderBottomWidth: 4, borderColor: colors.brand.edge },
  danger: { backgroundColor: colors.red.solid, borderBottomWidth: 4, borderColor: colors.red.edge },
  secondary: { ...raised, backgroundColor: colors.card, borderColor: colors.border },
  quiet: { minHeight: TOUCH_TARGET },
  disabled: { backgroundColor: colors.neutral.tint, borderColor: colors.border },
  faded: { opacity: 0.3 },
  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));
