import { importPickedFiles } from '../../../services/attachments/mediaImport';
import { commitDraft, deleteDraft, pickDraftImages, recoverDraftImages } from '../../../services/drafts';
import {
  TEST_DRAFT_ROUTE,
  createDraftImage,
  createTestDeps,
  dumpTables,
  listStoredFiles,
  writeCacheFile,
} from '../../../tests/support/testDeps';
import { HouseStatusError } from '../../houses/services/houseGuards';
import { completeHouse, createHouse } from '../../houses/services/houseService';
import { getPhotoFormValues, savePhotoFormValues } from './photoForm';
import { getPhotos, listPhotoAttachments, listPhotoRooms } from './photoQueries';
import { createPhotos, deletePhotos, importPhoto, updatePhotos } from './photoService';
import { countPhotos } from './photoSummaries';

let deps;
let houseId;

const createSource = async (capturedDate) => ({ uri: await writeCacheFile(deps, 'image bytes'), capturedDate });
const addPhoto = async (fields, capturedDate) =>
  importPhoto(deps, await createSource(capturedDate), { houseId, ...fields });
const importSources = (sources) => importPickedFiles(deps, sources, (source) => importPhoto(deps, source, { houseId }));

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'House' })).id;
});

describe('importPhoto', () => {
  it.each([
    ['2026-08-15', '2026-08-15'],
    [null, '2027-01-07'],
    ['0000-00-00', '2027-01-07'],
    ['2031-01-01', '2027-01-07'],
  ])('dates a photo with capturedDate %s on %s', async (capturedDate, expectedDate) => {
    expect((await addPhoto({}, capturedDate)).date).toBe(expectedDate);
  });

  it('takes the default stage from the status of the house', async () => {
    const plannedHouse = await createHouse(deps, { name: 'Plot', status: 'Planning' });
    expect((await addPhoto({ houseId: plannedHouse.id })).stage).toBe('Before');
    expect((await addPhoto()).stage).toBe('During');
  });

  it('reports an unreadable picture and keeps the others of its batch', async () => {
    const sources = [await createSource(), await createSource(), await createSource()];
    await deps.files.remove(sources[1].uri);
    await expect(importSources(sources)).rejects.toMatchObject({
      userMessage: '2 of 3 files were added. A picture could not be read.',
    });
    expect(await countPhotos(deps, { houseId })).toBe(2);
    expect(listStoredFiles(deps)).toHaveLength(4);
  });

  it('commits each photo of a batch before it decodes the next', async () => {
    const { renderJpeg } = deps.imageProcessor;
    const committedCounts = [];
    deps.imageProcessor = {
      async renderJpeg(uri, options) {
        committedCounts.push(await countPhotos(deps, { houseId }));
        return renderJpeg(uri, options);
      },
    };
    await importSources([await createSource(), await createSource(), await createSource()]);
    expect(committedCounts).toEqual([0, 0, 1, 1, 2, 2]);
  });

  it.each([{ stage: 'Later' }, { date: '2026-02-30' }, { room: 'r'.repeat(201) }, { caption: 'c'.repeat(10_001) }])(
    'rejects invalid fields (case %#) and leaves no file',
    async (fields) => {
      await expect(addPhoto(fields)).rejects.toMatchObject({ field: Object.keys(fields)[0] });
      expect(listStoredFiles(deps)).toEqual([]);
    },
  );
});

describe('an import that the end of the process interrupts', () => {
  let sources;

  beforeEach(async () => {
    sources = [await createSource('2026-08-15'), await createSource('2026-08-16')];
    deps.imagePicker = { pickImages: async () => sources };
    await pickDraftImages(deps, TEST_DRAFT_ROUTE, 'photos', 'gallery');
    await importSources(sources.slice(0, 1));
  });

  it('recovers only the remaining images, once', async () => {
    expect(await recoverDraftImages(deps, TEST_DRAFT_ROUTE, 'photos')).toEqual(sources.slice(1));
    expect(await recoverDraftImages(deps, TEST_DRAFT_ROUTE, 'photos')).toEqual([]);
  });

  it('recovers nothing after the draft is deleted', async () => {
    await deleteDraft(deps, TEST_DRAFT_ROUTE);
    expect(await recoverDraftImages(deps, TEST_DRAFT_ROUTE, 'photos')).toEqual([]);
  });
});

describe('createPhotos', () => {
  it('moves the attachments of a draft to photos of the given date', async () => {
    const attachments = [await createDraftImage(deps), await createDraftImage(deps)];
    const photos = await commitDraft(deps, TEST_DRAFT_ROUTE, (deps) =>
      createPhotos(deps, { houseId, date: '2027-01-05', attachments }),
    );
    expect(photos).toMatchObject([{ date: '2027-01-05' }, { date: '2027-01-05' }]);
    expect(await listPhotoAttachments(deps, [photos[1].id, photos[0].id])).toMatchObject(
      attachments.map((attachment, index) => ({ ...attachment, photoId: photos[index].id })),
    );
    expect(listStoredFiles(deps)).toHaveLength(4);
  });

  it('writes nothing if an attachment already belongs to a photo', async () => {
    const attachments = [await createDraftImage(deps), ...(await listPhotoAttachments(deps, [(await addPhoto()).id]))];
    const expectedTables = await dumpTables(deps);
    await expect(createPhotos(deps, { houseId, attachments })).rejects.toThrow('belongs neither');
    expect(await dumpTables(deps)).toEqual(expectedTables);
  });
});

it('stores one spelling for each room', async () => {
  for (const room of [' kitchen ', 'KITCHEN', 'Store room', 'store  Room', 'பூஜை அறை', '']) await addPhoto({ room });
  expect(await listPhotoRooms(deps, houseId)).toEqual(['Kitchen', 'Store room', 'பூஜை அறை']);
});

it('applies only the changed fields of the form to several photos', async () => {
  const photos = [
    await addPhoto({ caption: 'Sink line', stage: 'Before', isConcealed: true }, '2026-08-15'),
    await addPhoto({ caption: 'Tiles', room: 'Hall' }),
  ];
  const photoIds = photos.map((photo) => photo.id);
  await savePhotoFormValues(deps, photoIds, { ...(await getPhotoFormValues(deps, photoIds)), room: 'Kitchen' });
  expect(await getPhotos(deps, photoIds)).toMatchObject([
    { caption: 'Sink line', stage: 'Before', isConcealed: true, date: '2026-08-15', room: 'Kitchen' },
    { caption: 'Tiles', stage: 'During', isConcealed: false, date: '2027-01-07', room: 'Kitchen' },
  ]);
  expect(await countPhotos(deps, { houseId, query: 'kitchen' })).toBe(2);
});

it('clears isConcealed on photos that differ in it once the form has set it', async () => {
  const photoIds = [(await addPhoto({ isConcealed: true })).id, (await addPhoto()).id];
  const values = await getPhotoFormValues(deps, photoIds);
  expect(values).toMatchObject({ isConcealed: false, mixedFieldNames: ['isConcealed'] });
  await savePhotoFormValues(deps, photoIds, { ...values, mixedFieldNames: [] });
  expect(await countPhotos(deps, { houseId, isConcealed: true })).toBe(0);
});

it('deletes the image and thumbnail of a deleted photo only', async () => {
  const [deletedPhoto, keptPhoto] = await getPhotos(deps, [(await addPhoto()).id, (await addPhoto()).id]);
  await deletePhotos(deps, [deletedPhoto.id]);
  expect(listStoredFiles(deps)).toEqual([`media/${keptPhoto.thumbnailPath}`, `media/${keptPhoto.path}`]);
});

it('rejects every write for a Completed house', async () => {
  const photoIds = [(await addPhoto()).id];
  const attachments = [await createDraftImage(deps)];
  await completeHouse(deps, { houseId, handoverDate: '2027-01-07' });
  const expectedState = [await dumpTables(deps), listStoredFiles(deps)];
  await expect(addPhoto()).rejects.toThrow(HouseStatusError);
  await expect(createPhotos(deps, { houseId, attachments })).rejects.toThrow(HouseStatusError);
  await expect(updatePhotos(deps, photoIds, { date: '2027-01-01' })).rejects.toThrow(HouseStatusError);
  await expect(deletePhotos(deps, photoIds)).rejects.toThrow(HouseStatusError);
  expect([await dumpTables(deps), listStoredFiles(deps)]).toEqual(expectedState);
});
