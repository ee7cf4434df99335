export const alerts = {
  channel: 'Alertas de clima',
  empty: 'Nenhum alerta até agora',
  emptyText:
    'Toda manhã a previsão é conferida para requeima, geada e calor. Ela não pega tudo: continue percorrendo seus talhões.',
  needsField: 'Adicione um talhão para saber de requeima, geada e calor antes que cheguem.',
  advice: 'O que fazer',
  unread: 'Não lido',
  passed: 'Já passou',
  blocked: 'As notificações estão bloqueadas neste celular: os alertas aparecem só no app.',
};
