import type { NumberedItem } from '../../components/NumberedList';

export const REAL_PARTS: NumberedItem[] = [
  {
    title: 'Gespräch mit einem Patienten',
    text: 'Sie erheben die Pflegeanamnese, erklären und begründen eine Maßnahme und beantworten Fragen.',
  },
  {
    title: 'Gespräch im Team',
    text: 'Sie machen eine Übergabe oder sprechen mit einer Ärztin – so genau, dass kein Missverständnis entsteht.',
  },
  {
    title: 'Ein Text',
    text: 'Sie schreiben zum Beispiel einen Pflegebericht. Diesen Teil übt die App nicht.',
  },
];

export const ADMISSION_STEPS: NumberedItem[] = [
  {
    title: 'Begrüßen und Identität prüfen',
    text: '„Guten Tag, ich bin heute für Sie da. Nennen Sie mir bitte Ihren Namen und Ihr Geburtsdatum?“',
  },
  {
    title: 'Den Zweck nennen',
    text: '„Ich stelle Ihnen ein paar Fragen, damit wir Ihre Pflege planen können.“',
  },
  { title: 'Offen fragen', text: '„Was führt Sie zu uns?“' },
  { title: 'Schmerzen', text: '„Wo tut es weh? Wie stark ist der Schmerz von 0 bis 10?“' },
  { title: 'Vorgeschichte', text: '„Welche anderen Krankheiten haben Sie?“' },
  {
    title: 'Medikamente und Allergien',
    text: '„Was nehmen Sie regelmäßig ein? Gibt es etwas, das Sie nicht vertragen?“',
  },
  { title: 'Alltag', text: '„Was schaffen Sie allein, und wobei brauchen Sie Hilfe?“' },
  { title: 'Zuhause', text: '„Wer unterstützt Sie zu Hause?“' },
  {
    title: 'Eine Maßnahme erklären',
    text: '„Wir wiegen Sie jeden Morgen. So sehen wir, ob sich Wasser im Körper sammelt.“',
  },
  { title: 'Auf Sorgen eingehen', text: '„Das verstehe ich. Was macht Ihnen am meisten Sorgen?“' },
  {
    title: 'Zusammenfassen',
    text: '„Ich fasse kurz zusammen. Sagen Sie mir bitte, wenn etwas nicht stimmt.“',
  },
];

export const HANDOVER_STEPS: NumberedItem[] = [
  { title: 'I wie Identifikation', text: '„Ich übergebe Frau Klein, 82 Jahre, Zimmer 5.“' },
  { title: 'S wie Situation', text: '„Sie hat seit 14 Uhr Fieber, zuletzt 38,9 °C.“' },
  {
    title: 'B wie bisheriger Verlauf',
    text: '„Sie kam gestern mit einer Pneumonie rechts. Bekannt ist ein Diabetes Typ 2.“',
  },
  {
    title: 'A wie aktuelle Einschätzung',
    text: '„Sie ist wach und orientiert, hat aber erst 400 ml getrunken.“',
  },
  {
    title: 'R wie Rat und Auftrag',
    text: '„Bitte miss um 16 Uhr nach. Ab 39 °C möchte die Ärztin informiert werden.“',
  },
];
