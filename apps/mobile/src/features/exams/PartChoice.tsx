import { examKindSchema, type ExamKind } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Segments } from '../../components/Segments';
import { EXAM_PARTS } from '../course/labels';

const PARTS = examKindSchema.options.map((value) => ({
  value,
  label: EXAM_PARTS[value].name,
  detail: EXAM_PARTS[value].title,
}));

const NAMES_ONLY = PARTS.map(({ value, label }) => ({ value, label }));

export function PartChoice({
  part,
  onChange,
  brief,
}: {
  part: ExamKind;
  brief?: boolean;
  onChange: (part: ExamKind) => void;
}): ReactElement {
  return (
    <Segments label="Prüfungsteil" options={brief ? NAMES_ONLY : PARTS} value={part} onChange={onChange} />
  );
}
