category: healthy
prevalence: occasional
parts: [foliage]
stages: [bulking, maturation]
facts:
  always: [berries]
  usually: [looks_healthy]
  sometimes: [follows_seed_lot, scattered]
  rarely: [spreading, insects, other_plants_hurt, wilting, leaf_spots]
lookAlikes: [healthy, rhizoctonia]
name:
  en: 'Potato berries'
  es: 'Frutos de la papa'
  pt: 'Frutos da batata'
  hi: 'आलू के फल (बेरी)'
aliases:
  en: ['potato berries', 'potato fruit', 'seed balls']
  es: ['bayas', 'frutos de la papa']
  pt: ['frutos da batata', 'bagas']
  hi: ['आलू के फल', 'आलू की बेरी', 'aloo ke phal']
symptoms:
  en: 'Green fruits like small tomatoes hang where the flowers were. They are normal, but poisonous.'
  es: 'Cuelgan frutos verdes, como tomatitos, donde estaban las flores. Son normales, pero venenosos.'
  pt: 'Frutos verdes, como tomatinhos, pendem onde estavam as flores. São normais, mas venenosos.'
  hi: 'फूलों की जगह छोटे टमाटर जैसे हरे फल लगते हैं। ये सामान्य हैं, पर ज़हरीले होते हैं।'
tell:
  en: 'round green fruit on the flower stalks, full of tiny seeds'
  es: 'frutos verdes y redondos en los tallos florales, llenos de semillitas'
  pt: 'frutos verdes e redondos nos cachos florais, cheios de sementinhas'
  hi: 'फूलों की डंडी पर बारीक बीजों से भरे गोल हरे फल'
action:
  en: 'Keep children and animals away from the berries, or pick them off. The crop itself needs nothing.'
  es: 'Aleje a niños y animales de los frutos, o quítelos. El cultivo no necesita nada.'
  pt: 'Mantenha crianças e animais longe dos frutos, ou retire-os. A lavoura não precisa de nada.'
  hi: 'बच्चों और पशुओं को इन फलों से दूर रखें, या फल तोड़ दें। फसल को किसी इलाज की ज़रूरत नहीं।'
avoid:
  en: 'Never eat them, raw or cooked.'
  es: 'Nunca los coma, ni crudos ni cocidos.'
  pt: 'Nunca os coma, nem crus nem cozidos.'
  hi: 'इन्हें कभी न खाएँ, न कच्चा न पकाकर।'
confirm:
  en: 'Cut one open: a berry is full of seeds, while an aerial tuber is solid.'
  es: 'Abra uno: el fruto está lleno de semillas, y una papa aérea es maciza.'
  pt: 'Abra um: o fruto é cheio de sementes, e o tubérculo aéreo é maciço.'
  hi: 'एक काटकर देखें: फल में बीज भरे होते हैं, जबकि तने पर बना आलू ठोस होता है।'
lookAgain:
  en: 'Carry on with your usual weekly walk.'
  es: 'Siga con su recorrido semanal de siempre.'
  pt: 'Siga com a vistoria semanal de sempre.'
  hi: 'हमेशा की तरह हर हफ़्ते खेत देखते रहें।'
situations:
  - id: any
    urgency: NONE
answers:
  recovery: nothing_wrong
  yield: no_loss
  spread: nothing_to_spread
  spraying: not_needed
  organic: same_advice
  eating: poisonous_parts
  selling: sell_as_usual
  seed:
    en: 'Seeds from the berries do not grow true to the variety. Plant sound tubers instead.'
    es: 'Las semillas de los frutos no dan la misma variedad. Siembre mejor papas sanas.'
    pt: 'As sementes dos frutos não dão a mesma variedade. Prefira plantar batatas sadias.'
    hi: 'इन फलों के बीज से वही किस्म नहीं उगती। बुवाई के लिए स्वस्थ आलू ही लें।'
  storing: store_as_usual
  prevention: nothing_to_prevent
sources:
  - 'https://forums.botanicalgarden.ubc.ca/threads/potato-fruit.883/'
