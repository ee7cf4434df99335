# Questions whose answers are facts. One of these can remove more doubt than a yes or no.
# The thread keeps a question but not its options, so each must make sense alone.
pattern:
  question:
    en: 'Where in the field is it: along an edge, in hollows, in strips, in patches, on scattered plants or everywhere?'
    es: '¿Dónde está el daño en el lote: en un borde, en los bajos, en franjas, en manchones, en plantas sueltas o en todo?'
    pt: 'Onde está o dano na lavoura: numa borda, nas baixadas, em faixas, em reboleiras, em plantas isoladas ou em tudo?'
    hi: 'खेत में नुकसान कहाँ है: किनारे पर, निचली जगहों में, पट्टियों में, टुकड़ों में, इक्का-दुक्का पौधों पर या हर जगह?'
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
    en: 'Look closely at the marks. Are they large greasy blotches, rings, speckles, burnt edges or dots along the veins?'
    es: 'Mire las manchas de cerca. ¿Son grandes y aceitosas, con anillos, salpicaduras, bordes quemados o puntos junto a las venas?'
    pt: 'Olhe as manchas de perto. São grandes e encharcadas, com anéis, respingos, bordas queimadas ou pontos junto às nervuras?'
    hi: 'धब्बों को पास से देखिए। क्या वे बड़े और गीले-से हैं, छल्लेदार हैं, छींटे हैं, जले किनारे हैं या नसों के पास बिंदियाँ?'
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
    en: 'Just before this showed, was there frost, great heat, a wet spell, strong wind or hail?'
    es: 'Justo antes de que apareciera, ¿hubo helada, mucho calor, días húmedos, viento fuerte o granizo?'
    pt: 'Logo antes de isso aparecer, houve geada, muito calor, dias úmidos, vento forte ou granizo?'
    hi: 'यह दिखने से ठीक पहले क्या बर्फ जमी, तेज़ गर्मी पड़ी, मौसम गीला रहा, तेज़ हवा चली या ओले गिरे?'
  facts: [frost_night, hot_weather, humid_weather, strong_wind, hailstorm]
  deniable: true
recent_inputs:
  question:
    en: 'Before it began, was anything sprayed on or near the crop? Or did this ground get manure, or weedkiller last season?'
    es: 'Antes de que empezara, ¿se aplicó algo en el cultivo o cerca? ¿O este suelo recibió estiércol, o herbicida la temporada pasada?'
    pt: 'Antes de começar, algo foi pulverizado na lavoura ou perto dela? Ou este solo recebeu esterco, ou herbicida na safra passada?'
    hi: 'यह शुरू होने से पहले फसल पर या आसपास कोई छिड़काव हुआ था? या इस ज़मीन में गोबर की खाद, या पिछली फसल में खरपतवारनाशी डला था?'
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
    en: 'Did it come within a day or two, is it still spreading, or has it been there since the plants came up?'
    es: '¿Apareció en uno o dos días, sigue avanzando, o está así desde que salieron las plantas?'
    pt: 'Apareceu em um ou dois dias, continua avançando, ou está assim desde que as plantas nasceram?'
    hi: 'यह एक-दो दिन में अचानक आया, अब भी फैल रहा है, या पौधे निकलने के समय से ही है?'
  facts: [sudden, spreading, since_emergence]
  part: foliage
  deniable: true
shape_look:
  question:
    en: 'Look at the misshapen leaves. Are they also twisted, narrow, mottled or stiff, or are there aphids or dead tips?'
    es: 'Mire las hojas deformes. ¿También están retorcidas, angostas, moteadas o tiesas, o hay pulgones o puntas muertas?'
    pt: 'Olhe as folhas deformadas. Também estão retorcidas, estreitas, mosqueadas ou duras, ou há pulgões ou ponteiros mortos?'
    hi: 'मुड़े हुए पत्तों को देखिए। क्या वे ऐंठे, पतले, चितकबरे या कड़े भी हैं, या माहू या सूखी फुनगी दिखती है?'
  facts: [twisted, strap_leaves, mosaic, stiff_leaves, soft_colonies, dead_tip]
  part: foliage
  after: [cupped, rolled]
  deniable: true
yellow_look:
  question:
    en: 'Is the yellowing even, between the veins, on the veins, at the base of the leaflets, mottled or on one side?'
    es: '¿El amarillo es parejo, entre las venas, en las venas, en la base de las hojitas, moteado o de un solo lado?'
    pt: 'O amarelado é uniforme, entre as nervuras, nas nervuras, na base dos folíolos, mosqueado ou de um lado só?'
    hi: 'पीलापन एक-सा है, नसों के बीच है, नसों पर है, पत्ती की जड़ के पास है, चितकबरा है या एक ही तरफ़ है?'
  facts: [even_pale, interveinal_yellow, yellow_veins, yellow_leaflet_base, mosaic, one_sided]
  part: foliage
  after: [yellowing]
  deniable: true
creature_look:
  question:
    en: 'Look on and under the leaves. What creatures do you find?'
    es: 'Mire encima y debajo de las hojas. ¿Qué bichos encuentra?'
    pt: 'Olhe em cima e embaixo das folhas. Que bichos você encontra?'
    hi: 'पत्तों के ऊपर और नीचे देखिए। कौन-से कीड़े मिलते हैं?'
  facts:
    [soft_colonies, striped_beetles, red_larvae, jumping_beetles, hoppers, small_moths, ladybirds]
  after: [insects, holes]
  deniable: true
recent_events:
  question:
    en: 'Think back to before it showed. Was there frost or great heat, spraying on or near the crop, manure, or weedkiller last season?'
    es: 'Piense en antes de que apareciera. ¿Hubo helada o mucho calor, alguna aplicación en el cultivo o cerca, estiércol, o herbicida la temporada pasada?'
    pt: 'Pense em antes de isso aparecer. Houve geada ou muito calor, pulverização na lavoura ou perto, esterco, ou herbicida na safra passada?'
    hi: 'यह दिखने से पहले की बात याद कीजिए। क्या बर्फ जमी या तेज़ गर्मी पड़ी, फसल पर या आसपास छिड़काव हुआ, गोबर की खाद डली, या पिछली फसल में खरपतवारनाशी?'
  facts: [frost_night, hot_weather, sprayed_nearby, own_spray, manure, herbicide_last_season]
  deniable: true
close_look:
  question:
    en: 'Look closely at a damaged shoot. Do you see greasy blotches, rings, speckles, burnt edges or mottling, or twisted, rolled or narrow leaves?'
    es: 'Mire de cerca un brote dañado. ¿Ve manchas aceitosas, anillos, salpicaduras, bordes quemados o moteado, u hojas retorcidas, enrolladas o angostas?'
    pt: 'Olhe de perto um broto afetado. Você vê manchas encharcadas, anéis, respingos, bordas queimadas ou mosqueado, ou folhas retorcidas, enroladas ou estreitas?'
    hi: 'किसी खराब टहनी को पास से देखिए। क्या गीले-से धब्बे, छल्ले, छींटे, जले किनारे या चितकबरापन दिखता है, या पत्ते ऐंठे, लिपटे या पतले हैं?'
  facts:
    [
      dark_blotches,
      target_rings,
      droplet_speckles,
      edge_scorch,
      mosaic,
      twisted,
      rolled,
      strap_leaves,
    ]
  part: foliage
  after: [blackened, leaf_spots, scorched, cupped, yellowing, wilting, stunted]
  deniable: true
