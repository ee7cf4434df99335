export const settings = {
  temperature: 'Temperatura',
  notifications: 'Notificaciones',
  pushOn: 'Llegan mientras la app está abierta: ábrala cada mañana.',
  pushOff: 'Las seguirá viendo en Alertas.',
  plan: {
    free: 'Plan gratis',
    pro: 'Plan Pro',
  },
  account: 'Cuenta',
  signOut: 'Cerrar sesión',
  unsentTitle: 'Fotos sin enviar: {{photos}}',
  unsentText: 'Al cerrar sesión se borran de este teléfono sin haberse diagnosticado.',
  delete: 'Eliminar mi cuenta',
  deleteTitle: '¿Eliminar su cuenta?',
  deleteText:
    'Sus lotes, fotos, diagnósticos, chats y el tiempo de Pro que le quede se borran de inmediato. No se puede deshacer.',
  deleteConfirm: 'Borrar todo',
  deleted: 'Su cuenta se eliminó.',
};
