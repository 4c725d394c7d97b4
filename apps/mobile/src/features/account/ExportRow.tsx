import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { messageFor } from '../../lib/failure';
import { useServices } from '../../services/services';
import { useLearner } from '../learner/learner-context';

export function ExportRow(): ReactElement {
  const { api, data, sync } = useLearner();
  const { shareJsonFile } = useServices();
  const exportMutation = useMutation({
    async mutationFn() {
      await sync.flush();
      const accountExport = await api<unknown>({
        path: 'account/export',
        read: (response) => response.json(),
      });
      const path = data.pathOf('stationsklar-daten.json');
      const uri = await data.files.write(path, JSON.stringify(accountExport, null, 2));
      await shareJsonFile(uri);
    },
  });
  return (
    <>
      <ListRow
        picture="outbox-tray"
        tone="blue"
        title="Daten exportieren"
        detail={exportMutation.isPending ? 'Wird vorbereitet …' : 'Alles, was wir über Sie speichern'}
        onPress={() => !exportMutation.isPending && exportMutation.mutate()}
      />
      {exportMutation.isError && <Notice kind="error" text={messageFor(exportMutation.error)} />}
    </>
  );
}
