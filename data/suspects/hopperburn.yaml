category: pest
prevalence: occasional
parts: [foliage]
stages: [vegetative, tuber_initiation, bulking]
facts:
  always: [hoppers, insects, edge_scorch, scorched]
  usually: [yellowing, rolled, spreading]
  sometimes:
    [
      cupped,
      tip_wedge,
      stunted,
      hot_weather,
      dry_soil,
      field_edge,
      whole_field,
      follows_seed_lot,
      neighbours_too,
      other_plants_hurt,
      bronzed,
    ]
  rarely: [sudden, holes, since_emergence]
lookAlikes: [potassium, heat_stress, drought, herbicide_contact, aphids]
name:
  en: 'Leafhopper burn'
  es: 'Quemadura por chicharritas'
  pt: 'Queima por cigarrinha'
  hi: 'फुदके से झुलसन (हॉपर बर्न)'
aliases:
  en: ['hopperburn', 'hopper burn', 'leafhopper', 'jassid']
  es: ['chicharrita', 'lorito verde', 'cigarrita', 'empoasca']
  pt: ['cigarrinha', 'cigarrinha-verde']
  hi: ['फुदका', 'हरा तेला', 'जैसिड', 'हॉपर बर्न', 'phudka', 'hara tela']
symptoms:
  en: 'Leaf tips and edges yellow, curl up and turn brown. Small green insects run sideways underneath.'
  es: 'Las puntas y los bordes de las hojas amarillean, se enrollan y se queman. Debajo corren de lado insectos verdes pequeños.'
  pt: 'As pontas e bordas das folhas amarelam, enrolam e queimam. Embaixo correm de lado insetinhos verdes.'
  hi: 'पत्तियों की नोक और किनारे पीले होकर मुड़ते और भूरे पड़ते हैं। नीचे छोटे हरे कीड़े तिरछे भागते हैं।'
tell:
  en: 'small green insects running sideways under burnt-edged leaves'
  es: 'insectos verdes pequeños que corren de lado bajo hojas de borde quemado'
  pt: 'insetinhos verdes correndo de lado sob folhas de borda queimada'
  hi: 'जले किनारे वाली पत्तियों के नीचे तिरछे भागते छोटे हरे कीड़े'
action:
  en: 'Count the hoppers under 30 leaves, and ask an adviser this week. Keep the crop well watered.'
  es: 'Cuente las chicharritas bajo 30 hojas y consulte a un técnico esta semana. Mantenga el cultivo bien regado.'
  pt: 'Conte as cigarrinhas sob 30 folhas e consulte um técnico esta semana. Mantenha a lavoura bem irrigada.'
  hi: '30 पत्तियों के नीचे फुदके गिनें और इसी हफ़्ते सलाहकार से पूछें। फसल में पानी की कमी न होने दें।'
avoid:
  en: "Don't treat it with fungicide or potash."
  es: 'No lo trate con fungicida ni potasio.'
  pt: 'Não trate com fungicida nem potássio.'
  hi: 'इसके लिए फफूंदनाशी या पोटाश न डालें।'
confirm:
  en: 'Turn over green leaves next to the burnt ones, and look for the wingless young.'
  es: 'Voltee hojas verdes junto a las quemadas y busque las crías sin alas.'
  pt: 'Vire folhas verdes ao lado das queimadas e procure as ninfas sem asas.'
  hi: 'जली पत्तियों के पास की हरी पत्तियाँ पलटकर बिना पंख के बच्चे ढूँढें।'
lookAgain:
  en: 'Count again in three to five days.'
  es: 'Cuente de nuevo en tres a cinco días.'
  pt: 'Conte de novo em três a cinco dias.'
  hi: 'तीन से पाँच दिन बाद फिर गिनें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: new_growth_recovers
  yield: depends_on_leaf_loss
  spread: pest_moves
  spraying: count_first
  organic: pick_and_predators
  eating: foliage_only
  selling: sell_as_usual
  seed: not_carried
  storing: store_as_usual
  prevention: scout_weekly
sources:
  - 'https://extension.unh.edu/blog/2018/07/potato-leafhoppers'
