const chartSeries = ['#22A559', '#E5484D', '#F2A20C', '#12A5B8', '#9B6BF2'] as const;

const sharedColors = {
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E4E3FF',
  onPrimaryTrack: 'rgba(255, 255, 255, 0.2)',
  /** Text on a surface that is white in both schemes. */
  primaryOnWhite: '#4640DE',
  logoCheck: '#7DF0B2',
  successFill: chartSeries[0],
  dangerFill: chartSeries[1],
  warningFill: chartSeries[2],
  tealFill: chartSeries[3],
  violetFill: chartSeries[4],
};

export const lightColors = {
  ...sharedColors,
  background: '#F5F6FA',
  card: '#FFFFFF',
  fill: '#ECEEF5',
  text: '#131629',
  muted: '#5F6579',
  border: '#E3E5EE',
  scrim: 'rgba(19, 22, 41, 0.45)',
  shadow: 'rgba(19, 22, 41, 0.05)',
  primaryShadow: 'rgba(70, 64, 222, 0.28)',
  primary: '#4640DE',
  primaryTint: '#ECEBFD',
  primaryFill: '#4640DE',
  success: '#13753A',
  successTint: '#E3F6EA',
  danger: '#C22121',
  dangerTint: '#FDE9E9',
  warning: '#9A5200',
  warningTint: '#FDF0D9',
  neutral: '#5F6579',
  neutralTint: '#ECEEF5',
  neutralFill: '#5F6579',
};

export type Colors = Record<keyof typeof lightColors, string>;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0B0C12',
  card: '#181A23',
  fill: '#252836',
  text: '#F5F6FA',
  muted: '#A0A5B8',
  border: '#272A38',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0)',
  primaryShadow: 'rgba(79, 73, 230, 0.25)',
  primary: '#9C98FF',
  primaryTint: '#25244D',
  primaryFill: '#4F49E6',
  success: '#4FD587',
  successTint: '#12301F',
  danger: '#FF8585',
  dangerTint: '#3A1719',
  warning: '#F7BB4B',
  warningTint: '#372809',
  neutral: '#A0A5B8',
  neutralTint: '#252836',
  neutralFill: '#A0A5B8',
};

/** A state with three colours: `<tone>` for text, `<tone>Tint` behind it, `<tone>Fill` for bars and rings. */
export type Tone = 'primary' | 'success' | 'danger' | 'warning' | 'neutral';
