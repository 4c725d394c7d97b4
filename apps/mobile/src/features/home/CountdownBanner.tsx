import { useNavigation } from '@react-navigation/native';
import { daysBetween, type Day } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, BannerText } from '../../components/Banner';
import { Ring } from '../../components/Ring';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { counted, formatDay } from '../../lib/german';
import { useIsNarrow } from '../../lib/use-room';
import { useToday } from '../../lib/use-today';
import { ARTWORK } from '../../theme';
import { EXAM_OVER } from '../exam-date/exam-date';
import { useDailyGoal } from '../progress/use-streak';
import { usePreferences } from '../records/use-records';

export function CountdownBanner(): ReactElement {
  const navigation = useNavigation();
  const [{ examDate }] = usePreferences();
  const { done, goal } = useDailyGoal();
  return (
    <Banner>
      <Row wrap>
        <Touchable onPress={() => navigation.navigate('ExamDate')} style={styles.countdown}>
          <Countdown examDate={examDate} />
        </Touchable>
        <Ring
          share={done / goal}
          size={96}
          color={ARTWORK.gold}
          trackColor={ARTWORK.veil}
          label={`Tagesziel: ${done} von ${goal}`}
        >
          <BannerText variant="heading">{`${done}/${goal}`}</BannerText>
          <BannerText variant="caption" maxFontSizeMultiplier={1.5}>
            Tagesziel
          </BannerText>
        </Ring>
      </Row>
    </Banner>
  );
}

function Countdown({ examDate }: { examDate: Day | null }): ReactElement {
  const today = useToday();
  const isNarrow = useIsNarrow();
  if (examDate === null || examDate < today) {
    return (
      <>
        <BannerText variant="heading">{examDate ? EXAM_OVER : 'Wann ist Ihre Prüfung?'}</BannerText>
        <BannerText variant="small">Datum eintragen ›</BannerText>
      </>
    );
  }
  const days = daysBetween(today, examDate);
  return (
    <>
      <BannerText variant="overline">{days === 0 ? 'Ihre Prüfung' : 'Bis zur Prüfung'}</BannerText>
      <BannerText variant={days < 100 && !isNarrow ? 'display' : 'title'}>
        {days === 0 ? 'Heute' : counted(days, 'Tag', 'Tage')}
      </BannerText>
      <BannerText variant="small">{days === 0 ? 'Viel Erfolg!' : formatDay(examDate, 'spoken')}</BannerText>
    </>
  );
}

const styles = StyleSheet.create({ countdown: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
