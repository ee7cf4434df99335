category: mechanical
prevalence: common
parts: [tuber]
stages: [maturation, harvested]
facts:
  always: [dark_under_skin]
  usually: [rough_handling]
  sometimes: [cold_spell, dry_soil, underfed, grey_flesh, cracks, sudden]
  rarely: [spreading, soft_wet, insects, shallow_tubers]
lookAlikes: [frost, blackheart, heat_stress, dry_rot, machinery_cut]
name:
  en: 'Bruising'
  es: 'Magulladuras'
  pt: 'Machucadura'
  hi: 'आलू में अंदरूनी चोट'
aliases:
  en: ['bruising', 'bruise', 'bruised', 'blackspot bruise', 'shatter bruise']
  es: ['magulladura', 'magulladuras', 'papa golpeada', 'moretón']
  pt: ['machucadura', 'batata machucada', 'batata batida']
  hi: ['अंदरूनी चोट', 'गुम चोट', 'gum chot', 'andaruni chot']
symptoms:
  en: 'Blue-grey or black patches form under unbroken skin a day or two after a knock. Cold tubers may also crack.'
  es: 'Uno o dos días después de un golpe salen manchas azuladas o negras bajo la cáscara entera. Las papas frías también pueden rajarse.'
  pt: 'Um ou dois dias após uma pancada, surgem manchas azuladas ou pretas sob a casca inteira. Batatas frias também podem trincar.'
  hi: 'चोट के एक-दो दिन बाद साबुत छिलके के नीचे नीले-स्लेटी या काले दाग बनते हैं। ठंडे आलू चटक भी सकते हैं।'
tell:
  en: 'firm, dark patches just under sound skin, with no smell'
  es: 'manchas oscuras y firmes justo bajo la cáscara sana, sin olor'
  pt: 'manchas escuras e firmes logo abaixo da casca inteira, sem cheiro'
  hi: 'साबुत छिलके के ठीक नीचे सख़्त, काले दाग, बिना बदबू के'
action:
  en: 'Peel a sample to see how many are bruised, and handle the rest gently. Shorten drops and pad hard surfaces before moving them again.'
  es: 'Pele una muestra para ver cuántas están magulladas y maneje el resto con cuidado. Acorte las caídas y acolche lo duro antes de moverlas otra vez.'
  pt: 'Descasque uma amostra para ver quantas estão machucadas e manuseie o resto com cuidado. Diminua as quedas e forre o que é duro antes de movê-las de novo.'
  hi: 'कुछ आलू छीलकर देखें कि कितनों में चोट है, और बाकी को सँभालकर रखें। दोबारा ढुलाई से पहले गिरने की ऊँचाई घटाएँ और नीचे बोरी बिछाएँ।'
avoid:
  en: "Don't throw sacks, walk on the heap, or move tubers straight from a cold store."
  es: 'No tire los costales, no pise el montón ni mueva papas recién sacadas del frío.'
  pt: 'Não jogue os sacos, não pise no monte nem mexa em batatas recém-saídas do frio.'
  hi: 'बोरियाँ न पटकें, ढेर पर न चलें, और कोल्ड स्टोर से निकलते ही छँटाई न करें।'
confirm:
  en: 'Take 20 tubers after each handling step, keep them warm for two days, then peel them. That shows where the knocks happen.'
  es: 'Tome 20 papas después de cada paso del manejo, déjelas dos días en un lugar tibio y pélelas. Así verá dónde se golpean.'
  pt: 'Pegue 20 batatas após cada etapa do manuseio, deixe dois dias em local morno e descasque. Assim você vê onde elas apanham.'
  hi: 'हर काम के बाद 20 आलू लें, दो दिन गर्म जगह रखें और फिर छीलें। इससे पता चलेगा कि चोट कहाँ लग रही है।'
lookAgain:
  en: 'Peel another sample in two days, and check for rot after two weeks.'
  es: 'Pele otra muestra en dos días y busque pudrición a las dos semanas.'
  pt: 'Descasque outra amostra em dois dias e procure podridão após duas semanas.'
  hi: 'दो दिन बाद कुछ और आलू छीलें, और दो हफ़्ते बाद सड़न देखें।'
otherwise:
  en: 'Patches that grow, soften or smell are a rot. Grey flesh right through points to chilling.'
  es: 'Las manchas que crecen, se ablandan o huelen son pudrición. La pulpa gris por completo apunta a daño por frío.'
  pt: 'Manchas que crescem, amolecem ou cheiram são podridão. Polpa toda cinzenta indica dano por frio.'
  hi: 'दाग बढ़ें, नरम हों या बदबू दें तो यह सड़न है। पूरा गूदा स्लेटी हो तो ठंड लगी है।'
situations:
  - id: harvesting
    given: [harvesting]
    urgency: MEDIUM
    action:
      en: 'Shorten every drop and slow the machines before lifting any more. Lift when the soil is slightly moist and the tubers are above about {{12C}}.'
      es: 'Acorte todas las caídas y baje la velocidad de las máquinas antes de seguir cosechando. Coseche con el suelo algo húmedo y las papas a más de unos {{12C}}.'
      pt: 'Diminua todas as quedas e a velocidade das máquinas antes de colher mais. Colha com o solo levemente úmido e as batatas acima de uns {{12C}}.'
      hi: 'आगे खुदाई से पहले आलू गिरने की ऊँचाई और मशीन की रफ़्तार घटाएँ। खुदाई तब करें जब मिट्टी में हल्की नमी हो और आलू लगभग {{12C}} से गर्म हों।'
  - id: any
    urgency: MONITOR
answers:
  recovery: tubers_stay_marked
  yield: quality_not_weight
  spread: not_catching
  spraying: not_on_tubers
  organic: same_advice
  eating: trim_blemish
  selling: cut_a_sample
  seed: sound_tubers_only
  storing: cure_first
  prevention: gentle_harvest
sources:
  - 'https://idahopotato.com/dr-potato/its-natural-to-have-potato-bruising'
  - 'https://www.plantenplagen.nl/en/plantenplagen/potato-bruising/'
