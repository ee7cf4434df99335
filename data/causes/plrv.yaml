category: disease
prevalence: occasional
parts: [foliage, tuber]
stages: [vegetative, tuber_initiation, bulking, harvested]
facts:
  always: [rolled]
  usually: [stiff_leaves, scattered, stunted, saved_seed, net_flesh]
  sometimes:
    [
      yellowing,
      purple,
      cupped,
      old_leaves,
      young_leaves,
      since_emergence,
      follows_seed_lot,
      soft_colonies,
    ]
  rarely:
    [
      sudden,
      new_growth_clean,
      other_plants_hurt,
      recovers_overnight,
      wilting,
      strips,
      follows_ground,
      covered_spared,
      stem_cankers,
      soft_wet,
      looks_healthy,
    ]
lookAlikes: [heat_stress, rhizoctonia, zebra_chip, herbicide_hormonal, herbicide_carryover, pvy]
name:
  en: 'Potato leafroll virus'
  es: 'Virus del enrollamiento de la hoja'
  pt: 'Vírus do enrolamento da folha'
  hi: 'पत्ती मोड़क वायरस (लीफ रोल)'
aliases:
  en: ['potato leafroll virus', 'plrv', 'leafroll', 'leaf roll virus', 'net necrosis']
  es: ['virus del enrollamiento', 'plrv', 'enrollamiento viral', 'virus del enrollado']
  pt: ['vírus do enrolamento', 'plrv', 'enrolamento viral']
  hi: ['पत्ती मोड़क वायरस', 'पत्ती मोड़क रोग', 'लीफ रोल', 'पर्ण वेल्लन', 'patti modak rog']
symptoms:
  en: 'Leaves roll upward and turn stiff, pale and leathery, on scattered, upright, stunted plants. From infected seed it starts low; from aphids, at the top.'
  es: 'Las hojas se enrollan hacia arriba y quedan tiesas, pálidas y correosas, en plantas sueltas, erguidas y enanas. Si viene de la semilla empieza abajo; si es por pulgones, arriba.'
  pt: 'As folhas enrolam para cima e ficam duras, pálidas e coriáceas, em plantas isoladas, eretas e pequenas. Se vem da semente, começa embaixo; se de pulgões, em cima.'
  hi: 'इक्का-दुक्का सीधे, बौने पौधों की पत्तियाँ ऊपर लिपटकर कड़ी, फीकी और चमड़े जैसी हो जाती हैं। बीज से आया रोग नीचे से शुरू होता है, माहू से आया ऊपर से।'
tell:
  en: 'stiff rolled leaves that rattle when shaken, on scattered plants'
  es: 'hojas enrolladas y tiesas que suenan al sacudirlas, en plantas sueltas'
  pt: 'folhas enroladas e duras que fazem barulho ao sacudir, em plantas isoladas'
  hi: 'इक्का-दुक्का पौधों पर कड़ी, लिपटी पत्तियाँ जो हिलाने पर खड़खड़ाएँ'
action:
  en: 'Pull affected plants with their tubers, and check the rest for aphids. Bag them where they stand, so that no aphids are shaken off.'
  es: 'Arranque las plantas afectadas con sus papas y busque pulgones en las demás. Embólselas ahí mismo, para no regar los pulgones.'
  pt: 'Arranque as plantas atingidas com as batatas e procure pulgões nas outras. Ensaque ali mesmo, para não espalhar os pulgões.'
  hi: 'प्रभावित पौधे कंदों समेत उखाड़ें और बाकी में माहू देखें। पौधों को वहीं बोरी में भरें, ताकि माहू न झड़ें।'
avoid:
  en: 'Do not keep seed from this crop. Extra water, feed or fungicide will not unroll the leaves.'
  es: 'No guarde semilla de este cultivo. Más agua, abono o fungicida no desenrollan las hojas.'
  pt: 'Não guarde semente desta lavoura. Mais água, adubo ou fungicida não desenrolam as folhas.'
  hi: 'इस फसल से बीज न रखें। ज़्यादा पानी, खाद या फफूंदनाशक से पत्तियाँ सीधी नहीं होंगी।'
confirm:
  en: 'Shake the plant on a cool morning: the leaves are still rolled, and rattle like paper. A laboratory test can confirm it.'
  es: 'Sacuda la planta en una mañana fresca: las hojas siguen enrolladas y suenan como papel. Un laboratorio puede confirmarlo.'
  pt: 'Sacuda a planta numa manhã fresca: as folhas seguem enroladas e fazem barulho de papel. Um laboratório pode confirmar.'
  hi: 'ठंडी सुबह पौधा हिलाएँ: पत्तियाँ तब भी लिपटी रहती हैं और कागज़ की तरह खड़खड़ाती हैं। प्रयोगशाला की जाँच से पक्का होता है।'
lookAgain:
  en: 'Check every week for aphids and newly rolled tops.'
  es: 'Revise cada semana si hay pulgones y nuevas puntas enrolladas.'
  pt: 'Veja toda semana se há pulgões e novos ponteiros enrolados.'
  hi: 'हर हफ़्ते माहू और नई लिपटी पत्तियाँ देखें।'
situations:
  - id: seed_tubers
    part: tuber
    given: [seed_crop]
    urgency: URGENT
    symptoms: &tuberSymptoms
      en: 'A fine brown net runs through firm flesh from the stem end, with nothing on the skin.'
      es: 'Una red fina y parda recorre la pulpa firme desde el ombligo, sin nada en la piel.'
      pt: 'Uma rede fina e marrom corre pela polpa firme a partir do umbigo, sem nada na casca.'
      hi: 'डंठल वाले सिरे से सख़्त गूदे में बारीक भूरी जाली फैलती है, छिलके पर कुछ नहीं दिखता।'
    action: &tuberAction
      en: 'Hold this lot back from planting, and cut 20 tubers to judge it. Sell an affected lot early, as the netting grows in store.'
      es: 'No siembre este lote, y corte 20 papas para evaluarlo. Venda pronto un lote afectado, porque la red aumenta en bodega.'
      pt: 'Não plante este lote, e corte 20 batatas para avaliar. Venda logo o lote atingido, pois a rede aumenta no armazém.'
      hi: 'यह माल न बोएँ, और 20 आलू काटकर परखें। प्रभावित माल जल्दी बेचें, क्योंकि भंडार में जाली बढ़ती है।'
    confirm: &tuberConfirm
      en: 'Only a laboratory can tell, since chilling and zebra chip leave similar marks.'
      es: 'Solo un laboratorio puede saberlo, pues el frío y la papa rayada dejan marcas parecidas.'
      pt: 'Só um laboratório pode dizer, pois o frio e a zebra chip deixam marcas parecidas.'
      hi: 'पक्का पता प्रयोगशाला से ही चलेगा, क्योंकि ठंड और ज़ेबरा चिप रोग से भी ऐसे निशान बनते हैं।'
    lookAgain: &tuberLookAgain
      en: 'Cut another sample every month in store.'
      es: 'Corte otra muestra cada mes en bodega.'
      pt: 'Corte outra amostra todo mês no armazém.'
      hi: 'भंडार में हर महीने कुछ आलू काटकर देखें।'
  - id: tubers
    part: tuber
    urgency: MEDIUM
    symptoms: *tuberSymptoms
    action: *tuberAction
    confirm: *tuberConfirm
    lookAgain: *tuberLookAgain
  - id: seed_crop
    given: [seed_crop]
    urgency: URGENT
    action:
      en: 'Check for aphids today, then pull and bag every affected plant and tuber. Tell your certifier, and ask about aphid control and ending the tops early.'
      es: 'Busque pulgones hoy; luego arranque y embolse toda planta afectada con sus papas. Avise al inspector y consulte por el control de pulgones y por cortar antes el follaje.'
      pt: 'Procure pulgões hoje; depois arranque e ensaque toda planta atingida com as batatas. Avise a certificadora e pergunte sobre controle de pulgões e dessecação antecipada.'
      hi: 'आज माहू जाँचें, फिर हर प्रभावित पौधा कंदों समेत उखाड़कर बोरी में भरें। प्रमाणन संस्था को बताएँ, और माहू की रोकथाम व बेल जल्दी काटने के बारे में पूछें।'
  - id: usual
    urgency: MEDIUM
answers:
  recovery:
    en: 'No. The plant and its tubers keep the virus, so protect the sound plants around it.'
    es: 'No. La planta y sus papas conservan el virus; proteja las plantas sanas de alrededor.'
    pt: 'Não. A planta e suas batatas ficam com o vírus; proteja as plantas sadias em volta.'
    hi: 'नहीं। पौधे और उसके कंदों में वायरस बना रहता है, इसलिए आसपास के स्वस्थ पौधे बचाएँ।'
  yield: per_plant
  spread: insects_and_seed
  spraying:
    en: 'No spray cures it, but controlling aphid colonies does slow its spread. If you find them, ask an adviser about a registered product that spares their enemies.'
    es: 'Ningún producto lo cura, pero controlar las colonias de pulgones sí frena el contagio. Si las encuentra, consulte por un producto registrado que respete a sus enemigos naturales.'
    pt: 'Nenhum produto cura, mas controlar as colônias de pulgões freia o contágio. Se encontrar, consulte sobre um produto registrado que poupe os inimigos naturais.'
    hi: 'कोई दवा इसे ठीक नहीं करती, पर माहू के झुंड रोकने से फैलाव धीमा होता है। माहू मिलें तो सलाहकार से ऐसी मंज़ूर दवा पूछें जो मित्र कीटों को बचाए।'
  organic: hygiene_and_rotation
  eating: trim_blemish
  selling: cut_a_sample
  seed: carried_in_seed
  storing: use_first
  prevention:
    en: 'Plant certified seed, clear self-sown potatoes, and watch for aphids from emergence, on stored sprouts too.'
    es: 'Siembre semilla certificada, elimine papas voluntarias y vigile los pulgones desde que nace el cultivo, y en los brotes de la semilla guardada.'
    pt: 'Plante semente certificada, elimine batatas voluntárias e vigie os pulgões desde a emergência, e nos brotos da semente guardada.'
    hi: 'प्रमाणित बीज बोएँ, अपने आप उगे आलू हटाएँ, और जमाव के समय से माहू पर नज़र रखें, रखे बीज के अंकुरों पर भी।'
sources:
  - https://cropwatch.unl.edu/potato/leaf_roll
  - https://www.jamiesonbrothers.com/leaf-roll-potato-virus
