import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Panel } from './Panel';

export interface PickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimum?: Date;
  /** Called with `null` when the learner cancels. */
  onClose: (picked: Date | null) => void;
}

type Props = PickerProps & { children: (draft: Date, setDraft: (draft: Date) => void) => ReactElement };

/** Wraps a date or time control that has no dialog of its own. */
export function PickerPanel({ title, value, onClose, children }: Props): ReactElement {
  const [draft, setDraft] = useState(value);
  return (
    <Panel title={title} onClose={() => onClose(null)}>
      {children(draft, setDraft)}
      <Button label="Übernehmen" onPress={() => onClose(draft)} />
    </Panel>
  );
}
