category: environmental
prevalence: common
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [dry_soil]
  usually: [wilting, dry_spots, recovers_overnight]
  sometimes:
    [
      stunted,
      whole_field,
      yellowing,
      old_leaves,
      rolled,
      edge_scorch,
      scorched,
      purple,
      hot_weather,
      other_plants_hurt,
      neighbours_too,
      acid_sandy,
      few_tubers,
      most_of_crop,
    ]
  rarely: [humid_weather, waterlogged, hollows, scattered, insects, leaf_spots]
lookAlikes: [heat_stress, verticillium_wilt, bacterial_wilt, compaction, cyst_nematode]
name:
  en: 'Drought stress'
  es: 'Falta de agua'
  pt: 'Falta de água'
  hi: 'पानी की कमी'
aliases:
  en: ['drought', 'water stress', 'lack of water']
  es: ['sequía', 'falta de agua', 'estrés hídrico']
  pt: ['estiagem', 'falta de água', 'estresse hídrico']
  hi: ['पानी की कमी', 'सूखे की मार', 'pani ki kami']
symptoms:
  en: 'Leaves turn dull and dark and wilt by midday. Growth slows and the lower leaves yellow.'
  es: 'Las hojas se ponen opacas y oscuras, y se marchitan al mediodía. El crecimiento se frena y las hojas bajas amarillean.'
  pt: 'As folhas ficam opacas e escuras e murcham ao meio-dia. O crescimento para e as folhas de baixo amarelam.'
  hi: 'पत्तियाँ बेरौनक और गहरी होकर दोपहर तक मुरझा जाती हैं। बढ़वार रुकती है और नीचे की पत्तियाँ पीली पड़ती हैं।'
tell:
  en: 'soil that is dry a hand deep, and plants that revive after watering'
  es: 'tierra seca a una cuarta de hondo y plantas que reviven al regar'
  pt: 'terra seca a um palmo de fundura e plantas que reagem à rega'
  hi: 'एक बित्ता नीचे तक सूखी मिट्टी, और पानी देने पर सँभलते पौधे'
action:
  en: 'Water as soon as you can, then keep the soil evenly moist. If water is short, give it first to crops that are setting or swelling tubers.'
  es: 'Riegue cuanto antes y luego mantenga la humedad pareja. Si falta agua, désela primero a lo que está formando o engrosando papas.'
  pt: 'Irrigue assim que puder e depois mantenha a umidade uniforme. Se faltar água, priorize o que está formando ou enchendo batatas.'
  hi: 'जल्द से जल्द पानी दें, फिर नमी एक-सी रखें। पानी कम हो तो पहले उस फसल को दें जिसमें आलू बन या फूल रहे हैं।'
avoid:
  en: "Don't flood parched ground at once, which cracks tubers, or put fertiliser on dry soil."
  es: 'No inunde de golpe el suelo reseco, pues las papas se rajan, ni abone en seco.'
  pt: 'Não encharque de uma vez o solo ressecado, pois as batatas racham, nem adube no seco.'
  hi: 'सूखे खेत में एकदम बहुत पानी न भरें, आलू फटते हैं। सूखी मिट्टी में खाद न डालें।'
confirm:
  en: 'Water a few plants well. If they are still wilted next morning, cut a stem and look for disease.'
  es: 'Riegue bien unas plantas. Si amanecen marchitas, corte un tallo y busque señales de enfermedad.'
  pt: 'Regue bem algumas plantas. Se amanhecerem murchas, corte uma haste e procure sinais de doença.'
  hi: 'कुछ पौधों को अच्छा पानी दें। अगली सुबह भी मुरझाए रहें, तो तना काटकर रोग देखें।'
lookAgain:
  en: 'Check the plants and soil the morning after watering.'
  es: 'Revise plantas y suelo a la mañana siguiente del riego.'
  pt: 'Confira plantas e solo na manhã seguinte à rega.'
  hi: 'सिंचाई की अगली सुबह पौधे और मिट्टी देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: new_growth_recovers
  yield: smaller_tubers
  spread: not_catching
  spraying: no_spray_helps
  organic: same_advice
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: even_water
sources: []
