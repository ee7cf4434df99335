import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createQueryClient } from '../../../services/queryCache.ts';
import { createPhotoQueue } from '../../../services/queue/photoQueue.ts';
import { answerWith, sessionOf } from '../../../testing/server.ts';
import { PhotoQueueContext } from '../../hooks/usePhotoQueue.ts';
import { UserContext } from '../../hooks/useUser.ts';
import '../../i18n/index.ts';
import { DiagnoseScreen } from './DiagnoseScreen.tsx';

jest.mock('expo-image-picker');
jest.mock('../../components/Icon.tsx', () => ({ Icon: () => null }));

const Tab = createBottomTabNavigator<any>();

it('explains a denied camera, and still opens the gallery', async () => {
  jest.mocked(launchCameraAsync).mockRejectedValue(new Error('User rejected permissions'));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  answerWith({ status: 200, data: { items: [] } });
  const { user } = sessionOf('asha');
  render(
    <QueryClientProvider client={createQueryClient()}>
      <UserContext value={user}>
        <PhotoQueueContext value={createPhotoQueue(user.id)}>
          <NavigationContainer>
            <Tab.Navigator>
              <Tab.Screen name="Diagnose" component={DiagnoseScreen as any} />
            </Tab.Navigator>
          </NavigationContainer>
        </PhotoQueueContext>
      </UserContext>
    </QueryClientProvider>,
  );
  const tap = (name: string) => userEvent.press(screen.getByRole('button', { name }));

  await tap('Next');
  await tap('Take a photo');
  expect(await screen.findByText(/may not use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

  await tap('Pick from the gallery');
  expect(launchImageLibraryAsync).toHaveBeenCalled();
});
