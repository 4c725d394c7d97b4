import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ChoiceDrill } from '../rounds/ChoiceDrill';
import type { DrillParams } from '../rounds/drill-scope';
import { KeyTerms } from './KeyTerms';
import { RegisterQuestion } from './RegisterQuestion';

export function RegisterSwitchScreen({ route }: StaticScreenProps<DrillParams>): ReactElement {
  return (
    <ChoiceDrill
      type="register"
      params={route.params}
      question={(item, run) => item.kind === 'pair' && <RegisterQuestion pair={item.pair} run={run} />}
      recap={(item) => item.kind === 'pair' && <KeyTerms pair={item.pair} />}
    />
  );
}
