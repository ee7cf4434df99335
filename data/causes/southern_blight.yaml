category: disease
prevalence: rare
parts: [foliage, tuber]
stages: [vegetative, tuber_initiation, bulking, maturation, harvested]
facts:
  always: [white_fans]
  usually: [wilting, hot_weather, white_mould, soft_wet]
  sometimes:
    [
      yellowing,
      humid_weather,
      warm_nights,
      patches,
      scattered,
      spreading,
      recurs,
      black_stem_base,
      other_plants_hurt,
    ]
  rarely:
    [
      frost_night,
      cold_spell,
      recovers_overnight,
      leaf_spots,
      whole_field,
      strips,
      insects,
      looks_healthy,
    ]
lookAlikes: [white_mould, blackleg, bacterial_wilt, rhizoctonia, soft_rot]
name:
  en: 'Southern blight'
  es: 'Tizón sureño'
  pt: 'Podridão de Sclerotium'
  hi: 'स्क्लेरोशियम सड़न'
aliases:
  en: ['southern blight', 'sclerotium rot', 'sclerotium rolfsii', 'athelia rolfsii']
  es: ['tizón sureño', 'tizón del sur', 'pudrición por sclerotium', 'mal del esclerocio']
  pt: ['podridão de sclerotium', 'murcha de sclerotium', 'murcha-de-escleródio']
  hi: ['स्क्लेरोशियम सड़न', 'स्क्लेरोशियम उकठा', 'सदर्न ब्लाइट', 'sclerotium sadan']
symptoms:
  en: 'Plants wilt as the stem rots at soil level, under fans of white mould. Round beads like mustard seed form on it, white and then brown.'
  es: 'Las plantas se marchitan al pudrirse el tallo a ras del suelo, bajo abanicos de moho blanco. Encima salen bolitas como granos de mostaza, blancas y luego pardas.'
  pt: 'As plantas murcham quando a haste apodrece rente ao solo, sob leques de mofo branco. Nele surgem bolinhas como sementes de mostarda, brancas e depois marrons.'
  hi: 'ज़मीन के पास तना सड़ता है, उस पर पंखे जैसी सफ़ेद फफूंद फैलती है और पौधा मुरझाता है। फफूंद पर सरसों जैसे गोल दाने बनते हैं, पहले सफ़ेद फिर भूरे।'
tell:
  en: 'white fans of mould with beads like mustard seed, at soil level'
  es: 'abanicos de moho blanco con bolitas como mostaza, a ras del suelo'
  pt: 'leques de mofo branco com bolinhas como mostarda, rente ao solo'
  hi: 'ज़मीन के पास पंखे जैसी सफ़ेद फफूंद और सरसों जैसे दाने'
action:
  en: 'Dig out sick plants with the soil around them, and bag them. Let the surface dry between waterings, and clean your tools.'
  es: 'Saque las plantas enfermas con la tierra de alrededor y embólselas. Deje secar la superficie entre riegos y limpie las herramientas.'
  pt: 'Arranque as plantas doentes com a terra em volta e ensaque. Deixe a superfície secar entre as regas e limpe as ferramentas.'
  hi: 'बीमार पौधे आसपास की मिट्टी समेत खोदकर बोरी में भरें। दो सिंचाइयों के बीच ऊपरी मिट्टी सूखने दें, और औज़ार साफ़ करें।'
avoid:
  en: 'Do not compost them, or hoe that soil along the row.'
  es: 'No las composte ni arrastre esa tierra por el surco.'
  pt: 'Não composte essas plantas nem arraste essa terra pela linha.'
  hi: 'इनकी खाद न बनाएँ, और गुड़ाई में वह मिट्टी कतार में न फैलाएँ।'
confirm:
  en: 'Look for small, round, tan beads on the mould. Larger black lumps inside a bleached stem are white mould instead.'
  es: 'Busque bolitas redondas color canela sobre el moho. Granos negros más grandes dentro de un tallo blanqueado son de moho blanco.'
  pt: 'Procure bolinhas redondas e pardas sobre o mofo. Caroços pretos maiores dentro de haste esbranquiçada são de mofo-branco.'
  hi: 'फफूंद पर छोटे, गोल, भूरे दाने खोजें। सफ़ेद पड़े तने के अंदर बड़े काले दाने दूसरे रोग, सफ़ेद तना सड़न, के होते हैं।'
lookAgain:
  en: 'Check the neighbouring plants every three days while it is hot and damp.'
  es: 'Revise las plantas vecinas cada tres días mientras haya calor y humedad.'
  pt: 'Olhe as plantas vizinhas a cada três dias enquanto estiver quente e úmido.'
  hi: 'गर्मी और नमी रहने तक हर तीन दिन में पास के पौधे देखें।'
situations:
  - id: tubers
    part: tuber
    urgency: MEDIUM
    symptoms:
      en: 'Sunken tan spots turn into a soft, cheesy rot, with white fans of mould and small round beads.'
      es: 'Manchas hundidas color canela pasan a una pudrición blanda, como queso, con abanicos de moho blanco y bolitas.'
      pt: 'Manchas fundas e pardas viram uma podridão mole, como queijo, com leques de mofo branco e bolinhas.'
      hi: 'धँसे भूरे धब्बे पनीर जैसी नरम सड़न बन जाते हैं, जिन पर पंखे जैसी सफ़ेद फफूंद और छोटे गोल दाने होते हैं।'
    action:
      en: 'Remove every mouldy tuber, then dry and cool the rest promptly. Lift affected patches separately, and keep those tubers out of the store.'
      es: 'Saque toda papa con moho; luego seque y enfríe pronto las demás. Coseche aparte los manchones afectados y no guarde esas papas.'
      pt: 'Tire toda batata mofada; depois seque e resfrie logo as outras. Colha à parte as reboleiras atingidas e não guarde essas batatas.'
      hi: 'फफूंद लगा हर आलू निकालें, फिर बाकी को जल्दी सुखाकर ठंडा करें। प्रभावित हिस्से अलग खोदें और वहाँ के आलू भंडार में न रखें।'
    lookAgain:
      en: 'Check the lot every two or three days.'
      es: 'Revise el lote cada dos o tres días.'
      pt: 'Confira o lote a cada dois ou três dias.'
      hi: 'हर दो-तीन दिन में माल देखें।'
    recovery:
      en: 'Rotting tubers are lost. It slows sharply once the rest are cool and dry.'
      es: 'Las papas podridas se pierden. Se frena mucho cuando las demás están frescas y secas.'
      pt: 'As batatas podres se perdem. A doença freia muito quando as outras ficam frescas e secas.'
      hi: 'सड़े आलू नहीं बचेंगे। बाकी के ठंडे और सूखे होते ही रोग बहुत धीमा पड़ जाता है।'
  - id: usual
    urgency: MEDIUM
answers:
  recovery: plant_lost
  yield: per_plant
  spread: soil_and_seed
  spraying:
    en: 'A spray does not save a rotted stem. If many patches appear, ask a local adviser whether a registered soil treatment would protect the rest.'
    es: 'Fumigar no salva un tallo podrido. Si salen muchos focos, pregunte a un técnico si un tratamiento de suelo registrado protegería el resto.'
    pt: 'Pulverizar não salva haste podre. Se surgirem muitos focos, pergunte a um agrônomo se um tratamento de solo registrado protegeria o resto.'
    hi: 'छिड़काव से सड़ा तना नहीं बचता। कई जगह रोग दिखे तो सलाहकार से पूछें कि मिट्टी का कोई मंज़ूर उपचार बाकी फसल बचाएगा या नहीं।'
  organic: hygiene_and_rotation
  eating: discard_rotten
  selling: sort_and_sell_soon
  seed: carried_in_seed
  storing: do_not_store
  prevention:
    en: 'Grow potatoes in the cooler season, after maize or another cereal. Bury crop remains deep, well before planting.'
    es: 'Siembre la papa en la época fresca, después de maíz u otro cereal. Entierre hondo los rastrojos mucho antes de sembrar.'
    pt: 'Plante a batata na época fresca, depois de milho ou outro cereal. Enterre fundo os restos bem antes do plantio.'
    hi: 'आलू ठंडे मौसम में, मक्का या किसी और अनाज के बाद लगाएँ। बुवाई से काफ़ी पहले फसल के अवशेष गहरे दबा दें।'
sources:
  - http://prgdb.org/prgdb4/diseases/83
