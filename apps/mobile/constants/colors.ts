import type { Urgency } from '@potato/core';

export const colors = {
  ground: '#FAFFF0',
  surface: '#FFFFFF',
  tint: '#E6F1DA',
  edge: '#D3E5C1',
  /** The outline of a control, at 3:1 against the ground. */
  outline: '#7C9470',
  primary: '#1F5D01',
  onPrimary: '#FFFFFF',
  text: '#171717',
  muted: '#55604E',
  danger: '#B3261E',
  dangerTint: '#FDECE9',
  warning: '#7A4A00',
  amber: '#F6B93B',
  warningTint: '#FFF2D2',
  info: '#17559B',
  infoTint: '#E5F0FC',
  heat: '#C2410C',
  tape: 'rgba(226, 204, 146, 0.88)',
  glass: 'rgba(255, 255, 255, 0.72)',
  scrim: 'rgba(14, 24, 8, 0.5)',
  shadow: 'rgba(31, 60, 10, 0.18)',
} as const;

export type ColorName = keyof typeof colors;

interface UrgencyColors {
  fill: ColorName;
  onFill: ColorName;
  tint: ColorName;
  ink: ColorName;
}

export const urgencyColors: Record<Urgency, UrgencyColors> = {
  URGENT: { fill: 'danger', onFill: 'onPrimary', tint: 'dangerTint', ink: 'danger' },
  MEDIUM: { fill: 'amber', onFill: 'text', tint: 'warningTint', ink: 'warning' },
  MONITOR: { fill: 'info', onFill: 'onPrimary', tint: 'infoTint', ink: 'info' },
  NONE: { fill: 'primary', onFill: 'onPrimary', tint: 'tint', ink: 'primary' },
};
