import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme';
import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { PictureTile, type PictureName } from './Picture';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface MediaProps {
  picture: PictureName;
  tone: Tone;
  overline?: string;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  /** Stands under the text, such as a bar. */
  children?: ReactNode;
}

/** A picture with its lines of text. */
export function Media({
  picture,
  tone,
  overline,
  title,
  detail,
  trailing,
  children,
}: MediaProps): ReactElement {
  return (
    <Row>
      <PictureTile name={picture} tone={tone} />
      <Stack grow gap="xs">
        <View>
          {overline !== undefined && (
            <Text variant="overline" ink="muted">
              {overline}
            </Text>
          )}
          <Text variant="strong">{title}</Text>
          {detail !== undefined && (
            <Text variant="small" ink="muted">
              {detail}
            </Text>
          )}
        </View>
        {children}
      </Stack>
      {trailing}
    </Row>
  );
}

export type RowStatus = 'open' | 'locked' | 'done';

export function StatusIcon({ status }: { status: RowStatus }): ReactElement {
  if (status === 'open') return <Icon name="chevron-forward" />;
  return (
    <View role="img" aria-label={status === 'locked' ? 'Gesperrt' : 'Geschafft'}>
      {status === 'locked' ? (
        <Icon name="lock-closed" size={20} />
      ) : (
        <Icon name="checkmark-circle" ink="brand" size={26} />
      )}
    </View>
  );
}

export function ListRow({
  onPress,
  status = 'open',
  ...media
}: MediaProps & { onPress: () => void; status?: RowStatus }): ReactElement {
  return (
    <TouchableCard onPress={onPress}>
      <Media trailing={<StatusIcon status={status} />} {...media} />
    </TouchableCard>
  );
}
