import { readAllPages } from '../../../tests/support/readAllPages';
import { createTestDeps, writeCacheFile } from '../../../tests/support/testDeps';
import { RecordNotFoundError } from '../../../utils/errors';
import { createHouse } from '../../houses/services/houseService';
import { getPhotoPosition, getPhotos, listPhotos } from './photoQueries';
import { deletePhotos, importPhoto } from './photoService';
import { countPhotos, getCoverPath, listPhotoDays } from './photoSummaries';

const PHOTO_FIELDS = [
  { date: '2026-07-01', stage: 'Before', caption: '500 bricks' },
  { date: '2026-09-01', room: 'Kitchen', isConcealed: true, caption: 'தண்ணீர் குழாய்' },
  { date: '2026-09-01', isConcealed: true },
  { date: '2026-09-01', room: 'Kitchen', isConcealed: true },
  { date: '2026-12-01', room: 'Hall', isConcealed: true },
  { date: '2026-10-01', stage: 'After', room: 'Kitchen' },
  { date: '2026-11-01', caption: '50% plastered' },
];

let deps;
let houseId;
let photoIds;

beforeEach(async () => {
  deps = await createTestDeps();
  const source = { uri: await writeCacheFile(deps, 'image bytes') };
  await importPhoto(deps, source, { houseId: (await createHouse(deps, { name: 'Other house' })).id, stage: 'After' });
  houseId = (await createHouse(deps, { name: 'House' })).id;
  photoIds = [];
  for (const fields of PHOTO_FIELDS) photoIds.push((await importPhoto(deps, source, { houseId, ...fields })).id);
});

it.each([
  [{}, [4, 6, 5, 3, 2, 1, 0]],
  [{ stage: 'After' }, [5]],
  [{ room: 'Kitchen' }, [5, 3, 1]],
  [{ isConcealed: true }, [4, 1, 3, 2]],
  [{ isConcealed: true, room: 'Kitchen' }, [1, 3]],
  [{ query: '50%' }, [6]],
  [{ query: 'குழாய்' }, [1]],
  [{ startDate: '2026-10-01', endDate: '2026-11-01' }, [6, 5]],
])('pages, counts and steps through filter %j in one order', async (conditions, expectedIndexes) => {
  const filter = { houseId, ...conditions };
  const expectedIds = expectedIndexes.map((index) => photoIds[index]);
  const actualIds = (await readAllPages(deps, listPhotos, { ...filter, limit: 2 })).map((photo) => photo.id);

  expect(actualIds).toEqual(expectedIds);
  expect(await countPhotos(deps, filter)).toBe(expectedIds.length);
  for (const [index, photoId] of expectedIds.entries()) {
    expect(await getPhotoPosition(deps, photoId, filter)).toMatchObject({
      index,
      photoCount: expectedIds.length,
      previousId: expectedIds[index - 1] ?? null,
      nextId: expectedIds[index + 1] ?? null,
    });
  }
});

it('rejects the position of a deleted photo', async () => {
  await deletePhotos(deps, [photoIds[0]]);
  await expect(getPhotoPosition(deps, photoIds[0], { houseId })).rejects.toThrow(RecordNotFoundError);
});

it('prefers an After photo as the cover, and never concealed work', async () => {
  const photos = await getPhotos(deps, photoIds);
  expect(await getCoverPath(deps, houseId)).toBe(photos[5].thumbnailPath);
  await deletePhotos(deps, [photoIds[5]]);
  expect(await getCoverPath(deps, houseId)).toBe(photos[6].thumbnailPath);
  await deletePhotos(deps, [photoIds[0], photoIds[6]]);
  expect(await getCoverPath(deps, houseId)).toBeNull();
});

it.each([
  [60, [1, 3, 1, 1, 1]],
  [10, [1, 2, 1, 1, 1]],
  [3, [1, 0, 1, 0, 1]],
  [1, [0, 0, 0, 0, 1]],
  [0, [0, 0, 0, 0, 0]],
])('counts every date and spreads at most %i photos over them', async (maxPhotoCount, expectedLengths) => {
  const days = await listPhotoDays(deps, { houseId, maxPhotoCount });
  expect(days.map((day) => day.photoCount)).toEqual([1, 3, 1, 1, 1]);
  expect(days.map((day) => day.photos.length)).toEqual(expectedLengths);
});
