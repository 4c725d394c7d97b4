import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { messageFor } from '../../lib/failure';
import { useServices } from '../../services/services';
import { useLearner } from '../learner/learner-context';

export function ExportRow(): ReactElement {
  const { api, data, sync } = useLearner();
  const { files, shareJsonFile } = useServices();
  const exporting = useMutation({
    async mutationFn() {
      await sync.flush();
      const everything = await api<unknown>({ path: 'account/export', read: (response) => response.json() });
      await shareJsonFile(
        await files.write(data.pathOf('stationsklar-daten.json'), JSON.stringify(everything, null, 2)),
      );
    },
  });
  return (
    <>
      <ListRow
        picture="outbox-tray"
        tone="blue"
        title="Daten exportieren"
        detail={exporting.isPending ? 'Wird vorbereitet …' : 'Alles, was wir über Sie speichern'}
        onPress={() => !exporting.isPending && exporting.mutate()}
      />
      {exporting.isError && <Notice kind="error" text={messageFor(exporting.error)} />}
    </>
  );
}
