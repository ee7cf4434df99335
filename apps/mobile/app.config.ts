import type { ExpoConfig } from 'expo/config';

const ground = '#FAFFF0';
const appId = 'org.potatodiagnosis.app';
const mapKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

const config: ExpoConfig = {
  name: 'Potato Diagnosis',
  slug: 'potato-diagnosis',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/potato.png', backgroundColor: ground },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: ground },
  extra: { hasMapKey: mapKey !== undefined },
  plugins: [
    'expo-font',
    'expo-localization',
    'expo-notifications',
    'expo-secure-store',
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey, iosGoogleMapsApiKey: mapKey }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/potato.png', imageWidth: 240, backgroundColor: ground },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera photographs your crop for a diagnosis.',
        photosPermission: 'Pick a photo of your crop for a diagnosis.',
        microphonePermission: false,
      },
    ],
    ['expo-location', { locationWhenInUsePermission: 'Your position finds the field’s weather.' }],
  ],
};

export default config;
