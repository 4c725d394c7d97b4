import { useNavigation } from '@react-navigation/native';
import { ascending, shuffled, type ExamKind } from '@stationsklar/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Banner, BannerText } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FadeUp } from '../../components/FadeUp';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/Picture';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TabTitle } from '../../components/TopBar';
import { SCORE_DISCLAIMER } from '../../lib/disclaimer';
import type { Exam } from '../course/catalog';
import { answeredCount } from '../course/completion';
import { useCourse } from '../course/course-context';
import { useOpenActivity } from '../course/use-open-activity';
import { useResults } from '../evaluation/results';
import { useAllRecords } from '../records/use-records';
import { ExamRow } from './ExamRow';
import { PartChoice } from './PartChoice';

const PITCHES: Record<ExamKind, { picture: string; text: string }> = {
  exam1: { picture: 'old-man-light', text: 'Sie nehmen einen Patienten auf, fragen nach und erklären.' },
  exam2: {
    picture: 'woman-health-worker-medium',
    text: 'Sie berichten dem Team – genau und in Fachsprache.',
  },
};

export function ExamsScreen(): ReactElement {
  const navigation = useNavigation();
  const openActivity = useOpenActivity();
  const records = useAllRecords();
  const results = useResults();
  const [part, setPart] = useState<ExamKind>('exam1');
  const exams = useCourse().exams.filter(({ kind }) => kind === part);
  const resultsOf = (exam: Exam): typeof results =>
    results.filter(({ dialogueId }) => dialogueId === exam.id);

  /** Draws among the unplayed cases, or else among those played least. */
  function drawCase(): void {
    const timesPlayed = (exam: Exam): number =>
      resultsOf(exam).length || Math.min(answeredCount(exam, records), 1);
    const [drawn] = shuffled(exams, randomUUID()).sort(ascending(timesPlayed));
    if (drawn) openActivity(drawn);
  }

  return (
    <Screen header={<TabTitle title="Prüfung" />}>
      <PartChoice part={part} onChange={setPart} />
      <FadeUp>
        <Banner>
          <Row>
            <Stack grow gap="none">
              <BannerText variant="heading">Mit Uhr, ohne Tipps</BannerText>
              <BannerText variant="small">{PITCHES[part].text}</BannerText>
            </Stack>
            <PictureTile name={PITCHES[part].picture} tone="amber" size={64} round />
          </Row>
          <Button kind="secondary" icon="shuffle" label="Zufälligen Fall ziehen" onPress={drawCase} />
        </Banner>
        <ListRow
          picture="graduation-cap"
          tone="violet"
          title="So läuft die echte Prüfung"
          detail="Ablauf, Schritte und wichtige Sätze"
          onPress={() => navigation.navigate('ExamGuide')}
        />
      </FadeUp>
      <FadeUp order={1}>
        <Section title="Alle Fälle">
          {results.length > 0 && (
            <Text variant="caption" ink="muted">
              {SCORE_DISCLAIMER}
            </Text>
          )}
          {exams.map((exam) => (
            <ExamRow key={exam.id} exam={exam} results={resultsOf(exam)} />
          ))}
        </Section>
      </FadeUp>
    </Screen>
  );
}
