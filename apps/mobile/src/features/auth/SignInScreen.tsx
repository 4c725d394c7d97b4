import { useNavigation } from '@react-navigation/native';
import { loginRequestSchema } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Form } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Hero } from '../../components/StateView';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../services/services';
import { useAuth, useSignOutReason } from './auth-context';
import { EMAIL_FIELD } from './fields';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const { accounts } = useServices();
  const auth = useAuth();
  return (
    <Screen header={<TopBar />}>
      <Hero pose="waving" title="Willkommen zurück!" text="Melden Sie sich an und lernen Sie weiter." />
      {useSignOutReason() === 'expired' && (
        <Notice kind="info" text="Ihre Anmeldung ist abgelaufen. Ihr Lernstand ist noch da." />
      )}
      <Form
        schema={loginRequestSchema}
        fields={[
          EMAIL_FIELD,
          { name: 'password', label: 'Passwort', kind: 'password', refusals: ['invalid_credentials'] },
        ]}
        submitLabel="Anmelden"
        onSubmit={async (request) => auth.startSession(await accounts.login(request))}
      />
      <Button kind="quiet" label="Passwort vergessen?" onPress={() => navigation.navigate('ResetPassword')} />
    </Screen>
  );
}
