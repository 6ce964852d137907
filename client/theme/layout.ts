export const GUTTER = 16;
export const GAP = 10;
export const TOUCH = 44;
export const RADIUS = { chip: 12, tile: 14, card: 18, header: 26, sheet: 28 } as const;

/** The widest that a screen's content grows: members read a column, admins use the width. */
export const WIDTHS = { column: 680, wide: 1180 } as const;
export type Width = keyof typeof WIDTHS;

/** From this window width, a screen may put things side by side. */
export const WIDE_FROM = 900;
