category: disease
prevalence: occasional
parts: [foliage, tuber]
stages: [vegetative, tuber_initiation, bulking, maturation, harvested]
facts:
  always: [wilting]
  usually: [stem_ooze, stem_ring, tuber_ring, spreading, hot_weather, saved_seed]
  sometimes:
    [
      scattered,
      patches,
      one_sided,
      recovers_overnight,
      sudden,
      warm_nights,
      humid_weather,
      waterlogged,
      hollows,
      recurs,
      short_rotation,
      follows_seed_lot,
      soft_wet,
      foul_smell,
      stunted,
      yellowing,
      young_leaves,
    ]
  rarely: [whole_field, insects, leaf_spots, dry_spots]
lookAlikes: [verticillium_wilt, heat_stress, blackleg, ring_rot, drought]
actToday: true
regulated: true
name:
  en: 'Bacterial wilt (brown rot)'
  es: 'Marchitez bacteriana'
  pt: 'Murcha bacteriana'
  hi: 'जीवाणु उकठा (भूरी सड़न)'
aliases:
  en: ['bacterial wilt', 'brown rot', 'ralstonia']
  es: ['marchitez bacteriana', 'pudrición parda', 'dormidera', 'moquillo']
  pt: ['murcha bacteriana', 'murchadeira']
  hi: ['जीवाणु उकठा', 'जीवाणु मुरझान', 'भूरी सड़न', 'भूरा गलन', 'बंगड़ी', 'jivanu uktha', 'bangdi']
symptoms:
  en: 'Plants wilt while still green, even in moist soil. Milky ooze comes from cut stems, or from a brown ring or the eyes of tubers.'
  es: 'Las plantas se marchitan aún verdes, incluso en suelo húmedo. Sale un flujo lechoso del tallo cortado, o de un anillo café o los ojos de la papa.'
  pt: 'As plantas murcham ainda verdes, mesmo em solo úmido. Sai pus leitoso da haste cortada, ou de um anel marrom ou dos olhos da batata.'
  hi: 'नम मिट्टी में भी पौधे हरे-हरे मुरझा जाते हैं। कटे तने से, या आलू के भूरे छल्ले या आँखों से दूधिया रस निकलता है।'
tell:
  en: 'milky threads from a cut stem stood in water'
  es: 'hilos lechosos de un tallo cortado puesto en agua'
  pt: 'fios leitosos de uma haste cortada posta na água'
  hi: 'पानी में रखे कटे तने से निकलते दूधिया धागे'
action:
  en: 'Call your plant-health authority or adviser today, and move no tubers or soil. Mark the spot and disinfect boots and tools.'
  es: 'Llame hoy a sanidad vegetal o a su técnico y no mueva papas ni tierra. Marque el lugar y desinfecte botas y herramientas.'
  pt: 'Ligue hoje para a defesa vegetal ou seu técnico e não transporte batatas nem terra. Marque o local e desinfete botas e ferramentas.'
  hi: 'आज ही कृषि विभाग को बताएँ, और आलू या मिट्टी कहीं न ले जाएँ। जगह पर निशान लगाएँ और जूते-औज़ार कीटाणुरहित करें।'
avoid:
  en: "Don't keep seed from this field, or let water run from it to other crops."
  es: 'No guarde semilla de este lote ni deje correr su agua a otros cultivos.'
  pt: 'Não guarde semente desta área nem deixe a água escorrer dela para outras lavouras.'
  hi: 'इस खेत का बीज न रखें और इसका पानी दूसरे खेतों में न जाने दें।'
confirm:
  en: 'Stand a cut stem in clear water for five minutes and watch for milky threads. Only a laboratory can be sure.'
  es: 'Ponga un tallo cortado cinco minutos en agua clara y busque hilos lechosos. Solo un laboratorio lo confirma.'
  pt: 'Ponha uma haste cortada cinco minutos em água limpa e procure fios leitosos. Só um laboratório confirma.'
  hi: 'कटा तना पाँच मिनट साफ़ पानी में रखकर दूधिया धागे देखें। पक्की पुष्टि प्रयोगशाला ही कर सकती है।'
lookAgain:
  en: 'Check the neighbouring plants tomorrow at dawn.'
  es: 'Revise las plantas vecinas mañana al amanecer.'
  pt: 'Confira as plantas vizinhas amanhã ao amanhecer.'
  hi: 'कल सुबह-सुबह आसपास के पौधे देखें।'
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
  selling: ask_authority
  seed: carried_in_seed
  storing: label_and_separate
  prevention: clean_seed_and_rotation
sources: []
