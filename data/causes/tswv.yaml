category: disease
prevalence: rare
regulated: true
parts: [foliage, tuber]
stages: [vegetative, tuber_initiation, bulking, harvested]
facts:
  always: [young_leaves]
  usually: [leaf_spots, target_rings, dead_tip, scattered, thrips]
  sometimes:
    [
      dark_streaks,
      stem_lesions,
      stunted,
      bronzed,
      hot_weather,
      dry_soil,
      field_edge,
      other_plants_hurt,
      spreading,
      skin_rings,
      rust_flecks,
      knobs,
    ]
  rarely: [white_mould, old_leaves, whole_field, strips, covered_spared, soft_wet, looks_healthy]
lookAlikes: [early_blight, pvy, late_blight, calcium]
name:
  en: 'Tomato spotted wilt virus'
  es: 'Virus del bronceado del tomate'
  pt: 'Vira-cabeça'
  hi: 'टमाटर स्पॉटेड विल्ट वायरस'
aliases:
  en: ['tomato spotted wilt virus', 'tswv', 'spotted wilt', 'tospovirus']
  es: ['virus del bronceado', 'tswv', 'peste negra', 'marchitez manchada']
  pt: ['vira-cabeça', 'vira cabeça', 'tswv', 'tospovírus']
  hi: ['स्पॉटेड विल्ट', 'टॉस्पोवायरस', 'चित्तीदार उकठा', 'chittidar ukatha']
symptoms:
  en: 'Dead spots and rings appear on the upper leaves, with dark streaks on stems. Shoot tips die back, often on just one stem of a plant.'
  es: 'Salen manchas y anillos secos en las hojas de arriba, con rayas oscuras en los tallos. Las puntas mueren, a menudo en un solo tallo de la planta.'
  pt: 'Surgem manchas e anéis secos nas folhas de cima, com riscas escuras nas hastes. Os ponteiros morrem, muitas vezes numa só haste da planta.'
  hi: 'ऊपर की पत्तियों पर सूखे धब्बे और छल्ले, और तनों पर काली धारियाँ पड़ती हैं। सिरे सूखते हैं, अक्सर पौधे के एक ही तने पर।'
tell:
  en: 'dead rings on the top leaves and dying tips, while old leaves stay clean'
  es: 'anillos secos en las hojas de arriba y puntas muertas, con las hojas viejas limpias'
  pt: 'anéis secos nas folhas de cima e ponteiros morrendo, com as folhas velhas limpas'
  hi: 'ऊपर की पत्तियों पर सूखे छल्ले और सूखते सिरे, जबकि पुरानी पत्तियाँ साफ़ हों'
action:
  en: 'Have a plant tested, and pull and bag those that look the same. Check for thrips here and on nearby weeds, tomatoes and peppers.'
  es: 'Mande a analizar una planta, y arranque y embolse las que estén igual. Busque trips aquí y en malezas, tomates y pimientos cercanos.'
  pt: 'Mande analisar uma planta, e arranque e ensaque as que estiverem iguais. Procure tripes aqui e no mato, tomates e pimentões próximos.'
  hi: 'एक पौधे की जाँच कराएँ और वैसे सभी पौधे उखाड़कर बोरी में भरें। यहाँ और पास के खरपतवार, टमाटर व मिर्च पर थ्रिप्स देखें।'
avoid:
  en: 'Do not spend on fungicide, although it looks like early blight. Do not keep seed from affected plants.'
  es: 'No gaste en fungicida, aunque parezca tizón temprano. No guarde semilla de plantas afectadas.'
  pt: 'Não gaste com fungicida, embora pareça pinta-preta. Não guarde semente de plantas atingidas.'
  hi: 'यह अगेती झुलसा जैसा दिखता है, पर फफूंदनाशक पर खर्च न करें। प्रभावित पौधों से बीज न रखें।'
confirm:
  en: 'Tap shoots over white paper to find thrips. Only a test strip or laboratory can confirm the virus.'
  es: 'Sacuda los brotes sobre un papel blanco para ver trips. Solo una tira de prueba o un laboratorio confirma el virus.'
  pt: 'Bata os ponteiros sobre papel branco para achar tripes. Só uma fita de teste ou um laboratório confirma o vírus.'
  hi: 'थ्रिप्स देखने के लिए कोंपलें सफ़ेद कागज़ पर झाड़ें। वायरस जाँच पट्टी या प्रयोगशाला से ही पक्का होता है।'
lookAgain:
  en: 'Look every week, starting at the weedy edges.'
  es: 'Revise cada semana, empezando por los bordes con maleza.'
  pt: 'Olhe toda semana, começando pelas bordas com mato.'
  hi: 'हर हफ़्ते देखें, खरपतवार वाले किनारों से शुरू करें।'
situations:
  - id: tubers
    part: tuber
    urgency: MEDIUM
    symptoms:
      en: 'Tubers may be small or misshapen, with dark rings on the skin and dead spots in the flesh.'
      es: 'Las papas pueden ser chicas o deformes, con anillos oscuros en la piel y manchas muertas en la pulpa.'
      pt: 'As batatas podem ser miúdas ou deformadas, com anéis escuros na casca e manchas mortas na polpa.'
      hi: 'आलू छोटे या बेडौल हो सकते हैं, छिलके पर गहरे छल्ले और गूदे में सूखे दाग़ होते हैं।'
    action:
      en: 'Grade out marked tubers, have a few tested, and plant none of this lot.'
      es: 'Separe las papas marcadas, mande a analizar unas y no siembre este lote.'
      pt: 'Separe as batatas marcadas, mande analisar algumas e não plante este lote.'
      hi: 'दाग़ी आलू छाँटें, कुछ की जाँच कराएँ और यह माल न बोएँ।'
    confirm:
      en: 'Only a laboratory can tell it from other viruses and from heat damage.'
      es: 'Solo un laboratorio lo distingue de otros virus y del daño por calor.'
      pt: 'Só um laboratório distingue de outros vírus e do dano por calor.'
      hi: 'दूसरे वायरसों और गर्मी के असर से इसका फ़र्क प्रयोगशाला ही बता सकती है।'
    lookAgain:
      en: 'Cut another sample before you sell.'
      es: 'Corte otra muestra antes de vender.'
      pt: 'Corte outra amostra antes de vender.'
      hi: 'बेचने से पहले फिर कुछ आलू काटकर देखें।'
  - id: usual
    urgency: MEDIUM
answers:
  recovery:
    en: 'Infected stems do not recover, though other stems of the same plant may stay sound.'
    es: 'Los tallos infectados no se recuperan, aunque otros de la misma planta pueden seguir sanos.'
    pt: 'Hastes infectadas não se recuperam, mas outras da mesma planta podem seguir sadias.'
    hi: 'संक्रमित तने ठीक नहीं होते, पर उसी पौधे के दूसरे तने स्वस्थ रह सकते हैं।'
  yield: per_plant
  spread: insects_and_seed
  spraying:
    en: 'No spray cures it, and the thrips that bring it mostly fly in from outside. Ask a local adviser before spraying them, as they soon become resistant.'
    es: 'Ningún producto lo cura, y los trips que lo traen suelen venir de afuera. Consulte a un técnico antes de fumigarlos, pues pronto se hacen resistentes.'
    pt: 'Nenhum produto cura, e os tripes que o trazem costumam vir de fora. Consulte um agrônomo antes de pulverizar, pois eles logo ficam resistentes.'
    hi: 'कोई दवा इसे ठीक नहीं करती, और इसे लाने वाले थ्रिप्स ज़्यादातर बाहर से आते हैं। छिड़काव से पहले सलाहकार से पूछें, क्योंकि इन पर दवा जल्दी बेअसर होती है।'
  organic: hygiene_and_rotation
  eating: trim_blemish
  selling: cut_a_sample
  seed: carried_in_seed
  storing: use_first
  prevention:
    en: 'Use certified seed and clear weeds well before planting. Keep away from older tomato, pepper and flower crops.'
    es: 'Use semilla certificada y elimine las malezas mucho antes de sembrar. Aléjese de cultivos viejos de tomate, pimiento y flores.'
    pt: 'Use semente certificada e elimine o mato bem antes do plantio. Fique longe de lavouras velhas de tomate, pimentão e flores.'
    hi: 'प्रमाणित बीज लें और बुवाई से काफ़ी पहले खरपतवार साफ़ करें। टमाटर, मिर्च और फूलों की पुरानी फसल से दूर बोएँ।'
sources: []
