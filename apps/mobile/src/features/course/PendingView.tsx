import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { LoadingView, StateView } from '../../components/StateView';
import { failureOf, messageFor } from '../../lib/failure';

/** What to show for a query that has no data: loading, offline, locked or failed. */
export function PendingView({ query }: { query: UseQueryResult }): ReactElement {
  const navigation = useNavigation();
  if (!query.isError) return <LoadingView />;

  const retry = <Button label="Noch einmal versuchen" onPress={() => void query.refetch()} />;
  switch (failureOf(query.error).code) {
    case 'offline':
      return (
        <StateView
          pose="resting"
          title="Noch nicht heruntergeladen"
          text="Sie sind offline. Öffnen Sie diesen Inhalt einmal mit Internet. Danach geht es auch ohne."
        >
          {retry}
        </StateView>
      );
    case 'locked':
      return (
        <StateView pose="thinking" title="Das gehört zu Premium" text="Ihr Lernstand bleibt erhalten.">
          <Button label="Premium ansehen" onPress={() => navigation.navigate('Paywall')} />
        </StateView>
      );
    default:
      return (
        <StateView pose="worried" title="Das Laden hat nicht geklappt" text={messageFor(query.error)}>
          {retry}
        </StateView>
      );
  }
}
