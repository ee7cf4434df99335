frost_night:
  background: 0.05
  implies: [cold_spell]
  present:
    en: 'a frosty night'
    es: 'una noche de helada'
    pt: 'uma noite de geada'
    hi: 'पाले वाली रात'
  absent:
    en: 'no frosty nights'
    es: 'sin noches de helada'
    pt: 'sem noites de geada'
    hi: 'पाले वाली रात नहीं'
  question:
    en: 'Just before you noticed it, was there a night with frost, ice, or about {{2C}} or colder?'
    es: 'Poco antes de notarlo, ¿hubo una noche con escarcha, hielo, o de unos {{2C}} o menos?'
    pt: 'Pouco antes de você notar, houve uma noite com geada, gelo, ou de uns {{2C}} ou menos?'
    hi: 'यह दिखने से ठीक पहले क्या किसी रात ओस जमकर बर्फ़ बनी, या तापमान लगभग {{2C}} या उससे कम रहा?'

cold_spell:
  background: 0.15
  present:
    en: 'cold weather'
    es: 'tiempo frío'
    pt: 'tempo frio'
    hi: 'ठंडा मौसम'
  absent:
    en: 'no cold weather'
    es: 'sin tiempo frío'
    pt: 'sem tempo frio'
    hi: 'ख़ास ठंड नहीं'
  question:
    en: 'Has the weather been unusually cold lately?'
    es: '¿Ha hecho más frío de lo normal últimamente?'
    pt: 'Tem feito mais frio que o normal ultimamente?'
    hi: 'क्या पिछले दिनों आम से ज़्यादा ठंड पड़ी है?'

hot_weather:
  background: 0.18
  present:
    en: 'hot days'
    es: 'días de mucho calor'
    pt: 'dias muito quentes'
    hi: 'तेज़ गर्मी के दिन'
  absent:
    en: 'no great heat'
    es: 'sin mucho calor'
    pt: 'sem muito calor'
    hi: 'तेज़ गर्मी नहीं'
  question:
    en: 'In the last few weeks, were there hot days of about {{30C}} or more?'
    es: 'En las últimas semanas, ¿hubo días de calor de unos {{30C}} o más?'
    pt: 'Nas últimas semanas, houve dias quentes de uns {{30C}} ou mais?'
    hi: 'क्या पिछले कुछ हफ़्तों में दिन का तापमान लगभग {{30C}} या उससे ऊपर गया?'

warm_nights:
  background: 0.12
  present:
    en: 'warm nights'
    es: 'noches cálidas'
    pt: 'noites quentes'
    hi: 'गर्म रातें'
  absent:
    en: 'cool nights'
    es: 'noches frescas'
    pt: 'noites frescas'
    hi: 'ठंडी रातें'
  question:
    en: 'Have the nights stayed warm, at about {{20C}} or more?'
    es: '¿Las noches han sido cálidas, de unos {{20C}} o más?'
    pt: 'As noites têm sido quentes, de uns {{20C}} ou mais?'
    hi: 'क्या रातें भी गर्म रही हैं, लगभग {{20C}} या उससे ऊपर?'

dry_soil:
  background: 0.2
  present:
    en: 'dry soil'
    es: 'suelo seco'
    pt: 'solo seco'
    hi: 'सूखी मिट्टी'
  absent:
    en: 'moist soil'
    es: 'suelo húmedo'
    pt: 'solo úmido'
    hi: 'मिट्टी में नमी'
  question:
    en: "Dig a hand's depth into the ridge. Is the soil dry there?"
    es: 'Escarbe una cuarta en el surco. ¿La tierra está seca ahí?'
    pt: 'Cave um palmo na leira. A terra está seca ali?'
    hi: 'मेड़ में एक बित्ता गहरा खोदें। क्या वहाँ मिट्टी सूखी है?'

humid_weather:
  background: 0.3
  present:
    en: 'wet or humid weather'
    es: 'tiempo lluvioso o húmedo'
    pt: 'tempo chuvoso ou úmido'
    hi: 'बारिश, कोहरा या नमी'
  absent:
    en: 'dry weather'
    es: 'tiempo seco'
    pt: 'tempo seco'
    hi: 'सूखा मौसम'
  question:
    en: 'Have there been days of rain, fog or heavy dew that kept the leaves wet?'
    es: '¿Hubo días de lluvia, neblina o mucho rocío que mantuvieron mojadas las hojas?'
    pt: 'Houve dias de chuva, neblina ou muito orvalho que deixaram as folhas molhadas?'
    hi: 'क्या कई दिन बारिश, कोहरा या भारी ओस रही, जिससे पत्तियाँ गीली रहीं?'

cold_wet_soil:
  background: 0.12
  present:
    en: 'cold, wet soil at planting'
    es: 'suelo frío y mojado en la siembra'
    pt: 'solo frio e molhado no plantio'
    hi: 'बुवाई पर ठंडी, गीली मिट्टी'
  absent:
    en: 'good soil at planting'
    es: 'buen suelo en la siembra'
    pt: 'solo bom no plantio'
    hi: 'बुवाई पर मिट्टी ठीक'
  question:
    en: 'Was the soil cold and wet at planting or just after?'
    es: '¿El suelo estaba frío y mojado al sembrar o poco después?'
    pt: 'O solo estava frio e molhado no plantio ou logo depois?'
    hi: 'क्या बुवाई के समय या उसके ठीक बाद मिट्टी ठंडी और गीली थी?'

waterlogged:
  background: 0.06
  present:
    en: 'waterlogged ground'
    es: 'suelo encharcado'
    pt: 'solo encharcado'
    hi: 'खेत में जलभराव'
  absent:
    en: 'no waterlogging'
    es: 'sin encharcamiento'
    pt: 'sem encharcamento'
    hi: 'जलभराव नहीं'
  question:
    en: 'Has the ground been flooded or sodden for a day or more?'
    es: '¿El suelo estuvo inundado o encharcado por un día o más?'
    pt: 'O solo ficou alagado ou encharcado por um dia ou mais?'
    hi: 'क्या खेत में एक दिन या उससे ज़्यादा पानी भरा रहा या कीचड़ रहा?'

strong_wind:
  background: 0.12
  present:
    en: 'strong wind'
    es: 'viento fuerte'
    pt: 'vento forte'
    hi: 'तेज़ हवा'
  absent:
    en: 'no strong wind'
    es: 'sin viento fuerte'
    pt: 'sem vento forte'
    hi: 'तेज़ हवा नहीं'
  question:
    en: 'Was there a strong wind in the days before you noticed it?'
    es: '¿Hubo viento fuerte en los días antes de notarlo?'
    pt: 'Ventou forte nos dias antes de você notar?'
    hi: 'क्या यह दिखने से पहले के दिनों में तेज़ हवा या आँधी चली थी?'

hailstorm:
  background: 0.02
  present:
    en: 'hail'
    es: 'granizo'
    pt: 'granizo'
    hi: 'ओले'
  absent:
    en: 'no hail'
    es: 'sin granizo'
    pt: 'sem granizo'
    hi: 'ओले नहीं पड़े'
  question:
    en: 'Has hail fallen on the field lately?'
    es: '¿Cayó granizo en el lote hace poco?'
    pt: 'Caiu granizo na lavoura há pouco tempo?'
    hi: 'क्या हाल में खेत पर ओले पड़े हैं?'

thunderstorm:
  background: 0.06
  present:
    en: 'a thunderstorm'
    es: 'una tormenta eléctrica'
    pt: 'uma tempestade com raios'
    hi: 'गरज-चमक वाला तूफ़ान'
  absent:
    en: 'no thunderstorm'
    es: 'sin tormenta eléctrica'
    pt: 'sem tempestade com raios'
    hi: 'गरज-चमक नहीं'
  question:
    en: 'Was there a thunderstorm over the field shortly before?'
    es: '¿Hubo una tormenta con rayos sobre el lote poco antes?'
    pt: 'Houve uma tempestade com raios sobre a lavoura pouco antes?'
    hi: 'क्या कुछ दिन पहले खेत के ऊपर गरज के साथ बिजली कड़की थी?'

smog:
  background: 0.04
  present:
    en: 'hazy, polluted air'
    es: 'aire brumoso y contaminado'
    pt: 'ar parado e poluído'
    hi: 'धुंध और प्रदूषण'
  absent:
    en: 'clear air'
    es: 'aire limpio'
    pt: 'ar limpo'
    hi: 'साफ़ हवा'
  question:
    en: 'Were there still, hazy days with polluted air just before?'
    es: '¿Hubo poco antes días sin viento, con bruma y aire contaminado?'
    pt: 'Houve pouco antes dias sem vento, com névoa seca e ar poluído?'
    hi: 'क्या ठीक पहले कुछ दिन हवा थमी रही और प्रदूषण की धुंध छाई रही?'
