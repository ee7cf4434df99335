category: disease
prevalence: rare
parts: [tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [warts]
  sometimes: [knobs, recurs, short_rotation, saved_seed, patches, humid_weather, cold_wet_soil]
  rarely: [sudden, insects]
lookAlikes: [powdery_scab, common_scab, herbicide_carryover]
actToday: true
regulated: true
name:
  en: 'Potato wart'
  es: 'Verruga de la papa'
  pt: 'Verrugose da batata'
  hi: 'आलू का मस्सा रोग'
aliases:
  en: ['potato wart', 'wart disease', 'synchytrium']
  es: ['verruga', 'verruga de la papa', 'sarna verrugosa']
  pt: ['verrugose', 'verruga da batata', 'sarna verrugosa']
  hi: ['मस्सा रोग', 'वार्ट रोग', 'massa rog']
symptoms:
  en: 'Growths like cauliflower rise from the eyes of tubers or the stem base. They start pale or green and turn black.'
  es: 'Salen verrugas como coliflor en los ojos de la papa o en la base del tallo. Empiezan claras o verdes y se ponen negras.'
  pt: 'Verrugas como couve-flor nascem nos olhos da batata ou na base da haste. Começam claras ou verdes e ficam pretas.'
  hi: 'आलू की आँखों या तने के आधार से फूलगोभी जैसे मस्से निकलते हैं। ये पहले सफ़ेद या हरे, फिर काले होते हैं।'
tell:
  en: 'cauliflower-like growths rising from the eyes'
  es: 'verrugas como coliflor que salen de los ojos'
  pt: 'verrugas como couve-flor saindo dos olhos'
  hi: 'आँखों से निकलते फूलगोभी जैसे मस्से'
action:
  en: 'Call your plant-health authority today, and move no tubers or soil. Clean boots and tools before leaving the field.'
  es: 'Llame hoy a sanidad vegetal y no mueva papas ni tierra. Limpie botas y herramientas antes de salir del lote.'
  pt: 'Ligue hoje para a defesa vegetal e não transporte batatas nem terra. Limpe botas e ferramentas antes de sair da área.'
  hi: 'आज ही कृषि विभाग को बताएँ, और आलू या मिट्टी कहीं न ले जाएँ। खेत से निकलने से पहले जूते और औज़ार साफ़ करें।'
avoid:
  en: "Don't plant, compost or feed these tubers to animals: the spores last for decades."
  es: 'No siembre estas papas, no las composte ni se las dé a los animales: las esporas duran décadas.'
  pt: 'Não plante estas batatas, não as composte nem dê aos animais: os esporos duram décadas.'
  hi: 'ये आलू न बोएँ, न खाद के गड्ढे में डालें, न पशुओं को दें: इसके बीजाणु दशकों तक रहते हैं।'
confirm:
  en: 'An official laboratory must confirm it. Keep a few tubers in a sealed bag.'
  es: 'Debe confirmarlo un laboratorio oficial. Guarde unas papas en una bolsa cerrada.'
  pt: 'Um laboratório oficial precisa confirmar. Guarde algumas batatas em saco fechado.'
  hi: 'पुष्टि सरकारी प्रयोगशाला करेगी। कुछ आलू बंद थैली में रखें।'
lookAgain:
  en: 'Look over the rest of the lot today, without moving it.'
  es: 'Revise hoy el resto del lote, sin trasladarlo.'
  pt: 'Confira hoje o resto do lote, sem tirá-lo do lugar.'
  hi: 'बाकी आलू आज ही देखें, पर उन्हें वहाँ से न हटाएँ।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: tubers_stay_marked
  yield: rot_loss
  spread: soil_and_seed
  spraying: no_spray_helps
  organic:
    en: "No treatment clears it from the soil, organic or not. Follow your plant-health authority's instructions."
    es: 'Ningún tratamiento, orgánico o no, la elimina del suelo. Siga las indicaciones de sanidad vegetal.'
    pt: 'Nenhum tratamento, orgânico ou não, a elimina do solo. Siga as orientações da defesa vegetal.'
    hi: 'जैविक हो या रासायनिक, कोई उपचार इसे मिट्टी से नहीं मिटाता। कृषि विभाग के निर्देश मानें।'
  eating: discard_rotten
  selling: ask_authority
  seed: carried_in_seed
  storing: label_and_separate
  prevention:
    en: 'Plant certified seed of a resistant variety, and bring in no soil from infested land. Rotation alone does not clear it.'
    es: 'Siembre semilla certificada de una variedad resistente y no traiga tierra de lotes infestados. La rotación sola no la elimina.'
    pt: 'Plante semente certificada de variedade resistente e não traga terra de áreas infestadas. Só a rotação não a elimina.'
    hi: 'रोगरोधी किस्म का प्रमाणित बीज बोएँ और रोगी खेत की मिट्टी न आने दें। सिर्फ़ फसल चक्र से यह नहीं जाता।'
sources: []
