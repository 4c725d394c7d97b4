import { situationSchema } from '@stationsklar/core';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { FadeUp } from '../../components/FadeUp';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TabTitle } from '../../components/TopBar';
import { subscribeToClock } from '../../lib/use-today';
import { useCourse } from '../course/course-context';
import { SITUATIONS } from '../course/labels';
import { useLearner } from '../learner/learner-context';
import { ModuleRow } from '../modules/ModuleRow';
import { DueTiles } from '../practice/DueTiles';
import { StreakChip } from '../progress/StreakChip';
import { SyncStatus } from '../sync/SyncStatus';
import { CountdownBanner } from './CountdownBanner';
import { NextUp } from './NextUp';

function greeting(): string {
  const hour = new Date().getHours();
  if (hour >= 18 || hour < 4) return 'Guten Abend!';
  return hour < 11 ? 'Guten Morgen!' : 'Guten Tag!';
}

export function HomeScreen(): ReactElement {
  const title = useSyncExternalStore(subscribeToClock, greeting);
  const isReachable = useStore(useLearner().sync.isReachable);
  return (
    <Screen
      header={
        <TabTitle title={title}>
          <StreakChip />
        </TabTitle>
      }
    >
      {!isReachable && (
        <Row gap="sm" wrap>
          <SyncStatus />
          <Text variant="caption" ink="muted">
            Wir sichern Ihren Lernstand später.
          </Text>
        </Row>
      )}
      <FadeUp>
        <CountdownBanner />
        <NextUp />
      </FadeUp>
      <FadeUp order={1}>
        <DueTiles />
      </FadeUp>
      <FadeUp order={2}>
        <ModuleSections />
      </FadeUp>
    </Screen>
  );
}

function ModuleSections(): ReactElement {
  const { modules } = useCourse();
  return (
    <>
      {situationSchema.options.map((situation) => (
        <Section key={situation} title={SITUATIONS[situation].title}>
          {modules
            .filter((module) => module.situation === situation)
            .map((module) => (
              <ModuleRow key={module.id} module={module} />
            ))}
        </Section>
      ))}
    </>
  );
}
