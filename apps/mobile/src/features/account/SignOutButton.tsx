import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useAuth } from '../auth/auth-context';
import { useLearner } from '../learner/learner-context';

export function SignOutButton(): ReactElement {
  const auth = useAuth();
  const learner = useLearner();
  const flushing = useMutation({
    mutationFn: async () => learner.records.state.getState().queue.length === 0 || learner.sync.flush(),
    onSuccess: (isFlushed) => (isFlushed ? auth.signOut(learner) : undefined),
  });
  return (
    <>
      <Button
        kind="secondary"
        icon="log-out-outline"
        label="Abmelden"
        busy={flushing.isPending}
        onPress={() => flushing.mutate()}
      />
      {flushing.data === false && (
        <Dialog
          title="Noch nicht alles gesichert"
          text="Ihre letzten Antworten liegen nur auf diesem Gerät. Wir sichern sie, wenn Sie sich hier wieder anmelden."
          onDismiss={flushing.reset}
          actions={[
            { label: 'Angemeldet bleiben', onPress: flushing.reset },
            { label: 'Trotzdem abmelden', kind: 'secondary', onPress: () => void auth.signOut(learner) },
          ]}
        />
      )}
    </>
  );
}
