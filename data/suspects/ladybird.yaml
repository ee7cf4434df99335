category: null
prevalence: occasional
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [ladybirds, insects]
  usually: [looks_healthy]
  sometimes: [soft_colonies, orange_eggs, sticky, scattered]
  rarely: [holes, spreading, other_plants_hurt, wilting, leaf_spots]
lookAlikes: [colorado_beetle, aphids, other_insect]
name:
  en: 'Ladybirds'
  es: 'Mariquitas'
  pt: 'Joaninhas'
  hi: 'लेडीबर्ड (मित्र कीट)'
aliases:
  en: ['ladybird', 'ladybug', 'lady beetle']
  es: ['mariquita', 'catarina', 'chinita', 'vaquita de san antonio']
  pt: ['joaninha']
  hi: ['लेडीबर्ड', 'सोनपंखी', 'sonpankhi']
symptoms:
  en: 'Shiny spotted beetles, or their slim, quick, grey and orange larvae, are on the leaves. They eat aphids and help your crop.'
  es: 'Hay escarabajos brillantes con puntos, o sus larvas delgadas y rápidas, grises con naranja. Comen pulgones y ayudan al cultivo.'
  pt: 'Há besourinhos brilhantes de pintas, ou suas larvas finas e ligeiras, cinza com laranja. Comem pulgões e ajudam a lavoura.'
  hi: 'पत्तियों पर चमकीले बिंदीदार भृंग या उनके पतले, फुर्तीले, स्लेटी-नारंगी लार्वा हैं। ये माहू खाकर फसल की मदद करते हैं।'
tell:
  en: 'quick, slim larvae or shiny spotted beetles on leaves that are not chewed'
  es: 'larvas delgadas y rápidas o escarabajos brillantes con puntos, en hojas sin morder'
  pt: 'larvas finas e ligeiras ou besourinhos brilhantes de pintas, em folhas não comidas'
  hi: 'बिना कुतरी पत्तियों पर फुर्तीले, पतले लार्वा या चमकीले बिंदीदार भृंग'
action:
  en: 'Leave them be, and look under the leaves for aphids.'
  es: 'Déjelas tranquilas y busque pulgones debajo de las hojas.'
  pt: 'Deixe-as em paz e procure pulgões embaixo das folhas.'
  hi: 'इन्हें रहने दें और पत्तियों के नीचे माहू देखें।'
avoid:
  en: "Don't spray or crush them."
  es: 'No las fumigue ni las aplaste.'
  pt: 'Não pulverize nem esmague.'
  hi: 'इन पर दवा न छिड़कें, न इन्हें मारें।'
confirm:
  en: 'Check that the leaves are whole. Dull, downy beetles with many spots that scrape leaves to lace are a pest, Epilachna.'
  es: 'Compruebe que las hojas estén enteras. Las opacas y velludas, de muchos puntos, que dejan la hoja como encaje son una plaga, Epilachna.'
  pt: 'Confira se as folhas estão inteiras. As foscas e peludas, de muitas pintas, que deixam a folha rendada são uma praga, Epilachna.'
  hi: 'देखें कि पत्तियाँ साबुत हैं। बहुत बिंदियों वाले रोएँदार भृंग, जो पत्ती को जाली बना दें, नुकसान करने वाले हड्डा बीटल हैं।'
lookAgain:
  en: 'Look for aphids or chewed leaves in a week.'
  es: 'Busque pulgones u hojas comidas en una semana.'
  pt: 'Procure pulgões ou folhas comidas em uma semana.'
  hi: 'एक हफ़्ते बाद माहू या कुतरी पत्तियाँ देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: nothing_wrong
  yield: no_loss
  spread: nothing_to_spread
  spraying: not_needed
  organic: same_advice
  eating: usual_checks
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: nothing_to_prevent
sources: []
