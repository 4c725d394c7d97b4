import { useNavigation } from '@react-navigation/native';
import type { ResultSummary } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FadeUp } from '../../components/FadeUp';
import { Media } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatTiles } from '../../components/StatTiles';
import { Text } from '../../components/Text';
import { TabTitle } from '../../components/TopBar';
import { DISCLAIMER } from '../../lib/disclaimer';
import { useCourse } from '../course/course-context';
import { useResults } from '../evaluation/results';
import { patternsOf } from '../mistakes/mistakes';
import { PatternRow } from '../mistakes/PatternRow';
import { useAllRecords } from '../records/use-records';
import { CourseCards } from './CourseCards';
import { ResultRow } from './ResultRow';
import { SimulationsCard } from './SimulationsCard';
import { standingOf, type CourseStanding } from './standing';
import { StreakCalendar } from './StreakCalendar';
import { useStreak } from './use-streak';

const ROWS_SHOWN = 3;

export function ProgressScreen(): ReactElement {
  const course = useCourse();
  const records = useAllRecords();
  const results = useResults();
  const { current } = useStreak();
  const standing = standingOf(course, records);
  return (
    <Screen header={<TabTitle title="Fortschritt" />}>
      <FadeUp>
        <StatTiles
          stats={[
            { picture: 'fire', value: current, label: current === 1 ? 'Tag in Folge' : 'Tage in Folge' },
            { picture: 'card-index-dividers', value: standing.cards.mastered, label: 'Karten sicher' },
            {
              picture: 'trophy',
              value: `${standing.modules.filter(({ share }) => share === 1).length}/${standing.modules.length}`,
              label: 'Module',
            },
          ]}
        />
        <SimulationsCard results={results} />
      </FadeUp>
      <FadeUp order={1}>
        <ProgressDetails results={results} standing={standing} />
      </FadeUp>
    </Screen>
  );
}

interface DetailsProps {
  results: ResultSummary[];
  standing: CourseStanding;
}

function ProgressDetails({ results, standing }: DetailsProps): ReactElement {
  const navigation = useNavigation();
  const patterns = patternsOf(useCourse(), useAllRecords()).slice(0, ROWS_SHOWN);
  return (
    <>
      <StreakCalendar />
      <Section title="Verlauf">
        {results.length === 0 && (
          <Card>
            <Media
              picture="graduation-cap"
              tone="violet"
              title="Noch nichts gespeichert"
              detail="Hier öffnen Sie später jede Auswertung noch einmal."
            />
          </Card>
        )}
        {results.slice(0, ROWS_SHOWN).map((result) => (
          <ResultRow key={result.id} result={result} />
        ))}
        {results.length > ROWS_SHOWN && (
          <Button
            kind="secondary"
            label={`Alle ${results.length} Ergebnisse`}
            onPress={() => navigation.navigate('History')}
          />
        )}
        <Text variant="caption" ink="muted">
          {DISCLAIMER}
        </Text>
      </Section>
      <Section title="Ihre typischen Fehler">
        {patterns.length === 0 && (
          <Card>
            <Media
              picture="light-bulb"
              tone="blue"
              title="Noch kein Muster"
              detail="Nach einigen Gesprächen sehen Sie hier, was Ihnen öfter passiert."
            />
          </Card>
        )}
        {patterns.map((pattern) => (
          <PatternRow key={pattern.fault} pattern={pattern} />
        ))}
      </Section>
      <Section title="Karten und Module">
        <CourseCards standing={standing} />
      </Section>
    </>
  );
}
