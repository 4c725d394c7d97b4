import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { FadeUp } from '../../components/FadeUp';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/Picture';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Spacer } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TabTitle } from '../../components/TopBar';
import { percent } from '../../lib/german';
import { space } from '../../theme';
import { openItemIds } from '../course/catalog';
import { answeredCount } from '../course/completion';
import { useCourse } from '../course/course-context';
import { EXERCISES } from '../course/labels';
import { patternsOf } from '../mistakes/mistakes';
import { PatternRow } from '../mistakes/PatternRow';
import { useAllRecords, useRecords } from '../records/use-records';
import { DueTiles } from './DueTiles';
import type { ExerciseKind } from './ExercisesScreen';

const KIND_ROWS: ExerciseKind[][] = [
  ['conversation', 'collocations'],
  ['flashcards', 'register'],
];

export function PracticeScreen(): ReactElement {
  const navigation = useNavigation();
  const [pattern] = patternsOf(useCourse(), useAllRecords());
  return (
    <Screen header={<TabTitle title="Üben" />}>
      <FadeUp>
        <DueTiles />
        {pattern && <PatternRow pattern={pattern} />}
        <ListRow
          picture="microphone"
          tone="blue"
          title="Sprechen"
          detail="Gute Sätze hören, aufnehmen und vergleichen"
          onPress={() => navigation.navigate('Speaking')}
        />
        <ListRow
          picture="books"
          tone="orange"
          title="Wörterbuch"
          detail="Fachwort oder Patientenwort nachschlagen"
          onPress={() => navigation.navigate('Glossary')}
        />
      </FadeUp>
      <FadeUp order={1}>
        <Section title="Nach Art üben">
          {KIND_ROWS.map((kinds) => (
            <Columns key={kinds[0]}>
              {kinds.map((kind) => (
                <KindTile key={kind} kind={kind} />
              ))}
            </Columns>
          ))}
          <ListRow
            picture="game-die"
            tone="violet"
            title="Nomen und Verb gemischt"
            detail="Eine Runde aus allen offenen Modulen"
            onPress={() => navigation.navigate('Collocations')}
          />
        </Section>
      </FadeUp>
    </Screen>
  );
}

function KindTile({ kind }: { kind: ExerciseKind }): ReactElement {
  const navigation = useNavigation();
  const itemIds = openItemIds(useCourse(), kind);
  const share = useRecords((records) => answeredCount({ itemIds }, records) / itemIds.length || 0);
  const { title, picture, tone } = EXERCISES[kind];
  return (
    <TouchableCard onPress={() => navigation.navigate('Exercises', { type: kind })} style={styles.tile}>
      <PictureTile name={picture} tone={tone} />
      <Text variant="strong">{title}</Text>
      <Spacer />
      <ProgressBar fraction={share} label="Schon geübt" tone={tone} />
      <Text variant="caption" ink="muted">{`${percent(Math.floor(share * 100))} geübt`}</Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: space.xs } });
