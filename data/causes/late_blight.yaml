category: disease
prevalence: common
parts: [foliage, tuber]
stages: [vegetative, tuber_initiation, bulking, maturation, harvested]
facts:
  always: [dark_blotches, spreading, leaf_spots, humid_weather, rusty_flesh]
  usually: [white_mould, patches, stem_lesions]
  sometimes:
    [
      blackened,
      scorched,
      blight_nearby,
      neighbours_too,
      hollows,
      most_of_crop,
      sudden,
      young_leaves,
      old_leaves,
      cold_spell,
      saved_seed,
      soft_wet,
      foul_smell,
      shallow_tubers,
    ]
  seldom: [edge_scorch, whole_field, wilting]
  rarely:
    [
      new_growth_clean,
      covered_spared,
      strips,
      follows_ground,
      since_emergence,
      dry_spots,
      recovers_overnight,
      insects,
      looks_healthy,
      dry_soil,
    ]
lookAlikes: [frost, early_blight, gray_mold, herbicide_contact, blackleg, dry_rot, pink_rot]
name:
  en: 'Late blight'
  es: 'Tizón tardío'
  pt: 'Requeima'
  hi: 'पछेती झुलसा'
aliases:
  en:
    [
      'late blight',
      'blight',
      'potato blight',
      'tuber blight',
      'phytophthora infestans',
      'phytophthora',
    ]
  es:
    [
      'tizón tardío',
      'tizón',
      'rancha',
      'gota',
      'gotera',
      'lancha',
      'lancha negra',
      'mildiu',
      'fitóftora',
    ]
  pt: ['requeima', 'mela', 'míldio', 'crestamento tardio', 'fitóftora']
  hi:
    [
      'पछेती झुलसा',
      'पिछेती झुलसा',
      'पछेता झुलसा',
      'झुलसा',
      'लेट ब्लाइट',
      'pacheti jhulsa',
      'picheti jhulsa',
      'jhulsa',
    ]
symptoms:
  en: 'Greasy brown-black blotches, often with a pale border, that grow by the day and can blacken stems. On damp mornings a white down shows under their edges.'
  es: 'Manchas pardas a negras, como aceitosas y a menudo con borde pálido, que crecen cada día y pueden ennegrecer los tallos. En mañanas húmedas sale una pelusa blanca por debajo.'
  pt: 'Manchas escuras de aspecto encharcado, muitas vezes com borda clara, que crescem a cada dia e podem escurecer as hastes. Em manhãs úmidas surge um mofo branco por baixo.'
  hi: 'भूरे-काले, गीले-से धब्बे, अक्सर हल्के किनारे के साथ, जो रोज़ बढ़ते हैं और तने भी काले कर सकते हैं। नम सुबह में इनके नीचे सफ़ेद रुई-सी फफूंद दिखती है।'
tell:
  en: 'blotches that keep growing, with white down underneath at dawn'
  es: 'manchas que siguen creciendo, con pelusa blanca por debajo al amanecer'
  pt: 'manchas que continuam crescendo, com mofo branco por baixo ao amanhecer'
  hi: 'लगातार बढ़ते धब्बे, जिनके नीचे सुबह सफ़ेद फफूंद हो'
action:
  en: 'Bag the worst plants and protect the rest with a blight fungicide today. Use one registered for potato, as its label says, and warn your neighbours.'
  es: 'Embolse las plantas más enfermas y proteja hoy las demás con fungicida. Use uno registrado para tizón tardío en papa, según la etiqueta, y avise a sus vecinos.'
  pt: 'Ensaque as plantas mais doentes e proteja hoje as outras com fungicida. Use um registrado para requeima da batata, conforme a bula, e avise os vizinhos.'
  hi: 'सबसे बीमार पौधे बोरी में भरें और बाकी पर आज ही फफूंदनाशक छिड़कें। आलू के पछेती झुलसा के लिए मंज़ूर दवा लेबल के अनुसार डालें, और पड़ोसियों को बता दें।'
avoid:
  en: 'Do not wait and see: it can take a field in a week. Do not water over the leaves, walk through them wet, or leave pulled plants uncovered.'
  es: 'No espere a ver qué pasa: puede acabar un lote en una semana. No riegue sobre las hojas, no camine entre plantas mojadas ni deje destapadas las arrancadas.'
  pt: 'Não espere para ver: ela pode acabar com a lavoura em uma semana. Não molhe as folhas, não ande entre plantas molhadas nem deixe as arrancadas descobertas.'
  hi: 'इंतज़ार न करें: यह हफ़्ते भर में खेत ख़त्म कर सकता है। पत्तियों पर पानी न डालें, गीली फसल में न घूमें और उखाड़े पौधे खुले न छोड़ें।'
confirm:
  en: 'Seal a spotted leaf in a bag with barely damp paper for 24 hours, somewhere cool. White down at the edge of the spot points to late blight.'
  es: 'Cierre una hoja manchada en una bolsa con papel apenas húmedo por 24 horas, en un lugar fresco. Pelusa blanca en el borde de la mancha indica tizón tardío.'
  pt: 'Feche uma folha manchada num saco com papel levemente úmido por 24 horas, em local fresco. Mofo branco na borda da mancha indica requeima.'
  hi: 'धब्बे वाली पत्ती को हल्के नम कागज़ के साथ थैली में बंद करके 24 घंटे ठंडी जगह रखें। धब्बे के किनारे सफ़ेद फफूंद आए तो यह पछेती झुलसा की पहचान है।'
lookAgain:
  en: 'Look tomorrow at dawn, then every two days. Start with low, shaded and damp spots.'
  es: 'Revise mañana al amanecer y luego cada dos días. Empiece por las partes bajas, sombreadas y húmedas.'
  pt: 'Olhe amanhã ao amanhecer e depois a cada dois dias. Comece pelas baixadas e pontos de sombra e umidade.'
  hi: 'कल तड़के देखें, फिर हर दो दिन में। निचली, छायादार और नम जगहों से शुरू करें।'
otherwise:
  en: 'If no down grows in the bag and the marks have not grown in three days, think of frost or spray burn. Dry spots with rings on old leaves point to early blight.'
  es: 'Si no sale pelusa en la bolsa y las manchas no crecen en tres días, piense en helada o quemadura por aspersión. Manchas secas con anillos en hojas viejas indican tizón temprano.'
  pt: 'Se não sair mofo no saco e as manchas não crescerem em três dias, pense em geada ou queima por pulverização. Manchas secas com anéis nas folhas velhas indicam pinta-preta.'
  hi: 'थैली में फफूंद न आए और तीन दिन में धब्बे न बढ़ें, तो पाला या दवा से जलना हो सकता है। पुरानी पत्तियों पर छल्लों वाले सूखे धब्बे अगेती झुलसा के होते हैं।'
situations:
  - id: seed_tubers
    part: tuber
    given: [seed_crop]
    urgency: URGENT
    symptoms: &tuberSymptoms
      en: 'Slightly sunken, purplish-brown patches on the skin, with a firm, grainy, rust-coloured rot beneath. A wet, stinking rot often follows.'
      es: 'Manchas algo hundidas, de color pardo morado, con una pudrición firme, granulosa y rojiza debajo. A menudo le sigue una pudrición blanda y maloliente.'
      pt: 'Manchas um pouco fundas, marrom-arroxeadas, com podridão firme, granulosa e cor de ferrugem por baixo. Muitas vezes vem depois uma podridão mole e fedida.'
      hi: 'छिलके पर हल्के धँसे, बैंगनी-भूरे चकत्ते, जिनके नीचे जंग के रंग की सख़्त, दानेदार सड़न होती है। बाद में अक्सर गीली, बदबूदार सड़न लग जाती है।'
    action:
      en: 'Set this seed lot aside today and do not plant from it. One blighted tuber can start an outbreak, so tell your supplier or certifier.'
      es: 'Aparte hoy este lote de semilla y no lo siembre. Una sola papa enferma puede iniciar un brote; avise a su proveedor o al inspector.'
      pt: 'Separe hoje este lote de semente e não plante. Uma só batata doente pode iniciar um surto; avise o fornecedor ou a certificadora.'
      hi: 'बीज का यह ढेर आज ही अलग करें और इसे न बोएँ। एक बीमार आलू से भी रोग फैल सकता है, इसलिए बीज देने वाले या प्रमाणन संस्था को बताएँ।'
    avoid: &tuberAvoid
      en: 'Do not wash the lot or store it wet. Do not leave rejects in an open heap, where they sprout and infect the next crop.'
      es: 'No lave el lote ni lo guarde mojado. No deje el descarte en un montón abierto: brota y contagia la próxima siembra.'
      pt: 'Não lave o lote nem guarde molhado. Não deixe o descarte em monte aberto: ele brota e contamina o próximo plantio.'
      hi: 'आलू न धोएँ, न गीले रखें। छँटे हुए आलू खुले ढेर में न छोड़ें; वे उगकर अगली फसल में रोग फैलाते हैं।'
    confirm: &tuberConfirm
      en: 'Cut through a patch. Blight is firm and rusty, and creeps in from the skin with a ragged edge and no cavity.'
      es: 'Corte por la mancha. El tizón es firme, color óxido, y entra desde la piel con borde irregular, sin huecos.'
      pt: 'Corte na mancha. A requeima é firme, cor de ferrugem, e entra pela casca com borda irregular, sem cavidade.'
      hi: 'चकत्ते पर से काटें। झुलसा की सड़न सख़्त, जंग जैसी होती है और छिलके से टेढ़ी-मेढ़ी अंदर जाती है, खोखलापन नहीं होता।'
    lookAgain: &tuberLookAgain
      en: 'Check every two or three days for wet spots, warmth or smell.'
      es: 'Revise cada dos o tres días si hay humedad, calor o mal olor.'
      pt: 'Confira a cada dois ou três dias se há umidade, calor ou mau cheiro.'
      hi: 'हर दो-तीन दिन में देखें कि कहीं गीलापन, गर्मी या बदबू तो नहीं।'
    recovery: &tuberRecovery
      en: 'Blighted tubers cannot be saved. Sorting and drying quickly can save the rest.'
      es: 'Las papas con tizón no tienen arreglo. Seleccionar y secar pronto puede salvar las demás.'
      pt: 'Batata com requeima não tem volta. Selecionar e secar logo pode salvar as outras.'
      hi: 'झुलसा लगे आलू नहीं बचते। जल्दी छाँटने और सुखाने से बाकी बच सकते हैं।'
  - id: tubers
    part: tuber
    urgency: URGENT
    symptoms: *tuberSymptoms
    action:
      en: 'Sort out every marked tuber today and dry the rest with moving air. Bury the rejects deep, keep the lot apart and cool, and move it on first.'
      es: 'Saque hoy toda papa manchada y seque las demás con aire. Entierre hondo el descarte, tenga el lote aparte y fresco, y dele salida primero.'
      pt: 'Tire hoje toda batata manchada e seque as outras com ventilação. Enterre fundo o descarte, deixe o lote separado e fresco e dê saída nele primeiro.'
      hi: 'आज ही हर दाग़ी आलू छाँटें और बाकी को हवा में सुखाएँ। खराब आलू गहरे दबा दें, और इस माल को अलग, ठंडा रखकर पहले निकालें।'
    avoid: *tuberAvoid
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: at_lifting
    given: [harvesting]
    urgency: URGENT
    action: &killTops
      en: 'Cut and clear the tops now, so that spores cannot reach the tubers. Keep the ridges closed, and lift in dry weather two to three weeks after the last green has gone.'
      es: 'Corte y retire ya el follaje, para que el tizón no llegue abajo. Mantenga las papas bien tapadas y coseche en seco, dos o tres semanas después de que no quede nada verde.'
      pt: 'Corte e retire já a rama, para a doença não chegar às batatas. Mantenha as leiras fechadas e colha com tempo seco, duas a três semanas depois de não restar nada verde.'
      hi: 'अभी बेल काटकर हटा दें, ताकि रोग कंदों तक न पहुँचे। मेड़ें ढकी रखें, और हरियाली ख़त्म होने के दो-तीन हफ़्ते बाद सूखे मौसम में खोदें।'
    avoid: &noGreenLifting
      en: 'Do not lift through green, blighted tops or in the rain. Never cover dug tubers with the tops.'
      es: 'No coseche con follaje verde y enfermo ni bajo lluvia. Nunca tape las papas cosechadas con ese follaje.'
      pt: 'Não colha com a rama verde e doente nem na chuva. Nunca cubra as batatas colhidas com a rama.'
      hi: 'हरी, बीमार बेल रहते या बारिश में खुदाई न करें। खोदे हुए आलू को बेल से कभी न ढकें।'
    recovery: &saveTubers
      en: 'The tops will not come back, but the tubers are nearly made. Keeping blight off them is what counts now.'
      es: 'El follaje no volverá, pero las papas ya están casi hechas. Ahora lo que importa es que el tizón no las alcance.'
      pt: 'A rama não volta, mas as batatas já estão quase prontas. O que importa agora é a requeima não chegar nelas.'
      hi: 'बेल वापस नहीं आएगी, पर आलू लगभग तैयार हैं। अब ज़रूरी यह है कि रोग उन तक न पहुँचे।'
  - id: widespread
    stages: [sprouting, vegetative, tuber_initiation, bulking]
    given: [most_of_crop]
    urgency: URGENT
    action:
      en: "Destroy the worst patches' tops and protect what is still green today. Ask a local adviser which registered fungicide suits an active outbreak, or whether to end the crop. Warn your neighbours."
      es: 'Elimine el follaje de los peores focos y proteja hoy lo que sigue verde. Pregunte a un técnico qué fungicida registrado sirve para un brote activo, o si conviene cortar todo. Avise a sus vecinos.'
      pt: 'Elimine a rama das piores reboleiras e proteja hoje o que segue verde. Pergunte a um agrônomo qual fungicida registrado serve para um surto ativo, ou se é melhor encerrar a lavoura. Avise os vizinhos.'
      hi: 'सबसे खराब हिस्सों की बेल नष्ट करें और हरी फसल को आज बचाएँ। कृषि सलाहकार से पूछें कि फैले रोग में कौन-सा मंज़ूर फफूंदनाशक चलेगा, या पूरी बेल काटना बेहतर है। पड़ोसियों को बता दें।'
    recovery:
      en: 'With this much leaf hit, the crop is hard to hold unless the weather turns dry. Tubers already formed can still be saved.'
      es: 'Con tanta hoja afectada, es difícil sostener el cultivo si el tiempo no se seca. Las papas ya formadas aún pueden salvarse.'
      pt: 'Com tanta folha atingida, é difícil segurar a lavoura se o tempo não secar. As batatas já formadas ainda podem ser salvas.'
      hi: 'इतनी पत्तियाँ लगने के बाद, मौसम सूखा न हो तो फसल बचाना कठिन है। जो कंद बन चुके हैं, वे अब भी बच सकते हैं।'
  - id: growing
    stages: [sprouting, vegetative, tuber_initiation, bulking]
    urgency: URGENT
  - id: mature_crop
    stages: [maturation]
    urgency: URGENT
    action: *killTops
    avoid: *noGreenLifting
    recovery: *saveTubers
  - id: usual
    urgency: URGENT
answers:
  recovery:
    en: 'Blighted leaves do not heal, and in damp weather it will not stop by itself. Caught early and protected, the rest of the crop can still yield well.'
    es: 'Las hojas enfermas no sanan, y con humedad no se detiene solo. Si lo ataja a tiempo y protege el resto, aún puede cosechar bien.'
    pt: 'Folha doente não sara, e com umidade a doença não para sozinha. Se você agir cedo e proteger o resto, ainda pode colher bem.'
    hi: 'झुलसी पत्तियाँ ठीक नहीं होतीं, और नम मौसम में रोग अपने आप नहीं रुकता। जल्दी पकड़कर बचाव करें तो बाकी फसल अच्छी पैदावार दे सकती है।'
  yield:
    en: 'Unchecked before the tubers have sized, it can take most of the crop. Near the end it costs little weight, but can rot the tubers.'
    es: 'Sin control y antes de que engrosen las papas, puede llevarse casi todo. Al final del ciclo quita poco peso, pero puede pudrirlas.'
    pt: 'Sem controle e antes de as batatas crescerem, pode levar quase tudo. No fim do ciclo tira pouco peso, mas pode apodrecê-las.'
    hi: 'कंद बड़े होने से पहले न रोका जाए तो यह लगभग पूरी फसल ले सकता है। आख़िर में वज़न कम घटता है, पर आलू सड़ सकते हैं।'
  spread:
    en: 'Yes, and very fast. Wind carries it to potatoes and tomatoes on other farms, and rain washes it down to the tubers.'
    es: 'Sí, y muy rápido. El viento lo lleva a papas y tomates de otras fincas, y la lluvia lo baja hasta los tubérculos.'
    pt: 'Sim, e muito rápido. O vento leva para batatas e tomates de outras propriedades, e a chuva leva até os tubérculos.'
    hi: 'हाँ, बहुत तेज़ी से। हवा इसे दूसरे खेतों के आलू और टमाटर तक ले जाती है, और बारिश इसे कंदों तक पहुँचाती है।'
  spraying:
    en: 'On a growing crop, yes, without delay: cover all the foliage with a fungicide registered for late blight. Repeat as the label says, and switch fungicide groups to keep them working.'
    es: 'En un cultivo en pie, sí, sin demora: cubra todo el follaje con un fungicida registrado para tizón tardío. Repita según la etiqueta y alterne grupos para que sigan sirviendo.'
    pt: 'Na lavoura em pé, sim, sem demora: cubra toda a folhagem com fungicida registrado para requeima. Repita conforme a bula e alterne os grupos para não perderem o efeito.'
    hi: 'खड़ी फसल में हाँ, बिना देर किए: पछेती झुलसा के लिए मंज़ूर फफूंदनाशक पूरे पौधे पर छिड़कें। लेबल के अनुसार दोहराएँ और दवा का वर्ग बदलते रहें, ताकि असर बना रहे।'
  organic:
    en: 'Remove sick leaves daily, and cut all the tops if it runs away. Copper, where your rules allow it, only protects sound leaves; home remedies will not hold it.'
    es: 'Quite a diario las hojas enfermas y corte todo el follaje si se desboca. El cobre, donde esté permitido, solo protege hojas sanas; los remedios caseros no lo frenan.'
    pt: 'Tire as folhas doentes todo dia e corte toda a rama se fugir do controle. O cobre, onde é permitido, só protege folhas sadias; receita caseira não segura.'
    hi: 'बीमार पत्तियाँ रोज़ हटाएँ, और रोग बेकाबू हो तो पूरी बेल काट दें। ताँबे वाली दवा, जहाँ मंज़ूर हो, सिर्फ़ स्वस्थ पत्तियों को बचाती है; घरेलू नुस्खों से यह नहीं रुकता।'
  eating: discard_rotten
  selling: sort_and_sell_soon
  seed: carried_in_seed
  storing: do_not_store
  prevention:
    en: 'Plant certified seed of a resistant variety, ridge well, and destroy waste heaps and self-sown plants. Protect the crop before a mild, wet spell, not after.'
    es: 'Siembre semilla certificada de una variedad resistente, aporque bien y elimine descartes y plantas voluntarias. Proteja antes de los días templados y húmedos, no después.'
    pt: 'Plante semente certificada de variedade resistente, faça boa amontoa e elimine descartes e plantas voluntárias. Proteja antes dos dias amenos e úmidos, não depois.'
    hi: 'रोग सहने वाली किस्म का प्रमाणित बीज बोएँ, अच्छी मिट्टी चढ़ाएँ और बेकार आलू के ढेर व अपने आप उगे पौधे नष्ट करें। बदली और कोहरे से पहले बचाव करें, बाद में नहीं।'
sources:
  - https://extension.umaine.edu/potatoes/ipm/field-guide/potato-late-blight
  - https://gardenhacker.scrimshaw.com/spotting-late-blight
  - http://e-bioinformatics.net/db/topdb/diseases/late_blight.html
  - https://www.kisantak.in/amp/news/video/how-to-protect-potato-crops-from-blight-experts-given-some-amazing-tips-1326385-2026-01-04
  - https://syngenta.ca/pests/disease/en/late-blight/Potatoes
  - https://archive.ahdb.org.uk/development-and-implementation-of-a-new-national-warning-system-for-potato-late-blight-in-great-britain-hutton-criteria
