export const APPEARANCES_BY_CATEGORY = {
  marketing: { icon: 'megaphone-outline', tone: 'info' },
  utility: { icon: 'cube-outline', tone: 'accent' },
  authentication: { icon: 'key-outline', tone: 'neutral' },
};

export const ICONS_BY_BUTTON_TYPE = {
  quickReply: 'arrow-undo-outline',
  url: 'open-outline',
  phone: 'call-outline',
  copyCode: 'copy-outline',
  otp: 'copy-outline',
};
