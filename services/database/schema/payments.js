// Contacts and payments.

export const PAYMENT_SCHEMA = '';
