import type { Units } from './catalogue.ts';

export const fahrenheitToCelsius = (fahrenheit: number): number => (fahrenheit - 32) / 1.8;

export const degreesIn = (units: Units, celsius: number): number =>
  units === 'F' ? celsius * 1.8 + 32 : celsius;

const wholeDegrees = (celsius: number, units: Units): string =>
  String(Math.round(degreesIn(units, celsius))).replace('-', '−');

/** Whole degrees with a true minus sign, such as "−3 °C". */
export const formatTemperature = (celsius: number, units: Units): string =>
  `${wholeDegrees(celsius, units)}\u00a0°${units}`;

/** For a chart that names its unit once, such as "−3°". */
export const formatDegrees = (celsius: number, units: Units): string =>
  `${wholeDegrees(celsius, units)}°`;
