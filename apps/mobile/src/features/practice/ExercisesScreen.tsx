import type { StaticScreenProps } from '@react-navigation/native';
import { ascending, type ActivitySummary } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { isOpen } from '../course/catalog';
import { useCourse } from '../course/course-context';
import { EXERCISES } from '../course/labels';
import { ActivityRow } from '../modules/ActivityRow';

export type ExerciseKind = ActivitySummary['type'];

/** All exercises of one kind, those of open modules first. */
export function ExercisesScreen({ route }: StaticScreenProps<{ type: ExerciseKind }>): ReactElement {
  const { type } = route.params;
  const course = useCourse();
  const modules = [...course.modules].sort(ascending(({ pack }) => Number(!isOpen(course, pack))));
  return (
    <Screen header={<TopBar title={EXERCISES[type].title} />}>
      {modules.map((module) => {
        const isGrouped = type === 'conversation';
        const rows = module.activities
          .filter((activity) => activity.type === type)
          .map((activity) => (
            <ActivityRow key={activity.id} activity={activity} look={isGrouped ? undefined : module} />
          ));
        return isGrouped && rows.length > 0 ? (
          <Section key={module.id} minor title={module.title}>
            {rows}
          </Section>
        ) : (
          rows
        );
      })}
    </Screen>
  );
}
