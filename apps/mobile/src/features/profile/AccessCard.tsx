import { useNavigation } from '@react-navigation/native';
import type { Entitlement } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Banner, BannerText } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PictureTile } from '../../components/Picture';
import { Row, Stack } from '../../components/Stack';
import { formatDay } from '../../lib/german';
import { useRecords } from '../records/use-records';

function describe({ source, institutionName, expiresAt }: Entitlement): string {
  const origin = source === 'store' ? 'Von Ihnen gekauft' : `Über ${institutionName ?? 'Ihre Einrichtung'}`;
  // A licence ends just before midnight in Berlin, which in UTC is still the day that was agreed.
  return expiresAt ? `${origin}, bis ${formatDay(expiresAt.slice(0, 10), 'long')}` : origin;
}

export function AccessCard({ entitlement }: { entitlement: Entitlement | undefined }): ReactElement {
  const navigation = useNavigation();
  const hadAccess = useRecords((state) => state.entitlements.length > 0);
  const withoutAccess = hadAccess
    ? 'Premium ist abgelaufen. Ihr Lernstand bleibt erhalten.'
    : 'Das erste Modul jeder Situation ist frei.';
  return (
    <Banner>
      <Row>
        <PictureTile name="crown" tone="amber" />
        <Stack grow gap="none">
          <BannerText variant="subheading">
            {entitlement ? 'Premium ist aktiv' : 'Kostenloser Zugang'}
          </BannerText>
          <BannerText variant="small">{entitlement ? describe(entitlement) : withoutAccess}</BannerText>
        </Stack>
      </Row>
      {!entitlement && (
        <Button kind="secondary" label="Premium ansehen" onPress={() => navigation.navigate('Paywall')} />
      )}
    </Banner>
  );
}
