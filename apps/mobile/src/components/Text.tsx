import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type Colors, type TextVariant, type Tone } from '../theme';

export type Ink = Tone | 'text' | 'muted' | 'onSolid';

export function inkColor(colors: Colors, ink: Ink): string {
  const value = colors[ink];
  return typeof value === 'string' ? value : value.text;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
  /** Makes the text a heading for screen readers: 1 for the screen's title, 2 for a section. */
  level?: 1 | 2;
}

export function Text({
  variant = 'body',
  ink = 'text',
  centered,
  level,
  style,
  ...rest
}: TextProps): ReactElement {
  const color = inkColor(useColors(), ink);
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      accessibilityLanguage="de"
      // Large type is readable already, and at 200 % it would break every long German word.
      maxFontSizeMultiplier={typography[variant].fontSize > 20 ? 1.5 : 2}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles.text, styles[variant], centered && styles.centered, { color }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
  centered: { textAlign: 'center' },
});
