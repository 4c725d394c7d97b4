import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PickerPanel, type PickerProps } from '../../components/PickerPanel';

export function DevicePicker(props: PickerProps): ReactElement {
  const { mode, value, minimum, onClose } = props;
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={value}
        minimumDate={minimum}
        is24Hour
        positiveButton={{ label: 'Übernehmen' }}
        negativeButton={{ label: 'Abbrechen' }}
        onValueChange={(_event, picked) => onClose(picked)}
        onDismiss={() => onClose(null)}
      />
    );
  }
  return (
    <PickerPanel {...props}>
      {(draft, setDraft) => (
        <DateTimePicker
          mode={mode}
          value={draft}
          minimumDate={minimum}
          locale="de-DE"
          display={mode === 'date' ? 'inline' : 'spinner'}
          onValueChange={(_event, picked) => setDraft(picked)}
          style={styles.centered}
        />
      )}
    </PickerPanel>
  );
}

const styles = StyleSheet.create({ centered: { alignSelf: 'center' } });
