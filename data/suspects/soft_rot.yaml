category: disease
prevalence: common
parts: [tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [soft_wet]
  usually: [foul_smell, spreading]
  sometimes:
    [
      waterlogged,
      poor_air,
      humid_weather,
      hot_weather,
      rough_handling,
      lifted_green,
      hollows,
      white_pimples,
      sudden,
    ]
  rarely: [shallow_tubers, dry_soil]
lookAlikes: [pink_rot, frost, late_blight, dry_rot, blackleg]
actToday: true
name:
  en: 'Soft rot'
  es: 'Pudrición blanda'
  pt: 'Podridão mole'
  hi: 'मृदु सड़न (गीली सड़न)'
aliases:
  en: ['soft rot', 'bacterial soft rot', 'wet rot']
  es: ['pudrición blanda', 'podredumbre blanda', 'pudrición húmeda']
  pt: ['podridão mole']
  hi: ['मृदु सड़न', 'गीली सड़न', 'नरम सड़न', 'geeli sadan', 'naram sadan']
symptoms:
  en: 'The flesh turns to a wet, creamy mush, often with a dark edge, and soon stinks.'
  es: 'La pulpa se vuelve una papilla húmeda y cremosa, a menudo de borde oscuro, y pronto apesta.'
  pt: 'A polpa vira uma papa úmida e cremosa, muitas vezes de borda escura, e logo fede.'
  hi: 'गूदा गलकर मलाई जैसा हो जाता है, किनारा अक्सर काला होता है और जल्द ही बदबू आने लगती है।'
tell:
  en: 'stinking, creamy mush that washes away from the firm flesh'
  es: 'una papilla cremosa y hedionda que se lava de la pulpa firme'
  pt: 'uma papa cremosa e fedida que sai da polpa firme ao lavar'
  hi: 'बदबूदार गला गूदा, जो धोने पर सख़्त हिस्से से अलग हो जाता है'
action:
  en: 'Take out rotting tubers today, with the wet ones that touch them. Dry the rest with moving air and keep them cool.'
  es: 'Saque hoy las papas podridas y las mojadas que las tocan. Seque el resto con aire en movimiento y manténgalo fresco.'
  pt: 'Retire hoje as batatas podres e as molhadas que encostam nelas. Seque o resto com ventilação e mantenha fresco.'
  hi: 'आज ही सड़े आलू और उनसे लगे गीले आलू निकाल दें। बाकी को चलती हवा में सुखाकर ठंडी जगह रखें।'
avoid:
  en: "Don't wash the lot or shut it in plastic. Air a closed store before you go in: rot gives off dangerous gas."
  es: 'No lave el lote ni lo encierre en plástico. Ventile la bodega cerrada antes de entrar: la pudrición suelta gases peligrosos.'
  pt: 'Não lave o lote nem o feche em plástico. Areje o armazém fechado antes de entrar: a podridão solta gases perigosos.'
  hi: 'आलू न धोएँ, न प्लास्टिक में बंद करें। बंद भंडार में घुसने से पहले हवा आने दें: सड़न से खतरनाक गैस बनती है।'
confirm:
  en: 'Cut some tubers that are just starting to rot. Look for blight, pink rot or frost damage that let it in.'
  es: 'Corte papas que apenas empiezan a pudrirse. Busque tizón, pudrición rosada o daño de helada que le abrió paso.'
  pt: 'Corte batatas que estão só começando a apodrecer. Procure requeima, podridão rosada ou dano de geada que abriu caminho.'
  hi: 'जिन आलुओं में सड़न बस शुरू हुई है, उन्हें काटें। देखें कि पहले झुलसा, गुलाबी सड़न या पाला तो नहीं लगा।'
lookAgain:
  en: 'Check every day for wet spots, warmth or smell.'
  es: 'Revise a diario si hay humedad, calor u olor.'
  pt: 'Confira todo dia se há umidade, calor ou cheiro.'
  hi: 'रोज़ देखें कि ढेर में गीलापन, गर्मी या बदबू तो नहीं।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: rot_is_final
  yield: rot_loss
  spread: tuber_to_tuber
  spraying: not_on_tubers
  organic: same_advice
  eating: discard_rotten
  selling: sort_and_sell_soon
  seed: carried_in_seed
  storing: do_not_store
  prevention: gentle_harvest
sources: []
