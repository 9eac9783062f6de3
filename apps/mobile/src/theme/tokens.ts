export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 10, lg: 16, full: 999 } as const;

export const layout = {
  gutter: space.lg,
  /** The smallest side of anything that can be tapped. */
  target: 44,
  bar: 48,
  avatar: 40,
  formWidth: 720,
  gridWidth: 1120,
  /** From this window width, the tab bar is a rail. */
  wideWindow: 700,
} as const;

/** Milliseconds. */
export const duration = { small: 160, large: 220 } as const;
