import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { pageStyles } from '../../components/Screen';
import { space } from '../../theme';
import { useLearner } from '../learner/learner-context';

// Clears the top bar, so that the screen can still be left.
const BELOW_TOP_BAR = space.page + space.md;

export function SaveFailureNotice(): ReactElement | null {
  const { records } = useLearner();
  const { top } = useSafeAreaInsets();
  if (!useStore(records.saveFailed)) return null;
  return (
    <View style={[pageStyles.pinned, styles.floating, { top: top + BELOW_TOP_BAR }]}>
      <Notice
        kind="error"
        text="Ihr Lernstand ist noch nicht gespeichert. Ist der Speicher Ihres Geräts voll?"
        action={{ label: 'Noch einmal speichern', onPress: () => void records.save() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ floating: { position: 'absolute' } });
