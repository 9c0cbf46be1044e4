export const lightColors = {
  background: '#FCFAF7',
  surface: '#F2F0E8',
  /** Behind garments. It stays light in dark mode so that black garments remain visible. */
  tile: '#F2F0E8',
  onTile: '#625845',
  /** A fill, never a text color on `background` or `surface`. */
  accent: '#F4C753',
  onAccent: '#1E1E1E',
  accentSoft: '#FFE9B1',
  /** A fill under `foreground` lines. */
  illustrationAccent: '#F4C753',
  foreground: '#1E1E1E',
  foregroundMuted: '#625845',
  border: '#E6E2D6',
  danger: '#A8261C',
  dangerSoft: '#FBE6E1',
  success: '#26734A',
  /** Badges and toolbars that lie on a tile or a photo. */
  overlay: '#1E1E1E',
  onOverlay: '#FFFFFF',
  scrim: 'rgba(23, 22, 20, 0.5)',
};

/** Behind the garments of promotional pictures, in both color schemes. */
export const flatLayColors = { yellow: '#FFE9B1', sage: '#E3EAD9', blue: '#DFE7F2' } as const;

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#171614',
  surface: '#26241F',
  tile: '#D9D5C9',
  accentSoft: '#4A3D17',
  illustrationAccent: '#A8842A',
  foreground: '#F5F2EA',
  foregroundMuted: '#B5AD9B',
  border: '#36332C',
  danger: '#FFA399',
  dangerSoft: '#42211C',
  success: '#7BC99A',
  scrim: 'rgba(0, 0, 0, 0.7)',
};
