// Salted PBKDF2-SHA256 hashes of passcodes.
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import { AppError } from '../../../utils/errors';
import { MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH } from '../constants';

// Hermes has no JIT, and every unlock waits for the hash. No iteration count protects a million possible passcodes from
// an offline search; the secure store and the retry delay do. Each hash stores its count, so this one can change.
const ITERATION_COUNT = 2000;
const SALT_BYTE_COUNT = 16;
// Each yield to the event loop costs up to a frame on a phone.
const YIELD_INTERVAL_MS = 50;
const PASSCODE_PATTERN = new RegExp(`^\\d{${MIN_PASSCODE_LENGTH},${MAX_PASSCODE_LENGTH}}$`);

async function deriveDigest(passcode, { salt, iterationCount }) {
  const options = { c: iterationCount, asyncTick: YIELD_INTERVAL_MS };
  return bytesToHex(await pbkdf2Async(sha256, passcode, hexToBytes(salt), options));
}

/** Resolves to `{ salt, iterationCount, digest, digitCount }`. The error for an invalid passcode omits its value. */
export async function createPasscodeHash(passcode) {
  if (typeof passcode !== 'string' || !PASSCODE_PATTERN.test(passcode)) {
    throw new AppError(`passcode must be a string that matches ${PASSCODE_PATTERN}`, {
      userMessage: `A passcode has ${MIN_PASSCODE_LENGTH} to ${MAX_PASSCODE_LENGTH} digits.`,
    });
  }
  const parameters = { salt: bytesToHex(randomBytes(SALT_BYTE_COUNT)), iterationCount: ITERATION_COUNT };
  return { ...parameters, digest: await deriveDigest(passcode, parameters), digitCount: passcode.length };
}

export async function matchesPasscodeHash(passcode, passcodeHash) {
  return (await deriveDigest(passcode, passcodeHash)) === passcodeHash.digest;
}
