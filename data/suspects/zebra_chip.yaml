category: disease
prevalence: rare
parts: [foliage, tuber]
stages: [tuber_initiation, bulking, maturation, harvested]
facts:
  always: [young_leaves]
  usually: [purple, rolled, yellowing, aerial_tubers, net_flesh, scattered]
  sometimes:
    [
      hoppers,
      insects,
      bushy,
      stunted,
      cupped,
      field_edge,
      patches,
      spreading,
      scorched,
      edge_scorch,
      wilting,
      few_tubers,
      sprouting_in_ground,
      neighbours_too,
    ]
  rarely: [sudden, new_growth_clean, whole_field]
lookAlikes: [plrv, rhizoctonia, herbicide_hormonal, phosphorus, hopperburn]
regulated: true
name:
  en: 'Zebra chip or purple top'
  es: 'Punta morada o papa rayada'
  pt: 'Zebra chip ou ponteiro roxo'
  hi: 'ज़ेब्रा चिप या पर्पल टॉप'
aliases:
  en: ['zebra chip', 'purple top', 'psyllid yellows']
  es: ['punta morada', 'papa rayada', 'papa manchada', 'paratrioza']
  pt: ['zebra chip', 'ponteiro roxo', 'topo roxo']
  hi: ['ज़ेब्रा चिप', 'पर्पल टॉप', 'बैंगनी शीर्ष रोग']
symptoms:
  en: 'Tops turn purple or yellow and roll, with swollen joints and tubers above ground. The flesh may have brown stripes.'
  es: 'Las puntas se ponen moradas o amarillas y se enrollan, con nudos hinchados y papas aéreas. La pulpa puede tener rayas cafés.'
  pt: 'Os ponteiros ficam roxos ou amarelos e enrolam, com nós inchados e tubérculos aéreos. A polpa pode ter listras marrons.'
  hi: 'ऊपरी पत्तियाँ बैंगनी या पीली होकर लिपटती हैं, गाँठें फूलती हैं और ज़मीन के ऊपर आलू बनते हैं। गूदे में भूरी धारियाँ हो सकती हैं।'
tell:
  en: 'purple, rolled tops with clean underground stems, and striped flesh'
  es: 'puntas moradas y enrolladas con tallos enterrados sanos, y pulpa rayada'
  pt: 'ponteiros roxos e enrolados com hastes enterradas sadias, e polpa listrada'
  hi: 'बैंगनी, लिपटे सिरे और धारीदार गूदा, जबकि ज़मीन के अंदर तने साफ़ हों'
action:
  en: "Show a sick plant to an adviser this week. Look under the leaves for psyllids or leafhoppers, starting at the field's edge."
  es: 'Muestre una planta enferma a un técnico esta semana. Busque psílidos o chicharritas bajo las hojas, empezando por la orilla.'
  pt: 'Mostre uma planta doente a um técnico esta semana. Procure psilídeos ou cigarrinhas sob as folhas, começando pela borda.'
  hi: 'इसी हफ़्ते बीमार पौधा कृषि सलाहकार को दिखाएँ। खेत के किनारे से शुरू करके पत्तियों के नीचे फुदके ढूँढें।'
avoid:
  en: "Don't keep seed from this crop. Fertiliser and fungicide will not cure it."
  es: 'No guarde semilla de este cultivo. Ni el abono ni el fungicida lo curan.'
  pt: 'Não guarde semente desta lavoura. Adubo e fungicida não curam.'
  hi: 'इस फसल का बीज न रखें। खाद या फफूंदनाशी से यह ठीक नहीं होगा।'
confirm:
  en: 'Fry a thin slice: dark stripes are a strong hint. A laboratory test confirms it.'
  es: 'Fría una rodaja delgada: las rayas oscuras son un buen indicio. Un laboratorio lo confirma.'
  pt: 'Frite uma fatia fina: listras escuras são forte indício. Um laboratório confirma.'
  hi: 'पतला कतला तलकर देखें: काली धारियाँ बड़ा संकेत हैं। पुष्टि प्रयोगशाला में होगी।'
lookAgain:
  en: 'Count the sick plants again in five days.'
  es: 'Cuente otra vez las plantas enfermas en cinco días.'
  pt: 'Conte de novo as plantas doentes em cinco dias.'
  hi: 'पाँच दिन बाद बीमार पौधे फिर गिनें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: plant_lost
  yield: per_plant
  spread: insects_and_seed
  spraying: count_first
  organic: hygiene_and_rotation
  eating: trim_blemish
  selling: cut_a_sample
  seed: carried_in_seed
  storing: use_first
  prevention: clean_seed_and_rotation
sources: []
