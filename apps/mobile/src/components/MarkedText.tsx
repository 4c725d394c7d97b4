import type { ReactElement } from 'react';
import { Text as Span } from 'react-native';
import { font, themedStyles } from '../theme';
import { Text, type TextProps } from './Text';

interface Props extends TextProps {
  children: string;
  /** The words to stress. Left out, it is whatever stands in German quotation marks. */
  mark?: string | null;
  /** Shows the marked words as the ones at fault. */
  faulty?: boolean;
}

/** Every second part is a marked one. */
function partsOf(text: string, mark: Props['mark']): string[] {
  if (mark === undefined) return text.split(/(„[^“]*“)/);
  const start = mark ? text.indexOf(mark) : -1;
  return mark && start >= 0 ? [text.slice(0, start), mark, text.slice(start + mark.length)] : [text];
}

export function MarkedText({ children, mark, faulty, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Text {...rest}>
      {partsOf(children, mark).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Span key={index} style={[styles.stressed, faulty && styles.faulty]}>
            {part}
          </Span>
        ),
      )}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  stressed: { fontFamily: font.heavy },
  faulty: { color: colors.red.text, textDecorationLine: 'underline' },
}));
