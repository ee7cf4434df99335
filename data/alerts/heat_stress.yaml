title:
  en: 'Heat stress risk'
  es: 'Riesgo de estrés por calor'
  pt: 'Risco de estresse por calor'
  hi: 'गर्मी की मार का ख़तरा'
reason:
  en: '{{days}} hot days during bulking, up to {{temperature}}'
  es: '{{days}} días de calor en el engorde, hasta {{temperature}}'
  pt: '{{days}} dias quentes no enchimento, até {{temperature}}'
  hi: 'कंद बढ़ते समय {{days}} दिन तेज़ गर्मी, {{temperature}} तक'
reasonForOne:
  en: 'A hot day during bulking, up to {{temperature}}'
  es: 'Un día de calor en el engorde, hasta {{temperature}}'
  pt: 'Um dia quente no enchimento, até {{temperature}}'
  hi: 'कंद बढ़ते समय एक दिन तेज़ गर्मी, {{temperature}} तक'
advice:
  en: 'Have the soil moist before the heat comes, and keep it so with small, frequent irrigations. Keep ridges full and cracks closed. Do not flood hot soil, add nitrogen, or spray oils or herbicides in the heat.'
  es: 'Tenga el suelo húmedo antes de que llegue el calor, y manténgalo así con riegos cortos y frecuentes. Mantenga los camellones completos y sin grietas. No inunde el suelo caliente, no añada nitrógeno ni aplique aceites o herbicidas con calor.'
  pt: 'Deixe o solo úmido antes de o calor chegar, e mantenha-o assim com irrigações leves e frequentes. Mantenha as leiras cheias e sem rachaduras. Não encharque o solo quente, não aplique nitrogênio nem pulverize óleos ou herbicidas no calor.'
  hi: 'गर्मी आने से पहले मिट्टी नम कर लीजिए, और हल्की, बार-बार सिंचाई से नमी बनाए रखिए। मेड़ें भरी रखिए और दरारें बंद कीजिए। गरम मिट्टी में पानी न भरें, नाइट्रोजन न डालें, और गर्मी में तेल या खरपतवारनाशक न छिड़कें।'
