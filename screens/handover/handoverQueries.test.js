import { generateDemoData } from '../../dev/demoData';
import { createContact } from '../../features/contacts/services/contactService';
import { settleWages } from '../../features/diary/services/wageService';
import { completeHouse, getHouse, updateHouse } from '../../features/houses/services/houseService';
import { createAdvance } from '../../features/payments/services/creditService';
import { updatePhotos } from '../../features/photos/services/photoService';
import { createConstructionFixture } from '../../tests/support/constructionFixtures';
import { createTestDeps, dumpTables } from '../../tests/support/testDeps';
import { getHandoverSummary } from './handoverQueries';

it('adds spent and owed, groups what is owed by vendor, and counts wages once they are settled', async () => {
  const { deps, houseId, vendor, bill, photoIds } = await createConstructionFixture();
  await createAdvance(deps, { ...bill, contactId: (await createContact(deps, { name: 'Prepaid vendor' })).id });
  await updateHouse(deps, houseId, { builtUpSqft: 100 });
  expect(await getHandoverSummary(deps, houseId)).toMatchObject({
    cost: { spentPaise: 5_035_000, owedPaise: 45_010_100, finalPaise: 50_045_100, costPerSqftPaise: 500_451 },
    vendors: [{ contactId: vendor.contactId, name: 'Vendor', owedPaise: 45_010_100 }],
    wages: [{ contactId: vendor.contactId, unsettledPaise: 180_000 }],
    afterPhotoCount: 0,
  });

  await settleWages(deps, vendor);
  await updatePhotos(deps, photoIds, { stage: 'After' });
  expect(await getHandoverSummary(deps, houseId)).toMatchObject({
    cost: { finalPaise: 50_225_100 },
    wages: [],
    afterPhotoCount: 1,
  });
});

it('loses no row when a house is completed and reopened, or reopened and completed', async () => {
  const deps = await createTestDeps();
  const { houseId, homeId } = await generateDemoData(deps, { hasMedia: false });
  const { handoverDate } = await getHouse(deps, homeId);
  const expectedTables = await dumpTables(deps);

  await completeHouse(deps, { houseId });
  await updateHouse(deps, homeId, { status: 'UnderConstruction' });
  expect({ ...(await dumpTables(deps)), houses: null }).toEqual({ ...expectedTables, houses: null });

  await updateHouse(deps, houseId, { status: 'UnderConstruction' });
  await completeHouse(deps, { houseId: homeId, handoverDate });
  expectedTables.houses.find(({ id }) => id === houseId).handoverDate = '2027-01-07';
  expect(await dumpTables(deps)).toEqual(expectedTables);
});
