export const paywall = {
  title: 'Batata Pro',
  analyses: 'Análises sem limite',
  chats: 'Chats sem limite',
  freeHas: 'O plano grátis tem {{free}}',
  alwaysFree:
    'Os alertas de clima, seu histórico e as perguntas de um resultado são sempre grátis.',
  period: 'Duração',
  periods: {
    month: 'Mensal',
    year: 'Anual',
  },
  buy: 'Assinar o Pro',
  restore: 'Restaurar uma compra',
  declined: 'O pagamento não foi concluído. Seu plano não mudou.',
  nothingToRestore: 'Nenhuma compra vigente foi encontrada para esta conta.',
  testStore: 'Esta é uma loja de teste. Nada é cobrado.',
  decline: 'Testar pagamento recusado',
  notOnSale: 'O Pro não está à venda aqui. Quem administra este serviço pode liberá-lo para você.',
  active: 'Você tem o Pro',
  until: 'Análises e chats sem limite até {{date}}',
  carryOn: 'Continuar',
};
