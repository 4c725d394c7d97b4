import { isMastered, isOpenMistake } from '@stationsklar/core';
import { memo, type ReactElement } from 'react';

import { Card, TouchableCard } from '../../components/Card';
import { Chip, type ChipProps } from '../../components/Chip';
import { Panel } from '../../components/Panel';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PlayButton } from '../audio/PlayButton';
import { PhraseCard } from '../collocations/PhraseCard';
import { CardMeaning } from '../flashcards/CardMeaning';
import type { Records } from '../records/records-state';
import { useRecords } from '../records/use-records';
import type { Entry } from './glossary';

const STATES = {
  unseen: { label: 'Neu', tone: 'neutral' },
  learning: { label: 'In Arbeit', tone: 'amber' },
  known: { label: 'Sicher', tone: 'brand' },
} satisfies Record<string, ChipProps>;

function stateOf(id: string, { cardStates, itemResults }: Records): keyof typeof STATES {
  const result = itemResults[id];
  if (result) return isOpenMistake(result) ? 'learning' : 'known';
  if (!cardStates[id]) return 'unseen';
  return isMastered(cardStates[id]) ? 'known' : 'learning';
}

export const EntryRow = memo(function EntryRow({
  entry,
  onOpen,
}: {
  entry: Entry;
  onOpen: (entry: Entry) => void;
}): ReactElement {
  const state = useRecords((records) => stateOf(entry.id, records));
  return (
    <TouchableCard onPress={() => onOpen(entry)}>
      <Stack gap="none">
        <Row wrap spread gap="none">
          <Text variant="strong" ink={entry.item.kind === 'card' ? 'blue' : 'violet'}>
            {entry.title}
          </Text>
          <Chip {...STATES[state]} />
        </Row>
        <Text variant="small" ink="muted">
          {entry.detail}
        </Text>
      </Stack>
    </TouchableCard>
  );
});

export function EntryPanel({
  entry: { title, item },
  onClose,
}: {
  entry: Entry;
  onClose: () => void;
}): ReactElement {
  return (
    <Panel title={item.kind === 'card' ? 'Fachwort' : 'Nomen und Verb'} onClose={onClose}>
      {item.kind === 'card' ? (
        <Card>
          <Row spread>
            <Text variant="heading" ink="blue">
              {title}
            </Text>
            <PlayButton audioKey={item.card.audioKey} />
          </Row>
          <CardMeaning card={item.card} />
        </Card>
      ) : (
        <Card>
          <PhraseCard collocation={item.collocation} />
          <Text>{item.collocation.cue}</Text>
        </Card>
      )}
    </Panel>
  );
}
