import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import '../i18n/index.ts';
import { navigationRef } from './routes.ts';
import { TabBar } from './TabBar.tsx';

jest.mock('../components/Icon.tsx', () => ({ Icon: () => null }));

const Tab = createBottomTabNavigator<any>();
const Blank = () => null;

it('keeps the field chosen on Diagnose over a look at another tab', async () => {
  render(
    <NavigationContainer ref={navigationRef}>
      <Tab.Navigator tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Diagnose" component={Blank} />
        <Tab.Screen name="Alerts" component={Blank} />
      </Tab.Navigator>
    </NavigationContainer>,
  );
  act(() => navigationRef.setParams({ fieldId: 'north' }));

  await userEvent.press(screen.getByRole('tab', { name: 'Alerts' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Diagnose' }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { fieldId: 'north' } });
});
