import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { formatDay } from '../../lib/german';
import { useToday } from '../../lib/use-today';
import { usePreferences } from '../records/use-records';
import { EXAM_OVER } from './exam-date';

export function ExamDateRow(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [{ examDate }] = usePreferences();
  const detail = examDate && (examDate < today ? EXAM_OVER : formatDay(examDate, 'long'));
  return (
    <ListRow
      picture="spiral-calendar"
      tone="red"
      title="Prüfungsdatum"
      detail={detail ?? 'Noch kein Datum'}
      onPress={() => navigation.navigate('ExamDate')}
    />
  );
}
