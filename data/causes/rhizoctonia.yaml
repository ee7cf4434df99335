category: disease
prevalence: common
parts: [foliage, tuber]
stages: [sprouting, vegetative, tuber_initiation, bulking, maturation, harvested]
facts:
  always: [stem_cankers, black_specks]
  usually: [cold_wet_soil]
  sometimes:
    [
      poor_emergence,
      stunted,
      aerial_tubers,
      rolled,
      purple,
      young_leaves,
      scattered,
      patches,
      since_emergence,
      saved_seed,
      short_rotation,
      follows_seed_lot,
      knobs,
      cracks,
    ]
  rarely:
    [sudden, other_plants_hurt, insects, leaf_spots, soft_wet, foul_smell, whole_field, strips]
lookAlikes: [blackleg, plrv, herbicide_carryover, zebra_chip, common_scab, black_dot]
name:
  en: 'Rhizoctonia (black scurf)'
  es: 'Rizoctonia (costra negra)'
  pt: 'Rizoctoniose (crosta-preta)'
  hi: 'राइज़ोक्टोनिया (काली रूसी)'
aliases:
  en: ['rhizoctonia', 'black scurf', 'stem canker']
  es: ['rizoctonia', 'rizoctoniasis', 'costra negra', 'sarna negra']
  pt: ['rizoctônia', 'rizoctoniose', 'crosta-preta', 'crosta preta', 'mancha-asfalto']
  hi: ['राइज़ोक्टोनिया', 'काली रूसी', 'काली पपड़ी', 'ब्लैक स्कर्फ', 'kali rusi', 'kali papdi']
symptoms:
  en: 'Dry red-brown wounds on sprouts and underground stems leave gaps and weak plants. Tops may roll, and small tubers may form above ground.'
  es: 'Llagas secas pardo rojizas en brotes y tallos bajo tierra dejan fallas y plantas débiles. Las puntas pueden enrollarse y salir papitas aéreas.'
  pt: 'Feridas secas marrom-avermelhadas nos brotos e hastes sob a terra deixam falhas e plantas fracas. Os ponteiros podem enrolar e surgir batatinhas aéreas.'
  hi: 'अंकुरों और ज़मीन के अंदर के तनों पर सूखे लाल-भूरे घाव, जिनसे जगहें खाली और पौधे कमज़ोर रहते हैं। ऊपर की पत्तियाँ मुड़ सकती हैं और तने पर छोटे आलू बन सकते हैं।'
tell:
  en: 'dry brown wounds on underground stems, or black crusts on tubers that do not wash off'
  es: 'llagas pardas y secas en tallos bajo tierra, o costras negras en la papa que no salen al lavar'
  pt: 'feridas marrons e secas nas hastes sob a terra, ou crostas pretas na batata que não saem ao lavar'
  hi: 'ज़मीन के अंदर तने पर सूखे भूरे घाव, या आलू पर काली पपड़ी जो धोने से न छूटे'
action:
  en: 'Keep the crop growing evenly: there is no cure this season. Lift as soon as the skins are set, before black crusts build up.'
  es: 'Mantenga el cultivo creciendo parejo: en esta campaña no hay cura. Coseche apenas afirme la piel, antes de que aumenten las costras.'
  pt: 'Mantenha a lavoura crescendo por igual: nesta safra não há cura. Colha assim que a pele firmar, antes que as crostas aumentem.'
  hi: 'फसल की बढ़वार ठीक रखें: इस मौसम में इसका इलाज नहीं है। छिलका पक्का होते ही खोद लें, ताकि काली पपड़ी न बढ़े।'
avoid:
  en: 'Do not spray the leaves for it, leave ripe tubers in the ground, or plant crusted seed.'
  es: 'No fumigue las hojas por esto, no deje papa madura en el suelo ni siembre semilla con costras.'
  pt: 'Não pulverize as folhas por causa disso, não deixe batata madura na terra nem plante semente com crostas.'
  hi: 'इसके लिए पत्तियों पर छिड़काव न करें, पके आलू ज़मीन में न छोड़ें और पपड़ी वाला बीज न बोएँ।'
confirm:
  en: 'Dig and rinse a weak plant. The wounds are dry and sunken, not black and slimy.'
  es: 'Saque y lave una planta débil. Las llagas son secas y hundidas, no negras y babosas.'
  pt: 'Arranque e lave uma planta fraca. As feridas são secas e fundas, não pretas e gosmentas.'
  hi: 'एक कमज़ोर पौधा खोदकर धोएँ। घाव सूखे और धँसे होते हैं, काले और लिसलिसे नहीं।'
lookAgain:
  en: 'Count gaps and weak plants in a week, and wash a few tubers before harvest.'
  es: 'Cuente fallas y plantas débiles en una semana, y lave unas papas antes de cosechar.'
  pt: 'Conte falhas e plantas fracas em uma semana, e lave algumas batatas antes da colheita.'
  hi: 'एक हफ़्ते बाद खाली जगहें और कमज़ोर पौधे गिनें, और खुदाई से पहले कुछ आलू धोकर देखें।'
situations:
  - id: tubers
    part: tuber
    urgency: MONITOR
    symptoms:
      en: 'Hard black lumps sit on the skin like soil that will not wash off. The flesh beneath is sound.'
      es: 'Hay costras negras y duras en la piel, como tierra que no sale al lavar. La pulpa de abajo está sana.'
      pt: 'Há crostas pretas e duras na casca, como terra que não sai ao lavar. A polpa por baixo está sadia.'
      hi: 'छिलके पर सख़्त काले दाने, जैसे मिट्टी जो धोने से न छूटे। नीचे का गूदा ठीक रहता है।'
    action:
      en: 'Lift the rest once skins are set, and keep crusted tubers out of seed.'
      es: 'Coseche el resto apenas afirme la piel; no deje papa con costras para semilla.'
      pt: 'Colha o resto quando a pele firmar; não use batata com crosta como semente.'
      hi: 'छिलका पक्का होते ही बाकी खोद लें। पपड़ी वाले आलू बीज में न रखें।'
    confirm:
      en: 'Wash a tuber, then scrape a lump with your nail: it comes away and leaves whole skin.'
      es: 'Lave una papa y raspe una costra con la uña: sale y deja la piel entera.'
      pt: 'Lave uma batata e raspe a crosta com a unha: ela sai e deixa a casca inteira.'
      hi: 'आलू धोकर एक दाना नाखून से खुरचें: वह निकल जाता है और छिलका साबुत रहता है।'
    lookAgain:
      en: 'Wash a sample before you sell or plant.'
      es: 'Lave una muestra antes de vender o sembrar.'
      pt: 'Lave uma amostra antes de vender ou plantar.'
      hi: 'बेचने या बोने से पहले कुछ आलू धोकर देखें।'
    recovery:
      en: 'The crusts stay, but they do not rot the tuber and hardly grow in store.'
      es: 'Las costras quedan, pero no pudren la papa y casi no crecen en bodega.'
      pt: 'As crostas ficam, mas não apodrecem a batata e quase não crescem no armazém.'
      hi: 'पपड़ी रहेगी, पर इससे आलू सड़ता नहीं और भंडार में यह ख़ास बढ़ती नहीं।'
  - id: usual
    urgency: MONITOR
answers:
  recovery:
    en: 'Most plants send up new shoots and grow on, though late. Expect more small and odd-shaped tubers.'
    es: 'Casi todas echan brotes nuevos y siguen, aunque atrasadas. Espere más papa chica y deforme.'
    pt: 'Quase todas soltam brotos novos e seguem, mas atrasadas. Espere mais batata miúda e deformada.'
    hi: 'ज़्यादातर पौधे नए कल्ले निकालकर बढ़ जाते हैं, पर देर से। छोटे और बेडौल आलू ज़्यादा निकलेंगे।'
  yield: quality_not_weight
  spread: soil_and_seed
  spraying:
    en: 'Leaf sprays do not reach it. Only a seed or furrow treatment at planting helps, so ask a local adviser before next season.'
    es: 'Las aplicaciones al follaje no le llegan. Solo ayuda tratar la semilla o el surco al sembrar; consulte a un técnico antes de la próxima campaña.'
    pt: 'Pulverizar as folhas não alcança o fungo. Só ajuda tratar a semente ou o sulco no plantio; consulte um agrônomo antes da próxima safra.'
    hi: 'पत्तियों का छिड़काव इस तक नहीं पहुँचता। बुवाई के समय बीज या कूँड़ का उपचार ही काम आता है; अगली फसल से पहले सलाहकार से पूछें।'
  organic: hygiene_and_rotation
  eating: trim_blemish
  selling: lower_grade
  seed: carried_in_seed
  storing: store_as_usual
  prevention:
    en: 'Plant clean, sprouted seed, not too deep, in warm soil so that it comes up fast. Leave three years between potato crops.'
    es: 'Siembre semilla limpia y brotada, no muy honda, en suelo tibio para que nazca rápido. Deje tres años entre siembras de papa.'
    pt: 'Plante semente limpa e brotada, não muito funda, em solo morno para nascer rápido. Deixe três anos entre plantios de batata.'
    hi: 'साफ़, अंकुरित बीज बहुत गहरा न बोएँ, और ठंडी-गीली मिट्टी से बचें ताकि जमाव जल्दी हो। आलू की फसलों में तीन साल का अंतर रखें।'
sources:
  - https://gardening.usask.ca/articles-and-lists/articles-diseases/disease-rhizoctonia.php
