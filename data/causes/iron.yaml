category: nutrient
prevalence: rare
parts: [foliage]
stages: [sprouting, vegetative, tuber_initiation, bulking]
facts:
  always: [young_leaves, interveinal_yellow, yellowing]
  usually: [limed_soil]
  sometimes: [waterlogged, cold_wet_soil, patches, hollows, bleached, stunted, compacted, recurs]
  rarely: [sudden, old_leaves, insects, scattered, leaf_spots, wilting, new_growth_clean]
lookAlikes: [manganese, magnesium, herbicide_hormonal, herbicide_carryover]
name:
  en: 'Iron deficiency'
  es: 'Falta de hierro'
  pt: 'Falta de ferro'
  hi: 'लोहे की कमी'
aliases:
  en: ['iron deficiency', 'iron chlorosis', 'lack of iron']
  es: ['falta de hierro', 'deficiencia de hierro', 'clorosis férrica']
  pt: ['falta de ferro', 'deficiência de ferro', 'clorose férrica']
  hi: ['लोहे की कमी', 'आयरन की कमी', 'iron ki kami', 'lohe ki kami']
symptoms:
  en: 'The newest leaves turn yellow or almost white, with a fine net of green veins. Older leaves stay green.'
  es: 'Las hojas más nuevas se ponen amarillas o casi blancas, con una red fina de venas verdes. Las viejas siguen verdes.'
  pt: 'As folhas mais novas ficam amarelas ou quase brancas, com uma rede fina de nervuras verdes. As velhas continuam verdes.'
  hi: 'सबसे नई पत्तियाँ पीली या लगभग सफ़ेद हो जाती हैं और उन पर हरी नसों का जाल दिखता है। पुरानी पत्तियाँ हरी रहती हैं।'
tell:
  en: 'a fine net of green veins on yellow new leaves, on chalky or wet soil'
  es: 'una red fina de venas verdes en hojas nuevas amarillas, en suelo calizo o mojado'
  pt: 'uma rede fina de nervuras verdes em folhas novas amarelas, em solo alcalino ou molhado'
  hi: 'चूनेदार या गीली मिट्टी में पीली नई पत्तियों पर हरी नसों का जाल'
action:
  en: "Check the soil's pH and drainage, and ease off watering if it's wet. If it lasts, ask an adviser about an iron leaf feed."
  es: 'Revise el pH y el drenaje, y riegue menos si el suelo está mojado. Si continúa, consulte a un técnico sobre hierro foliar.'
  pt: 'Confira o pH e a drenagem, e irrigue menos se o solo estiver molhado. Se continuar, consulte um técnico sobre ferro foliar.'
  hi: 'मिट्टी का pH और जल निकास देखें; खेत गीला हो तो पानी कम दें। दिक्कत बनी रहे तो सलाहकार से लोहे के छिड़काव के बारे में पूछें।'
avoid:
  en: "Don't add lime or ash, or overwater: all of them lock iron away."
  es: 'No agregue cal ni ceniza, ni riegue de más: todo eso bloquea el hierro.'
  pt: 'Não ponha calcário nem cinza, nem irrigue demais: tudo isso bloqueia o ferro.'
  hi: 'चूना, राख या ज़्यादा पानी न दें: इनसे पौधा लोहा नहीं ले पाता।'
confirm:
  en: "Test the soil's pH, and try an iron leaf feed on a few plants. They should green up within about a week."
  es: 'Mida el pH del suelo y pruebe hierro foliar en unas pocas plantas. Deben reverdecer en una semana más o menos.'
  pt: 'Meça o pH do solo e teste ferro foliar em poucas plantas. Elas devem verdejar em cerca de uma semana.'
  hi: 'मिट्टी का pH जँचवाएँ और कुछ पौधों पर लोहे का छिड़काव आज़माएँ। वे करीब एक हफ़्ते में हरे होने चाहिए।'
lookAgain:
  en: 'Check the newest leaves in a week.'
  es: 'Revise las hojas más nuevas en una semana.'
  pt: 'Confira as folhas mais novas em uma semana.'
  hi: 'एक हफ़्ते बाद सबसे नई पत्तियाँ देखें।'
otherwise:
  en: "Yellow that starts at the leaflet's base within days of nearby spraying points to herbicide."
  es: 'Un amarillo que empieza en la base de las hojitas, días después de una aplicación cercana, apunta a herbicida.'
  pt: 'Amarelo que começa na base das folhinhas, dias depois de uma pulverização por perto, indica herbicida.'
  hi: 'पास में छिड़काव के कुछ दिन बाद पत्तियाँ डंठल की ओर से पीली हों, तो यह खरपतवारनाशी का इशारा है।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: after_feeding
  yield: small_loss
  spread: not_catching
  spraying: feed_after_test
  organic: compost_and_test
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: soil_test
sources:
  - 'https://stollersouthafrica.co.za/potato/'
