import { notificationAsync } from 'expo-haptics';
import createHapticsAdapter from './haptics';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

it('plays both kinds of feedback, and resolves if the phone has no vibrator', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  notificationAsync.mockResolvedValueOnce().mockRejectedValueOnce(new Error('No vibrator'));
  await createHapticsAdapter().signalSuccess();
  await createHapticsAdapter().signalError();
  expect(notificationAsync.mock.calls).toEqual([['success'], ['error']]);
  expect(console.warn).toHaveBeenCalledTimes(1);
});
