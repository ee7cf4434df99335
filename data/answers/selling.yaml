sell_as_usual:
  en: 'This alone should not stop a sale. Grade as usual, and after any spray wait as long as its label says.'
  es: 'Esto solo no debería impedir la venta. Seleccione como siempre y, si fumigó, espere lo que indique la etiqueta.'
  pt: 'Só isso não deve impedir a venda. Classifique como sempre e, se pulverizou, respeite a carência da bula.'
  hi: 'सिर्फ़ इस वजह से बिक्री नहीं रुकनी चाहिए। हमेशा की तरह छँटाई करें, और छिड़काव किया हो तो लेबल पर लिखे दिन तक रुकें।'
lower_grade:
  en: 'Marked tubers fetch less, above all washed. Grade them apart and show the buyer a fair sample.'
  es: 'Las papas marcadas valen menos, sobre todo lavadas. Sepárelas y enseñe al comprador una muestra fiel.'
  pt: 'Batatas marcadas valem menos, principalmente lavadas. Separe-as e mostre ao comprador uma amostra fiel.'
  hi: 'दाग़ी आलू का भाव कम मिलता है, ख़ासकर धुलने पर। इन्हें अलग छाँटें और खरीदार को सही नमूना दिखाएँ।'
cut_a_sample:
  en: 'Faults can hide inside, so cut 20 tubers before you agree a sale. Tell the buyer what you find.'
  es: 'Los defectos pueden estar por dentro; corte 20 papas antes de cerrar la venta. Cuéntele al comprador lo que encuentre.'
  pt: 'Os defeitos podem estar por dentro; corte 20 batatas antes de fechar a venda. Conte ao comprador o que encontrar.'
  hi: 'खराबी अंदर छिपी हो सकती है, इसलिए सौदे से पहले 20 आलू काटकर देखें। जो मिले, खरीदार को बता दें।'
sort_and_sell_soon:
  en: 'Take out every damaged or rotting tuber and sell the sound ones soon. Tell the buyer that the lot may not keep.'
  es: 'Saque toda papa dañada o podrida y venda pronto las sanas. Avise al comprador que el lote puede durar poco.'
  pt: 'Tire toda batata danificada ou podre e venda logo as sadias. Avise o comprador que o lote pode durar pouco.'
  hi: 'हर खराब या सड़ता आलू निकाल दें और अच्छे आलू जल्दी बेचें। खरीदार को बता दें कि यह माल शायद ज़्यादा न टिके।'
hold_for_residue_test:
  en: 'Hold the crop until you have advice or a residue test. With most herbicides, tubers that hold residue may not be sold as food or feed.'
  es: 'Retenga la cosecha hasta tener asesoría o un análisis de residuos. Con casi todos los herbicidas, la papa con residuos no puede venderse para personas ni animales.'
  pt: 'Segure a colheita até ter orientação ou análise de resíduos. Com a maioria dos herbicidas, batata com resíduo não pode ser vendida para consumo nem ração.'
  hi: 'सलाह या अवशेष की जाँच होने तक उपज रोककर रखें। ज़्यादातर खरपतवारनाशियों का अंश होने पर आलू खाने या चारे के लिए नहीं बेचा जा सकता।'
ask_authority:
  en: 'In some regions this limits where potatoes may be sent. Ask your plant-health authority before you move or sell the lot.'
  es: 'En algunas regiones esto limita adónde se puede enviar la papa. Consulte a sanidad vegetal antes de mover o vender el lote.'
  pt: 'Em algumas regiões isso limita para onde a batata pode ir. Consulte a defesa agropecuária antes de transportar ou vender o lote.'
  hi: 'कुछ इलाकों में इसकी वजह से आलू बाहर भेजने पर रोक होती है। माल ले जाने या बेचने से पहले पौध संरक्षण विभाग से पूछें।'
