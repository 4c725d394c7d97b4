import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSettled } from '../../lib/use-settled';
import { radius, space, themedStyles } from '../../theme';

export function RecordButton({
  label,
  isLive,
  onPress,
}: {
  label: string;
  isLive: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const [pressCount, setPressCount] = useState(0);
  // The button toggles, so the second tap of a double tap would undo the first.
  const isSettled = useSettled(pressCount);

  function handlePress(): void {
    setPressCount(pressCount + 1);
    onPress();
  }

  return (
    <Touchable disabled={!isSettled} onPress={handlePress} style={styles.target}>
      <View style={[styles.disc, isLive && styles.live]}>
        <Icon name={isLive ? 'stop' : 'mic'} ink="onSolid" size={34} />
      </View>
      <Text variant="strong" ink={isLive ? 'red' : 'brand'} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.xl,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brand.solid,
    boxShadow: `0 4px 0 ${colors.brand.edge}, 0 2px 0 9px ${colors.brand.tint}`,
  },
  live: {
    backgroundColor: colors.red.solid,
    boxShadow: `0 4px 0 ${colors.red.edge}, 0 2px 0 9px ${colors.red.tint}`,
  },
}));
