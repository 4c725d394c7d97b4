import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DialogueFlow, type DialogueRoundProps } from '../dialogue/DialogueFlow';
import { DialogueStep } from '../dialogue/DialogueStep';
import { ExerciseFrame } from '../rounds/ExerciseFrame';
import { useRun } from '../rounds/use-run';
import { useRecordings } from '../speaking/use-recordings';
import { simulationRef } from './attempts';
import { Briefing } from './Briefing';
import { Countdown } from './Countdown';
import { FinishedAttempt } from './FinishedAttempt';
import { LeaveQuestion } from './LeaveQuestion';

export function SimulationScreen({ route }: StaticScreenProps<{ activityId: string }>): ReactElement {
  return <DialogueFlow dialogueId={route.params.activityId} Intro={Briefing} Running={Attempt} />;
}

function Attempt({ dialogue, initial }: DialogueRoundProps): ReactElement {
  const run = useRun(simulationRef(dialogue.id), initial);
  const recordings = useRecordings();
  const turn = dialogue.turns.find(({ id }) => id === run.itemId);
  if (!turn) return <FinishedAttempt dialogue={dialogue} run={run} recordings={recordings} />;
  return (
    <ExerciseFrame run={run} corner={<Countdown run={run} limitSec={dialogue.timeLimitSec ?? 0} />}>
      <DialogueStep setting="exam" dialogue={dialogue} turn={turn} run={run} recordings={recordings} />
      <LeaveQuestion
        title="Simulation verlassen?"
        text="Die Zeit läuft weiter. Über „Weiterlernen“ kommen Sie zurück."
        actions={(leave, stay) => [
          { label: 'Weitermachen', onPress: stay },
          { label: 'Verlassen', kind: 'secondary', onPress: leave },
        ]}
      />
    </ExerciseFrame>
  );
}
