import type { FormField } from '../../components/Form';

export const EMAIL_FIELD: FormField = {
  name: 'email',
  label: 'E-Mail-Adresse',
  kind: 'email',
  refusals: ['email_taken'],
};

export const NEW_PASSWORD_FIELD: FormField = {
  name: 'password',
  label: 'Neues Passwort',
  kind: 'newPassword',
  hint: '8 Zeichen oder mehr',
  refusals: ['weak_password'],
};
