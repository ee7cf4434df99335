category: environmental
prevalence: occasional
parts: [foliage]
stages: [sprouting, vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [sudden]
  usually:
    [
      contact_product,
      scorched,
      droplet_speckles,
      leaf_spots,
      sprayed_nearby,
      other_plants_hurt,
      new_growth_clean,
      own_spray,
    ]
  sometimes:
    [
      old_leaves,
      foliar_mix,
      edge_scorch,
      field_edge,
      strips,
      strong_wind,
      young_leaves,
      covered_spared,
    ]
  seldom: [patches, blackened]
  rarely:
    [
      spreading,
      white_mould,
      target_rings,
      twisted,
      scattered,
      since_emergence,
      follows_ground,
      hollows,
      insects,
      recovers_overnight,
      recurs,
      looks_healthy,
    ]
lookAlikes: [early_blight, late_blight, frost, ozone, herbicide_hormonal, potassium, hopperburn]
name:
  en: 'Contact herbicide burn'
  es: 'Quemadura por herbicida de contacto'
  pt: 'Queima por herbicida de contato'
  hi: 'संपर्क खरपतवारनाशी से जलना'
aliases:
  en:
    [
      'contact herbicide',
      'contact burn',
      'spray burn',
      'spray scorch',
      'chemical burn',
      'desiccant burn',
      'paraquat injury',
    ]
  es:
    [
      'herbicida de contacto',
      'quemadura química',
      'quemadura por aspersión',
      'daño por desecante',
      'daño por paraquat',
    ]
  pt:
    [
      'herbicida de contato',
      'queima química',
      'queima por pulverização',
      'fito de dessecante',
      'dano por paraquate',
    ]
  hi: ['संपर्क खरपतवारनाशी', 'दवा से जलना', 'छिड़काव से जलना', 'dawa se jalna', 'spray se jalna']
symptoms:
  en: 'Small tan dead spots with a thin dark rim, all the same age, where droplets landed. Covered leaves and later growth are clean.'
  es: 'Puntos secos color canela con un borde fino y oscuro, todos de la misma edad, donde cayeron las gotas. Las hojas tapadas y los brotes posteriores están limpios.'
  pt: 'Pintas secas cor de palha, com borda fina e escura, todas da mesma idade, onde caíram as gotas. Folhas cobertas e a brotação seguinte ficam limpas.'
  hi: 'जहाँ बूँदें गिरीं, वहाँ पतले गहरे किनारे वाले छोटे, सूखे भूरे दाग़, सब एक ही समय के। ढकी पत्तियाँ और बाद की बढ़वार साफ़ रहती है।'
tell:
  en: 'splash-like dead dots with no rings, on exposed leaves and on nearby weeds too'
  es: 'puntos secos como salpicaduras, sin anillos, en hojas expuestas y también en las malezas'
  pt: 'pintas secas como respingos, sem anéis, nas folhas expostas e também no mato'
  hi: 'खुली पत्तियों और पास के खरपतवार पर छींटों जैसे सूखे दाग़, जिनमें छल्ले न हों'
action:
  en: 'Take dated photos, then let the plants grow on with their usual care. Note what was sprayed, where and when, and keep out for as long as its label says.'
  es: 'Tome fotos con fecha y deje crecer las plantas con el cuidado habitual. Anote qué se aplicó, dónde y cuándo, y no entre hasta que lo permita la etiqueta.'
  pt: 'Tire fotos com data e deixe as plantas crescerem com os cuidados habituais. Anote o que foi aplicado, onde e quando, e respeite o intervalo de reentrada da bula.'
  hi: 'तारीख़ वाली फ़ोटो लें, फिर रोज़ की देखभाल के साथ पौधों को बढ़ने दें। लिख लें कि क्या, कहाँ और कब छिड़का गया, और लेबल पर लिखे समय तक खेत में न जाएँ।'
avoid:
  en: 'Do not pay for fungicide or tonics to cure these spots, or touch leaves wet with spray. Anyone who swallowed, breathed or was splashed with it needs a doctor at once.'
  es: 'No gaste en fungicida ni estimulantes para curar estos puntos, ni toque hojas mojadas con el producto. Quien lo haya tragado, respirado o recibido encima necesita un médico de inmediato.'
  pt: 'Não gaste com fungicida ou estimulante para curar essas pintas, nem toque folhas molhadas de calda. Quem engoliu, respirou ou se molhou com o produto precisa de médico na hora.'
  hi: 'इन दाग़ों के इलाज में फफूंदनाशक या टॉनिक पर पैसा न लगाएँ, और दवा से गीली पत्तियाँ न छुएँ। दवा किसी के मुँह, साँस या शरीर पर गई हो तो तुरंत डॉक्टर के पास जाएँ।'
confirm:
  en: 'Circle a few spots with a pen: in three days they should be no bigger. Look for the same dots on grass and weeds, and none on covered leaves.'
  es: 'Rodee unos puntos con marcador: en tres días no deberían crecer. Busque los mismos puntos en pastos y malezas, y ninguno en las hojas tapadas.'
  pt: 'Circule algumas pintas com caneta: em três dias elas não devem crescer. Procure as mesmas pintas no capim e no mato, e nenhuma nas folhas cobertas.'
  hi: 'कुछ दाग़ों पर पेन से घेरा बनाएँ: तीन दिन में वे बढ़ने नहीं चाहिए। घास और खरपतवार पर वैसे ही दाग़ खोजें; ढकी पत्तियों पर वे नहीं होंगे।'
lookAgain:
  en: 'Look in three days to see that the spots have not grown, and in ten for clean, flat new leaves.'
  es: 'Revise en tres días que los puntos no crezcan, y en diez que las hojas nuevas salgan limpias y planas.'
  pt: 'Olhe em três dias se as pintas não cresceram, e em dez se as folhas novas saem limpas e planas.'
  hi: 'तीन दिन बाद देखें कि दाग़ बढ़े नहीं, और दस दिन बाद कि नई पत्तियाँ साफ़ और सीधी हैं।'
otherwise:
  en: 'Spots that grow or show white down should be treated as late blight; rings point to early blight. Yellow or twisted new leaves mean that a systemic herbicide was in the mix.'
  es: 'Si las manchas crecen o echan pelusa blanca, trátelo como tizón tardío; los anillos indican tizón temprano. Hojas nuevas amarillas o torcidas indican un herbicida sistémico en la mezcla.'
  pt: 'Se as manchas crescem ou soltam mofo branco, trate como requeima; anéis indicam pinta-preta. Folhas novas amarelas ou torcidas indicam herbicida sistêmico na mistura.'
  hi: 'दाग़ बढ़ें या सफ़ेद फफूंद दिखे तो पछेती झुलसा मानकर चलें; छल्ले अगेती झुलसा बताते हैं। नई पत्तियाँ पीली या ऐंठी निकलें तो घोल में पौधे के अंदर फैलने वाली दवा भी थी।'
sampling:
  en: "Once the label allows entry, and with gloves, bag spotted and clean leaves separately and keep them as the laboratory asks. Photograph spotted weeds and the field's edge, and note the date, wind and product."
  es: 'Cuando la etiqueta permita entrar, y con guantes, embolse por separado hojas manchadas y limpias y consérvelas como pida el laboratorio. Fotografíe las malezas manchadas y el borde del lote, y anote fecha, viento y producto.'
  pt: 'Quando a bula permitir a entrada, e com luvas, ensaque separadamente folhas manchadas e limpas e conserve como o laboratório pedir. Fotografe o mato manchado e a borda da área, e anote data, vento e produto.'
  hi: 'लेबल के अनुसार खेत में जाने का समय हो जाए, तब दस्ताने पहनकर दाग़ी और साफ़ पत्तियाँ अलग थैलियों में लें और प्रयोगशाला के कहे अनुसार रखें। दाग़ी खरपतवार और खेत के किनारे की फ़ोटो लें; तारीख़, हवा और दवा लिख लें।'
situations:
  - id: canopy_burnt
    stages: [tuber_initiation, bulking]
    given: [most_of_crop]
    urgency: MEDIUM
    action:
      en: 'Photograph and sample the damage now, and tell your insurer if you have one. Find out exactly what was sprayed, and keep the soil evenly moist while the leaves regrow.'
      es: 'Fotografíe y muestree el daño ya, y avise a su aseguradora, si tiene. Averigüe bien qué se aplicó y mantenga la humedad pareja mientras rebrota.'
      pt: 'Fotografe e amostre o dano já, e avise o seguro, se tiver. Descubra exatamente o que foi aplicado e mantenha a umidade regular durante a rebrota.'
      hi: 'अभी नुकसान की फ़ोटो और नमूने लें, और बीमा हो तो सूचना दें। ठीक से पता करें कि क्या छिड़का गया, और नई पत्तियाँ आने तक नमी एक-सी रखें।'
    recovery:
      en: 'Plants with green stems usually make new leaves, but the tubers stall meanwhile. Expect a later, lighter crop.'
      es: 'Las plantas con tallos verdes suelen echar hojas nuevas, pero mientras tanto las papas se frenan. Espere una cosecha más tardía y menor.'
      pt: 'Plantas com hastes verdes costumam soltar folhas novas, mas enquanto isso as batatas param. Espere colheita mais tardia e menor.'
      hi: 'हरे तने वाले पौधों में अक्सर नई पत्तियाँ आ जाती हैं, पर तब तक कंद रुके रहते हैं। फसल देर से और कम होगी।'
  - id: mature_crop
    stages: [maturation, harvested]
    given: [contact_product]
    urgency: NONE
    action:
      en: "The tops need nothing this late, so plan the harvest. Check on the product's label that it is allowed on potato, and how long to wait before lifting."
      es: 'A esta altura el follaje no necesita nada; planee la cosecha. Vea en la etiqueta si el producto se permite en papa y cuánto esperar para cosechar.'
      pt: 'A esta altura a rama não precisa de nada; planeje a colheita. Veja na bula se o produto é permitido em batata e qual é a carência.'
      hi: 'अब बेल को कुछ नहीं चाहिए, खुदाई की तैयारी करें। लेबल पर देखें कि दवा आलू में मंज़ूर है या नहीं, और खुदाई से पहले कितना रुकना है।'
    recovery:
      en: 'The tops will not regrow now, but the yield is nearly all made.'
      es: 'El follaje ya no rebrotará, pero la cosecha está casi hecha.'
      pt: 'A rama não rebrota mais, mas a produção está quase toda feita.'
      hi: 'बेल अब दोबारा नहीं बढ़ेगी, पर पैदावार लगभग पूरी बन चुकी है।'
  - id: known_product
    given: [contact_product]
    urgency: MONITOR
  - id: tank_mix_scorch
    given: [foliar_mix]
    urgency: MONITOR
    symptoms:
      en: 'Leaves are spotted or burnt at tips and edges, where the spray dried. A strong feed, oil or tank mix can scorch just as a weedkiller does.'
      es: 'Las hojas tienen puntos o quemaduras en puntas y bordes, donde se secó la mezcla. Un foliar cargado, un aceite o una mezcla fuerte queman igual que un herbicida.'
      pt: 'As folhas têm pintas ou queimas nas pontas e bordas, onde a calda secou. Adubo foliar forte, óleo ou mistura de tanque queimam como um herbicida.'
      hi: 'जहाँ घोल सूखा, वहाँ पत्तियों पर दाग़ हैं या सिरे और किनारे जले हैं। तेज़ खाद, तेल या कई दवाओं का घोल भी खरपतवारनाशी की तरह जला सकता है।'
    action:
      en: 'Do not repeat that mix, and check its rates against the labels. Next time spray in the cool of the day, and try a few plants first.'
      es: 'No repita esa mezcla y compare sus dosis con las etiquetas. La próxima vez aplique con el fresco y pruebe antes en unas plantas.'
      pt: 'Não repita essa mistura e confira as doses nas bulas. Da próxima vez, aplique nas horas frescas e teste antes em algumas plantas.'
      hi: 'वह घोल दोबारा न छिड़कें, और उसकी मात्रा लेबल से मिलाएँ। अगली बार ठंडे समय में छिड़कें और पहले कुछ पौधों पर आज़माएँ।'
  - id: unknown_product
    urgency: MEDIUM
    action:
      en: 'Find out this week exactly what was sprayed, and take photos and samples. Burn-down products are often mixed with others that move into the tubers.'
      es: 'Averigüe esta semana qué se aplicó exactamente, y tome fotos y muestras. Los quemantes suelen mezclarse con otros productos que sí llegan a las papas.'
      pt: 'Descubra nesta semana o que foi aplicado, e tire fotos e amostras. Dessecantes costumam ser misturados com outros produtos que chegam às batatas.'
      hi: 'इसी हफ़्ते पता करें कि क्या छिड़का गया था, और फ़ोटो व नमूने लें। जलाने वाली दवा के साथ अक्सर ऐसी दवा भी मिली होती है जो कंदों तक जाती है।'
answers:
  recovery:
    en: 'Usually, yes, if it was only a contact product. The spots stay, but new leaves come clean in a week or two.'
    es: 'Por lo general, sí, si era solo un producto de contacto. Los puntos quedan, pero en una o dos semanas salen hojas limpias.'
    pt: 'Em geral, sim, se era só produto de contato. As pintas ficam, mas em uma ou duas semanas saem folhas limpas.'
    hi: 'आम तौर पर हाँ, अगर दवा सिर्फ़ ऊपर से जलाने वाली थी। दाग़ रहेंगे, पर एक-दो हफ़्ते में साफ़ पत्तियाँ आ जाएँगी।'
  yield: depends_on_leaf_loss
  spread: not_catching
  spraying: no_spray_helps
  organic: tell_certifier
  eating:
    en: 'That depends on the product, and a photo cannot show residue. Find out what it was, and ask a local adviser or food authority before anyone eats the tubers.'
    es: 'Depende del producto, y una foto no muestra residuos. Averigüe cuál fue y consulte a un técnico o a la autoridad sanitaria antes de que alguien coma las papas.'
    pt: 'Depende do produto, e foto não mostra resíduo. Descubra qual foi e consulte um agrônomo ou a vigilância sanitária antes de alguém comer as batatas.'
    hi: 'यह दवा पर निर्भर है, और फ़ोटो से अवशेष पता नहीं चलता। दवा का पता करें, और आलू खाने से पहले कृषि सलाहकार या खाद्य विभाग से पूछें।'
  selling: hold_for_residue_test
  seed:
    en: 'Find out what was sprayed first. A pure contact burn is not usually passed on, but if the product is unknown or the mix held a systemic herbicide, keep no seed.'
    es: 'Primero averigüe qué se aplicó. Una quemadura solo de contacto no suele pasar a la semilla, pero si no conoce el producto o había un sistémico, no la guarde.'
    pt: 'Primeiro descubra o que foi aplicado. Queima só de contato não costuma passar à semente, mas se o produto é desconhecido ou havia um sistêmico, não guarde.'
    hi: 'पहले पता करें कि क्या छिड़का गया। सिर्फ़ ऊपर से जलने का असर आम तौर पर बीज में नहीं जाता, पर दवा अनजान हो या अंदर फैलने वाली दवा मिली हो तो बीज न रखें।'
  storing: label_and_separate
  prevention:
    en: 'Use a shield and coarse droplets, and spray only in a light breeze blowing away from the crop. Finish burn-down sprays before the first shoots show.'
    es: 'Use pantalla y gota gruesa, y aplique solo con brisa suave que se aleje del cultivo. Termine con los quemantes antes de que asomen los brotes.'
    pt: 'Use chapéu de proteção no bico e gota grossa, e aplique só com brisa leve soprando para longe da lavoura. Termine a dessecação antes de os brotos apontarem.'
    hi: 'नोज़ल पर हुड लगाएँ, मोटी बूँदें रखें और तभी छिड़कें जब हल्की हवा फसल से दूर बह रही हो। जलाने वाली दवा कल्ले निकलने से पहले ही डालें।'
sources:
  - http://www.valleypotatogrower.com/flipbookJan2019mag/flipbook/inc/html/12.html
  - https://extension.unl.edu/statewide/dodge/herbicide-drift/
  - https://cropwatch.unl.edu/potato/injury_by_drift
  - https://content.ces.ncsu.edu/photosystem-i-bipyridillium-herbicides
  - https://sites.udel.edu/weeklycropupdate/?p=14852
