category: pest
prevalence: occasional
regulated: true
parts: [foliage, tuber]
stages: [vegetative, tuber_initiation, bulking, maturation]
facts:
  always: [root_cysts, stunted, patches]
  usually: [short_rotation, recurs, yellowing]
  sometimes:
    [
      wilting,
      recovers_overnight,
      even_pale,
      old_leaves,
      since_emergence,
      stubby_roots,
      few_tubers,
      acid_sandy,
    ]
  rarely:
    [
      sudden,
      whole_field,
      other_plants_hurt,
      strips,
      leaf_spots,
      white_mould,
      twisted,
      covered_spared,
      soft_wet,
      looks_healthy,
    ]
lookAlikes: [compaction, nitrogen, herbicide_carryover, verticillium_wilt, drought]
name:
  en: 'Potato cyst nematode'
  es: 'Nematodo del quiste de la papa'
  pt: 'Nematoide-de-cisto da batata'
  hi: 'आलू का पुटी सूत्रकृमि (सिस्ट निमेटोड)'
aliases:
  en: ['potato cyst nematode', 'cyst nematode', 'pcn', 'eelworm', 'golden nematode', 'globodera']
  es: ['nematodo del quiste', 'nematodo dorado', 'nematodo quiste', 'globodera']
  pt: ['nematoide-de-cisto', 'nematoide de cisto', 'nematoide-dourado', 'globodera']
  hi: ['पुटी सूत्रकृमि', 'सिस्ट निमेटोड', 'सुनहरा सूत्रकृमि', 'sutrakrimi', 'cyst nimetod']
symptoms:
  en: 'Patches of stunted, pale plants wilt on warm days and die early. The roots carry white, gold or brown beads, smaller than a pinhead.'
  es: 'Manchones de plantas enanas y pálidas se marchitan con el calor y mueren pronto. Las raíces llevan bolitas blancas, doradas o pardas, menores que una cabeza de alfiler.'
  pt: 'Reboleiras de plantas pequenas e pálidas murcham no calor e morrem cedo. As raízes têm bolinhas brancas, douradas ou marrons, menores que cabeça de alfinete.'
  hi: 'खेत के कुछ हिस्सों में पौधे बौने और पीले रहते हैं, गर्म दिन में मुरझाते हैं और जल्दी सूखते हैं। जड़ों पर आलपिन के सिरे से छोटे सफ़ेद, सुनहरे या भूरे दाने होते हैं।'
tell:
  en: 'tiny white or golden beads on the roots of stunted patches'
  es: 'bolitas diminutas blancas o doradas en las raíces de los manchones enanos'
  pt: 'bolinhas miúdas brancas ou douradas nas raízes das reboleiras fracas'
  hi: 'बौने पौधों की जड़ों पर बारीक सफ़ेद या सुनहरे दाने'
action:
  en: 'Move no soil or seed from this field, and arrange a soil test. If it is not already known in your area, call your plant-health authority today.'
  es: 'No saque tierra ni semilla de este lote y pida un análisis de suelo. Si aún no se conoce en su zona, llame hoy a sanidad vegetal.'
  pt: 'Não tire terra nem semente desta área e providencie uma análise de solo. Se ele ainda não é conhecido na sua região, chame hoje a defesa agropecuária.'
  hi: 'इस खेत से मिट्टी या बीज बाहर न ले जाएँ, और मिट्टी जँचवाएँ। यह आपके इलाके में पहले से न हो तो आज ही पौध संरक्षण विभाग को बताएँ।'
avoid:
  en: 'Do not take dirty boots or machines to other fields, or plant potatoes, tomatoes or aubergines here next.'
  es: 'No lleve botas ni máquinas sucias a otros lotes, ni siembre después aquí papa, tomate o berenjena.'
  pt: 'Não leve botas ou máquinas sujas para outras áreas, nem plante aqui em seguida batata, tomate ou berinjela.'
  hi: 'मिट्टी लगे जूते या मशीनें दूसरे खेत में न ले जाएँ, और यहाँ अगली फसल आलू, टमाटर या बैंगन की न लें।'
confirm:
  en: 'Around flowering, gently dig a plant at the edge of a patch and look at its roots with a lens. A laboratory can name the species from soil.'
  es: 'Hacia la floración, saque con cuidado una planta del borde del manchón y mire las raíces con lupa. Un laboratorio identifica la especie en el suelo.'
  pt: 'Perto da floração, arranque com cuidado uma planta da borda da reboleira e olhe as raízes com lupa. Um laboratório identifica a espécie no solo.'
  hi: 'फूल आने के आसपास, प्रभावित हिस्से के किनारे से एक पौधा धीरे से खोदें और जड़ें लेंस से देखें। प्रयोगशाला मिट्टी से इसकी प्रजाति बता सकती है।'
lookAgain:
  en: 'Mark the patches this week, and test the soil again before the next potato crop.'
  es: 'Marque los manchones esta semana y vuelva a analizar el suelo antes de la próxima papa.'
  pt: 'Marque as reboleiras nesta semana e analise o solo de novo antes da próxima batata.'
  hi: 'इसी हफ़्ते प्रभावित हिस्सों पर निशान लगाएँ, और अगली आलू की फसल से पहले मिट्टी फिर जँचवाएँ।'
situations:
  - id: seed_tubers
    part: tuber
    given: [seed_crop]
    urgency: URGENT
    symptoms: &tuberSymptoms
      en: 'Tubers are few and small. Tiny white or golden beads may cling to the roots, and sometimes to the skin.'
      es: 'Las papas son pocas y chicas. Puede haber bolitas blancas o doradas pegadas a las raíces, y a veces a la piel.'
      pt: 'As batatas são poucas e miúdas. Pode haver bolinhas brancas ou douradas presas às raízes, e às vezes à casca.'
      hi: 'आलू कम और छोटे होते हैं। जड़ों पर, और कभी छिलके पर, बारीक सफ़ेद या सुनहरे दाने चिपके हो सकते हैं।'
    action: &holdSeed
      en: 'Hold all seed from this field, and tell your certifier today. Move no soil, and arrange an official soil test.'
      es: 'Retenga toda la semilla de este lote y avise hoy al inspector. No mueva tierra y pida un análisis oficial de suelo.'
      pt: 'Segure toda a semente desta área e avise hoje a certificadora. Não transporte terra e peça uma análise oficial de solo.'
      hi: 'इस खेत का सारा बीज रोकें और आज ही प्रमाणन संस्था को बताएँ। मिट्टी बाहर न जाने दें और सरकारी जाँच कराएँ।'
  - id: tubers
    part: tuber
    urgency: MEDIUM
    symptoms: *tuberSymptoms
    action:
      en: 'Keep these tubers and their soil on the farm, and arrange a soil test. Plant none of them. If it is not already known in your area, call your plant-health authority today.'
      es: 'No saque estas papas ni su tierra, y pida un análisis de suelo. No siembre ninguna. Si aún no se conoce en su zona, llame hoy a sanidad vegetal.'
      pt: 'Não transporte estas batatas nem a terra delas, e peça análise de solo. Não plante nenhuma. Se ele ainda não é conhecido na sua região, chame hoje a defesa agropecuária.'
      hi: 'ये आलू और इनकी मिट्टी बाहर न भेजें, और मिट्टी जँचवाएँ। इन्हें बोएँ नहीं। यह आपके इलाके में पहले से न हो तो आज ही पौध संरक्षण विभाग को बताएँ।'
  - id: seed_crop
    given: [seed_crop]
    urgency: URGENT
    action: *holdSeed
  - id: usual
    urgency: MEDIUM
answers:
  recovery:
    en: 'The patches will not catch up this season, though steady water helps. The cysts last many years in the soil.'
    es: 'Los manchones no se repondrán en esta campaña, aunque el riego parejo ayuda. Los quistes duran muchos años en el suelo.'
    pt: 'As reboleiras não se recuperam nesta safra, embora a irrigação regular ajude. Os cistos duram muitos anos no solo.'
    hi: 'इस मौसम में ये हिस्से बराबरी नहीं कर पाएँगे, हालाँकि नियमित पानी से मदद मिलती है। इसके दाने मिट्टी में कई साल ज़िंदा रहते हैं।'
  yield: smaller_tubers
  spread: soil_and_seed
  spraying:
    en: 'Nothing applied now will help this crop. Soil treatments before planting are hazardous and tightly controlled; resistant varieties and long breaks come first.'
    es: 'Nada de lo que aplique ahora ayudará a este cultivo. Los tratamientos de suelo antes de sembrar son peligrosos y muy regulados; primero van variedades resistentes y rotaciones largas.'
    pt: 'Nada aplicado agora ajuda esta lavoura. Tratamentos de solo antes do plantio são perigosos e muito controlados; primeiro vêm variedades resistentes e rotação longa.'
    hi: 'अब कुछ भी डालने से इस फसल को फ़ायदा नहीं होगा। बुवाई से पहले की मिट्टी की दवाएँ ख़तरनाक और नियंत्रित हैं; पहले रोधी किस्म और लंबा फसल चक्र अपनाएँ।'
  organic: hygiene_and_rotation
  eating: foliage_only
  selling: ask_authority
  seed: carried_in_seed
  storing: store_as_usual
  prevention:
    en: 'Use certified seed and clean machines, and leave six years or more between potato crops on infested ground. Choose a variety that resists the species found.'
    es: 'Use semilla certificada y máquinas limpias, y deje seis años o más entre papas en suelo infestado. Elija una variedad resistente a la especie hallada.'
    pt: 'Use semente certificada e máquinas limpas, e deixe seis anos ou mais entre batatas em solo infestado. Escolha variedade resistente à espécie encontrada.'
    hi: 'प्रमाणित बीज और साफ़ मशीनें लें, और प्रभावित खेत में छह साल या ज़्यादा आलू न लगाएँ। जो प्रजाति मिले, उसकी रोधी किस्म चुनें।'
sources:
  - https://www.garden.ie/gerry-questions/how-to-grow/problem-with-potatoes-2/
