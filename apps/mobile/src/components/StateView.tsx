import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useRoom } from '../lib/use-room';
import { space, useColors } from '../theme';
import { FadeUp } from './FadeUp';
import { GuideFigure, type Pose } from './GuideFigure';
import { Stack } from './Stack';
import { Text } from './Text';

interface HeroProps {
  pose: Pose;
  title: string;
  text: string;
}

/** The guide figure with a headline, at the top of a form or a summary. */
export function Hero({ pose, title, text }: HeroProps): ReactElement {
  return (
    <Stack centered gap="xs">
      <GuideFigure pose={pose} size={useRoom() === 'ample' ? 148 : 100} />
      <Text level={1} variant="heading" centered>
        {title}
      </Text>
      <Text ink="muted" centered>
        {text}
      </Text>
    </Stack>
  );
}

/** An empty, offline or failed state. Its children are the ways on. */
export function StateView({ children, ...hero }: HeroProps & { children?: ReactNode }): ReactElement {
  return (
    <Stack gap="xl" style={styles.middle}>
      <Hero {...hero} />
      <Stack>{children}</Stack>
    </Stack>
  );
}

/** Appears late, so that a quick read from the disk shows no spinner. */
export function LoadingView(): ReactElement {
  return (
    <Stack style={styles.middle}>
      <FadeUp order={3}>
        <ActivityIndicator aria-hidden size="large" color={useColors().brand.solid} />
        <Text ink="muted" centered>
          Wird geladen …
        </Text>
      </FadeUp>
    </Stack>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingVertical: space.xxl,
  },
});
