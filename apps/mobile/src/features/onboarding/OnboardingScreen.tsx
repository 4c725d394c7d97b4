import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Spacer, Stack } from '../../components/Stack';
import { Hero } from '../../components/StateView';
import { Text } from '../../components/Text';
import { ExamDateField, useExamDateDraft } from '../exam-date/ExamDateField';
import { LevelChoice } from '../profile/LevelChoice';
import { usePreferences } from '../records/use-records';

export function OnboardingScreen(): ReactElement {
  const [preferences, edit] = usePreferences();
  const [level, setLevel] = useState(preferences.level);
  const draft = useExamDateDraft(null, (examDate) => edit({ level, examDate }));
  return (
    <Screen footer={<Button label="Los geht’s" onPress={draft.submit} />}>
      <Spacer />
      <Stack gap="xxl">
        <Hero pose="cheering" title="Zwei Fragen zum Start" text="Sie können beides später ändern." />
        <Stack gap="xs">
          <Text variant="label">Wie gut ist Ihr Deutsch?</Text>
          <LevelChoice level={level} onChange={setLevel} />
        </Stack>
        <ExamDateField draft={draft} label="Prüfungsdatum (freiwillig)" />
      </Stack>
      <Spacer />
    </Screen>
  );
}
