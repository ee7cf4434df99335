sprayed_nearby:
  background: 0.07
  present:
    en: 'spraying nearby'
    es: 'una aplicación cerca'
    pt: 'pulverização por perto'
    hi: 'पास में छिड़काव'
  absent:
    en: 'no spraying nearby'
    es: 'sin aplicaciones cerca'
    pt: 'sem pulverização por perto'
    hi: 'पास में छिड़काव नहीं'
  question:
    en: 'In the last three weeks, was weedkiller or anything unknown sprayed near the crop?'
    es: 'En las últimas tres semanas, ¿se aplicó herbicida o algo desconocido cerca del cultivo?'
    pt: 'Nas últimas três semanas, foi aplicado herbicida ou algo desconhecido perto da lavoura?'
    hi: 'क्या पिछले तीन हफ़्तों में फसल के पास खरपतवारनाशी या किसी अनजान दवा का छिड़काव हुआ?'

own_spray:
  background: 0.22
  present:
    en: 'a recent spray on this crop'
    es: 'una aplicación reciente en el cultivo'
    pt: 'aplicação recente na lavoura'
    hi: 'इसी फसल पर हाल में छिड़काव'
  absent:
    en: 'no recent spray on this crop'
    es: 'sin aplicaciones recientes en el cultivo'
    pt: 'sem aplicação recente na lavoura'
    hi: 'फसल पर हाल में छिड़काव नहीं'
  question:
    en: 'Was this crop or its ground sprayed with anything shortly before it showed?'
    es: '¿Se aplicó algo a este cultivo o a su suelo poco antes de que apareciera?'
    pt: 'Foi aplicado algo nesta lavoura ou no solo dela pouco antes de aparecer?'
    hi: 'क्या यह दिखने से कुछ पहले इसी फसल या इसकी ज़मीन पर कोई छिड़काव हुआ था?'

dirty_tank:
  background: 0.04
  present:
    en: 'the sprayer had held weedkiller'
    es: 'la bomba tuvo herbicida antes'
    pt: 'o pulverizador teve herbicida antes'
    hi: 'टंकी में पहले खरपतवारनाशी था'
  absent:
    en: 'no weedkiller in the sprayer before'
    es: 'la bomba no tuvo herbicida'
    pt: 'o pulverizador não teve herbicida'
    hi: 'टंकी में खरपतवारनाशी नहीं था'
  question:
    en: 'Had the sprayer used on this crop held weedkiller before?'
    es: '¿La bomba o fumigadora que se usó en este cultivo había tenido herbicida antes?'
    pt: 'O pulverizador usado nesta lavoura tinha sido usado antes com herbicida?'
    hi: 'जिस टंकी से इस फसल पर छिड़काव हुआ, क्या उसमें पहले खरपतवारनाशी भरा गया था?'

auxin_product:
  background: 0.03
  present:
    en: 'a hormonal weedkiller'
    es: 'un herbicida hormonal'
    pt: 'um herbicida hormonal'
    hi: 'हार्मोन वाला खरपतवारनाशी'
  absent:
    en: 'no hormonal weedkiller'
    es: 'sin herbicida hormonal'
    pt: 'sem herbicida hormonal'
    hi: 'हार्मोन वाला खरपतवारनाशी नहीं'
  question:
    en: 'Check the label. Was a hormonal weedkiller used, the kind for broadleaf weeds in cereals, lawns or pasture?'
    es: 'Revise la etiqueta. ¿Se usó un herbicida hormonal, de los de hoja ancha para cereales, césped o potreros?'
    pt: 'Confira o rótulo. Foi usado um herbicida hormonal, dos de folha larga para cereais, gramado ou pasto?'
    hi: 'लेबल देखें। क्या हार्मोन वाला खरपतवारनाशी डाला गया, जो गेहूँ या घास में चौड़ी पत्ती के खरपतवार मारता है?'

contact_product:
  background: 0.025
  present:
    en: 'a burn-down product'
    es: 'un producto quemante'
    pt: 'um dessecante de contato'
    hi: 'छूते ही जलाने वाली दवा'
  absent:
    en: 'no burn-down product'
    es: 'sin producto quemante'
    pt: 'sem dessecante de contato'
    hi: 'जलाने वाली दवा नहीं'
  question:
    en: 'Was a burn-down weedkiller used, the kind that scorches whatever it touches within a day or two?'
    es: '¿Se usó un herbicida quemante, de los que secan lo que tocan en uno o dos días?'
    pt: 'Foi usado um herbicida de contato, dos que queimam o que tocam em um ou dois dias?'
    hi: 'क्या ऐसा खरपतवारनाशी डाला गया, जो जहाँ लगे उसे एक-दो दिन में जला देता है?'

glyphosate_product:
  background: 0.03
  present:
    en: 'glyphosate'
    es: 'glifosato'
    pt: 'glifosato'
    hi: 'ग्लाइफ़ोसेट'
  absent:
    en: 'no glyphosate'
    es: 'sin glifosato'
    pt: 'sem glifosato'
    hi: 'ग्लाइफ़ोसेट नहीं'
  question:
    en: 'Check the label. Did the weedkiller contain glyphosate?'
    es: 'Revise la etiqueta. ¿El herbicida contenía glifosato?'
    pt: 'Confira o rótulo. O herbicida continha glifosato?'
    hi: 'लेबल देखें। क्या खरपतवारनाशी में ग्लाइफ़ोसेट था?'

residual_product:
  background: 0.04
  present:
    en: 'a long-lasting weedkiller'
    es: 'un herbicida residual'
    pt: 'um herbicida residual'
    hi: 'मिट्टी में टिकने वाला खरपतवारनाशी'
  absent:
    en: 'no long-lasting weedkiller'
    es: 'sin herbicida residual'
    pt: 'sem herbicida residual'
    hi: 'टिकने वाला खरपतवारनाशी नहीं'
  question:
    en: 'Was a weedkiller used that stays active in the soil, or whose label limits which crops may follow?'
    es: '¿Se usó un herbicida que sigue activo en el suelo, o cuya etiqueta limita los cultivos siguientes?'
    pt: 'Foi usado um herbicida que fica ativo no solo, ou cuja bula limita as culturas seguintes?'
    hi: 'क्या ऐसा खरपतवारनाशी डाला गया, जिसका असर मिट्टी में बना रहता है या जिसके लेबल पर अगली फसल की पाबंदी है?'

foliar_mix:
  background: 0.04
  present:
    en: 'a strong foliar feed or tank mix'
    es: 'un foliar fuerte o una mezcla'
    pt: 'um adubo foliar forte ou mistura'
    hi: 'तेज़ घोल या कई दवाओं का मिश्रण'
  absent:
    en: 'no strong feed or mix'
    es: 'sin foliar fuerte ni mezcla'
    pt: 'sem foliar forte nem mistura'
    hi: 'तेज़ घोल या मिश्रण नहीं'
  question:
    en: 'Was the crop sprayed with a strong foliar feed, an oil or several products mixed together?'
    es: '¿Se aplicó al cultivo un abono foliar fuerte, un aceite o varios productos mezclados?'
    pt: 'A lavoura recebeu um adubo foliar forte, um óleo ou vários produtos misturados?'
    hi: 'क्या फसल पर खाद का तेज़ घोल, कोई तेल या कई दवाएँ मिलाकर छिड़की गईं?'

manure:
  background: 0.2
  present:
    en: 'manure, compost or mulch used'
    es: 'uso de estiércol, compost o paja'
    pt: 'uso de esterco, composto ou palha'
    hi: 'गोबर खाद, कम्पोस्ट या पुआल डाला'
  absent:
    en: 'no manure, compost or mulch'
    es: 'sin estiércol, compost ni paja'
    pt: 'sem esterco, composto nem palha'
    hi: 'गोबर खाद, कम्पोस्ट या पुआल नहीं'
  question:
    en: 'Did this ground get manure, compost, hay, straw or grass clippings?'
    es: '¿Este suelo recibió estiércol, compost, heno, paja o pasto cortado?'
    pt: 'Este solo recebeu esterco, composto, feno, palha ou grama cortada?'
    hi: 'क्या इस ज़मीन में गोबर खाद, कम्पोस्ट, भूसा, पुआल या कटी घास डाली गई थी?'

herbicide_last_season:
  background: 0.12
  present:
    en: 'possible weedkiller on the last crop'
    es: 'posible herbicida en el cultivo anterior'
    pt: 'possível herbicida na cultura anterior'
    hi: 'पिछली फसल में खरपतवारनाशी संभव'
  absent:
    en: 'no weedkiller on the last crop'
    es: 'sin herbicida en el cultivo anterior'
    pt: 'sem herbicida na cultura anterior'
    hi: 'पिछली फसल में खरपतवारनाशी नहीं'
  question:
    en: 'Was weedkiller used on the previous crop on this ground, or could it have been?'
    es: '¿Se usó, o pudo haberse usado, herbicida en el cultivo anterior de este terreno?'
    pt: 'Foi usado, ou pode ter sido usado, herbicida na cultura anterior desta área?'
    hi: 'क्या इस ज़मीन की पिछली फसल में खरपतवारनाशी डाला गया था, या ऐसा हो सकता है?'

seed_exposed:
  background: 0.015
  present:
    en: 'the seed crop met weedkiller'
    es: 'semilla expuesta a herbicida'
    pt: 'semente exposta a herbicida'
    hi: 'बीज वाली फसल पर खरपतवारनाशी पड़ा'
  absent:
    en: 'seed not exposed to weedkiller'
    es: 'semilla no expuesta a herbicida'
    pt: 'semente não exposta a herbicida'
    hi: 'बीज पर खरपतवारनाशी नहीं पड़ा'
  question:
    en: 'Did weedkiller reach the crop that this seed came from?'
    es: '¿Le llegó herbicida al cultivo del que salió esta semilla?'
    pt: 'A lavoura de onde veio esta semente foi atingida por herbicida?'
    hi: 'जिस फसल से यह बीज आया, क्या उस पर खरपतवारनाशी पड़ गया था?'

saved_seed:
  background: 0.3
  present:
    en: 'uncertified seed'
    es: 'semilla sin certificar'
    pt: 'semente não certificada'
    hi: 'बिना प्रमाणित बीज'
  absent:
    en: 'certified seed'
    es: 'semilla certificada'
    pt: 'semente certificada'
    hi: 'प्रमाणित बीज'
  question:
    en: 'Did you plant uncertified seed, such as your own saved tubers or market potatoes?'
    es: '¿Sembró semilla sin certificar, como papa guardada por usted o del mercado?'
    pt: 'Você plantou semente não certificada, como batata guardada ou de feira?'
    hi: 'क्या आपने बिना प्रमाणित बीज बोया, जैसे घर का रखा या मंडी का आलू?'

after_grass:
  background: 0.08
  present:
    en: 'planted after grass'
    es: 'sembrado después de pasto'
    pt: 'plantio depois de pasto'
    hi: 'पहले घास वाली ज़मीन'
  absent:
    en: 'not after grass'
    es: 'no viene de pasto'
    pt: 'não vem de pasto'
    hi: 'पहले घास नहीं थी'
  question:
    en: 'Was this ground grass or pasture in the last few years?'
    es: '¿Este terreno fue pasto o potrero en los últimos años?'
    pt: 'Esta área foi pasto ou gramado nos últimos anos?'
    hi: 'क्या पिछले कुछ सालों में इस ज़मीन पर घास या चरागाह था?'

short_rotation:
  background: 0.25
  present:
    en: 'potatoes grown here often'
    es: 'papa seguida en el mismo terreno'
    pt: 'batata seguida na mesma área'
    hi: 'इसी खेत में बार-बार आलू'
  absent:
    en: 'a long break from potatoes'
    es: 'rotación larga'
    pt: 'rotação longa'
    hi: 'लंबा फसल चक्र'
  question:
    en: 'Have potatoes grown on this ground in the last three years?'
    es: '¿Se sembró papa en este terreno en los últimos tres años?'
    pt: 'Foi plantada batata nesta área nos últimos três anos?'
    hi: 'क्या पिछले तीन सालों में भी इस खेत में आलू लगा था?'

limed_soil:
  background: 0.12
  present:
    en: 'limed or alkaline soil'
    es: 'suelo encalado o alcalino'
    pt: 'solo com calagem ou alcalino'
    hi: 'चूने वाली या क्षारीय मिट्टी'
  absent:
    en: 'soil not limed or alkaline'
    es: 'suelo sin cal ni alcalinidad'
    pt: 'solo sem calagem nem alcalino'
    hi: 'मिट्टी क्षारीय नहीं'
  question:
    en: 'Is the soil chalky or alkaline, or has it had lime or ash lately?'
    es: '¿El suelo es calizo o alcalino, o recibió cal o ceniza hace poco?'
    pt: 'O solo é alcalino, ou recebeu calcário ou cinza há pouco tempo?'
    hi: 'क्या मिट्टी चूनेदार या क्षारीय है, या हाल में चूना या राख डाली गई है?'

acid_sandy:
  background: 0.15
  present:
    en: 'acid or sandy soil'
    es: 'suelo ácido o arenoso'
    pt: 'solo ácido ou arenoso'
    hi: 'अम्लीय या रेतीली मिट्टी'
  absent:
    en: 'soil not acid or sandy'
    es: 'suelo ni ácido ni arenoso'
    pt: 'solo nem ácido nem arenoso'
    hi: 'मिट्टी अम्लीय या रेतीली नहीं'
  question:
    en: 'Is the soil light and sandy, or known to be acid?'
    es: '¿El suelo es liviano y arenoso, o se sabe que es ácido?'
    pt: 'O solo é leve e arenoso, ou sabidamente ácido?'
    hi: 'क्या मिट्टी हल्की और रेतीली है, या जाँच में अम्लीय निकली है?'

underfed:
  background: 0.12
  present:
    en: 'a crop short of fertiliser'
    es: 'poco abono'
    pt: 'pouco adubo'
    hi: 'खाद की कमी'
  absent:
    en: 'a well-fed crop'
    es: 'cultivo bien abonado'
    pt: 'lavoura bem adubada'
    hi: 'पूरी खाद मिली'
  question:
    en: 'Did the crop get little fertiliser, or could heavy rain have washed it away?'
    es: '¿El cultivo recibió poco abono, o pudo habérselo lavado una lluvia fuerte?'
    pt: 'A lavoura recebeu pouco adubo, ou uma chuva forte pode ter lavado o adubo?'
    hi: 'क्या फसल को खाद कम मिली, या भारी बारिश में खाद बह गई होगी?'

compacted:
  background: 0.07
  present:
    en: 'hard, compacted soil'
    es: 'suelo duro y compactado'
    pt: 'solo duro e compactado'
    hi: 'कड़ी, दबी हुई मिट्टी'
  absent:
    en: 'loose soil'
    es: 'suelo suelto'
    pt: 'solo solto'
    hi: 'भुरभुरी मिट्टी'
  question:
    en: 'Push a rod or spade into moist soil beside a plant. Does it meet a hard layer?'
    es: 'Clave una varilla o pala en tierra húmeda junto a una planta. ¿Topa con una capa dura?'
    pt: 'Enfie uma vara ou pá na terra úmida ao lado de uma planta. Ela bate numa camada dura?'
    hi: 'पौधे के पास नम मिट्टी में सरिया या फावड़ा धँसाएँ। क्या नीचे कड़ी परत आती है?'

rough_handling:
  background: 0.08
  present:
    en: 'knocks at lifting or grading'
    es: 'golpes al cosechar o seleccionar'
    pt: 'pancadas na colheita ou classificação'
    hi: 'खुदाई या छँटाई में चोट'
  absent:
    en: 'gentle handling'
    es: 'manejo cuidadoso'
    pt: 'manuseio cuidadoso'
    hi: 'सँभालकर रखे गए'
  question:
    en: 'Were the tubers dropped, knocked or hit by tools during lifting or grading?'
    es: '¿Las papas sufrieron caídas o golpes al cosecharlas o seleccionarlas?'
    pt: 'As batatas sofreram quedas ou pancadas na colheita ou na classificação?'
    hi: 'क्या खुदाई या छँटाई में आलू गिरे, टकराए या उन्हें औज़ार लगा?'

lifted_green:
  background: 0.07
  present:
    en: 'lifted while immature'
    es: 'cosecha sin madurar'
    pt: 'colheita antes de amadurecer'
    hi: 'कच्ची खुदाई'
  absent:
    en: 'lifted when mature'
    es: 'cosecha madura'
    pt: 'colheita madura'
    hi: 'पकने पर खुदाई'
  question:
    en: 'Were the tubers lifted while the tops were still green?'
    es: '¿Las papas se cosecharon con el follaje todavía verde?'
    pt: 'As batatas foram colhidas com a rama ainda verde?'
    hi: 'क्या आलू तब खोदे गए जब बेल अभी हरी थी?'

blight_nearby:
  background: 0.08
  present:
    en: 'a source of late blight nearby'
    es: 'una fuente de tizón tardío cerca'
    pt: 'uma fonte de requeima por perto'
    hi: 'पास में पछेती झुलसा का स्रोत'
  absent:
    en: 'no known late blight nearby'
    es: 'sin tizón tardío conocido cerca'
    pt: 'sem requeima conhecida por perto'
    hi: 'पास में पछेती झुलसा की खबर नहीं'
  question:
    en: 'Is late blight known in the area, or are there potato dumps or self-sown potatoes nearby?'
    es: '¿Se sabe de tizón tardío en la zona, o hay cerca montones de descarte o papas que nacieron solas?'
    pt: 'Há notícia de requeima na região, ou montes de descarte ou batata tiguera por perto?'
    hi: 'क्या इलाके में पछेती झुलसा की खबर है, या पास में फेंके आलू के ढेर या अपने-आप उगे आलू हैं?'

light_exposure:
  background: 0.05
  present:
    en: 'tubers lay in the light'
    es: 'papas expuestas a la luz'
    pt: 'batatas expostas à luz'
    hi: 'आलू रोशनी में रहे'
  absent:
    en: 'tubers kept in the dark'
    es: 'papas a oscuras'
    pt: 'batatas no escuro'
    hi: 'आलू अँधेरे में रहे'
  question:
    en: 'Did light reach the tubers, in the ridge or after lifting?'
    es: '¿Les dio la luz a las papas, en el surco o después de cosechar?'
    pt: 'As batatas pegaram luz, na leira ou depois da colheita?'
    hi: 'क्या मेड़ में या खुदाई के बाद आलू पर रोशनी पड़ती रही?'

poor_air:
  background: 0.05
  present:
    en: 'tubers kept hot or airless'
    es: 'papas con calor o sin aire'
    pt: 'batatas no calor ou sem ar'
    hi: 'आलू गर्मी या घुटन में रहे'
  absent:
    en: 'tubers kept cool and aired'
    es: 'papas frescas y ventiladas'
    pt: 'batatas frescas e arejadas'
    hi: 'आलू ठंडी, हवादार जगह रहे'
  question:
    en: 'Were the tubers kept hot or without air, such as in plastic or a closed heap?'
    es: '¿Las papas estuvieron con calor o sin aire, por ejemplo en plástico o en un montón tapado?'
    pt: 'As batatas ficaram no calor ou sem ar, como em plástico ou num monte abafado?'
    hi: 'क्या आलू गर्मी में या बिना हवा के रखे गए, जैसे प्लास्टिक में या बंद ढेर में?'
