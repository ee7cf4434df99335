category: environmental
prevalence: occasional
parts: [tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [hollow_centre]
  sometimes: [humid_weather, dry_soil, cold_wet_soil, follows_seed_lot, cracks, looks_healthy]
  rarely: [soft_wet, insects, spreading, shallow_tubers]
lookAlikes: [calcium, blackheart, heat_stress, dry_rot]
name:
  en: 'Hollow heart'
  es: 'Corazón hueco'
  pt: 'Coração oco'
  hi: 'खोखला आलू (हॉलो हार्ट)'
aliases:
  en: ['hollow heart', 'brown centre', 'brown center']
  es: ['corazón hueco', 'centro pardo']
  pt: ['coração oco']
  hi: ['खोखला आलू', 'हॉलो हार्ट', 'khokhla aloo']
symptoms:
  en: 'Big, fast-grown tubers have a star-shaped hollow or brown spot in the centre. Nothing shows outside.'
  es: 'Las papas grandes que crecieron rápido tienen un hueco en estrella o una mancha café en el centro. Por fuera no se nota.'
  pt: 'Batatas grandes que cresceram rápido têm um oco em estrela ou mancha marrom no centro. Por fora nada aparece.'
  hi: 'तेज़ी से बढ़े बड़े आलू के बीच में तारे जैसा खोखलापन या भूरा दाग होता है। बाहर से कुछ नहीं दिखता।'
tell:
  en: 'a dry, clean hollow in the biggest tubers, with no way in'
  es: 'un hueco seco y limpio en las papas más grandes, sin entrada'
  pt: 'um oco seco e limpo nas maiores batatas, sem entrada'
  hi: 'सबसे बड़े आलुओं में सूखा, साफ़ खोखलापन, बाहर कोई छेद नहीं'
action:
  en: 'Cut 20 of the biggest tubers to see how common it is. Next time, plant a little closer and water evenly.'
  es: 'Corte 20 de las papas más grandes para ver qué tan común es. La próxima vez siembre algo más junto y riegue parejo.'
  pt: 'Corte 20 das maiores batatas para ver se é comum. Da próxima vez, plante um pouco mais junto e irrigue por igual.'
  hi: 'सबसे बड़े 20 आलू काटकर देखें कि यह कितनों में है। अगली बार थोड़ा पास-पास बोएँ और बराबर पानी दें।'
avoid:
  en: "Don't push growth with heavy doses of nitrogen or water."
  es: 'No fuerce el crecimiento con mucho nitrógeno o agua de golpe.'
  pt: 'Não force o crescimento com muito nitrogênio ou água de uma vez.'
  hi: 'एक साथ बहुत नाइट्रोजन या पानी देकर बढ़वार न भड़काएँ।'
confirm:
  en: 'Cut small tubers too: they are usually solid.'
  es: 'Corte también papas chicas: suelen estar macizas.'
  pt: 'Corte também batatas pequenas: costumam estar maciças.'
  hi: 'छोटे आलू भी काटें: वे अक्सर ठोस होते हैं।'
lookAgain:
  en: 'Cut another sample before you sell.'
  es: 'Corte otra muestra antes de vender.'
  pt: 'Corte outra amostra antes de vender.'
  hi: 'बेचने से पहले कुछ और आलू काटकर देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: tubers_stay_marked
  yield: quality_not_weight
  spread: not_catching
  spraying: not_on_tubers
  organic: same_advice
  eating: trim_blemish
  selling: cut_a_sample
  seed: not_carried
  storing: store_as_usual
  prevention: even_water
sources:
  - 'https://potatoes.news/agrotechnology/brown-center-and-hollow-heart/system-administrator/02/13/?noamp=mobile'
