import { createContext } from 'react';
import { useProvided } from '../../lib/use-provided';
import type { Course } from './catalog';

export const CourseContext = createContext<Course | null>(null);

/** For screens that the navigator puts behind `CourseGate`. */
export function useCourse(): Course {
  return useProvided(CourseContext, 'course');
}
