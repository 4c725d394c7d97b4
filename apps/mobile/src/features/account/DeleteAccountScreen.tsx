import { emailSchema } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Form } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Hero } from '../../components/StateView';
import { TopBar } from '../../components/TopBar';
import { OFFLINE_MESSAGE } from '../../lib/failure';
import { useAuth } from '../auth/auth-context';
import { useLearner } from '../learner/learner-context';

export function DeleteAccountScreen(): ReactElement {
  const auth = useAuth();
  const learner = useLearner();
  const schema = z.object({
    email: emailSchema.refine(
      (email) => email === learner.email,
      'Das ist nicht die E-Mail-Adresse dieses Kontos.',
    ),
  });
  return (
    <Screen header={<TopBar />}>
      <Hero
        pose="worried"
        title="Konto löschen"
        text="Wir löschen Ihr Profil, Ihren Lernstand, Ihre Ergebnisse und Ihre Serie – für immer."
      />
      <Notice
        kind="info"
        text="Ein Abo endet dadurch nicht. Kündigen Sie es im App Store oder bei Google Play."
      />
      <Form
        schema={schema}
        fields={[
          {
            name: 'email',
            label: 'E-Mail-Adresse zur Bestätigung',
            kind: 'retypedEmail',
            hint: `Ihr Konto: ${learner.email}`,
          },
        ]}
        submitLabel="Konto endgültig löschen"
        submitKind="danger"
        offlineMessage={OFFLINE_MESSAGE}
        onSubmit={() => auth.deleteAccount(learner)}
      />
    </Screen>
  );
}
