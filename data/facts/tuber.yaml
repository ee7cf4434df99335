corky_scabs:
  background: 0.015
  present:
    en: 'rough, corky scabs'
    es: 'costras ásperas como corcho'
    pt: 'crostas ásperas como cortiça'
    hi: 'खुरदरी पपड़ी'
  absent:
    en: 'no corky scabs'
    es: 'sin costras'
    pt: 'sem crostas'
    hi: 'पपड़ी नहीं'
  question:
    en: 'Wash a tuber. Are there rough, corky marks on the skin, raised or pitted?'
    es: 'Lave una papa. ¿La cáscara tiene costras ásperas como corcho, levantadas o hundidas?'
    pt: 'Lave uma batata. A casca tem crostas ásperas como cortiça, altas ou fundas?'
    hi: 'एक आलू धोएँ। क्या छिलके पर उभरी या गड्ढेदार खुरदरी पपड़ी है?'

powdery_pustules:
  background: 0.006
  present:
    en: 'blisters of brown dust'
    es: 'ampollas con polvo café'
    pt: 'bolhas com pó marrom'
    hi: 'भूरे चूरे वाले फफोले'
  absent:
    en: 'no dusty blisters'
    es: 'sin ampollas con polvo'
    pt: 'sem bolhas com pó'
    hi: 'चूरे वाले फफोले नहीं'
  question:
    en: 'Are there small blisters on the skin that burst into brown dust?'
    es: '¿La cáscara tiene ampollitas que revientan y sueltan un polvo café?'
    pt: 'A casca tem bolhinhas que estouram e soltam um pó marrom?'
    hi: 'क्या छिलके पर छोटे फफोले हैं, जिनके फूटने पर भूरा चूरा निकलता है?'

black_specks:
  background: 0.01
  present:
    en: "black specks that don't wash off"
    es: 'costritas negras que no salen al lavar'
    pt: 'crostinhas pretas que não saem ao lavar'
    hi: 'धोने पर न छूटने वाली काली पपड़ी'
  absent:
    en: 'no hard black specks'
    es: 'sin costritas negras'
    pt: 'sem crostinhas pretas'
    hi: 'काली पपड़ी नहीं'
  question:
    en: "Wash a tuber. Do hard black lumps stay stuck to the skin, like soil that won't come off?"
    es: 'Lave una papa. ¿Quedan costritas negras y duras, como tierra que no sale?'
    pt: 'Lave uma batata. Ficam crostinhas pretas e duras, como terra que não sai?'
    hi: 'एक आलू धोएँ। क्या छिलके पर मिट्टी जैसे कड़े काले दाने चिपके रह जाते हैं?'

silvery:
  background: 0.008
  present:
    en: 'silvery patches on the skin'
    es: 'manchas plateadas en la cáscara'
    pt: 'manchas prateadas na casca'
    hi: 'छिलके पर चाँदी जैसे धब्बे'
  absent:
    en: 'no silvery patches'
    es: 'sin manchas plateadas'
    pt: 'sem manchas prateadas'
    hi: 'चाँदी जैसे धब्बे नहीं'
  question:
    en: 'Wet a tuber and tilt it in the light. Are there silvery patches on the skin?'
    es: 'Moje una papa y gírela a la luz. ¿La cáscara tiene manchas plateadas?'
    pt: 'Molhe uma batata e gire na luz. A casca tem manchas prateadas?'
    hi: 'आलू गीला करके रोशनी में घुमाएँ। क्या छिलके पर चाँदी जैसे चमकते धब्बे हैं?'

pinpoint_dots:
  background: 0.008
  present:
    en: 'patches with minute black dots'
    es: 'manchas con puntitos negros diminutos'
    pt: 'manchas com pontinhos pretos minúsculos'
    hi: 'बारीक काली बिंदियों वाले धब्बे'
  absent:
    en: 'no minute black dots'
    es: 'sin puntitos negros'
    pt: 'sem pontinhos pretos'
    hi: 'बारीक काली बिंदियाँ नहीं'
  question:
    en: 'Look very closely at the skin. Are there vague brown patches dusted with minute black dots?'
    es: 'Mire la cáscara muy de cerca. ¿Hay manchas pardas difusas con puntitos negros diminutos?'
    pt: 'Olhe a casca bem de perto. Há manchas pardas difusas com pontinhos pretos minúsculos?'
    hi: 'छिलका बहुत पास से देखें। क्या धुंधले भूरे धब्बों पर सुई की नोक जैसी काली बिंदियाँ हैं?'

sunken_wrinkled:
  background: 0.015
  present:
    en: 'sunken, wrinkled dry rot'
    es: 'pudrición seca, hundida y arrugada'
    pt: 'podridão seca, funda e enrugada'
    hi: 'धँसी, झुर्रीदार सूखी सड़न'
  absent:
    en: 'no sunken, wrinkled areas'
    es: 'sin zonas hundidas y arrugadas'
    pt: 'sem áreas fundas e enrugadas'
    hi: 'धँसे, झुर्रीदार हिस्से नहीं'
  question:
    en: 'Do the tubers have sunken, wrinkled areas that are dry and rotten beneath?'
    es: '¿Las papas tienen zonas hundidas y arrugadas, secas y podridas por debajo?'
    pt: 'As batatas têm áreas fundas e enrugadas, secas e podres por baixo?'
    hi: 'क्या आलू पर धँसे, झुर्रीदार हिस्से हैं, जिनके नीचे सूखी सड़न है?'

cavity_mould:
  background: 0.008
  present:
    en: 'mould-lined hollows'
    es: 'huecos forrados de moho'
    pt: 'ocos forrados de mofo'
    hi: 'फफूंद भरे खोखले हिस्से'
  absent:
    en: 'no mould inside'
    es: 'sin moho por dentro'
    pt: 'sem mofo por dentro'
    hi: 'अंदर फफूंद नहीं'
  question:
    en: 'Cut through the rot. Are there hollows lined with white, pink or yellow mould?'
    es: 'Corte por lo podrido. ¿Hay huecos forrados de moho blanco, rosado o amarillo?'
    pt: 'Corte a parte podre. Há ocos forrados de mofo branco, rosado ou amarelo?'
    hi: 'सड़े हिस्से को काटें। क्या अंदर खोखली जगह में सफ़ेद, गुलाबी या पीली फफूंद है?'

rubbery:
  background: 0.01
  present:
    en: 'rubbery, wet flesh'
    es: 'pulpa gomosa y húmeda'
    pt: 'polpa borrachuda e úmida'
    hi: 'रबर जैसा गीला गूदा'
  absent:
    en: 'flesh not rubbery'
    es: 'pulpa no gomosa'
    pt: 'polpa não borrachuda'
    hi: 'गूदा रबर जैसा नहीं'
  question:
    en: 'Squeeze a cut tuber. Is the flesh rubbery and wet, like a boiled potato?'
    es: 'Apriete una papa cortada. ¿La pulpa está gomosa y húmeda, como papa cocida?'
    pt: 'Aperte uma batata cortada. A polpa está borrachuda e úmida, como batata cozida?'
    hi: 'कटा आलू दबाएँ। क्या गूदा उबले आलू की तरह गीला और रबर जैसा है?'

turns_pink:
  background: 0.008
  present:
    en: 'cut flesh turns pink'
    es: 'el corte se pone rosado'
    pt: 'o corte fica rosado'
    hi: 'कटा गूदा गुलाबी हो जाता है'
  absent:
    en: "cut flesh doesn't turn pink"
    es: 'el corte no se pone rosado'
    pt: 'o corte não fica rosado'
    hi: 'गूदा गुलाबी नहीं होता'
  question:
    en: 'Cut a bad tuber and leave it for half an hour. Does the cut face turn pink?'
    es: 'Corte una papa dañada y déjela media hora. ¿El corte se pone rosado?'
    pt: 'Corte uma batata estragada e espere meia hora. O corte fica rosado?'
    hi: 'खराब आलू काटकर आधा घंटा रखें। क्या कटा हिस्सा गुलाबी हो जाता है?'

soft_wet:
  background: 0.03
  present:
    en: 'soft, leaking tubers'
    es: 'papas blandas y aguadas'
    pt: 'batatas moles, soltando água'
    hi: 'नरम, पानी छोड़ते आलू'
  absent:
    en: 'firm tubers'
    es: 'papas firmes'
    pt: 'batatas firmes'
    hi: 'आलू सख़्त हैं'
  question:
    en: 'Press a bad tuber. Is it soft, mushy or leaking?'
    es: 'Apriete una papa dañada. ¿Está blanda, deshecha o suelta agua?'
    pt: 'Aperte uma batata estragada. Ela está mole, desmanchando ou soltando água?'
    hi: 'खराब आलू दबाएँ। क्या वह नरम या पिलपिला है, या पानी छोड़ रहा है?'

foul_smell:
  background: 0.015
  present:
    en: 'a foul smell'
    es: 'mal olor'
    pt: 'mau cheiro'
    hi: 'तेज़ बदबू'
  absent:
    en: 'no bad smell'
    es: 'sin mal olor'
    pt: 'sem mau cheiro'
    hi: 'बदबू नहीं'
  question:
    en: 'Do the damaged parts smell foul?'
    es: '¿Las partes dañadas huelen a podrido?'
    pt: 'As partes estragadas cheiram mal?'
    hi: 'क्या खराब हिस्सों से तेज़ बदबू आती है?'

rusty_flesh:
  background: 0.01
  present:
    en: 'firm, rusty rot under the skin'
    es: 'pudrición firme color óxido'
    pt: 'podridão firme cor de ferrugem'
    hi: 'छिलके के नीचे जंग जैसी सख़्त सड़न'
  absent:
    en: 'no rusty rot'
    es: 'sin pudrición color óxido'
    pt: 'sem podridão cor de ferrugem'
    hi: 'जंग जैसी सड़न नहीं'
  question:
    en: 'Cut through a dark skin patch. Does a firm, grainy, rust-coloured rot spread inward from it?'
    es: 'Corte por una mancha oscura de la cáscara. ¿Entra desde ahí una pudrición firme, granulosa y color óxido?'
    pt: 'Corte numa mancha escura da casca. Dali entra uma podridão firme, granulada e cor de ferrugem?'
    hi: 'छिलके के गहरे धब्बे पर से काटें। क्या वहाँ से जंग के रंग की सख़्त, दानेदार सड़न अंदर फैल रही है?'

rust_flecks:
  background: 0.01
  present:
    en: 'rust flecks in the flesh'
    es: 'pecas color óxido en la pulpa'
    pt: 'pintas cor de ferrugem na polpa'
    hi: 'गूदे में जंग जैसी चित्तियाँ'
  absent:
    en: 'no flecks in the flesh'
    es: 'pulpa sin pecas'
    pt: 'polpa sem pintas'
    hi: 'गूदे में चित्तियाँ नहीं'
  question:
    en: 'Cut a few tubers that look normal outside. Are there tan or rust flecks in the flesh?'
    es: 'Corte unas papas que se vean normales por fuera. ¿La pulpa tiene pecas color canela u óxido?'
    pt: 'Corte algumas batatas normais por fora. A polpa tem pintas marrons ou cor de ferrugem?'
    hi: 'बाहर से ठीक दिखने वाले कुछ आलू काटें। क्या गूदे में भूरी या जंग जैसी चित्तियाँ हैं?'

grey_flesh:
  background: 0.01
  present:
    en: 'grey or glassy flesh'
    es: 'pulpa gris o vidriosa'
    pt: 'polpa cinzenta ou vítrea'
    hi: 'स्लेटी या काँच जैसा गूदा'
  absent:
    en: 'no grey flesh'
    es: 'sin pulpa gris'
    pt: 'sem polpa cinzenta'
    hi: 'गूदा स्लेटी नहीं'
  question:
    en: 'Cut a tuber. Is the flesh smoky grey or glassy?'
    es: 'Corte una papa. ¿La pulpa está gris como humo o vidriosa?'
    pt: 'Corte uma batata. A polpa está acinzentada ou com aspecto de vidro?'
    hi: 'एक आलू काटें। क्या गूदा धुएँ जैसा स्लेटी या काँच जैसा है?'

net_flesh:
  background: 0.006
  present:
    en: 'a brown net in the flesh'
    es: 'una red café en la pulpa'
    pt: 'uma rede marrom na polpa'
    hi: 'गूदे में भूरा जाल'
  absent:
    en: 'no net in the flesh'
    es: 'pulpa sin red café'
    pt: 'polpa sem rede marrom'
    hi: 'गूदे में जाल नहीं'
  question:
    en: 'Slice a tuber near the stem end. Is there a fine brown net, or stripes, in the flesh?'
    es: 'Corte una papa cerca de donde se unía a la planta. ¿La pulpa tiene una red fina o rayas cafés?'
    pt: 'Corte uma batata perto de onde se prendia à planta. A polpa tem uma rede fina ou listras marrons?'
    hi: 'आलू को डंठल वाले सिरे के पास काटें। क्या गूदे में बारीक भूरा जाल या धारियाँ हैं?'

tuber_ring:
  background: 0.008
  present:
    en: 'a ring inside the tuber'
    es: 'un anillo dentro de la papa'
    pt: 'um anel dentro da batata'
    hi: 'आलू के अंदर छल्ला'
  absent:
    en: 'no ring inside the tuber'
    es: 'papa sin anillo interno'
    pt: 'batata sem anel interno'
    hi: 'आलू के अंदर छल्ला नहीं'
  question:
    en: 'Cut a tuber across and squeeze it. Is there a brown, cheesy or oozing ring a little under the skin?'
    es: 'Corte una papa por la mitad y apriétela. ¿Hay un anillo café, pastoso o que supura, un poco debajo de la cáscara?'
    pt: 'Corte uma batata ao meio e aperte. Há um anel marrom, pastoso ou com pus, pouco abaixo da casca?'
    hi: 'आलू बीच से काटकर दबाएँ। क्या छिलके से थोड़ा अंदर भूरा, पनीर जैसा या रिसता हुआ छल्ला है?'

skin_rings:
  background: 0.006
  present:
    en: 'rings on the skin'
    es: 'anillos en la cáscara'
    pt: 'anéis na casca'
    hi: 'छिलके पर छल्ले'
  absent:
    en: 'no rings on the skin'
    es: 'cáscara sin anillos'
    pt: 'casca sem anéis'
    hi: 'छिलके पर छल्ले नहीं'
  question:
    en: "Are there raised or sunken brown rings or arcs on the tuber's skin?"
    es: '¿La cáscara tiene anillos o arcos cafés, levantados o hundidos?'
    pt: 'A casca tem anéis ou arcos marrons, altos ou fundos?'
    hi: 'क्या छिलके पर उभरे या धँसे भूरे छल्ले या आधे घेरे हैं?'

narrow_holes:
  background: 0.01
  present:
    en: 'narrow, deep holes'
    es: 'agujeros angostos y profundos'
    pt: 'furos estreitos e fundos'
    hi: 'पतले, गहरे छेद'
  absent:
    en: 'no narrow holes'
    es: 'sin agujeros angostos'
    pt: 'sem furos estreitos'
    hi: 'पतले छेद नहीं'
  question:
    en: 'Do the tubers have neat, narrow holes that run deep, as if made with a nail?'
    es: '¿Las papas tienen agujeros limpios, angostos y profundos, como hechos con un clavo?'
    pt: 'As batatas têm furos limpos, estreitos e fundos, como feitos com prego?'
    hi: 'क्या आलू में साफ़, पतले और गहरे छेद हैं, जैसे कील से किए हों?'

frass_tunnels:
  background: 0.008
  present:
    en: 'tunnels full of droppings'
    es: 'galerías con excremento'
    pt: 'galerias com fezes'
    hi: 'मल से भरी सुरंगें'
  absent:
    en: 'no tunnels with droppings'
    es: 'sin galerías con excremento'
    pt: 'sem galerias com fezes'
    hi: 'मल भरी सुरंगें नहीं'
  question:
    en: 'Cut a tuber through an eye. Are there tunnels packed with crumbly droppings?'
    es: 'Corte una papa por un ojo. ¿Hay galerías llenas de excremento como aserrín?'
    pt: 'Corte uma batata passando por um olho. Há galerias cheias de fezes como serragem?'
    hi: 'आलू को आँख पर से काटें। क्या अंदर बुरादे जैसे मल से भरी सुरंगें हैं?'

shallow_tracks:
  background: 0.008
  present:
    en: 'shallow tracks under the skin'
    es: 'surcos superficiales bajo la cáscara'
    pt: 'trilhas rasas sob a casca'
    hi: 'छिलके के नीचे उथली लकीरें'
  absent:
    en: 'no shallow tracks'
    es: 'sin surcos superficiales'
    pt: 'sem trilhas rasas'
    hi: 'उथली लकीरें नहीं'
  question:
    en: 'Are there shallow pits and winding scratches that come off with the peel?'
    es: '¿Hay picaduras y surquitos superficiales que se van al pelar la papa?'
    pt: 'Há furinhos e riscos rasos que saem ao descascar a batata?'
    hi: 'क्या आलू पर उथले गड्ढे और टेढ़ी लकीरें हैं, जो छीलने पर निकल जाती हैं?'

wide_holes:
  background: 0.01
  present:
    en: 'wide holes in the tubers'
    es: 'huecos anchos en las papas'
    pt: 'buracos largos nas batatas'
    hi: 'आलू में चौड़े छेद'
  absent:
    en: 'no wide holes'
    es: 'sin huecos anchos'
    pt: 'sem buracos largos'
    hi: 'चौड़े छेद नहीं'
  question:
    en: 'Have wide holes or hollow chambers been eaten into the tubers?'
    es: '¿Las papas tienen huecos anchos o cavidades comidas?'
    pt: 'As batatas têm buracos largos ou cavidades roídas?'
    hi: 'क्या आलू में खाए हुए चौड़े छेद या खोखले गड्ढे हैं?'

dark_under_skin:
  background: 0.01
  present:
    en: 'dark patches under the skin'
    es: 'manchas oscuras bajo la cáscara'
    pt: 'manchas escuras sob a casca'
    hi: 'छिलके के नीचे काले दाग'
  absent:
    en: 'no dark patches under the skin'
    es: 'sin manchas bajo la cáscara'
    pt: 'sem manchas sob a casca'
    hi: 'छिलके के नीचे दाग नहीं'
  question:
    en: 'Peel a few tubers. Are there blue-grey or black patches just under skin that looked sound?'
    es: 'Pele unas papas. ¿Hay manchas azuladas o negras justo debajo de una cáscara que parecía sana?'
    pt: 'Descasque algumas batatas. Há manchas azuladas ou pretas logo abaixo de uma casca que parecia boa?'
    hi: 'कुछ आलू छीलें। क्या ठीक दिखते छिलके के नीचे नीले-स्लेटी या काले दाग हैं?'

peeling_skin:
  background: 0.01
  present:
    en: 'skin rubbing off'
    es: 'cáscara que se desprende'
    pt: 'casca soltando'
    hi: 'उतरता छिलका'
  absent:
    en: 'firm skin'
    es: 'cáscara firme'
    pt: 'casca firme'
    hi: 'छिलका पक्का'
  question:
    en: 'Rub a tuber with your thumb. Does the skin slip or flake off?'
    es: 'Frote una papa con el pulgar. ¿La cáscara se desprende?'
    pt: 'Esfregue uma batata com o polegar. A casca se solta?'
    hi: 'आलू को अंगूठे से रगड़ें। क्या छिलका उतर जाता है?'

clean_cuts:
  background: 0.008
  present:
    en: 'clean, fresh cuts'
    es: 'cortes limpios y recientes'
    pt: 'cortes limpos e recentes'
    hi: 'साफ़, ताज़े कटाव'
  absent:
    en: 'no fresh cuts'
    es: 'sin cortes recientes'
    pt: 'sem cortes recentes'
    hi: 'ताज़े कटाव नहीं'
  question:
    en: 'Do the tubers have clean slices or fresh gouges, as from a blade?'
    es: '¿Las papas tienen tajos limpios o cortes recientes, como de cuchilla?'
    pt: 'As batatas têm talhos limpos ou cortes recentes, como de lâmina?'
    hi: 'क्या आलू पर साफ़, ताज़े कटाव हैं, जैसे किसी धार से लगे हों?'

cracks:
  background: 0.015
  present:
    en: 'healed cracks or folds'
    es: 'grietas o pliegues cicatrizados'
    pt: 'rachaduras ou dobras cicatrizadas'
    hi: 'भरी हुई दरारें या सिलवटें'
  absent:
    en: 'no cracks'
    es: 'sin grietas'
    pt: 'sem rachaduras'
    hi: 'दरारें नहीं'
  question:
    en: 'Do the tubers have cracks or folds with skin grown over them?'
    es: '¿Las papas tienen grietas o pliegues ya cubiertos de cáscara?'
    pt: 'As batatas têm rachaduras ou dobras já cobertas de casca?'
    hi: 'क्या आलू में ऐसी दरारें या सिलवटें हैं, जिन पर छिलका आ चुका है?'

knobs:
  background: 0.02
  present:
    en: 'knobbly or misshapen tubers'
    es: 'papas deformes'
    pt: 'batatas embonecadas ou deformadas'
    hi: 'गाँठदार या बेडौल आलू'
  absent:
    en: 'tubers of normal shape'
    es: 'papas de forma normal'
    pt: 'batatas de formato normal'
    hi: 'आलू का आकार सामान्य'
  question:
    en: 'Are the tubers knobbly, pointed or pinched in the middle?'
    es: '¿Las papas tienen chichones, puntas o una cintura en el medio?'
    pt: 'As batatas estão embonecadas, pontudas ou acinturadas?'
    hi: 'क्या आलू गाँठदार, नुकीले या बीच से पतले हैं?'

sprouting_in_ground:
  background: 0.006
  present:
    en: 'new tubers sprouting in the ground'
    es: 'papas nuevas brotando en el suelo'
    pt: 'batatas novas brotando no solo'
    hi: 'ज़मीन में ही अंकुरित नए आलू'
  absent:
    en: 'no sprouting in the ground'
    es: 'sin brotación en el suelo'
    pt: 'sem brotação no solo'
    hi: 'ज़मीन में अंकुरण नहीं'
  question:
    en: 'Are the new tubers sprouting, or forming chains, while still in the ground?'
    es: '¿Las papas nuevas están brotando o formando cadenas todavía bajo tierra?'
    pt: 'As batatas novas estão brotando ou formando correntes ainda debaixo da terra?'
    hi: 'क्या नए आलू ज़मीन में ही अंकुरित हो रहे हैं या उनकी लड़ी बन रही है?'

few_tubers:
  background: 0.025
  present:
    en: 'big tops but few tubers'
    es: 'mucho follaje y pocas papas'
    pt: 'muita rama e pouca batata'
    hi: 'बेल बड़ी पर आलू कम'
  absent:
    en: 'a normal set of tubers'
    es: 'cantidad normal de papas'
    pt: 'quantidade normal de batatas'
    hi: 'आलू की संख्या सामान्य'
  question:
    en: 'Dig up a well-grown plant. Are there only a few tubers, or only tiny ones?'
    es: 'Saque una planta bien crecida. ¿Tiene muy pocas papas, o solo papas diminutas?'
    pt: 'Arranque uma planta bem crescida. Ela tem muito poucas batatas, ou só miúdas?'
    hi: 'अच्छा बढ़ा पौधा खोदें। क्या उसमें आलू बहुत कम या बहुत छोटे हैं?'

green_skin:
  background: 0.01
  present:
    en: 'green tubers'
    es: 'papas verdeadas'
    pt: 'batatas esverdeadas'
    hi: 'हरे पड़े आलू'
  absent:
    en: 'no greening'
    es: 'sin verdeo'
    pt: 'sem esverdeamento'
    hi: 'आलू हरे नहीं'
  question:
    en: "Has the tuber's skin or flesh turned green?"
    es: '¿La cáscara o la pulpa de la papa se puso verde?'
    pt: 'A casca ou a polpa da batata ficou verde?'
    hi: 'क्या आलू का छिलका या गूदा हरा हो गया है?'

hollow_centre:
  background: 0.006
  present:
    en: 'a hollow or brown centre'
    es: 'centro hueco o café'
    pt: 'centro oco ou marrom'
    hi: 'बीच में खोखला या भूरा'
  absent:
    en: 'a solid centre'
    es: 'centro macizo'
    pt: 'centro maciço'
    hi: 'बीच से ठोस'
  question:
    en: 'Cut a large tuber lengthwise. Is there a hollow or a brown spot in the very centre?'
    es: 'Corte a lo largo una papa grande. ¿Hay un hueco o una mancha café justo en el centro?'
    pt: 'Corte uma batata grande no comprimento. Há um oco ou uma mancha marrom bem no centro?'
    hi: 'बड़ा आलू लंबाई में काटें। क्या ठीक बीच में खोखली जगह या भूरा दाग है?'

black_centre:
  background: 0.006
  present:
    en: 'a black centre'
    es: 'centro negro'
    pt: 'centro preto'
    hi: 'बीच का गूदा काला'
  absent:
    en: 'no black centre'
    es: 'sin centro negro'
    pt: 'sem centro preto'
    hi: 'बीच से काला नहीं'
  question:
    en: 'Cut a tuber in half. Is the centre black, but without a smell?'
    es: 'Corte una papa por la mitad. ¿El centro está negro, pero sin olor?'
    pt: 'Corte uma batata ao meio. O centro está preto, mas sem cheiro?'
    hi: 'आलू बीच से काटें। क्या बीच का हिस्सा काला है, पर उसमें बदबू नहीं है?'

white_pimples:
  background: 0.006
  present:
    en: 'white pimples on the skin'
    es: 'granitos blancos en la cáscara'
    pt: 'bolinhas brancas na casca'
    hi: 'छिलके पर सफ़ेद दाने'
  absent:
    en: 'no white pimples'
    es: 'sin granitos blancos'
    pt: 'sem bolinhas brancas'
    hi: 'सफ़ेद दाने नहीं'
  question:
    en: "Is the tuber's skin dotted with small white pimples?"
    es: '¿La cáscara de la papa está salpicada de granitos blancos?'
    pt: 'A casca da batata está salpicada de bolinhas brancas?'
    hi: 'क्या आलू के छिलके पर छोटे-छोटे सफ़ेद दाने उभरे हैं?'

warts:
  background: 0.005
  present:
    en: 'cauliflower-like growths'
    es: 'verrugas como coliflor'
    pt: 'verrugas como couve-flor'
    hi: 'फूलगोभी जैसे मस्से'
  absent:
    en: 'no warty growths'
    es: 'sin verrugas'
    pt: 'sem verrugas'
    hi: 'मस्से नहीं'
  question:
    en: 'Are there warty growths like cauliflower on the tubers?'
    es: '¿Las papas tienen verrugas parecidas a una coliflor?'
    pt: 'As batatas têm verrugas parecidas com couve-flor?'
    hi: 'क्या आलू पर फूलगोभी जैसे मस्से उभरे हैं?'

shallow_tubers:
  background: 0.04
  present:
    en: 'only exposed tubers affected'
    es: 'solo las papas más expuestas'
    pt: 'só as batatas mais expostas'
    hi: 'सिर्फ़ ऊपर या किनारे के आलू खराब'
  absent:
    en: 'deeper tubers affected too'
    es: 'también las papas profundas'
    pt: 'também as batatas mais fundas'
    hi: 'गहरे आलू भी खराब'
  question:
    en: "Is it only the tubers that lay near the surface, or by the store's wall or door?"
    es: '¿Son solo las papas que estaban cerca de la superficie, o junto a la pared o la puerta de la bodega?'
    pt: 'São só as batatas que estavam perto da superfície, ou junto à parede ou à porta do armazém?'
    hi: 'क्या सिर्फ़ वही आलू खराब हैं जो सतह के पास, या भंडार की दीवार या दरवाज़े के पास थे?'
