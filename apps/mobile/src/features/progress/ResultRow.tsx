import { useNavigation } from '@react-navigation/native';
import { dayOf, type ResultSummary } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { formatDay, percent } from '../../lib/german';
import { EXAM_PARTS } from '../course/labels';
import { toneOfScore } from '../evaluation/results';

export function ResultRow({
  result: { id, kind, title, picture, overallPct, spoken, createdAt },
}: {
  result: ResultSummary;
}): ReactElement {
  const navigation = useNavigation();
  const facts = [
    EXAM_PARTS[kind].name,
    formatDay(dayOf(new Date(createdAt)), 'typed'),
    ...(spoken ? ['gesprochen'] : []),
  ];
  return (
    <ListRow
      picture={picture}
      tone="amber"
      title={title}
      detail={facts.join(' · ')}
      trailing={<Chip label={percent(overallPct)} tone={toneOfScore(overallPct)} />}
      onPress={() => navigation.navigate('SavedResult', { resultId: id })}
    />
  );
}
