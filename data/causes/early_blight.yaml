category: disease
prevalence: common
parts: [foliage, tuber]
stages: [tuber_initiation, bulking, maturation, harvested]
facts:
  always: [leaf_spots, old_leaves]
  usually: [target_rings, spreading, yellowing]
  sometimes:
    [
      sunken_wrinkled,
      scorched,
      underfed,
      short_rotation,
      season_end,
      hot_weather,
      humid_weather,
      whole_field,
      neighbours_too,
      rough_handling,
      in_store,
    ]
  rarely:
    [
      sudden,
      white_mould,
      covered_spared,
      strips,
      since_emergence,
      twisted,
      insects,
      soft_wet,
      foul_smell,
      cavity_mould,
      looks_healthy,
    ]
lookAlikes: [late_blight, magnesium, herbicide_contact, ozone, tswv, dry_rot]
name:
  en: 'Early blight'
  es: 'Tizón temprano'
  pt: 'Pinta-preta'
  hi: 'अगेती झुलसा'
aliases:
  en: ['early blight', 'target spot', 'alternaria', 'alternaria solani']
  es: ['tizón temprano', 'alternaria', 'alternariosis', 'mancha negra de la hoja']
  pt: ['pinta-preta', 'pinta preta', 'alternária', 'mancha de alternária']
  hi: ['अगेती झुलसा', 'अगेता झुलसा', 'अर्ली ब्लाइट', 'ageti jhulsa', 'agheti jhulsa']
symptoms:
  en: 'Dry, dark brown spots with rings like a target, often edged with yellow. They start on old lower leaves and climb slowly.'
  es: 'Manchas secas, pardo oscuras, con anillos como un tiro al blanco y a menudo borde amarillo. Empiezan en las hojas viejas de abajo y suben despacio.'
  pt: 'Manchas secas, marrom-escuras, com anéis como um alvo e muitas vezes borda amarela. Começam nas folhas velhas de baixo e sobem devagar.'
  hi: 'सूखे, गहरे भूरे धब्बे जिनमें गोल छल्ले होते हैं, अक्सर पीले घेरे के साथ। ये नीचे की पुरानी पत्तियों से शुरू होकर धीरे-धीरे ऊपर चढ़ते हैं।'
tell:
  en: 'dry spots with target rings, on the oldest leaves first'
  es: 'manchas secas con anillos, primero en las hojas más viejas'
  pt: 'manchas secas com anéis, primeiro nas folhas mais velhas'
  hi: 'छल्लों वाले सूखे धब्बे, पहले सबसे पुरानी पत्तियों पर'
action:
  en: 'Keep the crop evenly watered and fed, and see how high the spots reach. If they are climbing, protect this week with a fungicide registered for early blight.'
  es: 'Mantenga el cultivo bien regado y abonado, y vea hasta dónde suben las manchas. Si van subiendo, proteja esta semana con un fungicida registrado para tizón temprano.'
  pt: 'Mantenha a lavoura bem irrigada e adubada, e veja até onde sobem as manchas. Se estiverem subindo, proteja nesta semana com fungicida registrado para pinta-preta.'
  hi: 'खाद-पानी ठीक रखें और देखें कि धब्बे कितने ऊपर तक पहुँचे हैं। ऊपर चढ़ रहे हों तो इसी हफ़्ते अगेती झुलसा के लिए मंज़ूर फफूंदनाशक से बचाव करें।'
avoid:
  en: 'Do not wet the leaves in the evening or let the crop go thirsty. Do not use the same fungicide group time after time.'
  es: 'No moje las hojas al atardecer ni deje que el cultivo pase sed. No repita una y otra vez el mismo grupo de fungicida.'
  pt: 'Não molhe as folhas no fim do dia nem deixe a lavoura passar sede. Não repita sempre o mesmo grupo de fungicida.'
  hi: 'शाम को पत्तियाँ न भिगोएँ और फसल को प्यासा न रखें। एक ही वर्ग का फफूंदनाशक बार-बार न डालें।'
confirm:
  en: 'Hold a leaf to the light: the spots are ringed, dry, and stop at the larger veins. There is no white down underneath.'
  es: 'Mire una hoja a contraluz: las manchas tienen anillos, son secas y se detienen en las venas gruesas. No hay pelusa blanca por debajo.'
  pt: 'Olhe uma folha contra a luz: as manchas têm anéis, são secas e param nas nervuras grossas. Não há mofo branco por baixo.'
  hi: 'पत्ती को रोशनी में देखें: धब्बे छल्लेदार और सूखे होते हैं और मोटी नसों पर रुक जाते हैं। नीचे सफ़ेद फफूंद नहीं होती।'
lookAgain:
  en: 'Look in five days to see whether it has reached the middle leaves.'
  es: 'Revise en cinco días si ya llegó a las hojas del medio.'
  pt: 'Olhe em cinco dias se já chegou às folhas do meio.'
  hi: 'पाँच दिन बाद देखें कि रोग बीच की पत्तियों तक पहुँचा या नहीं।'
otherwise:
  en: 'Greasy blotches that grow by the day, or white down underneath, mean late blight: act that day.'
  es: 'Manchas aceitosas que crecen cada día, o pelusa blanca por debajo, indican tizón tardío: actúe ese mismo día.'
  pt: 'Manchas encharcadas que crescem a cada dia, ou mofo branco por baixo, indicam requeima: aja no mesmo dia.'
  hi: 'रोज़ बढ़ते गीले-से धब्बे या नीचे सफ़ेद फफूंद पछेती झुलसा की निशानी हैं: उसी दिन कदम उठाएँ।'
situations:
  - id: tubers
    part: tuber
    urgency: MONITOR
    symptoms:
      en: 'Dark, sunken patches with a slightly raised rim, and shallow, dry, leathery flesh beneath.'
      es: 'Manchas oscuras y hundidas, con borde algo levantado, y debajo una capa delgada de pulpa seca y correosa.'
      pt: 'Manchas escuras e fundas, com borda um pouco alta, e por baixo uma camada rasa de polpa seca como couro.'
      hi: 'हल्के उभरे किनारे वाले गहरे, धँसे चकत्ते, जिनके ठीक नीचे गूदा सूखा और चमड़े जैसा होता है।'
    action:
      en: 'Grade out the marked tubers and let the rest heal before cooling. It gets in through wounds, so handle them gently.'
      es: 'Separe las papas manchadas y deje cicatrizar las demás antes de enfriarlas. Entra por las heridas, así que trátelas con cuidado.'
      pt: 'Separe as batatas manchadas e deixe as outras cicatrizarem antes de resfriar. Entra por ferimentos, então manuseie com cuidado.'
      hi: 'दाग़ी आलू छाँट दें और बाकी को ठंडा करने से पहले घाव भरने दें। रोग चोट से घुसता है, इसलिए आलू सँभालकर उठाएँ।'
    avoid:
      en: 'Do not lift before the skins are set, or cover tubers with spotted tops.'
      es: 'No coseche antes de que afirme la piel ni tape las papas con follaje manchado.'
      pt: 'Não colha antes de a pele firmar nem cubra as batatas com rama manchada.'
      hi: 'छिलका पक्का होने से पहले न खोदें, और आलू को रोगी बेल से न ढकें।'
    confirm:
      en: 'Cut through a patch: the rot is shallow and dry, with a sharp edge.'
      es: 'Corte por la mancha: la pudrición es superficial y seca, con borde neto.'
      pt: 'Corte na mancha: a podridão é rasa e seca, com limite nítido.'
      hi: 'चकत्ते पर से काटें: सड़न उथली और सूखी होती है, किनारा साफ़ दिखता है।'
    lookAgain:
      en: 'Check the lot in a week, then every two weeks.'
      es: 'Revise el lote en una semana y luego cada dos.'
      pt: 'Confira o lote em uma semana e depois a cada duas.'
      hi: 'एक हफ़्ते बाद, फिर हर दो हफ़्ते में माल देखें।'
    recovery:
      en: 'The patches stay and may slowly grow, but seldom pass to other tubers in store.'
      es: 'Las manchas quedan y pueden crecer despacio, pero rara vez pasan a otras papas en bodega.'
      pt: 'As manchas ficam e podem crescer devagar, mas raramente passam para outras batatas no armazém.'
      hi: 'चकत्ते रहेंगे और धीरे-धीरे बढ़ सकते हैं, पर भंडार में दूसरे आलू में कम ही फैलते हैं।'
  - id: mature_crop
    stages: [maturation, harvested]
    urgency: MONITOR
    action:
      en: 'Let the crop finish: a spray this late seldom pays. Wait for the skins to set before lifting, and clear the tops away.'
      es: 'Deje terminar el cultivo: fumigar tan tarde rara vez compensa. Espere a que afirme la piel para cosechar y retire el follaje.'
      pt: 'Deixe a lavoura terminar: pulverizar tão tarde raramente compensa. Espere a pele firmar para colher e retire a rama.'
      hi: 'फसल को पकने दें: इतनी देर से छिड़काव का फ़ायदा कम ही होता है। छिलका पक्का होने पर खोदें और बेल हटा दें।'
  - id: usual
    urgency: MEDIUM
answers:
  recovery:
    en: 'Spotted leaves do not heal. A well-fed, well-watered crop often keeps ahead of it and still fills its tubers.'
    es: 'Las hojas manchadas no sanan. Un cultivo bien abonado y regado suele ganarle y llenar sus papas.'
    pt: 'Folha manchada não sara. Lavoura bem adubada e irrigada costuma ficar à frente da doença e encher as batatas.'
    hi: 'धब्बे वाली पत्तियाँ ठीक नहीं होतीं। सही खाद-पानी वाली फसल अक्सर रोग से आगे रहती है और कंद भर लेती है।'
  yield: depends_on_leaf_loss
  spread: wind_and_splash
  spraying:
    en: 'A fungicide pays if spots are climbing while the tubers swell, and seldom near the end. Choose one registered for early blight, since some late blight products do not touch it.'
    es: 'Un fungicida compensa si las manchas suben mientras engrosan las papas, y rara vez al final. Elija uno registrado para tizón temprano: algunos del tardío no le hacen nada.'
    pt: 'Fungicida compensa se as manchas sobem enquanto as batatas crescem, e raramente no fim. Escolha um registrado para pinta-preta: alguns de requeima não fazem efeito nela.'
    hi: 'कंद बढ़ते समय धब्बे ऊपर चढ़ रहे हों तो फफूंदनाशक फ़ायदा देता है, आख़िर में कम ही। अगेती झुलसा के लिए मंज़ूर दवा लें; पछेती की कुछ दवाएँ इस पर काम नहीं करतीं।'
  organic: dry_leaves
  eating: trim_blemish
  selling: sell_as_usual
  seed: sound_tubers_only
  storing: cure_first
  prevention:
    en: 'Feed and water so that the crop never runs short. Clear old tops, and leave two or three years between potatoes or tomatoes.'
    es: 'Abone y riegue para que al cultivo nunca le falte. Retire los rastrojos y deje dos o tres años entre papas o tomates.'
    pt: 'Adube e irrigue para que nunca falte nada à lavoura. Retire os restos e deixe dois ou três anos entre batatas ou tomates.'
    hi: 'खाद-पानी की कमी कभी न होने दें। पुरानी बेल हटाएँ, और आलू या टमाटर की फसलों में दो-तीन साल का अंतर रखें।'
sources:
  - http://docplayer.net/24959221-Figure-1-early-blight-on-leaves.html
  - https://rocketgardens.co.uk/magnesium-deficiency-or-potato-blight
  - https://plant-pest-advisory.rutgers.edu/tag/potato/page/12
