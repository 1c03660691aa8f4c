const shared = {
  /** Fills under `onFill` text. */
  accentFill: '#1565C0',
  dangerFill: '#C62828',
  onFill: '#FFFFFF',
  /** Text on the pale fills: foil, mana and legality. */
  onPale: '#1A1A1A',
  foilFill: '#FFD700',
  highlight: '#FFE082',
  scrim: '#000000',
  shadow: 'rgba(0, 0, 0, 0.12)',
  deepShadow: 'rgba(0, 0, 0, 0.3)',
  switchTrack: '#81C784',
  switchThumb: '#2E7D32',
  toast: '#323232',
  toastAction: '#90CAF9',
  transparent: 'transparent',
  mana: {
    W: '#F8E7B9',
    U: '#B3CEEA',
    B: '#B0AFAE',
    R: '#EAA7A7',
    G: '#A9CDB0',
    C: '#D9D9D9',
    multicolor: '#FFD700',
  },
  legality: {legal: '#90EE90', restricted: '#FFD700', banned: '#FFB6C1', not_legal: '#D3D3D3'},
};

const light = {
  ...shared,
  page: '#F5F5F5',
  surface: '#FFFFFF',
  border: '#E0E0E0',
  divider: '#F0F0F0',
  input: '#ECEFF1',
  text: '#333333',
  secondaryText: '#616161',
  /** For large decorative icons only: too faint for text. */
  faint: '#B0BEC5',
  accent: '#1565C0',
  accentTint: '#E3F2FD',
  success: '#2A742E',
  successTint: '#E8F5E9',
  danger: '#C62828',
  dangerTint: '#FDECEA',
  warning: '#9A4E00',
  warningTint: '#FFF3E0',
  foil: '#7A6200',
  rarity: {
    common: '#424242',
    uncommon: '#546E7A',
    rare: '#8A6A00',
    mythic: '#C43A00',
    special: '#8E44AD',
  },
  curve: ['#A4D1A2', '#8EBE8C', '#78AC76', '#629960', '#4C874B', '#367435', '#20621F', '#0A4F09'],
};

export type Palette = typeof light;

const dark: Palette = {
  ...shared,
  page: '#121212',
  surface: '#1E1E1E',
  border: '#383838',
  divider: '#2C2C2C',
  input: '#263238',
  text: '#F5F5F5',
  secondaryText: '#BBBBBB',
  faint: '#546E7A',
  accent: '#64B5F6',
  accentTint: '#16304A',
  success: '#81C784',
  successTint: '#1B3320',
  danger: '#FF8A80',
  dangerTint: '#3D1F1F',
  warning: '#FFB74D',
  warningTint: '#3A2A12',
  foil: '#E6C200',
  toast: '#424242',
  rarity: {
    common: '#E0E0E0',
    uncommon: '#A7BFCB',
    rare: '#FFC107',
    mythic: '#FF8A50',
    special: '#CE93D8',
  },
  curve: ['#C5E5C3', '#B1DBAF', '#9DD19B', '#89C687', '#75BB73', '#61AF5F', '#4DA34B', '#3A9638'],
};

export const PALETTES = {light, dark};
