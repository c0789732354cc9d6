const light = {
  page: '#ffffff',
  card: '#f8f9fa',
  field: '#ffffff',
  border: '#dddddd',
  scrim: '#00000080',
  ink: '#222222',
  secondary: '#555555',
  muted: '#6b6b6b',
  accent: '#1565c0',
  'on-accent': '#ffffff',
  good: '#2e7d32',
  'good-tint': '#ebf6ec',
  caution: '#a84f00',
  'caution-tint': '#fff5e6',
  error: '#c62828',
  'error-tint': '#fcefef',
  data: '#2196f3',
  'data-tint': '#d3e8f9',
  parity: '#ff9800',
  'parity-tint': '#fdebd0',
  mirror: '#4caf50',
  'mirror-tint': '#dceede',
}

export type Palette = typeof light
export type Color = keyof Palette

const dark: Palette = {
  page: '#121212',
  card: '#1e1e1e',
  field: '#2a2a2a',
  border: '#333333',
  scrim: '#000000a6',
  ink: '#e0e0e0',
  secondary: '#aaaaaa',
  muted: '#949494',
  accent: '#64b5f6',
  'on-accent': '#121212',
  good: '#66bb6a',
  'good-tint': '#263427',
  caution: '#ffa726',
  'caution-tint': '#2a2114',
  error: '#ef5350',
  'error-tint': '#2a1717',
  data: '#64b5f6',
  'data-tint': '#283642',
  parity: '#ffa726',
  'parity-tint': '#40331f',
  mirror: '#66bb6a',
  'mirror-tint': '#2a372a',
}

export const PALETTES = { light, dark }
