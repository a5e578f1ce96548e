import type { KeyStatus } from '@latchway/shared/contracts/vocabulary';

export type Tone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'pending' | 'danger';

/** A vivid fill and a tint, each with the text colour that reads on it. */
export interface ToneColours {
  solid: string;
  onSolid: string;
  soft: string;
  onSoft: string;
}

export const KEY_STATUS_TONES: Record<KeyStatus, Tone> = {
  in_office: 'success',
  out: 'warning',
  in_store: 'info',
  reserved: 'pending',
  lost: 'danger',
};

const INK = '#171612';
const WHITE = '#FFFFFF';

/** Surfaces that look the same in both schemes: the sidebar, the scanner and QR codes. */
export const fixed = {
  night: '#141310',
  nightRaised: '#282621',
  onNight: '#F6F4EE',
  onNightMuted: '#B0ACA1',
  paper: WHITE,
  onPaper: INK,
  scrim: 'rgba(14, 13, 10, 0.55)',
};

const tone = (solid: string, onSolid: string, soft: string, onSoft: string): ToneColours => ({
  solid,
  onSolid,
  soft,
  onSoft,
});

export const light = {
  colors: {
    ...fixed,
    background: WHITE,
    canvas: '#FAF9F6',
    surface: WHITE,
    fill: '#F2F0EB',
    hairline: '#E6E3DC',
    outline: '#8C887E',
    ink: INK,
    onInk: WHITE,
    muted: '#625F56',
  },
  tones: {
    neutral: tone(INK, WHITE, '#F2F0EB', '#45423B'),
    accent: tone('#FFD23F', INK, '#FFF5D1', '#665000'),
    info: tone('#2B50F0', WHITE, '#E7ECFF', '#2140C4'),
    success: tone('#2FD49C', INK, '#DDF8EE', '#086446'),
    warning: tone('#FF8A3D', INK, '#FFEDDF', '#934000'),
    pending: tone('#B9A0FF', INK, '#F0EAFF', '#5A35C2'),
    danger: tone('#CE1F3E', WHITE, '#FFE7EA', '#B0122F'),
  } satisfies Record<Tone, ToneColours>,
};

export const dark: typeof light = {
  colors: {
    ...fixed,
    background: '#141310',
    canvas: '#1A1915',
    surface: '#201F1A',
    fill: '#2C2A24',
    hairline: '#37352E',
    outline: '#858176',
    ink: '#F6F4EE',
    onInk: INK,
    muted: '#B0ACA1',
  },
  tones: {
    neutral: tone('#F6F4EE', INK, '#2C2A24', '#D8D5CC'),
    accent: { ...light.tones.accent, soft: '#3A3110', onSoft: '#FFDE73' },
    info: { ...light.tones.info, soft: '#1C2550', onSoft: '#AEBEFF' },
    success: { ...light.tones.success, soft: '#12352A', onSoft: '#74E6BE' },
    warning: { ...light.tones.warning, soft: '#402613', onSoft: '#FFB583' },
    pending: { ...light.tones.pending, soft: '#2E2550', onSoft: '#CDBBFF' },
    danger: { ...light.tones.danger, soft: '#45171F', onSoft: '#FFA3B1' },
  },
};
