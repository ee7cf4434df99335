export const admin = {
  title: 'Administración',
  show: 'Mostrar',
  views: {
    all: 'Todos',
    incorrect: 'Incorrectos',
    byLabel: 'Por causa',
  },
  empty: 'No hay valoraciones',
  emptyText: 'Aparecen aquí cuando los productores valoran sus diagnósticos.',
  correction: 'El productor dice: {{name}}',
  revision: 'Revisión {{revision}}',
  share: 'Correctos: {{correct}} de {{rated}}',
};
