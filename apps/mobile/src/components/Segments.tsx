import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../theme';
import { TouchableCard } from './Card';
import { Columns } from './Columns';
import { Text } from './Text';

export interface Segment<T> {
  value: T;
  label: string;
  detail?: string;
}

interface Props<T> {
  label: string;
  options: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** The combined width of all segments, at normal text size, below which they wrap. */
const MIN_ROW_WIDTH = 210;

export function Segments<T>({ label, options, value, onChange }: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <Columns minWidth={MIN_ROW_WIDTH / options.length}>
        {options.map((option) => {
          const isPicked = option.value === value;
          return (
            <TouchableCard
              key={option.label}
              role="radio"
              aria-checked={isPicked}
              tone={isPicked ? 'brand' : undefined}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <Text variant="strong" ink={isPicked ? 'brand' : 'text'} centered>
                {option.label}
              </Text>
              {option.detail !== undefined && (
                <Text variant="caption" ink={isPicked ? 'brand' : 'muted'} centered>
                  {option.detail}
                </Text>
              )}
            </TouchableCard>
          );
        })}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 0, padding: space.sm },
});
