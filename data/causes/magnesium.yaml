category: nutrient
prevalence: common
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [interveinal_yellow, yellowing, old_leaves]
  usually: [leaf_spots]
  sometimes:
    [
      acid_sandy,
      underfed,
      dry_soil,
      whole_field,
      patches,
      stiff_leaves,
      scorched,
      compacted,
      dry_spots,
      follows_seed_lot,
    ]
  rarely: [sudden, young_leaves, insects, other_plants_hurt, wilting]
lookAlikes: [early_blight, nitrogen, potassium, manganese, herbicide_carryover]
name:
  en: 'Magnesium deficiency'
  es: 'Falta de magnesio'
  pt: 'Falta de magnésio'
  hi: 'मैग्नीशियम की कमी'
aliases:
  en: ['magnesium', 'magnesium deficiency']
  es: ['magnesio', 'falta de magnesio', 'deficiencia de magnesio']
  pt: ['magnésio', 'falta de magnésio', 'deficiência de magnésio']
  hi: ['मैग्नीशियम', 'मैग्नीशियम की कमी', 'magnesium ki kami']
symptoms:
  en: 'Old leaves turn yellow between veins that stay green. Later, brown patches form in rows between the veins.'
  es: 'Las hojas viejas amarillean entre las venas, que siguen verdes. Después salen manchas cafés en fila entre las venas.'
  pt: 'As folhas velhas amarelam entre as nervuras, que continuam verdes. Depois surgem manchas marrons enfileiradas entre as nervuras.'
  hi: 'पुरानी पत्तियाँ नसों के बीच पीली पड़ती हैं, नसें हरी रहती हैं। बाद में नसों के बीच कतार में भूरे धब्बे बनते हैं।'
tell:
  en: 'yellow between green veins on the old leaves, with no rings in the spots'
  es: 'amarillo entre venas verdes en hojas viejas, con manchas sin anillos'
  pt: 'amarelo entre nervuras verdes nas folhas velhas, com manchas sem anéis'
  hi: 'पुरानी पत्तियों पर हरी नसों के बीच पीलापन, धब्बों में छल्ले नहीं'
action:
  en: 'Test the leaves, and give a magnesium leaf feed if they are short. Follow the label, and keep the soil evenly moist.'
  es: 'Analice las hojas y, si falta magnesio, aplíquelo por vía foliar. Siga la etiqueta y mantenga la humedad pareja.'
  pt: 'Analise as folhas e, se faltar magnésio, aplique-o via foliar. Siga o rótulo e mantenha a umidade uniforme.'
  hi: 'पत्तियों की जाँच कराएँ और कमी हो तो मैग्नीशियम का छिड़काव करें। लेबल के अनुसार चलें और नमी एक-सी रखें।'
avoid:
  en: "Don't add more potash, which makes it worse, or spray a feed in hot sun."
  es: 'No agregue más potasio, que lo empeora, ni aplique foliares a pleno sol.'
  pt: 'Não ponha mais potássio, que piora, nem aplique foliar sob sol forte.'
  hi: 'और पोटाश न डालें, इससे कमी बढ़ती है। तेज़ धूप में छिड़काव न करें।'
confirm:
  en: 'Check that the brown patches have no rings, and have the older leaves tested.'
  es: 'Compruebe que las manchas no tengan anillos y mande analizar las hojas viejas.'
  pt: 'Confira se as manchas não têm anéis e mande analisar as folhas velhas.'
  hi: 'देखें कि भूरे धब्बों में छल्ले तो नहीं, और पुरानी पत्तियों की जाँच कराएँ।'
lookAgain:
  en: 'In a week, see whether it has climbed to the middle leaves.'
  es: 'En una semana, vea si subió a las hojas del medio.'
  pt: 'Em uma semana, veja se subiu para as folhas do meio.'
  hi: 'एक हफ़्ते बाद देखें कि यह बीच की पत्तियों तक तो नहीं पहुँचा।'
otherwise:
  en: 'Rings in the spots mean early blight. Yellow veins on a green leaf point to herbicide.'
  es: 'Los anillos en las manchas indican tizón temprano. Las venas amarillas en una hoja verde apuntan a herbicida.'
  pt: 'Anéis nas manchas indicam pinta-preta. Nervuras amarelas em folha verde apontam para herbicida.'
  hi: 'धब्बों में छल्ले हों तो अगेती झुलसा है। हरी पत्ती पर पीली नसें खरपतवारनाशी का इशारा हैं।'
situations:
  - id: widespread
    stages: [vegetative, tuber_initiation, bulking]
    given: [most_of_crop]
    urgency: MEDIUM
  - id: late
    stages: [maturation, harvested]
    urgency: MONITOR
    action:
      en: "Don't feed this late; test the soil before the next crop."
      es: 'No abone tan tarde; analice el suelo antes del próximo cultivo.'
      pt: 'Não adube tão tarde; analise o solo antes da próxima safra.'
      hi: 'अब खाद न दें; अगली फसल से पहले मिट्टी की जाँच कराएँ।'
  - id: any
    urgency: MONITOR
answers:
  recovery: after_feeding
  yield: depends_on_leaf_loss
  spread: not_catching
  spraying: feed_after_test
  organic: compost_and_test
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: soil_test
sources:
  - 'https://rocketgardens.co.uk/magnesium-deficiency-or-potato-blight'
