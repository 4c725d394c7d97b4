import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import { useColors, type Tone } from '../theme';
import { PICTURES } from './pictures.generated';

/** The course may name a picture that only a later version of the app bundles. */
export type PictureName = keyof typeof PICTURES | (string & {});

const drawings = new Map<string, JsxAST | null>();

function drawingOf(name: PictureName): JsxAST | null {
  const body = (PICTURES as Record<string, string>)[name] ?? PICTURES.stethoscope;
  const drawing = drawings.get(name) ?? parse(`<svg viewBox="0 0 32 32">${body}</svg>`);
  drawings.set(name, drawing);
  return drawing;
}

export const Picture = memo(function Picture({
  name,
  size,
}: {
  name: PictureName;
  size: number;
}): ReactElement {
  return (
    <View aria-hidden>
      <SvgAst ast={drawingOf(name)} override={{ width: size, height: size }} />
    </View>
  );
});

interface TileProps {
  name: PictureName;
  tone: Tone;
  size?: number;
  round?: boolean;
}

export const PictureTile = memo(function PictureTile({
  name,
  tone,
  size = 52,
  round,
}: TileProps): ReactElement {
  const backgroundColor = useColors()[tone].tile;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.27), backgroundColor },
      ]}
    >
      <Picture name={name} size={Math.round(size * 0.68)} />
    </View>
  );
});

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
