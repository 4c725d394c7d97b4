import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ChoiceDrill } from '../rounds/ChoiceDrill';
import type { DrillParams } from '../rounds/drill-scope';
import { CollocationQuestion } from './CollocationQuestion';
import { PhraseCard } from './PhraseCard';

export function CollocationsScreen({ route }: StaticScreenProps<DrillParams>): ReactElement {
  return (
    <ChoiceDrill
      type="collocations"
      params={route.params}
      question={(item, run) =>
        item.kind === 'collocation' && <CollocationQuestion collocation={item.collocation} run={run} />
      }
      recap={(item) => item.kind === 'collocation' && <PhraseCard collocation={item.collocation} />}
    />
  );
}
