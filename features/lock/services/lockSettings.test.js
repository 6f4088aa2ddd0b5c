import { pbkdf2Sync } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {
  PASSCODE,
  WRONG_PASSCODE,
  createDevice,
  createDeviceWithLock,
  getLockStatus,
} from '../../../tests/support/lockDevice';
import { createTemporaryDirectory, createTestDeps, dumpTables } from '../../../tests/support/testDeps';
import { readLockRecord } from './lockRecord';
import { changePasscode, disableBiometrics, disableLock, enableBiometrics, enableLock } from './lockSettings';
import { isLockEnabled } from './lockState';
import { unlockWithPasscode } from './unlockService';

describe('enableLock', () => {
  it.each(['0000', '01234', '987654'])('locks the next launch with the passcode %s', async (newPasscode) => {
    const device = createDevice();
    await enableLock(await device.launchApp(), { newPasscode });
    const deps = await device.launchApp();
    expect(getLockStatus(deps)).toBe('Locked');
    await unlockWithPasscode(deps, newPasscode);
    expect(getLockStatus(deps)).toBe('Unlocked');
  });

  it.each(['', '123', '1234567', '12a4', '1234\n', 1234, null])('rejects the passcode %j', async (newPasscode) => {
    const deps = await createDevice().launchApp();
    await expect(enableLock(deps, { newPasscode })).rejects.toMatchObject({
      userMessage: 'A passcode has 4 to 6 digits.',
    });
    expect(await isLockEnabled(deps)).toBe(false);
  });

  it('stores a PBKDF2-SHA256 digest with a new salt each time', async () => {
    const { passcodeHash } = await readLockRecord((await createDeviceWithLock()).deps);
    const otherRecord = await readLockRecord((await createDeviceWithLock()).deps);
    const expectedDigest = pbkdf2Sync(PASSCODE, Buffer.from(passcodeHash.salt, 'hex'), 2000, 32, 'sha256');
    expect(passcodeHash.digest).toBe(expectedDigest.toString('hex'));
    expect(passcodeHash.salt).toHaveLength(32);
    expect(passcodeHash.salt).not.toBe(otherRecord.passcodeHash.salt);
  });

  it('writes the passcode nowhere, and its digest only to the secure store', async () => {
    const dataDirectory = createTemporaryDirectory();
    const deps = await createTestDeps({ dataDirectory });
    const expectedTables = await dumpTables(deps);
    await enableLock(deps, { newPasscode: PASSCODE });

    const listDirectoriesContaining = (text) =>
      [...fs.readdirSync(dataDirectory, { recursive: true })]
        .filter((entry) => fs.statSync(path.join(dataDirectory, entry)).isFile())
        .filter((entry) => fs.readFileSync(path.join(dataDirectory, entry)).includes(text))
        .map((entry) => path.dirname(entry));
    expect(listDirectoriesContaining(PASSCODE)).toEqual([]);
    expect(listDirectoriesContaining((await readLockRecord(deps)).passcodeHash.digest)).toEqual(['secureStore']);
    expect(await dumpTables(deps)).toEqual(expectedTables);
  });

  it('does not replace an existing passcode', async () => {
    const { device } = await createDeviceWithLock();
    await expect(enableLock(device.createAdapters(), { newPasscode: '1234' })).rejects.toThrow('already enabled');
  });

  it('leaves no lock if the disk fills while the marker is written', async () => {
    const device = createDevice();
    const deps = await device.launchApp();
    const { writeBytes } = deps.files;
    deps.files.writeBytes = async (uri) => {
      await writeBytes(uri, new Uint8Array());
      throw new Error('ENOSPC');
    };
    await expect(enableLock(deps, { newPasscode: PASSCODE })).rejects.toThrow('ENOSPC');
    expect(await isLockEnabled(deps)).toBe(false);
    expect(await isLockEnabled(await device.launchApp())).toBe(false);
  });
});

it.each([changePasscode, disableLock, enableBiometrics, disableBiometrics])(
  '%p rejects a wrong passcode and counts the attempt',
  async (applyChange) => {
    const { deps } = await createDeviceWithLock();
    const expectedRecord = { ...(await readLockRecord(deps)), failedAttemptCount: 1 };
    await expect(applyChange(deps, { currentPasscode: WRONG_PASSCODE, newPasscode: '1234' })).rejects.toThrow(
      'does not match',
    );
    expect(await readLockRecord(deps)).toEqual(expectedRecord);
  },
);

it('changePasscode replaces the passcode and keeps biometrics', async () => {
  const { device, deps } = await createDeviceWithLock();
  await enableBiometrics(deps, { currentPasscode: PASSCODE });
  await changePasscode(deps, { currentPasscode: PASSCODE, newPasscode: '8642' });
  const restartedDeps = await device.launchApp();
  await expect(unlockWithPasscode(restartedDeps, PASSCODE)).rejects.toThrow('does not match');
  await unlockWithPasscode(restartedDeps, '8642');
  expect(await readLockRecord(restartedDeps)).toMatchObject({
    isBiometricsEnabled: true,
    passcodeHash: { digitCount: 4 },
  });
});

it('changePasscode keeps the old passcode if the write fails', async () => {
  const { deps } = await createDeviceWithLock();
  jest.spyOn(deps.secureStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(changePasscode(deps, { currentPasscode: PASSCODE, newPasscode: '8642' })).rejects.toThrow('ENOSPC');
  await expect(unlockWithPasscode(deps, PASSCODE)).resolves.toBeUndefined();
});

it('disableLock removes the lock from the next launch', async () => {
  const { device, deps } = await createDeviceWithLock();
  await disableLock(deps, { currentPasscode: PASSCODE });
  expect(await deps.secureStore.getItem('plinthbook.lock')).toBeNull();
  expect(getLockStatus(await device.launchApp())).toBe('Unlocked');
});

it('enableBiometrics requires a successful recognition', async () => {
  const { deps } = await createDeviceWithLock();
  deps.biometrics.authenticate.mockResolvedValueOnce(false);
  await expect(enableBiometrics(deps, { currentPasscode: PASSCODE })).rejects.toThrow('resolved to false');
  expect((await readLockRecord(deps)).isBiometricsEnabled).toBe(false);
});
