import type { Backend } from '../context.ts';
import { isWeatherConnected } from '../settings.ts';
import { checkFields } from './checkFields.ts';

/** The daily job by hand: every field, due or not. */
export async function checkAllFields(backend: Backend): Promise<string> {
  if (!isWeatherConnected(backend.settings)) {
    throw new Error(
      'Weather is not connected. Set WEATHER_URL to the address of an Open-Meteo server.',
    );
  }
  const { fields, failed, raised, pushed } = await checkFields(backend);
  const summary = `Fields checked: ${fields - failed}. New alerts: ${raised}. Pushes: ${pushed}.`;
  if (failed === 0) return summary;
  throw new Error(
    `${summary}\nFields that failed: ${failed}. The log says why, and a running server tries them again.`,
  );
}
