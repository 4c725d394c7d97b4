import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { isOpen, type Activity } from '../course/catalog';
import { answeredCount } from '../course/completion';
import { useCourse } from '../course/course-context';
import { EXERCISES, minutesFor, placeInRound, statusOf } from '../course/labels';
import { useOpenActivity } from '../course/use-open-activity';
import { useRecords } from '../records/use-records';

const ITEM_NAMES: Partial<Record<Activity['type'], string>> = {
  flashcards: 'Fachbegriffe',
  collocations: 'feste Verbindungen',
  register: 'Satzpaare',
};

function sizeOf({ type, itemIds: { length } }: Activity, answered: number): string {
  const items = ITEM_NAMES[type];
  if (!items) return `${length} Schritte · ca. ${minutesFor(type, length)} Min.`;
  return answered > 0 && answered < length ? `${answered} von ${length} geübt` : `${length} ${items}`;
}

/** `look` replaces the activity's own title and picture, for a list of one kind across modules. */
export function ActivityRow({
  activity,
  look,
}: {
  activity: Activity;
  look?: { title: string; picture: string };
}): ReactElement {
  const openActivity = useOpenActivity();
  const answered = useRecords((records) => answeredCount(activity, records));
  const progress = useRecords((records) => records.activityProgress[activity.id]);
  const { picture, tone } = EXERCISES[activity.type];
  return (
    <ListRow
      picture={(look ?? activity).picture ?? picture}
      tone={tone}
      title={(look ?? activity).title}
      detail={placeInRound(progress) ?? sizeOf(activity, answered)}
      status={statusOf(isOpen(useCourse(), activity.pack), answered === activity.itemIds.length)}
      onPress={() => openActivity(activity)}
    />
  );
}
