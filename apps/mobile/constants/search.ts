/** How long typing must pause before the server is asked. */
export const SEARCH_PAUSE_MS = 250;

export const MAX_SEARCH_LENGTH = 100;
