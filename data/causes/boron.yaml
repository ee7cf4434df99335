category: nutrient
prevalence: rare
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking]
facts:
  always: [young_leaves]
  usually: [dead_tip, bushy, stiff_leaves, stunted]
  sometimes:
    [
      cupped,
      rolled,
      stubby_roots,
      acid_sandy,
      limed_soil,
      dry_soil,
      dry_spots,
      underfed,
      patches,
      whole_field,
    ]
  rarely: [sudden, old_leaves, insects, other_plants_hurt, new_growth_clean]
lookAlikes: [calcium, herbicide_hormonal, plrv, zebra_chip]
name:
  en: 'Boron deficiency'
  es: 'Falta de boro'
  pt: 'Falta de boro'
  hi: 'बोरॉन की कमी'
aliases:
  en: ['boron', 'boron deficiency']
  es: ['boro', 'falta de boro', 'deficiencia de boro']
  pt: ['boro', 'falta de boro', 'deficiência de boro']
  hi: ['बोरॉन', 'बोरान', 'बोरॉन की कमी', 'boron ki kami']
symptoms:
  en: 'New leaves are small, thick and brittle. The growing tip dies and side shoots take over, so the plant looks short and bushy.'
  es: 'Las hojas nuevas son pequeñas, gruesas y quebradizas. La punta muere y salen brotes laterales, así que la planta queda baja y tupida.'
  pt: 'As folhas novas são pequenas, grossas e quebradiças. O ponteiro morre e saem brotos laterais, deixando a planta baixa e entouceirada.'
  hi: 'नई पत्तियाँ छोटी और मोटी होती हैं, जो चटककर टूटती हैं। कोंपल मर जाती है और बगल की शाखाओं से पौधा झाड़ी जैसा हो जाता है।'
tell:
  en: 'dead tips and brittle leaves on bushy plants, with no twisting'
  es: 'puntas muertas y hojas quebradizas en plantas tupidas, sin retorcimiento'
  pt: 'ponteiros mortos e folhas quebradiças em plantas entouceiradas, sem torção'
  hi: 'झाड़ीनुमा पौधों पर मरी कोंपलें और कड़क पत्तियाँ, बिना ऐंठन के'
action:
  en: 'Get a leaf and soil test before adding any boron. Water dry ground meanwhile, as drought holds boron back.'
  es: 'Haga un análisis foliar y de suelo antes de aplicar boro. Mientras tanto riegue si está seco, pues la sequía frena su absorción.'
  pt: 'Faça análise de folha e de solo antes de aplicar boro. Enquanto isso, irrigue se estiver seco, pois a seca dificulta a absorção.'
  hi: 'बोरॉन डालने से पहले पत्ती और मिट्टी की जाँच कराएँ। तब तक सूखे खेत में पानी दें, सूखे में पौधा इसे नहीं ले पाता।'
avoid:
  en: 'Never apply boron by guesswork: a little too much poisons this crop and the next.'
  es: 'Nunca aplique boro al tanteo: un pequeño exceso intoxica este cultivo y el siguiente.'
  pt: 'Nunca aplique boro no palpite: um pouco a mais intoxica esta lavoura e a seguinte.'
  hi: 'बोरॉन कभी अंदाज़े से न डालें: थोड़ा भी ज़्यादा इस फसल और अगली, दोनों को नुकसान करता है।'
confirm:
  en: 'Only a test of the young leaves can confirm it. Send healthy ones too, for comparison.'
  es: 'Solo un análisis de hojas jóvenes lo confirma. Mande también hojas sanas para comparar.'
  pt: 'Só a análise das folhas novas confirma. Mande também folhas sadias para comparar.'
  hi: 'पुष्टि नई पत्तियों की जाँच से ही होगी। तुलना के लिए स्वस्थ पत्तियाँ भी भेजें।'
lookAgain:
  en: 'Check the side shoots in a week.'
  es: 'Revise los brotes laterales en una semana.'
  pt: 'Confira os brotos laterais em uma semana.'
  hi: 'एक हफ़्ते बाद बगल की शाखाएँ देखें।'
otherwise:
  en: 'Twisted stalks, narrow leaflets or bent weeds nearby point to herbicide.'
  es: 'Los tallos retorcidos, las hojas angostas o las malezas torcidas cerca apuntan a herbicida.'
  pt: 'Talos retorcidos, folhas estreitas ou mato entortado por perto indicam herbicida.'
  hi: 'ऐंठे डंठल, पतली पत्तियाँ या पास के मुड़े खरपतवार खरपतवारनाशी का इशारा हैं।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: after_feeding
  yield: smaller_tubers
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
