sudden:
  background: 0.2
  present:
    en: 'it came all at once'
    es: 'apareció de golpe'
    pt: 'apareceu de repente'
    hi: 'अचानक हुआ'
  absent:
    en: 'it came on gradually'
    es: 'apareció poco a poco'
    pt: 'apareceu aos poucos'
    hi: 'धीरे-धीरे हुआ'
  question:
    en: 'Did it appear all at once, within a day or two?'
    es: '¿Apareció de golpe, en uno o dos días?'
    pt: 'Apareceu de uma vez, em um ou dois dias?'
    hi: 'क्या यह एकदम से, एक-दो दिन के अंदर हुआ?'

spreading:
  background: 0.35
  present:
    en: 'it is spreading'
    es: 'sigue avanzando'
    pt: 'continua se espalhando'
    hi: 'फैल रहा है'
  absent:
    en: 'it is not spreading'
    es: 'no avanza'
    pt: 'não está se espalhando'
    hi: 'फैल नहीं रहा'
  question:
    en: 'Is it still spreading, with bigger marks or more plants hit each day?'
    es: '¿Sigue avanzando, con manchas más grandes o más plantas dañadas cada día?'
    pt: 'Continua se espalhando, com manchas maiores ou mais plantas atingidas a cada dia?'
    hi: 'क्या यह अब भी फैल रहा है, यानी रोज़ धब्बे बढ़ रहे हैं या और पौधे चपेट में आ रहे हैं?'

since_emergence:
  background: 0.1
  present:
    en: 'wrong since emergence'
    es: 'mal desde que nacieron'
    pt: 'ruins desde que nasceram'
    hi: 'उगने के समय से ही खराब'
  absent:
    en: 'normal at first'
    es: 'normales al principio'
    pt: 'normais no começo'
    hi: 'शुरू में ठीक थे'
  question:
    en: 'Have the plants looked wrong ever since they came up?'
    es: '¿Las plantas se ven mal desde que nacieron?'
    pt: 'As plantas estão assim desde que nasceram?'
    hi: 'क्या पौधे उगने के समय से ही ऐसे हैं?'

new_growth_clean:
  background: 0.3
  present:
    en: 'new growth is normal'
    es: 'los brotes nuevos salen sanos'
    pt: 'a brotação nova sai sadia'
    hi: 'नई बढ़वार ठीक'
  absent:
    en: 'new growth is affected too'
    es: 'los brotes nuevos también salen mal'
    pt: 'a brotação nova também sai ruim'
    hi: 'नई बढ़वार भी खराब'
  question:
    en: 'Look at the leaves that have grown since it began. Are they normal?'
    es: 'Mire las hojas que han salido desde que empezó. ¿Son normales?'
    pt: 'Olhe as folhas que saíram depois que começou. Elas estão normais?'
    hi: 'दिक्कत शुरू होने के बाद निकली पत्तियाँ देखें। क्या वे ठीक हैं?'

recurs:
  background: 0.12
  present:
    en: 'it happened here before'
    es: 'ya pasó aquí antes'
    pt: 'já aconteceu aqui antes'
    hi: 'यहाँ पहले भी हुआ है'
  absent:
    en: 'it is new here'
    es: 'es nuevo aquí'
    pt: 'é novidade aqui'
    hi: 'यहाँ पहली बार'
  question:
    en: 'Did the same place have this in earlier years?'
    es: '¿Pasó lo mismo en ese lugar en años anteriores?'
    pt: 'Aconteceu a mesma coisa nesse lugar em anos anteriores?'
    hi: 'क्या पिछले सालों में भी इसी जगह ऐसा हुआ था?'

season_end:
  background: 0.12
  present:
    en: 'the crop is near its natural end'
    es: 'el cultivo está terminando su ciclo'
    pt: 'a lavoura está no fim do ciclo'
    hi: 'फसल पकने को है'
  absent:
    en: 'the crop is not yet mature'
    es: 'el cultivo aún no madura'
    pt: 'a lavoura ainda não amadureceu'
    hi: 'फसल अभी पकी नहीं'
  question:
    en: 'Is the crop old and close to its natural end?'
    es: '¿El cultivo ya está cerca del final de su ciclo?'
    pt: 'A lavoura já está perto do fim do ciclo?'
    hi: 'क्या फसल की उम्र पूरी होने को है?'
