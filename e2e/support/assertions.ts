import { expect } from '@playwright/test';
import type { Score } from '@stationsklar/core';
import type { App } from './app';

/** Asymmetric matcher for an array that contains a superset of each of `records`. */
export function includeRecords(...records: Record<string, unknown>[]) {
  return expect.arrayContaining(records.map((record) => expect.objectContaining(record)));
}

/** Returns a score whose total and criteria all equal `percent`. */
export function createUniformScore(percent: number): Score {
  return { overallPct: percent, scores: { content: percent, register: percent, clarity: percent } };
}

export async function expectEvaluation(app: App, { overallPct, scores }: Score, partNumber = 1) {
  await expect(app.getHeading(`Auswertung · Teil ${partNumber}`)).toBeVisible();
  await expect(app.getByRole('img', `Gesamt: ${overallPct} %`)).toBeVisible();
  const expectedByLabel = { Inhalt: scores.content, Sprachebene: scores.register, Klarheit: scores.clarity };
  for (const [label, percent] of Object.entries(expectedByLabel))
    await expect(app.getByRole('progressbar', label)).toHaveAttribute('aria-valuenow', String(percent));
  await expect(app.getText(/nur zur Orientierung und garantiert kein Prüfungsergebnis/)).toBeVisible();
}

const getLockIcon = (app: App, title: string) => app.getRow(title).getByRole('img', { name: 'Gesperrt' });

export async function expectLocked(app: App, title: string) {
  await expect(getLockIcon(app, title)).toBeVisible();
}

export async function expectUnlocked(app: App, title: string) {
  await expect(app.getRow(title)).toBeVisible();
  await expect(getLockIcon(app, title)).toBeHidden();
}

export async function readRemainingSeconds(app: App) {
  const label = await app.getByRole('timer').getAttribute('aria-label');
  const [minutes, seconds] = label.match(/\d+/g).map(Number);
  return minutes * 60 + seconds;
}
