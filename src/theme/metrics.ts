export const GAP = { hair: 2, tight: 4, small: 8, medium: 12, large: 16, page: 20, wide: 32 };

export const CORNER = { small: 8, medium: 18, large: 24, pill: 999 };

/** The least size of anything that can be tapped. */
export const TARGET = 48;

export const TAB_BAR_HEIGHT = 64;

/** The width of a column of controls or rows on a tablet. */
export const COLUMN_WIDTH = 520;

/** How far beyond the viewport FlashList mounts rows, in dp. */
export const LIST_DRAW_DISTANCE = 120;

export const SPRING = { damping: 22, stiffness: 320, mass: 0.7 };
