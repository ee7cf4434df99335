clean_seed_and_rotation:
  en: 'Plant certified seed, leave three or more years between potato crops, and clear self-sown plants and waste heaps.'
  es: 'Siembre semilla certificada, deje tres años o más entre siembras de papa y elimine plantas voluntarias y montones de descarte.'
  pt: 'Plante semente certificada, deixe três anos ou mais entre plantios de batata e elimine plantas voluntárias e montes de descarte.'
  hi: 'प्रमाणित बीज बोएँ, आलू की दो फसलों के बीच तीन साल या ज़्यादा रखें, और अपने आप उगे पौधे व बेकार आलू के ढेर हटाएँ।'
soil_test:
  en: 'Test the soil before planting, and set lime and fertiliser by the result. Loose, evenly moist soil lets the roots reach it.'
  es: 'Analice el suelo antes de sembrar y ajuste la cal y el abono al resultado. Con suelo suelto y humedad pareja, las raíces lo aprovechan.'
  pt: 'Analise o solo antes de plantar e acerte calcário e adubo pelo resultado. Com solo solto e umidade regular, as raízes aproveitam melhor.'
  hi: 'बुवाई से पहले मिट्टी की जाँच कराएँ और उसी हिसाब से खाद डालें। भुरभुरी, एक-सी नम मिट्टी में जड़ें खाद अच्छी तरह लेती हैं।'
even_water:
  en: 'Keep the soil evenly moist from tuber set on, with no swings from dry to soaked. Keep the ridges full and let spare water drain.'
  es: 'Mantenga la humedad pareja desde que se forman las papas, sin pasar de seco a encharcado. Aporque bien y deje salir el agua que sobre.'
  pt: 'Mantenha a umidade regular desde a formação das batatas, sem ir de seco a encharcado. Faça boa amontoa e deixe escoar a água que sobrar.'
  hi: 'कंद बनने के समय से नमी एक-सी रखें, न सूखा पड़े न पानी भरे। मेड़ों पर पूरी मिट्टी चढ़ाएँ और फ़ालतू पानी निकलने दें।'
gentle_harvest:
  en: 'Lift two to three weeks after the tops die, when skins are set and the soil is neither cold nor sodden. Dig below the tubers and keep every drop short.'
  es: 'Coseche dos o tres semanas después de secarse el follaje, con la piel firme y el suelo ni frío ni empapado. Cave por debajo de las papas y evite caídas.'
  pt: 'Colha duas a três semanas depois de a rama secar, com a pele firme e o solo nem frio nem encharcado. Cave por baixo das batatas e evite quedas.'
  hi: 'बेल सूखने के दो-तीन हफ़्ते बाद खोदें, जब छिलका पक्का हो और मिट्टी न ठंडी हो न गीली। आलू के नीचे से खोदें और ऊँचाई से न गिराएँ।'
drainage:
  en: 'Choose ground that drains, plant on good ridges and keep machines off wet soil. Open the drains before the rains.'
  es: 'Elija terreno que drene, siembre en camellones altos y no meta máquinas con suelo mojado. Abra los desagües antes de las lluvias.'
  pt: 'Escolha terreno bem drenado, plante em leiras altas e não entre com máquina em solo molhado. Abra os drenos antes das chuvas.'
  hi: 'पानी निकलने वाली ज़मीन चुनें, ऊँची मेड़ों पर बोएँ और गीले खेत में मशीन न चलाएँ। बारिश से पहले नालियाँ खोल दें।'
scout_weekly:
  en: 'Walk the crop every week, turning over leaves and checking edges and low spots. Trouble found early is cheaper to stop.'
  es: 'Recorra el cultivo cada semana, voltee hojas y revise bordes y partes bajas. Lo que se ve a tiempo cuesta menos frenarlo.'
  pt: 'Ande pela lavoura toda semana, vire as folhas e olhe bordas e baixadas. Problema visto cedo sai mais barato.'
  hi: 'हर हफ़्ते खेत में घूमें, पत्तियाँ पलटें और किनारे व निचली जगहें देखें। जल्दी पकड़ी गई दिक्कत कम खर्च में रुकती है।'
weather_event:
  en: 'This cannot really be prevented. A well-fed, evenly watered crop comes back faster, and insurance may cover a big loss.'
  es: 'Esto casi no se puede prevenir. Un cultivo bien abonado y regado se repone antes, y un seguro puede cubrir una pérdida grande.'
  pt: 'Isso quase não dá para prevenir. Lavoura bem adubada e irrigada reage mais rápido, e o seguro pode cobrir uma perda grande.'
  hi: 'इसे रोकना लगभग मुमकिन नहीं। सही खाद-पानी वाली फसल जल्दी सँभलती है, और बड़े नुकसान में फसल बीमा काम आ सकता है।'
nothing_to_prevent:
  en: 'This is normal, so there is nothing to prevent.'
  es: 'Esto es normal; no hay nada que prevenir.'
  pt: 'Isso é normal; não há o que prevenir.'
  hi: 'यह सामान्य है, इसमें रोकने जैसा कुछ नहीं।'
