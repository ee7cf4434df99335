foliage_only:
  en: 'This is a problem of the plant more than of the tubers. Check each one as usual, and throw out any that are green, bitter, soft or rotten.'
  es: 'Es un problema más de la planta que de las papas. Revíselas como siempre y deseche las verdes, amargas, blandas o podridas.'
  pt: 'É um problema mais da planta do que das batatas. Confira cada uma como sempre e descarte as verdes, amargas, moles ou podres.'
  hi: 'यह दिक्कत आलू से ज़्यादा पौधे की है। हमेशा की तरह हर आलू देखें, और हरे, कड़वे, नरम या सड़े आलू फेंक दें।'
trim_blemish:
  en: 'People usually peel firm tubers and cut the marked parts well away. Throw out any that are green, bitter, soft, mouldy or smelly.'
  es: 'Lo usual es pelar las papas firmes y quitar bien la parte marcada. Deseche las verdes, amargas, blandas, con moho o mal olor.'
  pt: 'O comum é descascar as batatas firmes e cortar bem a parte marcada. Descarte as verdes, amargas, moles, mofadas ou com mau cheiro.'
  hi: 'आम तौर पर लोग सख़्त आलू छीलकर दाग़ी हिस्सा अच्छी तरह काट देते हैं। हरे, कड़वे, नरम, फफूंद लगे या बदबूदार आलू फेंक दें।'
discard_rotten:
  en: 'Do not eat rotting or mouldy tubers, or feed them to animals. Cut open the firm ones from the same lot and check them before cooking.'
  es: 'No coma papas podridas o con moho, ni las dé a los animales. Corte y revise las firmes del mismo lote antes de cocinarlas.'
  pt: 'Não coma batatas podres ou mofadas, nem dê aos animais. Corte e confira as firmes do mesmo lote antes de cozinhar.'
  hi: 'सड़े या फफूंद लगे आलू न खाएँ, न पशुओं को दें। उसी ढेर के सख़्त आलू भी पकाने से पहले काटकर देख लें।'
herbicide_residue:
  en: 'Tubers may hold herbicide residue, which a photo cannot show. Do not eat them or feed them to animals until a laboratory or your food authority has advised you.'
  es: 'Las papas pueden tener residuos de herbicida, y una foto no los muestra. No las coma ni las dé a los animales hasta consultar a un laboratorio o a la autoridad sanitaria.'
  pt: 'As batatas podem ter resíduo de herbicida, e foto não mostra isso. Não coma nem dê aos animais antes de ouvir um laboratório ou a vigilância sanitária.'
  hi: 'आलू में खरपतवारनाशी का अंश हो सकता है, जो फ़ोटो से पता नहीं चलता। प्रयोगशाला या खाद्य विभाग की सलाह मिलने तक इन्हें न खाएँ, न पशुओं को दें।'
poisonous_parts:
  en: 'Never eat potato berries, leaves, sprouts, or green or bitter tubers: they are poisonous. If someone has, call a doctor or poison centre now.'
  es: 'Nunca coma los frutos, hojas o brotes de la papa, ni papas verdes o amargas: son tóxicos. Si alguien los comió, llame ya a un médico o centro de toxicología.'
  pt: 'Nunca coma frutos, folhas ou brotos da batata, nem batatas verdes ou amargas: são tóxicos. Se alguém comeu, ligue já para um médico ou centro de intoxicações.'
  hi: 'आलू के फल, पत्ते, अंकुर और हरे या कड़वे आलू कभी न खाएँ: ये ज़हरीले होते हैं। किसी ने खा लिए हों तो तुरंत डॉक्टर से संपर्क करें।'
usual_checks:
  en: 'A photo cannot judge food, so make the usual checks. Throw out green, bitter, soft or rotten tubers, and after any spray wait as long as its label says.'
  es: 'Una foto no basta para juzgar un alimento; revise como siempre. Deseche las papas verdes, amargas, blandas o podridas, y tras fumigar espere lo que indique la etiqueta.'
  pt: 'Foto não basta para julgar um alimento; confira como sempre. Descarte batatas verdes, amargas, moles ou podres e, depois de pulverizar, respeite a carência da bula.'
  hi: 'फ़ोटो से खाने की परख नहीं होती, इसलिए हमेशा की तरह जाँचें। हरे, कड़वे, नरम या सड़े आलू फेंक दें, और छिड़काव के बाद लेबल पर लिखे दिन तक रुकें।'
