category: environmental
prevalence: occasional
parts: [tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [white_pimples]
  usually: [waterlogged, humid_weather]
  sometimes: [hollows, compacted, poor_air, corky_scabs]
  rarely: [dry_soil, insects, spreading]
lookAlikes: [common_scab, powdery_scab, soft_rot]
name:
  en: 'Swollen lenticels'
  es: 'Lenticelas hinchadas'
  pt: 'Lenticelas inchadas'
  hi: 'फूले हुए वातरंध्र (सफ़ेद दाने)'
aliases:
  en: ['swollen lenticels', 'enlarged lenticels', 'lenticels']
  es: ['lenticelas', 'lenticelosis', 'lenticelas hinchadas']
  pt: ['lenticelas', 'lenticelose', 'lenticelas inchadas']
  hi: ['वातरंध्र', 'लेंटिसेल']
symptoms:
  en: "The tuber's breathing pores swell into small white pimples in wet soil. They dry to brown dots."
  es: 'Los poros por donde respira la papa se hinchan como granitos blancos en suelo mojado. Al secarse quedan puntos cafés.'
  pt: 'Os poros por onde a batata respira incham como bolinhas brancas em solo molhado. Ao secar viram pontos marrons.'
  hi: 'गीली मिट्टी में आलू के साँस लेने के छिद्र फूलकर सफ़ेद दाने बन जाते हैं। सूखने पर ये भूरी बिंदियाँ रह जाते हैं।'
tell:
  en: 'evenly spaced white pimples on a firm tuber'
  es: 'granitos blancos bien repartidos en una papa firme'
  pt: 'bolinhas brancas bem distribuídas numa batata firme'
  hi: 'सख़्त आलू पर बराबर दूरी पर सफ़ेद दाने'
action:
  en: 'Ease off watering, and dry lifted tubers well in the shade.'
  es: 'Riegue menos y seque bien a la sombra las papas cosechadas.'
  pt: 'Irrigue menos e seque bem à sombra as batatas colhidas.'
  hi: 'पानी कम दें और खोदे आलू छाया में अच्छी तरह सुखाएँ।'
avoid:
  en: "Don't wash them or bag them damp: open pores let rot in."
  es: 'No las lave ni las encostale húmedas: por los poros abiertos entra la pudrición.'
  pt: 'Não lave nem ensaque úmidas: os poros abertos deixam entrar podridão.'
  hi: 'इन्हें न धोएँ, न गीला बोरी में भरें: खुले छिद्रों से सड़न घुसती है।'
confirm:
  en: 'Cut through a pimple: the flesh beneath should be clean and firm.'
  es: 'Corte por un granito: la pulpa de abajo debe estar limpia y firme.'
  pt: 'Corte numa bolinha: a polpa embaixo deve estar limpa e firme.'
  hi: 'दाने पर से काटें: नीचे का गूदा साफ़ और सख़्त होना चाहिए।'
lookAgain:
  en: 'Check for soft spots in a week.'
  es: 'Busque partes blandas en una semana.'
  pt: 'Procure partes moles em uma semana.'
  hi: 'एक हफ़्ते बाद नरम जगह देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery: tubers_stay_marked
  yield: no_loss
  spread: not_catching
  spraying: not_on_tubers
  organic: same_advice
  eating: trim_blemish
  selling: lower_grade
  seed: sound_tubers_only
  storing: use_first
  prevention: drainage
sources:
  - 'https://hortnews.extension.iastate.edu/2017/07/potato-defects'
