import { z } from 'zod';

/** Partners speak as `woman` or `man`. The `nurse` says all that the learner should copy. */
export const ROLES = ['nurse', 'woman', 'man'] as const;
export type Role = (typeof ROLES)[number];

const engineSchema = z.enum(['pico', 'espeak-ng', 'piper']);
export type Engine = z.infer<typeof engineSchema>;

const factor = z.number().min(0.5).max(2).default(1);
const voiceSchema = z.strictObject({
  name: z.string().min(1),
  pitch: factor,
  formants: factor,
  tempo: factor,
});

export interface Voice extends z.infer<typeof voiceSchema> {
  engine: Engine;
}

/** `voices.yaml`: the speech engine, and that engine's voice for each role. */
export const voiceSettingsSchema = z.strictObject({
  engine: engineSchema,
  voices: z.record(z.enum(ROLES), voiceSchema),
});
export type VoiceSettings = z.infer<typeof voiceSettingsSchema>;

export function getVoice({ engine, voices }: VoiceSettings, role: Role): Voice {
  return { engine, ...voices[role] };
}
