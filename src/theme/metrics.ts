export const spacing = { xxs: 2, xs: 4, sm: 6, md: 8, lg: 12, xl: 16, xxl: 20, xxxl: 24 };

export const radius = { small: 10, control: 14, card: 18, sheet: 24, pill: 999 };

export const MIN_TARGET_SIZE = 44;

export const MOTION_DURATION_MS = 200;

/** Centers content in a column on tablets. */
export const centeredColumn = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
