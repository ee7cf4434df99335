export const settings = {
  temperature: 'Temperature',
  notifications: 'Notifications',
  pushOn: 'They arrive while the app is open, so open it each morning.',
  pushOff: 'You will still find them under Alerts.',
  plan: {
    free: 'Free plan',
    pro: 'Pro plan',
  },
  account: 'Account',
  signOut: 'Sign out',
  unsentTitle: 'Photos not sent yet: {{photos}}',
  unsentText: 'Signing out erases them from this phone before they are diagnosed.',
  delete: 'Delete my account',
  deleteTitle: 'Delete your account?',
  deleteText:
    'Your fields, photos, diagnoses, chats and any Pro time are erased at once. This cannot be undone.',
  deleteConfirm: 'Erase all',
  deleted: 'Your account was deleted.',
};
