export const admin = {
  title: 'Administração',
  show: 'Mostrar',
  views: {
    all: 'Todos',
    incorrect: 'Incorretos',
    byLabel: 'Por causa',
  },
  empty: 'Nenhuma avaliação',
  emptyText: 'Elas aparecem aqui quando os produtores avaliam os diagnósticos.',
  correction: 'O produtor diz: {{name}}',
  revision: 'Revisão {{revision}}',
  share: 'Corretos: {{correct}} de {{rated}}',
};
