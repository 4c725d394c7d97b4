import { entitlementSchema, redeemRequestSchema } from '@stationsklar/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Form } from '../../components/Form';
import { Media } from '../../components/ListRow';
import { OFFLINE_MESSAGE } from '../../lib/failure';
import { jsonAs } from '../../services/http';
import { useLearner } from '../learner/learner-context';

export function CodeForm(): ReactElement {
  const { api, records } = useLearner();

  async function redeem(request: { code: string }): Promise<void> {
    const granted = await api({
      method: 'post',
      path: 'institution/redeem',
      json: request,
      read: jsonAs(entitlementSchema),
    });
    const others = records.state
      .getState()
      .entitlements.filter(({ institutionId }) => institutionId !== granted.institutionId);
    records.applyResponse({ entitlements: [...others, granted] });
  }

  return (
    <Card>
      <Media
        picture="hospital"
        tone="blue"
        title="Haben Sie einen Code?"
        detail="Ihre Klinik oder Schule kann Premium für Sie bezahlen."
      />
      <Form
        schema={redeemRequestSchema}
        fields={[
          {
            name: 'code',
            label: 'Code Ihrer Einrichtung',
            kind: 'code',
            refusals: ['unknown', 'expired', 'no_seats'],
          },
        ]}
        submitLabel="Code einlösen"
        offlineMessage={OFFLINE_MESSAGE}
        onSubmit={redeem}
      />
    </Card>
  );
}
