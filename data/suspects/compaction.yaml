category: environmental
prevalence: occasional
parts: [foliage, tuber]
stages: [sprouting, vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [compacted]
  usually: [stunted, wheel_tracks]
  sometimes:
    [
      poor_emergence,
      since_emergence,
      wilting,
      recovers_overnight,
      stubby_roots,
      strips,
      patches,
      field_edge,
      yellowing,
      even_pale,
      waterlogged,
      cold_wet_soil,
      knobs,
      recurs,
    ]
  rarely: [sudden, insects, scattered, leaf_spots]
lookAlikes: [nitrogen, cyst_nematode, herbicide_carryover, drought, waterlogging]
name:
  en: 'Soil compaction'
  es: 'Compactación del suelo'
  pt: 'Compactação do solo'
  hi: 'मिट्टी का दबकर कड़ा होना'
aliases:
  en: ['compaction', 'soil compaction', 'hardpan', 'plough pan']
  es: ['compactación', 'suelo compactado', 'pie de arado']
  pt: ['compactação', 'solo compactado', 'pé de grade']
  hi: ['कड़ी मिट्टी', 'सख़्त मिट्टी', 'मिट्टी का संघनन', 'kadi mitti', 'sakht mitti']
symptoms:
  en: 'Plants come up late, stay small and wilt on hot days even in moist soil. Roots run sideways, and tubers may be misshapen.'
  es: 'Las plantas nacen tarde, quedan chicas y se marchitan con calor aun en suelo húmedo. Las raíces van de lado y las papas pueden deformarse.'
  pt: 'As plantas nascem tarde, ficam pequenas e murcham no calor mesmo em solo úmido. As raízes correm de lado e as batatas podem deformar.'
  hi: 'पौधे देर से उगते हैं, छोटे रहते हैं और नमी में भी गर्म दिन मुरझाते हैं। जड़ें आड़ी चलती हैं और आलू बेडौल हो सकते हैं।'
tell:
  en: 'roots turning sideways on a hard layer, along wheel tracks'
  es: 'raíces que se desvían sobre una capa dura, en las huellas de ruedas'
  pt: 'raízes desviando sobre uma camada dura, nos rastros de pneu'
  hi: 'पहियों की लीक में कड़ी परत पर आड़ी मुड़ी जड़ें'
action:
  en: 'Water little and often, and keep machines off wet soil. Loosen the hard layer after harvest, when the ground is dry.'
  es: 'Riegue poco y seguido, y no meta máquinas en suelo mojado. Rompa la capa dura después de cosechar, con el suelo seco.'
  pt: 'Irrigue pouco e mais vezes, e não entre com máquinas em solo molhado. Rompa a camada dura após a colheita, com o solo seco.'
  hi: 'थोड़ा-थोड़ा और बार-बार पानी दें, गीले खेत में मशीन न चलाएँ। खुदाई के बाद सूखे खेत में गहरी जुताई करें।'
avoid:
  en: "Don't subsoil a growing crop. More fertiliser will not make up for shallow roots."
  es: 'No subsole con el cultivo en pie. Más abono no compensa las raíces superficiales.'
  pt: 'Não subsole com a lavoura em pé. Mais adubo não compensa raízes rasas.'
  hi: 'खड़ी फसल में गहरी जुताई न करें। ज़्यादा खाद से उथली जड़ों की भरपाई नहीं होगी।'
confirm:
  en: 'Dig beside a poor plant and a good one, and compare how deep the roots go.'
  es: 'Cave junto a una planta mala y una buena, y compare hasta dónde llegan las raíces.'
  pt: 'Cave ao lado de uma planta ruim e de uma boa, e compare até onde vão as raízes.'
  hi: 'एक कमज़ोर और एक अच्छे पौधे के पास खोदकर जड़ों की गहराई मिलाएँ।'
lookAgain:
  en: 'Look for puddles there after the next rain or watering.'
  es: 'Busque charcos ahí tras la próxima lluvia o riego.'
  pt: 'Procure poças ali após a próxima chuva ou irrigação.'
  hi: 'अगली बारिश या सिंचाई के बाद देखें कि वहाँ पानी तो नहीं रुकता।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery:
    en: 'These plants will probably stay behind this season, though careful watering helps. The soil can be put right after harvest.'
    es: 'Es probable que estas plantas sigan atrasadas esta temporada, aunque regar con cuidado ayuda. El suelo se arregla tras la cosecha.'
    pt: 'Estas plantas devem continuar atrasadas nesta safra, mas irrigar com cuidado ajuda. O solo se corrige após a colheita.'
    hi: 'ये पौधे शायद इस मौसम पीछे ही रहेंगे, पर ध्यान से पानी देने से मदद मिलेगी। मिट्टी खुदाई के बाद सुधारी जा सकती है।'
  yield: smaller_tubers
  spread: not_catching
  spraying: no_spray_helps
  organic: same_advice
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: drainage
sources:
  - 'https://potatoes.ahdb.org.uk/effect-of-soil-compaction-on-potato-growth-and-its-removal-by-cultivation'
  - 'https://core-prod.cambridgecore.org/core/journals/journal-of-agricultural-science/article/effects-of-soil-compaction-in-potato-solanum-tuberosum-crops/310DC6F9BDDDA579421CB37CBFEECE9C'
