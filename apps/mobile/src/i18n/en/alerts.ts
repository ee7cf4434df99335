export const alerts = {
  channel: 'Weather alerts',
  empty: 'No alerts so far',
  emptyText:
    'Each morning the forecast is checked for blight, frost and heat. It cannot catch everything, so keep walking your fields.',
  needsField: 'Add a field to be warned of blight, frost and heat before they come.',
  advice: 'What to do',
  unread: 'Unread',
  passed: 'Passed',
  blocked: 'Notifications are blocked on this phone, so alerts appear only in the app.',
};
