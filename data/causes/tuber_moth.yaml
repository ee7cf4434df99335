category: pest
prevalence: occasional
regulated: true
parts: [foliage, tuber]
stages: [tuber_initiation, bulking, maturation, harvested]
facts:
  always: [frass_tunnels, blotch_mines]
  usually: [small_moths, insects]
  sometimes:
    [
      hot_weather,
      dry_soil,
      in_store,
      shallow_tubers,
      narrow_holes,
      holes,
      dead_tip,
      field_edge,
      spreading,
      saved_seed,
      young_leaves,
    ]
  rarely: [waterlogged, white_mould, strips, hard_worms]
lookAlikes: [leafminer, wireworm, slugs_grubs]
name:
  en: 'Potato tuber moth'
  es: 'Polilla de la papa'
  pt: 'Traça-da-batata'
  hi: 'आलू कंद शलभ (आलू का पतंगा)'
aliases:
  en: ['potato tuber moth', 'tuber moth', 'tuberworm', 'phthorimaea', 'tecia']
  es: ['polilla de la papa', 'polilla', 'palomilla de la papa', 'polilla guatemalteca']
  pt: ['traça-da-batata', 'traça da batata', 'traça']
  hi: ['आलू कंद शलभ', 'कंद शलभ', 'आलू का पतंगा', 'कंद पतंगा', 'aloo ka patanga', 'kand shalabh']
symptoms:
  en: 'Small pale caterpillars make see-through blisters in leaves and bore into shoot tips. Little grey moths flit up at dusk.'
  es: 'Gusanitos pálidos hacen ampollas transparentes en las hojas y barrenan los brotes. Al atardecer vuelan polillas grises y chicas.'
  pt: 'Lagartinhas claras fazem bolhas transparentes nas folhas e furam os ponteiros. Ao entardecer voam pequenas mariposas cinzentas.'
  hi: 'छोटी हल्के रंग की सूँडियाँ पत्तियों में पारदर्शी फफोले बनाती हैं और कोंपलों में घुसती हैं। शाम को छोटे स्लेटी पतंगे उड़ते हैं।'
tell:
  en: 'leaf blisters or tuber tunnels filled with droppings, and a small pale caterpillar'
  es: 'ampollas en las hojas o túneles en la papa llenos de excremento, y un gusanito pálido'
  pt: 'bolhas nas folhas ou galerias na batata cheias de fezes, e uma lagartinha clara'
  hi: 'पत्ती के फफोलों या आलू की सुरंगों में भरा मल, और एक छोटी हल्के रंग की सूँडी'
action:
  en: 'Ridge up well and water to close cracks, keeping moths off the tubers. Lift promptly when ready, and bring the crop in the same day.'
  es: 'Aporque bien y riegue para cerrar grietas, así la polilla no llega abajo. Coseche apenas esté listo y guarde la papa ese mismo día.'
  pt: 'Faça boa amontoa e irrigue para fechar rachaduras, barrando a traça. Colha assim que estiver pronta e recolha no mesmo dia.'
  hi: 'अच्छी मिट्टी चढ़ाएँ और सिंचाई से दरारें भरें, ताकि पतंगे कंदों तक न पहुँचें। तैयार होते ही खोदें और उसी दिन आलू उठा लें।'
avoid:
  en: 'Do not leave dug tubers out overnight, or cover them with the tops. Never dust food potatoes with field insecticide.'
  es: 'No deje papa cosechada afuera de noche ni la tape con el follaje. Nunca eche insecticida de campo a la papa de consumo.'
  pt: 'Não deixe batata colhida ao relento nem cubra com a rama. Nunca ponha inseticida de lavoura em batata de consumo.'
  hi: 'खोदे आलू रात भर खेत में न छोड़ें, न बेल से ढकें। खाने के आलू पर खेत वाला कीटनाशक कभी न बुरकें।'
confirm:
  en: 'Open a blister or tunnel, and look for droppings and a pale caterpillar with a dark head.'
  es: 'Abra una ampolla o un túnel y busque excremento y un gusanito pálido de cabeza oscura.'
  pt: 'Abra uma bolha ou galeria e procure fezes e uma lagartinha clara de cabeça escura.'
  hi: 'फफोला या सुरंग खोलकर मल और गहरे सिर वाली हल्की सूँडी देखें।'
lookAgain:
  en: 'Check every week for new damage, soil cracks and bare tubers.'
  es: 'Revise cada semana si hay daño nuevo, grietas y papas destapadas.'
  pt: 'Veja toda semana se há dano novo, rachaduras e batatas expostas.'
  hi: 'हर हफ़्ते नया नुकसान, मिट्टी की दरारें और खुले आलू देखें।'
situations:
  - id: tubers_in_store
    part: tuber
    given: [in_store]
    urgency: URGENT
    symptoms: &tuberSymptoms
      en: 'Tunnels full of droppings run in from the eyes, with little heaps at their mouths. Rot often follows.'
      es: 'Túneles llenos de excremento entran por los ojos, con montoncitos en la boca. A menudo sigue la pudrición.'
      pt: 'Galerias cheias de fezes entram pelos olhos, com montinhos na entrada. Muitas vezes vem podridão depois.'
      hi: 'आँखों से अंदर जाती, मल से भरी सुरंगें, जिनके मुँह पर बुरादे जैसी ढेरी होती है। बाद में अक्सर सड़न लगती है।'
    action: &sortToday
      en: 'Sort the lot today, and bury every tunnelled tuber deep. Clean the store and sacks, screen the openings, and keep the rest as cool as you can.'
      es: 'Seleccione el lote hoy y entierre hondo toda papa picada. Limpie bodega y costales, ponga malla en las aberturas y mantenga el resto lo más fresco posible.'
      pt: 'Selecione o lote hoje e enterre fundo toda batata brocada. Limpe o armazém e os sacos, ponha tela nas aberturas e deixe o resto o mais fresco possível.'
      hi: 'आज ही माल छाँटें और सुरंग वाला हर आलू गहरा दबा दें। भंडार और बोरियाँ साफ़ करें, खुली जगहों पर जाली लगाएँ और बाकी आलू जितना हो सके ठंडे रखें।'
    lookAgain: &tuberLookAgain
      en: 'Check the eyes for fresh droppings twice a week.'
      es: 'Revise dos veces por semana si hay excremento fresco en los ojos.'
      pt: 'Veja duas vezes por semana se há fezes novas nos olhos.'
      hi: 'हफ़्ते में दो बार आँखों पर ताज़ा बुरादा देखें।'
    recovery: &tuberRecovery
      en: 'Tunnelled tubers are lost. The rest can keep, if you stop the moths breeding among them.'
      es: 'Las papas picadas se pierden. Las demás pueden durar, si impide que la polilla se críe entre ellas.'
      pt: 'As batatas brocadas se perdem. As outras podem durar, se a traça não se criar entre elas.'
      hi: 'सुरंग वाले आलू बेकार हो गए। पतंगों को पनपने से रोक लें तो बाकी टिक सकते हैं।'
  - id: lifted_tubers
    part: tuber
    stages: [harvested]
    urgency: URGENT
    symptoms: *tuberSymptoms
    action: *sortToday
    lookAgain: *tuberLookAgain
    recovery: *tuberRecovery
  - id: tubers
    part: tuber
    urgency: MEDIUM
    symptoms: *tuberSymptoms
    recovery: *tuberRecovery
  - id: usual
    urgency: MEDIUM
answers:
  recovery:
    en: 'The plants cope with mined leaves. The real loss is in the tubers, so keep those covered.'
    es: 'Las plantas aguantan las hojas minadas. La pérdida de verdad está en las papas; manténgalas tapadas.'
    pt: 'As plantas aguentam as folhas minadas. A perda de verdade é nas batatas; mantenha-as cobertas.'
    hi: 'पौधे पत्तियों का नुकसान सह लेते हैं। असली नुकसान कंदों में होता है, इसलिए उन्हें ढका रखें।'
  yield:
    en: 'The field yield changes little, but in a warm store the moth can spoil most of a lot in a few months.'
    es: 'El rendimiento en campo cambia poco, pero en bodega tibia la polilla puede dañar casi todo un lote en pocos meses.'
    pt: 'A produção no campo muda pouco, mas em armazém quente a traça pode estragar quase todo o lote em poucos meses.'
    hi: 'खेत की पैदावार पर कम असर होता है, पर गर्म भंडार में यह कीट कुछ महीनों में लगभग पूरा माल खराब कर सकता है।'
  spread: pest_moves
  spraying:
    en: 'Sprays do not reach caterpillars inside tubers; ridging and prompt lifting do more. Use pheromone traps and local advice to time any field spray.'
    es: 'Las aplicaciones no llegan al gusano dentro de la papa; rinde más aporcar y cosechar a tiempo. Use trampas de feromona y asesoría local para decidir si fumiga.'
    pt: 'Pulverização não alcança a lagarta dentro da batata; amontoa e colheita na hora rendem mais. Use armadilhas de feromônio e orientação local para decidir se pulveriza.'
    hi: 'आलू के अंदर की सूँडी तक छिड़काव नहीं पहुँचता; मिट्टी चढ़ाना और समय पर खुदाई ज़्यादा काम आते हैं। खेत में छिड़काव का समय फेरोमोन ट्रैप और स्थानीय सलाह से तय करें।'
  organic:
    en: 'High ridges, moist soil, prompt lifting and a screened, clean store do most of the work. Pheromone traps show when moths arrive.'
    es: 'Aporque alto, suelo húmedo, cosecha a tiempo y bodega limpia con malla hacen casi todo. Las trampas de feromona avisan cuándo llega la polilla.'
    pt: 'Amontoa alta, solo úmido, colheita na hora e armazém limpo e telado fazem quase tudo. Armadilhas de feromônio avisam quando a traça chega.'
    hi: 'ऊँची मेड़, नम मिट्टी, समय पर खुदाई और जाली लगा साफ़ भंडार ज़्यादातर काम कर देते हैं। फेरोमोन ट्रैप से पतंगों के आने का पता चलता है।'
  eating:
    en: 'Throw out tunnelled tubers, which are fouled and often rotten. Cut open the others from that lot before cooking.'
    es: 'Deseche las papas picadas, que quedan sucias y a menudo podridas. Corte las demás de ese lote antes de cocinarlas.'
    pt: 'Descarte as batatas brocadas, que ficam sujas e muitas vezes podres. Corte as outras do lote antes de cozinhar.'
    hi: 'सुरंग वाले आलू फेंक दें; वे गंदे और अक्सर सड़े होते हैं। उस ढेर के बाकी आलू पकाने से पहले काटकर देखें।'
  selling: ask_authority
  seed: carried_in_seed
  storing: do_not_store
  prevention:
    en: 'Plant clean seed deep, keep the ridges full and free of cracks, and leave no tubers in the field. Empty and clean the store between crops.'
    es: 'Siembre honda la semilla sana, mantenga el aporque alto y sin grietas, y no deje papas en el campo. Vacíe y limpie la bodega entre cosechas.'
    pt: 'Plante fundo a semente sadia, mantenha as leiras cheias e sem rachaduras, e não deixe batatas no campo. Esvazie e limpe o armazém entre as safras.'
    hi: 'स्वस्थ बीज गहरा बोएँ, मेड़ें भरी और बिना दरार रखें, और खेत में आलू न छोड़ें। दो फसलों के बीच भंडार खाली करके साफ़ करें।'
sources:
  - https://www.crop.bayer.com.au/pests/pests/potato-moth
  - https://archivo.inforegion.pe/previenen-ingreso-de-polilla-de-la-papa-en-amazonas
