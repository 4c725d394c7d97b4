import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Media, type MediaProps } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { DISCLAIMER } from '../../lib/disclaimer';

const TOPICS: (Pick<MediaProps, 'picture' | 'tone' | 'title'> & { paragraphs: string[] })[] = [
  {
    picture: 'books',
    tone: 'orange',
    title: 'Woher der Kurs kommt',
    paragraphs: [
      'Ein KI-Sprachmodell hat den Kurs geschrieben und die Antworten bewertet. Keine Pflegekraft und keine Lehrkraft hat ihn geprüft. Die Stimmen sind künstlich erzeugt.',
      'Alle Personen und Fälle sind erfunden. Werte und Dosierungen sind Sprachbeispiele und keine Anleitung für die Pflege.',
    ],
  },
  {
    picture: 'locked',
    tone: 'brand',
    title: 'Wo Ihre Daten liegen',
    paragraphs: [
      'Auf unserem Server: Ihre E-Mail-Adresse, ein Prüfwert Ihres Passworts, Ihre Einstellungen, Ihr Lernstand, Ihre Ergebnisse und Ihr Zugang.',
      'Auf Ihrem Gerät: Ihre Anmeldung, Ihr Lernstand und die heruntergeladenen Inhalte.',
      'Ihre Aufnahmen verlassen das Gerät nie. Die App löscht sie am Ende der Runde. Es gibt keine Werbung, und Ihre Einrichtung sieht Ihre Ergebnisse nicht.',
    ],
  },
  {
    picture: 'people-hugging',
    tone: 'blue',
    title: 'Danke',
    paragraphs: [
      'Bilder: Fluent Emoji Flat, © Microsoft Corporation, MIT-Lizenz',
      'Symbole: Ionicons, © Ionic, MIT-Lizenz',
      'Schrift: Nunito, Lizenz SIL OFL 1.1',
      'Stimmen: SVOX Pico, © SVOX AG, Apache-Lizenz 2.0',
    ],
  },
];

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<TopBar title="Über Stationsklar" />}>
      <Logo />
      <Text variant="small" ink="muted" centered>{`Version ${Constants.expoConfig?.version}`}</Text>
      <Notice kind="info" text={DISCLAIMER} />
      {TOPICS.map(({ paragraphs, ...media }) => (
        <Card key={media.title}>
          <Media {...media} />
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="small">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
