export const alerts = {
  channel: 'Alertas del clima',
  empty: 'Sin alertas por ahora',
  emptyText:
    'Cada mañana se revisa el pronóstico por tizón, heladas y calor. No lo detecta todo: siga recorriendo sus lotes.',
  needsField: 'Agregue un lote para recibir avisos de tizón, heladas y calor antes de que lleguen.',
  advice: 'Qué hacer',
  unread: 'Sin leer',
  passed: 'Ya pasó',
  blocked:
    'Las notificaciones están bloqueadas en este teléfono: las alertas solo aparecen en la app.',
};
