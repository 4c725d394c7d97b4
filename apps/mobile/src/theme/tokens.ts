export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 48 } as const;

export const radius = { small: 10, button: 14, card: 16, banner: 24, round: 999 } as const;

/** Depth comes from a thicker lower edge. */
export const raised = { borderWidth: 2, borderBottomWidth: 4 } as const;

export const TOUCH_TARGET = 44;

/** Keeps content in a centred column on tablets. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const font = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: font.heavy, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: font.heavy, fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: font.heavy, fontSize: 22, lineHeight: 29 },
  subheading: { fontFamily: font.heavy, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.heavy, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.heavy, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: font.bold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: font.heavy,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof typography;

export const motionMs = { press: 100, stagger: 80, enter: 260, flip: 450, fill: 500 } as const;
