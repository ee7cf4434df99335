category: nutrient
prevalence: common
parts: [foliage]
stages: [tuber_initiation, bulking, maturation]
facts:
  always: [edge_scorch, scorched]
  usually: [old_leaves, yellowing, bronzed]
  sometimes:
    [
      underfed,
      acid_sandy,
      dry_soil,
      dry_spots,
      whole_field,
      patches,
      stunted,
      cupped,
      leaf_spots,
      pepper_flecks,
      interveinal_yellow,
      purple,
    ]
  rarely: [sudden, young_leaves, insects, other_plants_hurt, scattered]
lookAlikes: [hopperburn, heat_stress, early_blight, magnesium, herbicide_contact]
name:
  en: 'Potassium deficiency'
  es: 'Falta de potasio'
  pt: 'Falta de potássio'
  hi: 'पोटाश की कमी'
aliases:
  en: ['potassium', 'potassium deficiency', 'potash deficiency', 'lack of potash']
  es: ['potasio', 'falta de potasio', 'deficiencia de potasio']
  pt: ['potássio', 'falta de potássio', 'deficiência de potássio']
  hi: ['पोटाश', 'पोटैशियम', 'पोटाश की कमी', 'potash ki kami']
symptoms:
  en: 'The edges of older leaves turn yellow, then bronze and dry. It comes on slowly, often as the tubers start to swell.'
  es: 'Los bordes de las hojas viejas amarillean, luego se broncean y se secan. Avanza despacio, a menudo cuando las papas empiezan a engrosar.'
  pt: 'As bordas das folhas velhas amarelam, depois ficam bronzeadas e secam. Avança devagar, muitas vezes quando as batatas começam a encher.'
  hi: 'पुरानी पत्तियों के किनारे पीले, फिर ताँबई होकर सूख जाते हैं। यह धीरे-धीरे होता है, अक्सर जब आलू फूलने लगते हैं।'
tell:
  en: 'slowly scorching edges on the old leaves, with no insects beneath'
  es: 'bordes que se queman despacio en las hojas viejas, sin insectos debajo'
  pt: 'bordas que queimam devagar nas folhas velhas, sem insetos embaixo'
  hi: 'पुरानी पत्तियों के धीरे-धीरे जलते किनारे, नीचे कोई कीड़ा नहीं'
action:
  en: 'Get a leaf or soil test this week, and add potash if low. Keep the soil moist, as roots cannot take it from dry ground.'
  es: 'Haga un análisis foliar o de suelo esta semana y aplique potasio si falta. Mantenga la humedad: las raíces no lo toman en tierra seca.'
  pt: 'Faça análise de folha ou solo esta semana e aplique potássio se faltar. Mantenha a umidade: as raízes não o absorvem em terra seca.'
  hi: 'इसी हफ़्ते पत्ती या मिट्टी की जाँच कराएँ और कमी हो तो पोटाश दें। नमी बनाए रखें, सूखी मिट्टी से जड़ें इसे नहीं ले पातीं।'
avoid:
  en: "Don't add potash by guesswork: too much blocks magnesium. Fungicide does nothing for it."
  es: 'No aplique potasio al tanteo: el exceso bloquea el magnesio. El fungicida no lo corrige.'
  pt: 'Não aplique potássio no palpite: o excesso bloqueia o magnésio. Fungicida não resolve.'
  hi: 'अंदाज़े से पोटाश न डालें: ज़्यादा होने पर पौधा मैग्नीशियम नहीं ले पाता। फफूंदनाशी से यह ठीक नहीं होगा।'
confirm:
  en: 'Have leaf stalks from scorched and healthy plants tested separately.'
  es: 'Mande analizar por separado pecíolos de plantas quemadas y sanas.'
  pt: 'Mande analisar separadamente pecíolos de plantas queimadas e sadias.'
  hi: 'जले और स्वस्थ पौधों के डंठलों की अलग-अलग जाँच कराएँ।'
lookAgain:
  en: 'In a week, see whether the scorch has climbed to younger leaves.'
  es: 'En una semana, vea si el quemado subió a hojas más jóvenes.'
  pt: 'Em uma semana, veja se a queima subiu para folhas mais novas.'
  hi: 'एक हफ़्ते बाद देखें कि जलन ऊपर की पत्तियों तक तो नहीं पहुँची।'
otherwise:
  en: 'Ringed spots mean early blight, and small green insects mean leafhoppers. Scorch that came in a day or two points to weather or a spray.'
  es: 'Las manchas con anillos indican tizón temprano, y los insectos verdes, chicharritas. Un quemado de uno o dos días apunta al clima o a una aplicación.'
  pt: 'Manchas com anéis indicam pinta-preta, e insetinhos verdes, cigarrinhas. Queima de um ou dois dias aponta para o tempo ou uma pulverização.'
  hi: 'छल्लेदार धब्बे अगेती झुलसा और छोटे हरे कीड़े फुदके का संकेत हैं। एक-दो दिन में आई जलन मौसम या छिड़काव से होती है।'
situations:
  - id: late
    stages: [maturation, harvested]
    urgency: MONITOR
    action:
      en: 'Lift and handle gently, as tubers short of potash bruise easily. It is too late to feed, so test the soil before the next crop.'
      es: 'Coseche con cuidado, porque la papa con poco potasio se magulla fácil. Ya es tarde para abonar; analice el suelo antes del próximo cultivo.'
      pt: 'Colha com cuidado, pois batata com pouco potássio se machuca fácil. Já é tarde para adubar; analise o solo antes da próxima safra.'
      hi: 'खुदाई सँभालकर करें, पोटाश की कमी वाले आलू जल्दी चोट खाते हैं। अब खाद का समय निकल गया; अगली फसल से पहले मिट्टी की जाँच कराएँ।'
  - id: growing
    urgency: MEDIUM
answers:
  recovery: after_feeding
  yield: smaller_tubers
  spread: not_catching
  spraying: feed_after_test
  organic: compost_and_test
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: soil_test
sources:
  - 'https://www.taylorfrancis.com/books/e/9781786761316/chapters/10.1201/9781351114523-8'
  - 'https://www.plantenplagen.nl/en/plantenplagen/potato-bruising/'
