// Unit factors and the option tables of the calculators. docs/calculators.md gives the source of each figure.

export const M_PER_FOOT = 0.3048;
export const M_PER_INCH = 0.0254;
export const MM_PER_M = 1000;
export const M2_PER_SQFT = 0.09290304;
export const M3_PER_CFT = 0.028316846592;
export const CFT_PER_UNIT = 100;
export const LITRES_PER_M3 = 1000;
export const MONTHS_PER_YEAR = 12;

// Amounts in paise.
export const RUPEE = 100;
export const LAKH = 100_000 * RUPEE;
export const CRORE = 100 * LAKH;

export const CEMENT_BAG_KG = 50;
export const CEMENT_BAG_M3 = 0.0347;

export const UNIT_SYSTEMS = [
  { key: 'Feet', label: 'Feet' },
  { key: 'Metres', label: 'Metres' },
];

export const FINISH_QUALITIES = [
  { key: 'Basic', label: 'Basic', ratePaisePerSqft: 1900 * RUPEE },
  { key: 'Standard', label: 'Standard', ratePaisePerSqft: 2400 * RUPEE },
  { key: 'Premium', label: 'Premium', ratePaisePerSqft: 3100 * RUPEE },
];

// Parts by volume for one part of cement.
export const CONCRETE_GRADES = [
  { key: 'M7.5', label: 'M7.5', strengthMpa: 7.5, sandParts: 4, aggregateParts: 8 },
  { key: 'M10', label: 'M10', strengthMpa: 10, sandParts: 3, aggregateParts: 6 },
  { key: 'M15', label: 'M15', strengthMpa: 15, sandParts: 2, aggregateParts: 4 },
  { key: 'M20', label: 'M20', strengthMpa: 20, sandParts: 1.5, aggregateParts: 3 },
  { key: 'M25', label: 'M25', strengthMpa: 25, sandParts: 1, aggregateParts: 2 },
];

// A block has no widthMm, because it is as wide as its wall.
export const BRICK_TYPES = [
  {
    key: 'TraditionalBrick',
    label: 'Red brick',
    lengthMm: 230,
    widthMm: 110,
    heightMm: 70,
    wallMm: 230,
    ratePaise: 1000,
  },
  {
    key: 'ModularBrick',
    label: 'Modular brick',
    lengthMm: 190,
    widthMm: 90,
    heightMm: 90,
    wallMm: 200,
    ratePaise: 900,
  },
  { key: 'AacBlock', label: 'AAC block', lengthMm: 600, heightMm: 200, wallMm: 200, ratePaise: 10_000 },
  { key: 'SolidBlock', label: 'Solid block', lengthMm: 400, heightMm: 200, wallMm: 150, ratePaise: 4200 },
  { key: 'HollowBlock', label: 'Hollow block', lengthMm: 400, heightMm: 200, wallMm: 150, ratePaise: 3600 },
];

export const BAY_TYPES = [
  { key: 'Individual', label: 'Individual', widthM: 3, lengthM: 6 },
  { key: 'Common', label: 'Shared', widthM: 2.75, lengthM: 5 },
];

export const PARKING_TYPES = [
  { key: 'Covered', label: 'Covered', grossM2PerCar: 28 },
  { key: 'Open', label: 'Open', grossM2PerCar: 23 },
  { key: 'Basement', label: 'Basement', grossM2PerCar: 32 },
];

export const COMPOUNDING_PERIODS = [
  { key: 'Yearly', label: 'Yearly', monthCount: 12 },
  { key: 'HalfYearly', label: 'Half-yearly', monthCount: 6 },
  { key: 'Quarterly', label: 'Quarterly', monthCount: 3 },
  { key: 'Monthly', label: 'Monthly', monthCount: 1 },
];

export const DEFAULT_CATEGORY_PERCENTS = {
  ApprovalsAndFees: 2,
  DesignFees: 3,
  SiteWork: 2,
  Cement: 9,
  Steel: 11,
  Sand: 5,
  Aggregate: 3,
  BricksAndBlocks: 6,
  Labour: 22,
  CenteringAndEquipment: 3,
  Plumbing: 5,
  Electrical: 5,
  Flooring: 6,
  Woodwork: 7,
  Painting: 3,
  Fabrication: 2,
  Waterproofing: 1,
  BorewellAndWater: 2,
  Other: 3,
};

export const QUANTITY_ADVICE =
  'Thumb rules for planning only. Confirm quantities with a qualified engineer or architect.';
export const LOAN_ADVICE =
  'For planning only. Confirm these figures with your lender, and quantities with a qualified engineer or architect.';
