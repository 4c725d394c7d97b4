import {
  READ_AND_PICK,
  startDialogueRound,
  type Dialogue,
  type Round,
  type RoundMode,
} from '@stationsklar/core';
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
import { MODE_OPTIONS } from './mode-options';

export interface IntroProps {
  dialogue: Dialogue;
  pack: Pack;
  /** A saved round was given up because the dialogue has been edited since. */
  hasChanged: boolean;
  initialMode?: RoundMode;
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
  initialMode = READ_AND_PICK,
  onStart,
  overline,
  chips,
  startLabel,
  children,
}: Props): ReactElement {
  const [mode, setMode] = useState(initialMode);
  const startRound = (): void => onStart(startDialogueRound(randomUUID(), dialogue, mode, new Date()));
  return (
    <Screen
      header={
        <TopBar>
          <DownloadChip pack={pack} />
        </TopBar>
      }
      footer={<Button label={startLabel} onPress={startRound} />}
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
        {MODE_OPTIONS.filter(({ flag }) => initialMode[flag] && mode[flag]).map(({ title, tone }) => (
          <Chip key={title} label={title} tone={tone} icon="checkmark" />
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
          {MODE_OPTIONS.map(({ flag, ...rowProps }) => (
            <SwitchRow
              key={flag}
              {...rowProps}
              value={mode[flag]}
              onChange={(isEnabled) => setMode({ ...mode, [flag]: isEnabled })}
            />
          ))}
        </Section>
      </FadeUp>
    </Screen>
  );
}
