import { toOrdinal } from 'n2words/de-DE';

const MONTHS = 'Januar|Februar|März|April|Mai|Juni|Juli|August|September|Oktober|November|Dezember';
/** After a figure and its full stop, these make it an ordinal. Any other capital starts a sentence. */
const COUNTED = `(?:${MONTHS}|Tag|Woche|Stock|Etage|Grades)(?!\\p{L})|\\p{Ll}`;
const ORDINAL = new RegExp(`(?<![\\d,:/])(\\d{1,2})\\.(?= (?:${COUNTED}))`, 'gu');
const YEAR = new RegExp(`(?<=(?:${MONTHS}|[Ss]eit|Jahr|Jahrgang|geboren) )19(\\d\\d)\\b`, 'g');

/** Rewrites figures as they are said on a ward. Plain numbers stay, since every engine can read them. */
export function speakFigures(text: string): string {
  return text
    .replace(/(?<=\d)\.(?=\d{3}\b)/g, '')
    .replace(/\b\d{1,2}(?:[:.][0-5]\d Uhr|:[0-5]\d\b)/g, speakTime)
    .replace(/\b(\d{1,2})\.(0?[1-9]|1[0-2])\.(\d{4})?/g, (_, day: string, month: string, year = '') =>
      `${Number(day)}. ${MONTHS.split('|')[Number(month) - 1]} ${year}`.trim(),
    )
    .replace(
      ORDINAL,
      (written, figure: string, at: number, whole: string) =>
        toOrdinal(figure) + ordinalEnding(whole.slice(0, at), whole.slice(at + written.length)),
    )
    .replace(YEAR, '19 hundert $1')
    .replace(/\b\d+(?:-\d+){2,3}\b/g, (doses) => doses.replaceAll('-', ', '))
    .replace(/(?<=\d)[-–](?=\d)/g, ' bis ')
    .replace(/(?<=\b\d{1,2})\/(?=10\b)/g, ' von ')
    .replace(/(?<=\d\d)\/(?=\d\d)/g, ' zu ')
    .replace(/(?<![\d,])1(?= (?:Uhr|Grad|Prozent|Kilo|\p{L}*(?:gramm|liter|meter))\b)/giu, 'ein')
    .replace(/(?<![\d,])1(?= (?:Tablette|Kapsel|Ampulle|Einheit|Stunde|Minute|Woche)\b)/g, 'eine');
}

function speakTime(time: string): string {
  const [hour, minute] = time.split(/[:. ]/).map(Number);
  return minute ? `${hour} Uhr ${minute}` : `${hour} Uhr`;
}

/** "der dritte", "am dritten und vierten", and with no article "dritter Mai". */
function ordinalEnding(before: string, after: string): string {
  const lead = before.replace(/\d+\. (?:und|oder|bis) $/, '');
  if (/(?:^| )(?:am|im|vom|zum|zur|beim|dem|den|des|(?:in|auf|seit|ab|nach|vor) der) $/i.test(lead))
    return 'n';
  if (/(?:^| )(?:der|die|das) $/i.test(lead)) return '';
  return after.startsWith(' Grades') ? 'n' : 'r';
}
