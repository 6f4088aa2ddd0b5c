// Demo appliances, of invented brands, and warranties.
import { createAppliance } from '../../features/appliances/services/applianceService';
import { createWarranty } from '../../features/warranties/services/warrantyService';
import { addCalendarDays, addCalendarMonths } from '../../utils/dates';
import { addDemoImages, drawBill } from './images';

const USUAL_WARRANTY_COUNT = 5;

// Name, brand, model, rupees, warranty months, days from today to the warranty end or, without one, to the purchase.
const APPLIANCES = [
  ['Water purifier', 'Thelineer', 'RO 7L', 16_500, null, -700],
  ['Washing machine', 'Alai', 'FL-700', 32_990, 24, 20],
  ['Water heater', 'Kanal', '25L Storage', 11_200, 24, -50],
  ['Borewell pump', 'Ootru', 'V4 1.5HP', 24_800, 24, 28],
  ['Inverter battery', 'Minnal', 'TT 150Ah', 15_400, 36, 251],
  ['Refrigerator', 'Panithuli', 'FF-340', 38_500, null, -900],
  ['Bedroom AC', 'Thendral', '1.5T Split', 41_000, null, -620],
];

// Item, appliance, months, days until the warranty ends.
const WARRANTIES = [
  ['Kitchen cabinets', null, 60, 785],
  ['Terrace waterproofing', null, 84, 1499],
  ['Anti-termite treatment', null, 120, 2440],
  ['Compressor', 'Refrigerator', 120, 2751],
];

const SERIAL_PLATE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600"><rect width="800" height="600" fill="#E2E8F0"/>
  <rect x="110" y="130" width="580" height="340" rx="16" fill="#FFFFFF" stroke="#64748B" stroke-width="8"/>
  <path d="M160 200h260M160 260h400" stroke="#334155" stroke-width="26"/>
  <path d="M160 370h480" stroke="#0F172A" stroke-width="100" stroke-dasharray="8 10 20 8 6 14 14 6"/></svg>`;

/** Resolves to the created appliances. */
export async function generateAppliances(deps, site) {
  const { house, today, scale, monthCount, random } = site;
  const getPeriod = (warrantyMonthCount, dayCount) => {
    const end = addCalendarDays(today, dayCount);
    if (warrantyMonthCount === null) return { start: end, end: null };
    return { start: addCalendarMonths(addCalendarDays(end, 1), -warrantyMonthCount), end };
  };

  const listedCount = APPLIANCES.filter((profile) => profile[4] !== null).length + WARRANTIES.length;
  const furtherAppliances = Array.from({ length: USUAL_WARRANTY_COUNT * scale - listedCount }, (_, index) => {
    const [name, brand, model, rupees] = APPLIANCES[index % APPLIANCES.length];
    const dayCount = random.getInteger(730 - monthCount * 30, 700);
    return [`${name} ${2 + Math.floor(index / APPLIANCES.length)}`, brand, model, rupees, 24, dayCount];
  });

  const appliances = [];
  for (const [name, brand, model, rupees, ...warranty] of [...APPLIANCES, ...furtherAppliances]) {
    const { start: purchaseDate, end: warrantyEnd } = getPeriod(...warranty);
    const serial = `${brand.slice(0, 2).toUpperCase()}${random.getInteger(10_000_000, 99_999_999)}`;
    const fields = { name, brand, model, serial, purchaseDate, warrantyEnd, pricePaise: rupees * 100 };
    appliances.push(await createAppliance(deps, { ...fields, houseId: house.id }));
  }

  const images = appliances.slice(0, 2).flatMap(({ id: applianceId }) => [
    { applianceId, warrantyId: null, role: 'invoice', svg: drawBill(0) },
    { applianceId, warrantyId: null, role: 'serialPlate', svg: SERIAL_PLATE_SVG },
  ]);
  for (const [item, applianceName, ...period] of WARRANTIES) {
    const applianceId = appliances.find(({ name }) => name === applianceName)?.id;
    const warranty = await createWarranty(deps, { houseId: house.id, applianceId, item, ...getPeriod(...period) });
    if (!applianceId) images.push({ applianceId: null, warrantyId: warranty.id, role: 'main', svg: drawBill(0) });
  }
  await addDemoImages(deps, site, images);
  return appliances;
}
