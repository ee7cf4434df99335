category: pest
prevalence: common
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [insects]
  usually: [holes]
  sometimes:
    [spreading, field_edge, scattered, patches, other_plants_hurt, young_leaves, neighbours_too]
  rarely: [since_emergence, strips]
lookAlikes: [colorado_beetle, flea_beetle, tuber_moth, slugs_grubs, ladybird]
name:
  en: 'Another insect'
  es: 'Otro insecto'
  pt: 'Outro inseto'
  hi: 'कोई और कीट'
aliases:
  en: ['grasshopper', 'caterpillar', 'armyworm', 'blister beetle', 'epilachna', 'whitefly']
  es: ['saltamontes', 'chapulín', 'oruga', 'diabrótica', 'mosca blanca']
  pt: ['gafanhoto', 'vaquinha', 'lagarta-militar', 'mosca-branca']
  hi: ['टिड्डा', 'हड्डा बीटल', 'सफ़ेद मक्खी', 'तंबाकू की इल्ली', 'tidda', 'hadda beetle', 'safed makkhi']
symptoms:
  en: 'It may be an insect that this app cannot name, such as a grasshopper, caterpillar or beetle. Many are only visiting.'
  es: 'Puede ser un insecto que esta app no identifica, como un saltamontes, una oruga o un escarabajo. Muchos solo están de paso.'
  pt: 'Pode ser um inseto que este app não identifica, como gafanhoto, lagarta ou besouro. Muitos estão só de passagem.'
  hi: 'यह कोई ऐसा कीट हो सकता है जिसे यह ऐप नहीं पहचानता, जैसे टिड्डा, इल्ली या भृंग। कई कीट बस आते-जाते हैं।'
tell:
  en: 'an insect unlike the usual potato pests, and whether it is really feeding'
  es: 'un insecto distinto de las plagas usuales de la papa, y si de verdad come'
  pt: 'um inseto diferente das pragas comuns da batata, e se ele está mesmo comendo'
  hi: 'आलू के आम कीटों से अलग कोई कीट, और क्या वह सच में खा रहा है'
action:
  en: 'Check 20 plants for the insect and for fresh damage. If there are many, show one in a jar to a local adviser.'
  es: 'Revise 20 plantas en busca del insecto y de daño reciente. Si hay muchos, lleve uno en un frasco a un técnico local.'
  pt: 'Examine 20 plantas à procura do inseto e de dano recente. Se houver muitos, leve um num pote a um técnico local.'
  hi: '20 पौधों पर कीट और ताज़ा नुकसान देखें। कीट ज़्यादा हों तो एक को शीशी में रखकर कृषि सलाहकार को दिखाएँ।'
avoid:
  en: "Don't spray an insect that you have not identified. Wear gloves, as some blister the skin."
  es: 'No fumigue un insecto sin identificarlo. Use guantes, pues algunos ampollan la piel.'
  pt: 'Não pulverize um inseto sem identificá-lo. Use luvas, pois alguns queimam a pele.'
  hi: 'बिना पहचाने कीट पर दवा न छिड़कें। दस्ताने पहनें, कुछ कीटों से त्वचा पर फफोले पड़ते हैं।'
confirm:
  en: 'Keep one overnight in a jar with a clean leaf, and see whether it feeds.'
  es: 'Deje uno toda la noche en un frasco con una hoja sana y vea si come.'
  pt: 'Deixe um durante a noite num pote com uma folha sadia e veja se ele come.'
  hi: 'एक कीट को साबुत पत्ती के साथ रात भर शीशी में रखें और देखें कि वह खाता है या नहीं।'
lookAgain:
  en: 'Check the same plants in three days.'
  es: 'Revise las mismas plantas en tres días.'
  pt: 'Confira as mesmas plantas em três dias.'
  hi: 'तीन दिन बाद वही पौधे फिर देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: new_growth_recovers
  yield: depends_on_leaf_loss
  spread: pest_moves
  spraying: count_first
  organic: pick_and_predators
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: scout_weekly
sources: []
