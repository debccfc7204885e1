// Design tokens: palettes, spacing, radii, font families and the type scale.
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const RADII = { tag: 8, control: 12, card: 16, sheet: 20, pill: 999 }
export const MIN_TOUCH_SIZE = 44
export const HEADER_HEIGHT = 56
export const MAX_CONTENT_WIDTH = 640
export const DISABLED_OPACITY = 0.45
export const HUE_NAMES = ['violet', 'blue', 'green', 'amber', 'pink', 'cyan', 'slate']

/** Centres a block and limits its width on tablets. */
export const READABLE_WIDTH = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' }

// Android registers one face per family, so each weight is a family and fontWeight is never set.
export const FONT_FAMILIES = {
  displaySemiBold: 'Outfit_600SemiBold',
  displayBold: 'Outfit_700Bold',
  textRegular: 'PlusJakartaSans_400Regular',
  textMedium: 'PlusJakartaSans_500Medium',
  textSemiBold: 'PlusJakartaSans_600SemiBold',
}

const { displaySemiBold, displayBold, textRegular, textMedium, textSemiBold } = FONT_FAMILIES
const UPPER_CASE = { textTransform: 'uppercase', letterSpacing: 0.5 }

export const TYPE_SCALE = {
  display: { fontFamily: displayBold, fontSize: 46, lineHeight: 54 },
  figure: { fontFamily: displayBold, fontSize: 38, lineHeight: 46 },
  screenTitle: { fontFamily: displayBold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: displayBold, fontSize: 23, lineHeight: 29 },
  header: { fontFamily: displayBold, fontSize: 18, lineHeight: 23 },
  cardTitle: { fontFamily: displaySemiBold, fontSize: 16, lineHeight: 21 },
  amount: { fontFamily: displayBold, fontSize: 16, lineHeight: 21 },
  action: { fontFamily: displaySemiBold, fontSize: 14, lineHeight: 18 },
  badge: { fontFamily: displayBold, fontSize: 11, lineHeight: 14, ...UPPER_CASE },
  reading: { fontFamily: textRegular, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: textRegular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: textSemiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: textSemiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: textRegular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: textRegular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: textMedium, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: textSemiBold, fontSize: 12, lineHeight: 16, ...UPPER_CASE },
  micro: { fontFamily: textSemiBold, fontSize: 11, lineHeight: 14 },
}

const SHARED_COLORS = {
  onAccent: '#0A1026',
  knob: '#FFFFFF',
  highlight: '#FBBF24',
  transparent: 'transparent',
  ticketHeads: { normal: '#065F46', danger: '#B91C1C', rehearsal: '#5B21B6' },
}

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: '#FFFFFF',
  panel: '#FFFFFF',
  card: '#F5F6F8',
  raised: '#FFFFFF',
  border: '#E5E7EB',
  controlBorder: '#6B7280',
  track: '#E0E4EF',
  text: '#0A1026',
  textSecondary: '#4B5563',
  accent: '#10B981',
  accentSoft: '#98DEC7',
  dangerSoft: '#F2A9A9',
  positive: '#047857',
  danger: '#B91C1C',
  warning: '#92400E',
  inverse: '#0A1026',
  onInverse: '#FFFFFF',
  rehearsal: '#5B21B6',
  onRehearsal: '#FFFFFF',
  hero: '#0A1026',
  ticketBody: '#F9F6EE',
  scrim: 'rgba(10, 16, 38, 0.45)',
  shadow: 'rgba(10, 16, 38, 0.14)',
  edges: { green: '#10B981', cyan: '#06B6D4', orange: '#F97316', violet: '#7C3AED' },
  hues: {
    violet: { fill: '#EDE9FE', text: '#5B21B6' },
    blue: { fill: '#DBEAFE', text: '#1E40AF' },
    green: { fill: '#D1FAE5', text: '#065F46' },
    amber: { fill: '#FEF3C7', text: '#92400E' },
    pink: { fill: '#FCE7F3', text: '#9D174D' },
    cyan: { fill: '#CFFAFE', text: '#155E75' },
    slate: { fill: '#E8EBF0', text: '#334155' },
    red: { fill: '#FEE2E2', text: '#991B1B' },
  },
}

export const DARK_COLORS = {
  ...SHARED_COLORS,
  page: '#0A1026',
  panel: '#1A213B',
  card: '#1F2641',
  raised: '#2A3150',
  border: '#2A3150',
  controlBorder: '#7C8AA1',
  track: '#343C5E',
  text: '#F1F5F9',
  textSecondary: '#94A3B8',
  accent: '#34D399',
  accentSoft: '#276B64',
  dangerSoft: '#7A4152',
  positive: '#34D399',
  danger: '#F87171',
  warning: '#FBBF24',
  inverse: '#F1F5F9',
  onInverse: '#0A1026',
  rehearsal: '#C4B5FD',
  onRehearsal: '#0A1026',
  hero: '#1F2641',
  ticketBody: '#1F2641',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  edges: { green: '#34D399', cyan: '#22D3EE', orange: '#FB923C', violet: '#A78BFA' },
  hues: {
    violet: { fill: '#2F2560', text: '#C4B5FD' },
    blue: { fill: '#172E5E', text: '#93C5FD' },
    green: { fill: '#0B3F37', text: '#6EE7B7' },
    amber: { fill: '#43321A', text: '#FCD34D' },
    pink: { fill: '#481C40', text: '#F9A8D4' },
    cyan: { fill: '#0F3A4D', text: '#67E8F9' },
    slate: { fill: '#2A3150', text: '#CBD5E1' },
    red: { fill: '#4A1D2B', text: '#FCA5A5' },
  },
}

/** The palette inside a HeroCard, which is dark in both themes. */
export const HERO_COLORS = {
  ...DARK_COLORS,
  text: '#FFFFFF',
  textSecondary: '#B6C0D2',
  hues: { ...DARK_COLORS.hues, amber: { fill: SHARED_COLORS.highlight, text: '#0A1026' } },
}

const TICKET_HEAD_HUE = { fill: 'rgba(255, 255, 255, 0.14)', text: '#FFFFFF' }

/** The palette inside the head of a Ticket. */
export const TICKET_HEAD_COLORS = {
  ...DARK_COLORS,
  card: 'rgba(255, 255, 255, 0.08)',
  text: '#FFFFFF',
  textSecondary: '#E9F7F0',
  positive: '#FFFFFF',
  danger: '#FFFFFF',
  warning: '#FFFFFF',
  hues: Object.fromEntries(Object.keys(DARK_COLORS.hues).map((hue) => [hue, TICKET_HEAD_HUE])),
}
