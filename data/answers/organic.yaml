same_advice:
  en: 'The advice is the same on an organic farm: it rests on good care, with nothing to buy.'
  es: 'El consejo es el mismo en cultivo orgánico: se basa en el buen manejo, sin nada que comprar.'
  pt: 'A orientação é a mesma no cultivo orgânico: depende de bom manejo, sem nada para comprar.'
  hi: 'जैविक खेती में भी सलाह यही है: अच्छी देखभाल से काम चलता है, कुछ खरीदना नहीं पड़ता।'
hygiene_and_rotation:
  en: 'The best tools are all organic: clean seed, removing what is sick, and three or more years between potato crops.'
  es: 'Las mejores medidas son todas orgánicas: semilla sana, retirar lo enfermo y dejar tres años o más entre siembras de papa.'
  pt: 'As melhores medidas são todas orgânicas: semente sadia, retirar o que está doente e três anos ou mais entre plantios de batata.'
  hi: 'सबसे अच्छे उपाय जैविक ही हैं: स्वस्थ बीज, बीमार पौधे या आलू हटाना, और आलू की दो फसलों के बीच तीन साल या ज़्यादा का अंतर।'
dry_leaves:
  en: 'Keep leaves dry with wider spacing and morning watering at the base, and take off sick leaves. Ask your certifier before using any product.'
  es: 'Mantenga las hojas secas con más distancia y riego al pie por la mañana, y quite las enfermas. Consulte a su certificadora antes de usar un producto.'
  pt: 'Mantenha as folhas secas com mais espaçamento e rega no pé, de manhã, e tire as doentes. Consulte a certificadora antes de usar qualquer produto.'
  hi: 'पौधों में दूरी रखकर और सुबह जड़ में पानी देकर पत्तियाँ सूखी रखें, और बीमार पत्तियाँ हटा दें। कोई दवा डालने से पहले अपनी प्रमाणन संस्था से पूछें।'
pick_and_predators:
  en: 'Pick pests off by hand, net small beds and spare ladybirds and other helpers. Organic sprays can harm those too, so follow the label.'
  es: 'Quite la plaga a mano, cubra con malla las parcelas chicas y cuide las mariquitas y otros aliados. Los productos orgánicos también pueden dañarlos; siga la etiqueta.'
  pt: 'Cate a praga à mão, cubra canteiros com tela e poupe joaninhas e outros aliados. Produtos orgânicos também podem matá-los; siga o rótulo.'
  hi: 'कीड़े हाथ से बीनें, छोटी क्यारी पर जाली लगाएँ और लेडीबर्ड जैसे मित्र कीटों को बचाएँ। जैविक दवा भी उन्हें मार सकती है, इसलिए लेबल मानें।'
compost_and_test:
  en: 'Well-rotted manure, compost and green manures rebuild the soil, though slowly. Test the soil, and ask your certifier which minerals are allowed.'
  es: 'El estiércol bien descompuesto, el compost y los abonos verdes mejoran el suelo, aunque despacio. Analice el suelo y pregunte a su certificadora qué minerales se permiten.'
  pt: 'Esterco bem curtido, composto e adubação verde recuperam o solo, mas devagar. Analise o solo e pergunte à certificadora quais minerais são permitidos.'
  hi: 'अच्छी सड़ी गोबर की खाद, कम्पोस्ट और हरी खाद मिट्टी को धीरे-धीरे सुधारती हैं। मिट्टी की जाँच कराएँ और प्रमाणन संस्था से पूछें कि कौन से खनिज चलेंगे।'
tell_certifier:
  en: 'No remedy, organic or not, undoes herbicide injury. If you are certified, tell your certifier now and keep this crop apart.'
  es: 'Ningún remedio, orgánico o no, revierte el daño por herbicida. Si tiene certificación, avise ya a su certificadora y mantenga aparte esta cosecha.'
  pt: 'Nenhum remédio, orgânico ou não, desfaz o dano de herbicida. Se você tem certificação, avise já a certificadora e mantenha esta colheita separada.'
  hi: 'कोई भी उपाय, जैविक हो या नहीं, खरपतवारनाशी का असर नहीं पलटता। खेत प्रमाणित है तो संस्था को अभी बताएँ और यह उपज अलग रखें।'
