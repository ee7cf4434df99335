import { answerWith } from '../../testing/server.ts';
import { COLLECT_EVERY_MS, localPushGateway } from './localPushGateway.ts';
import { notifier } from './notifier.ts';

const mockPhone = {
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
};
jest.mock('./systemNotifications.ts', () => ({ loadNotifications: async () => mockPhone }));

const push = {
  alertId: '7b0c1f0e-52f7-4c58-9a5e-0d4f0f6c2a11',
  fieldId: '3e9d6c55-0b1a-4f0e-8c37-5a2b9d1e4f22',
  title: 'Frost risk: North',
  body: 'Down to −2 °C',
};

afterEach(() => jest.useRealTimers());

it('gives a token only with permission, and asks for that once', async () => {
  mockPhone.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  mockPhone.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await localPushGateway.register()).toBeNull();
  expect(await localPushGateway.register()).toBeNull();
  expect(mockPhone.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  mockPhone.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await localPushGateway.register()).toBe('local');
});

it('keeps collecting after a failure, until it is stopped', async () => {
  jest.useFakeTimers();
  const requests = answerWith(
    { status: 500, data: {} },
    { status: 200, data: { items: [push] } },
    { status: 200, data: { items: [] } },
  );
  const handler = jest.fn();
  const stop = localPushGateway.onReceive(handler);
  await jest.advanceTimersByTimeAsync(2 * COLLECT_EVERY_MS);
  stop();
  await jest.advanceTimersByTimeAsync(2 * COLLECT_EVERY_MS);
  expect(handler.mock.calls).toEqual([[push]]);
  expect(requests).toHaveLength(3);
});

it('hands back the push whose notification started the app', async () => {
  await notifier.show(push);
  const [request] = mockPhone.scheduleNotificationAsync.mock.calls[0];
  expect(request.content).toMatchObject({ title: push.title, body: push.body });

  mockPhone.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  expect(await new Promise((resolve) => notifier.onOpen(resolve))).toEqual(push);
});
