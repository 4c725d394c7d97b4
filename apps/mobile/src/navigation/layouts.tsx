import type { ReactElement } from 'react';
import { CrashGuard } from '../components/CrashGuard';
import { CourseGate } from '../features/course/CourseGate';

interface LayoutProps {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactElement;
}

export function guarded({ navigation, children }: LayoutProps): ReactElement {
  return <CrashGuard onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</CrashGuard>;
}

export function withCourse({ navigation, children }: LayoutProps): ReactElement {
  return guarded({ navigation, children: <CourseGate>{children}</CourseGate> });
}
