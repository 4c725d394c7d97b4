import { useNavigation } from '@react-navigation/native';
import type { ActivityType } from '@stationsklar/core';
import { isOpen } from './catalog';
import { useCourse } from './course-context';

const ROUTES = {
  flashcards: 'Flashcards',
  collocations: 'Collocations',
  register: 'RegisterSwitch',
  conversation: 'Conversation',
  simulation: 'Simulation',
  mistakes: 'Mistakes',
  shadowing: 'Shadowing',
} as const satisfies Record<ActivityType, string>;

export interface Destination {
  type: ActivityType;
  /** An activity of the course, or the id of a mixed round. */
  id: string;
}

/** Opens an exercise, or the paywall if it is locked. */
export function useOpenActivity(): (destination: Destination) => void {
  const navigation = useNavigation();
  const course = useCourse();
  return ({ type, id }) => {
    const pack = course.activities.get(id)?.pack;
    if (pack && !isOpen(course, pack)) navigation.navigate('Paywall');
    else if (type === 'mistakes') navigation.navigate(ROUTES[type]);
    else navigation.navigate(ROUTES[type], { activityId: id });
  };
}
