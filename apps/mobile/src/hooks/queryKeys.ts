/** The first element names the resource, so invalidating `['fields']` refreshes all of it. */
export const queryKeys = {
  user: ['user'],
  fields: ['fields'],
  alerts: ['alerts'],
  history: ['history'],
  /** The root of every list of analyses. */
  analyses: ['analyses'],
  analysis: (id: string) => ['analysis', id],
  record: (id: string, revision: number) => ['record', id, revision],
  conversation: (id: string) => ['conversation', id],
  catalogue: ['catalogue'],
  photo: (path: string) => ['photo', path],
  outlook: (fieldId: string) => ['fields', fieldId, 'outlook'],
  places: (search: string) => ['places', search],
  service: ['service'],
  pushToken: ['pushToken'],
  deletions: ['deletions'],
  admin: ['admin'],
} as const;
