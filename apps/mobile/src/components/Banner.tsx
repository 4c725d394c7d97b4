import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ARTWORK, ColorsContext, LIGHT, radius, space } from '../theme';
import { Text, type TextProps } from './Text';

export function Banner({ children }: { children: ReactNode }): ReactElement {
  return (
    <LinearGradient
      colors={[ARTWORK.green, ARTWORK.deepGreen]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.banner}
    >
      <ColorsContext value={LIGHT}>{children}</ColorsContext>
    </LinearGradient>
  );
}

export function BannerText(props: TextProps): ReactElement {
  return <Text {...props} style={{ color: ARTWORK.white }} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.banner, padding: space.lg, gap: space.md },
});
