// Fetches the models ahead of the tests, so that a slow download cannot time one out.
import { loadModels } from '../apps/api/src/cli/loadModels.ts';

await loadModels();
