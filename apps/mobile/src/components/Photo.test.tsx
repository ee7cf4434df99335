import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Photo } from './Photo.tsx';

jest.mock('./Icon.tsx', () => ({ Icon: () => null }));
jest.mock('react-native/Libraries/Image/Image', () =>
  jest.requireActual('react-native/Libraries/Image/Image.android.js'),
);

it("hands the token to Android's image loader", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const headers = { Authorization: 'Bearer token-of-asha' };

  const { toJSON } = render(<Photo source={{ uri: '/analyses/1/photo', headers }} style={null} />);

  expect(toJSON()).toMatchObject({ children: [{ props: { headers } }] });
});
