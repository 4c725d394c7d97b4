import type { ResultSummary } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { counted, percent } from '../../lib/german';
import type { Exam } from '../course/catalog';
import { useCourse } from '../course/course-context';
import { placeInRound } from '../course/labels';
import { useOpenActivity } from '../course/use-open-activity';
import { toneOfScore } from '../evaluation/results';
import { useRecords } from '../records/use-records';

export function ExamRow({ exam, results }: { exam: Exam; results: ResultSummary[] }): ReactElement {
  const openActivity = useOpenActivity();
  const progress = useRecords((records) => records.activityProgress[exam.id]);
  const { caseTitle, patient, timeLimitSec } = exam;
  const best = Math.max(...results.map((result) => result.overallPct));
  return (
    <ListRow
      picture={patient.picture}
      tone="amber"
      overline={placeInRound(progress)}
      title={caseTitle}
      detail={`${patient.name}, ${patient.age} · ${Math.round(timeLimitSec / 60)}\u00A0Min.`}
      status={useCourse().hasPremium ? 'open' : 'locked'}
      onPress={() => openActivity(exam)}
    >
      {results.length > 0 && (
        <Row wrap gap="sm">
          <Chip label={`Bestwert ${percent(best)}`} tone={toneOfScore(best)} />
          <Text variant="caption" ink="muted">
            {counted(results.length, 'Versuch', 'Versuche')}
          </Text>
        </Row>
      )}
    </ListRow>
  );
}
