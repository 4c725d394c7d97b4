// Copies the pictures in use out of Fluent Emoji Flat. Run it with `npm run pictures` in this workspace.
import { writeFile } from 'node:fs/promises';
import { icons } from '@iconify-json/fluent-emoji-flat';
import { PERSON_PICTURES, SUBJECT_PICTURES } from '@stationsklar/core';

const INTERFACE_PICTURES = [
  'bell',
  'books',
  'bullseye',
  'card-index-dividers',
  'chart-increasing',
  'counterclockwise-arrows-button',
  'crown',
  'fire',
  'game-die',
  'gear',
  'graduation-cap',
  'headphone',
  'inbox-tray',
  'information',
  'key',
  'light-bulb',
  'locked',
  'microphone',
  'older-person-light',
  'outbox-tray',
  'puzzle-piece',
  'speaker-high-volume',
  'speech-balloon',
  'spiral-calendar',
  'trophy',
  'wastebasket',
  'woman-health-worker-medium-dark',
];

const entries = [...PERSON_PICTURES, ...SUBJECT_PICTURES, ...INTERFACE_PICTURES].sort().map((name) => {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`Fluent Emoji Flat has no picture "${name}"`);
  return `  '${name}': '${icon.body}',`;
});

await writeFile(
  'src/components/pictures.generated.ts',
  [
    '// Written by scripts/bundle-pictures.mts. Fluent Emoji Flat © Microsoft Corporation, MIT licence.',
    'export const PICTURES = {',
    ...entries,
    '};\n',
  ].join('\n'),
);
