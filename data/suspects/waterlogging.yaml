category: environmental
prevalence: occasional
parts: [foliage, tuber]
stages: [sprouting, vegetative, tuber_initiation, bulking, maturation, harvested]
facts:
  always: [waterlogged]
  usually: [hollows, humid_weather, yellowing, wilting, soft_wet]
  sometimes:
    [
      even_pale,
      stunted,
      old_leaves,
      poor_emergence,
      white_pimples,
      foul_smell,
      compacted,
      patches,
      other_plants_hurt,
      neighbours_too,
      sudden,
      cold_wet_soil,
      wheel_tracks,
      black_centre,
    ]
  rarely: [dry_soil, dry_spots, insects, scattered]
lookAlikes: [nitrogen, pink_rot, soft_rot, bacterial_wilt, compaction]
actToday: true
name:
  en: 'Waterlogging'
  es: 'Encharcamiento'
  pt: 'Encharcamento'
  hi: 'जलभराव'
aliases:
  en: ['waterlogging', 'flood damage', 'overwatering']
  es: ['encharcamiento', 'anegamiento', 'exceso de agua']
  pt: ['encharcamento', 'alagamento', 'excesso de água']
  hi: ['जलभराव', 'पानी भरना', 'jalbharav', 'pani bharna']
symptoms:
  en: 'Plants yellow and wilt in sodden ground. Tubers suffocate and start to rot after a day or so under water.'
  es: 'Las plantas amarillean y se marchitan en suelo encharcado. Las papas se asfixian y empiezan a pudrirse tras un día bajo el agua.'
  pt: "As plantas amarelam e murcham em solo encharcado. As batatas sufocam e começam a apodrecer após cerca de um dia debaixo d'água."
  hi: 'पानी भरे खेत में पौधे पीले होकर मुरझाते हैं। करीब एक दिन डूबे रहने पर आलू घुटकर सड़ने लगते हैं।'
tell:
  en: 'damage that matches where the water stood'
  es: 'daño justo donde se estancó el agua'
  pt: 'dano bem onde a água ficou parada'
  hi: 'नुकसान ठीक वहीं, जहाँ पानी खड़ा रहा'
action:
  en: 'Drain off standing water today and stop irrigating. Lift the wet parts separately, and keep those tubers apart.'
  es: 'Drene hoy el agua estancada y suspenda el riego. Coseche aparte las zonas mojadas y no mezcle esas papas.'
  pt: 'Escoe hoje a água parada e suspenda a irrigação. Colha à parte as áreas molhadas e não misture essas batatas.'
  hi: 'आज ही खड़ा पानी निकालें और सिंचाई रोकें। गीले हिस्से की खुदाई अलग करें और वे आलू अलग रखें।'
avoid:
  en: "Don't drive on sodden soil, or feed until it has drained."
  es: 'No meta máquinas al suelo encharcado ni abone hasta que escurra.'
  pt: 'Não entre com máquinas no solo encharcado nem adube até escoar.'
  hi: 'गीले खेत में ट्रैक्टर न चलाएँ और पानी उतरने तक खाद न दें।'
confirm:
  en: 'Dig in a wet and a dry part. Compare the roots, the tubers and the smell.'
  es: 'Escarbe en una parte mojada y en una seca. Compare raíces, papas y olor.'
  pt: 'Cave numa parte molhada e numa seca. Compare raízes, batatas e cheiro.'
  hi: 'गीले और सूखे हिस्से में खोदें। जड़ें, आलू और गंध मिलाकर देखें।'
lookAgain:
  en: 'Dig a few plants three days after the water has gone.'
  es: 'Saque unas plantas tres días después de que baje el agua.'
  pt: 'Arranque algumas plantas três dias depois de a água baixar.'
  hi: 'पानी उतरने के तीन दिन बाद कुछ पौधे खोदकर देखें।'
situations:
  - id: any
    urgency: MONITOR
answers:
  recovery:
    en: 'Plants often recover if the water goes within a day. After longer, expect dead patches and rotten tubers.'
    es: 'Las plantas suelen reponerse si el agua baja en un día. Si dura más, espere manchones muertos y papas podridas.'
    pt: 'As plantas costumam se recuperar se a água baixar em um dia. Se demorar mais, espere reboleiras mortas e batatas podres.'
    hi: 'पानी एक दिन में उतर जाए तो पौधे अक्सर सँभल जाते हैं। ज़्यादा देर रहने पर पौधे मर सकते हैं और आलू सड़ सकते हैं।'
  yield: rot_loss
  spread: not_catching
  spraying: no_spray_helps
  organic: same_advice
  eating:
    en: 'Throw out soft or smelly tubers. If river or drain water flooded the crop, it may be contaminated: ask your food authority before anyone eats it.'
    es: 'Deseche las papas blandas o con mal olor. Si las inundó agua de río o desagüe pueden estar contaminadas: consulte a la autoridad sanitaria antes de comerlas.'
    pt: 'Descarte batatas moles ou com mau cheiro. Se a água veio de rio ou esgoto, pode haver contaminação: consulte a vigilância sanitária antes de comer.'
    hi: 'नरम या बदबूदार आलू फेंक दें। नदी या नाले का पानी भरा हो तो आलू दूषित हो सकते हैं: खाने से पहले खाद्य विभाग से पूछें।'
  selling:
    en: 'Sort hard, sell the sound tubers soon and tell the buyer. After a river or drain flood, ask your food authority first.'
    es: 'Seleccione con rigor, venda pronto las sanas y avise al comprador. Tras una inundación de río o desagüe, consulte antes a la autoridad sanitaria.'
    pt: 'Selecione com rigor, venda logo as sadias e avise o comprador. Após enchente de rio ou esgoto, consulte antes a vigilância sanitária.'
    hi: 'अच्छी तरह छाँटें, ठीक आलू जल्दी बेचें और खरीदार को बताएँ। नदी या नाले की बाढ़ के बाद पहले खाद्य विभाग से पूछें।'
  seed: weak_seed
  storing: do_not_store
  prevention: drainage
sources:
  - 'https://www.plantdepommedeterre.org/en/maladie-ravageur/other-climatic-damage/'
