import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useServices } from '../../services/services';
import type { RecorderStatus } from './use-recorder';

/** Gives the reason for the microphone, which Android's own question cannot, or says why there is no recording. */
export function MicrophoneNote({ status }: { status: RecorderStatus }): ReactElement {
  const { openSystemSettings } = useServices();
  if (status === 'denied') {
    return (
      <Notice
        kind="warning"
        text="Das Mikrofon ist nicht erlaubt. Sprechen Sie trotzdem laut – es geht auch ohne Aufnahme."
        action={{ label: 'Systemeinstellungen öffnen', onPress: () => void openSystemSettings() }}
      />
    );
  }
  if (status === 'failed')
    return <Notice kind="warning" text="Die Aufnahme hat nicht geklappt. Sprechen Sie trotzdem laut." />;
  return (
    <Text variant="caption" ink="muted" centered>
      {status === 'recording'
        ? 'Die Aufnahme läuft, höchstens 60 Sekunden.'
        : 'Für die Aufnahme braucht die App das Mikrofon. Sie bleibt auf Ihrem Gerät und wird nicht bewertet.'}
    </Text>
  );
}
