import { useState, type ReactElement } from 'react';
import { ChipButton } from '../../components/Chip';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { counted } from '../../lib/german';
import { StreakCalendar } from './StreakCalendar';
import { useStreak } from './use-streak';

export function StreakChip(): ReactElement {
  const { current } = useStreak();
  const [isOpen, setOpen] = useState(false);
  const label = `${counted(current, 'Tag', 'Tage')} in Folge`;
  return (
    <>
      <ChipButton
        label={String(current)}
        spokenLabel={label}
        picture="fire"
        tone="orange"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Panel title={label} onClose={() => setOpen(false)}>
          <Text ink="muted">Eine fertige Übung am Tag hält Ihre Serie am Leben.</Text>
          <StreakCalendar />
        </Panel>
      )}
    </>
  );
}
