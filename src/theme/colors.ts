interface Tone {
  background: string;
  text: string;
}

type Hue = 'red' | 'teal' | 'blue' | 'green' | 'yellow' | 'violet' | 'gray';

const TONE_HUES = {
  overdue: 'red',
  dueToday: 'teal',
  upcoming: 'blue',
  done: 'green',
  paused: 'yellow',
  neutral: 'gray',
  error: 'red',
  preview: 'teal',
  water: 'teal',
  glass: 'blue',
  plants: 'green',
  lighting: 'yellow',
  filter: 'violet',
  decorations: 'red',
  feeding: 'red',
  substrate: 'yellow',
} as const satisfies Record<string, Hue>;

export type ToneName = keyof typeof TONE_HUES;

function assignTones(hues: Record<Hue, Tone>): Record<ToneName, Tone> {
  const pairs = Object.entries(TONE_HUES).map(([role, hue]) => [role, hues[hue]]);
  return Object.fromEntries(pairs) as Record<ToneName, Tone>;
}

export const LIGHT_COLORS = {
  page: '#E9F1F3',
  card: '#FFFFFF',
  field: '#E3EDF0',
  text: '#0A2230',
  textSecondary: '#374E5A',
  textTertiary: '#546B76',
  divider: '#D7E3E7',
  outline: '#6F8791',
  title: '#0A2230',
  accent: '#0A2230',
  onAccent: '#FFFFFF',
  done: '#2BD4C0',
  onDone: '#0A2230',
  /** Outlines `done` where its fill alone would not reach 3:1, and marks work done in the calendar. */
  doneOutline: '#006B66',
  link: '#006B66',
  error: '#B3200E',
  addIcon: '#2BD4C0',
  snackbar: '#0A2230',
  onSnackbar: '#FFFFFF',
  snackbarAction: '#5FE3D3',
  backdrop: 'rgba(6, 20, 28, 0.5)',
  pressed: 'rgba(111, 135, 145, 0.16)',
  transparent: 'transparent',
  tones: assignTones({
    red: { background: '#FFDFD6', text: '#85240D' },
    teal: { background: '#C6F1EA', text: '#064F49' },
    blue: { background: '#D9E7FF', text: '#183E8C' },
    green: { background: '#DCF2D1', text: '#1F5216' },
    yellow: { background: '#FBEBC6', text: '#634200' },
    violet: { background: '#E8E1FF', text: '#47298A' },
    gray: { background: '#D8E3E7', text: '#0A2230' },
  }),
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = Exclude<keyof Colors, 'tones'>;

export const DARK_COLORS: Colors = {
  page: '#06141C',
  card: '#10242F',
  field: '#1A3340',
  text: '#EEF7F8',
  textSecondary: '#AEC4CC',
  textTertiary: '#8BA5AF',
  divider: '#23404E',
  outline: '#6B8894',
  title: '#2BD4C0',
  accent: '#2BD4C0',
  onAccent: '#06141C',
  done: '#2BD4C0',
  onDone: '#06141C',
  doneOutline: '#5FE3D3',
  link: '#5FE3D3',
  error: '#FF8E7E',
  addIcon: '#06141C',
  snackbar: '#EEF7F8',
  onSnackbar: '#0A2230',
  snackbarAction: '#006B66',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  pressed: 'rgba(139, 165, 175, 0.16)',
  transparent: 'transparent',
  tones: assignTones({
    red: { background: '#4A2015', text: '#FFC3B0' },
    teal: { background: '#0B3D39', text: '#93EADF' },
    blue: { background: '#182D5C', text: '#B9CFFF' },
    green: { background: '#1B3A14', text: '#B5E6A0' },
    yellow: { background: '#3D2E0A', text: '#FAD68A' },
    violet: { background: '#2E2259', text: '#D0BEFF' },
    gray: { background: '#1F3743', text: '#EEF7F8' },
  }),
};
