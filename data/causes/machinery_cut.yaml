category: mechanical
prevalence: common
parts: [tuber]
stages: [maturation, harvested]
facts:
  always: [clean_cuts, rough_handling]
  usually: [sudden]
  sometimes: [dark_under_skin, peeling_skin, wide_holes, compacted]
  rarely: [spreading, insects, soft_wet]
lookAlikes: [growth_cracks, slugs_grubs, bruising, dry_rot]
name:
  en: 'Harvest cuts'
  es: 'Cortes de cosecha'
  pt: 'Cortes de colheita'
  hi: 'खुदाई में कटे आलू'
aliases:
  en: ['machinery cut', 'harvest cuts', 'harvester damage', 'digger damage', 'spade damage']
  es: ['cortes de cosecha', 'daño de cosechadora', 'papa cortada', 'papa tajada']
  pt: ['cortes de colheita', 'dano de colhedora', 'batata cortada']
  hi: ['कटे आलू', 'खुदाई में कटना', 'फावड़े से कटा', 'kate aloo', 'kata aloo']
symptoms:
  en: 'Tubers have clean slices or gouges from a blade, fork or stone. The open flesh lets rots in.'
  es: 'Las papas tienen tajos o cortes limpios de cuchilla, azadón o piedra. Por la herida entran las pudriciones.'
  pt: 'As batatas têm talhos ou cortes limpos de lâmina, enxada ou pedra. A ferida deixa entrar podridões.'
  hi: 'आलू पर ब्लेड, फावड़े या पत्थर से लगे साफ़ कटाव होते हैं। खुले गूदे से सड़न घुसती है।'
tell:
  en: 'flat, sharp-edged wounds with no skin over them and no tooth marks'
  es: 'heridas planas de borde neto, sin cáscara encima ni marcas de dientes'
  pt: 'feridas planas de borda nítida, sem casca por cima nem marcas de dentes'
  hi: 'सपाट, सीधे किनारे वाले घाव, जिन पर न छिलका है न दाँत के निशान'
action:
  en: 'Sort out the cut tubers and keep them out of the store. Let lightly nicked ones heal in a dark, airy place.'
  es: 'Aparte las papas cortadas y no las almacene con el resto. Deje cicatrizar las de heridas leves en un lugar oscuro y ventilado.'
  pt: 'Separe as batatas cortadas e não as armazene com as outras. Deixe as de ferida leve cicatrizar em local escuro e arejado.'
  hi: 'कटे आलू छाँट लें और भंडार में न रखें। हल्की खरोंच वालों को अँधेरी, हवादार जगह में घाव भरने दें।'
avoid:
  en: "Don't bag cut tubers wet, or mix them with sound ones or seed."
  es: 'No encostale húmedas las papas cortadas ni las mezcle con las sanas o la semilla.'
  pt: 'Não ensaque batatas cortadas ainda úmidas nem as misture com as sadias ou a semente.'
  hi: 'कटे आलू गीले बोरी में न भरें, और अच्छे आलू या बीज में न मिलाएँ।'
confirm:
  en: 'Lift a few plants carefully by hand. If those tubers are whole, the tool or machine is cutting them.'
  es: 'Saque unas plantas a mano con cuidado. Si esas papas salen enteras, las corta la herramienta o la máquina.'
  pt: 'Arranque algumas plantas à mão, com cuidado. Se essas batatas saem inteiras, é a ferramenta ou a máquina que corta.'
  hi: 'कुछ पौधे हाथ से सँभालकर निकालें। वे आलू साबुत हों, तो कटाव औज़ार या मशीन से लग रहे हैं।'
lookAgain:
  en: 'Check the lot for rot in a week, and again after a month.'
  es: 'Busque pudrición en el lote a la semana, y otra vez al mes.'
  pt: 'Procure podridão no lote em uma semana, e de novo após um mês.'
  hi: 'एक हफ़्ते बाद और फिर एक महीने बाद ढेर में सड़न देखें।'
otherwise:
  en: 'Cracks lined with skin formed while the tuber grew. Tooth marks or slime mean that something fed on it.'
  es: 'Las grietas cubiertas de cáscara se formaron al crecer la papa. Las marcas de dientes o la baba indican que algo la comió.'
  pt: 'Rachaduras cobertas de casca se formaram no crescimento. Marcas de dentes ou gosma indicam que algum bicho comeu.'
  hi: 'छिलके से ढकी दरारें बढ़वार के समय बनी हैं। दाँत के निशान या लार दिखे तो किसी जीव ने खाया है।'
situations:
  - id: harvesting
    given: [harvesting]
    urgency: MEDIUM
    action:
      en: 'Set the blade deeper, below the lowest tubers, before lifting any more. By hand, dig from the side of the ridge; keep cut tubers out of the store.'
      es: 'Baje la cuchilla por debajo de las papas más hondas antes de seguir. A mano, cave desde el costado del surco; no almacene las cortadas.'
      pt: 'Regule a lâmina abaixo das batatas mais fundas antes de colher mais. À mão, cave pela lateral da leira; não armazene as cortadas.'
      hi: 'आगे खुदाई से पहले ब्लेड को सबसे गहरे आलू से नीचे सेट करें। हाथ से खोदें तो मेड़ की बगल से खोदें; कटे आलू भंडार में न रखें।'
  - id: any
    urgency: MONITOR
answers:
  recovery: wounds_heal
  yield: quality_not_weight
  spread: not_catching
  spraying: not_on_tubers
  organic: same_advice
  eating: trim_blemish
  selling: sort_and_sell_soon
  seed: sound_tubers_only
  storing: cure_first
  prevention: gentle_harvest
sources:
  - 'http://www.potatogrower.com:80/2013/07/harvest-wounds-and-storage-diseases'
