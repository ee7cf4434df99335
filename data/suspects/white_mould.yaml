category: disease
prevalence: occasional
parts: [foliage]
stages: [tuber_initiation, bulking, maturation]
facts:
  always: [bleached_stems]
  usually: [humid_weather, stem_lesions, wilting]
  sometimes: [white_mould, patches, scattered, hollows, recurs, yellowing, old_leaves, spreading]
  rarely: [sudden, insects, dry_soil, whole_field]
lookAlikes: [southern_blight, gray_mold, late_blight, blackleg]
name:
  en: 'White mould (Sclerotinia)'
  es: 'Moho blanco (esclerotinia)'
  pt: 'Mofo-branco (esclerotínia)'
  hi: 'सफ़ेद तना सड़न (स्क्लेरोटिनिया)'
aliases:
  en: ['sclerotinia', 'stalk break']
  es: ['esclerotinia', 'esclerotiniosis']
  pt: ['esclerotínia', 'podridão de esclerotínia']
  hi: ['स्क्लेरोटिनिया', 'सफ़ेद तना सड़न', 'safed tana sadan']
symptoms:
  en: 'Wet patches on stems grow cottony mould. The stems then bleach, hollow out and wilt, with hard black lumps inside.'
  es: 'En los tallos salen zonas mojadas con moho algodonoso. Luego se blanquean, se ahuecan y se marchitan, con granos negros duros adentro.'
  pt: 'Áreas encharcadas nas hastes criam mofo feito algodão. Depois elas branqueiam, ficam ocas e murcham, com grãos pretos duros dentro.'
  hi: 'तनों के गीले धब्बों पर रुई जैसी फफूंद आती है। फिर तने सफ़ेद और खोखले होकर मुरझाते हैं, अंदर कड़े काले दाने बनते हैं।'
tell:
  en: 'hard black lumps inside bleached stems'
  es: 'granos negros y duros dentro de tallos blanqueados'
  pt: 'grãos pretos e duros dentro de hastes esbranquiçadas'
  hi: 'सफ़ेद पड़े तनों के अंदर कड़े काले दाने'
action:
  en: 'Cut out sick stems this week and carry them off in a bag. Water less often, in the morning, so that the crop dries.'
  es: 'Corte esta semana los tallos enfermos y sáquelos en una bolsa. Riegue menos seguido y por la mañana, para que el follaje se seque.'
  pt: 'Corte esta semana as hastes doentes e leve-as num saco. Irrigue menos vezes, de manhã, para a rama secar.'
  hi: 'इसी हफ़्ते बीमार तने काटकर बोरी में बाहर ले जाएँ। पानी कम बार और सुबह दें, ताकि फसल सूखी रहे।'
avoid:
  en: "Don't add nitrogen or compost the stems. Beans, rapeseed and sunflower catch it too, so don't follow with those."
  es: 'No agregue nitrógeno ni composte los tallos. No siga con frijol, canola ni girasol, que también se enferman.'
  pt: 'Não ponha nitrogênio nem composte as hastes. Não plante em seguida feijão, soja ou girassol, que também adoecem.'
  hi: 'नाइट्रोजन न बढ़ाएँ और तने खाद में न डालें। इसके बाद सेम, सरसों या सूरजमुखी न बोएँ, उनमें भी यह लगता है।'
confirm:
  en: 'Split a bleached stem and look for the black lumps. White down under leaf spots suggests late blight instead.'
  es: 'Abra un tallo blanqueado y busque los granos negros. La pelusa blanca bajo manchas de hojas sugiere más bien tizón tardío.'
  pt: 'Abra uma haste esbranquiçada e procure os grãos pretos. Penugem branca sob manchas nas folhas sugere requeima.'
  hi: 'सफ़ेद तना चीरकर काले दाने देखें। पत्ती के धब्बों के नीचे सफ़ेद फफूंद हो, तो पछेती झुलसा हो सकता है।'
lookAgain:
  en: 'Look inside the canopy again in five days.'
  es: 'Mire de nuevo dentro del follaje en cinco días.'
  pt: 'Olhe de novo por dentro da rama em cinco dias.'
  hi: 'पाँच दिन बाद घनी फसल के अंदर फिर देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: plant_lost
  yield: small_loss
  spread: wind_and_splash
  spraying: fungicide_protects
  organic: dry_leaves
  eating: foliage_only
  selling: sell_as_usual
  seed: sound_tubers_only
  storing: store_as_usual
  prevention: clean_seed_and_rotation
sources: []
