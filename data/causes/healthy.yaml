category: healthy
prevalence: common
parts: [foliage, tuber]
stages: [sprouting, vegetative, tuber_initiation, bulking, maturation, harvested]
facts:
  always: [looks_healthy, new_growth_clean]
  rarely:
    [
      spreading,
      sudden,
      most_of_crop,
      leaf_spots,
      dark_blotches,
      blackened,
      scorched,
      yellowing,
      cupped,
      rolled,
      wilting,
      stunted,
      holes,
      white_mould,
      soft_wet,
      insects,
      young_leaves,
      old_leaves,
      patches,
      scattered,
      field_edge,
      other_plants_hurt,
      since_emergence,
    ]
lookAlikes: [senescence, pvy, aphids]
name:
  en: 'Healthy'
  es: 'Sana'
  pt: 'Sadia'
  hi: 'स्वस्थ'
aliases:
  en: ['healthy', 'nothing wrong', 'no disease']
  es: ['sana', 'sano', 'saludable', 'sin enfermedad']
  pt: ['sadia', 'sadio', 'saudável', 'sem doença']
  hi: ['स्वस्थ', 'कोई रोग नहीं', 'swasth', 'koi rog nahi']
symptoms:
  en: 'The leaves look evenly green and well shaped, with no sign of disease, pests or injury.'
  es: 'Las hojas se ven de un verde parejo y bien formadas, sin señales de enfermedad, plaga ni daño.'
  pt: 'As folhas estão com verde uniforme e bem formadas, sem sinal de doença, praga ou dano.'
  hi: 'पत्तियाँ एक-सी हरी और सही आकार की दिखती हैं; रोग, कीट या नुकसान का कोई निशान नहीं।'
tell:
  en: 'even colour and normal shape, with no spots, mould or holes'
  es: 'color parejo y forma normal, sin manchas, moho ni agujeros'
  pt: 'cor uniforme e forma normal, sem manchas, mofo ou furos'
  hi: 'एक-सा रंग और सामान्य आकार, बिना धब्बे, फफूंद या छेद के'
action:
  en: 'Nothing needs treating, so carry on with your usual care. If something worries you, photograph that spot up close.'
  es: 'No hay nada que tratar; siga con sus cuidados de siempre. Si algo le preocupa, fotografíe ese punto de cerca.'
  pt: 'Não há o que tratar; siga com os cuidados de sempre. Se algo preocupa você, fotografe esse ponto de perto.'
  hi: 'किसी इलाज की ज़रूरत नहीं, रोज़ की देखभाल जारी रखें। कुछ खटक रहा हो तो उस जगह की पास से फ़ोटो लें।'
avoid:
  en: 'Do not add sprays just in case, or drop a late blight programme on the strength of one photo.'
  es: 'No agregue aplicaciones por si acaso, ni suspenda su plan contra el tizón tardío por una sola foto.'
  pt: 'Não faça pulverizações extras por via das dúvidas, nem pare o programa contra requeima por causa de uma foto.'
  hi: 'सिर्फ़ शक में फ़ालतू छिड़काव न करें, और एक फ़ोटो के भरोसे पछेती झुलसा का बचाव भी न रोकें।'
confirm:
  en: 'One photo shows only a little. Turn over lower leaves on ten plants, including some at the edges and in damp hollows.'
  es: 'Una foto muestra muy poco. Voltee las hojas bajas de diez plantas, también en los bordes y en las partes bajas y húmedas.'
  pt: 'Uma foto mostra pouco. Vire as folhas de baixo de dez plantas, inclusive nas bordas e nas baixadas úmidas.'
  hi: 'एक फ़ोटो में थोड़ा ही दिखता है। दस पौधों की निचली पत्तियाँ पलटकर देखें, किनारों और नम निचली जगहों पर भी।'
lookAgain:
  en: 'Look again in a week, or sooner after frost, great heat or several wet days.'
  es: 'Revise de nuevo en una semana, o antes si hay helada, mucho calor o varios días húmedos.'
  pt: 'Olhe de novo em uma semana, ou antes se houver geada, calor forte ou vários dias úmidos.'
  hi: 'एक हफ़्ते बाद फिर देखें; पाला, तेज़ गर्मी या कई दिन की नमी हो तो पहले।'
situations:
  - id: tubers
    part: tuber
    urgency: NONE
    symptoms:
      en: 'The tuber looks sound, with no sign of rot, pests or wounds.'
      es: 'La papa se ve sana, sin señales de pudrición, plaga ni heridas.'
      pt: 'A batata parece sadia, sem sinal de podridão, praga ou ferimento.'
      hi: 'आलू ठीक दिखता है; सड़न, कीट या चोट का कोई निशान नहीं।'
    action:
      en: 'Nothing needs treating, so just keep the tubers dark, cool and dry.'
      es: 'No hay nada que tratar; mantenga las papas a oscuras, frescas y secas.'
      pt: 'Não há o que tratar; mantenha as batatas no escuro, frescas e secas.'
      hi: 'किसी इलाज की ज़रूरत नहीं, बस आलू अँधेरे, ठंडे और सूखे में रखें।'
    avoid:
      en: 'Do not drop them, leave them in the light or store them wet.'
      es: 'No las golpee, no las deje a la luz ni las guarde mojadas.'
      pt: 'Não deixe cair, não deixe na luz nem guarde molhadas.'
      hi: 'इन्हें न पटकें, न रोशनी में छोड़ें, न गीला रखें।'
    confirm:
      en: 'Some faults show only inside, so cut a few from different parts of the lot.'
      es: 'Algunos defectos solo se ven por dentro; corte unas de distintas partes del lote.'
      pt: 'Alguns defeitos só aparecem por dentro; corte algumas de partes diferentes do lote.'
      hi: 'कुछ खराबियाँ अंदर ही दिखती हैं, इसलिए ढेर में अलग-अलग जगह से कुछ आलू काटकर देखें।'
    lookAgain:
      en: 'Look over stored potatoes every week or two.'
      es: 'Revise la papa guardada cada una o dos semanas.'
      pt: 'Confira a batata guardada a cada uma ou duas semanas.'
      hi: 'रखे हुए आलू हर एक-दो हफ़्ते में देखें।'
  - id: usual
    urgency: NONE
answers:
  recovery: nothing_wrong
  yield:
    en: 'Nothing seen here should lower the yield.'
    es: 'Nada de lo que se ve aquí debería bajar el rendimiento.'
    pt: 'Nada do que se vê aqui deve reduzir a produção.'
    hi: 'यहाँ ऐसा कुछ नहीं दिखा जिससे पैदावार घटे।'
  spread: nothing_to_spread
  spraying: not_needed
  organic: same_advice
  eating: usual_checks
  selling:
    en: 'Nothing seen here should stop a sale. Grade as usual, and after any spray wait as long as its label says.'
    es: 'Nada de lo que se ve aquí debería impedir la venta. Seleccione como siempre y, si fumigó, espere lo que indique la etiqueta.'
    pt: 'Nada do que se vê aqui deve impedir a venda. Classifique como sempre e, se pulverizou, respeite a carência da bula.'
    hi: 'यहाँ ऐसा कुछ नहीं दिखा जिससे बिक्री रुके। हमेशा की तरह छँटाई करें, और छिड़काव किया हो तो लेबल पर लिखे दिन तक रुकें।'
  seed:
    en: 'Choose firm, clean tubers from strong plants. Viruses can hide in plants that look well, so renew with certified seed every few seasons.'
    es: 'Elija papas firmes y limpias de plantas vigorosas. Los virus pueden esconderse en plantas de buen aspecto; renueve con semilla certificada cada pocas siembras.'
    pt: 'Escolha batatas firmes e limpas de plantas vigorosas. Vírus podem se esconder em plantas bonitas; renove com semente certificada a cada poucas safras.'
    hi: 'मज़बूत पौधों के सख़्त, साफ़ आलू चुनें। ठीक दिखने वाले पौधों में भी वायरस छिपा हो सकता है, इसलिए हर दो-तीन साल में प्रमाणित बीज लें।'
  storing: store_as_usual
  prevention: scout_weekly
sources: []
