export const rating = {
  title: 'क्या यह सही था?',
  correct: 'सही',
  incorrect: 'गलत',
  seenBy: 'रेटिंग वाली फ़ोटो हमारी सहायता टीम देखती है।',
  thanks: 'धन्यवाद। आप इसे कभी भी बदल सकते हैं।',
  yourAnswer: 'आपने बताया: {{name}}',
  correctionTitle: 'पता हो तो बताएँ, यह क्या था?',
  search: 'वजह खोजें',
  noMatch: 'इस नाम से कुछ नहीं मिला। इसे नोट में लिख दें।',
  note: 'नोट (ज़रूरी नहीं)',
};
