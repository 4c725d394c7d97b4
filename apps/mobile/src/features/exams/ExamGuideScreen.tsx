import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Media } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { NumberedList } from '../../components/NumberedList';
import { Screen } from '../../components/Screen';
import { StatTiles } from '../../components/StatTiles';
import { TopBar } from '../../components/TopBar';
import { ADMISSION_STEPS, HANDOVER_STEPS, REAL_PARTS } from './exam-guide';

export function ExamGuideScreen(): ReactElement {
  return (
    <Screen header={<TopBar title="So läuft die echte Prüfung" />}>
      <StatTiles
        stats={[
          { picture: 'graduation-cap', value: 'B2', label: 'Niveau' },
          { picture: 'alarm-clock', value: '3 × 20', label: 'Minuten' },
          { picture: 'clipboard', value: 2, label: 'Prüfende' },
        ]}
      />
      <Card>
        <Media
          picture="speech-balloon"
          tone="violet"
          title="Drei Teile"
          detail="Bewertet wird Ihre Sprache, nicht Ihr Fachwissen."
        />
        <NumberedList items={REAL_PARTS} />
      </Card>
      <Notice
        kind="info"
        text="Reihenfolge, Themen und Vorbereitungszeit hängen vom Bundesland ab. Manche Länder akzeptieren auch ein allgemeines B2-Zertifikat. Fragen Sie die Behörde Ihres Bundeslandes."
      />
      <Card>
        <Media picture="old-woman-light" tone="amber" overline="Teil 1" title="Das Aufnahmegespräch" />
        <NumberedList items={ADMISSION_STEPS} />
      </Card>
      <Card>
        <Media
          picture="man-health-worker-medium"
          tone="blue"
          overline="Teil 2"
          title="Die Übergabe nach ISBAR"
        />
        <NumberedList items={HANDOVER_STEPS} />
        <Notice
          kind="info"
          text="Wiederholen Sie jede Anordnung am Telefon: „Ich wiederhole: 1 g Paracetamol oral, einmalig, jetzt.“"
        />
      </Card>
    </Screen>
  );
}
