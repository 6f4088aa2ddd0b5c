export const PAYMENT_SCREENS = {};
