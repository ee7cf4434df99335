blackened:
  background: 0.02
  present:
    en: 'blackened, limp foliage'
    es: 'follaje negro y caído'
    pt: 'folhagem preta e mole'
    hi: 'काली, लटकी पत्तियाँ'
  absent:
    en: 'no blackened foliage'
    es: 'sin follaje negro'
    pt: 'sem folhagem preta'
    hi: 'पत्तियाँ काली नहीं'
  question:
    en: 'Have leaves or whole tops turned black or dark brown and gone limp?'
    es: '¿Hay hojas o puntas enteras negras o café oscuro, y caídas?'
    pt: 'Há folhas ou ponteiros inteiros pretos ou marrom-escuros, e moles?'
    hi: 'क्या पत्तियाँ या पौधों का ऊपरी हिस्सा काला या गहरा भूरा होकर लटक गया है?'

dark_blotches:
  background: 0.02
  implies: [leaf_spots]
  present:
    en: 'large dark, greasy blotches'
    es: 'manchas grandes, oscuras y aceitosas'
    pt: 'manchas grandes, escuras e encharcadas'
    hi: 'बड़े, काले, गीले-से धब्बे'
  absent:
    en: 'no large dark blotches'
    es: 'sin manchas oscuras grandes'
    pt: 'sem manchas escuras grandes'
    hi: 'बड़े काले धब्बे नहीं'
  question:
    en: 'Do the leaves have large brown-black blotches that look wet or greasy?'
    es: '¿Las hojas tienen manchas grandes y oscuras, como mojadas o aceitosas?'
    pt: 'As folhas têm manchas grandes e escuras, com jeito de molhadas ou oleosas?'
    hi: 'क्या पत्तियों पर बड़े भूरे-काले धब्बे हैं, जो गीले या तेल लगे जैसे दिखते हैं?'

leaf_spots:
  background: 0.08
  present:
    en: 'spots on the leaves'
    es: 'manchas en las hojas'
    pt: 'manchas nas folhas'
    hi: 'पत्तियों पर धब्बे'
  absent:
    en: 'no leaf spots'
    es: 'hojas sin manchas'
    pt: 'folhas sem manchas'
    hi: 'पत्तियों पर धब्बे नहीं'
  question:
    en: 'Are there brown or dark spots on the leaves?'
    es: '¿Hay manchas cafés u oscuras en las hojas?'
    pt: 'Há manchas marrons ou escuras nas folhas?'
    hi: 'क्या पत्तियों पर भूरे या काले धब्बे हैं?'

target_rings:
  background: 0.01
  implies: [leaf_spots]
  present:
    en: 'rings inside the spots'
    es: 'anillos dentro de las manchas'
    pt: 'anéis dentro das manchas'
    hi: 'धब्बों में छल्ले'
  absent:
    en: 'no rings in the spots'
    es: 'manchas sin anillos'
    pt: 'manchas sem anéis'
    hi: 'धब्बों में छल्ले नहीं'
  question:
    en: 'Hold a spotted leaf to the light. Are there rings inside the spots, like a target?'
    es: 'Mire una hoja manchada a contraluz. ¿Las manchas tienen anillos, como un tiro al blanco?'
    pt: 'Olhe uma folha manchada contra a luz. As manchas têm anéis, como um alvo?'
    hi: 'धब्बे वाली पत्ती को रोशनी में देखें। क्या धब्बों में एक के अंदर एक गोल छल्ले हैं?'

droplet_speckles:
  background: 0.01
  implies: [leaf_spots]
  present:
    en: 'dead dots like splashes'
    es: 'puntos secos como salpicaduras'
    pt: 'pontos secos como respingos'
    hi: 'छींटों जैसे सूखे दाग'
  absent:
    en: 'no splash-like dots'
    es: 'sin salpicaduras'
    pt: 'sem marcas de respingo'
    hi: 'छींटों जैसे दाग नहीं'
  question:
    en: 'Are there small tan dots, all much alike, as if something had splashed the leaves?'
    es: '¿Hay puntitos secos color canela, todos parecidos, como si algo hubiera salpicado las hojas?'
    pt: 'Há pontinhos secos cor de palha, todos parecidos, como se algo tivesse respingado nas folhas?'
    hi: 'क्या पत्तियों पर एक जैसे छोटे, हल्के भूरे दाग हैं, मानो किसी चीज़ के छींटे पड़े हों?'

dots_along_veins:
  background: 0.006
  implies: [leaf_spots]
  present:
    en: 'dark dots along the veins'
    es: 'puntitos oscuros junto a las venas'
    pt: 'pontinhos escuros junto às nervuras'
    hi: 'नसों के साथ काली बिंदियाँ'
  absent:
    en: 'no dots along the veins'
    es: 'sin puntitos junto a las venas'
    pt: 'sem pontinhos junto às nervuras'
    hi: 'नसों के साथ बिंदियाँ नहीं'
  question:
    en: 'Look closely at a young leaf. Do tiny dark dots run in lines along the veins?'
    es: 'Mire de cerca una hoja joven. ¿Hay puntitos oscuros en fila a lo largo de las venas?'
    pt: 'Olhe de perto uma folha nova. Há pontinhos escuros enfileirados ao longo das nervuras?'
    hi: 'नई पत्ती को पास से देखें। क्या नसों के साथ-साथ कतार में बारीक काली बिंदियाँ हैं?'

pepper_flecks:
  background: 0.008
  implies: [leaf_spots]
  present:
    en: 'fine black peppering'
    es: 'punteado negro fino'
    pt: 'pontilhado preto fino'
    hi: 'बारीक काली चित्तियाँ'
  absent:
    en: 'no black peppering'
    es: 'sin punteado negro'
    pt: 'sem pontilhado preto'
    hi: 'काली चित्तियाँ नहीं'
  question:
    en: 'Turn a leaf over. Is it finely flecked with black, like ground pepper?'
    es: 'Voltee una hoja. ¿Tiene un punteado negro muy fino, como pimienta molida?'
    pt: 'Vire uma folha. Ela tem um pontilhado preto bem fino, como pimenta moída?'
    hi: 'पत्ती पलटकर देखें। क्या उस पर पिसी काली मिर्च जैसी बारीक चित्तियाँ हैं?'

scorched:
  background: 0.07
  present:
    en: 'burnt-looking leaves'
    es: 'hojas como quemadas'
    pt: 'folhas como que queimadas'
    hi: 'जली-सी पत्तियाँ'
  absent:
    en: 'no burnt leaves'
    es: 'sin hojas quemadas'
    pt: 'sem folhas queimadas'
    hi: 'पत्तियाँ जली नहीं'
  question:
    en: 'Do the leaves look burnt, dried or crisp?'
    es: '¿Las hojas se ven quemadas, secas o tostadas?'
    pt: 'As folhas parecem queimadas, secas ou torradas?'
    hi: 'क्या पत्तियाँ जली हुई, सूखी या कुरकुरी दिखती हैं?'

edge_scorch:
  background: 0.03
  implies: [scorched]
  present:
    en: 'burnt leaf edges'
    es: 'bordes de hoja quemados'
    pt: 'bordas das folhas queimadas'
    hi: 'पत्तियों के जले किनारे'
  absent:
    en: 'no burnt edges'
    es: 'sin bordes quemados'
    pt: 'sem bordas queimadas'
    hi: 'किनारे जले नहीं'
  question:
    en: 'Are the edges and tips of the leaves brown, while the middle stays green?'
    es: '¿Los bordes y las puntas de las hojas están cafés, con el centro todavía verde?'
    pt: 'As bordas e as pontas das folhas estão marrons, com o meio ainda verde?'
    hi: 'क्या पत्तियों के किनारे और नोक भूरे हैं, जबकि बीच का हिस्सा हरा है?'

tip_wedge:
  background: 0.01
  present:
    en: 'a dead wedge from the leaf tip'
    es: 'una cuña seca desde la punta'
    pt: 'uma cunha seca a partir da ponta'
    hi: 'नोक से बढ़ता तिकोना धब्बा'
  absent:
    en: 'no dead wedge'
    es: 'sin cuña seca'
    pt: 'sem cunha seca'
    hi: 'तिकोना धब्बा नहीं'
  question:
    en: 'Does a tan, V-shaped dead patch run in from the leaf tip or from a fallen petal?'
    es: '¿Hay una mancha seca en forma de V que entra desde la punta de la hoja o desde un pétalo caído?'
    pt: 'Há uma mancha seca em forma de V que avança da ponta da folha ou de uma pétala caída?'
    hi: 'क्या पत्ती की नोक से या गिरी पंखुड़ी के पास से हल्का भूरा, तिकोना सूखा धब्बा बढ़ रहा है?'

bronzed:
  background: 0.015
  present:
    en: 'bronzed leaves'
    es: 'hojas bronceadas'
    pt: 'folhas bronzeadas'
    hi: 'ताँबई पत्तियाँ'
  absent:
    en: 'no bronzing'
    es: 'sin bronceado'
    pt: 'sem bronzeamento'
    hi: 'ताँबई रंग नहीं'
  question:
    en: 'Do the leaves have a bronze, coppery or scuffed sheen?'
    es: '¿Las hojas tienen un brillo bronceado o cobrizo, como si estuvieran rozadas?'
    pt: 'As folhas têm um brilho bronzeado ou acobreado, como se estivessem raladas?'
    hi: 'क्या पत्तियों पर ताँबे जैसी या रगड़ खाई हुई चमक है?'

torn:
  background: 0.01
  present:
    en: 'torn leaves or broken stems'
    es: 'hojas rasgadas o tallos rotos'
    pt: 'folhas rasgadas ou hastes quebradas'
    hi: 'फटी पत्तियाँ या टूटे तने'
  absent:
    en: 'nothing torn or broken'
    es: 'nada rasgado ni roto'
    pt: 'nada rasgado nem quebrado'
    hi: 'कुछ फटा या टूटा नहीं'
  question:
    en: 'Are leaves torn or shredded, or stems bruised or snapped?'
    es: '¿Hay hojas rasgadas, o tallos golpeados o quebrados?'
    pt: 'Há folhas rasgadas, ou hastes machucadas ou quebradas?'
    hi: 'क्या पत्तियाँ फटी हुई हैं, या तने चोट खाए या टूटे हुए हैं?'

white_mould:
  background: 0.01
  present:
    en: 'white down under the leaves'
    es: 'pelusa blanca bajo las hojas'
    pt: 'mofo branco sob as folhas'
    hi: 'पत्तियों के नीचे सफ़ेद फफूंद'
  absent:
    en: 'no white mould'
    es: 'sin moho blanco'
    pt: 'sem mofo branco'
    hi: 'सफ़ेद फफूंद नहीं'
  question:
    en: 'Turn over a few damaged leaves, best early in the morning. Is there white down at the edge of the dead parts?'
    es: 'Voltee unas hojas dañadas, mejor temprano en la mañana. ¿Hay una pelusa blanca en el borde de lo muerto?'
    pt: 'Vire algumas folhas atingidas, de preferência de manhã cedo. Há uma penugem branca na borda da parte morta?'
    hi: 'सुबह-सुबह कुछ खराब पत्तियाँ पलटकर देखें। क्या धब्बों के किनारे पर रुई जैसी सफ़ेद फफूंद है?'

grey_mould:
  background: 0.008
  present:
    en: 'grey fuzz'
    es: 'pelusa gris'
    pt: 'mofo cinzento'
    hi: 'स्लेटी फफूंद'
  absent:
    en: 'no grey fuzz'
    es: 'sin pelusa gris'
    pt: 'sem mofo cinzento'
    hi: 'स्लेटी फफूंद नहीं'
  question:
    en: 'Is there grey or grey-brown fuzz on the dead parts, which puffs like dust when tapped?'
    es: '¿Hay una pelusa gris o parda sobre lo muerto, que suelta polvo al tocarla?'
    pt: 'Há um mofo cinza ou pardo nas partes mortas, que solta pó ao toque?'
    hi: 'क्या सूखे हिस्सों पर स्लेटी या मटमैली फफूंद है, जो छूने पर धूल जैसी उड़ती है?'

yellowing:
  background: 0.1
  present:
    en: 'yellow leaves'
    es: 'hojas amarillas'
    pt: 'folhas amarelas'
    hi: 'पीली पत्तियाँ'
  absent:
    en: 'no yellowing'
    es: 'sin amarillamiento'
    pt: 'sem amarelamento'
    hi: 'पीलापन नहीं'
  question:
    en: 'Are leaves turning yellow?'
    es: '¿Las hojas se están poniendo amarillas?'
    pt: 'As folhas estão amarelando?'
    hi: 'क्या पत्तियाँ पीली पड़ रही हैं?'

even_pale:
  background: 0.03
  implies: [yellowing]
  present:
    en: 'evenly pale leaves'
    es: 'hojas pálidas por parejo'
    pt: 'folhas pálidas por igual'
    hi: 'पूरी पत्ती एक-सी फीकी'
  absent:
    en: 'no even paleness'
    es: 'sin palidez pareja'
    pt: 'sem palidez uniforme'
    hi: 'एक-सा फीकापन नहीं'
  question:
    en: 'Are whole leaves evenly pale or yellow-green, veins and all?'
    es: '¿Las hojas están pálidas o verde amarillentas por parejo, incluso las venas?'
    pt: 'As folhas estão pálidas ou verde-amareladas por igual, inclusive as nervuras?'
    hi: 'क्या पूरी पत्ती नसों समेत एक-सी फीकी या पीली-हरी है?'

interveinal_yellow:
  background: 0.015
  implies: [yellowing]
  present:
    en: 'yellow between green veins'
    es: 'amarillo entre venas verdes'
    pt: 'amarelo entre nervuras verdes'
    hi: 'हरी नसों के बीच पीलापन'
  absent:
    en: 'no yellowing between the veins'
    es: 'sin amarillo entre las venas'
    pt: 'sem amarelo entre as nervuras'
    hi: 'नसों के बीच पीलापन नहीं'
  question:
    en: 'Is the leaf yellow between the veins, while the veins stay green?'
    es: '¿La hoja está amarilla entre las venas, mientras las venas siguen verdes?'
    pt: 'A folha está amarela entre as nervuras, enquanto as nervuras continuam verdes?'
    hi: 'क्या नसों के बीच का हिस्सा पीला है, जबकि नसें हरी हैं?'

yellow_veins:
  background: 0.008
  implies: [yellowing]
  present:
    en: 'yellow veins'
    es: 'venas amarillas'
    pt: 'nervuras amarelas'
    hi: 'पीली नसें'
  absent:
    en: 'no yellow veins'
    es: 'sin venas amarillas'
    pt: 'sem nervuras amarelas'
    hi: 'नसें पीली नहीं'
  question:
    en: 'Are the veins themselves yellow, with greener leaf between them?'
    es: '¿Las propias venas están amarillas, con la hoja más verde entre ellas?'
    pt: 'As próprias nervuras estão amarelas, com a folha mais verde entre elas?'
    hi: 'क्या नसें खुद पीली हैं और उनके बीच की पत्ती ज़्यादा हरी है?'

bleached:
  background: 0.006
  present:
    en: 'new leaves bleached white'
    es: 'hojas nuevas blanqueadas'
    pt: 'folhas novas esbranquiçadas'
    hi: 'सफ़ेद पड़ी नई पत्तियाँ'
  absent:
    en: 'no bleached leaves'
    es: 'sin hojas blanqueadas'
    pt: 'sem folhas esbranquiçadas'
    hi: 'पत्तियाँ सफ़ेद नहीं'
  question:
    en: 'Are the new leaves coming out white, as if bleached?'
    es: '¿Las hojas nuevas salen blancas, como desteñidas?'
    pt: 'As folhas novas estão saindo brancas, como se desbotadas?'
    hi: 'क्या नई पत्तियाँ सफ़ेद निकल रही हैं, मानो रंग उड़ गया हो?'

yellow_leaflet_base:
  background: 0.006
  implies: [yellowing]
  present:
    en: 'new leaflets yellow at the base'
    es: 'hojitas nuevas amarillas en la base'
    pt: 'folíolos novos amarelos na base'
    hi: 'नई पत्तियाँ डंठल की ओर से पीली'
  absent:
    en: 'no yellow leaflet bases'
    es: 'sin hojitas de base amarilla'
    pt: 'sem folíolos de base amarela'
    hi: 'डंठल की ओर पीलापन नहीं'
  question:
    en: 'Look into the heart of the plant. Are the newest leaflets bright yellow from their base?'
    es: 'Mire el cogollo. ¿Las hojitas más nuevas están de un amarillo vivo desde su base?'
    pt: 'Olhe o miolo da planta. As folhinhas mais novas estão amarelo-vivo a partir da base?'
    hi: 'पौधे की कोंपल देखें। क्या सबसे नई पत्तियाँ डंठल की ओर से चटख पीली हैं?'

one_sided:
  background: 0.01
  present:
    en: 'only one side affected'
    es: 'un solo lado afectado'
    pt: 'só um lado atingido'
    hi: 'सिर्फ़ एक तरफ़ असर'
  absent:
    en: 'not just one side'
    es: 'no es de un solo lado'
    pt: 'não é de um lado só'
    hi: 'असर एक ही तरफ़ नहीं'
  question:
    en: 'Is only one side of a leaf, stem or plant yellow or wilted?'
    es: '¿Está amarillo o marchito solo un lado de la hoja, del tallo o de la planta?'
    pt: 'Só um lado da folha, da haste ou da planta está amarelo ou murcho?'
    hi: 'क्या पत्ती, तने या पौधे का सिर्फ़ एक तरफ़ का हिस्सा पीला या मुरझाया है?'

mosaic:
  background: 0.015
  present:
    en: 'light and dark mottling'
    es: 'moteado claro y oscuro'
    pt: 'mosaico claro e escuro'
    hi: 'चितकबरी पत्तियाँ'
  absent:
    en: 'no mottling'
    es: 'sin moteado'
    pt: 'sem mosaico'
    hi: 'चितकबरापन नहीं'
  question:
    en: 'Shade a leaf with your hand. Is it mottled light and dark green?'
    es: 'Hágale sombra a una hoja con la mano. ¿Se ve moteada de verde claro y oscuro?'
    pt: 'Faça sombra numa folha com a mão. Ela aparece mesclada de verde claro e escuro?'
    hi: 'पत्ती पर हाथ से छाया करें। क्या वह हल्के और गहरे हरे रंग में चितकबरी है?'

dark_streaks:
  background: 0.01
  present:
    en: 'dark streaks on the veins'
    es: 'rayas oscuras en las venas'
    pt: 'riscas escuras nas nervuras'
    hi: 'नसों पर काली धारियाँ'
  absent:
    en: 'no dark streaks'
    es: 'sin rayas oscuras'
    pt: 'sem riscas escuras'
    hi: 'काली धारियाँ नहीं'
  question:
    en: 'Look under the leaves. Are there dark streaks along the veins or leaf stalks?'
    es: 'Mire debajo de las hojas. ¿Hay rayas oscuras en las venas o en los pecíolos?'
    pt: 'Olhe embaixo das folhas. Há riscas escuras nas nervuras ou nos talos?'
    hi: 'पत्तियों के नीचे देखें। क्या नसों या डंठलों पर काली धारियाँ हैं?'

purple:
  background: 0.02
  present:
    en: 'purple or dull dark leaves'
    es: 'hojas moradas u oscuras y opacas'
    pt: 'folhas roxas ou escuras e opacas'
    hi: 'बैंगनी या गहरी बेरौनक पत्तियाँ'
  absent:
    en: 'no purpling'
    es: 'sin color morado'
    pt: 'sem arroxeamento'
    hi: 'बैंगनी रंग नहीं'
  question:
    en: 'Have the leaves turned purple, reddish or a dull, dark blue-green?'
    es: '¿Las hojas se pusieron moradas, rojizas o de un verde oscuro y opaco?'
    pt: 'As folhas ficaram roxas, avermelhadas ou de um verde escuro e sem brilho?'
    hi: 'क्या पत्तियाँ बैंगनी, लाल-सी या बिना चमक की गहरी हरी हो गई हैं?'

cupped:
  background: 0.05
  present:
    en: 'cupped or crinkled leaves'
    es: 'hojas acucharadas o arrugadas'
    pt: 'folhas em concha ou enrugadas'
    hi: 'कटोरी जैसी या सिकुड़ी पत्तियाँ'
  absent:
    en: 'no cupping'
    es: 'sin hojas acucharadas'
    pt: 'sem folhas em concha'
    hi: 'पत्तियाँ सिकुड़ी नहीं'
  question:
    en: 'Are the leaves cupped like a spoon, curled or crinkled?'
    es: '¿Las hojas están acucharadas, encrespadas o arrugadas?'
    pt: 'As folhas estão em forma de concha, encrespadas ou enrugadas?'
    hi: 'क्या पत्तियाँ कटोरी जैसी मुड़ी हुई या सिकुड़ी हुई हैं?'

twisted:
  background: 0.01
  present:
    en: 'twisted stems'
    es: 'tallos retorcidos'
    pt: 'hastes retorcidas'
    hi: 'ऐंठे हुए तने'
  absent:
    en: 'no twisting'
    es: 'sin tallos retorcidos'
    pt: 'sem hastes retorcidas'
    hi: 'तनों में ऐंठन नहीं'
  question:
    en: 'Are stems or leaf stalks twisted, or the tips coiled like a young fern?'
    es: '¿Hay tallos o pecíolos retorcidos, o puntas enroscadas como un helecho tierno?'
    pt: 'Há hastes ou talos retorcidos, ou ponteiros enrolados como broto de samambaia?'
    hi: 'क्या तने या डंठल ऐंठ गए हैं, या सिरे कुंडली की तरह घूम गए हैं?'

strap_leaves:
  background: 0.006
  present:
    en: 'narrow, strap-like leaves'
    es: 'hojas angostas como cintas'
    pt: 'folhas estreitas como fitas'
    hi: 'फ़ीते जैसी पतली पत्तियाँ'
  absent:
    en: 'no narrow leaves'
    es: 'sin hojas angostas'
    pt: 'sem folhas estreitas'
    hi: 'पत्तियाँ पतली नहीं'
  question:
    en: 'Are the new leaflets narrow like straps or fern leaves, with the veins side by side?'
    es: '¿Las hojitas nuevas salen angostas, como cintas o helecho, con las venas paralelas?'
    pt: 'As folhinhas novas saem estreitas, como fita ou samambaia, com as nervuras paralelas?'
    hi: 'क्या नई पत्तियाँ फ़ीते जैसी पतली हैं और उनकी नसें साथ-साथ चलती हैं?'

rolled:
  background: 0.035
  present:
    en: 'leaves rolled upward'
    es: 'hojas enrolladas hacia arriba'
    pt: 'folhas enroladas para cima'
    hi: 'ऊपर को लिपटी पत्तियाँ'
  absent:
    en: 'no rolling'
    es: 'sin enrollamiento'
    pt: 'sem enrolamento'
    hi: 'पत्तियाँ लिपटी नहीं'
  question:
    en: 'Are leaves of normal shape rolled or folded upward along the middle vein?'
    es: '¿Hay hojas de forma normal enrolladas o dobladas hacia arriba por la vena central?'
    pt: 'Há folhas de formato normal enroladas ou dobradas para cima ao longo da nervura central?'
    hi: 'क्या सामान्य आकार की पत्तियाँ बीच की नस के साथ ऊपर की ओर लिपट गई हैं?'

stiff_leaves:
  background: 0.015
  present:
    en: 'stiff, leathery leaves'
    es: 'hojas tiesas como cuero'
    pt: 'folhas duras como couro'
    hi: 'कड़ी, चमड़े जैसी पत्तियाँ'
  absent:
    en: 'leaves not stiff'
    es: 'hojas no tiesas'
    pt: 'folhas não endurecidas'
    hi: 'पत्तियाँ कड़ी नहीं'
  question:
    en: 'Brush the plant with your hand. Are the leaves stiff and leathery, so that they rattle?'
    es: 'Pase la mano por la planta. ¿Las hojas están tiesas, como cuero, y suenan al moverlas?'
    pt: 'Passe a mão na planta. As folhas estão duras, como couro, e fazem barulho?'
    hi: 'पौधे पर हाथ फेरें। क्या पत्तियाँ चमड़े जैसी कड़ी हैं और खड़खड़ाती हैं?'

dead_tip:
  background: 0.015
  present:
    en: 'dying growing tips'
    es: 'puntas de crecimiento muriendo'
    pt: 'ponteiros morrendo'
    hi: 'मरती कोंपलें'
  absent:
    en: 'growing tips alive'
    es: 'puntas de crecimiento vivas'
    pt: 'ponteiros vivos'
    hi: 'कोंपलें ठीक'
  question:
    en: 'Is the growing tip at the top of the shoot hooked over or dying?'
    es: '¿La punta de los brotes está doblada en gancho o se está muriendo?'
    pt: 'A ponta dos brotos está curvada em gancho ou morrendo?'
    hi: 'क्या तने की सबसे ऊपरी कोंपल हुक की तरह मुड़ी है या मर रही है?'

holes:
  background: 0.04
  present:
    en: 'chewed or holed leaves'
    es: 'hojas comidas o agujereadas'
    pt: 'folhas comidas ou furadas'
    hi: 'कुतरी या छेद वाली पत्तियाँ'
  absent:
    en: 'no holes in the leaves'
    es: 'hojas sin agujeros'
    pt: 'folhas sem furos'
    hi: 'पत्तियों में छेद नहीं'
  question:
    en: 'Are the leaves chewed, holed or stripped?'
    es: '¿Las hojas están comidas o agujereadas?'
    pt: 'As folhas estão comidas ou furadas?'
    hi: 'क्या पत्तियाँ कुतरी हुई हैं या उनमें छेद हैं?'

shot_holes:
  background: 0.01
  implies: [holes]
  present:
    en: 'many tiny round holes'
    es: 'muchos agujeritos redondos'
    pt: 'muitos furinhos redondos'
    hi: 'ढेरों बारीक गोल छेद'
  absent:
    en: 'no tiny round holes'
    es: 'sin agujeritos redondos'
    pt: 'sem furinhos redondos'
    hi: 'बारीक गोल छेद नहीं'
  question:
    en: 'Hold a leaf to the light. Is it full of tiny round holes, like a sieve?'
    es: 'Mire una hoja a contraluz. ¿Está llena de agujeritos redondos, como un colador?'
    pt: 'Olhe uma folha contra a luz. Ela está cheia de furinhos redondos, como uma peneira?'
    hi: 'पत्ती को रोशनी में देखें। क्या उसमें छलनी जैसे बारीक गोल छेद हैं?'

winding_mines:
  background: 0.006
  present:
    en: 'winding trails in the leaves'
    es: 'caminitos dentro de las hojas'
    pt: 'trilhas dentro das folhas'
    hi: 'पत्तियों में टेढ़ी-मेढ़ी सुरंगें'
  absent:
    en: 'no winding trails'
    es: 'hojas sin caminitos'
    pt: 'folhas sem trilhas'
    hi: 'टेढ़ी-मेढ़ी सुरंगें नहीं'
  question:
    en: 'Are there pale, winding trails inside the leaves?'
    es: '¿Hay caminitos claros y serpenteantes dentro de las hojas?'
    pt: 'Há trilhas claras e sinuosas por dentro das folhas?'
    hi: 'क्या पत्तियों के अंदर सफ़ेद-सी टेढ़ी-मेढ़ी लकीरें हैं?'

blotch_mines:
  background: 0.006
  present:
    en: 'see-through blisters in the leaves'
    es: 'ampollas transparentes en las hojas'
    pt: 'bolhas transparentes nas folhas'
    hi: 'पत्तियों में पारदर्शी फफोले'
  absent:
    en: 'no see-through blisters'
    es: 'sin ampollas transparentes'
    pt: 'sem bolhas transparentes'
    hi: 'पारदर्शी फफोले नहीं'
  question:
    en: 'Hold a leaf to the light. Are there see-through blisters with dark droppings inside?'
    es: 'Mire una hoja a contraluz. ¿Hay ampollas transparentes con excremento oscuro adentro?'
    pt: 'Olhe uma folha contra a luz. Há bolhas transparentes com fezes escuras dentro?'
    hi: 'पत्ती को रोशनी में देखें। क्या उसमें पारदर्शी फफोले हैं, जिनके अंदर कीड़े का काला मल है?'

sticky:
  background: 0.008
  present:
    en: 'sticky or sooty leaves'
    es: 'hojas pegajosas o con tizne'
    pt: 'folhas meladas ou com fumagina'
    hi: 'चिपचिपी या कालिख लगी पत्तियाँ'
  absent:
    en: 'leaves not sticky'
    es: 'hojas no pegajosas'
    pt: 'folhas não meladas'
    hi: 'पत्तियाँ चिपचिपी नहीं'
  question:
    en: 'Are the leaves sticky or sooty, perhaps with ants running over them?'
    es: '¿Las hojas están pegajosas o tiznadas, quizá con hormigas encima?'
    pt: 'As folhas estão meladas ou com uma fuligem preta, talvez com formigas?'
    hi: 'क्या पत्तियाँ चिपचिपी हैं, या उन पर कालिख या चींटियाँ हैं?'

young_leaves:
  background: 0.25
  present:
    en: 'young top leaves affected'
    es: 'hojas nuevas de arriba afectadas'
    pt: 'folhas novas de cima atingidas'
    hi: 'ऊपर की नई पत्तियों पर असर'
  absent:
    en: 'top leaves are fine'
    es: 'hojas de arriba sanas'
    pt: 'folhas de cima sadias'
    hi: 'ऊपर की पत्तियाँ ठीक'
  question:
    en: 'Does it show on the youngest leaves, at the top of the plant?'
    es: '¿Se ve en las hojas más nuevas, en lo alto de la planta?'
    pt: 'Aparece nas folhas mais novas, no alto da planta?'
    hi: 'क्या यह पौधे की सबसे ऊपर वाली नई पत्तियों पर दिखता है?'

old_leaves:
  background: 0.25
  present:
    en: 'old lower leaves affected'
    es: 'hojas viejas de abajo afectadas'
    pt: 'folhas velhas de baixo atingidas'
    hi: 'नीचे की पुरानी पत्तियों पर असर'
  absent:
    en: 'lower leaves are fine'
    es: 'hojas de abajo sanas'
    pt: 'folhas de baixo sadias'
    hi: 'नीचे की पत्तियाँ ठीक'
  question:
    en: 'Does it show on the old leaves, low on the plant?'
    es: '¿Se ve en las hojas viejas, en la parte baja de la planta?'
    pt: 'Aparece nas folhas velhas, na parte de baixo da planta?'
    hi: 'क्या यह पौधे की नीचे वाली पुरानी पत्तियों पर दिखता है?'

covered_spared:
  background: 0.04
  present:
    en: 'sheltered leaves escaped'
    es: 'lo protegido se salvó'
    pt: 'o que estava protegido escapou'
    hi: 'ढकी पत्तियाँ बच गईं'
  absent:
    en: 'sheltered leaves hit too'
    es: 'lo protegido también se dañó'
    pt: 'o protegido também foi atingido'
    hi: 'ढकी पत्तियों पर भी असर'
  question:
    en: 'Did the leaves or plants that were covered or sheltered escape?'
    es: '¿Se salvaron las hojas o plantas que estaban tapadas o resguardadas?'
    pt: 'As folhas ou plantas que estavam cobertas ou abrigadas escaparam?'
    hi: 'क्या ढकी हुई या ओट वाली पत्तियाँ या पौधे बच गए?'
