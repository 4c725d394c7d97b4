import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Picture, type PictureName } from '../../components/Picture';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { counted } from '../../lib/german';
import { useToday } from '../../lib/use-today';
import { space } from '../../theme';
import { useCourse } from '../course/course-context';
import { dueCardCount } from '../flashcards/due-cards';
import { mistakesOf } from '../mistakes/mistakes';
import { useAllRecords } from '../records/use-records';

export function DueTiles(): ReactElement {
  const navigation = useNavigation();
  const course = useCourse();
  const records = useAllRecords();
  const today = useToday();
  return (
    <Columns>
      <Tile
        picture="card-index-dividers"
        title={counted(dueCardCount(course, records, today), 'Karte', 'Karten')}
        detail="heute fällig"
        onPress={() => navigation.navigate('Flashcards')}
      />
      <Tile
        picture="bullseye"
        title={`${mistakesOf(course, records, today).due.length} Fehler`}
        detail="gezielt üben"
        onPress={() => navigation.navigate('Mistakes')}
      />
    </Columns>
  );
}

function Tile({
  picture,
  title,
  detail,
  onPress,
}: {
  picture: PictureName;
  title: string;
  detail: string;
  onPress: () => void;
}): ReactElement {
  return (
    <TouchableCard onPress={onPress} style={styles.tile}>
      <Picture name={picture} size={28} />
      <Stack grow gap="none">
        <Text variant="strong">{title}</Text>
        <Text variant="small" ink="muted">
          {detail}
        </Text>
      </Stack>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: 0 },
});
