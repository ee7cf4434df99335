category: environmental
prevalence: common
parts: [foliage, tuber]
stages: [sprouting, vegetative, tuber_initiation, bulking, maturation, harvested]
facts:
  always: [frost_night, sudden]
  usually:
    [
      wilting,
      blackened,
      scorched,
      young_leaves,
      other_plants_hurt,
      neighbours_too,
      cold_spell,
      soft_wet,
      grey_flesh,
      shallow_tubers,
    ]
  sometimes: [hollows, whole_field, most_of_crop, edge_scorch, covered_spared, new_growth_clean]
  seldom: [leaf_spots, yellowing, cupped, dark_blotches]
  rarely:
    [
      spreading,
      white_mould,
      target_rings,
      black_stem_base,
      stem_ring,
      scattered,
      strips,
      follows_ground,
      since_emergence,
      hot_weather,
      warm_nights,
      recovers_overnight,
      insects,
      old_leaves,
      looks_healthy,
    ]
lookAlikes: [late_blight, herbicide_contact, wind_damage, blackleg, soft_rot, herbicide_hormonal]
name:
  en: 'Frost damage'
  es: 'Daño por helada'
  pt: 'Dano por geada'
  hi: 'पाले से नुकसान'
aliases:
  en:
    [
      'frost damage',
      'frost',
      'frost burn',
      'frost injury',
      'freeze damage',
      'frostbite',
      'chilling injury',
    ]
  es:
    [
      'daño por helada',
      'helada',
      'quemadura por helada',
      'helada negra',
      'daño por frío',
      'congelamiento',
    ]
  pt:
    ['dano por geada', 'geada', 'queima por geada', 'geada negra', 'dano por frio', 'congelamento']
  hi:
    [
      'पाले से नुकसान',
      'पाले की मार',
      'पाले से जलना',
      'तुषार',
      'pale se nuksan',
      'pale ki maar',
      'paale ki maar',
      'tushar',
    ]
symptoms:
  en: 'Top and outer leaves go limp overnight, then black, then crisp, with no mould. A light frost may only yellow or pucker the young leaves.'
  es: 'Las hojas de arriba y de afuera amanecen caídas, luego se ponen negras y se secan, sin moho. Una helada leve puede solo amarillear o arrugar las hojas nuevas.'
  pt: 'As folhas de cima e de fora amanhecem moles, depois ficam pretas e secam, sem mofo. Geada fraca pode só amarelar ou enrugar as folhas novas.'
  hi: 'ऊपर और बाहर की पत्तियाँ रातों-रात लटकती हैं, फिर काली होकर सूख जाती हैं; फफूंद नहीं होती। हल्के पाले से नई पत्तियाँ सिर्फ़ पीली या सिकुड़ी हो सकती हैं।'
tell:
  en: 'tops blackened in one cold night, with no mould and no further spread'
  es: 'puntas ennegrecidas en una sola noche fría, sin moho y sin avanzar después'
  pt: 'ponteiros escurecidos numa só noite fria, sem mofo e sem avançar depois'
  hi: 'एक ही ठंडी रात में काले पड़े ऊपरी हिस्से, जिन पर फफूंद न हो और नुकसान आगे न बढ़े'
action:
  en: 'Keep the soil evenly moist and cover the plants if more frost threatens. Take dated photos, and judge the loss after three days.'
  es: 'Mantenga la humedad pareja y cubra las plantas si viene otra helada. Tome fotos con fecha y calcule el daño a los tres días.'
  pt: 'Mantenha o solo úmido e cubra as plantas se vier outra geada. Tire fotos com data e avalie o dano depois de três dias.'
  hi: 'मिट्टी में नमी रखें और फिर पाले का डर हो तो पौधे ढकें। तारीख़ के साथ फ़ोटो लें और नुकसान का अंदाज़ा तीन दिन बाद लगाएँ।'
avoid:
  en: 'Do not pay for fungicide, tonics or extra nitrogen as a cure, and hold off replanting and weedkiller. Keep up any late blight programme: regrowth needs it.'
  es: 'No gaste en fungicida, estimulantes ni más nitrógeno como cura, y no resiembre ni aplique herbicida todavía. Siga su plan contra el tizón tardío: el rebrote lo necesita.'
  pt: 'Não gaste com fungicida, estimulante ou mais nitrogênio como cura, e não replante nem aplique herbicida por ora. Mantenha o programa contra requeima: a rebrota precisa dele.'
  hi: 'इलाज के नाम पर फफूंदनाशक, टॉनिक या ज़्यादा यूरिया पर पैसा न लगाएँ; दोबारा बुवाई और खरपतवारनाशी अभी टालें। पछेती झुलसा का बचाव जारी रखें: नई पत्तियों को उसकी ज़रूरत है।'
confirm:
  en: 'See whether tender weeds and low ground were hit the same night, while sheltered plants escaped. Bag a leaf with damp paper for 24 hours: frost grows no white down.'
  es: 'Vea si esa misma noche se quemaron malezas tiernas y partes bajas, y se salvaron las plantas abrigadas. Embolse una hoja con papel húmedo 24 horas: la helada no da pelusa blanca.'
  pt: 'Veja se o mato tenro e as baixadas queimaram na mesma noite, e as plantas abrigadas escaparam. Ensaque uma folha com papel úmido por 24 horas: geada não dá mofo branco.'
  hi: 'देखें कि क्या उसी रात कोमल खरपतवार और निचले हिस्से भी जले, और आड़ वाले पौधे बच गए। एक पत्ती नम कागज़ के साथ 24 घंटे थैली में रखें: पाले में सफ़ेद फफूंद नहीं आती।'
lookAgain:
  en: 'Look in three days to check that it has stopped, and in two weeks for new shoots.'
  es: 'Revise en tres días que no haya avanzado, y en dos semanas busque brotes nuevos.'
  pt: 'Olhe em três dias para ver se parou, e em duas semanas procure brotos novos.'
  hi: 'तीन दिन बाद देखें कि नुकसान रुक गया है, और दो हफ़्ते बाद नए कल्ले देखें।'
otherwise:
  en: 'If it keeps spreading, or white down appears under the leaves, treat it as late blight that same day. New leaves that stay twisted or mottled point to herbicide or a virus.'
  es: 'Si sigue avanzando o sale pelusa blanca bajo las hojas, trátelo como tizón tardío ese mismo día. Hojas nuevas que siguen torcidas o moteadas indican herbicida o virus.'
  pt: 'Se continuar avançando ou surgir mofo branco sob as folhas, trate como requeima no mesmo dia. Folhas novas que seguem tortas ou mosqueadas indicam herbicida ou vírus.'
  hi: 'नुकसान बढ़ता रहे या पत्तियों के नीचे सफ़ेद फफूंद दिखे, तो उसी दिन पछेती झुलसा मानकर कदम उठाएँ। नई पत्तियाँ भी टेढ़ी या चितकबरी निकलें तो खरपतवारनाशी या वायरस हो सकता है।'
situations:
  - id: chilled_tubers
    part: tuber
    given: [grey_flesh]
    without: [soft_wet]
    urgency: MEDIUM
    symptoms:
      en: 'The tubers are firm, but cold has left the flesh smoky grey or netted. They may taste sweet and fry dark.'
      es: 'Las papas están firmes, pero el frío dejó la pulpa gris o con una red oscura. Pueden saber dulces y oscurecerse al freír.'
      pt: 'As batatas estão firmes, mas o frio deixou a polpa cinzenta ou com uma rede escura. Podem ficar adocicadas e escurecer na fritura.'
      hi: 'आलू सख़्त हैं, पर ठंड से गूदा धुएँ जैसा स्लेटी या जालीदार हो गया है। ये मीठे लग सकते हैं और तलने पर काले पड़ते हैं।'
    action:
      en: 'Keep the lot above {{4C}} and cut 20 tubers to judge it. If any turn soft or wet, they froze: sort them out that day.'
      es: 'Mantenga el lote sobre {{4C}} y corte 20 papas para evaluarlo. Si alguna se ablanda o gotea, se congeló: sáquela ese mismo día.'
      pt: 'Mantenha o lote acima de {{4C}} e corte 20 batatas para avaliar. Se alguma amolecer ou vazar, congelou: tire no mesmo dia.'
      hi: 'आलू को {{4C}} से ऊपर रखें और 20 आलू काटकर जाँचें। कोई नरम या गीला हो जाए तो वह जम चुका था: उसी दिन छाँट दें।'
    avoid: &tuberAvoid
      en: 'Do not wash these, heap them with sound potatoes or keep them for seed. No chemical will save them, so do not buy one.'
      es: 'No las lave, no las junte con papa sana ni las deje para semilla. Ningún producto las salva; no gaste en eso.'
      pt: 'Não lave, não misture com batata sadia nem guarde para semente. Nenhum produto as salva; não gaste com isso.'
      hi: 'इन्हें न धोएँ, न अच्छे आलू में मिलाएँ, न बीज के लिए रखें। कोई दवा इन्हें नहीं बचाएगी, इसलिए न खरीदें।'
    confirm: &tuberConfirm
      en: 'Keep a few in a warm room for two days, then cut them. Frozen parts leak and turn grey, mostly on the side that faced the cold.'
      es: 'Deje unas cuantas dos días en un cuarto tibio y córtelas. Lo congelado gotea y se pone gris, sobre todo del lado que dio al frío.'
      pt: 'Deixe algumas por dois dias em local morno e corte. A parte congelada vaza e fica cinzenta, principalmente do lado que pegou frio.'
      hi: 'कुछ आलू दो दिन गर्म कमरे में रखकर काटें। जमा हुआ हिस्सा रिसता है और स्लेटी पड़ता है, ज़्यादातर उस तरफ़ जो ठंड में थी।'
    lookAgain: &tuberLookAgain
      en: 'Check daily for a week for wet patches or smell.'
      es: 'Revise a diario por una semana si hay humedad o mal olor.'
      pt: 'Confira todo dia, por uma semana, se há umidade ou mau cheiro.'
      hi: 'एक हफ़्ते तक रोज़ गीलापन या बदबू जाँचें।'
    recovery: &tuberRecovery
      en: 'Flesh damaged by cold does not heal, and rots easily. Tubers that the cold did not reach can keep, if sorted and dried.'
      es: 'La pulpa dañada por el frío no sana y se pudre fácil. Las papas que el frío no alcanzó pueden durar, si las separa y seca.'
      pt: 'A polpa danificada pelo frio não sara e apodrece fácil. As batatas que o frio não atingiu podem durar, se forem separadas e secas.'
      hi: 'ठंड से खराब गूदा ठीक नहीं होता और जल्दी सड़ता है। जिन आलुओं तक ठंड नहीं पहुँची, वे छाँटकर सुखाने पर टिक सकते हैं।'
  - id: frozen_in_store
    part: tuber
    given: [in_store]
    urgency: URGENT
    symptoms: &tuberSymptoms
      en: 'After thawing, the tuber goes soft, leaks through its skin and turns grey inside. Often only the end nearest the cold is hit.'
      es: 'Al descongelarse, la papa se ablanda, suelta agua por la piel y se pone gris por dentro. A menudo solo se daña el lado más expuesto al frío.'
      pt: 'Ao descongelar, a batata amolece, solta água pela casca e fica cinzenta por dentro. Muitas vezes só estraga o lado mais exposto ao frio.'
      hi: 'जमकर पिघलने के बाद आलू नरम होता है, छिलके से पानी छोड़ता है और अंदर स्लेटी पड़ जाता है। अक्सर ठंड की तरफ़ वाला सिरा ही खराब होता है।'
    action: &sortToday
      en: 'Take out soft and wet tubers today, before rot runs through the lot. Dry the rest with moving air, keep them apart and sell them first.'
      es: 'Saque hoy las papas blandas y mojadas, antes de que pudran el lote. Seque las demás con aire, téngalas aparte y véndalas primero.'
      pt: 'Tire hoje as batatas moles e molhadas, antes que apodreçam o lote. Seque as outras com ventilação, deixe separadas e venda primeiro.'
      hi: 'नरम और गीले आलू आज ही निकालें, वरना पूरा ढेर सड़ सकता है। बाकी को हवा में सुखाकर अलग रखें और पहले बेचें।'
    avoid: *tuberAvoid
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: frozen_after_lifting
    part: tuber
    stages: [harvested]
    urgency: URGENT
    symptoms: *tuberSymptoms
    action: *sortToday
    avoid: *tuberAvoid
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: frozen_at_lifting
    part: tuber
    given: [harvesting]
    urgency: URGENT
    symptoms: *tuberSymptoms
    action: &letItShow
      en: 'Let the soil thaw and the damage show before you lift any more. Discard soft and exposed tubers, and keep this lot out of the main store.'
      es: 'Deje que el suelo se descongele y el daño se vea antes de cosechar. Deseche las papas blandas o destapadas y no meta este lote con el resto.'
      pt: 'Espere o solo descongelar e o dano aparecer antes de colher mais. Descarte as batatas moles ou expostas e não guarde este lote com o resto.'
      hi: 'आगे खुदाई से पहले ज़मीन पिघलने और नुकसान दिखने दें। नरम और मिट्टी से बाहर निकले आलू फेंक दें, और यह माल मुख्य भंडार में न रखें।'
    avoid: *tuberAvoid
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: frozen_seed
    part: tuber
    stages: [sprouting]
    urgency: MEDIUM
    symptoms: *tuberSymptoms
    action:
      en: 'Check seed tubers in several places, and replace only those gone soft. Firm ones with live eyes will usually sprout again.'
      es: 'Revise la semilla en varios puntos y reponga solo la que esté blanda. La firme y con ojos vivos suele volver a brotar.'
      pt: 'Confira a semente em vários pontos e reponha só a que amoleceu. A firme, com olhos vivos, costuma brotar de novo.'
      hi: 'कई जगह बीज आलू जाँचें और सिर्फ़ नरम पड़े आलू बदलें। सख़्त और ज़िंदा आँखों वाले आलू अक्सर फिर उग आते हैं।'
    avoid: *tuberAvoid
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: frozen_in_ground
    part: tuber
    urgency: MEDIUM
    symptoms: *tuberSymptoms
    action: *letItShow
    avoid: *tuberAvoid
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: mature_tops
    stages: [maturation, harvested]
    urgency: NONE
    action:
      en: 'The tops need nothing this late, so plan the harvest. Keep tubers covered with soil, and lift before the ground freezes.'
      es: 'A esta altura el follaje no necesita nada; planee la cosecha. Mantenga las papas tapadas con tierra y sáquelas antes de que se congele el suelo.'
      pt: 'A esta altura a rama não precisa de nada; planeje a colheita. Mantenha as batatas cobertas de terra e colha antes que o solo congele.'
      hi: 'अब बेल को कुछ नहीं चाहिए, खुदाई की तैयारी करें। आलू मिट्टी से ढके रखें और ज़मीन जमने से पहले खोद लें।'
    lookAgain:
      en: 'Dig a few shallow tubers in three days and check that they are firm.'
      es: 'En tres días saque unas papas superficiales y vea que estén firmes.'
      pt: 'Em três dias, tire algumas batatas rasas e veja se estão firmes.'
      hi: 'तीन दिन बाद ऊपर के कुछ आलू निकालकर देखें कि वे सख़्त हैं।'
    recovery:
      en: 'The tops will not regrow, but their work was nearly done. Well-covered tubers usually escape.'
      es: 'El follaje no rebrotará, pero ya casi había cumplido. Las papas bien tapadas suelen salvarse.'
      pt: 'A rama não rebrota, mas já tinha quase cumprido seu papel. Batatas bem cobertas costumam escapar.'
      hi: 'बेल दोबारा नहीं बढ़ेगी, पर उसका काम लगभग पूरा था। अच्छी तरह ढके आलू अक्सर बच जाते हैं।'
  - id: nipped_tips
    stages: [sprouting, vegetative]
    without: [most_of_crop]
    urgency: NONE
    action:
      en: 'Nipped tips need nothing: the plants will grow past them. If another cold night is due, draw soil over the shoots or cover them.'
      es: 'Las puntas quemadas no necesitan nada: las plantas seguirán creciendo. Si viene otra noche fría, tape los brotes con tierra o paja.'
      pt: 'Pontas queimadas não pedem nada: as plantas vão continuar crescendo. Se vier outra noite fria, cubra os brotos com terra ou palha.'
      hi: 'सिर्फ़ सिरे जले हैं तो कुछ न करें: पौधे बढ़ जाएँगे। फिर ठंडी रात आने वाली हो तो कल्लों को मिट्टी या पुआल से ढक दें।'
    recovery:
      en: 'Yes. Expect fresh leaves in about a week, and little or no loss at harvest.'
      es: 'Sí. Espere hojas nuevas en una semana, más o menos, y poca o ninguna pérdida en la cosecha.'
      pt: 'Sim. Espere folhas novas em cerca de uma semana, e pouca ou nenhuma perda na colheita.'
      hi: 'हाँ। करीब एक हफ़्ते में नई पत्तियाँ आ जाएँगी, और पैदावार पर असर बहुत कम या नहीं होगा।'
  - id: young_crop_cut_down
    stages: [sprouting, vegetative]
    given: [most_of_crop]
    urgency: MONITOR
    action: &waitForShoots
      en: 'Give the plants two weeks to shoot again before you decide anything. Keep the soil just moist, and cover the shoots on cold nights.'
      es: 'Dé a las plantas dos semanas para rebrotar antes de decidir nada. Mantenga el suelo apenas húmedo y tape los brotes en las noches frías.'
      pt: 'Dê duas semanas para as plantas rebrotarem antes de decidir qualquer coisa. Mantenha o solo levemente úmido e cubra os brotos nas noites frias.'
      hi: 'कोई फ़ैसला लेने से पहले पौधों को दोबारा फूटने के लिए दो हफ़्ते दें। हल्की नमी रखें और ठंडी रातों में कल्ले ढकें।'
    lookAgain:
      en: 'Look in three days and again in two weeks. If nothing has come up by then, dig: soft seed means replanting.'
      es: 'Revise en tres días y otra vez en dos semanas. Si no ha salido nada, escarbe: con la semilla blanda toca resembrar.'
      pt: 'Olhe em três dias e de novo em duas semanas. Se nada tiver saído, cave: semente mole pede replantio.'
      hi: 'तीन दिन बाद और फिर दो हफ़्ते बाद देखें। तब तक कुछ न निकले तो खोदकर देखें: बीज नरम हो तो दोबारा बोना होगा।'
    recovery: &reshoots
      en: 'Usually, yes. Young plants shoot again from below ground, even when killed to the soil, and the crop runs one to three weeks late.'
      es: 'Por lo general, sí. Las plantas jóvenes rebrotan desde abajo aunque se quemen a ras del suelo, y el cultivo se atrasa de una a tres semanas.'
      pt: 'Em geral, sim. Plantas novas rebrotam de baixo da terra mesmo queimadas até o chão, e a lavoura atrasa de uma a três semanas.'
      hi: 'आम तौर पर हाँ। छोटे पौधे ज़मीन तक जल जाएँ तब भी नीचे से फिर फूटते हैं; फसल एक से तीन हफ़्ते पिछड़ जाती है।'
  - id: young_crop
    stages: [sprouting, vegetative]
    urgency: MONITOR
    action: *waitForShoots
    recovery: *reshoots
  - id: part_of_canopy
    stages: [tuber_initiation, bulking]
    without: [most_of_crop]
    urgency: MONITOR
    recovery:
      en: 'Yes, most likely. The green leaves that are left keep filling the tubers, so the loss should be small.'
      es: 'Sí, lo más probable. Las hojas verdes que quedan siguen llenando las papas, así que la pérdida debería ser pequeña.'
      pt: 'Sim, é o mais provável. As folhas verdes que sobraram continuam enchendo as batatas, então a perda deve ser pequena.'
      hi: 'हाँ, पूरी उम्मीद है। बची हुई हरी पत्तियाँ कंदों को भरती रहेंगी, इसलिए नुकसान कम रहना चाहिए।'
  - id: canopy_lost
    stages: [tuber_initiation, bulking]
    given: [most_of_crop]
    urgency: MEDIUM
    action:
      en: 'Photograph the damage now, and tell your insurer if you have one. Water lightly and evenly, and give it two weeks before choosing between regrowth and an early harvest.'
      es: 'Fotografíe el daño ahora y avise a su aseguradora, si tiene. Riegue poco y parejo, y espere dos semanas antes de elegir entre el rebrote y cosechar antes.'
      pt: 'Fotografe o dano agora e avise o seguro, se você tiver. Irrigue pouco e por igual, e espere duas semanas antes de escolher entre a rebrota e colher mais cedo.'
      hi: 'नुकसान की फ़ोटो अभी लें, और फसल बीमा हो तो तुरंत सूचना दें। हल्की सिंचाई करते रहें, और दो हफ़्ते बाद तय करें कि फसल रखनी है या जल्दी खोदनी है।'
    recovery:
      en: 'Only in part. The plants may shoot again, but the tubers stall, so expect a later, smaller and more uneven crop.'
      es: 'Solo en parte. Las plantas pueden rebrotar, pero las papas se frenan; espere una cosecha más tardía, menor y dispareja.'
      pt: 'Só em parte. As plantas podem rebrotar, mas as batatas param de crescer; espere colheita mais tardia, menor e desigual.'
      hi: 'कुछ हद तक ही। पौधे फिर फूट सकते हैं, पर कंदों का बढ़ना रुक जाता है; फसल देर से, कम और छोटी-बड़ी होगी।'
  - id: tubers_filling
    stages: [tuber_initiation, bulking]
    urgency: MEDIUM
  - id: usual
    urgency: MONITOR
answers:
  recovery:
    en: 'Young plants usually shoot again within two weeks. Once tubers are swelling, it depends on how much green leaf is left.'
    es: 'Las plantas jóvenes suelen rebrotar en dos semanas. Si las papas ya engrosan, depende de cuánta hoja verde quede.'
    pt: 'Plantas novas costumam rebrotar em duas semanas. Se as batatas já estão crescendo, depende de quanta folha verde sobrou.'
    hi: 'छोटे पौधे अक्सर दो हफ़्ते में फिर फूट आते हैं। कंद बढ़ रहे हों, तो यह बची हुई हरी पत्तियों पर निर्भर है।'
  yield:
    en: 'An early frost mostly delays the crop, and one at the end costs little. Losing the canopy while tubers set or swell can cost much of it.'
    es: 'Una helada al inicio sobre todo atrasa, y una al final cuesta poco. Perder el follaje cuando las papas se forman o engrosan puede costar gran parte de la cosecha.'
    pt: 'Geada no começo mais atrasa do que tira, e no fim custa pouco. Perder a folhagem quando as batatas se formam ou crescem pode custar boa parte da colheita.'
    hi: 'शुरू का पाला ज़्यादातर फसल को पिछाड़ता है, और आख़िर के पाले से कम नुकसान होता है। कंद बनते या बढ़ते समय पत्तियाँ जल जाएँ तो बड़ा हिस्सा जा सकता है।'
  spread:
    en: 'No. Frosted leaves darken for two or three days and then it stops; if it keeps going, check for late blight. Frozen tubers can start a rot in store.'
    es: 'No. Las hojas heladas se oscurecen dos o tres días y ahí para; si sigue, revise si es tizón tardío. Las papas congeladas sí pueden iniciar una pudrición en bodega.'
    pt: 'Não. As folhas queimadas escurecem por dois ou três dias e para aí; se continuar, veja se é requeima. Batatas congeladas podem iniciar podridão no armazém.'
    hi: 'नहीं। पाला लगी पत्तियाँ दो-तीन दिन काली पड़ती हैं, फिर नुकसान रुक जाता है; बढ़ता रहे तो पछेती झुलसा जाँचें। जमे हुए आलू भंडार में सड़न शुरू कर सकते हैं।'
  spraying: no_spray_helps
  organic: same_advice
  eating:
    en: 'Frost on the leaves does not spoil tubers that stayed covered. Throw out any that froze, or are soft, wet, grey or green.'
    es: 'La helada en las hojas no daña las papas que quedaron tapadas. Deseche las que se congelaron o estén blandas, mojadas, grises o verdes.'
    pt: 'Geada nas folhas não estraga as batatas que ficaram cobertas. Descarte as que congelaram ou estão moles, molhadas, cinzentas ou verdes.'
    hi: 'पत्तियों पर पाला पड़ने से मिट्टी में ढके आलू खराब नहीं होते। जो आलू जम गए हों या नरम, गीले, स्लेटी या हरे हों, उन्हें फेंक दें।'
  selling: cut_a_sample
  seed:
    en: 'Frost on the tops is not passed on. Do not keep seed from a lot in which tubers froze or greyed: it rots or sprouts weakly.'
    es: 'La helada del follaje no pasa a la semilla. No guarde semilla de un lote con papas congeladas o grises: se pudre o brota débil.'
    pt: 'Geada na rama não passa para a semente. Não guarde semente de lote com batatas congeladas ou cinzentas: ela apodrece ou brota fraca.'
    hi: 'बेल पर पड़े पाले का असर बीज में नहीं जाता। जिस माल में आलू जमे या स्लेटी हुए हों, उससे बीज न रखें: वह सड़ता है या कमज़ोर उगता है।'
  storing:
    en: 'If only the tops were hit, store as usual. If the cold reached the tubers, dry that lot apart, keep it above {{4C}} and sell it first.'
    es: 'Si solo se heló el follaje, guarde como siempre. Si el frío llegó a las papas, seque ese lote aparte, téngalo sobre {{4C}} y véndalo primero.'
    pt: 'Se só a rama queimou, guarde como sempre. Se o frio chegou às batatas, seque esse lote à parte, mantenha acima de {{4C}} e venda primeiro.'
    hi: 'सिर्फ़ बेल जली हो तो हमेशा की तरह रखें। ठंड कंदों तक पहुँची हो तो वह माल अलग सुखाएँ, {{4C}} से ऊपर रखें और पहले बेचें।'
  prevention:
    en: 'When a clear, still night of {{4C}} or less is forecast, water dry soil the day before and cover shoots with soil, straw or fleece. Avoid hollows, and lift before a hard freeze.'
    es: 'Si anuncian una noche despejada y sin viento de {{4C}} o menos, riegue el día anterior y tape los brotes con tierra, paja o manta. Evite las hondonadas y coseche antes de una helada fuerte.'
    pt: 'Com previsão de noite limpa e sem vento, de {{4C}} ou menos, irrigue na véspera e cubra os brotos com terra, palha ou manta. Evite baixadas e colha antes de geada forte.'
    hi: 'साफ़, शांत रात में {{4C}} या कम का अनुमान हो, तो दिन में हल्की सिंचाई करें और कल्लों को मिट्टी, पुआल या कपड़े से ढकें। निचली ज़मीन से बचें और कड़े पाले से पहले खुदाई कर लें।'
sources:
  - https://www.plantdepommedeterre.org/en/maladie-ravageur/frost-or-cold-damage/
  - https://npck.org/frost-eefects-on-potato-production/
  - https://www.potatogrower.com/2019/03/out-in-the-cold
  - http://ipm.ucanr.edu/PMG/GARDEN/VEGES/ENVIRON/potatofrost.html
  - https://sites.udel.edu/weeklycropupdate/?p=14891
  - https://capitalpress.com/2025/06/25/late-frost-hits-se-idaho-potato-farm-again/
  - http://www.potatogrower.com/2012/06/e-id-potatoes-hit-hard
  - http://imdagrimet.gov.in/node/355
  - https://cropwatch.unl.edu/potato/injury_by_application
