category: disease
prevalence: occasional
parts: [tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [powdery_pustules]
  usually: [corky_scabs, cold_wet_soil, humid_weather]
  sometimes:
    [waterlogged, hollows, recurs, short_rotation, saved_seed, follows_seed_lot, root_cysts, knobs]
  rarely: [dry_soil, hot_weather, soft_wet, insects, sudden]
lookAlikes: [common_scab, wart, swollen_lenticels, rhizoctonia]
name:
  en: 'Powdery scab'
  es: 'Roña (sarna polvorienta)'
  pt: 'Sarna pulverulenta'
  hi: 'चूर्णी स्कैब'
aliases:
  en: ['powdery scab', 'spongospora']
  es: ['sarna polvorienta', 'sarna polvosa', 'roña polvosa', 'camanduleo']
  pt: ['sarna pulverulenta', 'espongóspora']
  hi: ['चूर्णी स्कैब', 'चूर्णी खुरंड', 'churni scab']
symptoms:
  en: 'Small round blisters burst into brown dust and leave pits with a papery rim. Roots may carry small galls.'
  es: 'Ampollitas redondas revientan en polvo café y dejan hoyitos con borde como papel. Las raíces pueden tener agallas.'
  pt: 'Bolhinhas redondas estouram em pó marrom e deixam covinhas de borda fina como papel. As raízes podem ter galhas.'
  hi: 'छोटे गोल फफोले फूटकर भूरा चूरा छोड़ते हैं और कागज़ी किनारे वाले गड्ढे बनते हैं। जड़ों पर छोटी गाँठें हो सकती हैं।'
tell:
  en: 'brown dust in round pits with a papery rim'
  es: 'polvo café en hoyitos redondos con borde como papel'
  pt: 'pó marrom em covinhas redondas de borda fina'
  hi: 'कागज़ी किनारे वाले गोल गड्ढों में भूरा चूरा'
action:
  en: 'Sort out the scabbed tubers and keep the rest dry. Rest this ground from potatoes for as many years as you can.'
  es: 'Aparte las papas con roña y mantenga seco el resto. Deje este terreno sin papa todos los años que pueda.'
  pt: 'Separe as batatas com sarna e mantenha o resto seco. Deixe esta área sem batata pelo maior número de anos possível.'
  hi: 'पपड़ी वाले आलू छाँटें और बाकी सूखे रखें। इस खेत में जितने साल हो सके आलू न लगाएँ।'
avoid:
  en: "Don't plant or compost these tubers. Extra water, which helps against common scab, makes this worse."
  es: 'No siembre ni composte estas papas. El riego extra, útil contra la sarna común, empeora esta.'
  pt: 'Não plante nem composte estas batatas. Mais água, que ajuda contra a sarna comum, piora esta.'
  hi: 'ये आलू न बोएँ, न खाद में डालें। ज़्यादा पानी से साधारण स्कैब घटता है, पर यह बढ़ता है।'
confirm:
  en: 'Scratch a dry blister and look for dust. A laboratory can tell it from common scab.'
  es: 'Raspe una ampolla seca y vea si suelta polvo. Un laboratorio la distingue de la sarna común.'
  pt: 'Raspe uma bolha seca e veja se solta pó. Um laboratório a distingue da sarna comum.'
  hi: 'सूखा फफोला खुरचकर चूरा देखें। प्रयोगशाला इसे साधारण स्कैब से अलग पहचान सकती है।'
lookAgain:
  en: 'Check stored tubers for rot in two weeks.'
  es: 'Busque pudrición en lo almacenado en dos semanas.'
  pt: 'Procure podridão no armazém em duas semanas.'
  hi: 'दो हफ़्ते बाद रखे आलुओं में सड़न देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: tubers_stay_marked
  yield: quality_not_weight
  spread: soil_and_seed
  spraying: not_on_tubers
  organic: hygiene_and_rotation
  eating: trim_blemish
  selling: lower_grade
  seed: carried_in_seed
  storing: use_first
  prevention: clean_seed_and_rotation
sources:
  - 'https://potato-tuber-blemishes.com/Symptoms/Pitted-or-raised-symptoms'
