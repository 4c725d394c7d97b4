import type { ReactElement } from 'react';
import { Chip, ChipButton } from '../../components/Chip';
import { megabytes, percent } from '../../lib/german';
import type { Pack } from '../course/catalog';
import { useLearner } from '../learner/learner-context';
import { useDownloadStatus } from './use-download';

export function DownloadChip({ pack }: { pack: Pack }): ReactElement {
  const { downloads } = useLearner().library;
  const status = useDownloadStatus(pack);
  if (status === 'complete') return <Chip label="Offline verfügbar" icon="cloud-done" tone="brand" />;
  if (typeof status === 'number')
    return <Chip label={`Lädt … ${percent(Math.round(status * 100))}`} icon="cloud-download" tone="blue" />;
  return (
    <ChipButton
      label={`Nicht geladen · ${megabytes(pack.audioBytes)}`}
      icon="cloud-download"
      tone="neutral"
      onPress={() => downloads.fetch([pack])}
    />
  );
}
