insects:
  background: 0.1
  present:
    en: 'insects on the crop'
    es: 'insectos en el cultivo'
    pt: 'insetos na lavoura'
    hi: 'फसल पर कीड़े'
  absent:
    en: 'no insects found'
    es: 'no se hallaron insectos'
    pt: 'nenhum inseto encontrado'
    hi: 'कीड़े नहीं मिले'
  question:
    en: 'Look under the leaves and inside the damaged parts. Do you find any insects?'
    es: 'Mire debajo de las hojas y dentro de lo dañado. ¿Encuentra algún insecto?'
    pt: 'Olhe embaixo das folhas e dentro das partes estragadas. Você encontra algum inseto?'
    hi: 'पत्तियों के नीचे और खराब हिस्सों के अंदर देखें। क्या कोई कीड़ा मिलता है?'

striped_beetles:
  background: 0.005
  implies: [insects]
  present:
    en: 'striped beetles'
    es: 'escarabajos rayados'
    pt: 'besouros listrados'
    hi: 'धारीदार भृंग'
  absent:
    en: 'no striped beetles'
    es: 'sin escarabajos rayados'
    pt: 'sem besouros listrados'
    hi: 'धारीदार भृंग नहीं'
  question:
    en: 'Are there rounded yellow beetles with black stripes along their backs?'
    es: '¿Hay escarabajos amarillos y redondeados, con rayas negras a lo largo del lomo?'
    pt: 'Há besouros amarelos e arredondados, com listras pretas ao longo das costas?'
    hi: 'क्या गोल, पीले भृंग (बीटल) हैं, जिनकी पीठ पर काली धारियाँ हैं?'

red_larvae:
  background: 0.005
  implies: [insects]
  present:
    en: 'fat red larvae'
    es: 'larvas rojas y gordas'
    pt: 'larvas vermelhas e gordas'
    hi: 'मोटी लाल सूंडियाँ'
  absent:
    en: 'no red larvae'
    es: 'sin larvas rojas'
    pt: 'sem larvas vermelhas'
    hi: 'लाल सूंडियाँ नहीं'
  question:
    en: 'Are there fat, humped, red or orange larvae with black dots along their sides?'
    es: '¿Hay larvas gordas y jorobadas, rojas o anaranjadas, con puntos negros a los lados?'
    pt: 'Há larvas gordas e corcundas, vermelhas ou alaranjadas, com pontos pretos nos lados?'
    hi: 'क्या मोटी, कूबड़ वाली लाल या नारंगी सूंडियाँ हैं, जिनके दोनों ओर काली बिंदियाँ हैं?'

orange_eggs:
  background: 0.006
  present:
    en: 'clusters of orange eggs'
    es: 'grupos de huevos anaranjados'
    pt: 'grupos de ovos alaranjados'
    hi: 'नारंगी अंडों के गुच्छे'
  absent:
    en: 'no orange eggs'
    es: 'sin huevos anaranjados'
    pt: 'sem ovos alaranjados'
    hi: 'नारंगी अंडे नहीं'
  question:
    en: 'Turn over some leaves. Are there clusters of orange or yellow eggs?'
    es: 'Voltee algunas hojas. ¿Hay grupos de huevos anaranjados o amarillos?'
    pt: 'Vire algumas folhas. Há grupos de ovos alaranjados ou amarelos?'
    hi: 'कुछ पत्तियाँ पलटें। क्या नारंगी या पीले अंडों के गुच्छे हैं?'

jumping_beetles:
  background: 0.008
  implies: [insects]
  present:
    en: 'tiny jumping beetles'
    es: 'escarabajitos que saltan'
    pt: 'besourinhos que pulam'
    hi: 'फुदकने वाले छोटे भृंग'
  absent:
    en: 'no jumping beetles'
    es: 'sin escarabajitos saltadores'
    pt: 'sem besourinhos que pulam'
    hi: 'फुदकने वाले भृंग नहीं'
  question:
    en: 'Brush the leaves with your hand. Do tiny dark beetles jump off like fleas?'
    es: 'Pase la mano por las hojas. ¿Saltan escarabajitos oscuros, como pulgas?'
    pt: 'Passe a mão nas folhas. Pulam besourinhos escuros, como pulgas?'
    hi: 'पत्तियों पर हाथ फेरें। क्या छोटे काले कीड़े पिस्सू की तरह उछलते हैं?'

soft_colonies:
  background: 0.015
  implies: [insects]
  present:
    en: 'colonies of small soft insects'
    es: 'colonias de insectos pequeños y blandos'
    pt: 'colônias de insetos pequenos e moles'
    hi: 'छोटे नरम कीड़ों के झुंड'
  absent:
    en: 'no insect colonies'
    es: 'sin colonias de insectos'
    pt: 'sem colônias de insetos'
    hi: 'कीड़ों के झुंड नहीं'
  question:
    en: 'Look under the leaves and at the shoot tips. Are there colonies of small, soft, green or black insects?'
    es: 'Mire debajo de las hojas y en los brotes. ¿Hay colonias de insectos pequeños y blandos, verdes o negros?'
    pt: 'Olhe embaixo das folhas e nos brotos. Há colônias de insetos pequenos e moles, verdes ou pretos?'
    hi: 'पत्तियों के नीचे और कोंपलों पर देखें। क्या छोटे, नरम, हरे या काले कीड़ों के झुंड हैं?'

small_moths:
  background: 0.006
  implies: [insects]
  present:
    en: 'small moths or their caterpillars'
    es: 'polillas o sus gusanitos'
    pt: 'traças ou suas lagartinhas'
    hi: 'छोटे पतंगे या उनकी इल्लियाँ'
  absent:
    en: 'no small moths or caterpillars'
    es: 'sin polillas ni gusanitos'
    pt: 'sem traças nem lagartinhas'
    hi: 'पतंगे या इल्लियाँ नहीं'
  question:
    en: 'Have you seen small grey moths, or small pale caterpillars inside leaves or tubers?'
    es: '¿Ha visto polillas grises pequeñas, o gusanitos claros dentro de las hojas o las papas?'
    pt: 'Você viu mariposas cinzentas pequenas, ou lagartinhas claras dentro das folhas ou das batatas?'
    hi: 'क्या आपने छोटे स्लेटी पतंगे, या पत्तियों या आलू के अंदर छोटी हल्के रंग की इल्लियाँ देखी हैं?'

hard_worms:
  background: 0.005
  present:
    en: 'stiff orange worms'
    es: 'gusanos duros y anaranjados'
    pt: 'larvas duras e alaranjadas'
    hi: 'कड़ी नारंगी सूंडियाँ'
  absent:
    en: 'no stiff orange worms'
    es: 'sin gusanos duros'
    pt: 'sem larvas duras'
    hi: 'कड़ी सूंडियाँ नहीं'
  question:
    en: 'Dig around a damaged plant. Are there thin, stiff, shiny orange worms in the soil or tubers?'
    es: 'Escarbe junto a una planta dañada. ¿Hay gusanos delgados, duros y de un naranja brillante en la tierra o las papas?'
    pt: 'Cave junto a uma planta atacada. Há larvas finas, duras e de um laranja brilhante na terra ou nas batatas?'
    hi: 'खराब पौधे के पास खोदें। क्या मिट्टी या आलू में तार जैसी पतली, कड़ी, चमकीली नारंगी सूंडियाँ हैं?'

tiny_flies:
  background: 0.008
  implies: [insects]
  present:
    en: 'tiny flies or their maggots'
    es: 'mosquitas o sus larvas'
    pt: 'mosquinhas ou suas larvas'
    hi: 'नन्ही मक्खियाँ या उनके लार्वा'
  absent:
    en: 'no tiny flies'
    es: 'sin mosquitas'
    pt: 'sem mosquinhas'
    hi: 'नन्ही मक्खियाँ नहीं'
  question:
    en: 'Are there tiny black and yellow flies on the leaves, or tiny maggots inside them?'
    es: '¿Hay mosquitas negras con amarillo sobre las hojas, o larvitas dentro de ellas?'
    pt: 'Há mosquinhas pretas e amarelas sobre as folhas, ou larvinhas dentro delas?'
    hi: 'क्या पत्तियों पर नन्ही काली-पीली मक्खियाँ, या उनके अंदर बारीक लार्वा हैं?'

thrips:
  background: 0.01
  implies: [insects]
  present:
    en: 'thrips'
    es: 'trips'
    pt: 'tripes'
    hi: 'थ्रिप्स'
  absent:
    en: 'no thrips'
    es: 'sin trips'
    pt: 'sem tripes'
    hi: 'थ्रिप्स नहीं'
  question:
    en: 'Tap a shoot over white paper. Do minute, slender insects fall out and crawl about?'
    es: 'Sacuda un brote sobre un papel blanco. ¿Caen insectos diminutos y alargados que caminan?'
    pt: 'Bata um broto sobre um papel branco. Caem insetos minúsculos e compridos que andam?'
    hi: 'सफ़ेद कागज़ पर एक टहनी झाड़ें। क्या बहुत बारीक, लंबे कीड़े गिरकर रेंगते हैं?'

hoppers:
  background: 0.01
  implies: [insects]
  present:
    en: 'small hopping insects'
    es: 'chicharritas o psílidos'
    pt: 'cigarrinhas ou psilídeos'
    hi: 'फुदके'
  absent:
    en: 'no hoppers'
    es: 'sin chicharritas'
    pt: 'sem cigarrinhas'
    hi: 'फुदके नहीं'
  question:
    en: 'Turn a leaf over quickly. Do small wedge-shaped insects run sideways or hop away?'
    es: 'Voltee rápido una hoja. ¿Hay insectos pequeños en forma de cuña que corren de lado o saltan?'
    pt: 'Vire rápido uma folha. Há insetos pequenos em forma de cunha que correm de lado ou pulam?'
    hi: 'पत्ती झट से पलटें। क्या छोटे हरे कीड़े तिरछे भागते या फुदकते हैं?'

ladybirds:
  background: 0.01
  implies: [insects]
  present:
    en: 'ladybirds or their larvae'
    es: 'mariquitas o sus larvas'
    pt: 'joaninhas ou suas larvas'
    hi: 'लेडीबर्ड या उनके लार्वा'
  absent:
    en: 'no ladybirds'
    es: 'sin mariquitas'
    pt: 'sem joaninhas'
    hi: 'लेडीबर्ड नहीं'
  question:
    en: 'Are there spotted ladybirds, or their slim, quick, grey and orange larvae?'
    es: '¿Hay mariquitas con puntos, o sus larvas delgadas y rápidas, grises con naranja?'
    pt: 'Há joaninhas de pintas, ou suas larvas finas e ligeiras, cinza com laranja?'
    hi: 'क्या बिंदियों वाले लेडीबर्ड, या उनके पतले, फुर्तीले, स्लेटी-नारंगी लार्वा हैं?'

slugs_or_grubs:
  background: 0.01
  present:
    en: 'slugs, grubs or rodents'
    es: 'babosas, gusanos de suelo o roedores'
    pt: 'lesmas, corós ou roedores'
    hi: 'घोंघे, गिडार या चूहे'
  absent:
    en: 'no slugs, grubs or rodents'
    es: 'sin babosas, gusanos ni roedores'
    pt: 'sem lesmas, corós nem roedores'
    hi: 'घोंघे, गिडार या चूहे नहीं'
  question:
    en: 'Look in the soil by a damaged plant. Do you find slugs, fat grubs, weevils or signs of rodents?'
    es: 'Revise la tierra junto a una planta dañada. ¿Encuentra babosas, gusanos gordos, gorgojos o rastros de roedores?'
    pt: 'Olhe a terra junto a uma planta atacada. Você acha lesmas, larvas gordas, gorgulhos ou sinais de ratos?'
    hi: 'खराब पौधे के पास मिट्टी देखें। क्या घोंघे, मोटी गिडार, घुन या चूहों के निशान मिलते हैं?'
