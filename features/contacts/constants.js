// The 20 contact kinds, and the advice for a number that cannot be used.

export const PHONE_NUMBER_ADVICE =
  'Enter a 10-digit mobile number, like 98765 43210. For a number outside India, start with + and the country code.';

export const CONTACT_KINDS = [
  { key: 'Architect', label: 'Architect', icon: 'compass-outline', synonyms: ['designer', 'planner'] },
  { key: 'StructuralEngineer', label: 'Structural engineer', icon: 'business-outline', synonyms: ['consultant'] },
  { key: 'SiteEngineer', label: 'Site engineer', icon: 'clipboard-outline', synonyms: ['supervisor', 'civil'] },
  { key: 'Contractor', label: 'Contractor', icon: 'briefcase-outline', synonyms: ['builder', 'thekedar'] },
  { key: 'Mason', label: 'Mason', icon: 'hammer-outline', synonyms: ['maistry', 'mestri', 'mistri', 'kothanar'] },
  { key: 'BarBender', label: 'Bar bender', icon: 'reorder-four-outline', synonyms: ['fitter', 'centering'] },
  { key: 'Carpenter', label: 'Carpenter', icon: 'cut-outline', synonyms: ['wood', 'asari', 'badhai'] },
  { key: 'Electrician', label: 'Electrician', icon: 'flash-outline', synonyms: ['wireman', 'wiring'] },
  { key: 'Plumber', label: 'Plumber', icon: 'water-outline', synonyms: ['plumbing', 'pipes'] },
  { key: 'Painter', label: 'Painter', icon: 'color-fill-outline', synonyms: ['painting', 'polish'] },
  { key: 'TileLayer', label: 'Tile layer', icon: 'grid-outline', synonyms: ['flooring', 'granite', 'marble'] },
  { key: 'Fabricator', label: 'Fabricator', icon: 'flame-outline', synonyms: ['welder', 'grill', 'gate'] },
  { key: 'CementAndSteelDealer', label: 'Cement and steel dealer', icon: 'cube-outline', synonyms: ['tmt', 'rods'] },
  { key: 'SandSupplier', label: 'Sand supplier', icon: 'layers-outline', synonyms: ['m-sand', 'jelly', 'blue metal'] },
  { key: 'BrickSupplier', label: 'Brick supplier', icon: 'apps-outline', synonyms: ['blocks', 'chamber', 'kiln'] },
  { key: 'HardwareShop', label: 'Hardware shop', icon: 'storefront-outline', synonyms: ['store', 'traders'] },
  { key: 'Borewell', label: 'Borewell', icon: 'arrow-down-circle-outline', synonyms: ['drilling', 'motor', 'pump'] },
  { key: 'CctvVendor', label: 'CCTV vendor', icon: 'videocam-outline', synonyms: ['camera', 'security'] },
  {
    key: 'ServiceTechnician',
    label: 'Service technician',
    icon: 'construct-outline',
    synonyms: ['mechanic', 'repair'],
  },
  { key: 'Other', label: 'Other', icon: 'person-outline', synonyms: [] },
];
