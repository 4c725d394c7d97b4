import type { Quality } from '@stationsklar/core';
import { NotificationFeedbackType } from 'expo-haptics';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

/** Always a word and an icon, never colour alone. */
export interface Verdict {
  label: string;
  icon: IconName;
  tone: Tone;
  haptic: NotificationFeedbackType;
}

export const REPLY_VERDICTS: Record<Quality, Verdict> = {
  good: { label: 'Gut', icon: 'checkmark-circle', tone: 'brand', haptic: NotificationFeedbackType.Success },
  ok: { label: 'Akzeptabel', icon: 'alert-circle', tone: 'amber', haptic: NotificationFeedbackType.Warning },
  unclear: { label: 'Unklar', icon: 'help-circle', tone: 'red', haptic: NotificationFeedbackType.Error },
};

export const RIGHT: Verdict = { ...REPLY_VERDICTS.good, label: 'Richtig' };
export const WRONG: Verdict = { ...REPLY_VERDICTS.unclear, label: 'Nicht ganz', icon: 'close-circle' };
