category: nutrient
prevalence: rare
parts: [foliage, tuber]
stages: [vegetative, tuber_initiation, bulking, maturation, harvested]
facts:
  usually: [dead_tip, young_leaves, acid_sandy, rust_flecks]
  sometimes:
    [
      cupped,
      rolled,
      edge_scorch,
      scorched,
      stunted,
      yellowing,
      hollow_centre,
      dry_soil,
      dry_spots,
      underfed,
      whole_field,
      patches,
      recurs,
    ]
  rarely: [sudden, old_leaves, insects, other_plants_hurt, limed_soil, soft_wet]
lookAlikes: [boron, heat_stress, herbicide_hormonal, hollow_heart, tswv]
name:
  en: 'Calcium deficiency'
  es: 'Falta de calcio'
  pt: 'Falta de cálcio'
  hi: 'कैल्शियम की कमी'
aliases:
  en: ['calcium', 'calcium deficiency']
  es: ['calcio', 'falta de calcio', 'deficiencia de calcio']
  pt: ['cálcio', 'falta de cálcio', 'deficiência de cálcio']
  hi: ['कैल्शियम', 'कैल्शियम की कमी', 'calcium ki kami']
symptoms:
  en: 'The youngest leaves stay small and cupped, with brown edges. Shoot tips hook over and may die.'
  es: 'Las hojas más nuevas quedan pequeñas y acucharadas, con bordes cafés. Las puntas se doblan en gancho y pueden morir.'
  pt: 'As folhas mais novas ficam pequenas e em concha, com bordas marrons. Os ponteiros se curvam e podem morrer.'
  hi: 'सबसे नई पत्तियाँ छोटी और मुड़ी रहती हैं, किनारे भूरे हो जाते हैं। कोंपलें झुककर मर सकती हैं।'
tell:
  en: 'hooked, dying tips or brown flecks in the flesh, on acid or sandy soil'
  es: 'puntas en gancho que mueren o pecas en la pulpa, en suelo ácido o arenoso'
  pt: 'ponteiros curvados morrendo ou pintas na polpa, em solo ácido ou arenoso'
  hi: 'अम्लीय या रेतीली मिट्टी में झुककर मरती कोंपलें या गूदे में भूरी चित्तियाँ'
action:
  en: "Keep the ridge evenly moist, since calcium moves only with water. Test the soil's calcium and pH before adding any."
  es: 'Mantenga el surco con humedad pareja, pues el calcio solo se mueve con agua. Analice el calcio y el pH del suelo antes de aplicar.'
  pt: 'Mantenha a leira com umidade uniforme, pois o cálcio só se move com água. Analise o cálcio e o pH do solo antes de aplicar.'
  hi: 'मेड़ में नमी एक-सी रखें, क्योंकि कैल्शियम पानी के साथ ही पहुँचता है। डालने से पहले मिट्टी में कैल्शियम और pH जँचवाएँ।'
avoid:
  en: "Don't count on leaf sprays: they do not reach the tubers. Liming just before potatoes brings on scab."
  es: 'No confíe en los foliares: no llegan a las papas. Encalar justo antes de la papa favorece la sarna.'
  pt: 'Não conte com adubo foliar: ele não chega às batatas. Calagem logo antes da batata favorece a sarna.'
  hi: 'पत्तों पर छिड़काव के भरोसे न रहें: वह आलू तक नहीं पहुँचता। बुवाई से ठीक पहले चूना डालने से स्कैब बढ़ता है।'
confirm:
  en: 'Have the soil and the youngest leaves tested, and cut a few tubers to look for brown flecks.'
  es: 'Mande analizar el suelo y las hojas más nuevas, y corte unas papas para buscar pecas cafés.'
  pt: 'Mande analisar o solo e as folhas mais novas, e corte algumas batatas para procurar pintas marrons.'
  hi: 'मिट्टी और सबसे नई पत्तियों की जाँच कराएँ, और कुछ आलू काटकर भूरी चित्तियाँ देखें।'
lookAgain:
  en: 'Check the new tips after a week of even watering.'
  es: 'Revise las puntas nuevas tras una semana de riego parejo.'
  pt: 'Confira os ponteiros novos após uma semana de irrigação regular.'
  hi: 'एक हफ़्ते बराबर पानी देने के बाद नई कोंपलें देखें।'
otherwise:
  en: 'Twisted stalks or strap-like leaves point to herbicide. Flecked flesh after hot weeks is more often from heat.'
  es: 'Los tallos retorcidos o las hojas como cintas apuntan a herbicida. Las pecas en la pulpa tras semanas de calor suelen deberse al calor.'
  pt: 'Talos retorcidos ou folhas em fita indicam herbicida. Pintas na polpa após semanas quentes costumam vir do calor.'
  hi: 'ऐंठे डंठल या फ़ीते जैसी पत्तियाँ खरपतवारनाशी का इशारा हैं। गर्म हफ़्तों के बाद गूदे की चित्तियाँ अक्सर गर्मी से होती हैं।'
situations:
  - id: tuber
    part: tuber
    urgency: MONITOR
    symptoms:
      en: 'The tubers look normal outside, but the flesh has brown flecks or a brown or hollow centre.'
      es: 'Las papas se ven normales por fuera, pero la pulpa tiene pecas cafés o el centro café o hueco.'
      pt: 'As batatas parecem normais por fora, mas a polpa tem pintas marrons ou o centro marrom ou oco.'
      hi: 'आलू बाहर से ठीक दिखते हैं, पर गूदे में भूरी चित्तियाँ होती हैं या बीच का हिस्सा भूरा या खोखला होता है।'
    action:
      en: 'Cut 20 tubers from different places to see how many are marked. Water evenly if the crop is still growing, and test the soil before the next one.'
      es: 'Corte 20 papas de distintos puntos para ver cuántas están manchadas. Riegue parejo si el cultivo sigue creciendo, y analice el suelo antes del próximo.'
      pt: 'Corte 20 batatas de pontos diferentes para ver quantas estão manchadas. Irrigue por igual se a lavoura ainda cresce, e analise o solo antes da próxima.'
      hi: 'अलग-अलग जगह से 20 आलू काटकर देखें कि कितनों में दाग हैं। फसल खड़ी हो तो बराबर पानी दें, और अगली फसल से पहले मिट्टी जँचवाएँ।'
    lookAgain:
      en: 'Cut another sample before you sell or store the lot.'
      es: 'Corte otra muestra antes de vender o almacenar el lote.'
      pt: 'Corte outra amostra antes de vender ou armazenar o lote.'
      hi: 'बेचने या भंडारण से पहले कुछ और आलू काटकर देखें।'
    recovery:
      en: 'Flecks do not go away, but they are not a rot and do not pass to other tubers.'
      es: 'Las pecas no desaparecen, pero no son pudrición ni pasan a otras papas.'
      pt: 'As pintas não somem, mas não são podridão nem passam para outras batatas.'
      hi: 'चित्तियाँ मिटती नहीं, पर यह सड़न नहीं है और दूसरे आलुओं में नहीं फैलती।'
  - id: foliage
    urgency: MONITOR
answers:
  recovery: new_growth_recovers
  yield: quality_not_weight
  spread: not_catching
  spraying:
    en: 'Pesticides do nothing for this, and calcium sprayed on leaves does not reach the tubers. It has to be in moist soil around them.'
    es: 'Los plaguicidas no sirven para esto, y el calcio foliar no llega a las papas. Tiene que estar en la tierra húmeda que las rodea.'
    pt: 'Defensivos não resolvem, e o cálcio foliar não chega às batatas. Ele precisa estar na terra úmida em volta delas.'
    hi: 'इसमें दवा काम नहीं करती, और पत्तों पर छिड़का कैल्शियम आलू तक नहीं पहुँचता। वह आलू के आसपास की नम मिट्टी में होना चाहिए।'
  organic: compost_and_test
  eating: trim_blemish
  selling: cut_a_sample
  seed: weak_seed
  storing: use_first
  prevention: even_water
sources:
  - 'https://www.taylorfrancis.com/books/e/9781786761316/chapters/10.1201/9781351114523-8'
