import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsNarrow } from '../lib/use-room';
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

/** Very large text needs the picture's room. */
const NARROWEST_WITH_PICTURE = 230;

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
  const isNarrow = useIsNarrow();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Row gap={isNarrow ? 'sm' : 'md'}>
      {width / fontScale >= NARROWEST_WITH_PICTURE && (
        <PictureTile name={picture} tone={tone} size={isNarrow ? 44 : 52} />
      )}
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
