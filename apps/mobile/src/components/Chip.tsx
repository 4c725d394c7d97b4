import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Picture, type PictureName } from './Picture';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  picture?: PictureName;
}

export const Chip = memo(function Chip({ label, tone, icon, picture }: ChipProps): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: useColors()[tone].tint }]}>
      {icon && <Icon name={icon} ink={tone} size={16} />}
      {picture && <Picture name={picture} size={22} />}
      <Text variant="label" ink={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

export function ChipButton({
  onPress,
  spokenLabel,
  ...chip
}: ChipProps & { onPress: () => void; spokenLabel?: string }): ReactElement {
  return (
    <Touchable onPress={onPress} aria-label={spokenLabel} style={styles.target}>
      <Chip {...chip} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.card,
  },
  label: { fontVariant: ['tabular-nums'] },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
});
