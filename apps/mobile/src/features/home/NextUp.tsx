import type { ActivityProgress } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Media, type MediaProps } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { counted } from '../../lib/german';
import { useToday } from '../../lib/use-today';
import type { Course } from '../course/catalog';
import { useCourse } from '../course/course-context';
import { EXERCISES, placeInRound } from '../course/labels';
import { useOpenActivity, type Destination } from '../course/use-open-activity';
import { useAllRecords } from '../records/use-records';
import { courseIdOf } from '../speaking/shadowing-id';
import { dailyPace, getNextStep, roundToResume } from './next-step';

const destinationOf = ({ activityId, activityType }: ActivityProgress): Destination => ({
  type: activityType,
  id: courseIdOf(activityId),
});

function lookOf(course: Course, { type, id }: Destination): Pick<MediaProps, 'picture' | 'tone' | 'title'> {
  const activity = course.activities.get(id);
  const { picture, tone, title } = EXERCISES[type];
  return activity?.type === type
    ? { picture: activity.picture ?? picture, tone, title: activity.title }
    : { picture, tone, title };
}

/** "Weiterlernen" if a round is open, and otherwise one proposal with its reason. */
export function NextUp(): ReactElement {
  const course = useCourse();
  const records = useAllRecords();
  const today = useToday();
  const openActivity = useOpenActivity();
  const progress = roundToResume(course, records);

  if (progress) {
    const destination = destinationOf(progress);
    const pack = course.activities.get(destination.id)?.pack;
    return (
      <Card>
        <Media
          {...lookOf(course, destination)}
          overline={placeInRound(progress)}
          detail={pack?.kind === 'module' ? pack.title : undefined}
        />
        <Button label="Weiterlernen" icon="play" onPress={() => openActivity(destination)} />
      </Card>
    );
  }

  const step = getNextStep(course, records, today);
  const pace = dailyPace(course, records, today);
  return (
    <Card>
      <Media {...lookOf(course, step)} overline="Unser Vorschlag" detail={step.reason} />
      <Button label="Jetzt starten" onPress={() => openActivity(step)} />
      {pace !== null && (
        <Row gap="sm">
          <Icon name="speedometer-outline" size={18} />
          <Text variant="caption" ink="muted">
            {`Mit ${counted(pace, 'Übung', 'Übungen')} am Tag schaffen Sie ${course.hasPremium ? 'den ganzen Kurs' : 'alle freien Module'} bis zur Prüfung.`}
          </Text>
        </Row>
      )}
    </Card>
  );
}
