import BottomSheet, { BottomSheetView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { notificationAsync } from 'expo-haptics';
import { useDeferredValue, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Easing, ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../lib/use-announcement';
import { useSettled } from '../../lib/use-settled';
import { column, motionMs, radius, space, themedStyles } from '../../theme';
import type { Verdict } from './verdicts';

const HANDLE_HEIGHT = 24;
/** Pulled down, the sheet shows only its verdict. */
const LOWERED_HEIGHT = 64;
const MAX_SHARE_OF_SCREEN = 0.62;
const OPEN_ANIMATION = { duration: motionMs.enter, easing: Easing.out(Easing.cubic) };

interface Props {
  verdict: Verdict;
  onNext: () => void;
  /** A second button, beside "Weiter". */
  offer?: ReactElement;
  children: ReactNode;
}

export function FeedbackSheet(props: Props): ReactElement | null {
  const { label, haptic } = props.verdict;
  useAnnouncement(label);
  useEffect(() => void notificationAsync(haptic), [haptic]);
  // The answer itself shows its verdict in the first frame. The heavier sheet follows.
  return useDeferredValue(true, false) ? <Sheet {...props} /> : null;
}

function Sheet({ verdict, onNext, offer, children }: Props): ReactElement {
  const styles = useStyles();
  const { right, bottom, left } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [contentHeight, setContentHeight] = useState(0);
  const [isLowered, setLowered] = useState(false);
  // "Weiter" rises under the finger that answered.
  const isSettled = useSettled();
  const [snapPoints] = useState([LOWERED_HEIGHT + bottom]);
  const coveredHeight = isLowered ? LOWERED_HEIGHT : contentHeight + HANDLE_HEIGHT - bottom;

  return (
    <>
      {/* Reserves the sheet's height in the layout, so that the answered line stays visible. */}
      <View style={{ height: Math.max(0, coveredHeight - space.sm) }} />
      <BottomSheet
        index={1}
        style={{ marginRight: right, marginLeft: left }}
        snapPoints={snapPoints}
        onChange={(index) => setLowered(index === 0)}
        enableContentPanningGesture={false}
        animateOnMount={!isMotionReduced}
        animationConfigs={OPEN_ANIMATION}
        // The library's own handling of Reduce Motion can leave the sheet closed.
        overrideReduceMotion={ReduceMotion.Never}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={Background}
      >
        <BottomSheetView onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}>
          <View
            style={[
              styles.content,
              { maxHeight: height * MAX_SHARE_OF_SCREEN, paddingBottom: bottom + space.lg },
            ]}
          >
            <ScrollView tabIndex={0} persistentScrollbar contentContainerStyle={styles.scrolling}>
              <Row gap="sm" role="alert">
                <Icon name={verdict.icon} ink={verdict.tone} size={30} />
                <Text level={2} variant="heading" ink={verdict.tone}>
                  {verdict.label}
                </Text>
              </Row>
              {children}
            </ScrollView>
            <Row wrap>
              {offer && <View style={styles.action}>{offer}</View>}
              <View style={styles.action}>
                <Button label="Weiter" inert={!isSettled} onPress={onNext} />
              </View>
            </Row>
          </View>
        </BottomSheetView>
      </BottomSheet>
    </>
  );
}

// The library's own handle and background announce themselves in English.
function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = themedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
    backgroundColor: colors.card,
    boxShadow: `0 -6px 20px ${colors.shadow}`,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 5, borderRadius: radius.round, backgroundColor: colors.border },
  content: { ...column, gap: space.md, paddingHorizontal: space.lg },
  scrolling: { gap: space.md },
  action: { flexGrow: 1, minWidth: 110 },
}));
