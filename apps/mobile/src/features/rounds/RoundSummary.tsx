import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { FadeUp } from '../../components/FadeUp';
import { Media } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Hero } from '../../components/StateView';
import { StatTiles, type Stat } from '../../components/StatTiles';
import { TopBar } from '../../components/TopBar';
import { counted } from '../../lib/german';
import { useDailyGoal, useStreak } from '../progress/use-streak';
import type { Run } from './use-run';

interface Props {
  run: Run;
  title: string;
  text: string;
  stats: Stat[];
  /** What else can be done from here. */
  offer?: ButtonProps;
  children?: ReactNode;
}

export function RoundSummary({ run, title, text, stats, offer, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { current } = useStreak();
  const { done, goal } = useDailyGoal();
  // The buttons stand where "Weiter" stood, so a double tap would skip the summary.
  const footer = (
    <Columns>
      {offer && <Button kind="secondary" {...offer} inert={!run.isSettled} />}
      <Button label="Fertig" onPress={navigation.goBack} inert={!run.isSettled} />
    </Columns>
  );
  return (
    <Screen header={<TopBar closes />} footer={footer}>
      <FadeUp>
        <Hero pose="cheering" title={title} text={text} />
      </FadeUp>
      <FadeUp order={1}>
        {stats.length > 0 && <StatTiles stats={stats} />}
        <Card>
          <Media
            picture="fire"
            tone="orange"
            title={`${counted(current, 'Tag', 'Tage')} in Folge`}
            detail={done >= goal ? 'Tagesziel erreicht!' : `Tagesziel: ${done} von ${goal} Übungen`}
          >
            <ProgressBar fraction={Math.min(done / goal, 1)} label="Tagesziel" tone="amber" />
          </Media>
        </Card>
      </FadeUp>
      <FadeUp order={2}>{children}</FadeUp>
    </Screen>
  );
}
