seed_crop:
  background: 0.1
  present:
    en: 'grown for seed'
    es: 'cultivo para semilla'
    pt: 'lavoura para semente'
    hi: 'बीज के लिए फसल'
  absent:
    en: 'not grown for seed'
    es: 'no es para semilla'
    pt: 'não é para semente'
    hi: 'बीज के लिए नहीं'
  question:
    en: 'Is this crop being grown for seed?'
    es: '¿Este cultivo es para semilla?'
    pt: 'Esta lavoura é para semente?'
    hi: 'क्या यह फसल बीज के लिए उगाई जा रही है?'

in_store:
  background: 0.2
  present:
    en: 'tubers in or bound for a store'
    es: 'papas almacenadas o por almacenar'
    pt: 'batatas armazenadas ou a armazenar'
    hi: 'आलू भंडार में हैं या जाने हैं'
  absent:
    en: 'tubers not for storing'
    es: 'papas que no se almacenarán'
    pt: 'batatas que não serão armazenadas'
    hi: 'आलू भंडार में नहीं रखने'
  question:
    en: 'Are these tubers in a store, or going into one?'
    es: '¿Estas papas están almacenadas, o las va a almacenar?'
    pt: 'Estas batatas estão armazenadas, ou vão ser?'
    hi: 'क्या ये आलू भंडार में हैं, या भंडार में रखे जाने हैं?'

harvesting:
  background: 0.15
  present:
    en: 'harvest or sale is close'
    es: 'cosecha o venta cercana'
    pt: 'colheita ou venda próxima'
    hi: 'खुदाई या बिक्री नज़दीक'
  absent:
    en: 'no harvest or sale soon'
    es: 'sin cosecha ni venta próxima'
    pt: 'sem colheita nem venda próxima'
    hi: 'अभी खुदाई या बिक्री नहीं'
  question:
    en: 'Are you harvesting now, or about to harvest or sell?'
    es: '¿Está cosechando ahora, o a punto de cosechar o vender?'
    pt: 'Você está colhendo agora, ou prestes a colher ou vender?'
    hi: 'क्या खुदाई चल रही है, या कुछ ही दिन में खुदाई या बिक्री होनी है?'

source_in_use:
  background: 0.05
  present:
    en: 'the suspect manure or seed is still in use'
    es: 'el abono o la semilla en duda sigue en uso'
    pt: 'o esterco ou a semente suspeita segue em uso'
    hi: 'शक वाली खाद या बीज अब भी इस्तेमाल में'
  absent:
    en: 'the suspect source is no longer in use'
    es: 'la fuente en duda ya no se usa'
    pt: 'a fonte suspeita não é mais usada'
    hi: 'शक वाली खाद या बीज अब बंद'
  question:
    en: 'Is the same manure, compost or seed still being spread or planted?'
    es: '¿Se sigue usando el mismo estiércol, compost o semilla?'
    pt: 'O mesmo esterco, composto ou semente ainda está sendo usado?'
    hi: 'क्या वही गोबर खाद, कम्पोस्ट या बीज अब भी डाला या बोया जा रहा है?'
