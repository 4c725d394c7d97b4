import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRoom } from '../lib/use-room';
import { column, space, useColors } from '../theme';

/** The page under every screen. It keeps clear of the notch, the home bar and the keyboard. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isAboveTabs ? 0 : bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: useColors().page }]}>
      <View role="main" style={[styles.fill, safeArea]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyles.content, { paddingBottom: space.lg + tabBarHeight }]}
      {...props}
    />
  );
}

/** Holds a screen's main action in reach of the thumb. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

export function Screen({
  header,
  footer,
  children,
}: {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const isFooterPinned = useRoom() !== 'tight';
  return (
    <Page>
      {header}
      <Scroller>
        {children}
        {!isFooterPinned && footer}
      </Scroller>
      {isFooterPinned && footer && <Footer>{footer}</Footer>}
    </Page>
  );
}

export const pageStyles = StyleSheet.create({
  content: { ...column, flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  /** For what stays above the scrolling content. */
  pinned: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { ...column, gap: space.md, padding: space.lg, paddingTop: space.sm },
});
