title:
  en: 'Frost risk'
  es: 'Riesgo de helada'
  pt: 'Risco de geada'
  hi: 'पाले का ख़तरा'
reason:
  en: '{{days}} freezing nights, down to {{temperature}}'
  es: '{{days}} noches de helada, con mínima de {{temperature}}'
  pt: '{{days}} noites de geada, com mínima de {{temperature}}'
  hi: '{{days}} रातें पाले वाली, तापमान {{temperature}} तक'
reasonForOne:
  en: 'A freezing night, down to {{temperature}}'
  es: 'Una noche de helada, con mínima de {{temperature}}'
  pt: 'Uma noite de geada, com mínima de {{temperature}}'
  hi: 'एक रात पाले वाली, तापमान {{temperature}} तक'
advice:
  en: 'The cold is worst just before dawn, so act the day before. Water dry soil, since moist ground holds more heat. Earth up young shoots and shallow tubers, and cover small plots before sunset, low ground first.'
  es: 'El frío es peor justo antes del amanecer, así que actúe el día anterior. Riegue si el suelo está seco, porque húmedo guarda más calor. Aporque los brotes jóvenes y los tubérculos someros, y cubra las parcelas pequeñas antes del ocaso, empezando por los bajos.'
  pt: 'O frio é pior pouco antes do amanhecer, então aja na véspera. Irrigue se o solo estiver seco, pois úmido ele guarda mais calor. Faça a amontoa sobre brotos novos e tubérculos rasos, e cubra áreas pequenas antes do pôr do sol, começando pelas baixadas.'
  hi: 'ठंड भोर से ठीक पहले सबसे ज़्यादा होती है, इसलिए एक दिन पहले तैयारी कीजिए। मिट्टी सूखी हो तो हल्की सिंचाई कीजिए, क्योंकि नम मिट्टी गरम रहती है। छोटे पौधों और ऊपर के आलुओं पर मिट्टी चढ़ाइए, और छोटी क्यारियाँ सूरज ढलने से पहले ढकिए, पहले निचली जगहों की।'
