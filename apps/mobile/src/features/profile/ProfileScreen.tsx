import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FadeUp } from '../../components/FadeUp';
import { GuideFigure } from '../../components/GuideFigure';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TabTitle } from '../../components/TopBar';
import { SignOutButton } from '../account/SignOutButton';
import { ExamDateRow } from '../exam-date/ExamDateRow';
import { useLearner } from '../learner/learner-context';
import { CodeForm } from '../paywall/CodeForm';
import { useActiveEntitlement, usePreferences } from '../records/use-records';
import { SyncStatus } from '../sync/SyncStatus';
import { AccessCard } from './AccessCard';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const [{ level }] = usePreferences();
  const entitlement = useActiveEntitlement();
  return (
    <Screen header={<TabTitle title="Profil" />}>
      <FadeUp>
        <Card>
          <Stack centered gap="xs">
            <GuideFigure pose="waving" size={96} />
            <Text variant="strong" centered>
              {useLearner().email}
            </Text>
          </Stack>
          <Row wrap gap="sm" style={{ justifyContent: 'center' }}>
            <Chip label={`Niveau ${level}`} icon="school" tone="violet" />
            <SyncStatus />
          </Row>
        </Card>
        <AccessCard entitlement={entitlement} />
      </FadeUp>
      <FadeUp order={1}>
        <ExamDateRow />
        <ListRow
          picture="gear"
          tone="violet"
          title="Einstellungen"
          detail="Ziel, Ton, Erinnerung und Konto"
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          picture="inbox-tray"
          tone="blue"
          title="Offline lernen"
          detail="Herunterladen und Speicher freigeben"
          onPress={() => navigation.navigate('Downloads')}
        />
        <ListRow
          picture="information"
          tone="blue"
          title="Über Stationsklar"
          detail="Hinweise, Daten und Quellen"
          onPress={() => navigation.navigate('About')}
        />
        {entitlement?.source !== 'institution' && <CodeForm />}
        <SignOutButton />
      </FadeUp>
    </Screen>
  );
}
