import sql from 'sql-template-tag';
import { insertRecord } from '../../../services/database/records';
import { runTransaction } from '../../../services/database/transactions';
import { createPaymentFixture } from '../../../tests/support/paymentFixtures';
import { createHouse, deleteHouse } from '../../houses/services/houseService';
import { mergeContacts } from '../../payments/services/contactMerge';
import { recordPayment } from '../../payments/services/paymentService';
import { getVendorStatement } from '../../payments/services/vendorQueries';
import { filterContacts } from './contactOptions';
import {
  createContact,
  deleteContact,
  findContact,
  findContactByPhone,
  listContacts,
  updateContact,
} from './contactService';

let deps, houseId, vendor, addContract, addPurchase;

/** Adds tables that no service names, where the referring row reaches its house only through its owner. */
function addIndirectReference(houseId, contactId) {
  return runTransaction(deps, async (deps) => {
    await deps.database.executeScript(`
      CREATE TABLE testOwners (id TEXT PRIMARY KEY, houseId TEXT REFERENCES houses ON DELETE CASCADE);
      CREATE TABLE testRows (id TEXT, ownerId TEXT REFERENCES testOwners ON DELETE CASCADE, payeeId TEXT REFERENCES contacts)`);
    const owner = await insertRecord(deps, 'testOwners', { houseId });
    await insertRecord(deps, 'testRows', { ownerId: owner.id, payeeId: contactId });
  });
}

beforeEach(async () => {
  ({ deps, houseId, vendor, addContract, addPurchase } = await createPaymentFixture());
});

it('deletes an unused contact, and archives one that any table refers to', async () => {
  const unused = await createContact(deps, { name: 'Unused' });
  await addIndirectReference(houseId, vendor.contactId);
  await deleteContact(deps, unused.id);
  await deleteContact(deps, vendor.contactId);
  expect(await findContact(deps, unused.id)).toBeNull();
  expect(await findContact(deps, vendor.contactId)).toMatchObject({ isArchived: true });
  expect(await listContacts(deps, houseId)).toEqual([]);
});

it('refuses to narrow a contact to one house while another house uses it', async () => {
  const otherHouse = await createHouse(deps, { name: 'Farm house' });
  const { id } = await createContact(deps, { name: 'Shared' });
  await addIndirectReference(otherHouse.id, id);
  await expect(updateContact(deps, id, { houseId })).rejects.toMatchObject({
    field: 'houseId',
    userMessage: expect.stringContaining('Farm house'),
  });
  expect(await updateContact(deps, id, { houseId: otherHouse.id })).toMatchObject({ houseId: otherHouse.id });
});

it('merges the records, Credit accounts and details of two contacts', async () => {
  const otherHouse = await createHouse(deps, { name: 'Farm house' });
  await updateContact(deps, vendor.contactId, { phone: '90000 00001' });
  const source = await createContact(deps, { name: 'Duplicate', kind: 'Mason', phone: '90000 00002', note: 'Melur' });
  await addIndirectReference(otherHouse.id, source.id);
  await addPurchase();
  const { id: installmentId, scheduleId } = await addPurchase({ contactId: source.id });
  await recordPayment(deps, { scheduleId, installmentId });
  await addContract({ contactId: source.id });

  expect(await mergeContacts(deps, { sourceId: source.id, targetId: vendor.contactId })).toMatchObject({
    name: 'Vendor',
    houseId: null,
    kind: 'Mason',
    phone: '90000 00001',
    note: 'Melur\nOther number: 90000 00002',
  });
  expect(await findContact(deps, source.id)).toBeNull();
  expect(await getVendorStatement(deps, vendor)).toMatchObject({
    summary: { owedPaise: 45_010_000, paidPaise: 5_010_000 },
    schedules: [{ kind: 'Credit', installments: [{ status: 'Due' }, { status: 'Paid' }] }, { kind: 'Contract' }],
  });
  await deleteHouse(deps, houseId);
  expect(await deps.database.getValue(sql`SELECT payeeId FROM testRows`)).toBe(vendor.contactId);
});

it('finds a contact by number however it is written, and by a synonym of its kind', async () => {
  const { id } = await createContact(deps, { houseId, name: 'Team', kind: 'Mason', phone: '098765 43210' });
  expect(await findContactByPhone(deps, { houseId: null, phone: '+91 9876543210' })).toMatchObject({ id });
  expect(await findContactByPhone(deps, { houseId, phone: '9876543210' }, id)).toBeNull();
  const contacts = await listContacts(deps, houseId);
  for (const query of ['maistry', '6543', '+91 98765-43210'])
    expect(filterContacts(contacts, query)).toMatchObject([{ id }]);
});
