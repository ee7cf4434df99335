category: environmental
prevalence: occasional
parts: [tuber]
stages: [maturation, harvested]
facts:
  always: [black_centre]
  usually: [poor_air]
  sometimes: [hot_weather, waterlogged, hollow_centre, grey_flesh]
  rarely: [insects, shallow_tubers, soft_wet]
lookAlikes: [bruising, hollow_heart, frost, pink_rot]
name:
  en: 'Blackheart'
  es: 'Corazón negro'
  pt: 'Coração negro'
  hi: 'काला हृदय (ब्लैक हार्ट)'
aliases:
  en: ['blackheart', 'black heart']
  es: ['corazón negro']
  pt: ['coração negro', 'coração preto']
  hi: ['काला हृदय', 'ब्लैक हार्ट', 'kala hriday']
symptoms:
  en: 'The centre of the tuber is grey to black, firm and without smell. It ran short of air, often in heat.'
  es: 'El centro de la papa está gris o negro, firme y sin olor. Le faltó aire, a menudo con calor.'
  pt: 'O centro da batata fica cinza ou preto, firme e sem cheiro. Faltou ar, muitas vezes com calor.'
  hi: 'आलू बीच से स्लेटी या काला होता है, पर सख़्त और बिना बदबू के। इसे हवा कम मिली, अक्सर गर्मी में।'
tell:
  en: 'a firm black centre with a sharp edge and no smell'
  es: 'un centro negro y firme, de borde neto y sin olor'
  pt: 'um centro preto e firme, de borda nítida e sem cheiro'
  hi: 'साफ़ किनारे वाला सख़्त, काला केंद्र, बिना बदबू के'
action:
  en: 'Give the tubers air and keep them cool. Open bags and spread out deep heaps.'
  es: 'Ventile las papas y manténgalas frescas. Abra las bolsas y extienda los montones altos.'
  pt: 'Areje as batatas e mantenha-as frescas. Abra os sacos e espalhe os montes altos.'
  hi: 'आलुओं को हवा दें और ठंडा रखें। बोरियाँ खोलें और ऊँचे ढेर फैला दें।'
avoid:
  en: "Don't keep them in sealed plastic, a shut truck or hot soil."
  es: 'No las deje en plástico cerrado, un camión tapado o suelo caliente.'
  pt: 'Não as deixe em plástico fechado, caminhão abafado ou solo quente.'
  hi: 'इन्हें बंद प्लास्टिक, बंद गाड़ी या गर्म मिट्टी में न छोड़ें।'
confirm:
  en: 'Cut tubers from the middle and the outside of the heap. The middle is usually worse.'
  es: 'Corte papas del centro y de la orilla del montón. El centro suele estar peor.'
  pt: 'Corte batatas do meio e da beirada do monte. O meio costuma estar pior.'
  hi: 'ढेर के बीच और किनारे से आलू काटें। बीच वाले अक्सर ज़्यादा खराब होते हैं।'
lookAgain:
  en: 'Check for soft rot in a week.'
  es: 'Busque pudrición blanda en una semana.'
  pt: 'Procure podridão mole em uma semana.'
  hi: 'एक हफ़्ते बाद गीली सड़न देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: tubers_stay_marked
  yield: quality_not_weight
  spread: not_catching
  spraying: not_on_tubers
  organic: same_advice
  eating:
    en: 'Throw out tubers with a black centre. Cut the others open and check them before cooking.'
    es: 'Deseche las papas de centro negro. Corte las demás y revíselas antes de cocinar.'
    pt: 'Descarte as batatas de centro preto. Corte as outras e confira antes de cozinhar.'
    hi: 'बीच से काले आलू फेंक दें। बाकी को पकाने से पहले काटकर देख लें।'
  selling: cut_a_sample
  seed: weak_seed
  storing: use_first
  prevention:
    en: "Keep tubers cool and aired in store and on the road. Don't leave a ripe crop in hot or flooded soil."
    es: 'Mantenga las papas frescas y ventiladas en bodega y en el transporte. No deje la cosecha madura en suelo caliente o inundado.'
    pt: 'Mantenha as batatas frescas e arejadas no armazém e no transporte. Não deixe a lavoura madura em solo quente ou alagado.'
    hi: 'भंडार और ढुलाई में आलू ठंडे और हवादार रखें। पकी फसल को गर्म या पानी भरी मिट्टी में न छोड़ें।'
sources: []
