category: disease
prevalence: occasional
parts: [foliage, tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [stem_ring, old_leaves, yellowing]
  usually: [wilting, one_sided, short_rotation, patches, spreading, tuber_ring]
  sometimes:
    [scorched, interveinal_yellow, recurs, scattered, hot_weather, dry_soil, stunted, season_end]
  rarely:
    [
      sudden,
      stem_ooze,
      black_stem_base,
      white_mould,
      strips,
      since_emergence,
      insects,
      covered_spared,
      soft_wet,
      foul_smell,
      looks_healthy,
    ]
lookAlikes: [heat_stress, drought, senescence, nitrogen, bacterial_wilt, blackleg, cyst_nematode]
name:
  en: 'Verticillium wilt'
  es: 'Marchitez por Verticillium'
  pt: 'Murcha de Verticillium'
  hi: 'वर्टिसिलियम उकठा'
aliases:
  en: ['verticillium wilt', 'verticillium', 'early dying']
  es: ['marchitez por verticillium', 'verticilosis', 'muerte temprana', 'madurez prematura']
  pt: ['murcha de verticillium', 'murcha-de-verticílio', 'verticiliose', 'morte precoce']
  hi: ['वर्टिसिलियम उकठा', 'वर्टिसिलियम', 'वर्टिसिलियम विल्ट', 'verticillium ukatha']
symptoms:
  en: 'Leaves yellow and wilt from the bottom up, often on one side of a leaf or stem. Plants die early, with their stems still standing.'
  es: 'Las hojas amarillean y se marchitan de abajo hacia arriba, a menudo de un solo lado de la hoja o el tallo. Las plantas mueren antes de tiempo, con los tallos en pie.'
  pt: 'As folhas amarelam e murcham de baixo para cima, muitas vezes de um lado só da folha ou da haste. As plantas morrem cedo, com as hastes em pé.'
  hi: 'पत्तियाँ नीचे से ऊपर की ओर पीली होकर मुरझाती हैं, अक्सर पत्ती या तने के एक ही तरफ़। पौधे समय से पहले सूखते हैं, पर तने खड़े रहते हैं।'
tell:
  en: 'one-sided yellowing, and a brown ring in the cut stem with no ooze'
  es: 'amarilleo de un solo lado y un anillo pardo en el tallo cortado, sin líquido lechoso'
  pt: 'amarelado de um lado só e anel marrom na haste cortada, sem pus'
  hi: 'एक तरफ़ का पीलापन, और कटे तने में बिना रिसाव का भूरा छल्ला'
action:
  en: 'Keep water even, and send a few wilting stems to be tested. Mark the patches, so that you can rest that ground from potatoes.'
  es: 'Mantenga el riego parejo y mande a analizar unos tallos marchitos. Marque los manchones para descansar ese terreno de la papa.'
  pt: 'Mantenha a irrigação regular e mande analisar algumas hastes murchas. Marque as reboleiras para descansar essa área da batata.'
  hi: 'सिंचाई एक-सी रखें और कुछ मुरझाए तने जाँच के लिए भेजें। इन हिस्सों पर निशान लगाएँ, ताकि वहाँ कुछ साल आलू न लगे।'
avoid:
  en: 'Do not spend on leaf fungicides, overwater, or dig the dead stems back in.'
  es: 'No gaste en fungicidas foliares, no riegue de más ni entierre ahí los tallos muertos.'
  pt: 'Não gaste com fungicida foliar, não irrigue demais nem enterre ali as hastes mortas.'
  hi: 'पत्तियों के फफूंदनाशक पर खर्च न करें, ज़्यादा पानी न दें और सूखे तने खेत में न मिलाएँ।'
confirm:
  en: 'Cut a stem near the soil and look for a brown ring. Stand it in clear water: milky threads mean bacterial wilt, which needs action that day.'
  es: 'Corte un tallo cerca del suelo y busque un anillo pardo. Póngalo en agua clara: hilos lechosos indican marchitez bacteriana, que exige actuar ese día.'
  pt: 'Corte uma haste perto do chão e procure um anel marrom. Ponha em água limpa: fios leitosos indicam murcha-bacteriana, que exige ação no mesmo dia.'
  hi: 'तना ज़मीन के पास से काटकर भूरा छल्ला देखें। उसे साफ़ पानी में रखें: दूधिया धागे निकलें तो जीवाणु उकठा है, जिसमें उसी दिन कदम उठाना होता है।'
lookAgain:
  en: 'Look in a week to see how far the patches have grown.'
  es: 'Revise en una semana cuánto crecieron los manchones.'
  pt: 'Olhe em uma semana quanto as reboleiras cresceram.'
  hi: 'एक हफ़्ते बाद देखें कि प्रभावित हिस्से कितने बढ़े।'
situations:
  - id: tubers
    part: tuber
    urgency: MEDIUM
    symptoms:
      en: 'A thin, dry, light brown ring shows in firm flesh near the stem end.'
      es: 'Se ve un anillo fino, seco y pardo claro en la pulpa firme, cerca del ombligo.'
      pt: 'Aparece um anel fino, seco e marrom-claro na polpa firme, perto do umbigo.'
      hi: 'डंठल वाले सिरे के पास सख़्त गूदे में पतला, सूखा, हल्का भूरा छल्ला दिखता है।'
    action:
      en: 'Have a few tubers tested, and keep this lot out of your seed. More serious diseases also stain this ring.'
      es: 'Mande a analizar unas papas y no use este lote como semilla. Hay enfermedades más graves que también manchan ese anillo.'
      pt: 'Mande analisar algumas batatas e não use este lote como semente. Doenças mais graves também mancham esse anel.'
      hi: 'कुछ आलुओं की जाँच कराएँ और यह माल बीज में न रखें। ज़्यादा गंभीर रोगों में भी ऐसा छल्ला बनता है।'
    confirm:
      en: 'Squeeze a cut half. If anything milky or cheesy comes from the ring, move nothing and call your plant-health authority.'
      es: 'Apriete una mitad. Si del anillo sale algo lechoso o como queso, no mueva nada y llame a sanidad vegetal.'
      pt: 'Aperte uma metade. Se do anel sair algo leitoso ou como queijo, não transporte nada e chame a defesa agropecuária.'
      hi: 'कटा आलू दबाएँ। छल्ले से दूधिया या पनीर जैसा कुछ निकले तो माल कहीं न भेजें और पौध संरक्षण विभाग को बताएँ।'
    lookAgain:
      en: 'Cut another sample before you sell.'
      es: 'Corte otra muestra antes de vender.'
      pt: 'Corte outra amostra antes de vender.'
      hi: 'बेचने से पहले फिर कुछ आलू काटकर देखें।'
    recovery:
      en: 'The stain stays, but it does not rot the tuber.'
      es: 'La mancha queda, pero no pudre la papa.'
      pt: 'A mancha fica, mas não apodrece a batata.'
      hi: 'दाग़ रहेगा, पर इससे आलू सड़ता नहीं।'
  - id: usual
    urgency: MEDIUM
answers:
  recovery:
    en: 'Wilted stems do not recover. Even watering can slow the decline and give the tubers more time.'
    es: 'Los tallos marchitos no se recuperan. Un riego parejo puede frenar el deterioro y dar más tiempo a las papas.'
    pt: 'Hastes murchas não se recuperam. Irrigação regular pode frear a piora e dar mais tempo às batatas.'
    hi: 'मुरझाए तने ठीक नहीं होते। एक-सी सिंचाई से सूखना धीमा हो सकता है और कंदों को और समय मिलता है।'
  yield: smaller_tubers
  spread: soil_and_seed
  spraying: no_spray_helps
  organic: hygiene_and_rotation
  eating: trim_blemish
  selling: cut_a_sample
  seed: carried_in_seed
  storing: store_as_usual
  prevention:
    en: 'Leave four years or more between potato crops, with cereals or green manures between. Use certified seed of a tolerant variety, and test the soil for nematodes too.'
    es: 'Deje cuatro años o más entre siembras de papa, con cereales o abonos verdes. Use semilla certificada de una variedad tolerante y analice también los nematodos del suelo.'
    pt: 'Deixe quatro anos ou mais entre plantios de batata, com cereais ou adubação verde. Use semente certificada de variedade tolerante e analise também os nematoides do solo.'
    hi: 'आलू की फसलों में चार साल या ज़्यादा का अंतर रखें, बीच में अनाज या हरी खाद लें। रोग सहने वाली किस्म का प्रमाणित बीज लें, और मिट्टी में सूत्रकृमि भी जँचवाएँ।'
sources: []
