// Site photos, from the empty plot to the finished front wall.
import { createId, insertRecords } from '../../services/database/records';
import { buildSearchText } from '../../utils/text';
import { addDemoImages } from './images';
import { PHOTO_SCENES } from './photoScenes';

const USUAL_PHOTO_COUNT = 1500;
const CONCEALED_SCENES = ['conduits', 'waterPipes'];

// progress is the fraction of the build at which a phase ends. A shot is `[scene, caption, room]`.
const PHASES = [
  {
    progress: 0,
    stage: 'Before',
    shots: [
      ['borewell', 'Borewell, water at 320 ft', 'Outside'],
      ['markedPlot', 'Boundary marked', 'Outside'],
      ['plot', 'Plot and borewell', 'Outside'],
    ],
  },
  {
    progress: 0.55,
    stage: 'During',
    shots: [
      ['cementBags', 'Cement for the roof slab', ''],
      ['structure', 'Columns and slabs', 'Outside'],
    ],
  },
  {
    progress: 0.82,
    stage: 'During',
    shots: [
      ['waterPipes', 'Sink line, 2 ft above the floor', 'Kitchen'],
      ['conduits', 'Chimney point', 'Kitchen'],
      ['conduits', 'Geyser point', 'Main bathroom'],
      ['waterPipes', 'Shower mixer lines', 'Main bathroom'],
      ['conduits', 'AC point, east wall', 'Main bedroom'],
      ['conduits', 'TV wall conduits', 'Hall'],
    ],
  },
  {
    progress: 0.895,
    stage: 'During',
    shots: [
      ['brickEntrance', '', 'Outside'],
      ['scaffolding', 'Scaffolding up', 'Outside'],
      ['brickHouse', 'Brickwork', 'Outside'],
    ],
  },
  {
    progress: 0.995,
    stage: 'After',
    shots: [
      ['finishedRoof', 'Water tank in place', 'Terrace'],
      ['finishedEntrance', 'வாசல் கதவு', 'Outside'],
      ['finishedHouse', 'Front wall finished', 'Outside'],
    ],
  },
  {
    progress: 1,
    stage: 'During',
    shots: [
      ['cementBags', '', ''],
      ['conduits', 'Switch box by the door', 'Hall'],
      ['plaster', 'Inside plastering', 'Hall'],
    ],
  },
];

/** Returns `{ progress, stage, shot }` for each photo. Below usual size, each shot appears once. */
function planPhotos(scale) {
  if (scale < 1) return PHASES.flatMap(({ shots, ...phase }) => shots.map((shot) => ({ ...phase, shot })));
  const photoCount = USUAL_PHOTO_COUNT * scale;
  return Array.from({ length: photoCount }, (_, index) => {
    const progress = index / (photoCount - 1);
    const { stage, shots } = PHASES.find((phase) => phase.progress >= Number(progress.toFixed(2)));
    return { progress, stage, shot: shots[index % shots.length] };
  });
}

/** Sets site.photos to the inserted rows, oldest first. */
export async function generatePhotos(deps, site) {
  const images = [];
  site.photos = planPhotos(site.scale).map(({ progress, stage, shot: [scene, caption, room] }) => {
    const id = createId();
    images.push({ photoId: id, svg: PHOTO_SCENES[scene] });
    return {
      id,
      houseId: site.house.id,
      date: site.dates[Math.round(progress * (site.dates.length - 1))],
      stage,
      caption,
      room,
      isConcealed: CONCEALED_SCENES.includes(scene),
      searchText: buildSearchText(caption, room),
    };
  });
  await insertRecords(deps, 'photos', site.photos);
  await addDemoImages(deps, site, images);
}
