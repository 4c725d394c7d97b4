import { StackActions, useNavigation } from '@react-navigation/native';
import { registerRequestSchema } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Form } from '../../components/Form';
import { Screen } from '../../components/Screen';
import { Hero } from '../../components/StateView';
import { TopBar } from '../../components/TopBar';
import { DISCLAIMER } from '../../lib/disclaimer';
import { useServices } from '../../services/services';
import { useAuth } from './auth-context';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from './fields';

const formSchema = registerRequestSchema
  .omit({ disclaimerAcceptedAt: true })
  .extend({ accepted: z.boolean().refine(Boolean, 'Bitte bestätigen Sie diesen Hinweis.') });

export function RegisterScreen(): ReactElement {
  const navigation = useNavigation();
  const { accounts } = useServices();
  const auth = useAuth();
  return (
    <Screen header={<TopBar />}>
      <Hero
        pose="waving"
        title="Schön, dass Sie da sind!"
        text="Mit einem Konto bleibt Ihr Lernstand sicher."
      />
      <Form
        schema={formSchema}
        fields={[
          EMAIL_FIELD,
          { ...NEW_PASSWORD_FIELD, label: 'Passwort' },
          { name: 'accepted', kind: 'consent', label: `Ich habe verstanden: ${DISCLAIMER}` },
        ]}
        submitLabel="Konto erstellen"
        onSubmit={async ({ email, password }) =>
          auth.startSession(
            await accounts.register({ email, password, disclaimerAcceptedAt: new Date().toISOString() }),
          )
        }
      />
      <Button
        kind="quiet"
        label="Ich habe schon ein Konto"
        onPress={() => navigation.dispatch(StackActions.replace('SignIn'))}
      />
    </Screen>
  );
}
