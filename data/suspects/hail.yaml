category: environmental
prevalence: occasional
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [hailstorm, torn, sudden]
  usually:
    [
      holes,
      thunderstorm,
      other_plants_hurt,
      neighbours_too,
      whole_field,
      new_growth_clean,
      most_of_crop,
      young_leaves,
    ]
  sometimes: [strong_wind, covered_spared, stem_lesions, leaf_spots, humid_weather]
  rarely: [spreading, insects, scattered, since_emergence]
lookAlikes: [wind_damage, flea_beetle, colorado_beetle, other_insect]
name:
  en: 'Hail damage'
  es: 'Daño por granizo'
  pt: 'Dano por granizo'
  hi: 'ओलों से नुकसान'
aliases:
  en: ['hail', 'hail damage']
  es: ['granizo', 'granizada', 'pedrisco']
  pt: ['granizo', 'chuva de pedra']
  hi: ['ओले', 'ओलावृष्टि', 'ole', 'olavrishti']
symptoms:
  en: 'Leaves are torn and holed, and stems have pale bruises or breaks on the side that faced the storm.'
  es: 'Las hojas están rasgadas y agujereadas, y los tallos tienen golpes claros o quiebres del lado de la tormenta.'
  pt: 'As folhas ficam rasgadas e furadas, e as hastes têm marcas claras ou quebras do lado da tempestade.'
  hi: 'पत्तियाँ फट जाती हैं और उनमें छेद होते हैं। तनों पर तूफ़ान वाली तरफ़ सफ़ेद चोट या टूट दिखती है।'
tell:
  en: 'ragged tears and stem bruises on every kind of plant, after a storm'
  es: 'rasgaduras y tallos golpeados en toda clase de plantas, tras una tormenta'
  pt: 'rasgos e hastes machucadas em todo tipo de planta, após uma tempestade'
  hi: 'तूफ़ान के बाद हर तरह के पौधों पर फटी पत्तियाँ और चोट खाए तने'
action:
  en: 'Photograph the damage today, and tell your insurer if you have one. Keep up blight protection, as wounds let disease in.'
  es: 'Fotografíe hoy el daño y avise a su aseguradora, si tiene. Mantenga la protección contra el tizón, pues las heridas dejan entrar enfermedades.'
  pt: 'Fotografe o dano hoje e avise o seguro, se tiver. Mantenha a proteção contra a requeima, pois as feridas deixam entrar doenças.'
  hi: 'आज ही नुकसान की फोटो लें और बीमा हो तो कंपनी को बताएँ। झुलसा से बचाव जारी रखें, घावों से रोग घुसते हैं।'
avoid:
  en: "Don't give up on the crop yet, or walk through it while it's wet."
  es: 'No dé el cultivo por perdido todavía, ni camine por él mojado.'
  pt: 'Não dê a lavoura por perdida ainda, nem ande nela molhada.'
  hi: 'अभी फसल न जोतें और गीली फसल में न घूमें।'
confirm:
  en: 'Check that weeds and other crops are torn in the same way.'
  es: 'Compruebe que las malezas y otros cultivos estén rasgados igual.'
  pt: 'Confira se o mato e outras culturas estão rasgados do mesmo jeito.'
  hi: 'देखें कि खरपतवार और दूसरी फसलें भी ऐसे ही फटी हैं।'
lookAgain:
  en: 'Look for new shoots and rotting stems in a week.'
  es: 'Busque brotes nuevos y tallos podridos en una semana.'
  pt: 'Procure brotos novos e hastes podres em uma semana.'
  hi: 'एक हफ़्ते बाद नई कोंपलें और सड़ते तने देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: new_growth_recovers
  yield: depends_on_leaf_loss
  spread: not_catching
  spraying: no_spray_helps
  organic: same_advice
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: weather_event
sources:
  - 'https://cropwatch.unl.edu/potato/hail'
