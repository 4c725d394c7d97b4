import { useNavigation } from '@react-navigation/native';
import { CRITERIA, weakestTurns, type ResultTurn, type SimulationResult } from '@stationsklar/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { FadeUp } from '../../components/FadeUp';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { counted } from '../../lib/german';
import { EXAM_PARTS } from '../course/labels';
import { CRITERION_LOOKS } from '../dialogue/criteria';
import type { Recordings } from '../speaking/use-recordings';
import { ScoreCard } from './ScoreCard';
import { TurnReview } from './TurnReview';

interface Props {
  result: SimulationResult;
  recordings?: Recordings['uris'];
  /** Stands first in the footer. */
  action?: ReactNode;
  /** Stands under the score. */
  children?: ReactNode;
}

export function Evaluation({ result, recordings, action, children }: Props): ReactElement {
  const navigation = useNavigation();
  const [showsTranscript, setShowsTranscript] = useState(false);
  const weakest = weakestTurns(result.turns);
  const weakIds = result.turns.filter((turn) => turn.chosen?.quality !== 'good').map((turn) => turn.turnId);
  const unanswered = result.turns.filter((turn) => !turn.chosen).length;
  const review = (turn: ResultTurn, step: number): ReactElement => (
    <TurnReview
      key={step}
      step={step}
      turn={turn}
      picture={result.picture}
      recording={recordings?.[turn.turnId]}
    />
  );

  const footer = (
    <>
      {action}
      <Columns>
        <Button kind="secondary" label="Gespräch lesen" onPress={() => setShowsTranscript(true)} />
        {weakIds.length > 0 && (
          <Button
            kind="secondary"
            label="Fehler üben"
            onPress={() => navigation.navigate('Mistakes', { itemIds: weakIds })}
          />
        )}
      </Columns>
    </>
  );

  return (
    <Screen header={<TopBar closes title={`Auswertung · ${EXAM_PARTS[result.kind].name}`} />} footer={footer}>
      <FadeUp>
        <ScoreCard result={result} />
        {unanswered > 0 && (
          <Notice
            kind="warning"
            text={`Die Zeit ist abgelaufen. Für ${counted(unanswered, 'Schritt', 'Schritte')} gibt es deshalb 0 Punkte.`}
          />
        )}
        {children}
      </FadeUp>
      <FadeUp order={1}>
        {weakest.length > 0 && (
          <Section title="Hier können Sie mehr erreichen">
            {weakest.map(({ turn, step }) => review(turn, step))}
          </Section>
        )}
        {result.overallPct === 100 && (
          <Notice kind="success" text="Sie haben in jedem Schritt die beste Antwort gewählt." />
        )}
        <CriteriaMeanings />
      </FadeUp>
      {showsTranscript && (
        <Panel title="Das ganze Gespräch" onClose={() => setShowsTranscript(false)}>
          {result.turns.map((turn, index) => review(turn, index + 1))}
        </Panel>
      )}
    </Screen>
  );
}

function CriteriaMeanings(): ReactElement {
  return (
    <Section title="Das bedeuten die Kriterien">
      <Card>
        {CRITERIA.map((criterion) => {
          const { name, meaning, tone } = CRITERION_LOOKS[criterion];
          return (
            <Stack key={criterion} gap="none">
              <Text variant="strong" ink={tone}>
                {name}
              </Text>
              <Text variant="small">{meaning}</Text>
            </Stack>
          );
        })}
        <Text variant="caption" ink="muted">
          Die drei Kriterien und die Marke von 70 % sind eine Hilfe dieser App. Sie sind nicht amtlich.
        </Text>
      </Card>
    </Section>
  );
}
