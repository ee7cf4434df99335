export const rating = {
  title: 'Was this right?',
  correct: 'Correct',
  incorrect: 'Incorrect',
  seenBy: 'Our support team sees rated photos.',
  thanks: 'Thank you. You can change this at any time.',
  yourAnswer: 'You said: {{name}}',
  correctionTitle: 'What was it, if you know?',
  search: 'Search the causes',
  noMatch: 'Nothing by that name. Write it in the note.',
  note: 'Note (optional)',
};
