// The app lock. The comment after a name lists its params.

export const LOCK_ROUTES = {
  passcode: 'Passcode', // action: a key of LOCK_ACTIONS
};
