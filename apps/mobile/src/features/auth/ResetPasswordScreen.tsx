import { resetConfirmRequestSchema, resetRequestSchema } from '@stationsklar/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Form } from '../../components/Form';
import { Screen } from '../../components/Screen';
import { Hero } from '../../components/StateView';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../services/services';
import { useAuth } from './auth-context';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from './fields';

const codeFormSchema = resetConfirmRequestSchema.omit({ email: true });

export function ResetPasswordScreen(): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  return (
    <Screen header={<TopBar />}>
      {email === null ? (
        <AskForCode onSent={setEmail} />
      ) : (
        <EnterCode email={email} onStartOver={() => setEmail(null)} />
      )}
    </Screen>
  );
}

function AskForCode({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const { accounts } = useServices();
  return (
    <>
      <Hero pose="thinking" title="Passwort vergessen?" text="Wir schicken Ihnen einen Code per E-Mail." />
      <Form
        schema={resetRequestSchema}
        fields={[EMAIL_FIELD]}
        submitLabel="Code senden"
        onSubmit={async ({ email }) => {
          await accounts.requestReset(email);
          onSent(email);
        }}
      />
    </>
  );
}

function EnterCode({ email, onStartOver }: { email: string; onStartOver: () => void }): ReactElement {
  const { accounts } = useServices();
  const auth = useAuth();
  return (
    <>
      <Hero
        pose="waving"
        title="Sehen Sie in Ihr Postfach"
        text={`Wenn es für ${email} ein Konto gibt, ist ein Code unterwegs. Er gilt 15 Minuten.`}
      />
      <Form
        schema={codeFormSchema}
        fields={[
          {
            name: 'code',
            label: 'Code aus der E-Mail',
            kind: 'mailedCode',
            refusals: ['invalid_reset_code'],
          },
          NEW_PASSWORD_FIELD,
        ]}
        submitLabel="Passwort speichern"
        onSubmit={async (values) => auth.startSession(await accounts.confirmReset({ email, ...values }))}
      />
      <Button kind="quiet" label="Neuen Code anfordern" onPress={onStartOver} />
    </>
  );
}
