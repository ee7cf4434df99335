wilting:
  background: 0.06
  present:
    en: 'wilting plants'
    es: 'plantas marchitas'
    pt: 'plantas murchas'
    hi: 'मुरझाए पौधे'
  absent:
    en: 'no wilting'
    es: 'sin marchitez'
    pt: 'sem murcha'
    hi: 'मुरझाहट नहीं'
  question:
    en: 'Are the plants wilting or drooping?'
    es: '¿Las plantas están marchitas o decaídas?'
    pt: 'As plantas estão murchas ou caídas?'
    hi: 'क्या पौधे मुरझा रहे हैं या लटक रहे हैं?'

recovers_overnight:
  background: 0.03
  implies: [wilting]
  present:
    en: 'plants recover overnight'
    es: 'se recuperan de noche'
    pt: 'recuperam-se à noite'
    hi: 'पौधे रात में सँभल जाते हैं'
  absent:
    en: 'no recovery overnight'
    es: 'no se recuperan de noche'
    pt: 'não se recuperam à noite'
    hi: 'रात में भी नहीं सँभलते'
  question:
    en: 'Do the plants wilt by day and stand up fresh again by morning?'
    es: '¿Las plantas se marchitan de día y amanecen firmes otra vez?'
    pt: 'As plantas murcham de dia e amanhecem firmes de novo?'
    hi: 'क्या पौधे दिन में मुरझाकर सुबह तक फिर ताज़े हो जाते हैं?'

stunted:
  background: 0.07
  present:
    en: 'stunted plants'
    es: 'plantas achaparradas'
    pt: 'plantas atrofiadas'
    hi: 'रुकी हुई बढ़वार'
  absent:
    en: 'plants of normal size'
    es: 'plantas de tamaño normal'
    pt: 'plantas de tamanho normal'
    hi: 'सामान्य बढ़वार'
  question:
    en: 'Are the plants smaller or weaker than they should be by now?'
    es: '¿Las plantas están más chicas o débiles de lo que deberían a estas alturas?'
    pt: 'As plantas estão menores ou mais fracas do que deveriam a esta altura?'
    hi: 'क्या पौधे अपनी उम्र के हिसाब से छोटे या कमज़ोर हैं?'

bushy:
  background: 0.01
  present:
    en: 'short, bushy plants'
    es: 'plantas bajas y arrepolladas'
    pt: 'plantas baixas e entouceiradas'
    hi: 'छोटे, झाड़ीनुमा पौधे'
  absent:
    en: 'plants not bushy'
    es: 'plantas no arrepolladas'
    pt: 'plantas não entouceiradas'
    hi: 'पौधे झाड़ीनुमा नहीं'
  question:
    en: 'Are the plants short and bushy, with many side shoots?'
    es: '¿Las plantas están bajas y tupidas, con muchos brotes laterales?'
    pt: 'As plantas estão baixas e entouceiradas, com muitos brotos laterais?'
    hi: 'क्या पौधे छोटे और झाड़ी जैसे हैं, जिनमें बगल से बहुत शाखाएँ निकली हैं?'

poor_emergence:
  background: 0.03
  present:
    en: 'slow or gappy emergence'
    es: 'nacencia lenta o con fallas'
    pt: 'emergência lenta ou com falhas'
    hi: 'धीमा या अधूरा जमाव'
  absent:
    en: 'even emergence'
    es: 'nacencia pareja'
    pt: 'emergência uniforme'
    hi: 'एक-सा जमाव'
  question:
    en: 'Did the crop come up slowly or with gaps?'
    es: '¿El cultivo nació lento o con fallas en el surco?'
    pt: 'A lavoura nasceu devagar ou com falhas?'
    hi: 'क्या फसल देर से उगी या बीच-बीच में जगह खाली रह गई?'

many_sprouts:
  background: 0.006
  present:
    en: 'many deformed sprouts on the seed'
    es: 'muchos brotes deformes en la semilla'
    pt: 'muitos brotos deformados na semente'
    hi: 'बीज पर ढेरों बेडौल अंकुर'
  absent:
    en: 'normal sprouts'
    es: 'brotes normales'
    pt: 'brotos normais'
    hi: 'सामान्य अंकुर'
  question:
    en: 'Dig up a seed piece in a gap. Has it made a clump of thin, branched or swollen sprouts?'
    es: 'Desentierre una semilla donde haya una falla. ¿Tiene un montón de brotes finos, ramificados o hinchados?'
    pt: 'Desenterre uma batata-semente numa falha. Ela tem um tufo de brotos finos, ramificados ou inchados?'
    hi: 'खाली जगह से बीज आलू खोदकर देखें। क्या उस पर पतले, शाखादार या फूले अंकुरों का गुच्छा है?'

stem_lesions:
  background: 0.02
  present:
    en: 'dark stretches on the stems'
    es: 'tramos oscuros en los tallos'
    pt: 'trechos escuros nas hastes'
    hi: 'तनों पर काले हिस्से'
  absent:
    en: 'no dark marks on the stems'
    es: 'tallos sin manchas'
    pt: 'hastes sem manchas'
    hi: 'तनों पर दाग नहीं'
  question:
    en: 'Are there brown or black stretches on the upper stems or leaf stalks?'
    es: '¿Hay tramos cafés o negros en la parte alta de los tallos o en los pecíolos?'
    pt: 'Há trechos marrons ou pretos na parte de cima das hastes ou nos talos?'
    hi: 'क्या ऊपरी तनों या डंठलों पर भूरे या काले हिस्से हैं?'

black_stem_base:
  background: 0.008
  present:
    en: 'a black, slimy stem base'
    es: 'base del tallo negra y babosa'
    pt: 'base da haste preta e melada'
    hi: 'तना नीचे से काला और लिसलिसा'
  absent:
    en: 'a sound stem base'
    es: 'base del tallo sana'
    pt: 'base da haste sadia'
    hi: 'तना नीचे से ठीक'
  question:
    en: 'Pull up a sick stem. Is its base black and slimy?'
    es: 'Arranque un tallo enfermo. ¿Tiene la base negra y babosa?'
    pt: 'Arranque uma haste doente. A base está preta e melada?'
    hi: 'एक बीमार तना उखाड़ें। क्या वह नीचे से काला और लिसलिसा है?'

stem_ring:
  background: 0.01
  present:
    en: 'a brown ring inside the stem'
    es: 'anillo café dentro del tallo'
    pt: 'anel marrom dentro da haste'
    hi: 'तने के अंदर भूरा छल्ला'
  absent:
    en: 'stem clean inside'
    es: 'tallo limpio por dentro'
    pt: 'haste limpa por dentro'
    hi: 'तना अंदर से साफ़'
  question:
    en: 'Cut a sick stem on a slant near the soil. Is there a brown ring or streak inside?'
    es: 'Corte en diagonal un tallo enfermo cerca del suelo. ¿Tiene un anillo o una raya café por dentro?'
    pt: 'Corte na diagonal uma haste doente perto do chão. Há um anel ou uma risca marrom por dentro?'
    hi: 'बीमार तने को ज़मीन के पास तिरछा काटें। क्या अंदर भूरा छल्ला या धारी है?'

stem_ooze:
  background: 0.005
  present:
    en: 'milky ooze from the cut stem'
    es: 'flujo lechoso del tallo cortado'
    pt: 'pus leitoso na haste cortada'
    hi: 'कटे तने से दूधिया रिसाव'
  absent:
    en: 'no ooze from the stem'
    es: 'tallo sin flujo lechoso'
    pt: 'haste sem pus'
    hi: 'तने से रिसाव नहीं'
  question:
    en: 'Stand a freshly cut stem in a glass of clear water for five minutes. Do milky threads flow out?'
    es: 'Ponga un tallo recién cortado en un vaso de agua clara por cinco minutos. ¿Salen hilos lechosos?'
    pt: 'Ponha uma haste recém-cortada num copo de água limpa por cinco minutos. Escorrem fios leitosos?'
    hi: 'ताज़ा कटा तना पाँच मिनट साफ़ पानी के गिलास में रखें। क्या उससे दूधिया धागे निकलते हैं?'

white_fans:
  background: 0.005
  present:
    en: 'white mould with beads at soil level'
    es: 'moho blanco con bolitas al ras del suelo'
    pt: 'mofo branco com bolinhas rente ao solo'
    hi: 'ज़मीन के पास दानेदार सफ़ेद फफूंद'
  absent:
    en: 'no mould at soil level'
    es: 'sin moho al ras del suelo'
    pt: 'sem mofo rente ao solo'
    hi: 'ज़मीन के पास फफूंद नहीं'
  question:
    en: 'Look where the stem meets the soil. Is there a white mat of mould, with beads like mustard seed?'
    es: 'Mire donde el tallo toca la tierra. ¿Hay una capa de moho blanco con bolitas como semillas de mostaza?'
    pt: 'Olhe onde a haste encontra a terra. Há uma camada de mofo branco com bolinhas como sementes de mostarda?'
    hi: 'जहाँ तना मिट्टी से मिलता है, वहाँ देखें। क्या सफ़ेद फफूंद फैली है, जिसमें सरसों जैसे दाने हैं?'

bleached_stems:
  background: 0.005
  present:
    en: 'bleached, hollow stems'
    es: 'tallos blanqueados y huecos'
    pt: 'hastes esbranquiçadas e ocas'
    hi: 'सफ़ेद पड़े खोखले तने'
  absent:
    en: 'no bleached stems'
    es: 'sin tallos blanqueados'
    pt: 'sem hastes esbranquiçadas'
    hi: 'तने सफ़ेद नहीं पड़े'
  question:
    en: 'Are some stems bleached and hollow, with cottony mould or hard black lumps inside?'
    es: '¿Hay tallos blanqueados y huecos, con moho algodonoso o granos negros y duros adentro?'
    pt: 'Há hastes esbranquiçadas e ocas, com mofo feito algodão ou grãos pretos e duros dentro?'
    hi: 'क्या कुछ तने सफ़ेद और खोखले हैं, जिनमें रुई जैसी फफूंद या कड़े काले दाने हैं?'

stem_cankers:
  background: 0.008
  present:
    en: 'brown cankers on underground stems'
    es: 'llagas cafés en los tallos enterrados'
    pt: 'cancros marrons nas hastes enterradas'
    hi: 'ज़मीन के अंदर तनों पर भूरे घाव'
  absent:
    en: 'clean underground stems'
    es: 'tallos enterrados limpios'
    pt: 'hastes enterradas limpas'
    hi: 'ज़मीन के अंदर तने साफ़'
  question:
    en: 'Dig up a plant and rinse it. Are there dry, sunken, red-brown marks on the underground stems?'
    es: 'Saque una planta y lávela. ¿Hay llagas secas, hundidas y café rojizas en los tallos enterrados?'
    pt: 'Arranque uma planta e lave. Há feridas secas, fundas e marrom-avermelhadas nas hastes enterradas?'
    hi: 'एक पौधा खोदकर धोएँ। क्या ज़मीन के अंदर वाले तनों पर सूखे, धँसे, लाल-भूरे घाव हैं?'

aerial_tubers:
  background: 0.006
  present:
    en: 'tubers above ground'
    es: 'papas aéreas'
    pt: 'tubérculos aéreos'
    hi: 'ज़मीन के ऊपर छोटे आलू'
  absent:
    en: 'no tubers above ground'
    es: 'sin papas aéreas'
    pt: 'sem tubérculos aéreos'
    hi: 'ज़मीन के ऊपर आलू नहीं'
  question:
    en: 'Are small tubers growing above ground, where the leaves join the stem?'
    es: '¿Crecen papitas sobre el suelo, donde las hojas se unen al tallo?'
    pt: 'Há batatinhas crescendo acima do solo, onde as folhas se prendem à haste?'
    hi: 'क्या ज़मीन के ऊपर, पत्ती और तने के जोड़ पर, छोटे आलू बन रहे हैं?'

cut_stems:
  background: 0.006
  present:
    en: 'stems cut at soil level'
    es: 'tallos trozados al ras del suelo'
    pt: 'hastes cortadas rente ao solo'
    hi: 'ज़मीन के पास से कटे तने'
  absent:
    en: 'no cut stems'
    es: 'sin tallos trozados'
    pt: 'sem hastes cortadas'
    hi: 'तने कटे नहीं'
  question:
    en: 'Are stems cut through at soil level?'
    es: '¿Hay tallos trozados al ras del suelo?'
    pt: 'Há hastes cortadas rente ao solo?'
    hi: 'क्या तने ज़मीन के पास से कटे पड़े हैं?'

root_cysts:
  background: 0.005
  present:
    en: 'tiny beads on the roots'
    es: 'bolitas diminutas en las raíces'
    pt: 'bolinhas minúsculas nas raízes'
    hi: 'जड़ों पर बारीक दाने'
  absent:
    en: 'no beads on the roots'
    es: 'raíces sin bolitas'
    pt: 'raízes sem bolinhas'
    hi: 'जड़ों पर दाने नहीं'
  question:
    en: 'Lift a weak plant gently. Are there white, gold or brown beads on the roots, smaller than a pinhead?'
    es: 'Saque con cuidado una planta débil. ¿Las raíces tienen bolitas blancas, doradas o cafés, menores que una cabeza de alfiler?'
    pt: 'Tire com cuidado uma planta fraca. As raízes têm bolinhas brancas, douradas ou marrons, menores que uma cabeça de alfinete?'
    hi: 'कमज़ोर पौधा धीरे से निकालें। क्या जड़ों पर खसखस जैसे सफ़ेद, सुनहरे या भूरे दाने हैं?'

stubby_roots:
  background: 0.01
  present:
    en: 'short, stubby roots'
    es: 'raíces cortas y mochas'
    pt: 'raízes curtas e grossas'
    hi: 'छोटी, ठूँठ जैसी जड़ें'
  absent:
    en: 'normal roots'
    es: 'raíces normales'
    pt: 'raízes normais'
    hi: 'सामान्य जड़ें'
  question:
    en: 'Dig up a plant. Are the roots short and stubby, or like a bottle brush?'
    es: 'Saque una planta. ¿Las raíces están cortas y mochas, o como un cepillo de botella?'
    pt: 'Arranque uma planta. As raízes estão curtas e grossas, ou como escova de garrafa?'
    hi: 'एक पौधा खोदें। क्या जड़ें छोटी, ठूँठ जैसी या बोतल के ब्रश जैसी हैं?'

berries:
  background: 0.005
  present:
    en: 'green fruit on the tops'
    es: 'frutos verdes en la mata'
    pt: 'frutos verdes na rama'
    hi: 'पौधे पर हरे फल'
  absent:
    en: 'no green fruit'
    es: 'sin frutos verdes'
    pt: 'sem frutos verdes'
    hi: 'हरे फल नहीं'
  question:
    en: 'Are there green fruits like small tomatoes where the flowers were?'
    es: '¿Hay frutos verdes, como tomatitos, donde estaban las flores?'
    pt: 'Há frutos verdes, como tomatinhos, onde estavam as flores?'
    hi: 'क्या फूलों की जगह छोटे टमाटर जैसे हरे फल लगे हैं?'

looks_healthy:
  background: 0.04
  present:
    en: 'a healthy look'
    es: 'aspecto sano'
    pt: 'aparência sadia'
    hi: 'देखने में स्वस्थ'
  absent:
    en: 'something looks wrong'
    es: 'algo se ve mal'
    pt: 'algo parece errado'
    hi: 'कुछ गड़बड़ दिखती है'
  question:
    en: 'Do the plants or tubers look sound and normal all over?'
    es: '¿Las plantas o las papas se ven sanas y normales por completo?'
    pt: 'As plantas ou as batatas parecem totalmente sadias e normais?'
    hi: 'क्या पौधे या आलू पूरी तरह स्वस्थ और सामान्य दिखते हैं?'
