category: mechanical
prevalence: common
parts: [tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [peeling_skin]
  usually: [lifted_green, rough_handling]
  sometimes: [sudden, most_of_crop, humid_weather]
  rarely: [spreading, soft_wet, insects, shallow_tubers]
lookAlikes: [silver_scurf, common_scab, machinery_cut, bruising]
name:
  en: 'Skinning'
  es: 'Papa pelada'
  pt: 'Esfoladura'
  hi: 'छिलका उतरना'
aliases:
  en: ['skinning', 'scuffing', 'feathering', 'poor skin set']
  es: ['papa pelada', 'papa pelona', 'peladura', 'despellejado']
  pt: ['esfoladura', 'batata esfolada', 'batata pelada', 'despelamento']
  hi: ['छिलका उतरना', 'कच्चा छिलका', 'chhilka utarna', 'kachcha chhilka']
symptoms:
  en: 'The thin skin is feathered or rubbed off, and the bare patches turn brown. The tubers were lifted before their skins had set.'
  es: 'La cáscara delgada se levanta o se desprende, y lo pelado se pone café. Las papas se cosecharon antes de que afirmaran la cáscara.'
  pt: 'A casca fina se levanta ou se solta, e as partes esfoladas escurecem. As batatas foram colhidas antes de firmar a casca.'
  hi: 'पतला छिलका उधड़ जाता है और खुली जगह भूरी पड़ जाती है। आलू छिलका पकने से पहले खोदे गए हैं।'
tell:
  en: 'loose flaps of skin that slip under your thumb, over sound flesh'
  es: 'cáscara suelta que se corre con el pulgar, sobre pulpa sana'
  pt: 'casca solta que sai com o polegar, sobre polpa sadia'
  hi: 'अंगूठे से सरकता ढीला छिलका, नीचे ठीक गूदा'
action:
  en: 'Move skinned tubers out of sun and wind, and let them heal. Leave the rest in the ground until two to three weeks after the tops die.'
  es: 'Saque las papas peladas del sol y del viento, y déjelas cicatrizar. Deje el resto en tierra hasta dos o tres semanas después de secarse el follaje.'
  pt: 'Tire as batatas esfoladas do sol e do vento e deixe cicatrizar. Deixe o resto na terra até duas ou três semanas após a rama secar.'
  hi: 'छिले आलू धूप और हवा से हटाएँ और घाव भरने दें। बाकी आलू बेल सूखने या काटने के दो-तीन हफ़्ते बाद खोदें।'
avoid:
  en: "Don't wash them or put them straight into a cold store: they shrivel and rot easily."
  es: 'No las lave ni las meta directo al frío: se arrugan y se pudren con facilidad.'
  pt: 'Não lave nem leve direto para a câmara fria: elas murcham e apodrecem fácil.'
  hi: 'इन्हें न धोएँ और सीधे कोल्ड स्टोर में न रखें: ये जल्दी सिकुड़ते और सड़ते हैं।'
confirm:
  en: 'Press a freshly dug tuber with your thumb and push. If the skin slips, it has not set.'
  es: 'Apriete y empuje con el pulgar una papa recién sacada. Si la cáscara se corre, aún no está firme.'
  pt: 'Aperte e empurre com o polegar uma batata recém-colhida. Se a casca sai, ainda não firmou.'
  hi: 'ताज़ा खोदे आलू को अंगूठे से दबाकर रगड़ें। छिलका सरक जाए तो वह अभी पका नहीं है।'
lookAgain:
  en: 'Repeat the thumb test in a week, and check lifted tubers for soft spots.'
  es: 'Repita la prueba del pulgar en una semana y busque partes blandas en lo cosechado.'
  pt: 'Repita o teste do polegar em uma semana e procure partes moles no que já colheu.'
  hi: 'एक हफ़्ते बाद फिर अंगूठे से जाँचें, और खोदे आलुओं में नरम जगह देखें।'
otherwise:
  en: 'Silvery patches or corky marks on a firm skin point to a skin disease.'
  es: 'Las manchas plateadas o las costras en una cáscara firme apuntan a una enfermedad.'
  pt: 'Manchas prateadas ou crostas numa casca firme indicam doença de casca.'
  hi: 'पक्के छिलके पर चाँदी जैसे धब्बे या पपड़ी छिलके के रोग का इशारा हैं।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: wounds_heal
  yield: quality_not_weight
  spread: not_catching
  spraying: not_on_tubers
  organic: same_advice
  eating: trim_blemish
  selling: lower_grade
  seed: sound_tubers_only
  storing: cure_first
  prevention: gentle_harvest
sources: []
