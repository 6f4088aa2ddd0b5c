import { ROUTES } from '../../constants/routes';

export const LOCK_SCREENS = {
  [ROUTES.passcode]: () => require('../../features/lock/screens/PasscodeScreen').default,
};
