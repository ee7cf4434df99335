category: environmental
prevalence: common
parts: [tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [green_skin, light_exposure]
  usually: [shallow_tubers]
  sometimes: [dry_soil, compacted]
  rarely: [soft_wet, insects]
lookAlikes: [healthy, heat_stress]
actToday: true
name:
  en: 'Greening'
  es: 'Verdeo'
  pt: 'Esverdeamento'
  hi: 'आलू का हरा होना'
aliases:
  en: ['greening', 'green potatoes', 'solanine']
  es: ['verdeo', 'verdeamiento', 'papa verdeada', 'solanina']
  pt: ['esverdeamento', 'batata esverdeada', 'solanina']
  hi: ['हरा आलू', 'हरे आलू', 'सोलेनिन', 'hara aloo', 'hare aloo']
symptoms:
  en: 'The skin and the flesh beneath turn green where light reached them. Green tubers build up a natural poison.'
  es: 'La cáscara y la pulpa se ponen verdes donde les dio la luz. Las papas verdes acumulan un veneno natural.'
  pt: 'A casca e a polpa ficam verdes onde pegou luz. Batatas verdes acumulam um veneno natural.'
  hi: 'जहाँ रोशनी पड़ी, वहाँ छिलका और गूदा हरा हो जाता है। हरे आलू में एक कुदरती ज़हर बनता है।'
tell:
  en: 'firm green flesh on the side that faced the light'
  es: 'pulpa verde y firme del lado que recibió luz'
  pt: 'polpa verde e firme do lado que pegou luz'
  hi: 'रोशनी वाली तरफ़ सख़्त, हरा गूदा'
action:
  en: "Don't eat green or bitter tubers, or feed them to animals. Cover the rest today with soil, or move them into the dark."
  es: 'No coma papas verdes o amargas ni se las dé a los animales. Tape hoy el resto con tierra o póngalo a oscuras.'
  pt: 'Não coma batatas verdes ou amargas nem as dê aos animais. Cubra hoje o resto com terra ou leve para o escuro.'
  hi: 'हरे या कड़वे आलू न खाएँ, न पशुओं को खिलाएँ। बाकी पर आज ही मिट्टी चढ़ाएँ या उन्हें अँधेरे में रखें।'
avoid:
  en: "Don't rely on cooking: it does not destroy the poison."
  es: 'No confíe en la cocción: no destruye el veneno.'
  pt: 'Não confie no cozimento: ele não destrói o veneno.'
  hi: 'पकाने के भरोसे न रहें: उससे ज़हर खत्म नहीं होता।'
confirm:
  en: 'Scrape the skin and look for green beneath, above all on red or purple varieties.'
  es: 'Raspe la cáscara y busque verde debajo, sobre todo en variedades rojas o moradas.'
  pt: 'Raspe a casca e procure verde por baixo, sobretudo em variedades vermelhas ou roxas.'
  hi: 'छिलका खुरचकर नीचे हरापन देखें, खासकर लाल या बैंगनी किस्मों में।'
lookAgain:
  en: 'Check the ridges for bare tubers after each heavy rain.'
  es: 'Busque papas destapadas en los surcos tras cada aguacero.'
  pt: 'Procure batatas descobertas nas leiras após cada chuva forte.'
  hi: 'हर तेज़ बारिश के बाद मेड़ों पर खुले आलू देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: tubers_stay_marked
  yield: quality_not_weight
  spread: not_catching
  spraying: not_on_tubers
  organic: same_advice
  eating: poisonous_parts
  selling:
    en: "Don't sell green tubers as food. Grade them out, and keep the rest in the dark."
    es: 'No venda papas verdes para consumo. Apártelas y mantenga el resto a oscuras.'
    pt: 'Não venda batatas verdes para consumo. Separe-as e mantenha o resto no escuro.'
    hi: 'हरे आलू खाने के लिए न बेचें। उन्हें छाँट दें और बाकी अँधेरे में रखें।'
  seed:
    en: 'Green tubers can be planted if they are firm and from healthy plants. Keep them apart from food.'
    es: 'Las papas verdes sirven de semilla si están firmes y vienen de plantas sanas. Guárdelas aparte de las de comer.'
    pt: 'Batatas verdes servem de semente se estiverem firmes e vierem de plantas sadias. Guarde longe das de comer.'
    hi: 'स्वस्थ पौधों के सख़्त हरे आलू बोए जा सकते हैं। इन्हें खाने के आलू से अलग रखें।'
  storing:
    en: 'Take out the green ones and store the rest in full darkness. Even lamplight greens them within days.'
    es: 'Saque las verdes y guarde el resto en total oscuridad. Hasta la luz de un foco las verdea en días.'
    pt: 'Tire as verdes e guarde o resto no escuro total. Até luz de lâmpada as esverdeia em dias.'
    hi: 'हरे आलू निकालकर बाकी पूरे अँधेरे में रखें। बल्ब की रोशनी से भी ये कुछ दिनों में हरे हो जाते हैं।'
  prevention:
    en: 'Keep the ridges well earthed up and close any cracks. Get lifted tubers out of the light the same day.'
    es: 'Aporque bien y cierre las grietas del surco. Quite de la luz las papas el mismo día de la cosecha.'
    pt: 'Faça uma boa amontoa e feche as rachaduras da leira. Tire as batatas da luz no mesmo dia da colheita.'
    hi: 'मेड़ों पर अच्छी मिट्टी चढ़ाएँ और दरारें भरें। खोदे आलू उसी दिन रोशनी से हटाएँ।'
sources: []
