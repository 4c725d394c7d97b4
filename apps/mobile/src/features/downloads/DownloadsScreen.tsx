import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Media, type MediaProps } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { messageFor } from '../../lib/failure';
import { megabytes } from '../../lib/german';
import { space } from '../../theme';
import { isOpen, type Pack } from '../course/catalog';
import { useCourse } from '../course/course-context';
import { SITUATIONS } from '../course/labels';
import { useLearner } from '../learner/learner-context';
import { downloadStatusOf } from './use-download';

interface Totals {
  bytes: number;
  loadedBytes: number;
  isLoading: boolean;
  isComplete: boolean;
  isAbsent: boolean;
}

function useTotals(packs: readonly Pack[]): Totals {
  return useStore(
    useLearner().library.downloads.state,
    useShallow((state) => {
      const statuses = packs.map((pack) => downloadStatusOf(state, pack));
      const shares = statuses.map((status) =>
        typeof status === 'number' ? status : Number(status === 'complete'),
      );
      return {
        bytes: packs.reduce((sum, pack) => sum + pack.audioBytes, 0),
        loadedBytes: packs.reduce((sum, pack, index) => sum + pack.audioBytes * (shares[index] ?? 0), 0),
        isLoading: statuses.some((status) => typeof status === 'number'),
        isComplete: statuses.every((status) => status === 'complete'),
        isAbsent: statuses.every((status) => status === 'absent'),
      };
    }),
  );
}

export function DownloadsScreen(): ReactElement {
  const course = useCourse();
  const { library, sync } = useLearner();
  const isReachable = useStore(sync.isReachable);
  const packs = course.packs.filter((pack) => isOpen(course, pack));
  const { bytes, loadedBytes, isLoading, isComplete } = useTotals(packs);
  // Locked packs count too: a lapsed licence leaves its downloads behind.
  const { isAbsent } = useTotals(course.packs);
  const removal = useMutation({ mutationFn: library.downloads.remove });

  return (
    <Screen header={<TopBar title="Offline lernen" />}>
      {!isReachable && (
        <Notice
          kind="info"
          text="Sie sind offline. Das Herunterladen geht weiter, sobald Sie wieder Internet haben."
        />
      )}
      {removal.isError && <Notice kind="error" text={messageFor(removal.error)} />}
      <Card>
        <Media
          picture="inbox-tray"
          tone="blue"
          title={isComplete ? 'Alles ist offline verfügbar' : 'Auf diesem Gerät'}
          detail={`${megabytes(loadedBytes)} von ${megabytes(bytes)}`}
        >
          <ProgressBar fraction={loadedBytes / bytes || 0} label="Heruntergeladen" tone="blue" />
        </Media>
        {!isComplete && (
          <Button
            label="Alles herunterladen"
            icon="cloud-download"
            onPress={() => library.downloads.fetch(packs)}
          />
        )}
        {!isAbsent && (
          <Button
            kind="secondary"
            label={isLoading ? 'Abbrechen und Speicher freigeben' : 'Speicher freigeben'}
            busy={removal.isPending}
            onPress={() => removal.mutate(course.packs)}
          />
        )}
      </Card>
      <Section minor title="Module">
        {course.modules
          .filter(({ pack }) => isOpen(course, pack))
          .map(({ pack, title, picture, situation }) => (
            <DownloadRow
              key={pack.id}
              packs={[pack]}
              title={title}
              picture={picture}
              tone={SITUATIONS[situation].tone}
              onRemove={removal.mutate}
            />
          ))}
      </Section>
      {course.hasPremium && (
        <Section minor title="Prüfungsfälle">
          {course.cases.map(({ id, title, patient, parts }) => (
            <DownloadRow
              key={id}
              packs={parts.map(({ pack }) => pack)}
              title={title}
              picture={patient.picture}
              tone="amber"
              onRemove={removal.mutate}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function DownloadRow({
  packs,
  onRemove,
  ...media
}: MediaProps & { packs: Pack[]; onRemove: (packs: Pack[]) => void }): ReactElement {
  const { downloads } = useLearner().library;
  const { bytes, loadedBytes, isLoading, isComplete, isAbsent } = useTotals(packs);
  const stopped = isAbsent ? 'Nicht geladen' : 'Unterbrochen';
  const unfinished = isLoading ? 'Lädt …' : stopped;
  const button =
    isComplete || isLoading ? (
      <IconButton
        icon={isLoading ? 'close-circle-outline' : 'trash-outline'}
        label={`${media.title} entfernen`}
        onPress={() => onRemove(packs)}
      />
    ) : (
      <IconButton
        icon="cloud-download-outline"
        label={`${media.title} herunterladen`}
        onPress={() => downloads.fetch(packs)}
      />
    );
  return (
    <Card style={styles.row}>
      <Media
        {...media}
        detail={`${isComplete ? 'Offline verfügbar' : unfinished} · ${megabytes(bytes)}`}
        trailing={button}
      >
        {isLoading && <ProgressBar fraction={loadedBytes / bytes || 0} label="Heruntergeladen" tone="blue" />}
      </Media>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md, paddingRight: space.xs } });
