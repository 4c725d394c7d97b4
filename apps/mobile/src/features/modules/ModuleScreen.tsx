import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FadeUp } from '../../components/FadeUp';
import { PictureTile } from '../../components/Picture';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useIsNarrow } from '../../lib/use-room';
import { isOpen } from '../course/catalog';
import { isDone, moduleShare } from '../course/completion';
import { useCourse } from '../course/course-context';
import { SITUATIONS } from '../course/labels';
import { RemovedScreen } from '../course/RemovedScreen';
import { DownloadChip } from '../downloads/DownloadChip';
import { useKeptOffline } from '../downloads/use-download';
import { useAllRecords } from '../records/use-records';
import { ActivityRow } from './ActivityRow';

export function ModuleScreen({ route }: StaticScreenProps<{ moduleId: string }>): ReactElement {
  const course = useCourse();
  const records = useAllRecords();
  const isNarrow = useIsNarrow();
  useKeptOffline([route.params.moduleId]);
  const module = course.modules.find(({ id }) => id === route.params.moduleId);
  if (!module) return <RemovedScreen />;

  const { activities, pack } = module;
  const situation = SITUATIONS[module.situation];
  const groups = [
    { title: 'Wortschatz', members: activities.filter(({ type }) => type !== 'conversation') },
    { title: 'Gespräche', members: activities.filter(({ type }) => type === 'conversation') },
  ].filter(({ members }) => members.length > 0);

  return (
    <Screen
      header={
        <TopBar>
          {isOpen(course, pack) ? (
            <DownloadChip pack={pack} />
          ) : (
            <Chip label="Premium" icon="lock-closed" tone="amber" />
          )}
        </TopBar>
      }
    >
      <Row>
        <PictureTile name={module.picture} tone={situation.tone} size={isNarrow ? 52 : 72} />
        <Stack grow gap="none">
          <Text variant="overline" ink="muted">{`${situation.title} · Modul\u00A0${module.order}`}</Text>
          <Text level={1} variant={isNarrow ? 'heading' : 'title'}>
            {module.title}
          </Text>
        </Stack>
      </Row>
      <Text ink="muted">{module.summary}</Text>
      <Row>
        <ProgressBar fraction={moduleShare(module, records)} label="Fortschritt im Modul" />
        <View>
          <Text
            variant="label"
            ink="muted"
          >{`${activities.filter((activity) => isDone(activity, records)).length} von ${activities.length}`}</Text>
        </View>
      </Row>
      {groups.map(({ title, members }, order) => (
        <FadeUp key={title} order={order}>
          <Section minor title={title}>
            {members.map((activity) => (
              <ActivityRow key={activity.id} activity={activity} />
            ))}
          </Section>
        </FadeUp>
      ))}
    </Screen>
  );
}
