urgency:
  {
    URGENT: 'urgente',
    MEDIUM: 'prioridade média',
    MONITOR: 'monitorar',
    NONE: 'não precisa de tratamento',
  }
stage:
  {
    sprouting: 'brotação',
    vegetative: 'crescimento da rama',
    tuber_initiation: 'início da tuberização',
    bulking: 'enchimento dos tubérculos',
    maturation: 'maturação',
    harvested: 'colhido',
  }
option: { 'yes': 'Sim', 'no': 'Não', unknown: 'Não sei', none: 'Nada disso' }
uncertain:
  name: 'Não está claro'
  symptoms: 'Por enquanto nada aponta com clareza para uma causa.'
  action: 'Conte no chat o que você vê, ou fotografe a pior parte mais de perto. Olhe embaixo das folhas, a base da haste e um tubérculo por dentro.'
  avoid: 'Não gaste com tratamento antes de saber a causa.'
  confirm: 'Leve uma planta afetada inteira, com as raízes, a um agrônomo ou a uma clínica de plantas.'
  lookAgain: 'Olhe de novo em 2 dias, ou antes se avançar.'
  recovery: 'Depende da causa, que ainda não está clara.'
caution:
  mould_check: 'Comece agora o teste de mofo de 24 horas. Feche uma folha afetada num saco com papel levemente úmido: mofo branco amanhã indica requeima.'
  flesh_check: 'Corte hoje alguns tubérculos manchados. Polpa firme, granulosa e cor de ferrugem sob a casca indica requeima.'
  blightFirst: 'Comece o teste de mofo de 24 horas e proteja a lavoura hoje, sem esperar. Para o teste, feche uma folha afetada num saco com papel levemente úmido e procure mofo branco.'
  keepProtecting: 'A requeima ainda não foi descartada: mantenha a proteção contra ela e observe se o dano aumenta.'
  keepApart: 'A requeima ainda não foi descartada: mantenha estes tubérculos separados.'
  avoid: 'Não trate como inofensivo antes de descartar a requeima.'
  look_closer: 'Olhe de perto as folhas de baixo, o verso delas e os cantos baixos e úmidos. Fotografe o que parecer errado.'
  look_inside: 'Lave alguns tubérculos e corte-os. Fotografe o que parecer errado.'
  close_up: 'De longe se vê pouco detalhe: vá até a pior parte e fotografe de perto.'
reporting: 'Em alguns países a notificação é obrigatória. Consulte a defesa sanitária vegetal antes de mover plantas, tubérculos ou terra.'
lookFor: 'Procure: {{tell}}.'
howToTell: 'Procure: {{tell}}. No caso de {{firstName}}: {{firstTell}}.'
rejected:
  blurry:
    message: 'A foto está borrada demais.'
    tips:
      [
        'Limpe a lente e toque na parte afetada para focar.',
        'Segure a folha e deixe o celular a um palmo dela.',
      ]
  too_dark:
    message: 'A foto está escura demais.'
    tips:
      [
        'Fotografe de dia, ou leve a folha ou o tubérculo para a luz.',
        'Deixe os dedos e a sua sombra fora da foto.',
      ]
  not_potato:
    message: 'Isto não parece uma planta nem um tubérculo de batata.'
    tips:
      [
        'Preencha a foto com uma folha, planta ou tubérculo de batata.',
        'Se a planta estiver muito afetada, inclua uma parte ainda verde.',
      ]
  subject_too_small:
    message: 'A planta ou o tubérculo ficou pequeno demais na foto.'
    tips:
      [
        'Chegue mais perto, até ocupar quase toda a foto.',
        'Aproxime o celular em vez de usar o zoom.',
      ]
when:
  ago_one: 'ontem à noite'
  ago_other: 'há {{count}} noites'
  night_zero: 'na noite da foto'
  night_one: 'na noite anterior à foto'
  night_other: '{{count}} noites antes da foto'
  day_zero: 'no dia da foto'
  day_one: 'no dia anterior à foto'
  day_other: '{{count}} dias antes da foto'
  dated: ' em {{date}}, {{when}}'
  undated: ' {{when}}'
weather:
  cold_night: '{{temperature}}{{when}}'
  mild_nights: 'nenhuma noite registrada ficou abaixo de {{temperature}}'
  warmest_day: 'o dia mais quente registrado chegou a {{temperature}}'
  hot_days_one: 'um dia de calor, com {{temperature}}'
  hot_days_other: '{{count}} dias de calor, de até {{temperature}}'
  warm_nights_one: 'uma noite de {{temperature}} ou mais'
  warm_nights_other: '{{count}} noites de {{temperature}} ou mais'
  humid_spell: '{{count}} dias chuvosos ou muito úmidos antes da foto'
  dry_spell: '{{count}} dias quase sem chuva'
  gale: 'vento de {{speed}}{{when}}'
unusualStage: 'é incomum nesta fase da lavoura'
chat:
  openSure: 'A foto aponta claramente para {{first}}.'
  openSettled: 'Por enquanto parece {{first}}.'
  openDoubt: 'O mais provável é {{first}}, mas também pode ser {{second}}.'
  openUnknown: 'Ainda não sei o que é. Conte com as suas palavras, ou vamos começar por aqui.'
  openOffer: 'Ainda não sei o que é. Conte com as suas palavras, ou toque no que combina.'
  invite: 'Conte se notou mais alguma coisa, ou pergunte o que quiser saber.'
  noted_0: 'Entendi: {{facts}}.'
  noted_1: 'Anotei: {{facts}}.'
  noted_2: 'Certo: {{facts}}.'
  unsure: 'Tudo bem, dá para seguir sem isso.'
  noneOfThem: 'Nada disso, então.'
  withdrawn: 'Já retirei essa informação.'
  guess: 'Vou levar em conta a sua suspeita de {{name}}, e me guiar pelo que você vê.'
  chip: 'Vamos conferir.'
  notUnderstood: 'Desculpe, não entendi. Pode dizer de outro jeito ou tocar numa resposta?'
  notUnderstoodOpen: 'Desculpe, não entendi. O que você vê nas plantas, e quando começou?'
  whichOne: 'Qual? Toque abaixo ou me diga.'
  healthy: 'uma lavoura sadia'
  guessed: 'Por enquanto a minha maior suspeita é {{first}}.'
  hinted: 'Vou tomar como possível, não certo: {{facts}}.'
  found: 'Isso aponta para {{first}}.'
  changed: 'Com isso mudo a minha resposta: de {{before}} para {{first}}.'
  because: 'O que mais pesou: {{reasons}}.'
  stronger: 'Isso reforça a hipótese de {{name}}: {{confidence}}%.'
  weaker: 'Ainda penso em {{name}}, mas menos: {{confidence}}%.'
  same: 'A minha resposta continua sendo {{first}}.'
  stillUnknown: 'Isso ainda não basta para apontar uma causa.'
  urgency: 'Urgência: {{urgency}}.'
  actToday: 'Isto não pode esperar: aja hoje.'
  stillOpen: 'Para descartar a requeima ainda preciso de um sim ou não sobre isto: {{fact}}.'
  done: 'Mais perguntas não mudariam o meu conselho. {{action}}'
  doneUnsure: 'Não tenho pergunta melhor e continuo em dúvida. {{confirm}}'
  assuming: 'Se for {{name}}: {{answer}}'
  seen: 'Na foto eu vejo: {{list}}.'
  inFavour: 'A favor de {{name}}: {{list}}.'
  against: 'Contra: {{list}}.'
  looksLike: 'Eu me baseio na semelhança com outros casos de {{name}}. {{symptoms}}'
  itIs: 'Acho que é {{first}}. {{symptoms}}'
  couldBeFirst: 'Sim, o que mais combina é {{first}}.'
  couldBe: 'Pode ser: dou {{confidence}}% para {{name}}. Procure: {{tell}}.'
  unlikely: 'Pelo que sei até agora, é pouco provável que seja {{name}}. Se fosse, você veria: {{tell}}.'
  others: 'As outras possibilidades são {{list}}.'
  dose: 'Não posso indicar dose. Siga a bula de um produto registrado para batata no seu país, e consulte o seu técnico se ela não estiver clara.'
  exposure: 'Ligue já para um médico ou um centro de intoxicações, ou para um veterinário se for um animal, e leve o rótulo do produto. Afaste-se do químico, tire a roupa molhada e lave pele e olhos com muita água.'
  thanks: 'De nada.'
  greeting: 'Olá!'
  offtopic: 'Não consegui ligar isso a esta lavoura de batata. O que você vê, ou o que quer saber sobre ela?'
record:
  title: 'Registro de dano em batata'
  date: 'Data da foto'
  field: 'Talhão'
  variety: 'Variedade'
  stage: 'Fase'
  extent: 'Parte afetada da vista'
  findings: 'Resultados'
  seen: 'Visto na foto'
  inFavour: 'A favor do primeiro resultado'
  against: 'Contra'
  reported: 'Informado pelo produtor'
  weather: 'O tempo antes da foto'
  noWeather: 'Não há registro do tempo para este talhão.'
  coarse: 'Estes dados são do centro da região, não do talhão.'
  low: 'mín.'
  high: 'máx.'
  rain: 'chuva'
  humidity: 'umidade'
  wind: 'vento'
  windFrom: 'de {{direction}}'
  compass: ['N', 'NE', 'L', 'SE', 'S', 'SO', 'O', 'NO']
  sampling: 'O que amostrar e guardar'
  notice: 'Esta é uma leitura automática de uma foto e dos dados acima. Não é um laudo de laboratório e não aponta nenhum responsável.'
