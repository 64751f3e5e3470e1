export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = { sm: 6, md: 10, input: 12, lg: 16, xl: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const MOTION_MS = 200;

export const MAX_FONT_SCALE = 1.3;

export const TEXT_SIZES = {
  micro: { fontSize: 11, lineHeight: 15 },
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 14, lineHeight: 20 },
  message: { fontSize: 15, lineHeight: 22 },
  title: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 18, lineHeight: 24 },
  display: { fontSize: 22, lineHeight: 30 },
};
