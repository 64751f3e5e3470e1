/** The theme colour names of a bubble, by message direction. */
export const BUBBLE_PALETTES = {
  in: {
    background: 'incomingBubble',
    inset: 'incomingInset',
    text: 'textPrimary',
    meta: 'textSecondary',
    accent: 'accentText',
  },
  out: {
    background: 'outgoingBubble',
    inset: 'outgoingInset',
    text: 'outgoingText',
    meta: 'outgoingMeta',
    accent: 'outgoingLink',
  },
  internal: {
    background: 'warningContainer',
    inset: 'incomingBubble',
    text: 'textPrimary',
    meta: 'textSecondary',
    accent: 'warning',
  },
};
