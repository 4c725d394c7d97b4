import type { StaticScreenProps } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useCourse } from '../course/course-context';
import { PendingView } from '../course/PendingView';
import { useOpenActivity } from '../course/use-open-activity';
import { useLearner } from '../learner/learner-context';
import { withTranscript } from '../records/transcripts';
import { useRecords } from '../records/use-records';
import { Evaluation } from './Evaluation';

export function SavedResultScreen({ route }: StaticScreenProps<{ resultId: string }>): ReactElement {
  const { resultId } = route.params;
  const { data } = useLearner();
  const openActivity = useOpenActivity();
  const summary = useRecords((state) => state.simulationResults[resultId]);
  const exam = useCourse().activities.get(summary?.dialogueId ?? '');
  const query = useQuery({
    queryKey: ['result', resultId],
    queryFn: summary ? () => withTranscript(data, summary) : skipToken,
  });

  if (query.data) {
    return (
      <Evaluation
        result={query.data}
        action={exam && <Button label="Simulation wiederholen" onPress={() => openActivity(exam)} />}
      />
    );
  }
  return (
    <Screen header={<TopBar closes />}>
      <PendingView query={query} />
    </Screen>
  );
}
