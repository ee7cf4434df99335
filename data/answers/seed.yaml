not_carried:
  en: 'This is not passed on in the seed. Keep only firm, unmarked tubers from strong plants.'
  es: 'Esto no se transmite por la semilla. Guarde solo papas firmes y sin marcas, de plantas vigorosas.'
  pt: 'Isso não passa pela semente. Guarde só batatas firmes e sem marcas, de plantas vigorosas.'
  hi: 'यह बीज से आगे नहीं जाता। मज़बूत पौधों के सख़्त, बेदाग़ आलू ही रखें।'
sound_tubers_only:
  en: 'Keep only firm, clean tubers from the best part of the crop. Sort them again before planting.'
  es: 'Guarde solo papas firmes y limpias de la mejor parte del cultivo. Vuelva a seleccionarlas antes de sembrar.'
  pt: 'Guarde só batatas firmes e limpas da melhor parte da lavoura. Selecione de novo antes de plantar.'
  hi: 'फसल के सबसे अच्छे हिस्से के सख़्त, साफ़ आलू ही रखें। बुवाई से पहले दोबारा छाँटें।'
carried_in_seed:
  en: 'Do not keep seed from this crop: even tubers that look sound can carry it. Start again with certified seed.'
  es: 'No guarde semilla de este cultivo: hasta las papas de buen aspecto pueden llevarlo. Empiece de nuevo con semilla certificada.'
  pt: 'Não guarde semente desta lavoura: até batatas de boa aparência podem levar o problema. Recomece com semente certificada.'
  hi: 'इस फसल से बीज न रखें: ठीक दिखने वाले आलू में भी यह हो सकता है। अगली बार प्रमाणित बीज लें।'
weak_seed:
  en: 'Affected tubers make weak seed, which may rot or come up unevenly. Choose seed from an unaffected part, or buy fresh.'
  es: 'Las papas afectadas dan semilla débil, que puede pudrirse o nacer dispareja. Elija semilla de una parte sana o compre nueva.'
  pt: 'Batatas atingidas dão semente fraca, que pode apodrecer ou nascer desigual. Escolha semente de uma parte sadia ou compre nova.'
  hi: 'प्रभावित आलू का बीज कमज़ोर होता है; वह सड़ सकता है या एक-सा नहीं उगता। बीज अच्छे हिस्से से चुनें या नया खरीदें।'
herbicide_in_seed:
  en: "Do not keep or sell these as seed: herbicide stored in tubers can deform next season's crop, even if they look normal. Tell your seed certifier, if you have one."
  es: 'No las guarde ni las venda como semilla: el herbicida queda en la papa y puede deformar la próxima siembra, aunque se vea normal. Si certifica semilla, avise al inspector.'
  pt: 'Não guarde nem venda como semente: o herbicida fica na batata e pode deformar o próximo plantio, mesmo que ela pareça normal. Se você certifica semente, avise o responsável.'
  hi: 'इन्हें बीज के लिए न रखें, न बेचें: आलू ठीक दिखें तब भी उनमें जमा दवा अगली फसल बिगाड़ सकती है। बीज प्रमाणित कराते हों तो संस्था को बताएँ।'
