// Phone numbers and the links that open them. A number without a country code is Indian.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { normalizeNumberText } from './numbers';

const SEPARATOR_PATTERN = /[\s().‐-]/g;
const DIALABLE_PATTERN = /^\+?\d{3,15}$/;
const TOLL_FREE_PATTERN = /^(?:\+91|0)?(?:1800|1860|1600|000800)\d{4,9}$/;
const SHORT_NUMBER_PATTERN = /^[15]\d{2,5}$/;

const removeSeparators = (text) => normalizeNumberText(text).replace(SEPARATOR_PATTERN, '');

/** Returns true if text is an Indian toll-free or short number, which has no international form. */
export function isServiceNumber(text) {
  return [TOLL_FREE_PATTERN, SHORT_NUMBER_PATTERN].some((pattern) => pattern.test(removeSeparators(text)));
}

/** Returns the E.164 form of text, or null if text is not exactly one number that has such a form. */
export function normalizePhoneNumber(text) {
  if (typeof text !== 'string' || isServiceNumber(text)) return null;
  const phoneNumber = parsePhoneNumberFromString(normalizeNumberText(text), 'IN');
  return phoneNumber?.isValid() && !phoneNumber.ext && !isServiceNumber(phoneNumber.number) ? phoneNumber.number : null;
}

/** Returns what the dialer gets: the E.164 form, otherwise the digits as typed, or null if text cannot be dialled. */
export function getDialString(text) {
  const digits = removeSeparators(text);
  return normalizePhoneNumber(text) ?? (DIALABLE_PATTERN.test(digits) ? digits : null);
}

/** Returns the `tel:` URL of phoneText, or null if it cannot be dialled. */
export function buildCallUrl(phoneText) {
  const dialString = getDialString(phoneText);
  return dialString && `tel:${dialString}`;
}

/** Returns the URL that opens a chat with message typed in, or null if phoneText has no international form. */
export function buildWhatsAppUrl(phoneText, message) {
  const phoneNumber = normalizePhoneNumber(phoneText);
  const textParameter = message ? `&text=${encodeURIComponent(message)}` : '';
  return phoneNumber && `whatsapp://send?phone=${phoneNumber.slice(1)}${textParameter}`;
}
