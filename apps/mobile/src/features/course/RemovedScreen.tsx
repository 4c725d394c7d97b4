import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';

export function RemovedView(): ReactElement {
  return (
    <StateView
      pose="thinking"
      title="Der Kurs hat sich geändert"
      text="Dieser Inhalt ist gerade nicht verfügbar. Ihr Lernstand bleibt erhalten."
    >
      <Button label="Zurück" onPress={useNavigation().goBack} />
    </StateView>
  );
}

export function RemovedScreen(): ReactElement {
  return (
    <Screen>
      <RemovedView />
    </Screen>
  );
}
