import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Page, pageStyles } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { SCORE_DISCLAIMER } from '../../lib/disclaimer';
import { useResults } from '../evaluation/results';
import { ResultRow } from './ResultRow';

export function HistoryScreen(): ReactElement {
  return (
    <Page>
      <TopBar title="Verlauf" />
      <Text variant="caption" ink="muted" style={[pageStyles.pinned, { flexShrink: 0 }]}>
        {SCORE_DISCLAIMER}
      </Text>
      <FlatList
        data={useResults()}
        renderItem={({ item }) => <ResultRow result={item} />}
        windowSize={5}
        contentContainerStyle={pageStyles.content}
      />
    </Page>
  );
}
