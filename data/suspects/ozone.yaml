category: environmental
prevalence: rare
parts: [foliage]
stages: [tuber_initiation, bulking, maturation]
facts:
  always: [pepper_flecks, leaf_spots]
  usually: [smog, hot_weather, whole_field, neighbours_too, old_leaves]
  sometimes: [bronzed, yellowing, sudden, follows_seed_lot, other_plants_hurt, new_growth_clean]
  rarely: [insects, field_edge, strips, scattered, strong_wind, young_leaves]
lookAlikes: [early_blight, herbicide_contact, manganese, magnesium]
name:
  en: 'Ozone injury'
  es: 'Daño por ozono'
  pt: 'Dano por ozônio'
  hi: 'ओज़ोन से नुकसान'
aliases:
  en: ['ozone', 'ozone injury', 'air pollution injury', 'speckle leaf']
  es: ['ozono', 'daño por ozono']
  pt: ['ozônio', 'dano por ozônio']
  hi: ['ओज़ोन', 'ओजोन', 'प्रदूषण से नुकसान', 'pradushan se nuksan']
symptoms:
  en: 'Full-grown leaves are peppered with fine dark flecks, mostly underneath, after hot, hazy, still days.'
  es: 'Las hojas adultas se llenan de puntitos oscuros, sobre todo por debajo, tras días calurosos, brumosos y sin viento.'
  pt: 'As folhas adultas ficam com pontinhos escuros, sobretudo por baixo, após dias quentes, enevoados e sem vento.'
  hi: 'गर्म, धुंध भरे और बिना हवा के दिनों के बाद बड़ी पत्तियों पर, ज़्यादातर नीचे, बारीक काली चित्तियाँ पड़ती हैं।'
tell:
  en: 'fine peppering under the leaves that never grows into ringed spots'
  es: 'punteado fino bajo las hojas que nunca forma manchas con anillos'
  pt: 'pontilhado fino sob as folhas que nunca vira mancha com anéis'
  hi: 'पत्तियों के नीचे बारीक चित्तियाँ, जो छल्लेदार धब्बे नहीं बनतीं'
action:
  en: 'Carry on with your usual care; there is nothing to treat. Note which varieties suffer least.'
  es: 'Siga con los cuidados de siempre; no hay nada que tratar. Anote qué variedades sufren menos.'
  pt: 'Siga com os cuidados de sempre; não há o que tratar. Anote quais variedades sofrem menos.'
  hi: 'रोज़ की देखभाल जारी रखें; इलाज की ज़रूरत नहीं। याद रखें किस किस्म पर असर कम है।'
avoid:
  en: "Don't add a fungicide for these flecks."
  es: 'No agregue fungicida por estos puntitos.'
  pt: 'Não acrescente fungicida por causa desses pontinhos.'
  hi: 'इन चित्तियों के लिए अलग से फफूंदनाशी न डालें।'
confirm:
  en: 'Check local air-quality reports, and ask whether other farms have it.'
  es: 'Consulte los reportes de calidad del aire y pregunte si otras fincas lo tienen.'
  pt: 'Consulte os boletins de qualidade do ar e pergunte se outras lavouras têm o mesmo.'
  hi: 'इलाके की वायु गुणवत्ता की खबर देखें और दूसरे किसानों से पूछें।'
lookAgain:
  en: 'In five days, check that the flecks have not grown.'
  es: 'En cinco días, compruebe que los puntitos no hayan crecido.'
  pt: 'Em cinco dias, confira se os pontinhos não cresceram.'
  hi: 'पाँच दिन बाद देखें कि चित्तियाँ बढ़ी तो नहीं।'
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
sources:
  - 'http://www.ontario.ca/page/air-pollution-injury-potatoes'
