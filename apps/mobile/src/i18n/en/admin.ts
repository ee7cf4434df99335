export const admin = {
  title: 'Admin',
  show: 'Show',
  views: {
    all: 'All',
    incorrect: 'Incorrect',
    byLabel: 'By cause',
  },
  empty: 'No ratings to show',
  emptyText: 'They appear here when growers rate their diagnoses.',
  correction: 'The grower says: {{name}}',
  revision: 'Revision {{revision}}',
  share: 'Rated correct: {{correct}} of {{rated}}',
};
