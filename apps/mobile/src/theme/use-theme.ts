import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT, type Colors } from './colors';

export const ColorsContext = createContext(LIGHT);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Makes a hook for styles that depend on the colours. Each scheme's sheet is built once, on first use. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(define: (colors: Colors) => T): () => T {
  const sheets = new Map<Colors, T>();
  const sheetFor = (colors: Colors): T => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(define(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles(): T {
    return sheetFor(useColors());
  };
}
