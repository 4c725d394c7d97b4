import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { counted } from '../../lib/german';
import { isOpen, type CourseModule } from '../course/catalog';
import { moduleShare } from '../course/completion';
import { useCourse } from '../course/course-context';
import { minutesFor, SITUATIONS, statusOf } from '../course/labels';
import { useRecords } from '../records/use-records';

export function ModuleRow({ module }: { module: CourseModule }): ReactElement {
  const navigation = useNavigation();
  const isUnlocked = isOpen(useCourse(), module.pack);
  const share = useRecords((records) => moduleShare(module, records));
  const minutes = module.activities.reduce(
    (sum, { type, itemIds }) => sum + minutesFor(type, itemIds.length),
    0,
  );
  return (
    <ListRow
      picture={module.picture}
      tone={SITUATIONS[module.situation].tone}
      title={module.title}
      detail={
        share > 0
          ? undefined
          : `${counted(module.activities.length, 'Übung', 'Übungen')} · ca. ${minutes} Min.`
      }
      status={statusOf(isUnlocked, share === 1)}
      onPress={() => {
        navigation.navigate('Module', { moduleId: module.id });
        if (!isUnlocked) navigation.navigate('Paywall');
      }}
    >
      {share > 0 && <ProgressBar fraction={share} label="Fortschritt im Modul" />}
    </ListRow>
  );
}
