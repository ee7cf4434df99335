category: disease
prevalence: common
parts: [foliage, tuber]
stages: [sprouting, vegetative, tuber_initiation, bulking]
facts:
  always: [black_stem_base]
  usually: [scattered, wilting, yellowing, soft_wet, foul_smell]
  sometimes:
    [
      stunted,
      rolled,
      blackened,
      stem_lesions,
      stem_ring,
      poor_emergence,
      cold_wet_soil,
      humid_weather,
      waterlogged,
      hot_weather,
      follows_seed_lot,
      saved_seed,
      hollows,
      young_leaves,
    ]
  rarely: [whole_field, other_plants_hurt, insects, leaf_spots]
lookAlikes: [rhizoctonia, late_blight, bacterial_wilt, southern_blight, frost]
name:
  en: 'Blackleg'
  es: 'Pierna negra'
  pt: 'Canela-preta'
  hi: 'काला पैर रोग (ब्लैक लेग)'
aliases:
  en: ['blackleg', 'black leg', 'dickeya']
  es: ['pierna negra', 'pata negra', 'pie negro']
  pt: ['canela-preta', 'canela preta', 'talo oco']
  hi: ['काला पैर', 'ब्लैक लेग', 'काली टांग', 'kala pair']
symptoms:
  en: 'Single plants yellow and wilt, and the stem is black and slimy from the seed piece up. Tubers may rot from the stem end.'
  es: 'Plantas sueltas amarillean y se marchitan, con el tallo negro y baboso desde la semilla. Las papas pueden pudrirse por donde se unen a la planta.'
  pt: 'Plantas isoladas amarelam e murcham, com a haste preta e melada desde a semente. As batatas podem apodrecer por onde se prendem à planta.'
  hi: 'इक्का-दुक्का पौधे पीले होकर मुरझाते हैं और तना बीज से ऊपर तक काला, लिसलिसा होता है। आलू डंठल की ओर से सड़ सकते हैं।'
tell:
  en: 'a black, slimy stem base on scattered plants'
  es: 'la base del tallo negra y babosa en plantas sueltas'
  pt: 'a base da haste preta e melada em plantas isoladas'
  hi: 'इक्का-दुक्का पौधों का नीचे से काला, लिसलिसा तना'
action:
  en: 'Dig out sick plants with their tubers on a dry day this week. Bag them, and clean your tools afterwards.'
  es: 'Saque las plantas enfermas con sus papas en un día seco de esta semana. Embólselas y limpie después las herramientas.'
  pt: 'Arranque as plantas doentes com as batatas num dia seco desta semana. Ensaque tudo e limpe as ferramentas depois.'
  hi: 'इसी हफ़्ते सूखे दिन बीमार पौधे आलू समेत खोद निकालें। उन्हें बोरी में भरें और फिर औज़ार साफ़ करें।'
avoid:
  en: "Don't overwater or work among wet plants. Fungicide does not cure it."
  es: 'No riegue de más ni trabaje con las plantas mojadas. El fungicida no la cura.'
  pt: 'Não irrigue demais nem trabalhe com as plantas molhadas. Fungicida não cura.'
  hi: 'ज़्यादा पानी न दें और गीली फसल में काम न करें। फफूंदनाशी से यह ठीक नहीं होता।'
confirm:
  en: 'Pull a stem and follow the black down to the seed piece, which is usually rotten.'
  es: 'Arranque un tallo y siga lo negro hasta la semilla, que suele estar podrida.'
  pt: 'Arranque uma haste e siga o preto até a semente, que costuma estar podre.'
  hi: 'तना उखाड़कर कालेपन को बीज आलू तक देखें; वह अक्सर सड़ा मिलता है।'
lookAgain:
  en: 'Walk the rows again in five days.'
  es: 'Recorra los surcos otra vez en cinco días.'
  pt: 'Percorra as linhas de novo em cinco dias.'
  hi: 'पाँच दिन बाद कतारें फिर देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: plant_lost
  yield: per_plant
  spread: soil_and_seed
  spraying: no_spray_helps
  organic: hygiene_and_rotation
  eating: discard_rotten
  selling: sort_and_sell_soon
  seed: carried_in_seed
  storing: do_not_store
  prevention: clean_seed_and_rotation
sources:
  - 'https://sites.udel.edu/weeklycropupdate/?p=10514'
  - 'https://potatonewstoday.com/2015/06/25/us-blackleg-disease-reported-in-some-michigan-potato-fields/'
