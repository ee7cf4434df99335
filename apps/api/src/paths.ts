import { join } from 'node:path';

/** The bundle in `dist` lies as deep in the package as this file, so one path serves both. */
export const apiPath = (...parts: string[]): string => join(import.meta.dirname, '..', ...parts);

export const MIGRATIONS_FOLDER = apiPath('migrations');
export const EMPTY_DATABASE = apiPath('dist/empty-database.tar.gz');
export const WEB_APP_FOLDER = apiPath('../mobile/dist/web');
