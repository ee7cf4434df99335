category: disease
prevalence: common
parts: [tuber]
stages: [bulking, maturation, harvested]
facts:
  always: [corky_scabs]
  usually: [dry_soil]
  sometimes: [limed_soil, manure, dry_spots, short_rotation, recurs, follows_seed_lot]
  rarely: [soft_wet, foul_smell, sudden, insects]
lookAlikes: [powdery_scab, rhizoctonia, swollen_lenticels, wart]
name:
  en: 'Common scab'
  es: 'Sarna común'
  pt: 'Sarna-comum'
  hi: 'सामान्य स्कैब (खुरंड रोग)'
aliases:
  en: ['common scab', 'scab', 'potato scab', 'streptomyces']
  es: ['sarna común', 'sarna', 'roña común']
  pt: ['sarna-comum', 'sarna comum', 'sarna']
  hi: ['सामान्य स्कैब', 'स्कैब', 'खुरंड रोग', 'चेचक रोग', 'khurand rog', 'chechak rog']
symptoms:
  en: 'Rough, corky brown marks on the skin, raised or pitted. The flesh beneath is firm, and the tops look normal.'
  es: 'Costras pardas, ásperas como corcho, levantadas o hundidas. La pulpa de abajo está firme y el follaje se ve normal.'
  pt: 'Marcas marrons e ásperas como cortiça, altas ou fundas. A polpa por baixo é firme e a rama parece normal.'
  hi: 'छिलके पर खुरदरे भूरे खुरंड, उभरे या गड्ढेदार। नीचे का गूदा सख़्त रहता है और बेल ठीक दिखती है।'
tell:
  en: 'dry, corky scabs with no dust inside and firm flesh beneath'
  es: 'costras secas como corcho, sin polvo adentro y con pulpa firme debajo'
  pt: 'crostas secas como cortiça, sem pó dentro e com polpa firme por baixo'
  hi: 'सूखे खुरंड, जिनमें चूरा न हो और नीचे गूदा सख़्त हो'
action:
  en: 'Grade out the worst tubers; the rest need no treatment. Note which ground they came from, for next time.'
  es: 'Separe las papas más afectadas; las demás no necesitan tratamiento. Anote de qué terreno salieron, para la próxima vez.'
  pt: 'Separe as batatas mais atingidas; as outras não precisam de tratamento. Anote de que área saíram, para a próxima vez.'
  hi: 'ज़्यादा खराब आलू छाँट दें; बाकी को इलाज नहीं चाहिए। अगली बार के लिए लिख लें कि ये किस खेत से निकले।'
avoid:
  en: 'Do not add lime, wood ash or fresh manure before potatoes, or plant scabby seed.'
  es: 'No eche cal, ceniza ni estiércol fresco antes de la papa, ni siembre semilla con sarna.'
  pt: 'Não use calcário, cinza ou esterco fresco logo antes da batata, nem plante semente com sarna.'
  hi: 'आलू से पहले चूना, राख या कच्चा गोबर न डालें, और खुरंड वाला बीज न बोएँ।'
confirm:
  en: 'Pare a scab away: the flesh is sound just beneath. Blisters full of brown dust point to powdery scab.'
  es: 'Quite una costra con el cuchillo: justo debajo la pulpa está sana. Ampollas con polvo pardo indican sarna polvorienta.'
  pt: 'Tire uma crosta com a faca: logo abaixo a polpa está sadia. Bolhas cheias de pó marrom indicam sarna-pulverulenta.'
  hi: 'एक खुरंड छीलें: ठीक नीचे गूदा अच्छा मिलेगा। भूरे चूरे से भरे फफोले चूर्णी स्कैब के होते हैं।'
lookAgain:
  en: 'Wash a sample at harvest to set the grade. It does not get worse in store.'
  es: 'Lave una muestra al cosechar para definir la calidad. No empeora en bodega.'
  pt: 'Lave uma amostra na colheita para definir a classe. Não piora no armazém.'
  hi: 'खुदाई पर कुछ आलू धोकर दर्जा तय करें। भंडार में यह नहीं बढ़ता।'
situations:
  - id: tubers_formed
    stages: [bulking, maturation]
    urgency: MONITOR
  - id: tubers_setting
    stages: [tuber_initiation]
    urgency: MONITOR
    action:
      en: 'If tubers are still setting, keep the ridges moist for the next month. Scab enters young skin in dry soil; grade out the worst at harvest.'
      es: 'Si aún se forman papas, mantenga húmedos los surcos durante un mes. La sarna entra por la piel tierna en suelo seco; separe las peores al cosechar.'
      pt: 'Se ainda há batatas se formando, mantenha as leiras úmidas por um mês. A sarna entra pela pele nova em solo seco; separe as piores na colheita.'
      hi: 'कंद अभी बन रहे हों तो अगले एक महीने मेड़ें नम रखें। स्कैब सूखी मिट्टी में कोमल छिलके से घुसता है; खुदाई पर ज़्यादा खराब आलू छाँट दें।'
  - id: seed_crop
    given: [seed_crop]
    urgency: MONITOR
  - id: lifted
    stages: [harvested]
    urgency: NONE
  - id: usual
    urgency: MONITOR
answers:
  recovery: tubers_stay_marked
  yield: quality_not_weight
  spread:
    en: 'It lives in the soil and travels on seed. It does not pass between tubers in store.'
    es: 'Vive en el suelo y viaja en la semilla. No pasa de una papa a otra en bodega.'
    pt: 'Vive no solo e vai com a semente. Não passa de uma batata para outra no armazém.'
    hi: 'यह मिट्टी में रहता है और बीज के साथ जाता है। भंडार में एक आलू से दूसरे में नहीं फैलता।'
  spraying: not_on_tubers
  organic: hygiene_and_rotation
  eating: trim_blemish
  selling: lower_grade
  seed: sound_tubers_only
  storing: store_as_usual
  prevention:
    en: 'Keep the soil moist for four to six weeks from tuber set. Choose a resistant variety and clean seed, and lime after potatoes, not before.'
    es: 'Mantenga el suelo húmedo de cuatro a seis semanas desde que se forman las papas. Use variedad resistente y semilla limpia, y encale después de la papa, no antes.'
    pt: 'Mantenha o solo úmido por quatro a seis semanas desde a formação das batatas. Use variedade resistente e semente limpa, e faça a calagem depois da batata, não antes.'
    hi: 'कंद बनने से चार-छह हफ़्ते तक मिट्टी नम रखें। रोग सहने वाली किस्म और साफ़ बीज लें, और चूना आलू के बाद डालें, पहले नहीं।'
sources:
  - https://gardening.which.co.uk/hc/en-gb/articles/115000808145-Common-scab-on-potatoes
