category: nutrient
prevalence: common
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking]
facts:
  always: [yellowing, even_pale]
  usually: [old_leaves, stunted, underfed, whole_field]
  sometimes: [acid_sandy, strips, patches, waterlogged, dry_spots, cupped]
  rarely: [sudden, other_plants_hurt, insects, scattered, wilting, leaf_spots]
lookAlikes: [senescence, verticillium_wilt, magnesium, cyst_nematode, waterlogging]
name:
  en: 'Nitrogen deficiency'
  es: 'Falta de nitrógeno'
  pt: 'Falta de nitrogênio'
  hi: 'नाइट्रोजन की कमी'
aliases:
  en: ['nitrogen', 'nitrogen deficiency', 'lack of nitrogen']
  es: ['nitrógeno', 'falta de nitrógeno', 'deficiencia de nitrógeno']
  pt: ['nitrogênio', 'falta de nitrogênio', 'deficiência de nitrogênio']
  hi: ['नाइट्रोजन', 'नाइट्रोजन की कमी', 'नत्रजन', 'यूरिया की कमी', 'nitrogen ki kami', 'urea ki kami']
symptoms:
  en: 'Plants are small and evenly pale. The old lower leaves yellow first, veins and all, and then drop.'
  es: 'Las plantas están pequeñas y pálidas por parejo. Las hojas viejas de abajo amarillean primero, con venas y todo, y luego se caen.'
  pt: 'As plantas ficam pequenas e pálidas por igual. As folhas velhas de baixo amarelam primeiro, com nervuras e tudo, e depois caem.'
  hi: 'पौधे छोटे और एक-से फीके रहते हैं। नीचे की पुरानी पत्तियाँ पहले नसों समेत पीली पड़ती हैं, फिर झड़ जाती हैं।'
tell:
  en: 'even paleness from the old leaves up, with no spots or wilting'
  es: 'palidez pareja desde las hojas viejas, sin manchas ni marchitez'
  pt: 'palidez uniforme a partir das folhas velhas, sem manchas nem murcha'
  hi: 'नीचे से ऊपर बढ़ता एक-सा पीलापन, बिना धब्बे या मुरझाहट के'
action:
  en: 'Check what the crop was fed, and top-dress this week if it fell short. Water it in, and let a leaf test or a local adviser set the amount.'
  es: 'Revise cuánto abonó y, si quedó corto, reabone esta semana. Riegue después, y fije la cantidad con un análisis foliar o un técnico local.'
  pt: 'Confira a adubação e, se faltou, faça a cobertura esta semana. Irrigue depois, e defina a quantidade com análise foliar ou um técnico local.'
  hi: 'देखें कितनी खाद दी थी; कम रही हो तो इसी हफ़्ते नाइट्रोजन दें। फिर सिंचाई करें, और मात्रा पत्ती की जाँच या कृषि सलाहकार से तय करें।'
avoid:
  en: "Don't overfeed or feed before heavy rain. Too much nitrogen grows leaves instead of tubers and washes into water."
  es: 'No abone de más ni antes de un aguacero. El exceso de nitrógeno da hojas en vez de papas y termina en el agua.'
  pt: 'Não adube demais nem antes de chuva forte. Nitrogênio em excesso dá rama em vez de batata e vai parar na água.'
  hi: 'ज़रूरत से ज़्यादा या भारी बारिश से पहले खाद न दें। ज़्यादा नाइट्रोजन से आलू की जगह बेल बढ़ती है और खाद पानी में बह जाती है।'
confirm:
  en: 'Have the leaf stalks tested, or feed one short row and leave the next. The fed row should green up within two weeks.'
  es: 'Mande analizar los pecíolos, o abone un tramo de surco y deje el de al lado. El abonado debe reverdecer en dos semanas.'
  pt: 'Mande analisar os pecíolos, ou adube um trecho de linha e deixe o vizinho. O adubado deve verdejar em duas semanas.'
  hi: 'पत्ती के डंठलों की जाँच कराएँ, या एक छोटी कतार में खाद दें और बगल वाली छोड़ दें। खाद वाली कतार दो हफ़्ते में हरी होनी चाहिए।'
lookAgain:
  en: 'Compare the colour again in 7 to 10 days.'
  es: 'Compare el color de nuevo en 7 a 10 días.'
  pt: 'Compare a cor de novo em 7 a 10 dias.'
  hi: '7 से 10 दिन बाद रंग फिर मिलाकर देखें।'
otherwise:
  en: 'One-sided wilting, a brown ring in the stem or beads on the roots point to disease or nematodes.'
  es: 'La marchitez de un solo lado, un anillo café en el tallo o bolitas en las raíces apuntan a enfermedad o nematodos.'
  pt: 'Murcha de um lado só, anel marrom na haste ou bolinhas nas raízes indicam doença ou nematoides.'
  hi: 'एक तरफ़ से मुरझाना, तने में भूरा छल्ला या जड़ों पर दाने दिखें, तो यह रोग या सूत्रकृमि हो सकता है।'
situations:
  - id: early
    stages: [sprouting, vegetative, tuber_initiation]
    urgency: MEDIUM
  - id: bulking
    stages: [bulking]
    urgency: MONITOR
    action:
      en: 'Test the leaves before feeding; nitrogen helps only early in bulking. Keep the soil evenly moist.'
      es: 'Analice las hojas antes de abonar; el nitrógeno solo ayuda al inicio del llenado. Mantenga la humedad pareja.'
      pt: 'Analise as folhas antes de adubar; o nitrogênio só ajuda no início do enchimento. Mantenha a umidade uniforme.'
      hi: 'खाद देने से पहले पत्ती की जाँच कराएँ; नाइट्रोजन आलू फूलने की शुरुआत में ही काम आती है। नमी एक-सी रखें।'
  - id: late
    urgency: NONE
    action:
      en: "Leave it: nitrogen this late only delays ripening and skin set. Plan next season's feeding with a soil test."
      es: 'Déjelo así: el nitrógeno tan tarde solo retrasa la madurez y la cáscara. Planee el próximo abonado con un análisis de suelo.'
      pt: 'Deixe como está: nitrogênio tão tarde só atrasa a maturação e a casca. Planeje a próxima adubação com análise de solo.'
      hi: 'अब खाद न दें: इससे फसल और छिलका देर से पकेंगे। अगली फसल की खाद मिट्टी की जाँच से तय करें।'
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
