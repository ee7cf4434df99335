category: disease
prevalence: rare
parts: [foliage, tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [tuber_ring]
  usually: [saved_seed, follows_seed_lot]
  sometimes:
    [
      wilting,
      scattered,
      interveinal_yellow,
      yellowing,
      rolled,
      edge_scorch,
      scorched,
      old_leaves,
      one_sided,
      stem_ooze,
      cracks,
      soft_wet,
    ]
  rarely: [sudden, whole_field, insects, other_plants_hurt]
lookAlikes: [bacterial_wilt, dry_rot, verticillium_wilt, soft_rot]
actToday: true
regulated: true
name:
  en: 'Ring rot'
  es: 'Pudrición anular'
  pt: 'Podridão anelar'
  hi: 'वलय सड़न (रिंग रॉट)'
aliases:
  en: ['ring rot', 'clavibacter']
  es: ['pudrición anular', 'podredumbre anular', 'necrosis bacteriana']
  pt: ['podridão anelar']
  hi: ['वलय सड़न', 'रिंग रॉट', 'valay sadan']
symptoms:
  en: 'A cut tuber shows a creamy or brown ring that squeezes out like soft cheese. Single stems may wilt late in the season.'
  es: 'La papa cortada muestra un anillo cremoso o café que sale como queso blando al apretar. Algunos tallos pueden marchitarse al final del ciclo.'
  pt: 'A batata cortada mostra um anel creme ou marrom que sai como queijo mole ao apertar. Algumas hastes podem murchar no fim do ciclo.'
  hi: 'कटे आलू में मलाई जैसा या भूरा छल्ला दिखता है, जो दबाने पर पनीर जैसा निकलता है। फसल के आखिर में कुछ तने मुरझा सकते हैं।'
tell:
  en: 'a cheesy ring that squeezes out of a cut tuber'
  es: 'un anillo pastoso que sale al apretar la papa cortada'
  pt: 'um anel pastoso que sai ao apertar a batata cortada'
  hi: 'कटा आलू दबाने पर छल्ले से निकलता पनीर जैसा गूदा'
action:
  en: 'Call your plant-health authority today, and keep the lot where it is. Disinfect knives, crates and machines that touched it.'
  es: 'Llame hoy a sanidad vegetal y deje el lote donde está. Desinfecte cuchillos, cajas y máquinas que lo tocaron.'
  pt: 'Ligue hoje para a defesa vegetal e deixe o lote onde está. Desinfete facas, caixas e máquinas que tocaram nele.'
  hi: 'आज ही कृषि विभाग को बताएँ और आलू जहाँ हैं वहीं रखें। इनसे छुए चाकू, क्रेट और मशीनें कीटाणुरहित करें।'
avoid:
  en: "Don't plant, sell or dump these tubers, or reuse their sacks."
  es: 'No siembre, venda ni bote estas papas, ni reutilice sus costales.'
  pt: 'Não plante, venda nem descarte estas batatas, nem reutilize os sacos.'
  hi: 'ये आलू न बोएँ, न बेचें, न खुले में फेंकें; इनकी बोरियाँ दोबारा न लें।'
confirm:
  en: 'Only a laboratory can confirm it. Keep a few whole tubers in a sealed bag, with the seed label.'
  es: 'Solo un laboratorio lo confirma. Guarde unas papas enteras en bolsa cerrada, con la etiqueta de la semilla.'
  pt: 'Só um laboratório confirma. Guarde algumas batatas inteiras em saco fechado, com a etiqueta da semente.'
  hi: 'पुष्टि प्रयोगशाला में ही होगी। कुछ साबुत आलू बीज के टैग के साथ बंद थैली में रखें।'
lookAgain:
  en: 'Check other lots from the same seed today.'
  es: 'Revise hoy los otros lotes de la misma semilla.'
  pt: 'Confira hoje os outros lotes da mesma semente.'
  hi: 'उसी बीज से उगे बाकी आलू भी आज देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: rot_is_final
  yield: rot_loss
  spread:
    en: 'It travels in seed tubers, and on knives, sacks and machines, where it can live for months. Disinfect everything between lots.'
    es: 'Viaja en la semilla y en cuchillos, costales y máquinas, donde puede vivir meses. Desinfecte todo entre lotes.'
    pt: 'Viaja na semente e em facas, sacos e máquinas, onde pode viver meses. Desinfete tudo entre um lote e outro.'
    hi: 'यह बीज आलू, चाकू, बोरियों और मशीनों से फैलता है और उन पर महीनों ज़िंदा रहता है। हर खेप के बाद सब कीटाणुरहित करें।'
  spraying: no_spray_helps
  organic: hygiene_and_rotation
  eating: discard_rotten
  selling: ask_authority
  seed: carried_in_seed
  storing: label_and_separate
  prevention: clean_seed_and_rotation
sources: []
