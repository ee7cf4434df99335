category: pest
prevalence: common
regulated: true
parts: [foliage, tuber]
stages: [sprouting, vegetative, tuber_initiation, bulking, harvested]
facts:
  always: [shot_holes, holes, shallow_tracks]
  usually: [jumping_beetles, insects]
  sometimes: [dry_soil, hot_weather, field_edge, other_plants_hurt, spreading, short_rotation]
  rarely: [white_mould, twisted, hailstorm, strips, soft_wet, foul_smell]
lookAlikes: [hail, colorado_beetle, wireworm, other_insect]
name:
  en: 'Flea beetle'
  es: 'Pulguilla de la papa'
  pt: 'Pulga-da-batata'
  hi: 'पिस्सू भृंग (फ्ली बीटल)'
aliases:
  en: ['flea beetle', 'flea beetles', 'epitrix']
  es: ['pulguilla', 'pulguilla saltona', 'pulga saltona', 'piqui piqui', 'epitrix']
  pt: ['pulga-da-batata', 'pulga da batata', 'pulga-do-fumo', 'áltica', 'epitrix']
  hi: ['पिस्सू भृंग', 'फ्ली बीटल', 'पिस्सू कीट', 'pissu bhring', 'pissu keet']
symptoms:
  en: 'Leaves are peppered with tiny round holes, made by small dark beetles that jump when disturbed.'
  es: 'Las hojas están llenas de agujeritos redondos, hechos por escarabajos diminutos y oscuros que saltan al tocarlos.'
  pt: 'As folhas ficam cheias de furinhos redondos, feitos por besourinhos escuros que pulam quando tocados.'
  hi: 'पत्तियों में छर्रों जैसे बारीक गोल छेद होते हैं, जिन्हें छेड़ने पर उछलने वाले छोटे काले भृंग बनाते हैं।'
tell:
  en: 'many tiny round holes, and pinhead beetles that jump'
  es: 'muchos agujeritos redondos y escarabajos diminutos que saltan'
  pt: 'muitos furinhos redondos e besourinhos que pulam'
  hi: 'ढेरों बारीक गोल छेद, और उछलने वाले नन्हे भृंग'
action:
  en: 'Check 20 plants, and keep the crop watered so that it outgrows them. Large plants stand many holes without loss.'
  es: 'Revise 20 plantas y mantenga el riego para que el cultivo les gane. Las plantas grandes aguantan muchos agujeros sin pérdida.'
  pt: 'Olhe 20 plantas e mantenha a irrigação para a lavoura superar o dano. Plantas grandes aguentam muitos furos sem perda.'
  hi: '20 पौधे जाँचें और सिंचाई ठीक रखें, ताकि बढ़वार नुकसान से आगे रहे। बड़े पौधे बहुत-से छेद बिना नुकसान सह लेते हैं।'
avoid:
  en: 'Do not spray for old holes when the beetles have gone.'
  es: 'No fumigue por agujeros viejos si los insectos ya se fueron.'
  pt: 'Não pulverize por furos velhos se os besouros já foram embora.'
  hi: 'भृंग जा चुके हों तो पुराने छेद देखकर छिड़काव न करें।'
confirm:
  en: 'On a warm day, tap the leaves over white paper and watch for black specks that jump.'
  es: 'En un día cálido, sacuda las hojas sobre papel blanco y vea si saltan puntitos negros.'
  pt: 'Num dia quente, bata as folhas sobre papel branco e veja se pulam pontinhos pretos.'
  hi: 'धूप वाले दिन पत्तियाँ सफ़ेद कागज़ पर झाड़ें और उछलते काले कीड़े देखें।'
lookAgain:
  en: 'Look at the newest leaves in three to five days for fresh holes.'
  es: 'Revise en tres a cinco días si hay agujeros en las hojas más nuevas.'
  pt: 'Olhe em três a cinco dias se há furos nas folhas mais novas.'
  hi: 'तीन से पाँच दिन बाद सबसे नई पत्तियों में ताज़े छेद देखें।'
situations:
  - id: tubers
    part: tuber
    urgency: MONITOR
    symptoms:
      en: "Shallow pits and winding scratches lie just under the skin, left by the beetle's tiny grubs."
      es: 'Hay hoyitos y surcos sinuosos justo bajo la piel, que dejan las larvas diminutas del insecto.'
      pt: 'Há furinhos rasos e riscos sinuosos logo abaixo da casca, deixados pelas larvinhas do besouro.'
      hi: 'छिलके के ठीक नीचे उथले गड्ढे और टेढ़ी-मेढ़ी लकीरें, जो इस भृंग की नन्ही सूँडियाँ बनाती हैं।'
    action:
      en: 'Lift as soon as the crop is ready, and grade out marked tubers. Brush off the soil before they leave the farm.'
      es: 'Coseche apenas esté listo el cultivo y separe las papas marcadas. Quíteles la tierra antes de sacarlas de la finca.'
      pt: 'Colha assim que a lavoura estiver pronta e separe as batatas marcadas. Tire a terra antes de saírem da propriedade.'
      hi: 'फसल तैयार होते ही खोदें और दाग़ी आलू छाँट दें। खेत से बाहर भेजने से पहले मिट्टी झाड़ दें।'
    confirm:
      en: 'Peel a marked spot: it goes in a stroke or two. Deep holes point to wireworm.'
      es: 'Pele una parte marcada: sale con una o dos pasadas. Los agujeros hondos indican gusano alambre.'
      pt: 'Descasque uma parte marcada: sai com uma ou duas passadas. Furos fundos indicam larva-arame.'
      hi: 'दाग़ वाली जगह छीलें: एक-दो बार में साफ़ हो जाती है। गहरे छेद तार कीट के होते हैं।'
    lookAgain:
      en: 'Wash a sample before you sell.'
      es: 'Lave una muestra antes de vender.'
      pt: 'Lave uma amostra antes de vender.'
      hi: 'बेचने से पहले कुछ आलू धोकर देखें।'
    recovery:
      en: 'The marks stay, but are shallow and do not grow in store.'
      es: 'Las marcas quedan, pero son superficiales y no crecen en bodega.'
      pt: 'As marcas ficam, mas são rasas e não crescem no armazém.'
      hi: 'निशान रहेंगे, पर वे उथले हैं और भंडार में नहीं बढ़ते।'
  - id: young_plants
    stages: [sprouting, vegetative]
    urgency: MEDIUM
    action:
      en: 'Check 20 plants this week, and protect small ones that are losing leaf. Keep them watered, net small beds, and spray only if the new leaves are being riddled.'
      es: 'Revise 20 plantas esta semana y proteja las chicas que pierdan hoja. Manténgalas regadas, cubra con malla las parcelas chicas y fumigue solo si acribillan las hojas nuevas.'
      pt: 'Olhe 20 plantas nesta semana e proteja as pequenas que perdem folha. Mantenha a rega, cubra canteiros com tela e pulverize só se as folhas novas estiverem crivadas.'
      hi: 'इसी हफ़्ते 20 पौधे जाँचें, और पत्तियाँ खो रहे छोटे पौधों को बचाएँ। सिंचाई ठीक रखें, छोटी क्यारी पर जाली लगाएँ, और नई पत्तियाँ छलनी हो रही हों तभी छिड़काव करें।'
  - id: usual
    urgency: MONITOR
answers:
  recovery:
    en: 'Usually, yes. Watered plants soon outgrow the holes; only small ones are really set back.'
    es: 'Por lo general, sí. Con agua, las plantas pronto superan el daño; solo las chicas se atrasan de verdad.'
    pt: 'Em geral, sim. Com água, as plantas logo superam os furos; só as pequenas atrasam de verdade.'
    hi: 'आम तौर पर हाँ। पानी मिलता रहे तो पौधे जल्दी उबर जाते हैं; सिर्फ़ छोटे पौधे पिछड़ते हैं।'
  yield: small_loss
  spread: pest_moves
  spraying: count_first
  organic: pick_and_predators
  eating: trim_blemish
  selling: ask_authority
  seed: sound_tubers_only
  storing: store_as_usual
  prevention:
    en: "Plant away from last year's potatoes, and clear self-sown plants and nightshade weeds. Cover small beds from emergence."
    es: 'Siembre lejos de la papa del año pasado y elimine plantas voluntarias y hierba mora. Cubra las parcelas chicas desde que nacen.'
    pt: 'Plante longe da batata do ano passado e elimine plantas voluntárias e maria-pretinha. Cubra os canteiros desde a emergência.'
    hi: 'पिछले साल के आलू के खेत से दूर बोएँ, और अपने आप उगे आलू व मकोय हटाएँ। छोटी क्यारी को जमाव से ही ढकें।'
sources:
  - https://www.statesmanjournal.com/story/life/home-garden/master-gardener/2014/05/09/master-gardener-question-week/8837387/
  - https://thegrocer.co.uk/news/ahpa-moves-to-protect-potato-growers-from-epitrix-beetle/525799.article
