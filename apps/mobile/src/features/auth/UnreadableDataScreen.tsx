import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useAuth } from './auth-context';

export function UnreadableDataScreen({ userId }: { userId: string }): ReactElement {
  const auth = useAuth();
  const [isAsking, setAsking] = useState(false);
  return (
    <Screen>
      <StateView
        pose="worried"
        title="Ihr Lernstand lässt sich nicht öffnen"
        text="Wir haben nichts verändert. Oft hilft ein Neustart oder die neueste Version der App."
      >
        <Button label="Noch einmal versuchen" onPress={() => void auth.start()} />
        <Button kind="secondary" label="Vom Server wiederherstellen" onPress={() => setAsking(true)} />
      </StateView>
      {isAsking && (
        <Dialog
          title="Vom Server wiederherstellen?"
          text="Antworten, die noch nicht gesichert waren, gehen dabei verloren."
          onDismiss={() => setAsking(false)}
          actions={[
            { label: 'Wiederherstellen', kind: 'danger', onPress: () => void auth.resetLocalData(userId) },
            { label: 'Abbrechen', kind: 'secondary', onPress: () => setAsking(false) },
          ]}
        />
      )}
    </Screen>
  );
}
