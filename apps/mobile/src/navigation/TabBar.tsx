import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { column, radius, space, themedStyles, TOUCH_TARGET } from '../theme';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.pill}>
        {state.routes.map(({ key, name }, index) => {
          const focused = index === state.index;
          const { title, tabBarIcon } = descriptors[key]?.options ?? {};
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={focused}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, focused && styles.focused]}
            >
              {tabBarIcon?.({ focused, color: '', size: 22 })}
              <Text variant="caption" ink={focused ? 'brand' : 'muted'} maxFontSizeMultiplier={1.15}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: space.sm },
  // Hides the content that scrolls through the gap below the tabs.
  backdrop: {
    position: 'absolute',
    top: space.section,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.page,
  },
  pill: {
    ...column,
    maxWidth: 520,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.banner,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 18px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: space.xs,
    borderRadius: 18,
  },
  focused: { backgroundColor: colors.brand.tint },
}));
