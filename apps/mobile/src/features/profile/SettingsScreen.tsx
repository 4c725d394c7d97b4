import { useNavigation } from '@react-navigation/native';
import { audioSpeedOf, DAILY_GOALS, type AudioSpeed } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segments, type Segment } from '../../components/Segments';
import { SwitchRow } from '../../components/SwitchRow';
import { TopBar } from '../../components/TopBar';
import { ExportRow } from '../account/ExportRow';
import { ExamDateRow } from '../exam-date/ExamDateRow';
import { usePreferences } from '../records/use-records';
import { ReminderSetting } from '../reminders/ReminderSetting';
import { LevelChoice } from './LevelChoice';

const GOALS = DAILY_GOALS.map((value) => ({
  value,
  label: String(value),
  detail: value === 1 ? 'Übung' : 'Übungen',
}));
const SPEEDS: Segment<AudioSpeed>[] = [
  { value: 'slow', label: 'Langsam' },
  { value: 'normal', label: 'Normal' },
];

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const [preferences, edit] = usePreferences();
  return (
    <Screen header={<TopBar title="Einstellungen" />}>
      <ExamDateRow />
      <ReminderSetting />
      <Section title="Tagesziel">
        <Segments
          label="Tagesziel"
          options={GOALS}
          value={preferences.dailyGoal}
          onChange={(dailyGoal) => edit({ dailyGoal })}
        />
      </Section>
      <Section title="Ihr Deutsch">
        <LevelChoice level={preferences.level} onChange={(level) => edit({ level })} />
      </Section>
      <Section title="Ton">
        <Segments
          label="Sprechtempo"
          options={SPEEDS}
          value={audioSpeedOf(preferences)}
          onChange={(audioSpeed) => edit({ audioSpeed })}
        />
        <SwitchRow
          picture="speaker-high-volume"
          tone="blue"
          title="Automatisch abspielen"
          detail="Sätze und Wörter sofort hören"
          value={preferences.autoplay}
          onChange={(autoplay) => edit({ autoplay })}
        />
      </Section>
      <Section title="Konto">
        <ListRow
          picture="key"
          tone="amber"
          title="Passwort ändern"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ExportRow />
        <ListRow
          picture="wastebasket"
          tone="red"
          title="Konto löschen"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
    </Screen>
  );
}
