import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space, themedStyles } from '../theme';
import { IconButton } from './Button';
import { Scroller } from './Screen';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A layer above the screen, shown for as long as it is mounted. */
export function Overlay({ title, onClose, children }: Props): ReactElement {
  const isStill = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      animationType={isStill ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** A sheet over a dimmed screen. */
function PanelSheet({ title, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.scrim}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={{ flexGrow: 1, minHeight: top + space.xxl }}
      />
      <View style={[styles.panel, { paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
        <Row spread style={styles.head}>
          <Text level={1} variant="heading">
            {title}
          </Text>
          <IconButton icon="close" label="Schließen" onPress={onClose} />
        </Row>
        <BottomTabBarHeightContext value={undefined}>
          <Scroller>{children}</Scroller>
        </BottomTabBarHeightContext>
      </View>
    </KeyboardAvoidingView>
  );
}

export function Panel(props: Props): ReactElement {
  return (
    <Overlay {...props}>
      <PanelSheet {...props} />
    </Overlay>
  );
}

/** For a route that is presented as a transparent modal. Like `Page`, it provides the main landmark. */
export function PanelPage(props: Props): ReactElement {
  return (
    <Stack grow role="main">
      <PanelSheet {...props} />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
    backgroundColor: colors.page,
  },
  head: { padding: space.sm, paddingLeft: space.lg },
}));
