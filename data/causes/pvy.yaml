category: disease
prevalence: common
parts: [foliage, tuber]
stages: [vegetative, tuber_initiation, bulking, harvested]
facts:
  always: [mosaic]
  usually: [scattered, saved_seed, skin_rings]
  sometimes:
    [
      dark_streaks,
      cupped,
      stunted,
      yellowing,
      young_leaves,
      since_emergence,
      follows_seed_lot,
      soft_colonies,
      spreading,
    ]
  rarely:
    [
      sudden,
      new_growth_clean,
      other_plants_hurt,
      strips,
      follows_ground,
      covered_spared,
      white_mould,
      recovers_overnight,
      soft_wet,
    ]
lookAlikes: [plrv, herbicide_hormonal, manganese, tswv, frost]
name:
  en: 'Potato virus Y (mosaic)'
  es: 'Virus Y de la papa (mosaico)'
  pt: 'Vírus Y da batata (mosaico)'
  hi: 'आलू वायरस Y (मोज़ेक)'
aliases:
  en: ['potato virus y', 'pvy', 'virus y', 'mosaic virus', 'rugose mosaic', 'virus']
  es:
    [
      'virus y de la papa',
      'pvy',
      'virus del mosaico',
      'mosaico severo',
      'mosaico rugoso',
      'virosis',
    ]
  pt: ['vírus y da batata', 'pvy', 'vírus do mosaico', 'mosaico rugoso', 'virose']
  hi: ['आलू वायरस y', 'मोज़ेक रोग', 'मोजेक रोग', 'मोज़ेक वायरस', 'mosaic rog', 'chitkabra rog', 'वायरस']
symptoms:
  en: 'Leaves are mottled light and dark green, often crinkled, on scattered smaller plants. Some get dark streaks on the veins and drop their leaves.'
  es: 'Hojas moteadas de verde claro y oscuro, a menudo arrugadas, en plantas sueltas más chicas. Algunas tienen rayas oscuras en las venas y pierden hojas.'
  pt: 'Folhas mosqueadas de verde claro e escuro, muitas vezes enrugadas, em plantas isoladas e menores. Algumas têm riscas escuras nas nervuras e perdem folhas.'
  hi: 'इक्का-दुक्का छोटे पौधों की पत्तियाँ हल्की-गहरी हरी चितकबरी और अक्सर सिकुड़ी होती हैं। कुछ में नसों पर काली धारियाँ पड़ती हैं और पत्तियाँ गिरती हैं।'
tell:
  en: 'light and dark green mottle on single plants among sound ones'
  es: 'moteado verde claro y oscuro en plantas sueltas entre otras sanas'
  pt: 'mosqueado verde claro e escuro em plantas isoladas no meio das sadias'
  hi: 'स्वस्थ पौधों के बीच इक्का-दुक्का पौधों पर हल्का-गहरा हरा चितकबरापन'
action:
  en: 'If only a few plants are mottled, pull them with their tubers. Carry them out in a bag, and plan on certified seed next season.'
  es: 'Si son pocas las plantas moteadas, arránquelas con sus papas. Sáquelas en una bolsa y prevea semilla certificada para la próxima siembra.'
  pt: 'Se são poucas as plantas mosqueadas, arranque com as batatas. Leve para fora num saco e planeje semente certificada para a próxima safra.'
  hi: 'थोड़े ही पौधे चितकबरे हों तो उन्हें कंदों समेत उखाड़ दें। बोरी में भरकर बाहर ले जाएँ, और अगली बार प्रमाणित बीज लें।'
avoid:
  en: 'Do not keep seed from this crop, or pay for a "virus cure". Insecticide does little to stop it.'
  es: 'No guarde semilla de este cultivo ni pague por una "cura de virus". El insecticida lo frena poco.'
  pt: 'Não guarde semente desta lavoura nem pague por "cura de vírus". Inseticida segura pouco.'
  hi: 'इस फसल से बीज न रखें, और "वायरस की दवा" पर पैसा न लगाएँ। कीटनाशक से यह ख़ास नहीं रुकता।'
confirm:
  en: 'Shade the plant with your body: mottle shows best out of the sun. A test strip or laboratory can name the virus.'
  es: 'Haga sombra a la planta: el moteado se ve mejor sin sol. Una tira de prueba o un laboratorio puede identificar el virus.'
  pt: 'Faça sombra na planta: o mosqueado aparece melhor sem sol. Uma fita de teste ou um laboratório identifica o vírus.'
  hi: 'पौधे पर अपनी छाया करें: चितकबरापन छाँव में साफ़ दिखता है। जाँच पट्टी या प्रयोगशाला से वायरस की पहचान होती है।'
lookAgain:
  en: 'Walk the rows every week for newly mottled plants.'
  es: 'Recorra los surcos cada semana buscando nuevas plantas moteadas.'
  pt: 'Percorra as linhas toda semana atrás de novas plantas mosqueadas.'
  hi: 'हर हफ़्ते कतारों में घूमकर नए चितकबरे पौधे खोजें।'
situations:
  - id: seed_tubers
    part: tuber
    given: [seed_crop]
    urgency: URGENT
    symptoms: &tuberSymptoms
      en: 'Raised brown rings or arcs on the skin, which later sink. The flesh beneath is mostly sound.'
      es: 'Anillos o arcos pardos y levantados en la piel, que luego se hunden. La pulpa de abajo está casi sana.'
      pt: 'Anéis ou arcos marrons e altos na casca, que depois afundam. A polpa por baixo fica quase sadia.'
      hi: 'छिलके पर उभरे भूरे छल्ले या आधे घेरे, जो बाद में धँस जाते हैं। नीचे का गूदा ज़्यादातर ठीक रहता है।'
    action: &tuberAction
      en: 'Grade out ringed tubers and hold this lot back from planting. Unmarked ones can carry it too, so have any seed tested.'
      es: 'Separe las papas con anillos y no siembre este lote. Las que no tienen marcas también pueden llevarlo; mande a analizar la semilla.'
      pt: 'Separe as batatas com anéis e não plante este lote. As sem marca também podem ter o vírus; mande analisar a semente.'
      hi: 'छल्ले वाले आलू छाँटें और इस माल को बोने से रोकें। बेदाग़ आलू में भी वायरस हो सकता है, इसलिए बीज की जाँच कराएँ।'
    confirm: &tuberConfirm
      en: 'Cut through a ring: it is only skin deep. A laboratory can name the virus.'
      es: 'Corte por un anillo: es solo superficial. Un laboratorio puede identificar el virus.'
      pt: 'Corte num anel: ele é só superficial. Um laboratório identifica o vírus.'
      hi: 'छल्ले पर से काटें: वह ऊपर-ऊपर ही होता है। प्रयोगशाला वायरस की पहचान कर सकती है।'
    lookAgain: &tuberLookAgain
      en: 'Check again before selling: more rings can appear in store.'
      es: 'Revise otra vez antes de vender: en bodega pueden salir más anillos.'
      pt: 'Confira de novo antes de vender: podem surgir mais anéis no armazém.'
      hi: 'बेचने से पहले फिर देखें: भंडार में और छल्ले उभर सकते हैं।'
  - id: tubers
    part: tuber
    urgency: MEDIUM
    symptoms: *tuberSymptoms
    action: *tuberAction
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
  - id: seed_crop
    given: [seed_crop]
    urgency: URGENT
    action:
      en: 'Pull and bag every mottled plant today, with all its tubers. Tell your certifier, and ask about testing and ending the tops early.'
      es: 'Arranque y embolse hoy toda planta moteada, con todas sus papas. Avise al inspector y consulte por un análisis y por cortar antes el follaje.'
      pt: 'Arranque e ensaque hoje toda planta mosqueada, com todas as batatas. Avise a certificadora e pergunte sobre análise e dessecação antecipada.'
      hi: 'हर चितकबरा पौधा आज ही सारे कंदों समेत उखाड़कर बोरी में भरें। प्रमाणन संस्था को बताएँ, और जाँच व बेल जल्दी काटने के बारे में पूछें।'
  - id: usual
    urgency: MEDIUM
answers:
  recovery:
    en: 'An infected plant stays infected, and so do its tubers. It usually lives on and gives a smaller crop.'
    es: 'Una planta infectada sigue así, igual que sus papas. Por lo general sobrevive y rinde menos.'
    pt: 'Planta infectada continua infectada, assim como suas batatas. Em geral sobrevive e produz menos.'
    hi: 'संक्रमित पौधे और उसके कंदों में वायरस बना रहता है। पौधा अक्सर ज़िंदा रहता है, पर उपज कम देता है।'
  yield: per_plant
  spread: insects_and_seed
  spraying:
    en: 'No spray cures it, and passing aphids infect a plant in seconds, before insecticide can act. Seed growers can ask an adviser about protective oils.'
    es: 'Ningún producto lo cura, y los pulgones de paso infectan en segundos, antes de que actúe el insecticida. Si produce semilla, consulte por aceites protectores.'
    pt: 'Nenhum produto cura, e pulgões de passagem infectam em segundos, antes de o inseticida agir. Se você produz semente, consulte sobre óleos protetores.'
    hi: 'कोई दवा इसे ठीक नहीं करती, और उड़ते माहू कीटनाशक के असर से पहले ही पलों में रोग दे जाते हैं। बीज उगाने वाले किसान बचाव के तेल के बारे में सलाहकार से पूछें।'
  organic: hygiene_and_rotation
  eating: trim_blemish
  selling: lower_grade
  seed: carried_in_seed
  storing: store_as_usual
  prevention:
    en: 'Plant certified seed, of a resistant variety if you can. Clear self-sown potatoes, and keep seed plots away from other potato crops.'
    es: 'Siembre semilla certificada, de variedad resistente si puede. Elimine papas voluntarias y aleje el semillero de otros cultivos de papa.'
    pt: 'Plante semente certificada, de variedade resistente se puder. Elimine batatas voluntárias e afaste o campo de semente de outras lavouras de batata.'
    hi: 'प्रमाणित बीज बोएँ, हो सके तो रोगरोधी किस्म का। अपने आप उगे आलू हटाएँ, और बीज का खेत दूसरे आलू के खेतों से दूर रखें।'
sources:
  - https://potatoes.decisionaid.systems/articles/potato_virus_y
