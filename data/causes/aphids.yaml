category: pest
prevalence: common
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [soft_colonies, insects]
  usually: [sticky]
  sometimes:
    [
      cupped,
      yellowing,
      ladybirds,
      field_edge,
      patches,
      spreading,
      dry_soil,
      young_leaves,
      old_leaves,
    ]
  rarely: [white_mould, blackened, strips, covered_spared]
lookAlikes: [hopperburn, plrv, herbicide_hormonal, zebra_chip, other_insect]
name:
  en: 'Aphids'
  es: 'Pulgones'
  pt: 'Pulgões'
  hi: 'माहू (चेपा)'
aliases:
  en: ['aphids', 'aphid', 'greenfly', 'blackfly', 'plant lice']
  es: ['pulgones', 'pulgón', 'áfidos']
  pt: ['pulgões', 'pulgão', 'afídeos', 'piolho-das-plantas']
  hi: ['माहू', 'माहूँ', 'चेपा', 'लाही', 'मोयला', 'एफिड', 'mahu', 'maahu', 'chepa', 'lahi', 'moyla']
symptoms:
  en: 'Small, soft green or dark insects cluster under leaves and on shoots. Leaves may curl and turn sticky, and ants often attend.'
  es: 'Insectos chicos y blandos, verdes u oscuros, se agrupan bajo las hojas y en los brotes. Las hojas pueden enroscarse y quedar pegajosas, a menudo con hormigas.'
  pt: 'Insetos pequenos e moles, verdes ou escuros, se juntam sob as folhas e nos ponteiros. As folhas podem encrespar e ficar meladas, muitas vezes com formigas.'
  hi: 'पत्तियों के नीचे और कोंपलों पर छोटे, नरम हरे या काले कीड़ों के झुंड। पत्तियाँ मुड़ और चिपचिपी हो सकती हैं, और अक्सर चींटियाँ दिखती हैं।'
tell:
  en: 'clusters of slow, soft, pear-shaped insects under sticky leaves'
  es: 'grupos de insectos blandos y lentos, con forma de pera, bajo hojas pegajosas'
  pt: 'grupos de insetos moles e lentos, em forma de pera, sob folhas meladas'
  hi: 'चिपचिपी पत्तियों के नीचे सुस्त, नरम, नाशपाती के आकार के कीड़ों के झुंड'
action:
  en: 'Count them under 25 leaves, and look for ladybirds before you treat. Rub or wash off small colonies; natural enemies often clear the rest.'
  es: 'Cuéntelos bajo 25 hojas y busque mariquitas antes de tratar. Quite las colonias chicas con la mano o con agua; sus enemigos naturales suelen acabar con el resto.'
  pt: 'Conte sob 25 folhas e procure joaninhas antes de tratar. Tire as colônias pequenas com a mão ou com água; os inimigos naturais costumam dar conta do resto.'
  hi: 'उपचार से पहले 25 पत्तियों के नीचे माहू गिनें और लेडीबर्ड खोजें। छोटे झुंड हाथ या पानी से हटा दें; बाकी को अक्सर मित्र कीट खा जाते हैं।'
avoid:
  en: 'Do not use a kill-all insecticide or extra nitrogen: both can bring more aphids.'
  es: 'No use un insecticida que mate todo ni nitrógeno de más: ambos pueden traer más pulgones.'
  pt: 'Não use inseticida que mata tudo nem nitrogênio a mais: os dois podem trazer mais pulgões.'
  hi: 'सब कीड़े मारने वाली दवा या ज़्यादा यूरिया न डालें: दोनों से माहू बढ़ सकते हैं।'
confirm:
  en: 'Aphids hardly move when touched, and have two tiny tubes at the rear. Insects that hop or run sideways are leafhoppers.'
  es: 'Los pulgones casi no se mueven al tocarlos y tienen dos tubitos atrás. Los que saltan o corren de lado son chicharritas.'
  pt: 'Pulgões quase não se mexem ao toque e têm dois tubinhos atrás. Os que pulam ou correm de lado são cigarrinhas.'
  hi: 'माहू छूने पर मुश्किल से हिलते हैं और उनके पीछे दो बारीक नलियाँ होती हैं। उछलने या तिरछा भागने वाले कीड़े फुदके हैं।'
lookAgain:
  en: 'Count again in three to five days, to see if they are rising.'
  es: 'Cuente otra vez en tres a cinco días para ver si aumentan.'
  pt: 'Conte de novo em três a cinco dias para ver se aumentam.'
  hi: 'तीन से पाँच दिन बाद फिर गिनें कि बढ़ रहे हैं या नहीं।'
situations:
  - id: seed_crop
    given: [seed_crop]
    urgency: URGENT
    action:
      en: 'Count them today and ask your seed adviser about control, as aphids carry viruses. Pull mottled or rolled plants; if the tubers are big enough, end the tops early.'
      es: 'Cuéntelos hoy y consulte a su técnico, porque los pulgones transmiten virus. Arranque plantas moteadas o enrolladas; si la semilla ya tiene tamaño, corte antes el follaje.'
      pt: 'Conte hoje e consulte seu agrônomo, pois os pulgões transmitem vírus. Arranque plantas mosqueadas ou enroladas; se a semente já tem tamanho, elimine a rama mais cedo.'
      hi: 'आज ही गिनें और सलाहकार से रोकथाम पूछें, क्योंकि माहू वायरस फैलाते हैं। चितकबरे या लिपटे पौधे उखाड़ें; कंद बीज लायक हो गए हों तो बेल जल्दी काट दें।'
  - id: heavy
    stages: [vegetative, tuber_initiation, bulking]
    given: [most_of_crop]
    urgency: MEDIUM
  - id: usual
    urgency: MONITOR
answers:
  recovery:
    en: 'Yes, plants pick up quickly once the aphids go. Any virus that they brought stays.'
    es: 'Sí, las plantas se reponen pronto cuando se van los pulgones. Si trajeron un virus, ese se queda.'
    pt: 'Sim, as plantas reagem logo quando os pulgões somem. Se trouxeram algum vírus, ele fica.'
    hi: 'हाँ, माहू हटते ही पौधे जल्दी सँभलते हैं। वे कोई वायरस लाए हों तो वह बना रहता है।'
  yield: small_loss
  spread: pest_moves
  spraying:
    en: 'A crop for eating seldom needs it, unless colonies keep growing with few enemies about. Then choose a registered product that spares ladybirds and bees; seed crops need earlier action.'
    es: 'La papa de consumo rara vez lo necesita, salvo que las colonias crezcan sin enemigos a la vista. Entonces elija un producto registrado que respete mariquitas y abejas; en semilleros se actúa antes.'
    pt: 'Batata de consumo raramente precisa, a não ser que as colônias cresçam sem inimigos por perto. Aí escolha produto registrado que poupe joaninhas e abelhas; em campo de semente, aja antes.'
    hi: 'खाने वाली फसल में इसकी ज़रूरत तभी है जब झुंड बढ़ते जाएँ और मित्र कीट कम हों। तब लेडीबर्ड और मधुमक्खी को बचाने वाली मंज़ूर दवा लें; बीज की फसल में पहले कदम उठाना होता है।'
  organic: pick_and_predators
  eating: foliage_only
  selling: sell_as_usual
  seed:
    en: 'Aphids may have brought viruses that do not show yet. Have the seed tested, or buy certified.'
    es: 'Los pulgones pudieron traer virus que aún no se ven. Mande a analizar la semilla o compre certificada.'
    pt: 'Os pulgões podem ter trazido vírus que ainda não aparecem. Mande analisar a semente ou compre certificada.'
    hi: 'माहू ऐसे वायरस लाए हो सकते हैं जो अभी नहीं दिखते। बीज की जाँच कराएँ या प्रमाणित बीज खरीदें।'
  storing: store_as_usual
  prevention:
    en: 'Go easy on nitrogen, keep flowering borders for their enemies, and turn over leaves every week.'
    es: 'Modere el nitrógeno, deje bordes con flores para sus enemigos naturales y voltee hojas cada semana.'
    pt: 'Modere o nitrogênio, deixe bordas floridas para os inimigos naturais e vire as folhas toda semana.'
    hi: 'यूरिया ज़्यादा न डालें, मित्र कीटों के लिए मेड़ों पर फूल रहने दें और हर हफ़्ते पत्तियाँ पलटकर देखें।'
sources:
  - https://cropwatch.unl.edu/potato/leaf_roll
