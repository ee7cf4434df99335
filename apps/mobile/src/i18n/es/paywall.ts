export const paywall = {
  title: 'Papa Pro',
  analyses: 'Análisis sin límite',
  chats: 'Chats sin límite',
  freeHas: 'El plan gratis trae {{free}}',
  alwaysFree:
    'Las alertas del clima, su historial y las preguntas de un resultado siempre son gratis.',
  period: 'Duración',
  periods: {
    month: 'Mensual',
    year: 'Anual',
  },
  buy: 'Obtener Pro',
  restore: 'Restaurar una compra',
  declined: 'El pago no se completó. Su plan no cambió.',
  nothingToRestore: 'No se encontró una compra vigente de esta cuenta.',
  testStore: 'Esta es una tienda de prueba. No se cobra nada.',
  decline: 'Probar un pago fallido',
  notOnSale: 'Pro no está a la venta aquí. Quien administra este servicio puede activárselo.',
  active: 'Ya tiene Pro',
  until: 'Análisis y chats sin límite hasta el {{date}}',
  carryOn: 'Continuar',
};
