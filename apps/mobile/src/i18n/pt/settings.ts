export const settings = {
  temperature: 'Temperatura',
  notifications: 'Notificações',
  pushOn: 'Eles chegam com o app aberto: abra-o toda manhã.',
  pushOff: 'Você ainda os encontra em Alertas.',
  plan: {
    free: 'Plano grátis',
    pro: 'Plano Pro',
  },
  account: 'Conta',
  signOut: 'Sair da conta',
  unsentTitle: 'Fotos não enviadas: {{photos}}',
  unsentText: 'Ao sair, elas são apagadas deste celular sem diagnóstico.',
  delete: 'Excluir minha conta',
  deleteTitle: 'Excluir sua conta?',
  deleteText:
    'Seus talhões, fotos, diagnósticos, chats e o tempo de Pro que restar são apagados na hora. Não dá para desfazer.',
  deleteConfirm: 'Apagar tudo',
  deleted: 'Sua conta foi excluída.',
};
