const SHARED_COLORS = {
  outgoingBubble: '#026158',
  outgoingText: '#FFFFFF',
  outgoingMeta: '#C0D8D5',
  outgoingLink: '#5EEAD9',
  outgoingReadTick: '#62CDFF',
  outgoingInset: '#014A43',
  onColor: '#FFFFFF',
  hangUp: '#EA0038',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(11, 20, 26, 0.16)',
  // A scanner needs dark modules on a light ground in both themes.
  qrBackground: '#FFFFFF',
  qrForeground: '#0B141A',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FFFFFF',
  surface: '#F0F2F5',
  card: '#FFFFFF',
  border: '#E6E6E6',
  inputBorder: '#C4CBD0',
  pressed: 'rgba(11, 20, 26, 0.06)',
  textPrimary: '#0B141A',
  textSecondary: '#54656F',
  primary: '#028578',
  onPrimary: '#FFFFFF',
  accentText: '#00695C',
  accentContainer: '#E0F5F4',
  danger: '#C62828',
  dangerContainer: '#FDECEA',
  warning: '#8A5300',
  warningContainer: '#FFF4D6',
  warningBorder: '#F0D48A',
  info: '#01639E',
  infoContainer: '#E3F2FB',
  threadBackground: '#F6F3EE',
  wallpaper: '#E9E4DC',
  incomingBubble: '#FFFFFF',
  incomingInset: '#F0F2F5',
  wordmark: '#028578',
  toast: '#1F2C33',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#000000',
  surface: '#1F2C33',
  card: '#16222C',
  border: '#2C2F2F',
  inputBorder: '#46555E',
  pressed: 'rgba(255, 255, 255, 0.1)',
  textPrimary: '#FFFFFF',
  textSecondary: '#9AA8B1',
  primary: '#03B0A2',
  onPrimary: '#0B141A',
  accentText: '#5EEAD9',
  accentContainer: '#01302C',
  danger: '#FF8A80',
  dangerContainer: '#3A1512',
  warning: '#FFC107',
  warningContainer: '#332800',
  warningBorder: '#5C4A05',
  info: '#53BDEB',
  infoContainer: '#0B2836',
  threadBackground: '#000000',
  wallpaper: '#151A1C',
  incomingBubble: '#232626',
  incomingInset: '#151818',
  wordmark: '#FFFFFF',
  toast: '#2A3942',
};

/** The foreground and container colour names of each tone. */
export const TONES = {
  neutral: { foreground: 'textSecondary', container: 'surface' },
  accent: { foreground: 'accentText', container: 'accentContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  danger: { foreground: 'danger', container: 'dangerContainer' },
  info: { foreground: 'info', container: 'infoContainer' },
};

export const CHANNEL_APPEARANCES = {
  whatsapp: { icon: 'logo-whatsapp', color: '#128C4A' },
  instagram: { icon: 'logo-instagram', color: '#C13584' },
  facebook: { icon: 'logo-facebook', color: '#0866FF' },
  livechat: { icon: 'chatbubble-ellipses', color: '#6C4BD6' },
  email: { icon: 'mail', color: '#54656F' },
};

export const AVATAR_COLORS = ['#1F70AD', '#A9511E', '#8526D9', '#157568', '#C32293', '#2656D9', '#8B6118', '#187486'];
