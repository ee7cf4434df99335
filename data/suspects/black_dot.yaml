category: disease
prevalence: occasional
parts: [tuber]
stages: [maturation, harvested]
facts:
  always: [pinpoint_dots]
  usually: [short_rotation]
  sometimes: [silvery, recurs, season_end, hot_weather, saved_seed, acid_sandy]
  rarely: [soft_wet, insects, sudden]
lookAlikes: [silver_scurf, rhizoctonia, skinning]
name:
  en: 'Black dot'
  es: 'Punto negro (antracnosis)'
  pt: 'Antracnose (ponto preto)'
  hi: 'काला बिंदु रोग'
aliases:
  en: ['black dot', 'colletotrichum']
  es: ['antracnosis']
  pt: ['antracnose']
  hi: ['काला बिंदु रोग', 'ब्लैक डॉट', 'kala bindu rog']
symptoms:
  en: 'The skin has vague grey-brown patches dusted with minute black dots. The flesh is sound.'
  es: 'La cáscara tiene manchas pardas difusas con puntitos negros diminutos. La pulpa está sana.'
  pt: 'A casca tem manchas pardas difusas com pontinhos pretos minúsculos. A polpa está sadia.'
  hi: 'छिलके पर धुंधले मटमैले धब्बे होते हैं, जिन पर बहुत बारीक काली बिंदियाँ रहती हैं। गूदा ठीक रहता है।'
tell:
  en: 'minute black dots on patches with no clear edge'
  es: 'puntitos negros diminutos en manchas sin borde definido'
  pt: 'pontinhos pretos minúsculos em manchas sem borda definida'
  hi: 'बिना साफ़ किनारे वाले धब्बों पर बारीक काली बिंदियाँ'
action:
  en: 'Lift as soon as the skins have set, then dry and cool promptly.'
  es: 'Coseche en cuanto la cáscara esté firme, y seque y enfríe pronto.'
  pt: 'Colha assim que a casca firmar, depois seque e resfrie logo.'
  hi: 'छिलका पकते ही खुदाई करें, फिर जल्दी सुखाकर ठंडी जगह रखें।'
avoid:
  en: "Don't leave a ripe crop in warm, damp soil."
  es: 'No deje la cosecha madura en suelo tibio y húmedo.'
  pt: 'Não deixe a lavoura madura em solo quente e úmido.'
  hi: 'पकी फसल को गर्म, नम मिट्टी में न छोड़ें।'
confirm:
  en: 'Look at a washed tuber through a magnifier for the black dots.'
  es: 'Busque los puntitos negros con lupa en una papa lavada.'
  pt: 'Procure os pontinhos pretos com lupa numa batata lavada.'
  hi: 'धुले आलू पर लेंस से काली बिंदियाँ देखें।'
lookAgain:
  en: 'Wash and check a sample in two weeks.'
  es: 'Lave y revise una muestra en dos semanas.'
  pt: 'Lave e confira uma amostra em duas semanas.'
  hi: 'दो हफ़्ते बाद कुछ आलू धोकर देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: tubers_stay_marked
  yield: quality_not_weight
  spread: soil_and_seed
  spraying: not_on_tubers
  organic: hygiene_and_rotation
  eating: trim_blemish
  selling: lower_grade
  seed: sound_tubers_only
  storing: cool_and_dry
  prevention: clean_seed_and_rotation
sources:
  - 'https://potato-tuber-blemishes.com/Symptoms/Skin-discoloration'
