import { dayOf, startOfDay, type Day } from '@stationsklar/core';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { TextField } from '../../components/Field';
import { formatDay } from '../../lib/german';
import { useToday } from '../../lib/use-today';
import { useServices } from '../../services/services';
import { readExamDate } from './exam-date';

export interface ExamDateDraft {
  text: string;
  error?: string;
  edit(text: string): void;
  /** Hands on a valid date, or shows what is wrong with it. */
  submit(): void;
}

export function useExamDateDraft(
  initial: Day | null,
  onSubmit: (examDate: Day | null) => void,
): ExamDateDraft {
  const [draft, setDraft] = useState<Pick<ExamDateDraft, 'text' | 'error'>>({
    text: initial ? formatDay(initial, 'typed') : '',
  });
  return {
    ...draft,
    edit: (text) => setDraft({ text }),
    submit() {
      const read = readExamDate(draft.text, dayOf(new Date()));
      if ('error' in read) setDraft({ ...draft, ...read });
      else onSubmit(read.examDate);
    },
  };
}

export function ExamDateField({ draft, label }: { draft: ExamDateDraft; label: string }): ReactElement {
  const { Picker } = useServices();
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const read = readExamDate(draft.text, today);
  const day = 'examDate' in read ? read.examDate : null;
  return (
    <>
      <TextField
        label={label}
        placeholder="TT.MM.JJJJ"
        hint={day ? formatDay(day, 'spoken') : undefined}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        value={draft.text}
        error={draft.error}
        onChangeText={draft.edit}
        onSubmitEditing={draft.submit}
        accessory={
          <IconButton icon="calendar-outline" label="Kalender öffnen" onPress={() => setPicking(true)} />
        }
      />
      {isPicking && (
        <Picker
          mode="date"
          title="Tag der Prüfung"
          value={startOfDay(day ?? today)}
          minimum={startOfDay(today)}
          onClose={(picked) => {
            setPicking(false);
            if (picked) draft.edit(formatDay(dayOf(picked), 'typed'));
          }}
        />
      )}
    </>
  );
}
