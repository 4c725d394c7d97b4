import type { Preferences } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Segments, type Segment } from '../../components/Segments';

type Level = Preferences['level'];

const LEVELS: Segment<Level>[] = [
  { value: 'B1', label: 'B1', detail: 'Ich verstehe viel, wenn man langsam spricht.' },
  { value: 'B2', label: 'B2', detail: 'Ich komme auch bei normalem Tempo mit.' },
];

export function LevelChoice({
  level,
  onChange,
}: {
  level: Level;
  onChange: (level: Level) => void;
}): ReactElement {
  return <Segments label="Sprachniveau" options={LEVELS} value={level} onChange={onChange} />;
}
