import type { Fault } from '@stationsklar/core';

export const FAULT_ADVICE: Record<Fault, { title: string; rule: string }> = {
  jargon: {
    title: 'Oft ein Fachwort zu viel',
    rule: 'Sprechen Sie mit Patienten wie mit Ihrer Nachbarin: „schlecht Luft bekommen“ statt „Dyspnoe“.',
  },
  vague: {
    title: 'Oft bleibt es ungenau',
    rule: 'Nennen Sie im Team das Fachwort und die Zahl: „38,9 °C um 14 Uhr“ statt „vorhin ziemlich warm“.',
  },
  incomplete: {
    title: 'Oft fehlt eine Angabe',
    rule: 'Prüfen Sie vor der Antwort: „Was, wann, wie viel – und wie geht es weiter?“',
  },
  misheard: {
    title: 'Oft stimmt ein Detail nicht',
    rule: 'Achten Sie auf Seite, Zeit, Zahl und kleine Wörter wie „nicht“, „nur“ und „seit“. Vergleichen Sie dann mit Ihrer Antwort.',
  },
  tone: {
    title: 'Oft passt der Ton nicht',
    rule: 'Gehen Sie erst auf das Gefühl ein, dann auf die Sache. Sagen Sie „Sie“ statt „wir“, und versprechen Sie nichts.',
  },
  overload: {
    title: 'Oft zu viel auf einmal',
    rule: 'Stellen Sie eine offene Frage und warten Sie auf die Antwort. Berichten Sie der Reihe nach.',
  },
  grammar: {
    title: 'Oft stört die Grammatik',
    rule: 'Lernen Sie ganze Sätze statt einzelner Wörter: „Er ist gestürzt“, „seit drei Tagen“, „Ich helfe Ihnen“.',
  },
};
