category: environmental
prevalence: occasional
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [strong_wind]
  usually: [bronzed, sudden, scorched, young_leaves, new_growth_clean, field_edge, covered_spared]
  sometimes:
    [
      torn,
      edge_scorch,
      leaf_spots,
      stiff_leaves,
      other_plants_hurt,
      neighbours_too,
      dry_soil,
      whole_field,
    ]
  rarely: [spreading, insects, hollows, scattered, since_emergence]
lookAlikes: [frost, herbicide_contact, heat_stress, hail, potassium]
name:
  en: 'Wind damage'
  es: 'Daño por viento'
  pt: 'Dano por vento'
  hi: 'तेज़ हवा से नुकसान'
aliases:
  en: ['wind damage', 'wind burn', 'windburn']
  es: ['daño por viento', 'quemado por viento']
  pt: ['dano por vento', 'queima por vento']
  hi: ['हवा से नुकसान', 'आँधी से नुकसान', 'aandhi se nuksan', 'hawa se nuksan']
symptoms:
  en: 'Exposed leaves turn bronze, shiny or leathery and tatter, a day or two after a gale.'
  es: 'Las hojas expuestas se ponen bronceadas, brillosas o correosas y se rasgan, uno o dos días después de un ventarrón.'
  pt: 'As folhas expostas ficam bronzeadas, lustrosas ou ressecadas e rasgam, um ou dois dias após uma ventania.'
  hi: 'आँधी के एक-दो दिन बाद खुली पत्तियाँ ताँबई, चमकीली या चमड़े जैसी होकर फट जाती हैं।'
tell:
  en: 'dry, bronze scuffing on the windward side that does not spread'
  es: 'roces secos y bronceados del lado del viento, que no avanzan'
  pt: 'marcas secas e bronzeadas do lado do vento, que não avançam'
  hi: 'हवा वाली तरफ़ सूखी, ताँबई रगड़, जो फैलती नहीं'
action:
  en: 'Keep the soil moist and let the crop grow out of it. Cover any tubers that the wind has bared.'
  es: 'Mantenga el suelo húmedo y deje que el cultivo se reponga. Tape las papas que el viento haya destapado.'
  pt: 'Mantenha o solo úmido e deixe a lavoura se refazer. Cubra as batatas que o vento descobriu.'
  hi: 'नमी बनाए रखें और फसल को सँभलने दें। हवा से खुल गए आलुओं पर मिट्टी चढ़ाएँ।'
avoid:
  en: "Don't buy a spray for it, or use weedkiller on the battered crop."
  es: 'No compre productos para esto ni aplique herbicida al cultivo maltratado.'
  pt: 'Não compre produto para isso nem aplique herbicida na lavoura castigada.'
  hi: 'इसके लिए दवा न खरीदें और चोट खाई फसल पर खरपतवारनाशी न डालें।'
confirm:
  en: 'Compare with plants in the lee of a hedge or wall, which should be sound.'
  es: 'Compare con plantas al abrigo de un cerco o muro, que deberían estar sanas.'
  pt: 'Compare com plantas abrigadas por cerca viva ou muro, que devem estar sadias.'
  hi: 'बाड़ या दीवार की ओट वाले पौधों से मिलाएँ; वे ठीक होने चाहिए।'
lookAgain:
  en: 'In three days, check that the marks have not grown.'
  es: 'En tres días, compruebe que las marcas no hayan crecido.'
  pt: 'Em três dias, confira se as marcas não cresceram.'
  hi: 'तीन दिन बाद देखें कि निशान बढ़े तो नहीं।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: new_growth_recovers
  yield: small_loss
  spread: not_catching
  spraying: no_spray_helps
  organic: same_advice
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: weather_event
sources: []
