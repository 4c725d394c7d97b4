import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row, Spacer } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SoundButton } from '../audio/PlayButton';
import { useSound } from '../audio/use-sound';

export function OwnRecording({ uri }: { uri: string }): ReactElement {
  return (
    <Row gap="sm">
      <Icon name="person-circle" ink="brand" />
      <Text variant="label" ink="brand">
        Ihre Aufnahme
      </Text>
      <Spacer />
      <SoundButton sound={useSound(uri)} label="Ihre Aufnahme anhören" onTint />
    </Row>
  );
}
