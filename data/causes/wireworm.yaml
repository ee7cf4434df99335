category: pest
prevalence: common
parts: [tuber]
stages: [sprouting, bulking, maturation, harvested]
facts:
  always: [narrow_holes]
  usually: [hard_worms, after_grass]
  sometimes: [insects, patches, recurs, poor_emergence]
  rarely: [frass_tunnels, small_moths, foul_smell, sudden]
lookAlikes: [tuber_moth, slugs_grubs, flea_beetle]
name:
  en: 'Wireworm'
  es: 'Gusano alambre'
  pt: 'Larva-arame'
  hi: 'तार कीट (वायरवर्म)'
aliases:
  en: ['wireworm', 'wireworms', 'click beetle', 'agriotes']
  es: ['gusano alambre', 'gusano de alambre', 'alfilerillo', 'doradilla']
  pt: ['larva-arame', 'larva arame', 'bicho-arame', 'verme-arame']
  hi: ['तार कीट', 'वायरवर्म', 'तार कृमि', 'taar keet', 'taar keeda']
symptoms:
  en: 'Neat, narrow round holes run deep into the tuber, as if made by a nail. Thin, stiff, shiny orange worms may be in them or in the soil.'
  es: 'Agujeros redondos, angostos y limpios entran hondo en la papa, como hechos con un clavo. Puede haber gusanos delgados, duros y anaranjados adentro o en el suelo.'
  pt: 'Furos redondos, estreitos e limpos entram fundo na batata, como de prego. Pode haver larvas finas, duras e alaranjadas neles ou no solo.'
  hi: 'आलू में कील जैसे साफ़, पतले, गोल और गहरे छेद होते हैं। उनमें या मिट्टी में पतले, कड़े, चमकीले नारंगी कीड़े मिल सकते हैं।'
tell:
  en: 'clean, narrow, deep holes with no droppings, and stiff orange worms'
  es: 'agujeros limpios, angostos y hondos, sin excremento, y gusanos duros anaranjados'
  pt: 'furos limpos, estreitos e fundos, sem fezes, e larvas duras alaranjadas'
  hi: 'बिना मल के साफ़, पतले, गहरे छेद, और कड़े नारंगी कीड़े'
action:
  en: 'Lift as soon as skins are set, and grade out holed tubers. The damage grows with every week in the ground.'
  es: 'Coseche apenas afirme la piel y separe las papas agujereadas. El daño aumenta con cada semana bajo tierra.'
  pt: 'Colha assim que a pele firmar e separe as batatas furadas. O dano aumenta a cada semana na terra.'
  hi: 'छिलका पक्का होते ही खोदें और छेद वाले आलू छाँट दें। ज़मीन में हर हफ़्ते नुकसान बढ़ता है।'
avoid:
  en: 'Do not spray the leaves for it, or plant potatoes straight after grass.'
  es: 'No fumigue las hojas por esto ni siembre papa justo después de pasto.'
  pt: 'Não pulverize as folhas por causa disso nem plante batata logo depois de pasto.'
  hi: 'इसके लिए पत्तियों पर छिड़काव न करें, और घास वाली ज़मीन तोड़कर तुरंत आलू न लगाएँ।'
confirm:
  en: 'Cut along a hole: it stays narrow and clean. Bury a few potato halves for a week, and see if stiff orange worms come.'
  es: 'Corte a lo largo de un agujero: sigue angosto y limpio. Entierre unas mitades de papa una semana y vea si llegan gusanos duros anaranjados.'
  pt: 'Corte ao longo de um furo: ele segue estreito e limpo. Enterre metades de batata por uma semana e veja se aparecem larvas duras alaranjadas.'
  hi: 'छेद के साथ-साथ काटें: वह पतला और साफ़ रहता है। कुछ आधे कटे आलू हफ़्ते भर दबाकर देखें कि कड़े नारंगी कीड़े आते हैं या नहीं।'
lookAgain:
  en: 'Dig and wash 20 tubers every week until harvest.'
  es: 'Saque y lave 20 papas cada semana hasta la cosecha.'
  pt: 'Arranque e lave 20 batatas por semana até a colheita.'
  hi: 'खुदाई तक हर हफ़्ते 20 आलू निकालकर धोएँ और देखें।'
situations:
  - id: lifted
    stages: [harvested]
    urgency: MONITOR
    action:
      en: 'Grade out the holed tubers, and move them on first. Test that ground with baits before it grows potatoes again.'
      es: 'Separe las papas agujereadas y deles salida primero. Ponga cebos en ese terreno antes de volver a sembrar papa.'
      pt: 'Separe as batatas furadas e dê saída nelas primeiro. Teste a área com iscas antes de plantar batata de novo.'
      hi: 'छेद वाले आलू छाँटें और उन्हें पहले निकालें। उस खेत में दोबारा आलू लगाने से पहले चारा दबाकर कीड़े जाँचें।'
    lookAgain:
      en: 'Check the lot in a week for rot starting in the holes.'
      es: 'Revise el lote en una semana por si se pudren los agujeros.'
      pt: 'Confira o lote em uma semana para ver se os furos apodrecem.'
      hi: 'एक हफ़्ते बाद देखें कि छेदों में सड़न तो नहीं लगी।'
  - id: young_crop
    stages: [sprouting, vegetative, tuber_initiation]
    urgency: MONITOR
    action:
      en: 'Set a few baits to judge their numbers, and plan an early harvest. Holed seed usually still grows.'
      es: 'Ponga unos cebos para ver cuántos hay y planee cosechar temprano. La semilla agujereada suele nacer igual.'
      pt: 'Ponha algumas iscas para ver quantas há e planeje colher cedo. Semente furada costuma nascer mesmo assim.'
      hi: 'गिनती जानने के लिए कुछ जगह चारा दबाएँ और जल्दी खुदाई की योजना बनाएँ। छेद वाला बीज भी अक्सर उग आता है।'
  - id: usual
    urgency: MEDIUM
answers:
  recovery: tubers_stay_marked
  yield: quality_not_weight
  spread:
    en: 'They move little, but live in the same ground for several years. They do not breed in store.'
    es: 'Se mueven poco, pero viven varios años en el mismo terreno. No se reproducen en bodega.'
    pt: 'Elas andam pouco, mas vivem vários anos na mesma área. Não se reproduzem no armazém.'
    hi: 'ये ज़्यादा दूर नहीं जाते, पर उसी खेत में कई साल जीते हैं। भंडार में नहीं पनपते।'
  spraying:
    en: 'No spray reaches them in a standing crop. Soil treatments work only at planting, and only in part, so bait first and ask a local adviser.'
    es: 'Ninguna aplicación los alcanza con el cultivo en pie. Los tratamientos de suelo solo sirven al sembrar, y en parte; ponga cebos primero y consulte a un técnico.'
    pt: 'Nenhuma pulverização as alcança com a lavoura em pé. Tratamento de solo só funciona no plantio, e em parte; use iscas antes e consulte um agrônomo.'
    hi: 'खड़ी फसल में कोई छिड़काव इन तक नहीं पहुँचता। मिट्टी का उपचार बुवाई पर ही, और कुछ हद तक ही काम करता है; पहले चारे से जाँचें और सलाहकार से पूछें।'
  organic:
    en: 'Grow early varieties and lift early. Working the soil in warm, dry weather exposes the worms to sun and birds.'
    es: 'Siembre variedades precoces y coseche temprano. Remover el suelo con tiempo cálido y seco deja los gusanos al sol y a las aves.'
    pt: 'Plante variedades precoces e colha cedo. Revolver o solo em tempo quente e seco expõe as larvas ao sol e às aves.'
    hi: 'अगेती किस्में लगाएँ और जल्दी खोदें। गर्मी की जुताई से कीड़े धूप और पक्षियों के सामने आ जाते हैं।'
  eating: trim_blemish
  selling: lower_grade
  seed: sound_tubers_only
  storing: use_first
  prevention:
    en: 'Avoid potatoes for three or four years after grass, and keep grassy weeds down. Bait the ground before planting.'
    es: 'Evite la papa por tres o cuatro años después de pasto y controle las gramíneas. Ponga cebos antes de sembrar.'
    pt: 'Evite batata por três ou quatro anos depois de pasto e controle os capins. Teste a área com iscas antes de plantar.'
    hi: 'घास वाली ज़मीन में तीन-चार साल आलू न लगाएँ और घास-फूस न बढ़ने दें। बुवाई से पहले चारा दबाकर जाँचें।'
sources:
  - https://potato-tuber-blemishes.com/Symptoms/Pitted-or-raised-symptoms
  - http://askascientist.nz/b51
