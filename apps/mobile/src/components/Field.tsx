import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../lib/use-announcement';
import { font, radius, space, themedStyles, TOUCH_TARGET, useColors } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

function FieldError({ error }: { error: string }): ReactElement {
  useAnnouncement(error);
  return (
    <Row role="alert" gap="xs" top>
      <Icon name="alert-circle" ink="red" size={18} />
      <Text variant="label" ink="red">
        {error}
      </Text>
    </Row>
  );
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A button at the end of the field. A password field brings its own. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  secureTextEntry,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [hasFocus, setFocus] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <View style={[styles.box, hasFocus && styles.focused, error !== undefined && styles.invalid]}>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.muted}
          onFocus={() => setFocus(true)}
          onBlur={() => setFocus(false)}
          style={styles.input}
          {...input}
        />
        {secureTextEntry ? (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Eingabe verbergen' : 'Eingabe anzeigen'}
            onPress={() => setRevealed(!isRevealed)}
          />
        ) : (
          accessory
        )}
      </View>
      {error !== undefined ? (
        <FieldError error={error} />
      ) : (
        hint !== undefined && (
          <Text variant="small" ink="muted">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

interface CheckFieldProps {
  label: string;
  value: boolean;
  error?: string;
  onChange: (value: boolean) => void;
}

export function CheckField({ label, value, error, onChange }: CheckFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.checkRow}
      >
        <Icon name={value ? 'checkbox' : 'square-outline'} ink={value ? 'brand' : 'muted'} size={28} />
        <Text variant="small">{label}</Text>
      </Touchable>
      {error !== undefined && <FieldError error={error} />}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderWidth: 2,
    borderRadius: radius.button,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand.solid, boxShadow: `0 0 0 3px ${colors.brand.tint}` },
  invalid: { borderColor: colors.red.solid },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    fontFamily: font.regular,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  checkRow: { flexDirection: 'row', gap: space.sm, minHeight: TOUCH_TARGET },
}));
