# Questions whose answers are facts. One of these can remove more doubt than a yes or no.
pattern:
  question:
    en: 'How does the damage lie in the field?'
    es: '¿Cómo se reparte el daño en el lote?'
    pt: 'Como o dano se distribui na lavoura?'
    hi: 'खेत में नुकसान किस तरह फैला है?'
  facts: [field_edge, hollows, strips, patches, scattered, whole_field]
  part: foliage
foliage_look:
  question:
    en: 'What stands out most on the plants?'
    es: '¿Qué es lo que más se nota en las plantas?'
    pt: 'O que mais chama a atenção nas plantas?'
    hi: 'पौधों पर सबसे ज़्यादा क्या दिख रहा है?'
  facts: [blackened, leaf_spots, scorched, cupped, yellowing, wilting, stunted, holes]
  part: foliage
spot_look:
  question:
    en: 'Look closely at the marks. Which fits best?'
    es: 'Mire las manchas de cerca. ¿Cuál se parece más?'
    pt: 'Olhe as manchas de perto. Qual combina mais?'
    hi: 'धब्बों को पास से देखिए। वे किस तरह के हैं?'
  facts: [dark_blotches, target_rings, droplet_speckles, edge_scorch, dots_along_veins]
  part: foliage
  after: [leaf_spots, scorched]
tuber_look:
  question:
    en: 'What stands out most on the tubers?'
    es: '¿Qué es lo que más se nota en los tubérculos?'
    pt: 'O que mais chama a atenção nos tubérculos?'
    hi: 'आलुओं पर सबसे ज़्यादा क्या दिख रहा है?'
  facts:
    [
      soft_wet,
      sunken_wrinkled,
      corky_scabs,
      narrow_holes,
      cracks,
      knobs,
      rust_flecks,
      dark_under_skin,
    ]
  part: tuber
recent_weather:
  question:
    en: 'What was the weather like just before this showed?'
    es: '¿Cómo estuvo el tiempo justo antes de que apareciera?'
    pt: 'Como estava o tempo logo antes de isso aparecer?'
    hi: 'यह दिखने से ठीक पहले मौसम कैसा था?'
  facts: [frost_night, hot_weather, humid_weather, strong_wind, hailstorm]
  deniable: true
recent_inputs:
  question:
    en: 'Did any of these happen before the trouble began?'
    es: '¿Pasó algo de esto antes de que empezara el problema?'
    pt: 'Aconteceu alguma destas coisas antes de o problema começar?'
    hi: 'परेशानी शुरू होने से पहले इनमें से कुछ हुआ था?'
  facts: [sprayed_nearby, own_spray, manure, herbicide_last_season]
  deniable: true
product:
  question:
    en: 'Do you know what kind of product it was?'
    es: '¿Sabe qué tipo de producto era?'
    pt: 'Você sabe que tipo de produto era?'
    hi: 'क्या आपको पता है कि वह किस तरह की दवा थी?'
  facts: [auxin_product, contact_product, glyphosate_product, residual_product, foliar_mix]
  after: [sprayed_nearby, own_spray, dirty_tank]
course:
  question:
    en: 'How did it come on?'
    es: '¿Cómo fue apareciendo?'
    pt: 'Como isso foi aparecendo?'
    hi: 'यह परेशानी किस तरह आई?'
  facts: [sudden, spreading, since_emergence]
  part: foliage
  deniable: true
shape_look:
  question:
    en: 'Look at the misshapen leaves. What else do you see?'
    es: 'Mire las hojas deformes. ¿Qué más ve?'
    pt: 'Olhe as folhas deformadas. O que mais você vê?'
    hi: 'मुड़े हुए पत्तों को देखिए। और क्या दिखता है?'
  facts: [twisted, strap_leaves, mosaic, stiff_leaves, soft_colonies, dead_tip]
  part: foliage
  after: [cupped, rolled]
  deniable: true
yellow_look:
  question:
    en: 'What is the yellowing like?'
    es: '¿Cómo es el amarillamiento?'
    pt: 'Como é o amarelado?'
    hi: 'पीलापन किस तरह का है?'
  facts: [even_pale, interveinal_yellow, yellow_veins, yellow_leaflet_base, mosaic, one_sided]
  part: foliage
  after: [yellowing]
  deniable: true
creature_look:
  question:
    en: 'Which of these did you find?'
    es: '¿Cuál de estos encontró?'
    pt: 'Qual destes você encontrou?'
    hi: 'इनमें से क्या मिला?'
  facts:
    [soft_colonies, striped_beetles, red_larvae, jumping_beetles, hoppers, small_moths, ladybirds]
  after: [insects, holes]
  deniable: true
