import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { counted } from '../../lib/german';
import { PlayButton } from '../audio/PlayButton';
import { EXAM_PARTS } from '../course/labels';
import { DialogueIntro, type IntroProps } from '../dialogue/DialogueIntro';
import { useLearner } from '../learner/learner-context';
import { startAttempt } from './attempts';

export function Briefing(props: IntroProps): ReactElement {
  const learner = useLearner();
  const { id, kind, turns, timeLimitSec } = props.dialogue;
  const part = EXAM_PARTS[kind === 'exam2' ? kind : 'exam1'];
  return (
    <DialogueIntro
      {...props}
      overline={`${part.name} · ${part.title}`}
      chips={[
        {
          label: counted(Math.round((timeLimitSec ?? 0) / 60), 'Minute', 'Minuten'),
          icon: 'time',
          tone: 'blue',
        },
        { label: `${turns.length} Schritte`, icon: 'chatbubbles', tone: 'violet' },
        { label: 'Ohne Tipps', tone: 'amber' },
      ]}
      startLabel="Simulation starten"
      onStart={(round) => {
        startAttempt(learner, id, round);
        props.onStart(round);
      }}
    >
      <Card>
        <Row>
          <PlayButton audioKey={turns[0]?.audioKey ?? null} label="Ton prüfen" />
          <Stack grow gap="none">
            <Text variant="strong">Ton prüfen</Text>
            <Text variant="small" ink="muted">
              Die Zeit läuft erst nach dem Start.
            </Text>
          </Stack>
        </Row>
      </Card>
    </DialogueIntro>
  );
}
