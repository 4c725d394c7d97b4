export const DISCLAIMER =
  'Die App ersetzt keinen Sprachkurs und garantiert kein Prüfungsergebnis. Fortschritt und Ergebnisse dienen nur zur Orientierung.';

/** Stands beside every simulation score. */
export const SCORE_DISCLAIMER =
  'Das Ergebnis dient nur zur Orientierung und garantiert kein Prüfungsergebnis.';
