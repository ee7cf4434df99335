category: environmental
prevalence: occasional
parts: [foliage, tuber]
stages: [vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [young_leaves]
  usually:
    [auxin_product, cupped, twisted, sprayed_nearby, other_plants_hurt, sudden, cracks, knobs]
  sometimes:
    [
      strap_leaves,
      glyphosate_product,
      yellow_leaflet_base,
      yellowing,
      field_edge,
      strips,
      own_spray,
      dirty_tank,
      strong_wind,
      stunted,
      most_of_crop,
      few_tubers,
    ]
  seldom: [spreading, new_growth_clean, patches]
  rarely:
    [
      since_emergence,
      follows_ground,
      follows_seed_lot,
      scattered,
      insects,
      leaf_spots,
      blackened,
      white_mould,
      recovers_overnight,
      poor_emergence,
      recurs,
      soft_wet,
      looks_healthy,
      old_leaves,
    ]
lookAlikes: [herbicide_carryover, pvy, plrv, aphids, heat_stress, calcium, iron]
name:
  en: 'Hormonal or systemic herbicide injury'
  es: 'Daño por herbicida hormonal o sistémico'
  pt: 'Dano por herbicida hormonal ou sistêmico'
  hi: 'हार्मोन वाले या दैहिक खरपतवारनाशी का असर'
aliases:
  en:
    [
      'hormonal herbicide',
      'hormone weedkiller damage',
      'herbicide drift',
      'spray drift',
      'auxin injury',
      'growth regulator injury',
      'glyphosate injury',
      'tank contamination',
    ]
  es:
    [
      'herbicida hormonal',
      'deriva de herbicida',
      'daño por hormonal',
      'daño por glifosato',
      'contaminación del tanque',
    ]
  pt:
    [
      'herbicida hormonal',
      'deriva de herbicida',
      'fito de hormonal',
      'dano por glifosato',
      'contaminação do tanque',
    ]
  hi:
    [
      'हार्मोन वाला खरपतवारनाशी',
      'हार्मोनल खरपतवारनाशी',
      'उड़कर आई दवा का असर',
      'hormone wali dawa',
      'udkar aayi dawa ka asar',
    ]
symptoms:
  en: 'The youngest leaves cup, crinkle or narrow to straps, and stalks twist, while staying green. Glyphosate instead turns the newest leaves bright yellow.'
  es: 'Las hojas más nuevas se acopan, se arrugan o se afinan como cintas, y los tallos se tuercen, sin perder el verde. El glifosato, en cambio, pone muy amarillas las hojas nuevas.'
  pt: 'As folhas mais novas ficam em concha, enrugadas ou finas como fitas, e as hastes se torcem, sem perder o verde. Já o glifosato deixa as folhas novas bem amarelas.'
  hi: 'सबसे नई पत्तियाँ कटोरी जैसी, सिकुड़ी या फीते जैसी पतली हो जाती हैं और डंठल ऐंठते हैं, पर रंग हरा रहता है। ग्लाइफोसेट से नई पत्तियाँ चटख पीली पड़ती हैं।'
tell:
  en: 'twisted stalks and cupped new leaves soon after a spraying, worst along an edge or in strips'
  es: 'tallos torcidos y hojas nuevas acopadas poco después de una aplicación, peor en un borde o en franjas'
  pt: 'hastes torcidas e folhas novas em concha logo após uma pulverização, pior numa borda ou em faixas'
  hi: 'छिड़काव के कुछ दिन बाद ऐंठे डंठल और कटोरी जैसी नई पत्तियाँ, एक किनारे पर या पट्टियों में ज़्यादा'
action:
  en: 'Take dated photos and samples now, because the evidence fades. Find out what was sprayed nearby, or what your sprayer last held, then water and feed as usual.'
  es: 'Tome ya fotos con fecha y muestras, porque la evidencia se pierde. Averigüe qué se aplicó cerca o qué tuvo antes su fumigadora, y riegue y abone como siempre.'
  pt: 'Tire já fotos com data e amostras, porque a prova some. Descubra o que foi aplicado por perto ou o que havia no pulverizador, e irrigue e adube como sempre.'
  hi: 'अभी तारीख़ वाली फ़ोटो और नमूने लें, क्योंकि सबूत मिटते जाते हैं। पता करें कि पास में क्या छिड़का गया या आपकी टंकी में पहले क्या था; खाद-पानी हमेशा जैसा रखें।'
avoid:
  en: 'Do not pay for fungicide or an "antidote": nothing reverses it. Do not add more weedkiller, compost the tops, keep seed, or clear the plants before sampling.'
  es: 'No gaste en fungicida ni en "antídotos": nada lo revierte. No aplique más herbicida, no composte el follaje, no guarde semilla ni arranque las plantas antes de muestrear.'
  pt: 'Não gaste com fungicida nem "antídoto": nada reverte o dano. Não aplique mais herbicida, não composte a rama, não guarde semente nem arranque as plantas antes de amostrar.'
  hi: 'फफूंदनाशक या किसी "काट" पर पैसा न लगाएँ: असर पलटता नहीं। और खरपतवारनाशी न डालें, बेल की खाद न बनाएँ, बीज न रखें, और नमूने से पहले पौधे न हटाएँ।'
confirm:
  en: 'Walk in from the worst edge to see if it fades, and look for twisted tomatoes, beans or broadleaf weeds. Only a laboratory can prove it.'
  es: 'Camine desde el borde más dañado para ver si disminuye, y busque tomates, frijoles o malezas de hoja ancha torcidos. Solo un laboratorio puede probarlo.'
  pt: 'Ande a partir da borda mais atingida para ver se diminui, e procure tomate, feijão ou mato de folha larga torcidos. Só um laboratório comprova.'
  hi: 'सबसे खराब किनारे से अंदर चलकर देखें कि असर घटता है या नहीं, और टमाटर, सेम या चौड़ी पत्ती के खरपतवार में ऐंठन खोजें। पक्का सबूत प्रयोगशाला से ही मिलता है।'
lookAgain:
  en: 'Photograph the same plants every week, watching the newest leaves. Dig a few in three weeks and look for cracked tubers.'
  es: 'Fotografíe las mismas plantas cada semana y fíjese en las hojas nuevas. En tres semanas saque algunas y busque papas rajadas.'
  pt: 'Fotografe as mesmas plantas toda semana, de olho nas folhas novas. Em três semanas, arranque algumas e procure batatas rachadas.'
  hi: 'हर हफ़्ते उन्हीं पौधों की फ़ोटो लें और नई पत्तियों पर नज़र रखें। तीन हफ़्ते बाद कुछ पौधे खोदकर फटे आलू देखें।'
otherwise:
  en: 'If it matches manured ground or began at emergence, think of herbicide carryover. Scattered plants with mottled or stiff leaves point to a virus, and insects in the curl to aphids.'
  es: 'Si coincide con el suelo abonado con estiércol o empezó al nacer, piense en residuo de herbicida. Plantas sueltas con hojas moteadas o tiesas indican virus; insectos en el pliegue, pulgones.'
  pt: 'Se coincide com a área estercada ou começou na emergência, pense em resíduo de herbicida. Plantas isoladas com folhas mosqueadas ou duras indicam vírus; insetos na dobra, pulgões.'
  hi: 'असर गोबर खाद वाली जगह से मेल खाए या उगते ही दिखा हो, तो बची हुई दवा का असर सोचें। इक्का-दुक्का पौधों की चितकबरी या कड़ी पत्तियाँ वायरस की, और मुड़ी पत्ती में कीड़े माहू की निशानी हैं।'
sampling:
  en: 'With gloves, bag the newest shoots of damaged and of sound plants separately, label them, and chill or freeze them as the laboratory asks. Keep dated photos, a sketch of the field, the wind on spray days and your own spray record.'
  es: 'Con guantes, embolse por separado brotes nuevos de plantas dañadas y sanas, rotúlelos y refrigérelos o congélelos según pida el laboratorio. Guarde fotos con fecha, un croquis del lote, el viento de los días de aplicación y su registro de aplicaciones.'
  pt: 'Com luvas, ensaque separadamente ponteiros de plantas atingidas e sadias, identifique e refrigere ou congele como o laboratório pedir. Guarde fotos com data, um croqui da área, o vento dos dias de aplicação e seu registro de pulverizações.'
  hi: 'दस्ताने पहनकर खराब और स्वस्थ पौधों की नई कोंपलें अलग थैलियों में रखें, पर्ची लगाएँ और प्रयोगशाला के कहे अनुसार ठंडा रखें या जमाएँ। तारीख़ वाली फ़ोटो, खेत का नक्शा, छिड़काव के दिनों की हवा और अपने छिड़काव का ब्योरा सँभालें।'
situations:
  - id: seed_tubers
    part: tuber
    given: [seed_crop]
    urgency: URGENT
    symptoms: &tuberSymptoms
      en: 'Tubers are small, cracked, folded or misshapen, sometimes with skin like elephant hide. The tops were often twisted or yellow some weeks before.'
      es: 'Las papas salen chicas, rajadas, con pliegues o deformes, a veces con piel de elefante. A menudo el follaje estuvo torcido o amarillo semanas antes.'
      pt: 'As batatas saem miúdas, rachadas, com dobras ou deformadas, às vezes com pele de elefante. Muitas vezes a rama esteve torcida ou amarela semanas antes.'
      hi: 'आलू छोटे, फटे, सिलवटदार या बेडौल होते हैं, कभी छिलका हाथी की खाल जैसा। अक्सर कुछ हफ़्ते पहले बेल ऐंठी या पीली रही होती है।'
    action: &holdSeed
      en: "Take samples today and hold this crop back from use as seed. Tell your certifier and insurer: even a light dose can harm next season's plants."
      es: 'Tome muestras hoy y no destine este cultivo a semilla. Avise al inspector y a su aseguradora: hasta una dosis leve puede dañar la próxima siembra.'
      pt: 'Colete amostras hoje e não destine esta lavoura a semente. Avise a certificadora e o seguro: até uma dose leve pode prejudicar o próximo plantio.'
      hi: 'आज ही नमूने लें और इस फसल को बीज में जाने से रोकें। प्रमाणन संस्था और बीमा कंपनी को बताएँ: हल्का असर भी अगली फसल बिगाड़ सकता है।'
    confirm: &tuberConfirm
      en: 'See whether the faulty tubers come from one edge or from sprayer strips. Only a laboratory residue test can prove it.'
      es: 'Vea si las papas defectuosas vienen de un borde o de franjas de la fumigadora. Solo un análisis de residuos puede probarlo.'
      pt: 'Veja se as batatas com defeito vêm de uma borda ou de faixas do pulverizador. Só a análise de resíduos comprova.'
      hi: 'देखें कि खराब आलू एक किनारे से या छिड़काव की पट्टियों से निकले हैं या नहीं। पक्का सबूत अवशेष की जाँच से ही मिलता है।'
    lookAgain: &tuberLookAgain
      en: 'Check tubers from other parts of the field this week, to see how far it reaches.'
      es: 'Revise esta semana papas de otras partes del lote, para ver hasta dónde llega.'
      pt: 'Confira nesta semana batatas de outras partes da área, para ver até onde vai.'
      hi: 'इसी हफ़्ते खेत के दूसरे हिस्सों के आलू देखें, ताकि पता चले असर कहाँ तक है।'
    recovery: &tuberRecovery
      en: 'Cracked or misshapen tubers stay that way, and may hold residue until next season.'
      es: 'Las papas rajadas o deformes quedan así, y pueden conservar residuos hasta la próxima siembra.'
      pt: 'Batatas rachadas ou deformadas ficam assim, e podem guardar resíduo até o próximo plantio.'
      hi: 'फटे या बेडौल आलू वैसे ही रहेंगे, और उनमें दवा का अंश अगली बुवाई तक रह सकता है।'
  - id: tubers_at_sale
    part: tuber
    given: [harvesting]
    urgency: URGENT
    symptoms: *tuberSymptoms
    action: &holdSale
      en: 'Hold the crop back from sale and the kitchen, and take samples today. Ask a laboratory or local adviser about a residue test, and tell your insurer.'
      es: 'No venda ni consuma esta cosecha por ahora, y tome muestras hoy. Consulte a un laboratorio o técnico por un análisis de residuos, y avise a su aseguradora.'
      pt: 'Não venda nem consuma esta colheita por enquanto, e colete amostras hoje. Consulte um laboratório ou agrônomo sobre análise de resíduos, e avise o seguro.'
      hi: 'यह उपज अभी न बेचें, न खाएँ, और आज ही नमूने लें। अवशेष की जाँच के लिए प्रयोगशाला या कृषि सलाहकार से पूछें, और बीमा कंपनी को बताएँ।'
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: mature_tubers
    part: tuber
    stages: [maturation, harvested]
    urgency: URGENT
    symptoms: *tuberSymptoms
    action: *holdSale
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: most_tubers
    part: tuber
    given: [most_of_crop]
    urgency: URGENT
    symptoms: *tuberSymptoms
    action: *holdSale
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: tubers
    part: tuber
    urgency: MEDIUM
    symptoms: *tuberSymptoms
    action:
      en: 'Mark the affected rows and sample their tubers this week. Plan to lift them separately, and ask about a residue test before any are sold or eaten.'
      es: 'Marque los surcos afectados y muestree sus papas esta semana. Coséchelos aparte y consulte por un análisis de residuos antes de vender o comer.'
      pt: 'Marque as linhas atingidas e amostre as batatas nesta semana. Colha à parte e consulte sobre análise de resíduos antes de vender ou comer.'
      hi: 'प्रभावित कतारों पर निशान लगाएँ और इसी हफ़्ते आलू के नमूने लें। इन्हें अलग खोदें, और बेचने या खाने से पहले अवशेष की जाँच के बारे में पूछें।'
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: glyphosate_on_seed_crop
    given: [glyphosate_product, seed_crop]
    urgency: URGENT
    symptoms: &glyphosateSymptoms
      en: 'The newest leaflets turn bright yellow from their base within about a week, and growth stalls. Glyphosate moves through the whole plant and into the tubers.'
      es: 'En una semana, más o menos, las hojitas más nuevas amarillean desde la base y el crecimiento se frena. El glifosato recorre toda la planta y llega a las papas.'
      pt: 'Em cerca de uma semana, os folíolos mais novos amarelam a partir da base e o crescimento para. O glifosato circula pela planta toda e chega às batatas.'
      hi: 'करीब एक हफ़्ते में सबसे नई पत्तियाँ डंठल की ओर से चटख पीली पड़ती हैं और बढ़वार रुकती है। ग्लाइफोसेट पूरे पौधे में फैलकर कंदों तक जाता है।'
    action: *holdSeed
    recovery: &glyphosateRecovery
      en: 'Do not count on it. A heavy dose kills in about two weeks; after a light one the tops may green up, but tubers can crack and hold residue.'
      es: 'No cuente con ello. Una dosis fuerte mata en unas dos semanas; con una leve el follaje puede reverdecer, pero las papas pueden rajarse y guardar residuos.'
      pt: 'Não conte com isso. Dose forte mata em cerca de duas semanas; com dose leve a rama pode reverdecer, mas as batatas podem rachar e guardar resíduo.'
      hi: 'इसका भरोसा न करें। ज़्यादा दवा से पौधा करीब दो हफ़्ते में मर जाता है; कम से बेल फिर हरी हो सकती है, पर आलू फट सकते हैं और उनमें अंश रह सकता है।'
  - id: seed_crop
    given: [seed_crop]
    urgency: URGENT
    action: *holdSeed
  - id: close_to_sale
    given: [harvesting]
    urgency: URGENT
    action: *holdSale
    recovery:
      en: 'The tops matter little this late. The question is residue in the tubers, which only a test can answer.'
      es: 'A esta altura el follaje importa poco. La duda son los residuos en las papas, y solo un análisis la resuelve.'
      pt: 'A esta altura a rama importa pouco. A dúvida é o resíduo nas batatas, e só a análise responde.'
      hi: 'अब बेल का ख़ास महत्व नहीं। सवाल आलू में दवा के अंश का है, जो जाँच से ही पता चलेगा।'
  - id: glyphosate_widespread
    stages: [tuber_initiation, bulking]
    given: [glyphosate_product, most_of_crop]
    urgency: URGENT
    symptoms: *glyphosateSymptoms
    action: &sampleToday
      en: 'Take samples and photos today, and call an adviser and your insurer. Reporting deadlines can be short. Hold the crop until you know about residue.'
      es: 'Tome muestras y fotos hoy, y llame a un técnico y su aseguradora. Los plazos para reportar pueden ser cortos. Retenga la cosecha hasta saber si hay residuos.'
      pt: 'Colete amostras e fotos hoje, e chame um agrônomo e o seguro. O prazo para comunicar pode ser curto. Segure a colheita até saber se há resíduo.'
      hi: 'आज ही नमूने और फ़ोटो लें, और सलाहकार व बीमा कंपनी को बताएँ। सूचना देने का समय कम हो सकता है। अवशेष का पता चलने तक उपज रोककर रखें।'
    recovery: *glyphosateRecovery
  - id: dirty_tank_widespread
    stages: [tuber_initiation, bulking]
    given: [dirty_tank, most_of_crop]
    urgency: URGENT
    symptoms: &tankSymptoms
      en: "New growth twists, cups or yellows days after your own spraying. It follows the sprayer's passes, and is worst where the first load went."
      es: 'Los brotes se tuercen, se acopan o amarillean días después de su propia aplicación. Sigue las pasadas de la fumigadora y es peor donde cayó la primera carga.'
      pt: 'A brotação torce, enconcha ou amarela dias depois da sua pulverização. Segue as passadas do pulverizador e é pior onde foi o primeiro tanque.'
      hi: 'अपने छिड़काव के कुछ दिन बाद नई बढ़वार ऐंठती, मुड़ती या पीली पड़ती है। असर छिड़काव की पट्टियों में होता है, और पहली टंकी वाली जगह सबसे ज़्यादा।'
    action:
      en: "Stop using that sprayer, take samples today and call an adviser. Keep some of the tank's leftovers before cleaning it as the weedkiller's label says, and hold the crop until you know about residue."
      es: 'Deje de usar esa fumigadora, tome muestras hoy y llame a un técnico. Guarde algo del sobrante antes de lavarla según la etiqueta del herbicida, y retenga la cosecha hasta saber si hay residuos.'
      pt: 'Pare de usar esse pulverizador, colete amostras hoje e chame um agrônomo. Guarde um pouco da sobra antes de lavar conforme a bula do herbicida, e segure a colheita até saber se há resíduo.'
      hi: 'वह स्प्रेयर बंद करें, आज ही नमूने लें और सलाहकार को बुलाएँ। टंकी का थोड़ा बचा घोल रखकर उसे खरपतवारनाशी के लेबल के अनुसार धोएँ, और अवशेष का पता चलने तक उपज रोकें।'
  - id: widespread
    stages: [tuber_initiation, bulking]
    given: [most_of_crop]
    urgency: URGENT
    action: *sampleToday
    recovery:
      en: 'The tops may grow on, but this is when tubers suffer most. Expect fewer good ones, with some small or cracked.'
      es: 'El follaje puede seguir creciendo, pero es la etapa en que más sufren las papas. Espere menos papa buena, con algunas chicas o rajadas.'
      pt: 'A rama pode seguir crescendo, mas é nesta fase que as batatas mais sofrem. Espere menos batata boa, com algumas miúdas ou rachadas.'
      hi: 'बेल बढ़ती रह सकती है, पर इसी समय कंदों पर सबसे ज़्यादा असर पड़ता है। अच्छे आलू कम निकलेंगे, कुछ छोटे या फटे होंगे।'
  - id: glyphosate
    given: [glyphosate_product]
    urgency: MEDIUM
    symptoms: *glyphosateSymptoms
    action:
      en: 'Mark the affected rows and take samples now, while residue can be found. Clean any sprayer that held it, lift those rows separately and keep no seed from them.'
      es: 'Marque los surcos afectados y tome muestras ya, mientras se detecte el residuo. Lave la fumigadora que lo tuvo, coseche esos surcos aparte y no guarde semilla de ellos.'
      pt: 'Marque as linhas atingidas e colete amostras já, enquanto o resíduo aparece. Lave o pulverizador usado, colha essas linhas à parte e não guarde semente delas.'
      hi: 'प्रभावित कतारों पर निशान लगाएँ और अंश मिटने से पहले नमूने लें। जिस टंकी में यह दवा थी उसे धोएँ, ये कतारें अलग खोदें और इनसे बीज न रखें।'
    recovery: *glyphosateRecovery
  - id: dirty_tank
    given: [dirty_tank]
    urgency: MEDIUM
    symptoms: *tankSymptoms
    action:
      en: "Stop using that sprayer until tank, hoses, filters and nozzles are cleaned. Follow the weedkiller's label, as water alone may not do. First keep some leftover mix, and sample the plants."
      es: 'No use esa fumigadora hasta lavar tanque, mangueras, filtros y boquillas. Siga la etiqueta del herbicida, pues el agua sola puede no bastar. Antes guarde algo del sobrante y muestree las plantas.'
      pt: 'Não use esse pulverizador até lavar tanque, mangueiras, filtros e bicos. Siga a bula do herbicida, pois só água pode não bastar. Antes, guarde um pouco da sobra e amostre as plantas.'
      hi: 'टंकी, पाइप, फ़िल्टर और नोज़ल धोए बिना वह स्प्रेयर न चलाएँ। खरपतवारनाशी का लेबल मानें, सिर्फ़ पानी शायद काफ़ी न हो। पहले थोड़ा बचा घोल और पौधों के नमूने रख लें।'
  - id: mild_auxin
    stages: [sprouting, vegetative]
    given: [auxin_product]
    without: [most_of_crop]
    urgency: MEDIUM
    recovery:
      en: 'After a light dose before tubers set, new leaves often come normal in a few weeks. The tubers may still hold residue, so keep none for seed.'
      es: 'Con una dosis leve antes de formarse las papas, las hojas nuevas suelen salir normales en unas semanas. Las papas aún pueden tener residuos; no guarde semilla.'
      pt: 'Com dose leve antes de as batatas se formarem, as folhas novas costumam sair normais em algumas semanas. As batatas ainda podem ter resíduo; não guarde semente.'
      hi: 'शुरुआत में हल्का असर हो तो कुछ हफ़्तों में नई पत्तियाँ अक्सर ठीक निकलती हैं। फिर भी आलू में अंश रह सकता है, इसलिए बीज न रखें।'
  - id: usual
    urgency: MEDIUM
answers:
  recovery:
    en: 'It depends on the product and the dose, and the newest leaves will tell you over the next few weeks. Even if the tops improve, tubers can be deformed or hold residue.'
    es: 'Depende del producto y la dosis; las hojas nuevas lo dirán en las próximas semanas. Aunque el follaje mejore, las papas pueden deformarse o tener residuos.'
    pt: 'Depende do produto e da dose; as folhas novas vão mostrar nas próximas semanas. Mesmo que a rama melhore, as batatas podem deformar ou ter resíduo.'
    hi: 'यह दवा और उसकी मात्रा पर है; अगले कुछ हफ़्तों में नई पत्तियों से पता चलेगा। बेल सुधर जाए तब भी आलू बेडौल हो सकते हैं या उनमें अंश रह सकता है।'
  yield:
    en: 'A light, early dose may cost little. Around tuber set it can cost much, in small and cracked tubers, and residue may stop a sale.'
    es: 'Una dosis leve y temprana puede costar poco. Al formarse las papas puede costar mucho, en papa chica y rajada, y los residuos pueden impedir la venta.'
    pt: 'Dose leve e cedo pode custar pouco. Na formação das batatas pode custar muito, em batata miúda e rachada, e o resíduo pode impedir a venda.'
    hi: 'शुरू में हल्के असर से नुकसान कम हो सकता है। कंद बनते समय आलू छोटे और फटे होने से बड़ा नुकसान हो सकता है, और अवशेष से बिक्री रुक सकती है।'
  spread:
    en: 'It does not pass between plants. More may show it for a week or two, as the lighter doses take effect.'
    es: 'No pasa de una planta a otra. Puede verse en más durante una o dos semanas, al hacer efecto las dosis más leves.'
    pt: 'Não passa de uma planta para outra. Pode aparecer em mais por uma ou duas semanas, conforme as doses leves fazem efeito.'
    hi: 'यह एक पौधे से दूसरे में नहीं फैलता। जिन पर कम दवा पड़ी, उनमें असर एक-दो हफ़्ते बाद तक दिख सकता है।'
  spraying: no_spray_helps
  organic: tell_certifier
  eating: herbicide_residue
  selling: hold_for_residue_test
  seed: herbicide_in_seed
  storing: label_and_separate
  prevention:
    en: 'Keep a separate sprayer for weedkiller, and tell neighbours where your potatoes are. Spray only in a light, steady breeze blowing away from them, never in dead calm or heat.'
    es: 'Tenga una fumigadora solo para herbicida y diga a sus vecinos dónde está su papa. Aplique solo con brisa suave que se aleje del cultivo, nunca con calma total ni calor.'
    pt: 'Tenha um pulverizador só para herbicida e avise os vizinhos onde está sua batata. Aplique só com brisa leve soprando para longe dela, nunca sem vento nenhum ou no calor.'
    hi: 'खरपतवारनाशी के लिए अलग स्प्रेयर रखें और पड़ोसियों को बताएँ कि आलू कहाँ लगा है। छिड़काव तभी करें जब हल्की हवा आलू से दूर बह रही हो; बिल्कुल थमी हवा या गर्मी में नहीं।'
sources:
  - https://cropwatch.unl.edu/potato/injury_by_application
  - https://farmtario.com/crops/herbicide-injury-rising-in-potato-fields/
  - http://www.valleypotatogrower.com/flipbookJan2019mag/flipbook/inc/html/12.html
  - https://extension.unl.edu/statewide/dodge/herbicide-drift/
  - https://cropwatch.unl.edu/potato/injury_by_drift
  - https://www.potatonewstoday.com/2018/03/30/injury-prone-what-dicamba-damage-does-to-potatoes-and-how-to-fight-it/
  - https://www.intechopen.com/books/herbicides-physiology-of-action-and-safety/potato-production-near-glyphosate-resistant-crops-injury-potential
  - https://ipm-drift.cfaes.ohio-state.edu/dicamba-and-24-d-fact-sheet-series/responding-drift-damage/action-steps
