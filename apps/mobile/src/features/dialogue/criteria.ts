import type { Criterion } from '@stationsklar/core';
import type { Tone } from '../../theme';

export const CRITERION_LOOKS: Record<Criterion, { name: string; meaning: string; tone: Tone }> = {
  content: { name: 'Inhalt', meaning: 'Alles Wichtige kommt an, und es stimmt.', tone: 'blue' },
  register: { name: 'Sprachebene', meaning: 'Wörter und Ton passen zu Ihrem Gegenüber.', tone: 'violet' },
  clarity: {
    name: 'Klarheit',
    meaning: 'Ihr Gegenüber kann ohne Rückfrage antworten oder handeln.',
    tone: 'brand',
  },
};
