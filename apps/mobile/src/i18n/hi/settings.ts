export const settings = {
  temperature: 'तापमान',
  notifications: 'सूचनाएँ',
  pushOn: 'ये ऐप खुला होने पर आती हैं, इसलिए हर सुबह ऐप खोलें।',
  pushOff: 'ये “चेतावनी” में फिर भी दिखेंगी।',
  plan: {
    free: 'मुफ़्त प्लान',
    pro: 'Pro प्लान',
  },
  account: 'खाता',
  signOut: 'साइन आउट करें',
  unsentTitle: 'बिना भेजी फ़ोटो: {{photos}}',
  unsentText: 'साइन आउट करने पर ये बिना जाँच के इस फ़ोन से मिट जाएँगी।',
  delete: 'मेरा खाता मिटाएँ',
  deleteTitle: 'अपना खाता मिटाएँ?',
  deleteText: 'आपके खेत, फ़ोटो, जाँचें, चैट और Pro का बचा समय तुरंत मिट जाएगा। यह वापस नहीं मिलेगा।',
  deleteConfirm: 'सब मिटाएँ',
  deleted: 'आपका खाता मिटा दिया गया।',
};
