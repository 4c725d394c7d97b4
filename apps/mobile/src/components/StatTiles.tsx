import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../theme';
import { Card } from './Card';
import { Columns } from './Columns';
import { Icon, type IconName } from './Icon';
import { Picture, type PictureName } from './Picture';
import { Text } from './Text';

export interface Stat {
  value: string | number;
  label: string;
  picture?: PictureName;
  icon?: IconName;
  tone?: Tone;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Columns minWidth={84}>
      {stats.map(({ value, label, picture, icon, tone }) => (
        <Card key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
          {picture && <Picture name={picture} size={28} />}
          {icon && <Icon name={icon} ink={tone} size={26} />}
          <Text variant="heading">{value}</Text>
          <Text variant="caption" ink="muted" centered>
            {label}
          </Text>
        </Card>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, paddingHorizontal: space.xs, paddingVertical: space.md },
});
