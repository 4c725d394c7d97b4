import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../theme';
import { TouchableCard } from './Card';
import { Media, type MediaProps } from './ListRow';

interface Props extends Pick<MediaProps, 'picture' | 'tone' | 'title' | 'detail'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...media }: Props): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <TouchableCard role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Media {...media} trailing={track} />
    </TouchableCard>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand.solid },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
}));
