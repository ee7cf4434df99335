category: disease
prevalence: common
parts: [tuber]
stages: [sprouting, harvested]
facts:
  always: [sunken_wrinkled]
  usually: [cavity_mould, in_store, rough_handling]
  sometimes: [white_mould, spreading, saved_seed, follows_seed_lot, lifted_green, poor_emergence]
  rarely: [sudden, foul_smell, insects]
lookAlikes: [late_blight, early_blight, soft_rot, ring_rot, bruising]
name:
  en: 'Dry rot'
  es: 'Pudrición seca'
  pt: 'Podridão-seca'
  hi: 'सूखी सड़न'
aliases:
  en: ['dry rot', 'fusarium dry rot', 'fusarium']
  es: ['pudrición seca', 'podredumbre seca', 'fusariosis']
  pt: ['podridão-seca', 'podridão seca', 'fusariose']
  hi: ['सूखी सड़न', 'शुष्क गलन', 'सूखा गलन', 'sukhi sadan', 'sukha galan']
symptoms:
  en: 'Sunken, wrinkled patches form around a wound after some weeks in store. Inside is a dry brown rot, with hollows lined by white, pink or yellow mould.'
  es: 'Tras unas semanas en bodega salen zonas hundidas y arrugadas alrededor de una herida. Adentro hay pudrición seca y parda, con huecos forrados de moho blanco, rosado o amarillo.'
  pt: 'Após algumas semanas no armazém, surgem áreas fundas e enrugadas em volta de um ferimento. Dentro há podridão seca e marrom, com cavidades forradas de mofo branco, rosa ou amarelo.'
  hi: 'भंडार में कुछ हफ़्तों बाद चोट के आसपास धँसे, झुर्रीदार चकत्ते बनते हैं। अंदर सूखी भूरी सड़न होती है, जिसके खोखलों में सफ़ेद, गुलाबी या पीली फफूंद रहती है।'
tell:
  en: 'wrinkled, sunken skin over a dry, mould-lined hollow'
  es: 'piel hundida y arrugada sobre un hueco seco con moho'
  pt: 'casca funda e enrugada sobre uma cavidade seca com mofo'
  hi: 'धँसा, झुर्रीदार छिलका और उसके नीचे फफूंद वाला सूखा खोखला'
action:
  en: 'Sort out the rotting tubers this week, handling the rest gently. Keep the lot dry and cool, and clean crates and knives.'
  es: 'Saque esta semana las papas podridas, sin golpear las demás. Mantenga el lote seco y fresco, y limpie cajas y cuchillos.'
  pt: 'Tire nesta semana as batatas podres, sem bater as outras. Mantenha o lote seco e fresco, e limpe caixas e facas.'
  hi: 'इसी हफ़्ते सड़े आलू छाँटें, और बाकी को चोट न लगने दें। माल सूखा और ठंडा रखें, और क्रेट व चाकू साफ़ करें।'
avoid:
  en: 'Do not plant affected tubers, or tip and regrade the lot roughly: each new wound lets it in.'
  es: 'No siembre papas afectadas ni vacíe o mueva el lote con brusquedad: cada herida nueva le abre la puerta.'
  pt: 'Não plante batatas atingidas nem despeje ou revire o lote com força: cada ferimento novo é uma porta de entrada.'
  hi: 'प्रभावित आलू न बोएँ, और माल को पटककर न पलटें: हर नई चोट से रोग घुसता है।'
confirm:
  en: 'Cut through a patch. It is dry and crumbly, with hollows, and does not stink.'
  es: 'Corte por la mancha. Es seca y se desmorona, tiene huecos y no apesta.'
  pt: 'Corte na mancha. Ela é seca, esfarela, tem cavidades e não fede.'
  hi: 'चकत्ते पर से काटें। सड़न सूखी, भुरभुरी और खोखली होती है, बदबू नहीं आती।'
lookAgain:
  en: 'Check every week. Wet, stinking tubers mean that soft rot has joined in: sort those the same day.'
  es: 'Revise cada semana. Papas mojadas y hediondas indican que entró pudrición blanda: sáquelas ese mismo día.'
  pt: 'Confira toda semana. Batatas molhadas e fedidas indicam que entrou podridão-mole: tire no mesmo dia.'
  hi: 'हर हफ़्ते देखें। गीले, बदबूदार आलू का मतलब है कि गीली सड़न भी लग गई: उन्हें उसी दिन निकालें।'
situations:
  - id: usual
    urgency: MEDIUM
answers:
  recovery: rot_is_final
  yield: rot_loss
  spread:
    en: 'It needs a wound to get in, so it moves little in a resting heap. Grading and cutting seed spread it most.'
    es: 'Necesita una herida para entrar, así que avanza poco en un montón quieto. Se contagia más al seleccionar y al cortar semilla.'
    pt: 'Precisa de um ferimento para entrar, então avança pouco num monte parado. Espalha mais na classificação e no corte da semente.'
    hi: 'इसे घुसने के लिए चोट चाहिए, इसलिए रखे हुए ढेर में कम फैलता है। छँटाई और बीज काटने में यह सबसे ज़्यादा फैलता है।'
  spraying: not_on_tubers
  organic: hygiene_and_rotation
  eating: discard_rotten
  selling: sort_and_sell_soon
  seed: carried_in_seed
  storing: do_not_store
  prevention:
    en: 'Lift with set skins, avoid knocks, and let wounds heal for two weeks before cooling. Use clean seed and clean crates.'
    es: 'Coseche con la piel firme, evite golpes y deje cicatrizar dos semanas antes de enfriar. Use semilla sana y cajas limpias.'
    pt: 'Colha com a pele firme, evite batidas e deixe cicatrizar duas semanas antes de resfriar. Use semente sadia e caixas limpas.'
    hi: 'छिलका पक्का होने पर खोदें, चोट से बचाएँ और ठंडा करने से पहले दो हफ़्ते घाव भरने दें। स्वस्थ बीज और साफ़ क्रेट लें।'
sources:
  - https://cropwatch.unl.edu/potato/dry_rot
  - http://www.potatogrower.com:80/2013/07/harvest-wounds-and-storage-diseases
