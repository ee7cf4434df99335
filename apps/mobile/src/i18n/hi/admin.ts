export const admin = {
  title: 'एडमिन',
  show: 'दिखाएँ',
  views: {
    all: 'सभी',
    incorrect: 'गलत',
    byLabel: 'कारण से',
  },
  empty: 'कोई राय नहीं मिली',
  emptyText: 'किसान अपनी जाँच पर राय देंगे तो वह यहाँ दिखेगी।',
  correction: 'किसान के अनुसार: {{name}}',
  revision: 'संस्करण {{revision}}',
  share: 'सही बताए गए: {{rated}} में से {{correct}}',
};
