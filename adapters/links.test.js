import { Platform } from 'react-native';
import createLinksAdapter from './links';

jest.mock('expo-linking', () => ({ openURL: (url) => Promise.reject(new Error(`Unable to open URL: ${url}`)) }));

it.each([
  ['ios', 'tel:+919876543210', 'fulfilled'],
  ['ios', 'whatsapp://send?phone=919876543210', 'rejected'],
  ['android', 'tel:+919876543210', 'rejected'],
])('on %s, a rejection of %s is %s', async (platform, url, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(await Promise.allSettled([createLinksAdapter().openUrl(url)])).toMatchObject([{ status: expectedStatus }]);
});
