/** The mark on a square of 100 units. The logo, the guide figure and the app icons are drawn from it. */
export const BUBBLE_PATH =
  'M30 10h40a24 24 0 0 1 24 24v18a24 24 0 0 1-24 24H47L28 92.5c-2.600 2.200-6 .4-6-2.800V74.6A24 24 0 0 1 6 52V34a24 24 0 0 1 24-24Z';
export const PULSE_PATH = 'M22 45h12l8-17 13 32 8-15h15';
export const PULSE_WIDTH = 7;
