import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Page } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import type { Run } from './use-run';

interface Props {
  run: Run;
  /** Stands in place of the count. */
  corner?: ReactNode;
  children: ReactNode;
}

export function ExerciseFrame({ run: { round, step }, corner, children }: Props): ReactElement {
  const total = round.itemIds.length;
  return (
    <Page>
      <TopBar closes>
        <ProgressBar fraction={round.answers.length / total} label="Fortschritt in dieser Runde" />
        <View>{corner ?? <Text variant="label" ink="muted">{`${step + 1}/${total}`}</Text>}</View>
      </TopBar>
      {children}
    </Page>
  );
}
