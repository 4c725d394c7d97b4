import { useNavigation } from '@react-navigation/native';
import { passwordChangeRequestSchema } from '@stationsklar/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Form } from '../../components/Form';
import { Screen } from '../../components/Screen';
import { Hero, StateView } from '../../components/StateView';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../services/services';
import { NEW_PASSWORD_FIELD } from '../auth/fields';
import { useLearner } from '../learner/learner-context';

export function ChangePasswordScreen(): ReactElement {
  const { goBack } = useNavigation();
  const { accounts } = useServices();
  const { tokens } = useLearner();
  const [isChanged, setChanged] = useState(false);
  return (
    <Screen header={<TopBar />}>
      {isChanged ? (
        <StateView
          pose="cheering"
          title="Ihr Passwort ist geändert"
          text="Auf diesem Gerät bleiben Sie angemeldet."
        >
          <Button label="Fertig" onPress={goBack} />
        </StateView>
      ) : (
        <>
          <Hero
            pose="thinking"
            title="Passwort ändern"
            text="Auf anderen Geräten melden Sie sich danach neu an."
          />
          <Form
            schema={passwordChangeRequestSchema}
            fields={[
              {
                name: 'currentPassword',
                label: 'Aktuelles Passwort',
                kind: 'password',
                refusals: ['wrong_password'],
              },
              { ...NEW_PASSWORD_FIELD, name: 'newPassword' },
            ]}
            submitLabel="Passwort speichern"
            onSubmit={async (request) => {
              await tokens.replaceTokens((token) => accounts.changePassword(token, request));
              setChanged(true);
            }}
          />
        </>
      )}
    </Screen>
  );
}
