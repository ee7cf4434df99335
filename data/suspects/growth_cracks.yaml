category: environmental
prevalence: common
parts: [tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [cracks]
  usually: [dry_soil]
  sometimes: [knobs, humid_weather, hollow_centre, follows_seed_lot, dry_spots, waterlogged]
  rarely: [soft_wet, insects, spreading, strips]
lookAlikes: [heat_stress, herbicide_hormonal, herbicide_carryover, machinery_cut, rhizoctonia]
name:
  en: 'Growth cracks'
  es: 'Grietas de crecimiento'
  pt: 'Rachaduras de crescimento'
  hi: 'बढ़वार की दरारें'
aliases:
  en: ['growth cracks', 'growth cracking']
  es: ['grietas de crecimiento', 'rajaduras de crecimiento']
  pt: ['rachaduras de crescimento', 'rachadura de crescimento']
  hi: ['बढ़वार की दरारें', 'आलू फटना', 'aloo phatna', 'aalu fatna']
symptoms:
  en: 'Tubers have long, healed splits, and sometimes knobs. Growth stopped and then surged, often when rain ended a dry spell.'
  es: 'Las papas tienen rajaduras largas ya cicatrizadas, y a veces chichones. El crecimiento paró y se disparó, a menudo al llover tras una sequía.'
  pt: 'As batatas têm rachaduras longas já cicatrizadas e, às vezes, bonecas. O crescimento parou e disparou, em geral com chuva após estiagem.'
  hi: 'आलू में लंबी, भरी हुई दरारें और कभी गाँठें होती हैं। बढ़वार रुककर अचानक तेज़ हुई, अक्सर सूखे के बाद पानी मिलने पर।'
tell:
  en: 'dry splits lined with skin, from plants whose leaves were normal'
  es: 'rajaduras secas cubiertas de cáscara, de plantas con hojas normales'
  pt: 'rachaduras secas cobertas de casca, de plantas com folhas normais'
  hi: 'छिलके से ढकी सूखी दरारें, जबकि पौधों की पत्तियाँ ठीक थीं'
action:
  en: 'Water evenly from now on, and grade out cracked tubers at harvest.'
  es: 'Riegue parejo de aquí en adelante y aparte las papas rajadas al cosechar.'
  pt: 'Irrigue por igual daqui em diante e separe as rachadas na colheita.'
  hi: 'अब से बराबर पानी दें और खुदाई पर फटे आलू छाँट लें।'
avoid:
  en: "Don't follow a dry spell with a flood or a heavy feed."
  es: 'No dé un riego o abonado fuerte justo después de una sequía.'
  pt: 'Não dê irrigação ou adubação pesada logo após uma estiagem.'
  hi: 'सूखे के तुरंत बाद भारी सिंचाई या ज़्यादा खाद न दें।'
confirm:
  en: 'Think back to the leaves. If the new ones were twisted or yellow, herbicide may be the cause.'
  es: 'Recuerde cómo estaban las hojas. Si las nuevas salían torcidas o amarillas, puede ser herbicida.'
  pt: 'Lembre como estavam as folhas. Se as novas saíam torcidas ou amarelas, pode ser herbicida.'
  hi: 'याद करें पत्तियाँ कैसी थीं। नई पत्तियाँ ऐंठी या पीली थीं, तो वजह खरपतवारनाशी हो सकता है।'
lookAgain:
  en: 'Check a sample for rot in the cracks before storing.'
  es: 'Antes de almacenar, busque pudrición en las grietas de una muestra.'
  pt: 'Antes de armazenar, procure podridão nas rachaduras de uma amostra.'
  hi: 'भंडारण से पहले कुछ आलुओं की दरारों में सड़न देखें।'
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
  selling: lower_grade
  seed: sound_tubers_only
  storing: use_first
  prevention: even_water
sources:
  - 'https://hortnews.extension.iastate.edu/2017/07/potato-defects'
