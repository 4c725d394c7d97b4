import type { Choice } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius, space, themedStyles } from '../../theme';
import type { Run } from './use-run';
import { RIGHT, WRONG, type Verdict } from './verdicts';

interface Props {
  run: Run;
  choices: Choice[];
  /** `words` sets short choices as tiles, two in a row. */
  layout: 'words' | 'sentences';
  /** Ignores taps without changing the appearance. */
  inert?: boolean;
  onChosen?: () => void;
}

/** Words longer than this would break on a tile. */
const LONGEST_TILE_WORD = 14;

function verdictOf(choice: Choice, { answer }: Run): Verdict | undefined {
  if (answer && choice.right) return RIGHT;
  return answer?.choice === choice.id ? WRONG : undefined;
}

export function Choices({ run, choices, layout, inert, onChosen }: Props): ReactElement {
  const styles = useStyles();
  const cards = choices.map((choice, index) => {
    const verdict = verdictOf(choice, run);
    const restingInk = run.answer ? 'muted' : 'text';
    return (
      <TouchableCard
        key={choice.id}
        aria-label={verdict ? `${choice.text}: ${verdict.label}` : choice.text}
        tone={verdict?.tone}
        disabled={inert || !run.isSettled || run.answer !== undefined}
        onPress={() => run.choose(choice) && onChosen?.()}
        style={[styles.choice, layout === 'words' && styles.tile]}
      >
        {layout === 'sentences' && !verdict && (
          <View style={styles.letter}>
            <Text variant="label" ink="muted">
              {'ABCD'[index]}
            </Text>
          </View>
        )}
        {verdict && <Icon name={verdict.icon} ink={verdict.tone} size={layout === 'words' ? 20 : 30} />}
        <Text variant={layout === 'words' ? 'strong' : 'body'} ink={verdict?.tone ?? restingInk}>
          {choice.text}
        </Text>
      </TouchableCard>
    );
  });
  const fitsTiles = layout === 'words' && choices.every(({ text }) => text.length <= LONGEST_TILE_WORD);
  return (
    <Stack role="group" aria-label="Antworten">
      {fitsTiles
        ? [0, 2].map((start) => <Columns key={start}>{cards.slice(start, start + 2)}</Columns>)
        : cards}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  tile: {
    flexGrow: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    minHeight: 68,
    columnGap: space.xs,
    rowGap: 0,
    padding: space.xs,
  },
  letter: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.small,
    borderColor: colors.border,
  },
}));
