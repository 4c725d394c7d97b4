import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PickerPanel, type PickerProps } from '../../components/PickerPanel';
import { useColors } from '../../theme';

/** Uses the imperative API, because the library's component reopens the dialog on a re-render and resets the selection. */
function AndroidDialog({ mode, value, minimum, onClose }: PickerProps): null {
  const handleClose = useEffectEvent(onClose);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate: minimum,
      is24Hour: true,
      positiveButton: { label: 'Übernehmen' },
      negativeButton: { label: 'Abbrechen' },
      onValueChange: (_event, picked) => handleClose(picked),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPanel(props: PickerProps): ReactElement {
  const { mode, minimum } = props;
  const { brand } = useColors();
  return (
    <PickerPanel {...props}>
      {(draft, setDraft) => (
        <DateTimePicker
          mode={mode}
          value={draft}
          minimumDate={minimum}
          locale="de-DE"
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={brand.solid}
          onValueChange={(_event, picked) => setDraft(picked)}
          style={styles.centered}
        />
      )}
    </PickerPanel>
  );
}

export const DevicePicker = Platform.OS === 'android' ? AndroidDialog : IosPanel;

const styles = StyleSheet.create({ centered: { alignSelf: 'center' } });
