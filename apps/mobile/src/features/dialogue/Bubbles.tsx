import type { Dialogue } from '@stationsklar/core';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { MarkedText } from '../../components/MarkedText';
import { PictureTile } from '../../components/Picture';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../lib/use-room';
import { radius, space, themedStyles, useColors } from '../../theme';
import { SoundButton } from '../audio/PlayButton';
import { useClip, type Autoplay } from '../audio/use-sound';
import type { Verdict } from '../rounds/verdicts';

type Speaker = Pick<Dialogue['speaker'], 'picture'>;

function PartnerSide({
  speaker,
  button,
  children,
}: {
  speaker: Speaker;
  button?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Row gap="sm" top>
      <Stack centered gap="xs">
        <PictureTile name={speaker.picture} tone="amber" size={40} round />
        {isNarrow && button}
      </Stack>
      <Row gap="sm" style={[styles.bubble, styles.partner]}>
        {children}
        {!isNarrow && button}
      </Row>
    </Row>
  );
}

interface PartnerProps {
  speaker: Speaker;
  text: string;
  audioKey: string | null;
  autoplay?: Autoplay;
  /** Hides the text until it is asked for, or until the clip fails. */
  listenOnly?: boolean;
}

export function PartnerBubble({ speaker, text, audioKey, autoplay, listenOnly }: PartnerProps): ReactElement {
  const sound = useClip(audioKey, autoplay);
  const [isAskedFor, setAskedFor] = useState(false);
  const isHidden = listenOnly && !isAskedFor && !sound.isUnavailable;
  return (
    <PartnerSide speaker={speaker} button={<SoundButton sound={sound} />}>
      {isHidden ? (
        <Button kind="quiet" icon="eye-outline" label="Text anzeigen" onPress={() => setAskedFor(true)} />
      ) : (
        <Text>{text}</Text>
      )}
    </PartnerSide>
  );
}

const PULSE = css.keyframes({ from: { opacity: 0.3 }, to: { opacity: 1 } });

export function TypingBubble({ speaker }: { speaker: Speaker }): ReactElement {
  const styles = useStyles();
  const isStill = useReducedMotion();
  return (
    <PartnerSide speaker={speaker}>
      {[0, 1, 2].map((dot) => (
        <Animated.View
          key={dot}
          style={[
            styles.dot,
            !isStill && {
              animationName: PULSE,
              animationDuration: 150,
              animationDelay: dot * 100,
              animationFillMode: 'backwards',
            },
          ]}
        />
      ))}
    </PartnerSide>
  );
}

interface LearnerProps {
  text: string;
  /** Left out in a simulation, where nothing may tell how good a reply was. */
  verdict?: Omit<Verdict, 'haptic'>;
  mark?: string | null;
}

export const LearnerBubble = memo(function LearnerBubble({
  text,
  verdict,
  mark = null,
}: LearnerProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[verdict?.tone ?? 'neutral'].tint;
  return (
    <View style={[styles.bubble, styles.learner, { backgroundColor }]}>
      {verdict && (
        <Row gap="xs">
          <Icon name={verdict.icon} ink={verdict.tone} size={15} />
          <Text variant="caption" ink={verdict.tone}>
            {verdict.label}
          </Text>
        </Row>
      )}
      <MarkedText mark={mark} faulty>
        {text}
      </MarkedText>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bubble: { paddingVertical: 10, paddingHorizontal: space.md, borderRadius: 18 },
  partner: {
    flexShrink: 1,
    borderTopLeftRadius: 6,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  learner: { alignSelf: 'flex-end', maxWidth: '85%', borderTopRightRadius: 6 },
  dot: {
    width: 8,
    height: 8,
    marginVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
}));
