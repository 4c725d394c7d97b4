import { NOW } from './api';

export const card = (cardId, fields = {}) => ({
  cardId,
  ease: 2.5,
  intervalDays: 1,
  dueAt: '2027-01-08',
  lapses: 0,
  updatedAt: NOW,
  ...fields,
});

export const itemResult = (itemId, fields = {}) => ({
  itemId,
  choice: 'a',
  fault: null,
  lastMissedOn: null,
  rightOn: [],
  updatedAt: NOW,
  ...fields,
});

export const resultTurn = (text) => ({
  turnId: 'turn',
  topic: text,
  partnerLine: text,
  audioKey: 'clip',
  chosen: null,
  best: { text, audioKey: null },
});

export const simulationResult = (id, fields = {}) => ({
  id,
  dialogueId: 'fall.exam1',
  kind: 'exam1',
  title: 'Sturz',
  picture: 'hospital',
  scores: { content: 100, register: 50, clarity: 75 },
  overallPct: 75,
  durationSec: 200,
  spoken: false,
  createdAt: NOW,
  turns: [resultTurn('Grüß Gott')],
  ...fields,
});

/** A record of every collection. */
export const oneOfEach = () => ({
  cardStates: [card('frei.card')],
  activityProgress: [
    {
      activityId: 'frei.flashcards',
      activityType: 'flashcards',
      position: 1,
      completed: false,
      round: {
        id: 'round',
        itemIds: ['frei.card'],
        answers: [{ choice: 'good', right: true }],
        startedAt: NOW,
        finishedAt: null,
        deadline: null,
        revision: null,
        speakFirst: false,
        listenOnly: false,
      },
      updatedAt: NOW,
    },
  ],
  itemResults: [itemResult('frei.verb')],
  simulationResults: [simulationResult('result')],
  streak: { days: { '2027-01-07': 2 } },
  profile: {
    level: 'B2',
    examDate: '2027-03-01',
    reminderTime: '19:30',
    dailyGoal: 5,
    autoplay: true,
    audioSpeed: null,
    onboarded: true,
    updatedAt: NOW,
  },
});
