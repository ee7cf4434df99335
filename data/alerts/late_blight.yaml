title:
  en: 'Late blight risk'
  es: 'Riesgo de tizón tardío'
  pt: 'Risco de requeima'
  hi: 'पछेती झुलसा का ख़तरा'
reason:
  en: '{{days}} humid days ≥{{humidity}}% RH, {{temperature}}'
  es: '{{days}} días húmedos con HR ≥{{humidity}}%, {{temperature}}'
  pt: '{{days}} dias úmidos com UR ≥{{humidity}}%, {{temperature}}'
  hi: '{{days}} दिन {{humidity}}% या ज़्यादा नमी, {{temperature}}'
advice:
  en: 'Protect the crop before the humid spell begins, with a blight fungicide approved where you farm and used as its label says. Do not irrigate in the evening. Check low, shaded corners and cull piles every morning, and photograph any dark, greasy spot.'
  es: 'Proteja el cultivo antes de que empiece la humedad, con un fungicida para tizón autorizado en su zona y según su etiqueta. No riegue al atardecer. Revise cada mañana los rincones bajos y sombríos y los montones de descarte, y fotografíe cualquier mancha oscura y aceitosa.'
  pt: 'Proteja a lavoura antes de o período úmido começar, com um fungicida para requeima registrado na sua região e conforme a bula. Não irrigue no fim da tarde. Examine toda manhã as baixadas, os cantos sombreados e os montes de descarte, e fotografe qualquer mancha escura e encharcada.'
  hi: 'नमी वाले दिन शुरू होने से पहले फसल का बचाव कीजिए: अपने इलाके में मंज़ूर झुलसा की फफूँदनाशक दवा लेबल के अनुसार छिड़किए। शाम को सिंचाई न करें। हर सुबह खेत के नीचे, छायादार कोने और फेंके हुए आलुओं के ढेर देखिए, और कोई काला, गीला-सा धब्बा दिखे तो फ़ोटो लीजिए।'
