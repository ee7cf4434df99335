import { client } from './client.ts';
import { errorCode } from './serviceError.ts';

/** A record that is already gone, as after a retry, counts as deleted. */
export async function erase(path: string): Promise<void> {
  try {
    await client.delete(path);
  } catch (error) {
    if (errorCode(error) !== 'not_found') throw error;
  }
}
