no_spray_helps:
  en: 'No spray puts this right, so save your money. If you already spray against late blight, keep to that plan.'
  es: 'Ninguna fumigación arregla esto; ahorre ese dinero. Si ya aplica contra el tizón tardío, siga con ese plan.'
  pt: 'Nenhuma pulverização resolve isso; guarde o dinheiro. Se você já pulveriza contra a requeima, mantenha o programa.'
  hi: 'कोई छिड़काव इसे ठीक नहीं करता, इसलिए पैसा बचाएँ। पछेती झुलसा का छिड़काव चल रहा हो तो उसे जारी रखें।'
not_needed:
  en: 'This needs no spray. If you already spray against late blight, keep to that plan.'
  es: 'Esto no necesita fumigación. Si ya aplica contra el tizón tardío, siga con ese plan.'
  pt: 'Isso não pede pulverização. Se você já pulveriza contra a requeima, mantenha o programa.'
  hi: 'इसके लिए छिड़काव की ज़रूरत नहीं है। पछेती झुलसा का छिड़काव चल रहा हो तो उसे जारी रखें।'
not_on_tubers:
  en: 'No spray repairs a tuber. Never put field pesticides on potatoes meant for food or feed.'
  es: 'Ningún producto repara una papa. Nunca eche plaguicidas de campo a papas para comer o para los animales.'
  pt: 'Nenhum produto conserta a batata. Nunca use agrotóxico de lavoura em batatas para consumo ou para os animais.'
  hi: 'कोई दवा खराब आलू को ठीक नहीं करती। खाने या चारे के आलू पर खेत वाली दवा कभी न डालें।'
fungicide_protects:
  en: 'A fungicide protects sound tissue; it does not heal what is hit. Ask a local adviser if it would pay, and follow the label of one registered for potato.'
  es: 'Un fungicida protege lo sano; no cura lo dañado. Pregunte a un técnico si vale la pena y siga la etiqueta de uno registrado para papa.'
  pt: 'O fungicida protege o que está sadio; não cura o que foi atingido. Pergunte a um agrônomo se compensa e siga a bula de um registrado para batata.'
  hi: 'फफूंदनाशक स्वस्थ हिस्से को बचाता है, खराब को ठीक नहीं करता। कृषि सलाहकार से पूछें कि फ़ायदा होगा या नहीं, और आलू के लिए मंज़ूर दवा का लेबल मानें।'
count_first:
  en: 'Count the pests first, and spray only if numbers and damage are rising. Use a product registered for this pest on potato, follow its label and spare the bees.'
  es: 'Primero cuente la plaga, y aplique solo si aumenta junto con el daño. Use un producto registrado para esa plaga en papa, siga la etiqueta y cuide las abejas.'
  pt: 'Primeiro conte a praga, e pulverize só se ela e o dano estiverem aumentando. Use produto registrado para essa praga na batata, siga a bula e poupe as abelhas.'
  hi: 'पहले कीड़े गिनें, और छिड़काव तभी करें जब गिनती और नुकसान बढ़ रहे हों। आलू में इस कीट के लिए मंज़ूर दवा लें, लेबल मानें और मधुमक्खियों को बचाएँ।'
feed_after_test:
  en: 'Pesticides do nothing for this. A leaf feed may help if a test shows the shortage; follow the label, as a strong mix burns leaves.'
  es: 'Los plaguicidas no sirven para esto. Un abono foliar puede ayudar si un análisis muestra la falta; siga la etiqueta, porque muy cargado quema las hojas.'
  pt: 'Agrotóxico não resolve isso. Adubo foliar pode ajudar se a análise mostrar a falta; siga o rótulo, pois calda forte queima as folhas.'
  hi: 'कीटनाशक या फफूंदनाशक से कुछ नहीं होगा। जाँच में कमी निकले तो पत्तियों पर खाद का छिड़काव मदद कर सकता है; लेबल मानें, तेज़ घोल पत्तियाँ जला देता है।'
