category: pest
prevalence: common
parts: [foliage, tuber]
stages: [sprouting, vegetative, bulking, maturation, harvested]
facts:
  usually: [wide_holes, slugs_or_grubs]
  sometimes:
    [
      holes,
      cut_stems,
      insects,
      humid_weather,
      after_grass,
      manure,
      scattered,
      patches,
      field_edge,
      hollows,
      recurs,
      season_end,
      spreading,
      narrow_holes,
    ]
  rarely: [whole_field, leaf_spots]
lookAlikes: [wireworm, tuber_moth, machinery_cut, other_insect]
name:
  en: 'Slugs, grubs or rodents'
  es: 'Babosas, gusanos de suelo o roedores'
  pt: 'Lesmas, corós ou roedores'
  hi: 'घोंघे, गिडार या चूहे'
aliases:
  en: ['slugs', 'white grubs', 'cutworm', 'andean potato weevil', 'rodents', 'voles']
  es:
    [
      'babosas',
      'gallina ciega',
      'gusano blanco',
      'chiza',
      'gorgojo de los andes',
      'gusano trozador',
      'roedores',
    ]
  pt: ['lesmas', 'coró', 'lagarta-rosca', 'roedores']
  hi: ['घोंघा', 'सफ़ेद गिडार', 'सफेद लट', 'कटुआ', 'चूहे', 'safed lat', 'katua', 'chuhe']
symptoms:
  en: 'Tubers have wide holes, gouges or hollow chambers. Young stems may be cut off at soil level.'
  es: 'Las papas tienen huecos anchos, mordidas o cavidades. Los tallos jóvenes pueden aparecer trozados al ras del suelo.'
  pt: 'As batatas têm buracos largos, roeduras ou cavidades. Hastes novas podem aparecer cortadas rente ao solo.'
  hi: 'आलू में चौड़े छेद, कुतरन या खोखले गड्ढे होते हैं। नए तने ज़मीन के पास से कटे मिल सकते हैं।'
tell:
  en: 'wide, ragged holes, with slime, tooth marks or a fat grub nearby'
  es: 'huecos anchos e irregulares, con baba, marcas de dientes o un gusano gordo cerca'
  pt: 'buracos largos e irregulares, com gosma, marcas de dentes ou larva gorda por perto'
  hi: 'चौड़े, टेढ़े-मेढ़े छेद, पास में लार, दाँत के निशान या मोटी गिडार'
action:
  en: 'Dig beside damaged plants at dusk to find what is feeding. Pick off what you find, and lift a ripe crop promptly.'
  es: 'Escarbe al anochecer junto a las plantas dañadas para ver qué las come. Recoja lo que encuentre y coseche pronto si ya está maduro.'
  pt: 'Cave ao anoitecer junto às plantas atacadas para ver o que as come. Cate o que achar e colha logo se já estiver maduro.'
  hi: 'शाम को खराब पौधों के पास खोदकर देखें कि कौन खा रहा है। जो मिले उसे बीन लें, और पकी फसल जल्दी खोद लें।'
avoid:
  en: "Don't lay bait or treat the soil before you know the pest. Keep any bait away from children and animals."
  es: 'No ponga cebos ni trate el suelo sin conocer la plaga. Mantenga todo cebo lejos de niños y animales.'
  pt: 'Não ponha isca nem trate o solo sem conhecer a praga. Mantenha qualquer isca longe de crianças e animais.'
  hi: 'कीट पहचाने बिना ज़हरीला चारा या दवा न डालें। चारा बच्चों और पशुओं से दूर रखें।'
confirm:
  en: 'Lay a damp sack on the soil overnight, and look under it in the morning.'
  es: 'Deje un costal húmedo en el suelo por la noche y mire debajo en la mañana.'
  pt: 'Deixe um saco úmido no chão durante a noite e olhe embaixo de manhã.'
  hi: 'रात भर मिट्टी पर गीली बोरी बिछाएँ और सुबह उसके नीचे देखें।'
lookAgain:
  en: 'Look for fresh damage in three days.'
  es: 'Busque daño nuevo en tres días.'
  pt: 'Procure dano novo em três dias.'
  hi: 'तीन दिन बाद नया नुकसान देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: tubers_stay_marked
  yield: quality_not_weight
  spread: pest_moves
  spraying: count_first
  organic: pick_and_predators
  eating:
    en: 'Throw out tubers that rodents have gnawed, and any that are soft or smelly. People usually wash the other firm ones and cut the damage well away.'
    es: 'Deseche las papas roídas por roedores y las blandas o con mal olor. Las demás, si están firmes, se suelen lavar y recortar con buen margen.'
    pt: 'Descarte as batatas roídas por ratos e as moles ou com mau cheiro. As outras, se firmes, costumam ser lavadas e aparadas com boa margem.'
    hi: 'चूहों के कुतरे, नरम या बदबूदार आलू फेंक दें। बाकी सख़्त आलू लोग आमतौर पर धोकर खराब हिस्सा गहराई से काट देते हैं।'
  selling: lower_grade
  seed: sound_tubers_only
  storing: use_first
  prevention: scout_weekly
sources: []
