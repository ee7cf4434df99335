category: disease
prevalence: occasional
parts: [tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [turns_pink, rubbery]
  usually: [soft_wet, waterlogged, hollows]
  sometimes:
    [
      compacted,
      wheel_tracks,
      patches,
      wilting,
      hot_weather,
      humid_weather,
      in_store,
      spreading,
      recurs,
      foul_smell,
    ]
  rarely: [dry_soil, dry_spots, insects]
lookAlikes: [soft_rot, late_blight, frost, waterlogging, blackheart]
name:
  en: 'Pink rot'
  es: 'Pudrición rosada'
  pt: 'Podridão-rosada'
  hi: 'गुलाबी सड़न'
aliases:
  en: ['pink rot', 'phytophthora erythroseptica']
  es: ['pudrición rosada', 'podredumbre rosada', 'podredumbre rosa']
  pt: ['podridão-rosada', 'podridão rosada', 'podridão-rósea']
  hi: ['गुलाबी सड़न', 'गुलाबी गलन', 'gulabi sadan', 'gulabi galan']
symptoms:
  en: 'A wet, rubbery rot spreads from the stem end, like a boiled potato. The cut face turns pink in about 20 minutes, then black.'
  es: 'Una pudrición húmeda y gomosa avanza desde el ombligo, como papa hervida. El corte se pone rosado en unos 20 minutos y luego negro.'
  pt: 'Uma podridão úmida e borrachuda avança a partir do umbigo, como batata cozida. O corte fica rosado em cerca de 20 minutos e depois preto.'
  hi: 'डंठल वाले सिरे से गीली, रबड़ जैसी सड़न बढ़ती है, जैसे उबला आलू। कटा हिस्सा करीब 20 मिनट में गुलाबी, फिर काला हो जाता है।'
tell:
  en: 'rubbery flesh that turns pink within half an hour of cutting'
  es: 'pulpa gomosa que se pone rosada en media hora tras cortarla'
  pt: 'polpa borrachuda que fica rosada em meia hora depois de cortada'
  hi: 'रबड़ जैसा गूदा, जो काटने के आधे घंटे में गुलाबी हो जाए'
action:
  en: 'Drain and mark the wet spots, and plan to lift them separately. Cut back watering, and keep those tubers out of the store.'
  es: 'Drene y marque las zonas encharcadas, y planee cosecharlas aparte. Reduzca el riego y no lleve esas papas a la bodega.'
  pt: 'Drene e marque os pontos encharcados, e planeje colhê-los à parte. Reduza a irrigação e não leve essas batatas para o armazém.'
  hi: 'पानी भरी जगहों से पानी निकालें, निशान लगाएँ और उन्हें अलग खोदें। सिंचाई घटाएँ, और वहाँ के आलू भंडार में न रखें।'
avoid:
  en: 'Do not lift in heat or from sodden ground, and do not wash or heap the lot.'
  es: 'No coseche con calor ni en suelo empapado, y no lave ni amontone el lote.'
  pt: 'Não colha no calor nem em solo encharcado, e não lave nem amontoe o lote.'
  hi: 'गर्मी में या गीले खेत से खुदाई न करें, और माल को न धोएँ, न ढेर लगाएँ।'
confirm:
  en: 'Cut a tuber and leave it in a warm room for half an hour. The rotten part goes salmon pink.'
  es: 'Corte una papa y déjela media hora en un cuarto tibio. La parte podrida se pone rosado salmón.'
  pt: 'Corte uma batata e deixe meia hora em local morno. A parte podre fica rosa-salmão.'
  hi: 'एक आलू काटकर आधे घंटे गर्म कमरे में रखें। सड़ा हिस्सा हल्का गुलाबी हो जाता है।'
lookAgain:
  en: 'Dig in the wet spots again before harvest, and check lifted tubers daily for two weeks.'
  es: 'Vuelva a escarbar en las zonas húmedas antes de cosechar, y revise lo cosechado a diario por dos semanas.'
  pt: 'Cave de novo nos pontos úmidos antes de colher, e confira o que colheu todo dia por duas semanas.'
  hi: 'खुदाई से पहले गीली जगहों में फिर खोदकर देखें, और निकले आलू दो हफ़्ते रोज़ जाँचें।'
situations:
  - id: in_store
    given: [in_store]
    urgency: URGENT
    action: &sortToday
      en: 'Take out rubbery and wet tubers today, and dry the rest with moving air. Keep lots from wet ground apart and cool, and sell the sound ones first.'
      es: 'Saque hoy las papas gomosas o mojadas y seque las demás con aire. Tenga aparte y frescos los lotes de suelo encharcado, y venda primero lo sano.'
      pt: 'Tire hoje as batatas borrachudas ou molhadas e seque as outras com ventilação. Deixe separados e frescos os lotes de solo encharcado, e venda primeiro o que está sadio.'
      hi: 'रबड़ जैसे और गीले आलू आज ही निकालें, बाकी को हवा में सुखाएँ। गीले खेत का माल अलग और ठंडा रखें, और अच्छे आलू पहले बेचें।'
  - id: at_lifting
    given: [harvesting]
    urgency: URGENT
    action: *sortToday
  - id: lifted
    stages: [harvested]
    urgency: URGENT
    action: *sortToday
  - id: usual
    urgency: MEDIUM
answers:
  recovery: rot_is_final
  yield: rot_loss
  spread: tuber_to_tuber
  spraying:
    en: 'No spray cures rotting tubers. Where it returns each year, ask a local adviser about a registered treatment at planting; drainage matters more.'
    es: 'Ningún producto cura papas podridas. Si vuelve cada año, consulte a un técnico por un tratamiento registrado a la siembra; el drenaje importa más.'
    pt: 'Nenhum produto cura batata podre. Se volta todo ano, consulte um agrônomo sobre tratamento registrado no plantio; a drenagem importa mais.'
    hi: 'सड़ते आलू किसी दवा से ठीक नहीं होते। हर साल हो तो बुवाई के समय के मंज़ूर उपचार के बारे में सलाहकार से पूछें; पानी की निकासी ज़्यादा ज़रूरी है।'
  organic: hygiene_and_rotation
  eating: discard_rotten
  selling: sort_and_sell_soon
  seed: carried_in_seed
  storing: do_not_store
  prevention: drainage
sources:
  - http://www.prgdb.org/prgdb/diseases/54
  - https://www.freshplaza.com/north-america/article/9560103/as-manitoba-harvest-gets-underway-growers-are-warned-against-pink-rot/
