import { useMutation, useQuery } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { onForeground } from '../../lib/foreground';
import { useToday } from '../../lib/use-today';
import { useServices } from '../../services/services';
import { usePreferences } from '../records/use-records';

const FIRST_TIME = '19:00';

export function ReminderSetting(): ReactElement {
  const { reminders, Picker, openSystemSettings } = useServices();
  const today = useToday();
  const [{ reminderTime }, edit] = usePreferences();
  const [isPicking, setPicking] = useState(false);
  const { data: isAllowed = false, refetch } = useQuery({
    queryKey: ['reminders-allowed'],
    queryFn: () => reminders.isAllowed(),
  });
  useEffect(() => onForeground(() => void refetch()), [refetch]);

  const turningOn = useMutation({
    async mutationFn() {
      if (await reminders.askPermission()) edit({ reminderTime: reminderTime ?? FIRST_TIME });
      await refetch();
    },
  });

  // A time that came from another phone reminds nobody until this one allows it.
  const time = isAllowed ? reminderTime : null;
  return (
    <>
      <SwitchRow
        picture="bell"
        tone="amber"
        title="Tägliche Erinnerung"
        detail="Eine Mitteilung am Tag"
        value={time !== null}
        onChange={(isOn) => (isOn ? turningOn.mutate() : edit({ reminderTime: null }))}
      />
      {(turningOn.isSuccess || turningOn.isError) && !isAllowed && (
        <Notice
          kind="warning"
          text="Mitteilungen sind nicht erlaubt. Erlauben Sie sie in den Systemeinstellungen."
          action={{ label: 'Systemeinstellungen öffnen', onPress: () => void openSystemSettings() }}
        />
      )}
      {time !== null && (
        <ListRow
          picture="alarm-clock"
          tone="orange"
          title="Uhrzeit"
          detail={`${time} Uhr`}
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && (
        <Picker
          mode="time"
          title="Uhrzeit der Erinnerung"
          value={parseISO(`${today}T${time ?? FIRST_TIME}`)}
          onClose={(picked) => {
            setPicking(false);
            if (picked) edit({ reminderTime: lightFormat(picked, 'HH:mm') });
          }}
        />
      )}
    </>
  );
}
