category: healthy
prevalence: common
parts: [foliage]
stages: [maturation]
facts:
  always: [season_end, yellowing]
  usually: [old_leaves, even_pale, whole_field, most_of_crop]
  sometimes: [wilting, scorched, leaf_spots, neighbours_too, follows_seed_lot]
  rarely: [sudden, other_plants_hurt, since_emergence, insects, scattered, stunted]
lookAlikes: [nitrogen, verticillium_wilt, early_blight, late_blight]
name:
  en: 'Natural ripening'
  es: 'Maduración natural'
  pt: 'Maturação natural'
  hi: 'फसल का कुदरती पकना'
aliases:
  en: ['senescence', 'natural ripening', 'natural dieback']
  es: ['senescencia', 'maduración natural']
  pt: ['senescência', 'maturação natural']
  hi: ['फसल पकना', 'कुदरती पकना', 'fasal pakna']
symptoms:
  en: 'The whole crop yellows evenly from below and lies down as it reaches its natural end.'
  es: 'Todo el cultivo amarillea parejo desde abajo y se acuesta al llegar al final de su ciclo.'
  pt: 'A lavoura toda amarela por igual de baixo para cima e deita ao chegar ao fim do ciclo.'
  hi: 'उम्र पूरी होने पर पूरी फसल नीचे से एक-सी पीली होकर लेट जाती है।'
tell:
  en: 'even yellowing of an old crop, with stems clean inside'
  es: 'amarillamiento parejo de un cultivo maduro, con tallos limpios por dentro'
  pt: 'amarelamento uniforme de lavoura madura, com hastes limpas por dentro'
  hi: 'पकी फसल में एक-सा पीलापन, तने अंदर से साफ़'
action:
  en: 'Ease off watering and plan the harvest. Lift two to three weeks after the tops have died.'
  es: 'Reduzca el riego y planee la cosecha. Coseche dos o tres semanas después de secarse el follaje.'
  pt: 'Reduza a irrigação e planeje a colheita. Colha duas a três semanas depois de a rama secar.'
  hi: 'सिंचाई घटाएँ और खुदाई की तैयारी करें। बेल सूखने के दो-तीन हफ़्ते बाद आलू खोदें।'
avoid:
  en: "Don't feed the crop to keep it green."
  es: 'No abone para mantenerlo verde.'
  pt: 'Não adube para manter a lavoura verde.'
  hi: 'फसल हरी रखने के लिए खाद न दें।'
confirm:
  en: "Count the days since planting against your variety's season, and dig a plant to see the tubers."
  es: 'Compare los días desde la siembra con el ciclo de su variedad, y saque una planta para ver las papas.'
  pt: 'Compare os dias desde o plantio com o ciclo da variedade, e arranque uma planta para ver as batatas.'
  hi: 'बुवाई से अब तक के दिन किस्म की अवधि से मिलाएँ, और एक पौधा खोदकर आलू देखें।'
lookAgain:
  en: 'Rub a tuber in two weeks to see if the skin has set.'
  es: 'En dos semanas, frote una papa para ver si la cáscara está firme.'
  pt: 'Em duas semanas, esfregue uma batata para ver se a casca firmou.'
  hi: 'दो हफ़्ते बाद आलू रगड़कर देखें कि छिलका पक गया या नहीं।'
otherwise:
  en: 'Greasy dark blotches, white down or patches that die well ahead of the rest point to disease.'
  es: 'Las manchas oscuras aceitosas, la pelusa blanca o los manchones que mueren mucho antes apuntan a enfermedad.'
  pt: 'Manchas escuras encharcadas, penugem branca ou reboleiras que morrem bem antes indicam doença.'
  hi: 'गीले काले धब्बे, सफ़ेद फफूंद या बाकी खेत से बहुत पहले सूखते हिस्से रोग का इशारा हैं।'
situations:
  - id: any
    urgency: NONE
answers:
  recovery:
    en: 'The tops will not green up again, and need not: the plant has finished filling its tubers.'
    es: 'El follaje no va a reverdecer, ni hace falta: la planta ya terminó de llenar sus papas.'
    pt: 'A rama não vai verdejar de novo, nem precisa: a planta já terminou de encher as batatas.'
    hi: 'बेल फिर हरी नहीं होगी, और ज़रूरत भी नहीं: पौधा आलू तैयार कर चुका है।'
  yield: no_loss
  spread: nothing_to_spread
  spraying: not_needed
  organic: same_advice
  eating: usual_checks
  selling: sell_as_usual
  seed: sound_tubers_only
  storing: store_as_usual
  prevention: nothing_to_prevent
sources: []
