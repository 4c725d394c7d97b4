import { addDays, dayOf, startOfDay, type Day } from '@stationsklar/core';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { counted, formatDay } from '../../lib/german';
import { useToday } from '../../lib/use-today';
import { radius, space, themedStyles } from '../../theme';
import { useRecords } from '../records/use-records';
import { useStreak } from './use-streak';

function weeksOf(month: Date): Day[][] {
  const mondays = eachWeekOfInterval(
    { start: startOfMonth(month), end: endOfMonth(month) },
    { weekStartsOn: 1 },
  );
  return mondays.map((monday) => Array.from({ length: 7 }, (_, weekday) => addDays(dayOf(monday), weekday)));
}

export function StreakCalendar(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const activeDays = useRecords((records) => records.streak);
  const { current, longest } = useStreak();
  const [monthsBack, setMonthsBack] = useState(0);
  const month = addMonths(startOfDay(today), -monthsBack);
  const weeks = weeksOf(month);

  function cell(day: Day): ReactElement {
    if (!day.startsWith(dayOf(month).slice(0, 7))) return <View key={day} style={styles.cell} />;
    const isActive = day in activeDays;
    return (
      <View
        key={day}
        {...(isActive && {
          accessible: true,
          role: 'img',
          'aria-label': `${formatDay(day, 'spoken')}: gelernt`,
        })}
        style={[styles.cell, isActive && styles.active, day === today && styles.today]}
      >
        <Text
          variant={isActive ? 'label' : 'small'}
          ink={isActive ? 'orange' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
    );
  }

  return (
    <Card>
      <Row gap="none">
        <Stack grow>
          <Text level={2} variant="subheading">
            {formatDay(dayOf(month), 'month')}
          </Text>
        </Stack>
        <IconButton icon="chevron-back" label="Voriger Monat" onPress={() => setMonthsBack(monthsBack + 1)} />
        <IconButton
          icon="chevron-forward"
          label="Nächster Monat"
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Row>
      <Stack gap="xs">
        <Row gap="xs" aria-hidden>
          {weeks[0]?.map((day) => (
            <View key={day} style={styles.cell}>
              <Text variant="caption" ink="muted" maxFontSizeMultiplier={1.4}>
                {formatDay(day, 'weekday')}
              </Text>
            </View>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]} gap="xs">
            {week.map(cell)}
          </Row>
        ))}
      </Stack>
      {longest === 0 ? (
        <Text variant="small" ink="muted">
          Noch kein Lerntag. Eine fertige Übung reicht für den Anfang.
        </Text>
      ) : (
        <Row wrap gap="sm">
          <Chip label={`Serie: ${counted(current, 'Tag', 'Tage')}`} icon="flame" tone="orange" />
          <Chip label={`Rekord: ${counted(longest, 'Tag', 'Tage')}`} icon="ribbon" tone="amber" />
        </Row>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  active: { backgroundColor: colors.orange.tint },
  today: { borderColor: colors.orange.solid },
}));
