category: environmental
prevalence: occasional
parts: [foliage, tuber]
stages: [sprouting, vegetative, tuber_initiation, bulking]
facts:
  usually: [young_leaves, cupped, stunted, since_emergence, follows_ground, manure, cracks, knobs]
  sometimes:
    [
      herbicide_last_season,
      residual_product,
      seed_exposed,
      twisted,
      strap_leaves,
      yellowing,
      yellow_veins,
      bleached,
      poor_emergence,
      many_sprouts,
      stubby_roots,
      other_plants_hurt,
      follows_seed_lot,
      patches,
      whole_field,
      most_of_crop,
      few_tubers,
    ]
  seldom: [spreading, old_leaves, after_grass, auxin_product]
  rarely:
    [
      sudden,
      new_growth_clean,
      field_edge,
      covered_spared,
      insects,
      leaf_spots,
      blackened,
      white_mould,
      stem_cankers,
      root_cysts,
      recovers_overnight,
      neighbours_too,
      soft_wet,
      looks_healthy,
    ]
lookAlikes: [herbicide_hormonal, plrv, pvy, rhizoctonia, cyst_nematode, compaction, magnesium]
name:
  en: 'Herbicide carryover'
  es: 'Residuo de herbicida'
  pt: 'Resíduo de herbicida'
  hi: 'बचे हुए खरपतवारनाशी का असर'
aliases:
  en:
    [
      'herbicide carryover',
      'carryover',
      'herbicide residue',
      'residual herbicide',
      'contaminated manure',
      'contaminated compost',
      'killer compost',
    ]
  es:
    [
      'residuo de herbicida',
      'herbicida residual',
      'residualidad',
      'estiércol contaminado',
      'compost contaminado',
    ]
  pt:
    [
      'resíduo de herbicida',
      'herbicida residual',
      'efeito residual',
      'esterco contaminado',
      'composto contaminado',
    ]
  hi:
    [
      'बचे हुए खरपतवारनाशी का असर',
      'खरपतवारनाशी अवशेष',
      'पिछली फसल की दवा का असर',
      'pichli fasal ki dawa ka asar',
      'dawa ka avshesh',
    ]
symptoms:
  en: 'Plants come up slowly or stunted, and each new leaf is cupped, fern-like, yellow or bleached. It follows the old field, the manured ground or one seed lot.'
  es: 'Las plantas nacen lentas o enanas, y cada hoja nueva sale acopada, como helecho, amarilla o blanquecina. Coincide con el lote anterior, el suelo estercolado o un lote de semilla.'
  pt: 'As plantas nascem devagar ou raquíticas, e cada folha nova sai em concha, como samambaia, amarela ou esbranquiçada. Acompanha o talhão antigo, a área estercada ou um lote de semente.'
  hi: 'पौधे देर से या बौने उगते हैं, और हर नई पत्ती कटोरी जैसी, पतली, पीली या सफ़ेद निकलती है। असर पुराने खेत की हद, खाद वाली जगह या बीज की एक खेप से मेल खाता है।'
tell:
  en: "leaf after leaf coming out deformed, matching the manured ground, last year's field or one seed lot"
  es: 'una hoja deforme tras otra, justo en el suelo estercolado, el lote del año pasado o un lote de semilla'
  pt: 'uma folha deformada atrás da outra, bem na área estercada, no talhão do ano passado ou num lote de semente'
  hi: 'एक के बाद एक बिगड़ी पत्तियाँ, ठीक खाद वाली जगह, पिछले साल के खेत या बीज की एक खेप में'
action:
  en: "Trace the source: last season's sprays, any manure or mulch, and the seed. Stop using what you suspect, take samples, and water and feed as usual."
  es: 'Busque el origen: herbicidas de la campaña pasada, estiércol o cobertura, y semilla. Deje de usar lo sospechoso, tome muestras, y riegue y abone como siempre.'
  pt: 'Procure a origem: herbicidas da safra passada, esterco ou cobertura, e semente. Pare de usar o que for suspeito, colete amostras, e irrigue e adube como sempre.'
  hi: 'स्रोत खोजें: पिछली फसल की दवा, गोबर खाद या पुआल, और बीज। जिस पर शक हो उसे रोकें, नमूने लें और खाद-पानी हमेशा जैसा रखें।'
avoid:
  en: 'Do not pay for fungicide, tonics or an "antidote", or add more weedkiller. Do not compost the tops, keep seed, or replant potatoes, beans or tomatoes there untested.'
  es: 'No gaste en fungicida, estimulantes ni "antídotos", ni aplique más herbicida. No composte el follaje, no guarde semilla ni resiembre ahí papa, frijol o tomate sin hacer una prueba.'
  pt: 'Não gaste com fungicida, estimulante ou "antídoto", nem aplique mais herbicida. Não composte a rama, não guarde semente nem replante ali batata, feijão ou tomate sem testar.'
  hi: 'फफूंदनाशक, टॉनिक या किसी "काट" पर पैसा न लगाएँ, और खरपतवारनाशी न डालें। बेल की खाद न बनाएँ, बीज न रखें, और बिना जाँचे वहाँ आलू, सेम या टमाटर न लगाएँ।'
confirm:
  en: 'Sow beans or peas in pots of the suspect soil or manure mix, and in clean soil beside them. Deformed seedlings in only the suspect pots, after three weeks, point to residue.'
  es: 'Siembre frijol o arveja en macetas con el suelo o la mezcla sospechosa, y al lado en suelo limpio. Si a las tres semanas solo se deforman las primeras, indica residuo.'
  pt: 'Semeie feijão ou ervilha em vasos com o solo ou a mistura suspeita, e ao lado em solo limpo. Se em três semanas só os primeiros deformarem, indica resíduo.'
  hi: 'शक वाली मिट्टी या खाद मिले गमलों में, और साथ में साफ़ मिट्टी में, सेम या मटर बोएँ। तीन हफ़्ते बाद सिर्फ़ शक वाले गमलों के पौधे बिगड़ें तो दवा का अंश होने का संकेत है।'
lookAgain:
  en: 'Check the newest leaves every week, and dig a few plants in three weeks to see roots and tubers.'
  es: 'Revise las hojas nuevas cada semana, y en tres semanas saque unas plantas para ver raíces y papas.'
  pt: 'Olhe as folhas novas toda semana, e em três semanas arranque algumas plantas para ver raízes e batatas.'
  hi: 'हर हफ़्ते नई पत्तियाँ देखें, और तीन हफ़्ते बाद कुछ पौधे खोदकर जड़ें और कंद जाँचें।'
otherwise:
  en: 'If it came suddenly and fades from one edge, think of drift. Dig a plant: brown cankers, tiny cysts or a hard layer point to Rhizoctonia, nematodes or compaction.'
  es: 'Si llegó de golpe y disminuye desde un borde, piense en deriva. Saque una planta: llagas pardas, quistes diminutos o una capa dura indican rizoctonia, nematodos o compactación.'
  pt: 'Se veio de repente e diminui a partir de uma borda, pense em deriva. Arranque uma planta: cancros, cistos miúdos ou camada dura indicam rizoctônia, nematoide ou compactação.'
  hi: 'असर अचानक आया हो और एक किनारे से घटता जाए, तो उड़कर आई दवा सोचें। पौधा खोदें: भूरे घाव, बारीक दाने या सख़्त परत राइज़ोक्टोनिया, सूत्रकृमि या दबी मिट्टी बताते हैं।'
sampling:
  en: "Bag plants and root-depth soil from the bad and the good parts separately, label them, and keep them as the laboratory asks. Keep some of the manure or mulch, some seed with its label, receipts and the field's spray records."
  es: 'Embolse por separado plantas y suelo de la zona de raíces, de la parte mala y de la buena; rotule y conserve como pida el laboratorio. Guarde algo del estiércol o cobertura, semilla con su etiqueta, facturas y el registro de aplicaciones.'
  pt: 'Ensaque separadamente plantas e solo da zona das raízes, da parte ruim e da boa; identifique e conserve como o laboratório pedir. Guarde um pouco do esterco ou cobertura, semente com a etiqueta, notas e o registro de aplicações.'
  hi: 'खराब और अच्छे हिस्से से पौधे और जड़ों के पास की मिट्टी अलग थैलियों में लें, पर्ची लगाएँ और प्रयोगशाला के कहे अनुसार रखें। थोड़ी खाद या पुआल, टैग समेत कुछ बीज, रसीदें और खेत के छिड़काव का ब्योरा सँभालें।'
situations:
  - id: tubers_source_in_use
    part: tuber
    given: [source_in_use]
    urgency: URGENT
    symptoms: &tuberSymptoms
      en: 'New tubers are few, small, cracked or folded. Seed tubers that hold residue make many weak, branched or cauliflower-like sprouts.'
      es: 'Las papas nuevas son pocas, chicas, rajadas o con pliegues. La semilla con residuo da muchos brotes débiles, ramificados o como coliflor.'
      pt: 'As batatas novas são poucas, miúdas, rachadas ou com dobras. A semente com resíduo solta muitos brotos fracos, ramificados ou como couve-flor.'
      hi: 'नए आलू कम, छोटे, फटे या सिलवटदार होते हैं। दवा के अंश वाले बीज से बहुत-से कमज़ोर, शाखादार या फूलगोभी जैसे अंकुर निकलते हैं।'
    action: &stopSource
      en: 'Stop spreading that manure or planting that seed today. Set the rest aside, keep a sample and its label, and let the supplier know.'
      es: 'Deje hoy mismo de echar ese estiércol o de sembrar esa semilla. Aparte lo que queda, guarde una muestra con su etiqueta y avise al proveedor.'
      pt: 'Pare hoje de espalhar esse esterco ou de plantar essa semente. Separe o que sobrou, guarde uma amostra com a etiqueta e avise o fornecedor.'
      hi: 'वह खाद डालना या वह बीज बोना आज ही रोक दें। बचा हुआ अलग रखें, नमूना और टैग सँभालें और देने वाले को बता दें।'
    lookAgain: &tuberLookAgain
      en: 'Check tubers from other parts of the field or lot this week, to see how far it reaches.'
      es: 'Revise esta semana papas de otras partes del lote, para ver hasta dónde llega.'
      pt: 'Confira nesta semana batatas de outras partes da área ou do lote, para ver até onde vai.'
      hi: 'इसी हफ़्ते खेत या ढेर के दूसरे हिस्सों के आलू देखें, ताकि पता चले असर कहाँ तक है।'
    recovery: &tuberRecovery
      en: 'Deformed tubers stay that way, and residue in them can harm the plants that they grow into.'
      es: 'Las papas deformes quedan así, y su residuo puede dañar las plantas que nazcan de ellas.'
      pt: 'Batatas deformadas ficam assim, e o resíduo nelas pode prejudicar as plantas que nascerem delas.'
      hi: 'बेडौल आलू वैसे ही रहेंगे, और उनमें बचा अंश उनसे उगने वाले पौधों को बिगाड़ सकता है।'
  - id: seed_tubers
    part: tuber
    given: [seed_crop]
    urgency: URGENT
    symptoms: *tuberSymptoms
    action: &holdSeed
      en: "Take samples today and hold this crop back from use as seed. Tell your certifier: residue can pass through the tubers to next season's plants."
      es: 'Tome muestras hoy y no destine este cultivo a semilla. Avise al inspector: el residuo puede pasar por las papas a la próxima siembra.'
      pt: 'Colete amostras hoje e não destine esta lavoura a semente. Avise a certificadora: o resíduo pode passar pelas batatas para o próximo plantio.'
      hi: 'आज ही नमूने लें और इस फसल को बीज में जाने से रोकें। प्रमाणन संस्था को बताएँ: दवा का अंश कंदों से अगली फसल में जा सकता है।'
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: tubers_at_sale
    part: tuber
    given: [harvesting]
    urgency: URGENT
    symptoms: *tuberSymptoms
    action: &holdSale
      en: 'Hold the crop back from sale and the kitchen, and take samples. Keep it apart, and ask a laboratory or local adviser about a residue test.'
      es: 'No venda ni consuma esta cosecha por ahora, y tome muestras. Téngala aparte y consulte a un laboratorio o técnico por un análisis de residuos.'
      pt: 'Não venda nem consuma esta colheita por enquanto, e colete amostras. Deixe separada e consulte um laboratório ou agrônomo sobre análise de resíduos.'
      hi: 'यह उपज अभी न बेचें, न खाएँ, और नमूने लें। इसे अलग रखें और अवशेष की जाँच के लिए प्रयोगशाला या कृषि सलाहकार से पूछें।'
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: tubers
    part: tuber
    urgency: MEDIUM
    symptoms: *tuberSymptoms
    action: *holdSale
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: source_in_use
    given: [source_in_use]
    urgency: URGENT
    action: *stopSource
  - id: seed_crop
    given: [seed_crop]
    urgency: URGENT
    action: *holdSeed
  - id: close_to_sale
    given: [harvesting]
    urgency: URGENT
    action: *holdSale
  - id: seed_residue
    given: [seed_exposed]
    urgency: MEDIUM
    symptoms: &seedSymptoms
      en: 'Emergence is slow and gappy, with many thin or branched shoots per eye, and sound plants beside bad ones. The source is the seed lot, not the soil.'
      es: 'La nacencia es lenta y con fallas, con muchos brotes finos o ramificados por ojo, y plantas sanas junto a las malas. El origen es la semilla, no el suelo.'
      pt: 'A emergência é lenta e falhada, com muitos brotos finos ou ramificados por olho, e plantas sadias ao lado das ruins. A origem é a semente, não o solo.'
      hi: 'जमाव धीमा और खाली जगहों वाला है, हर आँख से कई पतले या शाखादार कल्ले निकलते हैं, और खराब पौधों के बगल में अच्छे पौधे हैं। स्रोत बीज है, मिट्टी नहीं।'
    action: &seedAction
      en: 'Plant no more of this seed lot, and keep its label and some tubers. Count the gaps, tell the supplier, and ask an adviser whether replanting would pay.'
      es: 'No siembre más de este lote; guarde su etiqueta y algunas papas. Cuente las fallas, avise al proveedor y pregunte a un técnico si conviene resembrar.'
      pt: 'Não plante mais deste lote; guarde a etiqueta e algumas batatas. Conte as falhas, avise o fornecedor e pergunte a um agrônomo se compensa replantar.'
      hi: 'इस खेप का और बीज न बोएँ; टैग और कुछ आलू सँभाल लें। खाली जगहें गिनें, बीज देने वाले को बताएँ और सलाहकार से पूछें कि दोबारा बोना ठीक रहेगा या नहीं।'
    avoid: &seedAvoid
      en: 'Do not pay for fungicide, tonics or soil treatments: the residue is inside the seed. Do not keep seed from this crop.'
      es: 'No gaste en fungicida, estimulantes ni tratamientos de suelo: el residuo está dentro de la semilla. No guarde semilla de este cultivo.'
      pt: 'Não gaste com fungicida, estimulante ou tratamento de solo: o resíduo está dentro da semente. Não guarde semente desta lavoura.'
      hi: 'फफूंदनाशक, टॉनिक या मिट्टी के उपचार पर पैसा न लगाएँ: अंश बीज के अंदर है। इस फसल से बीज न रखें।'
    confirm: &seedConfirm
      en: 'Dig in the gaps and look for firm seed with bunched, swollen sprouts. Compare with another seed lot in the same soil; a laboratory can test the tubers.'
      es: 'Escarbe en las fallas y busque semilla firme con brotes amontonados e hinchados. Compare con otro lote en el mismo suelo; un laboratorio puede analizar las papas.'
      pt: 'Cave nas falhas e procure semente firme com brotos amontoados e inchados. Compare com outro lote no mesmo solo; um laboratório pode analisar as batatas.'
      hi: 'खाली जगहों में खोदकर गुच्छेदार, फूले अंकुरों वाला सख़्त बीज खोजें। उसी मिट्टी में दूसरी खेप से मिलाएँ; प्रयोगशाला आलू की जाँच कर सकती है।'
    recovery: &seedRecovery
      en: 'Lightly affected plants come up weeks late and yield less. Badly affected seed may never come up.'
      es: 'Las plantas poco afectadas nacen con semanas de atraso y rinden menos. La semilla muy afectada puede no nacer.'
      pt: 'Plantas pouco atingidas nascem com semanas de atraso e produzem menos. Semente muito atingida pode nem nascer.'
      hi: 'हल्के असर वाले पौधे हफ़्तों देर से उगते हैं और कम उपज देते हैं। ज़्यादा असर वाला बीज शायद उगे ही नहीं।'
  - id: follows_seed_lot
    given: [follows_seed_lot, many_sprouts]
    urgency: MEDIUM
    symptoms: *seedSymptoms
    action: *seedAction
    avoid: *seedAvoid
    confirm: *seedConfirm
    recovery: *seedRecovery
  - id: own_soil_herbicide
    given: [own_spray, residual_product]
    urgency: MEDIUM
    symptoms:
      en: 'Leaves yellow along or between the veins, or sprouts swell and bend, after a soil-acting weedkiller. Heavy rain, sandy soil and cool, dull days make it worse.'
      es: 'Las hojas amarillean en las venas o entre ellas, o los brotes se hinchan y doblan, tras un herbicida de suelo. Empeora con lluvia fuerte, suelo arenoso y días fríos y nublados.'
      pt: 'As folhas amarelam nas nervuras ou entre elas, ou os brotos incham e entortam, após um herbicida de solo. Piora com chuva forte, solo arenoso e dias frios e nublados.'
      hi: 'मिट्टी में काम करने वाले खरपतवारनाशी के बाद पत्तियाँ नसों पर या उनके बीच पीली पड़ती हैं, या अंकुर फूलकर मुड़ते हैं। तेज़ बारिश, रेतीली मिट्टी और ठंडे, बदली वाले दिनों में असर बढ़ता है।'
    action:
      en: 'Apply no more weedkiller, and check its label against your variety and soil. Note the date, the rate and the rain since. If it is not meant for potato, take samples and call an adviser.'
      es: 'No aplique más herbicida y revise si la etiqueta admite su variedad y suelo. Anote la fecha, la dosis y la lluvia caída. Si no es para papa, tome muestras y llame a un técnico.'
      pt: 'Não aplique mais herbicida e veja se a bula admite sua variedade e solo. Anote a data, a dose e a chuva desde então. Se não é para batata, colete amostras e chame um agrônomo.'
      hi: 'और खरपतवारनाशी न डालें, और लेबल को अपनी किस्म व मिट्टी से मिलाएँ। तारीख़, मात्रा और तब से हुई बारिश लिख लें। दवा आलू के लिए न हो तो नमूने लें और सलाहकार को बुलाएँ।'
    recovery:
      en: "Slight yellowing from a weedkiller meant for potato often fades as the weather improves. Stunted plants, or those hit by another crop's product, may not catch up."
      es: 'Un amarilleo leve por un herbicida para papa suele pasar cuando mejora el tiempo. Las plantas enanas, o dañadas por un producto de otro cultivo, pueden no reponerse.'
      pt: 'Amarelado leve de herbicida próprio para batata costuma passar quando o tempo melhora. Plantas raquíticas, ou atingidas por produto de outra cultura, podem não reagir.'
      hi: 'आलू वाले खरपतवारनाशी से आया हल्का पीलापन मौसम सुधरने पर अक्सर चला जाता है। बौने रह गए या दूसरी फसल की दवा खाए पौधे शायद न सँभलें।'
  - id: manure
    given: [manure]
    urgency: MEDIUM
    symptoms:
      en: 'New leaves come out cupped or fern-like where manure, compost or mulch went. Some pasture weedkillers pass through hay and animals, and stay active in manure for years.'
      es: 'Las hojas nuevas salen acopadas o como helecho donde se echó estiércol, compost o paja. Algunos herbicidas de potrero pasan por el heno y los animales, y siguen activos años en el estiércol.'
      pt: 'As folhas novas saem em concha ou como samambaia onde foi esterco, composto ou palha. Alguns herbicidas de pastagem passam pelo feno e pelos animais, e ficam ativos por anos no esterco.'
      hi: 'जहाँ गोबर खाद, कम्पोस्ट या पुआल पड़ा, वहाँ नई पत्तियाँ कटोरी जैसी या बहुत पतली निकलती हैं। चारे पर डाली कुछ दवाएँ पशु के पेट से होकर गोबर में सालों असरदार रहती हैं।'
    action:
      en: 'Stop using that manure or compost, and rake off any loose mulch. Keep a sample, and ask the supplier what the grass or hay was treated with; they may not have known.'
      es: 'Deje de usar ese estiércol o compost y retire la cobertura suelta. Guarde una muestra y pregunte al proveedor con qué se trató el pasto o el heno; puede que no lo supiera.'
      pt: 'Pare de usar esse esterco ou composto e retire a cobertura solta. Guarde uma amostra e pergunte ao fornecedor o que foi aplicado no pasto ou no feno; ele pode nem saber.'
      hi: 'वह खाद या कम्पोस्ट डालना बंद करें और ऊपर बिछा पुआल हटा दें। नमूना रखें और देने वाले से पूछें कि चारे पर कौन-सी दवा पड़ी थी; हो सकता है उन्हें भी पता न हो।'
    recovery:
      en: 'Often not this season, since the manure releases more as it rots. Soil life breaks it down over time; test with beans before the next sensitive crop.'
      es: 'A menudo no en esta campaña, pues el estiércol suelta más al descomponerse. El suelo lo degrada con el tiempo; pruebe con frijol antes de otro cultivo sensible.'
      pt: 'Muitas vezes não nesta safra, pois o esterco solta mais ao se decompor. O solo degrada com o tempo; teste com feijão antes de outra cultura sensível.'
      hi: 'अक्सर इस मौसम में नहीं, क्योंकि खाद सड़ते हुए और दवा छोड़ती है। मिट्टी इसे धीरे-धीरे ख़त्म करती है; अगली नाज़ुक फसल से पहले सेम बोकर जाँचें।'
  - id: previous_crop
    given: [herbicide_last_season]
    urgency: MEDIUM
    action:
      en: 'Find out which weedkillers this ground had in the last three years. Check their labels for following crops, and sample plants and soil from good and bad parts.'
      es: 'Averigüe qué herbicidas recibió este terreno en los últimos tres años. Vea qué dicen sus etiquetas sobre el cultivo siguiente, y muestree plantas y suelo de partes buenas y malas.'
      pt: 'Descubra quais herbicidas esta área recebeu nos últimos três anos. Veja o que as bulas dizem da cultura seguinte, e amostre plantas e solo das partes boas e ruins.'
      hi: 'पता करें कि पिछले तीन साल में इस खेत में कौन-से खरपतवारनाशी पड़े। उनके लेबल पर अगली फसल की शर्तें देखें, और अच्छे व खराब हिस्सों से पौधे और मिट्टी के नमूने लें।'
  - id: usual
    urgency: MEDIUM
answers:
  recovery:
    en: 'Slowly, if at all, because the plants keep taking it up. Mild cases may improve as roots grow past it; badly deformed plants rarely catch up.'
    es: 'Despacio, si acaso, porque las plantas lo siguen absorbiendo. Los casos leves pueden mejorar al profundizar las raíces; las muy deformes rara vez se reponen.'
    pt: 'Devagar, se tanto, porque as plantas continuam absorvendo. Casos leves podem melhorar quando as raízes aprofundam; as muito deformadas raramente reagem.'
    hi: 'धीरे-धीरे, या शायद नहीं, क्योंकि पौधे इसे सोखते रहते हैं। जड़ें गहरी जाने पर हल्का असर सुधर सकता है; बहुत बिगड़े पौधे कम ही सँभलते हैं।'
  yield: smaller_tubers
  spread:
    en: 'It does not pass between plants. It does move with the manure, soil, tops or seed that hold it.'
    es: 'No pasa de una planta a otra. Sí viaja con el estiércol, la tierra, el follaje o la semilla que lo contienen.'
    pt: 'Não passa de uma planta para outra. Mas vai junto com o esterco, a terra, a rama ou a semente que o contêm.'
    hi: 'यह एक पौधे से दूसरे में नहीं फैलता। पर जिस खाद, मिट्टी, बेल या बीज में यह है, उसके साथ चला जाता है।'
  spraying: no_spray_helps
  organic: tell_certifier
  eating: herbicide_residue
  selling: hold_for_residue_test
  seed: herbicide_in_seed
  storing: label_and_separate
  prevention:
    en: "Keep spray records, ask for them on rented land, and obey each label's interval before potatoes. Test bought manure or compost with beans first, and plant certified seed."
    es: 'Lleve registro de aplicaciones, pídalo en tierra arrendada y respete el intervalo de cada etiqueta antes de sembrar papa. Pruebe con frijol el estiércol o compost comprado, y use semilla certificada.'
    pt: 'Anote as aplicações, peça o histórico em terra arrendada e respeite o intervalo de cada bula antes da batata. Teste com feijão o esterco ou composto comprado, e use semente certificada.'
    hi: 'छिड़काव का ब्योरा रखें, ठेके की ज़मीन का भी पूछें, और आलू से पहले लेबल पर लिखा अंतर मानें। खरीदी खाद को पहले सेम बोकर जाँचें, और प्रमाणित बीज बोएँ।'
sources:
  - https://potatoes.news/?p=38552
  - https://amr.swoogo.com/PAA2020/session/280308/tools-for-detecting-herbicide-injury-in-potato
  - https://www.potatogrower.com/2022/01/longterm-danger
  - http://cropwatch.unl.edu/potato/injury_by_carryover
  - http://www.scielo.br/scielo.php?script=sci_arttext&pid=S1807-86212018000100203&lng=pt&nrm=iso
  - https://potatoes.news/potatoes-and-herbicide-part-1
  - https://docslib.org/doc/11412142/herbicide-residues-in-manure-compost-or-hay1-j
  - http://fwi.co.uk/machinery/damage-to-potato-crops-caused-by-manure-or-slurry.htm
  - https://www.intechopen.com/books/herbicides-physiology-of-action-and-safety/potato-production-near-glyphosate-resistant-crops-injury-potential
