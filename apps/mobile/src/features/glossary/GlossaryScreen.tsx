import type { StaticScreenProps } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Page, pageStyles } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { TopBar } from '../../components/TopBar';
import { counted } from '../../lib/german';
import type { Content } from '../course/content';
import { ContentGate } from '../course/ContentGate';
import { useCourse } from '../course/course-context';
import { EntryPanel, EntryRow } from './EntryRow';
import { glossaryOf, search, type Entry } from './glossary';

export function GlossaryScreen({
  route,
}: StaticScreenProps<{ moduleId?: string } | undefined>): ReactElement {
  const moduleId = route.params?.moduleId;
  const packs = useCourse()
    .modules.filter(({ id }) => moduleId === undefined || id === moduleId)
    .map(({ pack }) => pack);
  return <ContentGate packs={packs}>{(content) => <Glossary content={content} />}</ContentGate>;
}

function Glossary({ content: { items, missing } }: { content: Content }): ReactElement {
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState<Entry | null>(null);
  const entries = useMemo(() => glossaryOf(items.values()), [items]);
  // Typing never waits for the list.
  const searched = useDeferredValue(query);

  const list = useMemo(
    () => (
      <FlatList
        data={search(entries, searched)}
        renderItem={({ item }) => <EntryRow entry={item} onOpen={setOpened} />}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={
          missing.length > 0 ? (
            <Notice
              kind="info"
              text={`${counted(missing.length, 'Modul ist', 'Module sind')} noch nicht heruntergeladen.`}
            />
          ) : null
        }
        ListEmptyComponent={
          <StateView
            pose="thinking"
            title="Nichts gefunden"
            text="Versuchen Sie es mit dem Anfang des Wortes."
          >
            <Button kind="secondary" label="Alle Wörter zeigen" onPress={() => setQuery('')} />
          </StateView>
        }
      />
    ),
    [entries, searched, missing],
  );

  return (
    <Page>
      <TopBar title="Wörterbuch" />
      <View style={pageStyles.pinned}>
        <TextField
          label="Wort suchen"
          placeholder={`${entries.length} Einträge`}
          inputMode="search"
          value={query}
          onChangeText={setQuery}
          accessory={
            query !== '' && (
              <IconButton icon="close-circle" label="Suche löschen" onPress={() => setQuery('')} />
            )
          }
        />
      </View>
      {list}
      {opened && <EntryPanel entry={opened} onClose={() => setOpened(null)} />}
    </Page>
  );
}
