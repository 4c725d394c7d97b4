import { StackActions, useNavigation } from '@react-navigation/native';
import { evaluate, type Dialogue } from '@stationsklar/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useCourse } from '../course/course-context';
import { Evaluation } from '../evaluation/Evaluation';
import { useLearner } from '../learner/learner-context';
import type { Run } from '../rounds/use-run';
import type { Recordings } from '../speaking/use-recordings';
import { discardAttempt, saveAttempt } from './attempts';
import { LeaveQuestion } from './LeaveQuestion';

export function FinishedAttempt({
  dialogue,
  run,
  recordings,
}: {
  dialogue: Dialogue;
  run: Run;
  recordings: Recordings;
}): ReactElement {
  const learner = useLearner();
  const navigation = useNavigation();
  const { round } = run;
  const result = useMemo(() => evaluate(dialogue, round), [dialogue, round]);
  const saving = useMutation({ mutationFn: () => saveAttempt(learner, result, round) });
  const handover = useCourse().exams.find(
    ({ caseId, kind }) => dialogue.kind === 'exam1' && kind === 'exam2' && caseId === dialogue.caseId,
  );

  const action = saving.isSuccess ? (
    <Notice kind="success" text="Im Verlauf gespeichert." />
  ) : (
    <>
      {saving.isError && (
        <Notice kind="error" text="Das Speichern hat nicht geklappt. Ist der Speicher Ihres Geräts voll?" />
      )}
      <Button
        label="Im Verlauf speichern"
        inert={!run.isSettled}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
      <LeaveQuestion
        title="Ergebnis speichern?"
        text="Nur gespeicherte Ergebnisse finden Sie später im Verlauf."
        actions={(leave, stay) => [
          {
            label: 'Speichern',
            busy: saving.isPending,
            onPress: () => void saving.mutateAsync().then(leave, stay),
          },
          {
            label: 'Verwerfen',
            kind: 'secondary',
            onPress() {
              discardAttempt(learner, dialogue.id, round);
              leave();
            },
          },
          { label: 'Abbrechen', kind: 'quiet', onPress: stay },
        ]}
      />
    </>
  );

  return (
    <Evaluation result={result} recordings={recordings.uris} action={action}>
      {handover && (
        <ListRow
          picture="woman-health-worker-medium"
          tone="blue"
          overline="Weiter mit Teil 2"
          title={handover.title}
          detail={`Geben Sie weiter, was Sie über ${handover.patient.name} wissen.`}
          onPress={() => navigation.dispatch(StackActions.replace('Simulation', { activityId: handover.id }))}
        />
      )}
    </Evaluation>
  );
}
