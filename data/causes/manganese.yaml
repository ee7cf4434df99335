category: nutrient
prevalence: occasional
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking]
facts:
  always: [young_leaves]
  usually: [dots_along_veins, leaf_spots, interveinal_yellow, yellowing, limed_soil]
  sometimes: [patches, whole_field, cupped, rolled, pepper_flecks, stunted, dry_soil, recurs]
  rarely: [sudden, old_leaves, insects, other_plants_hurt, scattered, wilting]
lookAlikes: [iron, magnesium, pvy, ozone, early_blight]
name:
  en: 'Manganese deficiency'
  es: 'Falta de manganeso'
  pt: 'Falta de manganês'
  hi: 'मैंगनीज़ की कमी'
aliases:
  en: ['manganese', 'manganese deficiency']
  es: ['manganeso', 'falta de manganeso', 'deficiencia de manganeso']
  pt: ['manganês', 'falta de manganês', 'deficiência de manganês']
  hi: ['मैंगनीज़', 'मैंगनीज', 'मैंगनीज की कमी', 'manganese ki kami']
symptoms:
  en: 'Young leaves go pale between the veins, and rows of tiny dark dots appear along the veins. It is commonest on limed or peaty soil.'
  es: 'Las hojas jóvenes palidecen entre las venas y salen filas de puntitos oscuros junto a ellas. Es más común en suelos encalados o de turba.'
  pt: 'As folhas novas clareiam entre as nervuras e surgem fileiras de pontinhos escuros junto a elas. É mais comum em solo com muita calagem ou turfoso.'
  hi: 'नई पत्तियाँ नसों के बीच फीकी पड़ती हैं और नसों के साथ बारीक काली बिंदियाँ बनती हैं। यह चूनेदार या दलदली मिट्टी में ज़्यादा होता है।'
tell:
  en: 'rows of tiny dark dots along the veins of pale young leaves'
  es: 'filas de puntitos oscuros junto a las venas de hojas jóvenes pálidas'
  pt: 'fileiras de pontinhos escuros junto às nervuras de folhas novas pálidas'
  hi: 'फीकी नई पत्तियों की नसों के साथ काली बिंदियों की कतारें'
action:
  en: "Test the leaves, and give a manganese leaf feed if they are short. Follow the label, and check the soil's pH too."
  es: 'Analice las hojas y, si falta manganeso, aplíquelo por vía foliar. Siga la etiqueta y revise también el pH del suelo.'
  pt: 'Analise as folhas e, se faltar manganês, aplique-o via foliar. Siga o rótulo e confira também o pH do solo.'
  hi: 'पत्तियों की जाँच कराएँ और कमी हो तो मैंगनीज़ का छिड़काव करें। लेबल के अनुसार चलें और मिट्टी का pH भी जँचवाएँ।'
avoid:
  en: "Don't add lime or ash. On very acid soil, too much manganese gives similar dots, so test before you feed."
  es: 'No agregue cal ni ceniza. En suelo muy ácido, el exceso de manganeso da puntos parecidos: analice antes de aplicar.'
  pt: 'Não ponha calcário nem cinza. Em solo muito ácido, o excesso de manganês dá pontos parecidos: analise antes de aplicar.'
  hi: 'चूना या राख न डालें। बहुत अम्लीय मिट्टी में मैंगनीज़ की अधिकता से भी ऐसी बिंदियाँ बनती हैं, इसलिए पहले जाँच कराएँ।'
confirm:
  en: "Have the young leaves and the soil's pH tested."
  es: 'Mande analizar las hojas jóvenes y el pH del suelo.'
  pt: 'Mande analisar as folhas novas e o pH do solo.'
  hi: 'नई पत्तियों और मिट्टी के pH की जाँच कराएँ।'
lookAgain:
  en: 'Check the newest leaves in 7 to 10 days.'
  es: 'Revise las hojas más nuevas en 7 a 10 días.'
  pt: 'Confira as folhas mais novas em 7 a 10 dias.'
  hi: '7 से 10 दिन बाद सबसे नई पत्तियाँ देखें।'
otherwise:
  en: 'Mottling and dark streaks on single plants point to a virus.'
  es: 'El moteado y las rayas oscuras en plantas sueltas apuntan a un virus.'
  pt: 'Mosaico e riscas escuras em plantas isoladas indicam vírus.'
  hi: 'इक्का-दुक्का पौधों पर चितकबरापन और काली धारियाँ वायरस का इशारा हैं।'
situations:
  - id: widespread
    stages: [vegetative, tuber_initiation, bulking]
    given: [most_of_crop]
    urgency: MEDIUM
  - id: late
    stages: [maturation, harvested]
    urgency: MONITOR
    action:
      en: "Don't feed this late; check the soil's pH before the next crop."
      es: 'No abone tan tarde; revise el pH del suelo antes del próximo cultivo.'
      pt: 'Não adube tão tarde; confira o pH do solo antes da próxima safra.'
      hi: 'अब खाद न दें; अगली फसल से पहले मिट्टी का pH जँचवाएँ।'
  - id: any
    urgency: MONITOR
answers:
  recovery: after_feeding
  yield: small_loss
  spread: not_catching
  spraying: feed_after_test
  organic: compost_and_test
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: soil_test
sources:
  - 'https://stollersouthafrica.co.za/potato/'
