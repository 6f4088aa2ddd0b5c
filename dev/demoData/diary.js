// Diary entries up to the last day of the build, with unsettled wages for the last days of a house under construction.
import { toCrewColumns } from '../../features/diary/services/crewService';
import { toEntryColumns } from '../../features/diary/services/diaryService';
import { createId, insertRecords } from '../../services/database/records';
import { addCalendarDays } from '../../utils/dates';
import { addDemoVoiceNote } from './voiceNotes';

const USUAL_DAY_COUNT = 400;
const USUAL_WAGE_DAY_COUNT = 4;
const DAILY_RATES_PAISE = { Mason: 95_000, Helper: 65_000 };

// Newest first, as `[weather, masons, helpers, workDone, visitors, issues]`. Longer diaries repeat all but the first.
const DAYS = [
  [
    'Sunny',
    4,
    5,
    'Plastered the hall and kitchen walls. Conduits laid in both first-floor bedrooms.',
    'Architect checked the window levels.',
    'சிமெண்ட் குறைவாக உள்ளது.\nநாளை காலை 60 மூட்டை வரும்.',
  ],
  ['Cloudy', 3, 5, 'Front wall primed. Scaffolding taken down.'],
  ['Sunny', 4, 5, 'Bathroom pipes fitted and tested.'],
  ['Rain', 1.5, 2.5, 'Rain from noon. Inside work only.'],
  ['Sunny', 0, 1, 'Curing only.'],
  ['Sunny', 4, 6, 'Staircase wall plastered.', 'Bank valuer came for the next loan release.'],
  ['Windy', 3, 4, 'Parapet raised to three feet on the east side.'],
  ['HeavyRain', 0, 0, 'No work. Cement moved under the slab.', '', 'Water is standing in the sump pit.'],
  ['Cloudy', 3, 5, 'Door frames fixed on the ground floor.'],
  ['Sunny', 4, 4, 'Lintel and sunshade cast over the kitchen window.', 'Engineer checked the steel.'],
  ['Sunny', 2, 3, 'Walls chased for the switch boxes.', '', 'The sand lorry came three hours late.'],
  ['Sunny', 4, 6, 'Brickwork in the first-floor bedrooms.'],
];

export async function generateDiary(deps, site) {
  const endDate = site.dates.at(-1);
  const payee = site.vendors.find((vendor) => vendor.kind === 'Mason');
  const wageDayCount = endDate === site.today ? USUAL_WAGE_DAY_COUNT * Math.max(1, site.scale) : 0;
  const crewRows = [];

  const entries = Array.from({ length: Math.round(USUAL_DAY_COUNT * site.scale) }, (_, index) => {
    const dayIndex = index === 0 ? 0 : 1 + ((index - 1) % (DAYS.length - 1));
    const [weather, masonCount, helperCount, workDone, visitors = '', issues = ''] = DAYS[dayIndex];
    const crews = Object.entries({ Mason: masonCount, Helper: helperCount })
      .filter(([, workers]) => workers > 0)
      .map(([trade, workers]) => ({
        trade,
        workers,
        ...(index < wageDayCount && { ratePaise: DAILY_RATES_PAISE[trade], contactId: payee.id }),
      }));
    const date = addCalendarDays(endDate, -index);
    const entry = {
      id: createId(),
      ...toEntryColumns({ houseId: site.house.id, date, weather, workDone, visitors, issues, crews }),
    };
    crewRows.push(...crews.map((crew) => ({ id: createId(), ...toCrewColumns(entry, crew) })));
    return entry;
  });

  const entryIdsByDate = new Map(entries.map((entry) => [entry.date, entry.id]));
  const photoLinks = site.photos
    .map((photo) => ({ photoId: photo.id, diaryId: entryIdsByDate.get(photo.date) }))
    .filter((link) => link.diaryId);
  await insertRecords(deps, 'diaryEntries', entries);
  await insertRecords(deps, 'diaryCrews', crewRows);
  await insertRecords(deps, 'diaryPhotos', photoLinks);
  await addDemoVoiceNote(deps, site, entries[0].id);
}
