export const rating = {
  title: '¿Fue acertado?',
  correct: 'Correcto',
  incorrect: 'Incorrecto',
  seenBy: 'Nuestro equipo de soporte ve las fotos calificadas.',
  thanks: 'Gracias. Puede cambiarlo cuando quiera.',
  yourAnswer: 'Usted indicó: {{name}}',
  correctionTitle: '¿Qué era, si lo sabe?',
  search: 'Buscar una causa',
  noMatch: 'No hay nada con ese nombre. Escríbalo en la nota.',
  note: 'Nota (opcional)',
};
