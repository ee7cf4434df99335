category: environmental
prevalence: rare
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [thunderstorm, sudden, patches]
  usually: [wilting, blackened, other_plants_hurt]
  sometimes: [scorched, bleached_stems, stem_lesions, humid_weather]
  rarely:
    [
      spreading,
      whole_field,
      neighbours_too,
      most_of_crop,
      insects,
      scattered,
      strips,
      recurs,
      since_emergence,
    ]
lookAlikes: [late_blight, frost, blackleg, herbicide_contact]
name:
  en: 'Lightning strike'
  es: 'Daño por rayo'
  pt: 'Dano por raio'
  hi: 'आकाशीय बिजली से नुकसान'
aliases:
  en: ['lightning', 'lightning strike']
  es: ['daño por rayo', 'caída de rayo']
  pt: ['dano por raio', 'queda de raio']
  hi: ['बिजली गिरना', 'आकाशीय बिजली', 'bijli girna']
symptoms:
  en: 'One round patch collapses soon after a thunderstorm, worst in the middle. The stems are flattened and hollow.'
  es: 'Un manchón redondo se desploma poco después de una tormenta, peor en el centro. Los tallos quedan aplastados y huecos.'
  pt: 'Uma reboleira redonda tomba logo após uma tempestade, pior no centro. As hastes ficam achatadas e ocas.'
  hi: 'गरज-चमक के तुरंत बाद एक गोल घेरे के पौधे गिर जाते हैं, बीच में सबसे ज़्यादा। तने पिचके और खोखले होते हैं।'
tell:
  en: 'one dead circle, weeds included, that never widens'
  es: 'un solo círculo muerto, con malezas y todo, que no se agranda'
  pt: 'um só círculo morto, com mato e tudo, que não aumenta'
  hi: 'खरपतवार समेत एक ही मरा घेरा, जो बढ़ता नहीं'
action:
  en: 'Mark the edge of the patch with stakes, and check there for blight.'
  es: 'Marque el borde del manchón con estacas y busque tizón ahí.'
  pt: 'Marque a borda da reboleira com estacas e procure requeima ali.'
  hi: 'घेरे के किनारे पर खूँटे गाड़ें और वहाँ झुलसा के लक्षण देखें।'
avoid:
  en: "Don't store tubers from the patch with the rest."
  es: 'No almacene las papas del manchón con las demás.'
  pt: 'Não armazene as batatas da reboleira com as outras.'
  hi: 'उस घेरे के आलू बाकी आलुओं के साथ न रखें।'
confirm:
  en: 'If it spreads past the stakes or shows white down, treat it as late blight.'
  es: 'Si pasa de las estacas o muestra pelusa blanca, trátelo como tizón tardío.'
  pt: 'Se passar das estacas ou mostrar penugem branca, trate como requeima.'
  hi: 'नुकसान खूँटों से आगे बढ़े या सफ़ेद फफूंद दिखे, तो इसे पछेती झुलसा मानें।'
lookAgain:
  en: 'Check the stakes in two days.'
  es: 'Revise las estacas en dos días.'
  pt: 'Confira as estacas em dois dias.'
  hi: 'दो दिन बाद खूँटों के पास फिर देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: plant_lost
  yield: small_loss
  spread: not_catching
  spraying: no_spray_helps
  organic: same_advice
  eating: discard_rotten
  selling: sell_as_usual
  seed: not_carried
  storing: do_not_store
  prevention: weather_event
sources: []
