field_edge:
  background: 0.1
  present:
    en: 'worst along one edge'
    es: 'peor en una orilla'
    pt: 'pior numa borda'
    hi: 'एक किनारे पर सबसे ज़्यादा'
  absent:
    en: 'not tied to an edge'
    es: 'no sigue una orilla'
    pt: 'não segue uma borda'
    hi: 'किनारे से संबंध नहीं'
  question:
    en: 'Is it worst along one edge of the field, fading as you walk in?'
    es: '¿Está peor en una orilla del lote y disminuye al caminar hacia adentro?'
    pt: 'Está pior numa borda da lavoura e diminui conforme você entra?'
    hi: 'क्या नुकसान खेत के एक किनारे पर सबसे ज़्यादा है और अंदर जाने पर घटता है?'

hollows:
  background: 0.1
  present:
    en: 'worst in low ground'
    es: 'peor en los bajos'
    pt: 'pior nas baixadas'
    hi: 'निचली जगहों में सबसे ज़्यादा'
  absent:
    en: 'not tied to low ground'
    es: 'no sigue los bajos'
    pt: 'não segue as baixadas'
    hi: 'निचली जगहों से संबंध नहीं'
  question:
    en: 'Is it worst in the hollows or lowest parts of the field?'
    es: '¿Está peor en las hondonadas o partes más bajas del lote?'
    pt: 'Está pior nas baixadas ou partes mais baixas da lavoura?'
    hi: 'क्या नुकसान खेत की निचली जगहों में सबसे ज़्यादा है?'

strips:
  background: 0.05
  present:
    en: 'straight strips'
    es: 'franjas rectas'
    pt: 'faixas retas'
    hi: 'सीधी पट्टियाँ'
  absent:
    en: 'no strips'
    es: 'sin franjas'
    pt: 'sem faixas'
    hi: 'पट्टियाँ नहीं'
  question:
    en: 'Does it run in straight strips, like the passes of a sprayer or spreader?'
    es: '¿Va en franjas rectas, como las pasadas de una fumigadora o abonadora?'
    pt: 'Aparece em faixas retas, como as passadas do pulverizador ou da adubadeira?'
    hi: 'क्या नुकसान सीधी पट्टियों में है, जैसे स्प्रेयर या मशीन चली हो?'

patches:
  background: 0.22
  present:
    en: 'in patches'
    es: 'en manchones'
    pt: 'em reboleiras'
    hi: 'जगह-जगह टुकड़ों में'
  absent:
    en: 'not in patches'
    es: 'sin manchones'
    pt: 'sem reboleiras'
    hi: 'टुकड़ों में नहीं'
  question:
    en: 'Is it in patches, with better plants all around them?'
    es: '¿Aparece en manchones, con plantas mejores alrededor?'
    pt: 'Aparece em reboleiras, com plantas melhores em volta?'
    hi: 'क्या यह खेत में जगह-जगह टुकड़ों में है और आसपास के पौधे बेहतर हैं?'

scattered:
  background: 0.15
  present:
    en: 'single plants here and there'
    es: 'plantas sueltas aquí y allá'
    pt: 'plantas isoladas aqui e ali'
    hi: 'कहीं-कहीं इक्का-दुक्का पौधे'
  absent:
    en: 'not just single plants'
    es: 'no son plantas sueltas'
    pt: 'não são plantas isoladas'
    hi: 'सिर्फ़ इक्का-दुक्का पौधे नहीं'
  question:
    en: 'Is it single plants here and there, with healthy ones right beside them?'
    es: '¿Son plantas sueltas aquí y allá, con plantas sanas justo al lado?'
    pt: 'São plantas isoladas aqui e ali, com plantas sadias bem ao lado?'
    hi: 'क्या कहीं-कहीं इक्का-दुक्का पौधे ही खराब हैं और उनके बगल वाले स्वस्थ हैं?'

whole_field:
  background: 0.22
  present:
    en: 'the whole field alike'
    es: 'todo el lote por igual'
    pt: 'a lavoura toda por igual'
    hi: 'पूरे खेत में एक जैसा'
  absent:
    en: 'only part of the field'
    es: 'solo parte del lote'
    pt: 'só parte da lavoura'
    hi: 'खेत के कुछ हिस्से में ही'
  question:
    en: 'Do all the plants look much the same, right across the field?'
    es: '¿Todas las plantas se ven más o menos igual en todo el lote?'
    pt: 'Todas as plantas estão mais ou menos iguais, na lavoura inteira?'
    hi: 'क्या पूरे खेत के सभी पौधों का हाल लगभग एक जैसा है?'

neighbours_too:
  background: 0.18
  present:
    en: "neighbours' potatoes have it too"
    es: 'la papa de los vecinos está igual'
    pt: 'a batata dos vizinhos está igual'
    hi: 'पड़ोसियों के आलू में भी'
  absent:
    en: "neighbours' potatoes are fine"
    es: 'la papa de los vecinos está bien'
    pt: 'a batata dos vizinhos está bem'
    hi: 'पड़ोसियों के आलू ठीक'
  question:
    en: "Do other growers' potatoes nearby have the same thing?"
    es: '¿Los cultivos de papa de los vecinos tienen lo mismo?'
    pt: 'As lavouras de batata dos vizinhos têm a mesma coisa?'
    hi: 'क्या आसपास के किसानों के आलू में भी यही दिक्कत है?'

other_plants_hurt:
  background: 0.08
  present:
    en: 'other kinds of plant hurt too'
    es: 'otras plantas también dañadas'
    pt: 'outras plantas também atingidas'
    hi: 'दूसरे पौधों को भी नुकसान'
  absent:
    en: 'other kinds of plant are fine'
    es: 'las otras plantas están bien'
    pt: 'as outras plantas estão bem'
    hi: 'दूसरे पौधे ठीक'
  question:
    en: 'Look at the weeds, beans or other plants close by. Are they hurt too?'
    es: 'Mire las malezas, los frijoles u otras plantas cercanas. ¿También están dañadas?'
    pt: 'Olhe o mato, o feijão ou outras plantas por perto. Também foram atingidos?'
    hi: 'पास के खरपतवार, सेम या दूसरे पौधे देखें। क्या उन्हें भी नुकसान हुआ है?'

follows_ground:
  background: 0.04
  present:
    en: 'it follows differently treated ground'
    es: 'coincide con suelo manejado distinto'
    pt: 'coincide com solo de manejo diferente'
    hi: 'अलग खाद या फसल वाले हिस्से में ही'
  absent:
    en: 'not tied to treated ground'
    es: 'no coincide con el manejo del suelo'
    pt: 'não coincide com o manejo do solo'
    hi: 'ऐसे किसी हिस्से से संबंध नहीं'
  question:
    en: 'Does it match exactly the ground that was manured, mulched or cropped differently before?'
    es: '¿Coincide justo con la parte que recibió estiércol o cobertura, o que tuvo otro cultivo?'
    pt: 'Coincide certinho com a parte que recebeu esterco ou cobertura, ou que teve outra cultura?'
    hi: 'क्या यह ठीक उसी हिस्से में है जहाँ गोबर खाद या पलवार डाली थी, या पहले कोई अलग फसल थी?'

follows_seed_lot:
  background: 0.08
  present:
    en: 'it follows one seed lot or variety'
    es: 'sigue un lote de semilla o variedad'
    pt: 'segue um lote de semente ou variedade'
    hi: 'एक ही बीज या किस्म में'
  absent:
    en: 'not tied to a seed lot'
    es: 'no sigue un lote de semilla'
    pt: 'não segue um lote de semente'
    hi: 'बीज या किस्म से संबंध नहीं'
  question:
    en: 'Is it only in the plants from one seed lot or one variety?'
    es: '¿Está solo en las plantas de un lote de semilla o de una variedad?'
    pt: 'Está só nas plantas de um lote de semente ou de uma variedade?'
    hi: 'क्या यह सिर्फ़ एक ही खेप के बीज या एक ही किस्म के पौधों में है?'

dry_spots:
  background: 0.08
  present:
    en: 'worst in the driest spots'
    es: 'peor en lo más seco'
    pt: 'pior nos pontos mais secos'
    hi: 'सूखी जगहों में सबसे ज़्यादा'
  absent:
    en: 'not tied to dry spots'
    es: 'no sigue las partes secas'
    pt: 'não segue os pontos secos'
    hi: 'सूखी जगहों से संबंध नहीं'
  question:
    en: 'Is it worst where the soil dries first, such as sandy rises, pots or places the water misses?'
    es: '¿Está peor donde la tierra se seca primero, como lomas arenosas, macetas o donde no llega el riego?'
    pt: 'Está pior onde a terra seca primeiro, como altos arenosos, vasos ou onde a irrigação não chega?'
    hi: 'क्या यह वहाँ सबसे ज़्यादा है जहाँ मिट्टी पहले सूखती है, जैसे रेतीली ऊँची जगह, गमले या जहाँ पानी नहीं पहुँचता?'

wheel_tracks:
  background: 0.04
  present:
    en: 'worst along wheel tracks'
    es: 'peor en las huellas de ruedas'
    pt: 'pior nos rastros de pneu'
    hi: 'पहियों की लीक में सबसे ज़्यादा'
  absent:
    en: 'not tied to wheel tracks'
    es: 'no sigue las huellas'
    pt: 'não segue os rastros'
    hi: 'लीक से संबंध नहीं'
  question:
    en: 'Is it worst along wheel tracks, at gateways or where machines turn?'
    es: '¿Está peor en las huellas de ruedas, las entradas o donde giran las máquinas?'
    pt: 'Está pior nos rastros de pneu, nas entradas ou onde as máquinas manobram?'
    hi: 'क्या यह पहियों की लीक में, खेत के रास्ते पर या ट्रैक्टर मुड़ने की जगह सबसे ज़्यादा है?'

most_of_crop:
  background: 0.3
  present:
    en: 'over a quarter affected'
    es: 'más de la cuarta parte afectada'
    pt: 'mais de um quarto atingido'
    hi: 'चौथाई से ज़्यादा पर असर'
  absent:
    en: 'only a small part affected'
    es: 'solo una parte pequeña afectada'
    pt: 'só uma parte pequena atingida'
    hi: 'थोड़े हिस्से पर ही असर'
  question:
    en: 'Is more than about a quarter of the foliage, or of the tubers, affected?'
    es: '¿Está afectada más de la cuarta parte del follaje, o de las papas?'
    pt: 'Mais de um quarto da folhagem, ou das batatas, foi atingido?'
    hi: 'क्या चौथाई से ज़्यादा पत्तियों या आलुओं पर असर है?'
