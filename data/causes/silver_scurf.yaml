category: disease
prevalence: occasional
parts: [tuber]
stages: [maturation, harvested]
facts:
  always: [silvery]
  usually: [in_store]
  sometimes: [saved_seed, follows_seed_lot, poor_air, short_rotation]
  rarely: [soft_wet, foul_smell, sudden, insects]
lookAlikes: [black_dot, skinning, rhizoctonia]
name:
  en: 'Silver scurf'
  es: 'Sarna plateada'
  pt: 'Sarna-prateada'
  hi: 'सिल्वर स्कर्फ (चाँदी जैसे दाग़)'
aliases:
  en: ['silver scurf', 'helminthosporium']
  es: ['sarna plateada', 'costra plateada', 'mancha plateada']
  pt: ['sarna-prateada', 'sarna prateada']
  hi: ['सिल्वर स्कर्फ', 'रजत रूसी', 'चाँदी रोग', 'chandi rog']
symptoms:
  en: 'Silvery patches with a clear brown edge, only skin deep and brightest when wet. Badly marked tubers shrivel in store.'
  es: 'Manchas plateadas con borde pardo definido, solo en la piel y más brillantes al mojarlas. Las papas muy manchadas se arrugan en bodega.'
  pt: 'Manchas prateadas com borda marrom nítida, só na casca e mais brilhantes quando molhadas. Batatas muito manchadas murcham no armazém.'
  hi: 'साफ़ भूरे किनारे वाले चाँदी जैसे चकत्ते, जो सिर्फ़ छिलके पर होते हैं और भीगने पर चमकते हैं। ज़्यादा दाग़ी आलू भंडार में सिकुड़ते हैं।'
tell:
  en: 'a silver sheen on wet skin, with sound flesh beneath'
  es: 'un brillo plateado en la piel mojada, con pulpa sana debajo'
  pt: 'brilho prateado na casca molhada, com polpa sadia por baixo'
  hi: 'गीले छिलके पर चाँदी जैसी चमक, और नीचे ठीक गूदा'
action:
  en: 'Keep the tubers dry and cool, and move the marked lots on first. Clean the store and crates before the next crop.'
  es: 'Mantenga las papas secas y frescas, y saque primero los lotes manchados. Limpie la bodega y las cajas antes de la próxima cosecha.'
  pt: 'Mantenha as batatas secas e frescas, e dê saída primeiro aos lotes manchados. Limpe o armazém e as caixas antes da próxima colheita.'
  hi: 'आलू सूखे और ठंडे रखें, और दाग़ी माल पहले निकालें। अगली फसल से पहले भंडार और क्रेट साफ़ करें।'
avoid:
  en: 'Do not let tubers sweat, or keep seed beside a marked lot.'
  es: 'No deje que las papas suden ni guarde semilla junto a un lote manchado.'
  pt: 'Não deixe as batatas suarem nem guarde semente ao lado de lote manchado.'
  hi: 'आलू पर पसीना न आने दें, और दाग़ी माल के पास बीज न रखें।'
confirm:
  en: 'Wet a tuber and tilt it in the light. Tiny black dots in vague patches point to black dot instead.'
  es: 'Moje una papa y muévala a la luz. Puntitos negros en manchas difusas indican más bien punto negro.'
  pt: 'Molhe uma batata e incline na luz. Pontinhos pretos em manchas difusas indicam outra doença, a antracnose.'
  hi: 'आलू भिगोकर रोशनी में घुमाएँ। धुँधले चकत्तों में बारीक काले बिंदु हों तो वह काला बिंदु रोग है।'
lookAgain:
  en: 'Wash a sample in a week, then monthly while it is stored.'
  es: 'Lave una muestra en una semana y luego cada mes mientras esté guardada.'
  pt: 'Lave uma amostra em uma semana e depois todo mês, enquanto estiver guardada.'
  hi: 'एक हफ़्ते बाद, फिर भंडार में हर महीने कुछ आलू धोकर देखें।'
situations:
  - id: usual
    urgency: MONITOR
answers:
  recovery:
    en: 'The patches do not go, but a cold, dry store nearly stops them growing.'
    es: 'Las manchas no se van, pero en una bodega fría y seca casi no crecen.'
    pt: 'As manchas não somem, mas em armazém frio e seco quase não crescem.'
    hi: 'चकत्ते जाते नहीं, पर ठंडे, सूखे भंडार में इनका बढ़ना लगभग रुक जाता है।'
  yield: quality_not_weight
  spread: tuber_to_tuber
  spraying: not_on_tubers
  organic: hygiene_and_rotation
  eating: trim_blemish
  selling: lower_grade
  seed: carried_in_seed
  storing: cool_and_dry
  prevention:
    en: 'Plant clean seed, lift as soon as skins are set, and dry the crop fast. Store it in a clean, cool place.'
    es: 'Siembre semilla limpia, coseche apenas afirme la piel y seque rápido. Guarde en un lugar limpio y fresco.'
    pt: 'Plante semente limpa, colha assim que a pele firmar e seque rápido. Guarde em local limpo e fresco.'
    hi: 'साफ़ बीज बोएँ, छिलका पक्का होते ही खोदें और जल्दी सुखाएँ। साफ़, ठंडी जगह में रखें।'
sources:
  - https://potato-tuber-blemishes.com/Symptoms/Skin-discoloration
