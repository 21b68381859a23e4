export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpaceToken = keyof typeof space;

export const corner = { sm: 6, md: 10, lg: 12, xl: 16, pill: 999 } as const;

/** `large` is for a child's main actions. */
export const touchTarget = { normal: 48, large: 56 } as const;

export const durationMs = { fast: 140, normal: 200, slow: 260 } as const;

export const MAX_CONTENT_WIDTH = 768;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;
