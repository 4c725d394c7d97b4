/** One hue for each kind of exercise and verdict. */
export type Tone = 'brand' | 'blue' | 'violet' | 'amber' | 'red' | 'orange' | 'neutral';

export interface ToneColors {
  /** Text and icons, on the tint, a card or the page. */
  text: string;
  tint: string;
  /** Behind a picture. By night it is lighter than the tint, so that dark hair and skin stay visible. */
  tile: string;
  /** Filled controls, under `onSolid`. */
  solid: string;
  /** The lower edge of a filled control. */
  edge: string;
  bar: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  page: string;
  card: string;
  border: string;
  /** The outline of a field or a check box, which must stand out more than a card's. */
  outline: string;
  text: string;
  muted: string;
  onSolid: string;
  scrim: string;
  shadow: string;
}

const hue = (strong: string, tint: string, edge: string = strong): ToneColors => ({
  text: strong,
  tint,
  tile: tint,
  solid: strong,
  edge,
  bar: strong,
});

const nightHue = (strong: string, tint: string, edge?: string): ToneColors => ({
  ...hue(strong, tint, edge),
  tile: `${strong}66`,
});

export const LIGHT: Colors = {
  page: '#F6F8F7',
  card: '#FFFFFF',
  border: '#E1E6E4',
  outline: '#858E8A',
  text: '#1D2530',
  muted: '#5C6470',
  onSolid: '#FFFFFF',
  scrim: 'rgba(16, 22, 20, 0.5)',
  shadow: 'rgba(29, 37, 48, 0.14)',
  brand: { ...hue('#0E8750', '#DFF6E8', '#095C36'), text: '#0A6B3F', bar: '#22B66E' },
  blue: hue('#0B6FB8', '#E0F1FD'),
  violet: hue('#6B44C4', '#EFE9FC'),
  amber: { ...hue('#8A5200', '#FFF1D6'), bar: '#F0A422' },
  red: hue('#C22F25', '#FDE8E6', '#861D16'),
  orange: hue('#B24A00', '#FFEBDB'),
  neutral: hue('#5C6470', '#E8EBEE'),
};

export const DARK: Colors = {
  page: '#101614',
  card: '#1A2220',
  border: '#303C38',
  outline: '#75837D',
  text: '#EEF3F0',
  muted: '#A6B2AC',
  onSolid: '#081810',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.55)',
  brand: { ...nightHue('#35C981', '#143524', '#1B8551'), text: '#72DFA7' },
  blue: nightHue('#7CC4F8', '#132E44'),
  violet: nightHue('#C0A9F9', '#2C2349'),
  amber: nightHue('#F5C468', '#392B0F'),
  red: nightHue('#FF9A90', '#431D1A', '#B8564D'),
  orange: nightHue('#FFB077', '#3F2512'),
  neutral: nightHue('#B4BFBA', '#293330'),
};

/** The banner and the guide figure look the same by day and by night. */
export const ARTWORK = {
  green: '#0E8750',
  deepGreen: '#095C42',
  brightGreen: '#22B66E',
  white: '#FFFFFF',
  veil: 'rgba(255, 255, 255, 0.2)',
  gold: '#FFD149',
  ink: '#12301F',
  blush: '#FF9D8A',
  sky: '#7CC4F8',
} as const;
