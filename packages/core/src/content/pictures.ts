/** The pictures that the course may name. Each is an icon of Fluent Emoji Flat that the app bundles. */
export const PERSON_PICTURES = [
  'man-bald-light', 'man-bald-medium', 'man-beard-light', 'man-beard-medium', 'man-dark',
  'man-health-worker-dark', 'man-health-worker-light', 'man-health-worker-medium', 'man-light',
  'man-white-hair-light', 'man-white-hair-medium', 'old-man-dark', 'old-man-light', 'old-man-medium',
  'old-woman-dark', 'old-woman-light', 'old-woman-medium', 'woman-blonde-hair-light', 'woman-dark',
  'woman-health-worker-dark', 'woman-health-worker-light', 'woman-health-worker-medium', 'woman-light',
  'woman-medium', 'woman-red-hair-light', 'woman-white-hair-light', 'woman-with-headscarf-medium',
] as const;

export const SUBJECT_PICTURES = [
  'adhesive-bandage', 'alarm-clock', 'ambulance', 'clipboard', 'fork-and-knife-with-plate', 'hospital',
  'house-with-garden', 'people-hugging', 'pill', 'shower', 'stethoscope', 'syringe', 'thermometer',
] as const;
