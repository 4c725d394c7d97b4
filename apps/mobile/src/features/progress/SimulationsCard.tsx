import { useNavigation } from '@react-navigation/native';
import type { Criterion, ExamKind, ResultSummary } from '@stationsklar/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Media } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SCORE_DISCLAIMER } from '../../lib/disclaimer';
import { CriteriaBars } from '../evaluation/CriteriaBars';
import { PartChoice } from '../exams/PartChoice';
import { TrendChart } from './TrendChart';

const RESULTS_SHOWN = 8;

/** Takes the results newest first. */
export function SimulationsCard({ results }: { results: ResultSummary[] }): ReactElement {
  const navigation = useNavigation();
  const [part, setPart] = useState<ExamKind>(results[0]?.kind ?? 'exam1');
  const recent = results
    .filter(({ kind }) => kind === part)
    .slice(0, RESULTS_SHOWN)
    .reverse();
  const mean = (criterion: Criterion): number =>
    recent.reduce((sum, { scores }) => sum + scores[criterion], 0) / recent.length;
  return (
    <Card>
      <Text level={2} variant="subheading">
        Simulationen
      </Text>
      <PartChoice part={part} onChange={setPart} brief />
      {recent.length === 0 ? (
        <>
          <Media
            picture="chart-increasing"
            tone="blue"
            title="Noch keine Ergebnisse"
            detail="Speichern Sie eine Simulation. Dann sehen Sie hier Ihre Kurve."
          />
          <Button
            kind="secondary"
            label="Zu den Simulationen"
            onPress={() => navigation.navigate('Tabs', { screen: 'Exams' })}
          />
        </>
      ) : (
        <>
          <TrendChart results={recent} />
          <Section minor title="Im Durchschnitt">
            <CriteriaBars
              scores={{ content: mean('content'), register: mean('register'), clarity: mean('clarity') }}
            />
          </Section>
          <Text variant="caption" ink="muted">
            {SCORE_DISCLAIMER}
          </Text>
        </>
      )}
    </Card>
  );
}
