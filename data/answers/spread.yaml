not_catching:
  en: 'It is not an infection, so it does not pass from plant to plant or tuber to tuber. More may show it if they met the same conditions.'
  es: 'No es una infección, así que no pasa de una planta o papa a otra. Puede verse en más si vivieron las mismas condiciones.'
  pt: 'Não é infecção, então não passa de uma planta ou batata para outra. Pode aparecer em mais, se passaram pelas mesmas condições.'
  hi: 'यह संक्रमण नहीं है, इसलिए एक पौधे या आलू से दूसरे में नहीं फैलता। जिन पर वही हालात बीते, उनमें भी दिख सकता है।'
wind_and_splash:
  en: 'Spores travel on wind and splashing water, and infect wet leaves. Work in the affected part last, when the leaves are dry.'
  es: 'Las esporas viajan con el viento y las salpicaduras, e infectan hojas mojadas. Trabaje la parte afectada al final, con las hojas secas.'
  pt: 'Os esporos vão com o vento e os respingos, e infectam folhas molhadas. Trabalhe na parte atingida por último, com as folhas secas.'
  hi: 'बीजाणु हवा और पानी के छींटों से फैलकर गीली पत्तियों को पकड़ते हैं। प्रभावित हिस्से में सबसे बाद में, पत्तियाँ सूखने पर जाएँ।'
soil_and_seed:
  en: 'It moves with seed tubers, soil and run-off water. Clean boots, tools and machines before going to another field.'
  es: 'Se mueve con la semilla, la tierra y el agua que escurre. Limpie botas, herramientas y máquinas antes de ir a otro lote.'
  pt: 'Vai com a batata-semente, a terra e a enxurrada. Limpe botas, ferramentas e máquinas antes de ir para outra área.'
  hi: 'यह बीज आलू, मिट्टी और बहते पानी के साथ जाता है। दूसरे खेत में जाने से पहले जूते, औज़ार और मशीनें साफ़ करें।'
insects_and_seed:
  en: 'Insects carry it from sick plants to sound ones, and the tubers can carry it into next season.'
  es: 'Los insectos lo llevan de plantas enfermas a sanas, y las papas pueden pasarlo a la próxima siembra.'
  pt: 'Os insetos levam das plantas doentes para as sadias, e as batatas podem levar para o próximo plantio.'
  hi: 'कीड़े इसे बीमार पौधों से स्वस्थ पौधों तक ले जाते हैं, और कंदों के साथ यह अगली फसल में पहुँच सकता है।'
pest_moves:
  en: 'They breed and move on to nearby plants, faster in warm weather. Check the field edges and the plants around.'
  es: 'Se multiplican y pasan a las plantas vecinas, más rápido con calor. Revise los bordes del lote y las plantas de alrededor.'
  pt: 'Eles se multiplicam e passam para as plantas vizinhas, mais rápido no calor. Olhe as bordas da lavoura e as plantas em volta.'
  hi: 'ये बढ़ते हैं और पास के पौधों पर जाते हैं, गर्मी में और तेज़ी से। खेत के किनारे और आसपास के पौधे जाँचें।'
tuber_to_tuber:
  en: 'It can pass to other tubers, above all wet or wounded ones in a warm heap. Keep the lot dry, aired and apart.'
  es: 'Puede pasar a otras papas, sobre todo mojadas o heridas en un montón caliente. Mantenga el lote seco, ventilado y aparte.'
  pt: 'Pode passar para outras batatas, principalmente molhadas ou feridas num monte quente. Deixe o lote seco, arejado e separado.'
  hi: 'यह दूसरे आलू में जा सकता है, ख़ासकर गर्म ढेर में गीले या चोट खाए आलू में। इस ढेर को सूखा, हवादार और अलग रखें।'
nothing_to_spread:
  en: 'There is nothing here that would spread.'
  es: 'Aquí no hay nada que se contagie.'
  pt: 'Aqui não há nada que se espalhe.'
  hi: 'इसमें फैलने वाली कोई बात नहीं है।'
