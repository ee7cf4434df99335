urgency:
  {
    URGENT: 'urgente',
    MEDIUM: 'prioridad media',
    MONITOR: 'vigilar',
    NONE: 'no necesita tratamiento',
  }
stage:
  {
    sprouting: 'brotación',
    vegetative: 'crecimiento del follaje',
    tuber_initiation: 'inicio de tuberización',
    bulking: 'llenado de tubérculos',
    maturation: 'maduración',
    harvested: 'cosechado',
  }
option: { 'yes': 'Sí', 'no': 'No', unknown: 'No sé', none: 'Nada de esto' }
uncertain:
  name: 'No está claro'
  symptoms: 'Por ahora nada apunta con claridad a una causa.'
  action: 'Cuente en el chat lo que ve, o tome una foto más cercana de la peor parte. Mire el envés de las hojas, la base del tallo y el interior de un tubérculo.'
  avoid: 'No gaste en un tratamiento antes de saber la causa.'
  confirm: 'Lleve una planta afectada entera, con raíces, a un agrónomo o a una clínica de plantas.'
  lookAgain: 'Revise de nuevo en 2 días, y antes si avanza.'
  recovery: 'Depende de la causa, que todavía no está clara.'
caution:
  mould_check: 'Empiece ahora la prueba de moho de 24 horas. Cierre una hoja dañada en una bolsa con papel apenas húmedo: si mañana tiene pelusa blanca, es tizón tardío.'
  flesh_check: 'Parta hoy algunos tubérculos manchados. Pulpa firme, granulosa y color óxido bajo la piel indica tizón tardío.'
  blightFirst: 'Empiece la prueba de moho de 24 horas y proteja hoy el cultivo, sin esperar. Para la prueba, cierre una hoja dañada en una bolsa con papel apenas húmedo y busque pelusa blanca.'
  keepProtecting: 'Aún no se descarta el tizón tardío: mantenga la protección contra el tizón y observe si el daño crece.'
  keepApart: 'Aún no se descarta el tizón tardío: mantenga estos tubérculos aparte.'
  avoid: 'No lo dé por inofensivo hasta haber descartado el tizón tardío.'
  look_closer: 'Mire de cerca las hojas de abajo, su envés y los rincones bajos y húmedos. Fotografíe lo que se vea mal.'
  look_inside: 'Lave algunos tubérculos y pártalos. Fotografíe lo que se vea mal.'
  close_up: 'De lejos se ve poco detalle: vaya a la peor parte y tome una foto de cerca.'
reporting: 'En algunos países es obligatorio notificarlo. Consulte a la autoridad de sanidad vegetal antes de mover plantas, tubérculos o tierra.'
lookFor: 'Busque: {{tell}}.'
howToTell: 'Busque: {{tell}}. En caso de {{firstName}}: {{firstTell}}.'
rejected:
  blurry:
    message: 'La foto está demasiado borrosa.'
    tips:
      [
        'Limpie el lente y toque la parte dañada para enfocar.',
        'Sujete la hoja y ponga el teléfono a un palmo de distancia.',
      ]
  too_dark:
    message: 'La foto está demasiado oscura.'
    tips:
      [
        'Tómela de día, o lleve la hoja o el tubérculo a la luz.',
        'Que no salgan sus dedos ni su sombra.',
      ]
  not_potato:
    message: 'Esto no parece una planta ni un tubérculo de papa.'
    tips:
      [
        'Llene la foto con una hoja, planta o tubérculo de papa.',
        'Si la planta está muy dañada, incluya una parte que siga verde.',
      ]
  subject_too_small:
    message: 'La planta o el tubérculo se ve demasiado pequeño.'
    tips:
      [
        'Acérquese hasta que ocupe casi toda la foto.',
        'Acerque el teléfono en vez de usar el zoom.',
      ]
when:
  ago_one: 'anoche'
  ago_other: 'hace {{count}} noches'
  night_zero: 'la noche de la foto'
  night_one: 'la noche anterior a la foto'
  night_other: '{{count}} noches antes de la foto'
  day_zero: 'el día de la foto'
  day_one: 'el día anterior a la foto'
  day_other: '{{count}} días antes de la foto'
  dated: ' el {{date}}, {{when}}'
  undated: ' {{when}}'
weather:
  cold_night: '{{temperature}}{{when}}'
  mild_nights: 'ninguna noche registrada bajó de {{temperature}}'
  warmest_day: 'el día más cálido registrado llegó a {{temperature}}'
  hot_days_one: 'un día de calor, con {{temperature}}'
  hot_days_other: '{{count}} días de calor, de hasta {{temperature}}'
  warm_nights_one: 'una noche de {{temperature}} o más'
  warm_nights_other: '{{count}} noches de {{temperature}} o más'
  humid_spell: '{{count}} días lluviosos o muy húmedos antes de la foto'
  dry_spell: '{{count}} días casi sin lluvia'
  gale: 'viento de {{speed}}{{when}}'
unusualStage: 'es poco común en esta etapa del cultivo'
chat:
  openSure: 'La foto apunta claramente a {{first}}.'
  openSettled: 'Por ahora parece {{first}}.'
  openDoubt: 'Lo más probable es {{first}}, pero también podría ser {{second}}.'
  openUnknown: 'Todavía no sé qué es. Cuéntemelo con sus palabras, o empecemos por aquí.'
  openOffer: 'Todavía no sé qué es. Cuéntemelo con sus palabras, o toque lo que corresponda.'
  invite: 'Cuénteme si notó algo más, o pregúnteme lo que quiera saber.'
  noted_0: 'Entendido: {{facts}}.'
  noted_1: 'Gracias, tomo nota: {{facts}}.'
  noted_2: 'De acuerdo: {{facts}}.'
  unsure: 'No importa, podemos seguir sin ese dato.'
  noneOfThem: 'Nada de eso, entonces.'
  withdrawn: 'Ya quité ese dato.'
  guess: 'Tendré en cuenta su sospecha de {{name}}, y me guiaré por lo que usted ve.'
  chip: 'Vamos a revisarlo.'
  notUnderstood: 'Perdone, no le entendí. ¿Puede decirlo de otra forma o tocar una respuesta?'
  notUnderstoodOpen: 'Perdone, no le entendí. ¿Qué ve en las plantas y cuándo empezó?'
  whichOne: '¿Cuál? Tóquelo abajo o dígamelo.'
  healthy: 'un cultivo sano'
  guessed: 'Por ahora mi mejor sospecha es {{first}}.'
  hinted: 'Lo tomo como posible, no seguro: {{facts}}.'
  found: 'Eso apunta a {{first}}.'
  changed: 'Con eso cambio mi respuesta: de {{before}} a {{first}}.'
  because: 'Lo que más pesó: {{reasons}}.'
  stronger: 'Eso refuerza la idea de {{name}}: {{confidence}}%.'
  weaker: 'Sigo inclinándome por {{name}}, pero menos: {{confidence}}%.'
  same: 'Mi respuesta sigue siendo {{first}}.'
  stillUnknown: 'Con eso todavía no alcanza para nombrar una causa.'
  urgency: 'Urgencia: {{urgency}}.'
  actToday: 'Esto no puede esperar: actúe hoy.'
  stillOpen: 'Para descartar el tizón tardío aún necesito un sí o un no sobre esto: {{fact}}.'
  done: 'Más preguntas no cambiarían mi consejo. {{action}}'
  doneUnsure: 'No tengo una pregunta mejor y sigo con dudas. {{confirm}}'
  assuming: 'Si es {{name}}: {{answer}}'
  seen: 'En la foto veo: {{list}}.'
  inFavour: 'A favor de {{name}}: {{list}}.'
  against: 'En contra: {{list}}.'
  looksLike: 'Me baso en cuánto se parece a otros casos de {{name}}. {{symptoms}}'
  itIs: 'Creo que es {{first}}. {{symptoms}}'
  couldBeFirst: 'Sí, lo que mejor encaja es {{first}}.'
  couldBe: 'Podría ser: a {{name}} le doy {{confidence}}%. Busque: {{tell}}.'
  unlikely: 'Por lo que sé hasta ahora, es poco probable que sea {{name}}. Si lo fuera, vería: {{tell}}.'
  others: 'Las otras posibilidades son {{list}}.'
  dose: 'No puedo darle una dosis. Siga la etiqueta de un producto registrado para papa en su país, y consulte a su técnico si no está clara.'
  exposure: 'Llame ya a un médico o a un centro de toxicología, o a un veterinario si es un animal, y lleve la etiqueta del producto. Aléjese del químico, quite la ropa mojada y lave piel y ojos con mucha agua.'
  thanks: 'Con gusto.'
  greeting: '¡Hola!'
  offtopic: 'No logré relacionar eso con este cultivo de papa. ¿Qué ve, o qué quiere saber de él?'
record:
  title: 'Registro de daño en papa'
  date: 'Fecha de la foto'
  field: 'Lote'
  variety: 'Variedad'
  stage: 'Etapa'
  extent: 'Parte dañada de la vista'
  findings: 'Hallazgos'
  seen: 'Visto en la foto'
  inFavour: 'A favor del primer hallazgo'
  against: 'En contra'
  reported: 'Informado por el productor'
  weather: 'El tiempo antes de la foto'
  noWeather: 'No hay registro del tiempo para este lote.'
  coarse: 'Estos datos son del centro de la región, no del lote.'
  low: 'mín.'
  high: 'máx.'
  rain: 'lluvia'
  humidity: 'humedad'
  wind: 'viento'
  windFrom: 'del {{direction}}'
  compass: ['N', 'NE', 'E', 'SE', 'S', 'SO', 'O', 'NO']
  sampling: 'Qué muestrear y guardar'
  notice: 'Esta es una lectura automática de una foto y de los datos anteriores. No es un resultado de laboratorio ni señala a ningún responsable.'
