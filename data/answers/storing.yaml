store_as_usual:
  en: 'Store as usual: dry, sound tubers with set skins, in a dark, cool and airy place. Look them over every week or two.'
  es: 'Guarde como siempre: papas secas, sanas y de piel firme, en un lugar oscuro, fresco y ventilado. Revíselas cada una o dos semanas.'
  pt: 'Guarde como sempre: batatas secas, sadias e de pele firme, em local escuro, fresco e arejado. Confira a cada uma ou duas semanas.'
  hi: 'हमेशा की तरह रखें: पक्के छिलके वाले सूखे, अच्छे आलू, अँधेरी, ठंडी और हवादार जगह में। हर एक-दो हफ़्ते में देखते रहें।'
cure_first:
  en: 'Let wounds heal for about two weeks at {{12C}} to {{15C}}, dark and aired, then cool slowly. Leave deeply damaged tubers out.'
  es: 'Deje cicatrizar las heridas unas dos semanas entre {{12C}} y {{15C}}, a oscuras y con aire, y luego enfríe despacio. No guarde las muy dañadas.'
  pt: 'Deixe os ferimentos cicatrizarem por umas duas semanas entre {{12C}} e {{15C}}, no escuro e com ar, e depois resfrie devagar. Não guarde as muito danificadas.'
  hi: 'करीब दो हफ़्ते {{12C}} से {{15C}} पर, अँधेरे और हवा में घाव भरने दें, फिर धीरे-धीरे ठंडा करें। गहरी चोट वाले आलू न रखें।'
use_first:
  en: 'Affected tubers keep less well. Store them apart, cool and dry, and move them on first.'
  es: 'Las papas afectadas duran menos. Guárdelas aparte, frescas y secas, y deles salida primero.'
  pt: 'Batatas atingidas duram menos. Guarde separadas, em local fresco e seco, e dê saída nelas primeiro.'
  hi: 'प्रभावित आलू कम टिकते हैं। इन्हें अलग, ठंडी और सूखी जगह रखें और सबसे पहले निकालें।'
do_not_store:
  en: 'Do not store affected tubers. Dry the rest with moving air, keep them apart and cool, and check every few days for wet spots or smell.'
  es: 'No guarde papas afectadas. Seque las demás con aire, téngalas aparte y frescas, y revise cada pocos días si hay humedad o mal olor.'
  pt: 'Não guarde batatas atingidas. Seque as outras com ventilação, deixe separadas em local fresco e veja a cada poucos dias se há umidade ou mau cheiro.'
  hi: 'प्रभावित आलू भंडार में न रखें। बाकी को हवा में सुखाकर अलग और ठंडा रखें, और हर दो-तीन दिन में गीलापन या बदबू जाँचें।'
cool_and_dry:
  en: 'It grows in a warm, damp store. Dry the tubers quickly, keep them evenly cool, and do not let drops form on them.'
  es: 'Avanza en una bodega tibia y húmeda. Seque pronto las papas, manténgalas frescas y evite que suden.'
  pt: 'Avança em armazém quente e úmido. Seque logo as batatas, mantenha-as frescas e não deixe que suem.'
  hi: 'यह गर्म और नम भंडार में बढ़ता है। आलू जल्दी सुखाएँ, एक-सी ठंडक में रखें और उन पर बूँदें न जमने दें।'
label_and_separate:
  en: 'Keep this lot apart and labelled, away from seed and other potatoes, until you have a test result. Storing does not clear the problem.'
  es: 'Tenga este lote aparte y rotulado, lejos de la semilla y de otras papas, hasta tener un análisis. Guardarlo no elimina el problema.'
  pt: 'Deixe este lote separado e identificado, longe da semente e de outras batatas, até sair a análise. Armazenar não elimina o problema.'
  hi: 'जाँच का नतीजा आने तक इस माल को पर्ची लगाकर बीज और दूसरे आलू से अलग रखें। रखे रहने से दिक्कत ख़त्म नहीं होती।'
