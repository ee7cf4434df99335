category: disease
prevalence: occasional
parts: [foliage]
stages: [tuber_initiation, bulking, maturation]
facts:
  always: [humid_weather]
  usually: [grey_mould, tip_wedge, leaf_spots, old_leaves]
  sometimes:
    [
      stem_lesions,
      dark_blotches,
      edge_scorch,
      scorched,
      yellowing,
      cold_spell,
      spreading,
      season_end,
    ]
  rarely: [sudden, hot_weather, covered_spared, strips, since_emergence, insects, looks_healthy]
lookAlikes: [late_blight, early_blight, white_mould]
name:
  en: 'Grey mould'
  es: 'Moho gris'
  pt: 'Mofo-cinzento'
  hi: 'स्लेटी फफूंद (ग्रे मोल्ड)'
aliases:
  en: ['grey mould', 'gray mold', 'grey mold', 'botrytis']
  es: ['moho gris', 'botritis', 'pudrición gris']
  pt: ['mofo-cinzento', 'mofo cinzento', 'botrítis']
  hi: ['स्लेटी फफूंद', 'ग्रे मोल्ड', 'धूसर फफूंद', 'sleti fafund']
symptoms:
  en: 'A tan wedge spreads from a leaf tip, a wound or a fallen petal. In damp weather it grows a grey-brown fuzz, mostly low in a thick canopy.'
  es: 'Una cuña color canela avanza desde la punta de la hoja, una herida o un pétalo caído. Con humedad echa una pelusa gris parda, sobre todo abajo en follaje tupido.'
  pt: 'Uma cunha cor de palha avança da ponta da folha, de um ferimento ou de uma pétala caída. Com umidade solta mofo cinza-pardo, mais na parte baixa da rama fechada.'
  hi: 'पत्ती की नोक, चोट या गिरी पंखुड़ी से हल्का भूरा तिकोना धब्बा बढ़ता है। नमी में उस पर स्लेटी-भूरी फफूंद आती है, ज़्यादातर घनी फसल में नीचे की ओर।'
tell:
  en: 'grey-brown fuzz, not white, on a tan wedge from the leaf tip'
  es: 'pelusa gris parda, no blanca, sobre una cuña seca desde la punta de la hoja'
  pt: 'mofo cinza-pardo, não branco, numa cunha seca a partir da ponta da folha'
  hi: 'पत्ती की नोक के तिकोने धब्बे पर स्लेटी-भूरी फफूंद, सफ़ेद नहीं'
action:
  en: 'Check that the fuzz is grey, not white, to rule out late blight. Then water less often, in the morning, so that the leaves dry.'
  es: 'Compruebe que la pelusa sea gris, no blanca, para descartar tizón tardío. Luego riegue menos seguido y por la mañana, para que las hojas se sequen.'
  pt: 'Confira se o mofo é cinza, não branco, para descartar a requeima. Depois irrigue menos vezes e de manhã, para as folhas secarem.'
  hi: 'पछेती झुलसा से फ़र्क करने के लिए देखें कि फफूंद स्लेटी है, सफ़ेद नहीं। फिर सिंचाई कम बार और सुबह करें, ताकि पत्तियाँ सूख जाएँ।'
avoid:
  en: 'Do not add nitrogen, water in the evening or bruise the tops.'
  es: 'No agregue nitrógeno, no riegue al atardecer ni maltrate el follaje.'
  pt: 'Não ponha mais nitrogênio, não irrigue no fim do dia nem machuque a rama.'
  hi: 'और यूरिया न डालें, शाम को पानी न दें और बेल को चोट न पहुँचाएँ।'
confirm:
  en: 'Bag a leaf with damp paper for 24 hours. Grey fuzz on the dead part is this; white down at its green edge is late blight.'
  es: 'Embolse una hoja con papel húmedo 24 horas. Pelusa gris sobre lo muerto es esto; pelusa blanca en el borde verde es tizón tardío.'
  pt: 'Ensaque uma folha com papel úmido por 24 horas. Mofo cinza na parte morta é isto; mofo branco na borda verde é requeima.'
  hi: 'पत्ती को नम कागज़ के साथ 24 घंटे थैली में रखें। मरे हिस्से पर स्लेटी फफूंद यही रोग है; हरे किनारे पर सफ़ेद फफूंद पछेती झुलसा है।'
lookAgain:
  en: 'Look in three days. Fast spread to healthy top leaves suggests late blight.'
  es: 'Revise en tres días. Si pasa rápido a hojas sanas de arriba, sospeche de tizón tardío.'
  pt: 'Olhe em três dias. Se passar rápido para folhas sadias de cima, suspeite de requeima.'
  hi: 'तीन दिन बाद देखें। ऊपर की स्वस्थ पत्तियों पर तेज़ी से फैले तो पछेती झुलसा का शक करें।'
situations:
  - id: usual
    urgency: MONITOR
answers:
  recovery:
    en: 'Usually, yes. It feeds on weak or injured leaves, and stops when the weather dries.'
    es: 'Por lo general, sí. Vive de hojas débiles o heridas y se detiene cuando el tiempo se seca.'
    pt: 'Em geral, sim. Vive de folhas fracas ou feridas e para quando o tempo seca.'
    hi: 'आम तौर पर हाँ। यह कमज़ोर या चोट खाई पत्तियों पर पलती है और मौसम सूखते ही रुक जाती है।'
  yield: small_loss
  spread: wind_and_splash
  spraying:
    en: 'It seldom needs a spray of its own. Keep up your late blight programme, and ask an adviser if stems start to rot.'
    es: 'Rara vez necesita una aplicación propia. Siga su plan contra el tizón tardío y consulte a un técnico si se pudren los tallos.'
    pt: 'Raramente pede pulverização própria. Mantenha o programa contra requeima e consulte um agrônomo se as hastes apodrecerem.'
    hi: 'इसके लिए अलग छिड़काव कम ही चाहिए। पछेती झुलसा का बचाव जारी रखें, और तने सड़ने लगें तो सलाहकार से पूछें।'
  organic: dry_leaves
  eating: foliage_only
  selling: sell_as_usual
  seed: sound_tubers_only
  storing: cure_first
  prevention:
    en: 'Give plants room, go easy on nitrogen, and water early so that leaves are dry by night.'
    es: 'Dé espacio a las plantas, modere el nitrógeno y riegue temprano para que las hojas lleguen secas a la noche.'
    pt: 'Dê espaço às plantas, modere o nitrogênio e irrigue cedo para as folhas chegarem secas à noite.'
    hi: 'पौधों में दूरी रखें, यूरिया ज़्यादा न डालें और पानी सुबह दें, ताकि रात तक पत्तियाँ सूख जाएँ।'
sources: []
