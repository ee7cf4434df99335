export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;

export const radius = { button: 12, card: 16, sheet: 24, pill: 999 } as const;

export const EDGE_WIDTH = 1.5;
export const TOUCH_TARGET = 48;

/** On a tablet or in a desktop browser the app stays a column. */
export const MAX_APP_WIDTH = 560;
