import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../theme';

interface Props {
  /** The narrowest that a column may be at normal text size. */
  minWidth?: number;
  children: ReactNode;
}

/** Equal columns that wrap when the screen is too narrow or the text too large. */
export function Columns({ minWidth = 130, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis: minWidth * fontScale }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
