import { z } from 'zod';
import { preferencesSchema } from '../sync/records';
import { instantSchema } from '../time/days';
import { entitlementSchema, typedCodeSchema } from './access';

// The messages are German because the app's forms show them beside the field.
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Bitte geben Sie Ihre E-Mail-Adresse ein.')
  .max(254, 'Die E-Mail-Adresse ist zu lang.')
  .pipe(z.email('Diese E-Mail-Adresse ist nicht gültig.'));

const codePoints = (text: string): number => [...text].length;

const typedPasswordSchema = z
  .string()
  .normalize('NFKC')
  .refine((password) => codePoints(password) <= 128, 'Das Passwort darf höchstens 128 Zeichen haben.');
const currentPasswordSchema = typedPasswordSchema.min(1, 'Bitte geben Sie Ihr Passwort ein.');
const newPasswordSchema = typedPasswordSchema.refine(
  (password) => codePoints(password) >= 8,
  'Das Passwort braucht mindestens 8 Zeichen.',
);

export const registerRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  disclaimerAcceptedAt: instantSchema,
});
export type RegisterRequest = z.infer<typeof registerRequestSchema>;

export const loginRequestSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/** `POST /auth/refresh` and `POST /auth/logout` */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmRequestSchema = z.object({
  email: emailSchema,
  code: typedCodeSchema.pipe(z.string().regex(/^\d{8}$/, 'Der Code hat 8 Ziffern.')),
  password: newPasswordSchema,
});
export type ResetConfirmRequest = z.infer<typeof resetConfirmRequestSchema>;

export const passwordChangeRequestSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChangeRequest = z.infer<typeof passwordChangeRequestSchema>;

const profileSchema = preferencesSchema.extend({
  id: z.uuid(),
  email: z.string(),
  createdAt: instantSchema,
  disclaimerAcceptedAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The answer to register, login, refresh, a confirmed reset and a changed password. */
export const signInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  profile: profileSchema,
  entitlements: z.array(entitlementSchema),
  serverTime: instantSchema,
});
export type SignIn = z.infer<typeof signInSchema>;
