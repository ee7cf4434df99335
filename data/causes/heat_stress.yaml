category: environmental
prevalence: common
parts: [foliage, tuber]
stages: [vegetative, tuber_initiation, bulking, maturation, harvested]
facts:
  always: [hot_weather]
  usually: [warm_nights, wilting, recovers_overnight, rolled, whole_field, knobs]
  sometimes:
    [
      dry_soil,
      dry_spots,
      scorched,
      edge_scorch,
      cupped,
      yellowing,
      young_leaves,
      covered_spared,
      sudden,
      neighbours_too,
      other_plants_hurt,
      most_of_crop,
      new_growth_clean,
      sprouting_in_ground,
      rust_flecks,
      few_tubers,
      cracks,
    ]
  seldom: [spreading, humid_weather, patches]
  rarely:
    [
      frost_night,
      cold_spell,
      stem_ring,
      stem_ooze,
      black_stem_base,
      one_sided,
      white_mould,
      target_rings,
      scattered,
      strips,
      hollows,
      since_emergence,
      insects,
      foul_smell,
    ]
lookAlikes:
  [drought, verticillium_wilt, bacterial_wilt, plrv, potassium, hopperburn, calcium, growth_cracks]
name:
  en: 'Heat stress'
  es: 'Estrés por calor'
  pt: 'Estresse por calor'
  hi: 'गर्मी की मार'
aliases:
  en:
    [
      'heat stress',
      'heat damage',
      'heat scorch',
      'sunscald',
      'sunburn',
      'heat necrosis',
      'heat sprouts',
      'second growth',
    ]
  es:
    [
      'estrés por calor',
      'estrés térmico',
      'golpe de calor',
      'quemadura de sol',
      'necrosis por calor',
      'crecimiento secundario',
    ]
  pt:
    [
      'estresse por calor',
      'estresse térmico',
      'escaldadura',
      'queima de sol',
      'mancha-chocolate',
      'crescimento secundário',
    ]
  hi:
    [
      'गर्मी की मार',
      'गर्मी का तनाव',
      'गर्मी से नुकसान',
      'लू की मार',
      'garmi ki maar',
      'garmi se nuksan',
      'loo ki maar',
    ]
symptoms:
  en: 'Leaves cup upward or fold and droop in the heat, and exposed edges may scorch. Most plants look alike, worst in outer rows and on dry ground.'
  es: 'Las hojas se acopan hacia arriba o se pliegan y decaen con el calor, y los bordes al sol pueden quemarse. Casi todas las plantas están igual, peor en orillas y suelo seco.'
  pt: 'As folhas se dobram para cima e murcham no calor, e as bordas ao sol podem queimar. Quase todas as plantas ficam iguais, pior nas bordaduras e em solo seco.'
  hi: 'गर्मी में पत्तियाँ ऊपर मुड़ती या बंद होकर लटकती हैं, और धूप वाले किनारे जल सकते हैं। ज़्यादातर पौधे एक जैसे दिखते हैं; बाहरी कतारों और सूखी ज़मीन में असर ज़्यादा होता है।'
tell:
  en: 'folded or drooping leaves across the crop in hot weather, fresh again by morning'
  es: 'hojas plegadas o caídas en todo el lote con calor, que amanecen repuestas'
  pt: 'folhas dobradas ou murchas na lavoura toda no calor, que amanhecem recuperadas'
  hi: 'गर्मी में पूरी फसल की मुड़ी या लटकी पत्तियाँ, जो सुबह तक ताज़ी हो जाएँ'
action:
  en: 'Water little and often, early in the day, to keep the ridges moist. Close soil cracks, and mulch or shade small plots.'
  es: 'Riegue poco y seguido, temprano, para mantener húmedos los surcos. Tape las grietas del suelo y ponga paja o sombra en parcelas chicas.'
  pt: 'Irrigue pouco e mais vezes, de manhã cedo, para manter as leiras úmidas. Feche as rachaduras do solo e use palha ou sombra em canteiros.'
  hi: 'सुबह जल्दी, हल्की और बार-बार सिंचाई करके मेड़ें नम रखें। मिट्टी की दरारें भरें, और छोटी क्यारी में पुआल बिछाएँ या छाया करें।'
avoid:
  en: 'Do not spend on fungicide or extra nitrogen as a cure. Do not flood hot soil, hoe a wilted crop, or spray oils or weedkiller in the heat.'
  es: 'No gaste en fungicida ni más nitrógeno como cura. No encharque el suelo caliente, no escarde plantas marchitas ni aplique aceites o herbicida con calor.'
  pt: 'Não gaste com fungicida nem mais nitrogênio como cura. Não encharque o solo quente, não capine a lavoura murcha nem aplique óleo ou herbicida no calor.'
  hi: 'इलाज के लिए फफूंदनाशक या ज़्यादा यूरिया पर खर्च न करें। गर्म खेत में पानी न भरें, मुरझाई फसल में गुड़ाई न करें, और गर्मी में तेल या खरपतवारनाशी न छिड़कें।'
confirm:
  en: 'Look at dawn: plants wilted by heat stand up again. Cut one stem near the soil; it should be clean inside.'
  es: 'Mire al amanecer: las plantas marchitas por calor se levantan. Corte un tallo cerca del suelo; debe estar limpio por dentro.'
  pt: 'Olhe ao amanhecer: planta murcha de calor se levanta. Corte uma haste perto do chão; ela deve estar limpa por dentro.'
  hi: 'तड़के देखें: गर्मी से मुरझाए पौधे फिर खड़े हो जाते हैं। एक तना ज़मीन के पास से काटें; वह अंदर से साफ़ होना चाहिए।'
lookAgain:
  en: 'Look at dawn while the heat lasts. Two to six weeks later, dig and cut some tubers to check for faults.'
  es: 'Revise al amanecer mientras dure el calor. De dos a seis semanas después, saque y corte unas papas para buscar defectos.'
  pt: 'Olhe ao amanhecer enquanto durar o calor. De duas a seis semanas depois, arranque e corte algumas batatas para procurar defeitos.'
  hi: 'गर्मी रहने तक रोज़ तड़के देखें। दो से छह हफ़्ते बाद कुछ आलू खोदकर और काटकर जाँचें।'
otherwise:
  en: 'Plants still wilted at dawn in moist soil have another problem. A brown ring in the stem points to Verticillium; milky ooze points to bacterial wilt, which needs action that day.'
  es: 'Si amanecen marchitas con suelo húmedo, es otra cosa. Un anillo pardo en el tallo indica Verticillium; un líquido lechoso indica marchitez bacteriana, que exige actuar ese día.'
  pt: 'Se amanhecem murchas com solo úmido, é outra coisa. Anel marrom na haste indica Verticillium; pus leitoso indica murcha-bacteriana, que exige ação no mesmo dia.'
  hi: 'नम मिट्टी में भी पौधे सुबह मुरझाए रहें तो कारण कुछ और है। तने में भूरा छल्ला वर्टिसिलियम की निशानी है; दूधिया रिसाव जीवाणु उकठा की, जिसमें उसी दिन कदम उठाना होता है।'
situations:
  - id: heat_necrosis
    part: tuber
    given: [rust_flecks]
    urgency: MEDIUM
    symptoms:
      en: 'Tan or rust flecks lie in firm flesh, with nothing to see on the skin. They follow weeks of hot, often dry, soil.'
      es: 'Hay pintas pardas o color óxido en la pulpa firme, sin nada visible en la piel. Salen tras semanas de suelo caliente y a menudo seco.'
      pt: 'Há pintas pardas ou cor de ferrugem na polpa firme, sem nada visível na casca. Surgem após semanas de solo quente e muitas vezes seco.'
      hi: 'सख़्त गूदे में भूरे या जंग जैसे छींटे होते हैं, छिलके पर कुछ नहीं दिखता। ये हफ़्तों तक गर्म और अक्सर सूखी मिट्टी से बनते हैं।'
    action:
      en: 'Cut 20 tubers, large ones included, and count the flecked before selling. Lift a mature crop soon, in the cool of the day: hot soil makes it worse.'
      es: 'Corte 20 papas, incluidas las grandes, y cuente las manchadas antes de vender. Si el cultivo está maduro, coseche pronto y con el fresco: el suelo caliente lo empeora.'
      pt: 'Corte 20 batatas, inclusive as graúdas, e conte as manchadas antes de vender. Se a lavoura está madura, colha logo, nas horas frescas: solo quente piora.'
      hi: 'बेचने से पहले बड़े आलू समेत 20 आलू काटें और दाग़ी गिनें। फसल पक गई हो तो ठंडे समय में जल्दी खोद लें: गर्म मिट्टी में यह बढ़ता है।'
    avoid: &tuberAvoid
      en: 'Do not buy a spray for this: it is not an infection. Do not leave dug tubers in the sun, or store sprouted or glassy ones for long.'
      es: 'No compre productos para esto: no es una infección. No deje al sol las papas cosechadas ni guarde mucho tiempo las brotadas o vidriosas.'
      pt: 'Não compre produto para isso: não é infecção. Não deixe as batatas colhidas no sol nem guarde por muito tempo as brotadas ou vítreas.'
      hi: 'इसके लिए दवा न खरीदें: यह संक्रमण नहीं है। खोदे आलू धूप में न छोड़ें, और अंकुरित या काँच जैसे गूदे वाले आलू ज़्यादा दिन न रखें।'
    confirm: &tuberConfirm
      en: 'Think back over the last six weeks for a hot spell. Cut a few: heat faults have no smell, and no rot coming in from the skin.'
      es: 'Recuerde si hubo mucho calor en las últimas seis semanas. Corte unas: los defectos por calor no huelen ni traen pudrición desde la piel.'
      pt: 'Lembre se houve calor forte nas últimas seis semanas. Corte algumas: defeito de calor não tem cheiro nem podridão entrando pela casca.'
      hi: 'याद करें कि पिछले छह हफ़्तों में तेज़ गर्मी पड़ी थी या नहीं। कुछ आलू काटें: गर्मी की खराबी में न बदबू होती है, न छिलके से अंदर जाती सड़न।'
    lookAgain: &tuberLookAgain
      en: 'Cut another sample in two weeks, or just before you sell.'
      es: 'Corte otra muestra en dos semanas o justo antes de vender.'
      pt: 'Corte outra amostra em duas semanas ou logo antes de vender.'
      hi: 'दो हफ़्ते बाद, या बेचने से ठीक पहले, फिर कुछ आलू काटकर देखें।'
    recovery: &tuberRecovery
      en: 'Tubers already flecked or misshapen stay that way. Cooler, evenly moist soil limits new faults.'
      es: 'Las papas ya manchadas o deformes quedan así. Un suelo más fresco y con humedad pareja evita que haya más.'
      pt: 'Batatas já manchadas ou deformadas ficam assim. Solo mais fresco e com umidade regular evita novos defeitos.'
      hi: 'जो आलू दाग़ी या बेडौल हो चुके, वे वैसे ही रहेंगे। ठंडी और एक-सी नम मिट्टी से आगे खराबी कम होती है।'
  - id: poor_tuber_set
    given: [few_tubers]
    stages: [vegetative, tuber_initiation, bulking]
    urgency: MEDIUM
    symptoms:
      en: 'The tops are big, but the tubers are few or tiny. Hot soil and nights above about {{20C}} hold back tuber set.'
      es: 'El follaje es grande, pero las papas son pocas o diminutas. El suelo caliente y las noches de más de {{20C}} frenan su formación.'
      pt: 'A rama é grande, mas as batatas são poucas ou miúdas. Solo quente e noites acima de {{20C}} atrasam a formação delas.'
      hi: 'बेल बड़ी है, पर आलू कम या बहुत छोटे हैं। गर्म मिट्टी और {{20C}} से ऊपर की रातें कंद बनना रोकती हैं।'
    recovery:
      en: 'Tubers may still set if the nights cool while the tops are green. The crop will be later and lighter.'
      es: 'Aún pueden formarse papas si las noches refrescan con el follaje verde. La cosecha será más tardía y menor.'
      pt: 'Ainda podem se formar batatas se as noites esfriarem com a rama verde. A colheita será mais tardia e menor.'
      hi: 'बेल हरी रहते रातें ठंडी हो जाएँ तो कंद अब भी बन सकते हैं। फसल देर से और कम होगी।'
  - id: second_growth_in_ground
    part: tuber
    stages: [tuber_initiation, bulking]
    given: [sprouting_in_ground]
    urgency: MEDIUM
    symptoms:
      en: 'New tubers have sprouted or formed chains in the ground. Hot soil stopped their growth, and then it started again.'
      es: 'Las papas nuevas brotaron o formaron cadenas bajo tierra. El suelo caliente frenó su crecimiento y luego este volvió a empezar.'
      pt: 'As batatas novas brotaram ou formaram correntes na terra. O solo quente parou o crescimento, que depois recomeçou.'
      hi: 'नए आलू ज़मीन में ही अंकुरित हो गए हैं या उनकी लड़ी बन गई है। गर्म मिट्टी से बढ़वार रुकी और फिर दोबारा शुरू हुई।'
    avoid: *tuberAvoid
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: tuber_faults
    part: tuber
    urgency: MEDIUM
    symptoms:
      en: 'Weeks after a hot spell, tubers show knobs, pointed ends, sprouts or chains. Inside there may be rust flecks or a glassy end.'
      es: 'Semanas después del calor, las papas salen con muñecos, puntas, brotes o en cadena. Por dentro puede haber pintas color óxido o un extremo vidrioso.'
      pt: 'Semanas depois do calor, as batatas saem embonecadas, pontudas, brotadas ou em corrente. Por dentro pode haver pintas cor de ferrugem ou uma ponta vítrea.'
      hi: 'गर्मी के हफ़्तों बाद आलू में गाँठें, नुकीले सिरे, अंकुर या लड़ियाँ दिखती हैं। अंदर जंग जैसे छींटे या काँच जैसा सिरा हो सकता है।'
    action:
      en: 'Cut 20 tubers to judge the lot, and grade out the faulty ones. If the crop is still growing, keep the ridges full and evenly moist.'
      es: 'Corte 20 papas para evaluar el lote y separe las defectuosas. Si el cultivo sigue en pie, mantenga buen aporque y humedad pareja.'
      pt: 'Corte 20 batatas para avaliar o lote e separe as defeituosas. Se a lavoura segue em pé, mantenha as leiras cheias e com umidade regular.'
      hi: '20 आलू काटकर माल परखें और खराब आलू छाँट दें। फसल अभी खड़ी हो तो मेड़ों पर पूरी मिट्टी और एक-सी नमी रखें।'
    avoid: *tuberAvoid
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: wilted_at_dawn
    stages: [tuber_initiation, bulking]
    given: [dry_soil]
    without: [recovers_overnight]
    urgency: URGENT
    action:
      en: 'Water today, in the cool hours, until the ridge is moist right through. Then keep it so with light, frequent turns, without flooding.'
      es: 'Riegue hoy, en las horas frescas, hasta humedecer todo el surco. Luego manténgalo así con riegos ligeros y seguidos, sin encharcar.'
      pt: 'Irrigue hoje, nas horas frescas, até umedecer a leira toda. Depois mantenha assim com regas leves e frequentes, sem encharcar.'
      hi: 'आज ही ठंडे समय में इतना पानी दें कि मेड़ अंदर तक नम हो। फिर हल्की, बार-बार सिंचाई से नमी बनाए रखें; पानी न भरें।'
    lookAgain:
      en: 'Look tomorrow at dawn. If they are still down in moist soil, cut a stem and check for a ring or ooze.'
      es: 'Revise mañana al amanecer. Si siguen caídas con suelo húmedo, corte un tallo y busque un anillo o líquido lechoso.'
      pt: 'Olhe amanhã ao amanhecer. Se seguirem murchas com solo úmido, corte uma haste e procure anel ou pus.'
      hi: 'कल तड़के देखें। नम मिट्टी में भी पौधे गिरे रहें तो तना काटकर छल्ला या रिसाव देखें।'
    recovery:
      en: 'Most plants stand up within a day or two of watering. Each wilted day costs yield, and some tubers may turn knobbly.'
      es: 'Casi todas se levantan uno o dos días después del riego. Cada día marchitas cuesta cosecha, y algunas papas pueden deformarse.'
      pt: 'Quase todas se levantam um ou dois dias após a rega. Cada dia murchas custa produção, e algumas batatas podem embonecar.'
      hi: 'पानी मिलने के एक-दो दिन में ज़्यादातर पौधे खड़े हो जाते हैं। मुरझाए रहने का हर दिन पैदावार घटाता है, और कुछ आलू गाँठदार हो सकते हैं।'
  - id: warm_nights
    stages: [tuber_initiation, bulking]
    given: [warm_nights]
    urgency: MEDIUM
    recovery:
      en: 'The tops usually pick up when it cools. Warm nights slow the tubers even when the leaves look fine, so expect some loss.'
      es: 'El follaje suele reponerse al refrescar. Las noches cálidas frenan las papas aunque las hojas se vean bien; espere algo de pérdida.'
      pt: 'A rama costuma reagir quando refresca. Noites quentes freiam as batatas mesmo com folhas bonitas; espere alguma perda.'
      hi: 'मौसम ठंडा होने पर बेल अक्सर सँभल जाती है। पत्तियाँ ठीक दिखें तब भी गर्म रातें कंदों को धीमा करती हैं, इसलिए कुछ नुकसान होगा।'
  - id: midday_wilt
    given: [recovers_overnight]
    urgency: MONITOR
    action:
      en: 'Check the soil a hand deep, and water only if it is dry. Plants that droop at midday and stand up by morning are coping.'
      es: 'Revise el suelo a un palmo de hondo y riegue solo si está seco. Las plantas que decaen al mediodía y amanecen firmes están aguantando.'
      pt: 'Confira o solo a um palmo de fundo e irrigue só se estiver seco. Plantas que murcham ao meio-dia e amanhecem firmes estão aguentando.'
      hi: 'एक बित्ता गहरी मिट्टी जाँचें, और सूखी हो तभी पानी दें। जो पौधे दोपहर में झुककर सुबह खड़े हो जाते हैं, वे गर्मी झेल रहे हैं।'
  - id: tubers_filling
    stages: [tuber_initiation, bulking]
    urgency: MEDIUM
  - id: mature_crop
    stages: [maturation, harvested]
    urgency: MONITOR
    action:
      en: 'Keep the tubers well covered, and lift in the cool of the day. Do not leave a finished crop in hot soil, and move dug tubers into shade at once.'
      es: 'Mantenga las papas bien tapadas y coseche en las horas frescas. No deje un cultivo terminado en suelo caliente, y lleve enseguida la cosecha a la sombra.'
      pt: 'Mantenha as batatas bem cobertas e colha nas horas frescas. Não deixe a lavoura pronta em solo quente, e leve logo a colheita para a sombra.'
      hi: 'आलू मिट्टी से ढके रखें और दिन के ठंडे समय में खोदें। तैयार फसल गर्म मिट्टी में न छोड़ें, और खोदे आलू तुरंत छाया में रखें।'
    recovery:
      en: 'Old tops will not green up again, but most of the yield is already made.'
      es: 'El follaje viejo no reverdece, pero casi toda la cosecha ya está hecha.'
      pt: 'A rama velha não volta a ficar verde, mas quase toda a produção já está feita.'
      hi: 'पुरानी बेल फिर हरी नहीं होगी, पर ज़्यादातर पैदावार बन चुकी है।'
  - id: usual
    urgency: MONITOR
answers:
  recovery:
    en: 'Usually, yes: folded leaves open and growth resumes when it cools. Scorched parts stay brown, and tuber faults can show weeks later.'
    es: 'Por lo general, sí: al refrescar las hojas se abren y vuelven a crecer. Lo quemado queda así, y los defectos en las papas pueden verse semanas después.'
    pt: 'Em geral, sim: quando refresca, as folhas se abrem e voltam a crescer. O que queimou fica assim, e defeitos nas batatas podem surgir semanas depois.'
    hi: 'आम तौर पर हाँ: ठंडक होने पर पत्तियाँ खुलती हैं और बढ़वार लौटती है। जले हिस्से भूरे ही रहेंगे, और कंदों में खराबी हफ़्तों बाद दिख सकती है।'
  yield:
    en: 'A few hot afternoons cost little. Two weeks of hot days and warm nights at tuber set can cost a fifth of the crop or more.'
    es: 'Unas tardes de calor cuestan poco. Dos semanas de días y noches calurosos al formarse las papas pueden costar la quinta parte o más.'
    pt: 'Algumas tardes quentes custam pouco. Duas semanas de dias e noites quentes na formação das batatas podem custar um quinto da colheita ou mais.'
    hi: 'कुछ गर्म दोपहरों से ख़ास नुकसान नहीं होता। कंद बनते समय दो हफ़्ते दिन-रात गर्मी रहे तो पाँचवाँ हिस्सा या ज़्यादा घट सकता है।'
  spread: not_catching
  spraying: no_spray_helps
  organic: same_advice
  eating: trim_blemish
  selling: cut_a_sample
  seed:
    en: 'Heat is not passed on, but it ages seed, which then sprouts early and weakly. Keep only firm, well-shaped tubers, and store them cool.'
    es: 'El calor no se hereda, pero envejece la semilla, que brota pronto y débil. Guarde solo papas firmes y bien formadas, en un lugar fresco.'
    pt: 'O calor não passa adiante, mas envelhece a semente, que brota cedo e fraca. Guarde só batatas firmes e bem formadas, em local fresco.'
    hi: 'गर्मी का असर रोग की तरह आगे नहीं जाता, पर ऐसा बीज जल्दी और कमज़ोर अंकुरित होता है। सख़्त, सुडौल आलू ही रखें, और ठंडे में रखें।'
  storing: use_first
  prevention:
    en: 'Time planting so that tubers set in the cooler weeks, and choose a variety that stands heat. Full ridges, mulch and steady watering keep the soil cool.'
    es: 'Siembre de modo que las papas se formen en semanas frescas y elija una variedad que aguante el calor. Buen aporque, paja y riego parejo refrescan el suelo.'
    pt: 'Plante de modo que as batatas se formem nas semanas frescas e escolha variedade que aguente calor. Boa amontoa, palha e irrigação regular refrescam o solo.'
    hi: 'बुवाई ऐसे समय करें कि कंद ठंडे हफ़्तों में बनें, और गर्मी सहने वाली किस्म चुनें। ऊँची मेड़, पुआल और नियमित सिंचाई से मिट्टी ठंडी रहती है।'
sources:
  - https://potatocountry.com/2024/07/17/wsu-potato-alert-heat-stress
  - https://potatocountry.com/2021/07/06/potatoes-and-heat-stress
  - https://cropwatch.unl.edu/potato/peg_heat
  - https://www.plantdepommedeterre.org/en/maladie-ravageur/heat-damage/
  - https://spudsmart.com/second-growth-a-physiological-problem-induced-by-heat-and-drought/
  - https://planthealthexchange.org/potato/Pages/GROW-POT-04-12-022.aspx
  - https://edis-news.ifas.ufl.edu/2012/08/potato-physiological-disorders-internal-heat-necrosis-hs1145hs395/
  - https://frontiersin.org/article/10.3389/fpls.2019.00300/full
  - https://sites.udel.edu/weeklycropupdate/?p=24826
