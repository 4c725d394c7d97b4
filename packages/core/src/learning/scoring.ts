import {
  CRITERIA,
  goodReplyOf,
  MAX_POINTS,
  totalPoints,
  type Criteria,
  type Criterion,
  type Dialogue,
  type Turn,
} from '../content/dialogue';
import { ascending } from '../order';
import type { Answer, ResultTurn, Round, SimulationResult } from '../sync/records';
import { chosenReply } from './choices';
import { msLeft } from './round';

/** The app's own guide, not an official pass mark. It applies to the rounded figure that is shown. */
export const ON_TRACK_PCT = 70;
const WEAKEST_TURNS_SHOWN = 3;

export type Score = Pick<SimulationResult, 'scores' | 'overallPct'>;

/** Rounds half up in integers, where 69.5 cannot drift to 69.4999. */
const percent = (points: number, possible: number): number =>
  possible === 0 ? 0 : Math.floor((200 * points + possible) / (2 * possible));

/** Takes the points of every turn, with `null` for one that was not answered in time. */
export function scoreTurns(turns: readonly (Criteria | null)[]): Score {
  const possible = MAX_POINTS * turns.length;
  const sum = (criterion: Criterion): number =>
    turns.reduce((total, turn) => total + (turn?.[criterion] ?? 0), 0);
  const points = { content: sum('content'), register: sum('register'), clarity: sum('clarity') };
  return {
    scores: {
      content: percent(points.content, possible),
      register: percent(points.register, possible),
      clarity: percent(points.clarity, possible),
    },
    overallPct: percent(totalPoints(points), possible * CRITERIA.length),
  };
}

export function transcriptOf(dialogue: Dialogue, round: Round): ResultTurn[] {
  return dialogue.turns
    .filter((turn) => round.itemIds.includes(turn.id))
    .map((turn) => resultTurnOf(turn, round.answers[round.itemIds.indexOf(turn.id)]));
}

export function scoreTranscript(turns: readonly ResultTurn[]): Score {
  return scoreTurns(turns.map((turn) => turn.chosen?.criteria ?? null));
}

/** The result takes the round's id, so that evaluating twice makes one result. */
export function evaluate(dialogue: Dialogue, round: Round): SimulationResult {
  if (!round.finishedAt || dialogue.kind === 'guided')
    throw new Error('Only a finished simulation has a result');
  const turns = transcriptOf(dialogue, round);
  // Counted back from the deadline, which leaves out the time that was given back for speaking.
  const usedSec = (dialogue.timeLimitSec ?? 0) - msLeft(round, new Date(round.finishedAt)) / 1000;
  return {
    id: round.id,
    dialogueId: dialogue.id,
    kind: dialogue.kind,
    title: dialogue.title,
    picture: dialogue.speaker.picture,
    ...scoreTranscript(turns),
    durationSec: Math.max(0, Math.round(usedSec)),
    spoken: round.speakFirst,
    createdAt: round.finishedAt,
    turns,
  };
}

/** Up to three imperfect turns, lowest first, each with its step counted from 1. */
export function weakestTurns(turns: readonly ResultTurn[]): { step: number; turn: ResultTurn }[] {
  return turns
    .map((turn, index) => ({ step: index + 1, turn }))
    .filter(({ turn }) => turn.chosen?.quality !== 'good')
    .sort(ascending(({ turn }) => (turn.chosen ? totalPoints(turn.chosen.criteria) : 0)))
    .slice(0, WEAKEST_TURNS_SHOWN);
}

export function resultTurnOf(turn: Turn, answer: Pick<Answer, 'choice'> | undefined): ResultTurn {
  const chosen = chosenReply(turn, answer);
  const best = goodReplyOf(turn);
  return {
    turnId: turn.id,
    topic: turn.topic,
    partnerLine: turn.partnerLine,
    audioKey: turn.audioKey,
    chosen: chosen
      ? {
          text: chosen.text,
          quality: chosen.quality,
          criteria: chosen.criteria,
          tip: chosen.tip,
          mark: chosen.mark,
        }
      : null,
    best: { text: best.text, audioKey: best.audioKey },
  };
}
