import { StackActions, useNavigation } from '@react-navigation/native';
import { qualitySchema, scoreTranscript, transcriptOf, type Dialogue } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { CriteriaBars } from '../evaluation/CriteriaBars';
import { RoundSummary } from '../rounds/RoundSummary';
import type { Run } from '../rounds/use-run';
import { REPLY_VERDICTS } from '../rounds/verdicts';
import { ModelReply } from '../speaking/ModelReply';
import type { Recordings } from '../speaking/use-recordings';

export function ConversationSummary({
  dialogue,
  run,
  recordings,
}: {
  dialogue: Dialogue;
  run: Run;
  recordings: Recordings;
}): ReactElement {
  const navigation = useNavigation();
  const turns = transcriptOf(dialogue, run.round);
  const found = turns.filter((turn) => turn.chosen?.quality === 'good');
  const missed = turns.filter((turn) => !found.includes(turn));
  return (
    <RoundSummary
      run={run}
      title="Gespräch geschafft!"
      text={`In ${found.length} von ${turns.length} Schritten haben Sie die beste Antwort gefunden.`}
      stats={qualitySchema.options.map((quality) => ({
        ...REPLY_VERDICTS[quality],
        value: turns.filter((turn) => turn.chosen?.quality === quality).length,
      }))}
      offer={{
        label: 'Sätze üben',
        icon: 'mic',
        onPress: () => navigation.dispatch(StackActions.replace('Shadowing', { activityId: dialogue.id })),
      }}
    >
      <Card>
        <CriteriaBars scores={scoreTranscript(turns).scores} />
      </Card>
      <Section title="Sätze zum Merken">
        {[...missed, ...found].map((turn) => (
          <ModelReply
            key={turn.turnId}
            sentence={turn.best}
            overline={found.includes(turn) ? turn.topic : `${turn.topic} · noch üben`}
            recording={recordings.uris[turn.turnId]}
          />
        ))}
      </Section>
    </RoundSummary>
  );
}
