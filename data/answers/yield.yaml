no_loss:
  en: 'This should not cost you any yield.'
  es: 'Esto no debería bajarle el rendimiento.'
  pt: 'Isso não deve reduzir a sua produção.'
  hi: 'इससे पैदावार घटनी नहीं चाहिए।'
small_loss:
  en: 'The loss is usually small, unless most plants are badly hit.'
  es: 'La pérdida suele ser pequeña, salvo que casi todas las plantas estén muy afectadas.'
  pt: 'A perda costuma ser pequena, a não ser que quase todas as plantas estejam muito atingidas.'
  hi: 'नुकसान आम तौर पर थोड़ा होता है, जब तक ज़्यादातर पौधे बुरी तरह प्रभावित न हों।'
depends_on_leaf_loss:
  en: 'It depends on how much leaf is lost, and when. It costs most while tubers are setting and swelling, and little near the end.'
  es: 'Depende de cuánta hoja se pierda y cuándo. Cuesta más mientras las papas se forman y engrosan, y poco al final.'
  pt: 'Depende de quanta folha se perde e quando. Pesa mais enquanto as batatas se formam e crescem, e pouco no fim.'
  hi: 'यह इस पर है कि कितनी पत्तियाँ गईं और कब। कंद बनते और बढ़ते समय नुकसान सबसे ज़्यादा होता है, आख़िर में कम।'
smaller_tubers:
  en: 'If it lasts, expect fewer or smaller tubers. The earlier it began, the more it costs.'
  es: 'Si sigue, espere menos papas o más chicas. Cuanto antes empezó, más se pierde.'
  pt: 'Se continuar, espere menos batatas ou batatas menores. Quanto mais cedo começou, maior a perda.'
  hi: 'ऐसा ही रहा तो आलू कम या छोटे बनेंगे। जितना जल्दी शुरू हुआ, उतना ज़्यादा नुकसान होगा।'
per_plant:
  en: 'Each affected plant gives little, so the loss follows how many there are. Count them among 100 plants in a few places.'
  es: 'Cada planta afectada rinde poco, así que la pérdida depende de cuántas sean. Cuéntelas entre 100 plantas en varios puntos.'
  pt: 'Cada planta atingida produz pouco, então a perda depende de quantas são. Conte em 100 plantas, em alguns pontos.'
  hi: 'हर प्रभावित पौधा कम आलू देता है, इसलिए नुकसान उनकी गिनती पर है। दो-तीन जगह 100 पौधों में गिनकर देखें।'
quality_not_weight:
  en: 'The weight changes little, but fewer tubers will make the best grade.'
  es: 'El peso cambia poco, pero habrá menos papa de primera.'
  pt: 'O peso muda pouco, mas sobra menos batata de primeira.'
  hi: 'वज़न पर कम असर पड़ता है, पर अच्छे दर्जे के आलू कम निकलेंगे।'
rot_loss:
  en: 'Rotten tubers are lost, and the loss can grow after lifting. Cut 20 from different places to see the share.'
  es: 'Las papas podridas se pierden, y la pérdida puede crecer tras la cosecha. Corte 20 de distintos sitios para ver cuántas son.'
  pt: 'As batatas podres se perdem, e a perda pode aumentar depois da colheita. Corte 20 de pontos diferentes para ver quantas são.'
  hi: 'सड़े आलू बेकार हो गए, और खुदाई के बाद नुकसान बढ़ सकता है। अलग-अलग जगह से 20 आलू काटकर अंदाज़ा लगाएँ।'
