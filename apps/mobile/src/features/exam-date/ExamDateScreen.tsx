import { useNavigation } from '@react-navigation/native';
import type { Day } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Hero } from '../../components/StateView';
import { TopBar } from '../../components/TopBar';
import { useToday } from '../../lib/use-today';
import { usePreferences } from '../records/use-records';
import { ExamDateField, useExamDateDraft } from './ExamDateField';

export function ExamDateScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [{ examDate }, edit] = usePreferences();

  function save(day: Day | null): void {
    edit({ examDate: day });
    navigation.goBack();
  }
  const draft = useExamDateDraft(examDate && examDate >= today ? examDate : null, save);

  return (
    <Screen header={<TopBar />} footer={<Button label="Speichern" onPress={draft.submit} />}>
      <Hero pose="thinking" title="Wann ist Ihre Prüfung?" text="Wir zählen die Tage und planen Ihr Tempo." />
      <ExamDateField draft={draft} label="Prüfungsdatum" />
      {examDate !== null && <Button kind="quiet" label="Datum entfernen" onPress={() => save(null)} />}
    </Screen>
  );
}
