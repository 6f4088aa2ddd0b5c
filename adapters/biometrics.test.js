import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import createBiometricsAdapter from './biometrics';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn(), isEnrolledAsync: jest.fn() }));

const PROMPT = { promptMessage: 'Unlock Plinthbook', cancelLabel: 'Use passcode' };
const biometrics = createBiometricsAdapter();

it("accepts a Class 2 match and does not offer the phone's PIN", async () => {
  authenticateAsync.mockResolvedValueOnce({ success: true });
  expect(await biometrics.authenticate(PROMPT)).toBe(true);
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    ...PROMPT,
    fallbackLabel: '',
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'weak',
  });
});

it.each(['user_cancel', 'not_available', 'lockout', 'authentication_failed'])(
  'resolves to false for %s',
  async (error) => {
    authenticateAsync.mockResolvedValueOnce({ success: false, error });
    expect(await biometrics.authenticate(PROMPT)).toBe(false);
  },
);

it('rejects if the native call fails', async () => {
  authenticateAsync.mockRejectedValueOnce(new Error('The current activity is no longer available'));
  await expect(biometrics.authenticate(PROMPT)).rejects.toThrow('no longer available');
});

it.each([true, false])('reports isEnrolled %s', async (isEnrolled) => {
  isEnrolledAsync.mockResolvedValueOnce(isEnrolled);
  expect(await biometrics.isEnrolled()).toBe(isEnrolled);
});
