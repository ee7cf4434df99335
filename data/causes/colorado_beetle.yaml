category: pest
prevalence: common
regulated: true
parts: [foliage]
stages: [sprouting, vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [insects, holes]
  usually: [striped_beetles, red_larvae, spreading]
  sometimes:
    [orange_eggs, field_edge, young_leaves, short_rotation, neighbours_too, patches, hot_weather]
  rarely: [white_mould, twisted, strips, hailstorm]
lookAlikes: [ladybird, flea_beetle, other_insect, slugs_grubs]
name:
  en: 'Colorado potato beetle'
  es: 'Escarabajo de la papa'
  pt: 'Besouro-do-colorado'
  hi: 'कोलोराडो आलू भृंग'
aliases:
  en: ['colorado potato beetle', 'colorado beetle', 'potato beetle', 'potato bug', 'leptinotarsa']
  es:
    [
      'escarabajo de la papa',
      'escarabajo de la patata',
      'escarabajo de colorado',
      'dorífora',
      'catarinita de la papa',
    ]
  pt:
    [
      'besouro-do-colorado',
      'besouro do colorado',
      'escaravelho-da-batata',
      'escaravelho da batateira',
    ]
  hi: ['कोलोराडो आलू भृंग', 'कोलोराडो बीटल', 'कोलोराडो भृंग', 'colorado bhring']
symptoms:
  en: 'Yellow beetles with black stripes, and fat red larvae with black side dots, chew the leaves. Orange eggs sit in clusters underneath.'
  es: 'Escarabajos amarillos con rayas negras y larvas rojas y gordas, con puntos negros al costado, se comen las hojas. Debajo hay grupos de huevos anaranjados.'
  pt: 'Besouros amarelos de listras pretas e larvas vermelhas e gordas, com pontos pretos dos lados, comem as folhas. Por baixo há grupos de ovos alaranjados.'
  hi: 'काली धारियों वाले पीले भृंग, और बगल में काले बिंदुओं वाली मोटी लाल सूँडियाँ पत्तियाँ खाती हैं। पत्तियों के नीचे नारंगी अंडों के गुच्छे होते हैं।'
tell:
  en: 'black-striped beetles or slow, humped red larvae on chewed leaves'
  es: 'escarabajos de rayas negras o larvas rojas, jorobadas y lentas, en hojas comidas'
  pt: 'besouros de listras pretas ou larvas vermelhas, corcundas e lentas, em folhas comidas'
  hi: 'खाई हुई पत्तियों पर काली धारीदार भृंग या सुस्त, कूबड़ वाली लाल सूँडियाँ'
action:
  en: 'Pick beetles and larvae into soapy water, and crush the eggs. In a large field, treat while larvae are small. If this pest is new to your area, report it today.'
  es: 'Eche escarabajos y larvas en agua con jabón y aplaste los huevos. En un lote grande, trate con las larvas aún chicas. Si esta plaga es nueva en su zona, repórtela hoy.'
  pt: 'Cate besouros e larvas em água com sabão e esmague os ovos. Em área grande, trate com as larvas ainda pequenas. Se a praga é nova na sua região, comunique hoje.'
  hi: 'भृंग और सूँडियाँ बीनकर साबुन के पानी में डालें, और अंडे मसल दें। बड़े खेत में सूँडियाँ छोटी रहते उपचार करें। यह कीट आपके इलाके में नया हो तो आज ही कृषि विभाग को बताएँ।'
avoid:
  en: 'Do not repeat one insecticide group, or move live beetles off the farm. Spare ladybirds, whose eggs look much the same.'
  es: 'No repita el mismo grupo de insecticida ni saque escarabajos vivos de la finca. Cuide las mariquitas, cuyos huevos se parecen mucho.'
  pt: 'Não repita o mesmo grupo de inseticida nem leve besouros vivos para fora. Poupe as joaninhas, cujos ovos são bem parecidos.'
  hi: 'एक ही वर्ग का कीटनाशक न दोहराएँ, और ज़िंदा भृंग खेत से बाहर न ले जाएँ। लेडीबर्ड को बचाएँ; उसके अंडे भी ऐसे ही दिखते हैं।'
confirm:
  en: 'Adults have ten black stripes; larvae are plump and slow. Slim, spiny, quick larvae are ladybirds, which help you.'
  es: 'Los adultos tienen diez rayas negras; las larvas son gordas y lentas. Las delgadas, espinosas y rápidas son de mariquita, y le ayudan.'
  pt: 'Os adultos têm dez listras pretas; as larvas são gordas e lentas. As finas, espinhosas e rápidas são de joaninha, e ajudam você.'
  hi: 'बड़े भृंग पर दस काली धारियाँ होती हैं; सूँडियाँ मोटी और सुस्त होती हैं। पतली, काँटेदार, फुर्तीली सूँडियाँ लेडीबर्ड की हैं, जो मित्र कीट है।'
lookAgain:
  en: 'Turn over leaves every three days, as eggs keep hatching.'
  es: 'Voltee hojas cada tres días, porque siguen naciendo larvas.'
  pt: 'Vire as folhas a cada três dias, pois continuam nascendo larvas.'
  hi: 'हर तीन दिन में पत्तियाँ पलटें, क्योंकि अंडों से सूँडियाँ निकलती रहती हैं।'
situations:
  - id: being_stripped
    stages: [sprouting, vegetative, tuber_initiation, bulking]
    given: [most_of_crop]
    urgency: URGENT
    action:
      en: 'Pick or treat within two days, before the plants are stripped. Ask a local adviser which registered product still works there. If this pest is new to your area, report it today.'
      es: 'Recoja o trate en dos días, antes de que pelen las plantas. Pregunte a un técnico qué producto registrado aún funciona ahí. Si esta plaga es nueva en su zona, repórtela hoy.'
      pt: 'Cate ou trate em dois dias, antes que desfolhem as plantas. Pergunte a um agrônomo qual produto registrado ainda funciona aí. Se a praga é nova na sua região, comunique hoje.'
      hi: 'पौधे ठूँठ होने से पहले, दो दिन के अंदर कीट बीनें या उपचार करें। सलाहकार से पूछें कि कौन-सी मंज़ूर दवा वहाँ असर करती है। यह कीट इलाके में नया हो तो आज ही कृषि विभाग को बताएँ।'
  - id: usual
    urgency: MEDIUM
answers:
  recovery:
    en: 'Yes, if you stop the feeding soon. Plants stand losing about a quarter of their leaf early or late, but only a tenth while tubers swell.'
    es: 'Sí, si los frena pronto. Las plantas aguantan perder cerca de un cuarto de la hoja al inicio o al final, pero solo un décimo mientras engrosan las papas.'
    pt: 'Sim, se você parar o ataque logo. As plantas aguentam perder cerca de um quarto das folhas no começo ou no fim, mas só um décimo enquanto as batatas crescem.'
    hi: 'हाँ, अगर कीट जल्दी रोक लें। शुरू या आख़िर में पौधे करीब चौथाई पत्तियों का नुकसान सह लेते हैं, पर कंद बढ़ते समय सिर्फ़ दसवाँ हिस्सा।'
  yield: depends_on_leaf_loss
  spread: pest_moves
  spraying:
    en: 'Spray only when picking cannot keep up, and aim at small larvae. It resists many insecticides, so take local advice, follow the label and switch groups each generation.'
    es: 'Fumigue solo si no alcanza a recogerlos, y apunte a las larvas chicas. Resiste muchos insecticidas; pida consejo local, siga la etiqueta y cambie de grupo en cada generación.'
    pt: 'Pulverize só se a catação não der conta, e mire nas larvas pequenas. Ele resiste a muitos inseticidas; peça orientação local, siga a bula e troque de grupo a cada geração.'
    hi: 'बीनने से काम न चले तभी छिड़कें, और छोटी सूँडियों पर। इस पर कई दवाएँ बेअसर हैं; स्थानीय सलाह लें, लेबल मानें और हर पीढ़ी पर दवा का वर्ग बदलें।'
  organic: pick_and_predators
  eating: foliage_only
  selling: ask_authority
  seed: not_carried
  storing: store_as_usual
  prevention:
    en: "Plant as far as you can from last year's potatoes, where the beetles winter. Clear self-sown plants, and check the edges from emergence."
    es: 'Siembre lo más lejos posible de la papa del año pasado, donde invernan. Elimine plantas voluntarias y revise los bordes desde que nace el cultivo.'
    pt: 'Plante o mais longe possível da batata do ano passado, onde eles passam o inverno. Elimine plantas voluntárias e olhe as bordas desde a emergência.'
    hi: 'पिछले साल के आलू के खेत से जितना हो सके दूर बोएँ, क्योंकि भृंग वहीं सर्दी काटते हैं। अपने आप उगे पौधे हटाएँ और जमाव से ही किनारे जाँचें।'
sources:
  - https://www.missouribotanicalgarden.org/gardens-gardening/your-garden/help-for-the-home-gardener/advice-tips-resources/gardening-help-faqs/question/1560/what-are-the-most-common-problems-of-potatoes-in-this-area
  - https://cropwatch.unl.edu/potato/hail
  - https://ahdb.org.uk/knowledge-library/what-to-do-if-you-see-the-colorado-potato-beetle-a-uk-notifiable-quarantine-pest
