category: pest
prevalence: occasional
regulated: true
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [winding_mines]
  usually: [tiny_flies, insects, old_leaves]
  sometimes:
    [
      own_spray,
      scorched,
      leaf_spots,
      hot_weather,
      spreading,
      other_plants_hurt,
      neighbours_too,
      field_edge,
    ]
  rarely: [white_mould, twisted, strips, sudden, covered_spared]
lookAlikes: [tuber_moth, early_blight, flea_beetle]
name:
  en: 'Leafminer'
  es: 'Mosca minadora'
  pt: 'Mosca-minadora'
  hi: 'पत्ती सुरंगक (लीफ माइनर)'
aliases:
  en: ['leafminer', 'leaf miner', 'leafminer fly', 'liriomyza']
  es: ['mosca minadora', 'minador', 'minador de la hoja', 'liriomyza']
  pt: ['mosca-minadora', 'mosca minadora', 'larva-minadora', 'minadora', 'bicho-mineiro']
  hi: ['पत्ती सुरंगक', 'लीफ माइनर', 'सुरंगी कीट', 'पर्ण सुरंगक', 'patti surangak', 'surangi keet']
symptoms:
  en: 'Pale winding trails run inside the leaves, among tiny pinpricks. It starts low on the plant, and heavily mined leaves dry out.'
  es: 'Hay caminitos claros y sinuosos dentro de las hojas, entre picaduras diminutas. Empieza por abajo, y las hojas muy minadas se secan.'
  pt: 'Há trilhas claras e sinuosas dentro das folhas, entre picadas miúdas. Começa por baixo, e as folhas muito minadas secam.'
  hi: 'पत्तियों के अंदर सफ़ेद टेढ़ी-मेढ़ी लकीरें और सुई जैसे बारीक निशान होते हैं। यह नीचे से शुरू होता है, और ज़्यादा सुरंगों वाली पत्तियाँ सूख जाती हैं।'
tell:
  en: 'thin, pale, winding trails inside the leaf'
  es: 'caminitos finos, claros y sinuosos dentro de la hoja'
  pt: 'trilhas finas, claras e sinuosas dentro da folha'
  hi: 'पत्ती के अंदर पतली, सफ़ेद, टेढ़ी-मेढ़ी लकीरें'
action:
  en: 'Hang yellow sticky traps, and note how high the trails reach. In a small plot, pick off the worst leaves.'
  es: 'Ponga trampas amarillas pegajosas y anote hasta dónde suben las minas. En parcelas chicas, quite las hojas más dañadas.'
  pt: 'Ponha armadilhas adesivas amarelas e anote até onde sobem as minas. Em canteiros, tire as folhas mais atacadas.'
  hi: 'पीले चिपचिपे ट्रैप लगाएँ और देखें कि लकीरें कितने ऊपर तक हैं। छोटी क्यारी में सबसे खराब पत्तियाँ तोड़ दें।'
avoid:
  en: 'Do not use kill-all insecticides. They kill the tiny wasps that keep this fly down.'
  es: 'No use insecticidas que maten todo. Acaban con las avispitas que controlan esta mosca.'
  pt: 'Não use inseticidas que matam tudo. Eles acabam com as vespinhas que controlam essa mosca.'
  hi: 'सब कीड़े मारने वाली दवा न डालें। उससे वे नन्ही ततैयाँ मर जाती हैं जो इस मक्खी को काबू में रखती हैं।'
confirm:
  en: 'Hold a leaf to the light and look for a tiny legless maggot at the end of a trail.'
  es: 'Mire una hoja a contraluz y busque una larvita sin patas al final de un caminito.'
  pt: 'Olhe uma folha contra a luz e procure uma larvinha sem pernas no fim da trilha.'
  hi: 'पत्ती को रोशनी में देखें; लकीर के सिरे पर बिना पैर की नन्ही इल्ली मिलेगी।'
lookAgain:
  en: 'Check the traps and the middle leaves in five days.'
  es: 'Revise las trampas y las hojas del medio en cinco días.'
  pt: 'Olhe as armadilhas e as folhas do meio em cinco dias.'
  hi: 'पाँच दिन बाद ट्रैप और बीच की पत्तियाँ देखें।'
situations:
  - id: heavy
    stages: [vegetative, tuber_initiation, bulking]
    given: [most_of_crop]
    urgency: MEDIUM
    action:
      en: 'Hang yellow traps, and ask an adviser this week about a selective treatment. Keep the crop watered, to hold its upper leaves.'
      es: 'Ponga trampas amarillas y consulte esta semana por un tratamiento selectivo. Mantenga el riego para conservar las hojas de arriba.'
      pt: 'Ponha armadilhas amarelas e consulte nesta semana sobre um tratamento seletivo. Mantenha a irrigação para segurar as folhas de cima.'
      hi: 'पीले ट्रैप लगाएँ और इसी हफ़्ते सलाहकार से मित्र कीट बचाने वाला उपचार पूछें। ऊपर की पत्तियाँ बचाने के लिए सिंचाई ठीक रखें।'
  - id: usual
    urgency: MONITOR
answers:
  recovery:
    en: 'Mined leaves stay marked, but a crop whose upper leaves stay clean does well.'
    es: 'Las hojas minadas quedan así, pero si las de arriba siguen limpias el cultivo va bien.'
    pt: 'As folhas minadas ficam assim, mas se as de cima seguem limpas a lavoura vai bem.'
    hi: 'सुरंग वाली पत्तियाँ वैसी ही रहेंगी, पर ऊपर की पत्तियाँ साफ़ रहें तो फसल अच्छी चलती है।'
  yield: depends_on_leaf_loss
  spread: pest_moves
  spraying:
    en: 'Spray only if live mines are climbing into the upper half of the plants. Most sprays miss the maggots and kill their enemies, so ask for a selective, registered one.'
    es: 'Fumigue solo si las minas vivas suben a la mitad superior de la planta. Casi todos los productos no llegan a la larva y matan a sus enemigos; pida uno selectivo y registrado.'
    pt: 'Pulverize só se as minas vivas subirem para a metade de cima da planta. A maioria dos produtos não atinge a larva e mata seus inimigos; peça um seletivo e registrado.'
    hi: 'छिड़काव तभी करें जब ताज़ी सुरंगें पौधे के ऊपरी आधे हिस्से में पहुँचें। ज़्यादातर दवाएँ इल्ली तक नहीं पहुँचतीं और मित्र कीट मारती हैं, इसलिए इसी कीट के लिए मंज़ूर दवा पूछें।'
  organic: pick_and_predators
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention:
    en: 'Skip needless early insecticides, set yellow traps from emergence, and clear old crop remains.'
    es: 'Evite insecticidas tempranos innecesarios, ponga trampas amarillas desde que nace el cultivo y retire los rastrojos.'
    pt: 'Evite inseticidas desnecessários no começo, use armadilhas amarelas desde a emergência e retire os restos de cultura.'
    hi: 'शुरू में बेवजह कीटनाशक न डालें, जमाव से ही पीले ट्रैप लगाएँ और पुरानी फसल के अवशेष हटाएँ।'
sources: []
