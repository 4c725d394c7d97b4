import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useColors } from '../theme';
import { inkColor, type Ink } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Always decoration: the control or the text beside it carries the label. */
export const Icon = memo(function Icon({
  name,
  ink = 'muted',
  size = 22,
}: {
  name: IconName;
  ink?: Ink;
  size?: number;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={inkColor(useColors(), ink)} />;
});
