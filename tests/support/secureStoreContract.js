// The behaviour that every secure store shares. runSecureStoreContract has no free variables, so a browser can run it.

exports.runSecureStoreContract = async function runSecureStoreContract(secureStore) {
  const results = { missingValue: await secureStore.getItem('contract.first') };

  await secureStore.setItem('contract.first', 'initial value');
  await secureStore.setItem('contract.first', '{"text":"வீடு ₹"}');
  await secureStore.setItem('contract.second-key_2', '0042');
  results.overwrittenValue = await secureStore.getItem('contract.first');

  await secureStore.deleteItem('contract.first');
  await secureStore.deleteItem('contract.missing');
  results.deletedValue = await secureStore.getItem('contract.first');
  results.otherValue = await secureStore.getItem('contract.second-key_2');

  const invalidCalls = await Promise.allSettled([
    secureStore.getItem(''),
    secureStore.setItem('invalid key', 'value'),
    secureStore.deleteItem('invalid:key'),
    secureStore.setItem('contract.first', 42),
  ]);
  results.invalidCallStatuses = invalidCalls.map((call) => call.status);
  return results;
};

exports.EXPECTED_SECURE_STORE_CONTRACT = {
  missingValue: null,
  overwrittenValue: '{"text":"வீடு ₹"}',
  deletedValue: null,
  otherValue: '0042',
  invalidCallStatuses: ['rejected', 'rejected', 'rejected', 'rejected'],
};
