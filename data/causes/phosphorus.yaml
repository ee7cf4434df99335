category: nutrient
prevalence: occasional
parts: [foliage]
stages: [sprouting, vegetative, tuber_initiation]
facts:
  always: [stunted]
  usually: [purple, old_leaves, since_emergence, whole_field]
  sometimes:
    [
      underfed,
      cold_wet_soil,
      cold_spell,
      acid_sandy,
      limed_soil,
      rolled,
      cupped,
      edge_scorch,
      scorched,
      patches,
      compacted,
    ]
  rarely: [sudden, insects, scattered, wilting]
lookAlikes: [frost, plrv, zebra_chip, compaction, herbicide_carryover]
name:
  en: 'Phosphorus deficiency'
  es: 'Falta de fósforo'
  pt: 'Falta de fósforo'
  hi: 'फॉस्फोरस की कमी'
aliases:
  en: ['phosphorus', 'phosphorus deficiency', 'phosphate deficiency']
  es: ['fósforo', 'falta de fósforo', 'deficiencia de fósforo']
  pt: ['fósforo', 'falta de fósforo', 'deficiência de fósforo']
  hi: ['फॉस्फोरस', 'फास्फोरस', 'फॉस्फोरस की कमी', 'phosphorus ki kami', 'dap ki kami']
symptoms:
  en: 'Plants are stunted and stiffly upright. The leaves are small and dull dark green, sometimes purple underneath.'
  es: 'Las plantas quedan bajas y muy erguidas. Las hojas son pequeñas, de un verde oscuro y opaco, a veces moradas por debajo.'
  pt: 'As plantas ficam baixas e muito eretas. As folhas são pequenas, verde-escuras e sem brilho, às vezes roxas por baixo.'
  hi: 'पौधे छोटे और सीधे तने हुए रहते हैं। पत्तियाँ छोटी, बिना चमक की गहरी हरी और कभी नीचे से बैंगनी होती हैं।'
tell:
  en: 'small, dull, dark or purplish plants across a whole area, from early on'
  es: 'plantas chicas, opacas, oscuras o moradas en toda una zona, desde temprano'
  pt: 'plantas pequenas, opacas, escuras ou arroxeadas numa área toda, desde cedo'
  hi: 'शुरू से ही पूरे हिस्से में छोटे, गहरे या बैंगनी पौधे'
action:
  en: 'Test the soil for phosphorus and pH. Little can be added usefully now, so place it near the seed at the next planting.'
  es: 'Analice el fósforo y el pH del suelo. Aplicarlo ahora sirve de poco; póngalo cerca de la semilla en la próxima siembra.'
  pt: 'Analise o fósforo e o pH do solo. Aplicar agora adianta pouco; coloque-o perto da semente no próximo plantio.'
  hi: 'मिट्टी में फॉस्फोरस और pH की जाँच कराएँ। अभी डालने से फ़ायदा कम है; अगली बुवाई में इसे बीज के पास डालें।'
avoid:
  en: "Don't scatter phosphate on the surface: it hardly moves down to the roots."
  es: 'No tire fosfato sobre la superficie: casi no baja hasta las raíces.'
  pt: 'Não jogue fosfato na superfície: ele quase não desce até as raízes.'
  hi: 'फॉस्फेट ऊपर से न छिटकें: वह जड़ों तक लगभग नहीं पहुँचता।'
confirm:
  en: 'Have soil and leaves tested from both a poor and a good part.'
  es: 'Mande analizar suelo y hojas de una parte mala y de una buena.'
  pt: 'Mande analisar solo e folhas de uma parte ruim e de uma boa.'
  hi: 'कमज़ोर और अच्छे, दोनों हिस्सों की मिट्टी और पत्तियों की जाँच कराएँ।'
lookAgain:
  en: 'Look again after a week of milder weather.'
  es: 'Revise de nuevo tras una semana de tiempo más templado.'
  pt: 'Olhe de novo depois de uma semana de tempo mais ameno.'
  hi: 'मौसम थोड़ा गर्म होने के एक हफ़्ते बाद फिर देखें।'
otherwise:
  en: 'If the purple fades as the soil warms, it was the cold. Single purple plants with rolled tops suggest an infection.'
  es: 'Si el morado se va al calentarse el suelo, era el frío. Plantas moradas sueltas con puntas enrolladas sugieren una infección.'
  pt: 'Se o roxo some quando o solo esquenta, era o frio. Plantas roxas isoladas com ponteiros enrolados sugerem infecção.'
  hi: 'मिट्टी गर्म होने पर बैंगनी रंग चला जाए, तो वजह ठंड थी। ऊपर से लिपटे इक्का-दुक्का बैंगनी पौधे रोग का इशारा हैं।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery:
    en: 'Plants often pick up as the soil warms and the roots spread. A real shortage is hard to make good before the next crop.'
    es: 'Las plantas suelen mejorar cuando el suelo se calienta y las raíces crecen. Una falta real es difícil de corregir antes del próximo cultivo.'
    pt: 'As plantas costumam melhorar quando o solo esquenta e as raízes crescem. Uma falta real é difícil de corrigir antes da próxima safra.'
    hi: 'मिट्टी गर्म होने और जड़ें फैलने पर पौधे अक्सर सँभल जाते हैं। असली कमी को इसी फसल में पूरा करना मुश्किल है।'
  yield: smaller_tubers
  spread: not_catching
  spraying: feed_after_test
  organic: compost_and_test
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: soil_test
sources: []
