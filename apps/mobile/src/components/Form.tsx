import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { z } from 'zod';
import { failureOf, messageFor, type FailureCode } from '../lib/failure';
import { Button, type ButtonKind } from './Button';
import { CheckField, TextField } from './Field';
import { Notice } from './Notice';
import { Stack } from './Stack';

const INPUTS = {
  email: { inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  retypedEmail: { inputMode: 'email', autoComplete: 'off' },
  password: { secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { secureTextEntry: true, autoComplete: 'new-password' },
  // The default label of the accessory button above the iOS number pad is English.
  mailedCode: {
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    inputAccessoryViewButtonLabel: 'Weiter',
  },
  code: { autoCapitalize: 'characters', autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

type Values = Record<string, string | boolean>;

export interface FormField {
  name: string;
  label: string;
  kind: keyof typeof INPUTS | 'consent';
  hint?: string;
  /** The server's refusals that belong under this field. Any other stands above the button. */
  refusals?: FailureCode[];
}

interface Props<T> {
  schema: z.ZodType<T, Values>;
  fields: FormField[];
  submitLabel: string;
  submitKind?: ButtonKind;
  offlineMessage?: string;
  onSubmit: (values: T) => Promise<void>;
}

const RETRY_HINT =
  'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es noch einmal.';

/** A form that ends in one request. Whatever goes wrong, it keeps what was typed. */
export function Form<T>({
  schema,
  fields,
  submitLabel,
  submitKind,
  offlineMessage = RETRY_HINT,
  onSubmit,
}: Props<T>): ReactElement {
  const inputs = useRef<(TextInput | null)[]>([]);
  const [refusal, setRefusal] = useState<{ field?: string; message: string } | null>(null);

  const form = useForm({
    defaultValues: Object.fromEntries(
      fields.map(({ name, kind }) => [name, kind === 'consent' ? false : '']),
    ) as Values,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: async ({ value }) => {
      setRefusal(null);
      try {
        await onSubmit(schema.parse(value));
      } catch (error) {
        const { code } = failureOf(error);
        const field = fields.find(({ refusals }) => refusals?.includes(code))?.name;
        setRefusal({ field, message: code === 'offline' ? offlineMessage : messageFor(error) });
      }
    },
  });

  const submit = (): void => {
    if (!form.state.isSubmitting) void form.handleSubmit();
  };
  const moveOnFrom = (index: number): void => {
    const next = inputs.current[index + 1];
    if (next) next.focus();
    else submit();
  };

  return (
    <Stack gap="lg">
      {fields.map(({ name, label, kind, hint }, index) => (
        <form.Field key={name} name={name}>
          {({ state, handleChange }) => {
            const error =
              state.meta.errors[0]?.message ?? (refusal?.field === name ? refusal.message : undefined);
            const change = (value: string | boolean): void => {
              setRefusal(null);
              handleChange(value);
            };
            const isLastInput = fields.slice(index + 1).every((later) => later.kind === 'consent');
            return kind === 'consent' ? (
              <CheckField label={label} value={state.value === true} error={error} onChange={change} />
            ) : (
              <TextField
                {...INPUTS[kind]}
                ref={(input) => {
                  inputs.current[index] = input;
                }}
                label={label}
                hint={hint}
                error={error}
                value={String(state.value)}
                onChangeText={change}
                enterKeyHint={isLastInput ? 'done' : 'next'}
                submitBehavior={isLastInput ? 'blurAndSubmit' : 'submit'}
                onSubmitEditing={() => moveOnFrom(index)}
              />
            );
          }}
        </form.Field>
      ))}
      {refusal && refusal.field === undefined && <Notice kind="error" text={refusal.message} />}
      <form.Subscribe selector={(state) => state.isSubmitting}>
        {(isSubmitting) => (
          <Button label={submitLabel} kind={submitKind} busy={isSubmitting} onPress={submit} />
        )}
      </form.Subscribe>
    </Stack>
  );
}
