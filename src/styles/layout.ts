export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** The horizontal margin of every screen. */
export const GUTTER = spacing.lg;

export const radii = { sm: 8, md: 12, lg: 20, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  floatingButton: 60,
  formMaxWidth: 560,
} as const;

/** The bottom padding that lets a list scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg;

/** From this window width on, the tab bar is at the side and sheets are centered. */
export const TABLET_MIN_WIDTH = 768;

export const FLOATING_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.18)';

export const TRANSITION_DURATION_MS = 220;
