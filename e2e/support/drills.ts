import { expect } from '@playwright/test';
import { sidesOf, type Collocation } from '@stationsklar/core';
import type { App } from './app';
import { freeModule } from './course';

const { collocations, flashcards, registerPairs } = freeModule.content;

export const findDisplayedCollocation = (app: App, candidates = collocations) =>
  app.findDisplayedItem(candidates, ({ cue }) => [cue]);
export const findDisplayedPair = (app: App) =>
  app.findDisplayedItem(registerPairs, (pair) => [`„${sidesOf(pair).prompt}“`]);
export const findDisplayedCard = (app: App, candidates = flashcards) =>
  app.findDisplayedItem(candidates, ({ term }) => [term]);

const getCorrectVerb = ({ correctVerb }: Collocation) => correctVerb;
export const getWrongVerb = ({ distractors }: Collocation) => distractors[0];

/** Answers `count` collocations and returns them in the order displayed. */
export async function answerCollocations(app: App, count: number, selectVerb = getCorrectVerb) {
  const answered: Collocation[] = [];
  while (answered.length < count) {
    const collocation = await findDisplayedCollocation(app);
    await app.selectChoice(selectVerb(collocation));
    await app.tapContinue();
    answered.push(collocation);
  }
  return answered;
}

export async function rateCards(app: App, ratings: ('Nochmal' | 'Schwer' | 'Gut')[]) {
  for (const rating of ratings) {
    await app.tapButton('Umdrehen');
    await app.tapRows(rating);
    await expect(app.getRow(rating)).toBeHidden();
  }
}
