import type { RoundMode } from '@stationsklar/core';
import type { MediaProps } from '../../components/ListRow';

export interface ModeOption extends Pick<MediaProps, 'picture' | 'tone' | 'title' | 'detail'> {
  flag: keyof RoundMode;
}

export const MODE_OPTIONS: ModeOption[] = [
  {
    flag: 'speakFirst',
    picture: 'microphone',
    tone: 'violet',
    title: 'Erst sprechen',
    detail: 'Sie antworten laut, bevor Sie die Auswahl sehen.',
  },
  {
    flag: 'listenOnly',
    picture: 'headphone',
    tone: 'blue',
    title: 'Nur hören',
    detail: 'Sie hören Ihr Gegenüber, ohne mitzulesen.',
  },
];
