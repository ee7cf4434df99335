export const rating = {
  title: 'Acertamos?',
  correct: 'Correto',
  incorrect: 'Incorreto',
  seenBy: 'Nossa equipe de suporte vê as fotos avaliadas.',
  thanks: 'Obrigado. Você pode mudar quando quiser.',
  yourAnswer: 'Você indicou: {{name}}',
  correctionTitle: 'O que era, se você sabe?',
  search: 'Buscar uma causa',
  noMatch: 'Nada com esse nome. Escreva na observação.',
  note: 'Observação (opcional)',
};
