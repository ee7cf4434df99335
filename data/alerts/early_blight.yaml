title:
  en: 'Early blight risk'
  es: 'Riesgo de tizón temprano'
  pt: 'Risco de pinta-preta'
  hi: 'अगेती झुलसा का ख़तरा'
reason:
  en: '{{days}} humid days ≥{{humidity}}% RH, highs of {{temperature}}'
  es: '{{days}} días húmedos con HR ≥{{humidity}}% y máximas de {{temperature}}'
  pt: '{{days}} dias úmidos com UR ≥{{humidity}}% e máximas de {{temperature}}'
  hi: '{{days}} दिन {{humidity}}% या ज़्यादा नमी, दिन का तापमान {{temperature}}'
advice:
  en: 'Check the oldest leaves twice this week for brown spots with rings, and photograph any that you find. Keep the crop fed and evenly watered, and irrigate early so that the leaves dry by night.'
  es: 'Revise dos veces esta semana las hojas más viejas en busca de manchas pardas con anillos, y fotografíe las que encuentre. Mantenga el cultivo nutrido y con riego parejo, y riegue temprano para que las hojas se sequen antes de la noche.'
  pt: 'Examine as folhas mais velhas duas vezes nesta semana, à procura de manchas marrons com anéis, e fotografe as que encontrar. Mantenha a lavoura nutrida e com água regular, e irrigue cedo para que as folhas sequem antes da noite.'
  hi: 'इस हफ़्ते दो बार सबसे पुराने पत्तों पर छल्लेदार भूरे धब्बे देखिए, और मिलें तो फ़ोटो लीजिए। फसल को खाद और पानी बराबर देते रहिए, और सिंचाई सुबह कीजिए ताकि रात तक पत्ते सूख जाएँ।'
