import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import '../../../i18n/index.ts';
import { MapButton } from './MapButton.tsx';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  const Map = (props: object) => <View testID="map" {...props} />;
  return { __esModule: true, default: Map, Marker: View };
});

it('offers no map without a key', () => {
  Constants.expoConfig!.extra = { hasMapKey: false };
  render(<MapButton start={null} onChoose={jest.fn()} />);
  expect(screen.queryByRole('button')).toBeNull();
});

it('gives the spot that was tapped on the map', () => {
  Constants.expoConfig!.extra = { hasMapKey: true };
  const onChoose = jest.fn();
  render(<MapButton start={null} onChoose={onChoose} />);
  fireEvent.press(screen.getByLabelText('Pick on the map'));
  expect(screen.getByLabelText('Use this spot')).toBeDisabled();

  const coordinate = { latitude: 43.5, longitude: -112.1 };
  fireEvent.press(screen.getByTestId('map'), { nativeEvent: { coordinate } });
  fireEvent.press(screen.getByLabelText('Use this spot'));
  expect(onChoose).toHaveBeenCalledWith({ lat: 43.5, lon: -112.1 });
});
