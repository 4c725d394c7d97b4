import { READ_AND_PICK, startDialogueRound, type Dialogue, type Round } from '@stationsklar/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Chip, type ChipProps } from '../../components/Chip';
import { FadeUp } from '../../components/FadeUp';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import type { Pack } from '../course/catalog';
import { DownloadChip } from '../downloads/DownloadChip';
import { CaseCard } from './CaseCard';

export interface IntroProps {
  dialogue: Dialogue;
  pack: Pack;
  /** A saved round was given up because the dialogue has been edited since. */
  hasChanged: boolean;
  onStart: (round: Round) => void;
}

interface Props extends IntroProps {
  overline: string;
  chips: ChipProps[];
  startLabel: string;
  children?: ReactNode;
}

export function DialogueIntro({
  dialogue,
  pack,
  hasChanged,
  onStart,
  overline,
  chips,
  startLabel,
  children,
}: Props): ReactElement {
  const [mode, setMode] = useState(READ_AND_PICK);
  const start = (): void => onStart(startDialogueRound(randomUUID(), dialogue, mode, new Date()));
  return (
    <Screen
      header={
        <TopBar>
          <DownloadChip pack={pack} />
        </TopBar>
      }
      footer={<Button label={startLabel} onPress={start} />}
    >
      <Stack gap="none">
        <Text variant="overline" ink="muted">
          {overline}
        </Text>
        <Text level={1} variant="title">
          {dialogue.title}
        </Text>
      </Stack>
      <Row wrap gap="sm">
        {chips.map((chip) => (
          <Chip key={chip.label} {...chip} />
        ))}
      </Row>
      {hasChanged && (
        <Notice kind="info" text="Wir haben dieses Gespräch überarbeitet. Deshalb beginnt es von vorn." />
      )}
      <FadeUp>
        <CaseCard dialogue={dialogue} />
        {children}
      </FadeUp>
      <FadeUp order={1}>
        <Section title="Näher an der echten Prüfung">
          <SwitchRow
            picture="microphone"
            tone="violet"
            title="Erst sprechen"
            detail="Sie antworten laut, bevor Sie die Auswahl sehen."
            value={mode.speakFirst}
            onChange={(speakFirst) => setMode({ ...mode, speakFirst })}
          />
          <SwitchRow
            picture="headphone"
            tone="blue"
            title="Nur hören"
            detail="Sie hören Ihr Gegenüber, ohne mitzulesen."
            value={mode.listenOnly}
            onChange={(listenOnly) => setMode({ ...mode, listenOnly })}
          />
        </Section>
      </FadeUp>
    </Screen>
  );
}
