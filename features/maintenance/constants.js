// The 16 maintenance categories.

export const MAINTENANCE_CATEGORIES = [
  { key: 'Plumbing', label: 'Plumbing', icon: 'build-outline', synonyms: ['tap', 'taps', 'pipe', 'pipes', 'leak'] },
  { key: 'Electrical', label: 'Electrical', icon: 'bulb-outline', synonyms: ['wiring', 'switches', 'fan', 'mcb'] },
  { key: 'Painting', label: 'Painting', icon: 'color-fill-outline', synonyms: ['paint', 'whitewash', 'polish'] },
  { key: 'Carpentry', label: 'Carpentry', icon: 'cut-outline', synonyms: ['door', 'doors', 'cabinets', 'woodwork'] },
  { key: 'Waterproofing', label: 'Waterproofing', icon: 'umbrella-outline', synonyms: ['seepage', 'damp'] },
  { key: 'CivilRepair', label: 'Civil repair', icon: 'hammer-outline', synonyms: ['crack', 'plaster', 'structure'] },
  { key: 'PestControl', label: 'Pest control', icon: 'bug-outline', synonyms: ['termite', 'cockroach', 'rats'] },
  { key: 'TankCleaning', label: 'Tank cleaning', icon: 'beaker-outline', synonyms: ['sump', 'overhead'] },
  {
    key: 'SepticAndDrainage',
    label: 'Septic and drainage',
    shortLabel: 'Drainage',
    icon: 'funnel-outline',
    synonyms: ['septic', 'drain', 'sewage'],
  },
  {
    key: 'MotorAndBorewell',
    label: 'Motor and borewell',
    shortLabel: 'Motor',
    icon: 'cog-outline',
    synonyms: ['motor', 'borewell', 'pump'],
  },
  { key: 'AirConditioner', label: 'Air conditioner', shortLabel: 'AC', icon: 'snow-outline', synonyms: ['ac', 'a/c'] },
  { key: 'WaterPurifier', label: 'Water purifier', icon: 'water-outline', synonyms: ['ro', 'softener'] },
  {
    key: 'InverterAndSolar',
    label: 'Inverter and solar',
    shortLabel: 'Inverter, solar',
    icon: 'battery-charging-outline',
    synonyms: ['inverter', 'solar', 'ups', 'battery'],
  },
  {
    key: 'CctvAndSecurity',
    label: 'CCTV and security',
    shortLabel: 'CCTV',
    icon: 'videocam-outline',
    synonyms: ['cctv', 'camera', 'alarm'],
  },
  {
    key: 'ApplianceRepair',
    label: 'Appliance repair',
    icon: 'tv-outline',
    synonyms: ['fridge', 'geyser', 'washing machine', 'tv'],
  },
  { key: 'Other', label: 'Other', icon: 'construct-outline', synonyms: [] },
];

export const NEXT_SERVICE_MONTH_COUNTS = [3, 6, 12];
export const AMC_MONTH_COUNTS = [6, 12, 24, 36];
