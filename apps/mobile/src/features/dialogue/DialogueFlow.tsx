import type { Dialogue, Round } from '@stationsklar/core';
import { useState, type ComponentType, type ReactElement } from 'react';
import type { Pack } from '../course/catalog';
import { ContentGate } from '../course/ContentGate';
import { useCourse } from '../course/course-context';
import { RemovedScreen } from '../course/RemovedScreen';
import { useKeptOffline } from '../downloads/use-download';
import { useLearner } from '../learner/learner-context';
import { savedRound } from '../rounds/round-session';
import type { IntroProps } from './DialogueIntro';

export interface DialogueRoundProps {
  dialogue: Dialogue;
  initial: Round;
}

interface Props extends Pick<IntroProps, 'initialMode'> {
  dialogueId: string;
  Intro: ComponentType<IntroProps>;
  Running: ComponentType<DialogueRoundProps>;
}

/** Loads a dialogue, then resumes its saved round or shows the introduction that starts one. */
export function DialogueFlow(props: Props): ReactElement {
  const course = useCourse();
  const [pack] = useState(course.activities.get(props.dialogueId)?.pack);
  const packs = pack ? [pack] : [];
  const examCase = course.cases.find(({ parts }) => parts.some((part) => part.id === props.dialogueId));
  useKeptOffline(examCase?.parts.map((part) => part.id) ?? packs.map(({ id }) => id));

  return (
    <ContentGate packs={packs}>
      {({ dialogues }) => {
        const dialogue = dialogues.get(props.dialogueId);
        return dialogue && pack ? (
          <LoadedDialogue {...props} dialogue={dialogue} pack={pack} />
        ) : (
          <RemovedScreen />
        );
      }}
    </ContentGate>
  );
}

function LoadedDialogue({
  dialogue,
  pack,
  initialMode,
  Intro,
  Running,
}: Props & { dialogue: Dialogue; pack: Pack }): ReactElement {
  const { records } = useLearner();
  const [saved] = useState(() => savedRound(records, dialogue.id));
  // A finished attempt is evaluated by ids, so it outlasts an edit.
  const [round, setRound] = useState(
    saved?.revision === dialogue.revision || saved?.finishedAt ? saved : null,
  );
  if (round) return <Running dialogue={dialogue} initial={round} />;
  return (
    <Intro
      dialogue={dialogue}
      pack={pack}
      hasChanged={saved !== null}
      initialMode={initialMode}
      onStart={setRound}
    />
  );
}
