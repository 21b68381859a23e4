export type Tone = 'neutral' | 'accent' | 'good' | 'warning' | 'danger';

interface ToneColors {
  background: string;
  border: string;
  text: string;
}

export interface Palette {
  page: string;
  card: string;
  inset: string;
  border: string;
  divider: string;
  inputBorder: string;
  track: string;
  backdrop: string;
  transparent: string;
  text: string;
  secondary: string;
  muted: string;
  /** Text and icons on a solid accent, good, danger or member color. */
  onSolid: string;
  accent: string;
  good: string;
  warning: string;
  danger: string;
  tones: Record<Tone, ToneColors>;
  members: readonly [string, ...string[]];
}

export const lightPalette: Palette = {
  page: '#f1f5f9',
  card: '#ffffff',
  inset: '#f8fafc',
  border: '#cbd5e1',
  divider: '#e2e8f0',
  inputBorder: '#64748b',
  track: '#e2e8f0',
  backdrop: '#0f172a99',
  transparent: '#00000000',
  text: '#0f172a',
  secondary: '#475569',
  muted: '#5b6a80',
  onSolid: '#ffffff',
  accent: '#1d4ed8',
  good: '#15803d',
  warning: '#92400e',
  danger: '#b91c1c',
  tones: {
    neutral: { background: '#f8fafc', border: '#cbd5e1', text: '#334155' },
    accent: { background: '#eff6ff', border: '#bfdbfe', text: '#1e40af' },
    good: { background: '#f0fdf4', border: '#86efac', text: '#166534' },
    warning: { background: '#fffbeb', border: '#fcd34d', text: '#92400e' },
    danger: { background: '#fef2f2', border: '#fecaca', text: '#b91c1c' },
  },
  members: ['#1d4ed8', '#be185d', '#0f766e', '#c2410c', '#6d28d9', '#4d7c0f', '#0369a1', '#a21caf'],
};

export const darkPalette: Palette = {
  page: '#0b1120',
  card: '#172033',
  inset: '#1e293b',
  border: '#334155',
  divider: '#283548',
  inputBorder: '#94a3b8',
  track: '#334155',
  backdrop: '#000000b3',
  transparent: '#00000000',
  text: '#f1f5f9',
  secondary: '#cbd5e1',
  muted: '#a3b1c6',
  onSolid: '#0b1120',
  accent: '#7db4fc',
  good: '#4ade80',
  warning: '#fbbf24',
  danger: '#fca5a5',
  tones: {
    neutral: { background: '#1e293b', border: '#334155', text: '#e2e8f0' },
    accent: { background: '#172554', border: '#1e40af', text: '#bfdbfe' },
    good: { background: '#052e16', border: '#166534', text: '#86efac' },
    warning: { background: '#3b2106', border: '#92400e', text: '#fcd34d' },
    danger: { background: '#450a0a', border: '#991b1b', text: '#fecaca' },
  },
  members: ['#93c5fd', '#f9a8d4', '#5eead4', '#fdba74', '#c4b5fd', '#bef264', '#7dd3fc', '#f0abfc'],
};

/** The cowrie coin looks the same in both color schemes. */
export const coinColors = { rim: '#d97706', face: '#fbbf24', shell: '#fde68a', line: '#78350f' } as const;

export function getMemberColor(palette: Palette, colorIndex: number): string {
  return palette.members[colorIndex % palette.members.length] ?? palette.members[0];
}
