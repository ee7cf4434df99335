new_growth_recovers:
  en: 'Marked leaves stay marked, but once the cause is gone the new ones come sound. Judge by the new growth in a week or two.'
  es: 'Las hojas marcadas quedan así, pero al quitar la causa las nuevas salen sanas. Fíjese en los brotes nuevos en una o dos semanas.'
  pt: 'As folhas marcadas ficam assim, mas sem a causa as novas saem sadias. Avalie pela brotação nova em uma ou duas semanas.'
  hi: 'खराब पत्तियाँ वैसी ही रहेंगी, पर कारण हटते ही नई पत्तियाँ ठीक निकलेंगी। एक-दो हफ़्ते बाद नई बढ़वार देखकर तय करें।'
after_feeding:
  en: 'Young plants usually pick up in one to two weeks once the shortage is put right. Dead patches stay, and an old crop gains little.'
  es: 'Las plantas jóvenes suelen reponerse en una o dos semanas al corregir la falta. Lo seco no reverdece, y un cultivo viejo gana poco.'
  pt: 'Plantas novas costumam reagir em uma ou duas semanas depois de corrigida a falta. O que secou não volta, e lavoura velha ganha pouco.'
  hi: 'कमी पूरी होने पर छोटे पौधे अक्सर एक-दो हफ़्ते में सँभल जाते हैं। सूखे हिस्से हरे नहीं होते, और पकती फसल को कम फ़ायदा होता है।'
plant_lost:
  en: 'Affected plants do not get better. Put your effort into the sound ones.'
  es: 'Las plantas afectadas no se recuperan. Dedique su esfuerzo a las sanas.'
  pt: 'As plantas atingidas não se recuperam. Dedique seu esforço às sadias.'
  hi: 'प्रभावित पौधे ठीक नहीं होते। अपनी मेहनत स्वस्थ पौधों को बचाने में लगाएँ।'
tubers_stay_marked:
  en: 'Marked tubers stay marked. What you can change is how the rest are lifted, sorted and kept.'
  es: 'Las papas marcadas quedan así. Lo que sí puede cambiar es cómo cosecha, selecciona y guarda las demás.'
  pt: 'As batatas marcadas ficam assim. O que dá para mudar é como você colhe, seleciona e guarda as outras.'
  hi: 'दाग़ी आलू दाग़ी ही रहेंगे। बाकी आलू की खुदाई, छँटाई और रखरखाव आपके हाथ में है।'
rot_is_final:
  en: 'Rotting tubers cannot be saved. Sorting them out quickly can save the rest.'
  es: 'Las papas que se pudren no tienen arreglo. Sacarlas pronto puede salvar las demás.'
  pt: 'Batata que está apodrecendo não tem volta. Separar logo pode salvar as outras.'
  hi: 'सड़ते आलू बचाए नहीं जा सकते। उन्हें जल्दी छाँट देने से बाकी बच सकते हैं।'
wounds_heal:
  en: 'Shallow wounds cork over in about two weeks in a dark, airy place at {{12C}} to {{15C}}. The scar stays.'
  es: 'Las heridas leves cicatrizan en unas dos semanas en un lugar oscuro y ventilado, entre {{12C}} y {{15C}}. La marca queda.'
  pt: 'Ferimentos rasos cicatrizam em cerca de duas semanas em local escuro e arejado, entre {{12C}} e {{15C}}. A marca fica.'
  hi: 'हल्के घाव अँधेरी, हवादार जगह में {{12C}} से {{15C}} पर करीब दो हफ़्ते में भर जाते हैं। निशान रह जाता है।'
nothing_wrong:
  en: 'There is nothing to recover from. Carry on with your usual care.'
  es: 'No hay nada de qué recuperarse. Siga con sus cuidados de siempre.'
  pt: 'Não há do que se recuperar. Siga com os cuidados de sempre.'
  hi: 'ठीक करने जैसा कुछ नहीं है। रोज़ की देखभाल जारी रखें।'
