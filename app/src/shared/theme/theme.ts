import type { DayColour } from '@railticket/contract';
import { Platform } from 'react-native';

const light = {
  ground: '#f8f9fa',
  card: '#ffffff',
  sunken: '#eef0f3',
  hairline: '#e5e5ea',
  outline: '#8e8e93',
  text: '#1c1c1e',
  muted: '#636369',
  accent: '#0064d2',
  accentSoft: '#eaf3ff',
  onAccent: '#ffffff',
  success: '#1a7433',
  successSoft: '#e6f7eb',
  warning: '#944d00',
  warningSoft: '#fff3e0',
  danger: '#c4261d',
  dangerSoft: '#ffeceb',
  /** Track and station badges, by operator. Not for text. */
  main: '#007aff',
  partner: '#ff9500',
  thumb: '#ffffff',
  scrim: '#00000080',
  shadow: '#0000001a',
};

export type Colours = typeof light;

const dark: Colours = {
  ground: '#0e0e10',
  card: '#1c1c1e',
  sunken: '#2c2c2e',
  hairline: '#38383a',
  outline: '#8e8e93',
  text: '#f5f5f7',
  muted: '#aeaeb4',
  accent: '#64adff',
  accentSoft: '#12283f',
  onAccent: '#04182e',
  success: '#4cd971',
  successSoft: '#112e19',
  warning: '#ffb340',
  warningSoft: '#35260c',
  danger: '#ff7b72',
  dangerSoft: '#3b1614',
  main: '#0a84ff',
  partner: '#ff9f0a',
  thumb: '#ffffff',
  scrim: '#000000b3',
  shadow: '#00000066',
};

export const palettes = { light, dark };

/** The band of a ticket: the same in light and dark, since staff compare it. */
export const dayColours: Record<
  DayColour['id'],
  { deep: string; bright: string; ink: string }
> = {
  red: { deep: '#c4161c', bright: '#ff6b60', ink: '#ffffff' },
  orange: { deep: '#ff8a00', bright: '#ffc266', ink: '#1c1c1e' },
  yellow: { deep: '#ffd60a', bright: '#fff3a3', ink: '#1c1c1e' },
  green: { deep: '#147a35', bright: '#4cd971', ink: '#ffffff' },
  sky: { deep: '#5ac8fa', bright: '#c4edff', ink: '#1c1c1e' },
  blue: { deep: '#0a48c4', bright: '#4f9bff', ink: '#ffffff' },
  purple: { deep: '#7127b5', bright: '#c58af9', ink: '#ffffff' },
  pink: { deep: '#ff8fbf', bright: '#ffd3e6', ink: '#1c1c1e' },
};

/** The band on a day whose colour the phone was not given. It is none of the day's colours. */
export const noDayColour = {
  deep: '#3a3a3c',
  bright: '#aeaeb4',
  ink: '#ffffff',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 };
export const radius = { control: 8, inner: 12, card: 16, sheet: 24, pill: 999 };
export const MIN_TARGET = 44;
export const FONT_FAMILY = Platform.select({
  web: '"Noto Sans JP", system-ui, sans-serif',
  default: 'Noto Sans JP',
});

export const typeScale = {
  display: { fontSize: 40, lineHeight: 50, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 38, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: '400' },
} as const;
