import { dayOf } from '@stationsklar/core';
import { PickerPanel, type PickerProps } from '@stationsklar/mobile/src/components/PickerPanel';
import { DARK, font, radius, space, useColors } from '@stationsklar/mobile/src/theme';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

export function BrowserPicker(props: PickerProps): ReactElement {
  const { mode, title, value, minimum } = props;
  const colors = useColors();
  return (
    <PickerPanel {...props}>
      {(_draft, setDraft) => (
        <input
          type={mode}
          aria-label={title}
          min={minimum && dayOf(minimum)}
          defaultValue={mode === 'date' ? dayOf(value) : lightFormat(value, 'HH:mm')}
          onChange={({ target }) =>
            target.value &&
            setDraft(parseISO(mode === 'date' ? target.value : `${dayOf(value)}T${target.value}`))
          }
          style={{
            padding: space.md,
            border: `2px solid ${colors.outline}`,
            borderRadius: radius.button,
            font: `22px ${font.bold}`,
            color: colors.text,
            background: colors.card,
            colorScheme: colors === DARK ? 'dark' : 'light',
          }}
        />
      )}
    </PickerPanel>
  );
}
