import { examKindSchema, type ExamKind } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Segments } from '../../components/Segments';
import { EXAM_PARTS } from '../course/labels';

const PARTS = examKindSchema.options.map((value) => ({
  value,
  label: EXAM_PARTS[value].name,
  detail: EXAM_PARTS[value].title,
}));

export function PartChoice({
  part,
  onChange,
}: {
  part: ExamKind;
  onChange: (part: ExamKind) => void;
}): ReactElement {
  return <Segments label="Prüfungsteil" options={PARTS} value={part} onChange={onChange} />;
}
