// The usual materials and units, the kinds of stock move, and the thresholds of the stock warning.

export const USE_WINDOW_DAY_COUNT = 14;
export const WARNING_DAY_COUNT = 3;

export const DEFAULT_UNIT = 'nos';
export const USUAL_UNITS = [
  'bags',
  'kg',
  'cft',
  'units',
  'nos',
  'tonnes',
  'brass',
  'loads',
  'litres',
  'boxes',
  'sq ft',
  'metres',
  'coils',
];
export const SINGULAR_UNITS = new Map([
  ['bags', 'bag'],
  ['units', 'unit'],
  ['tonnes', 'tonne'],
  ['loads', 'load'],
  ['litres', 'litre'],
  ['boxes', 'box'],
  ['metres', 'metre'],
  ['coils', 'coil'],
]);

export const USUAL_MATERIALS = [
  ['Cement', 'bags', 'Cement'],
  ['Steel', 'kg', 'Steel'],
  ['M-sand', 'cft', 'Sand'],
  ['Red bricks', 'nos', 'BricksAndBlocks'],
  ['P-sand', 'cft', 'Sand'],
  ['River sand', 'units', 'Sand'],
  ['Aggregate, 20 mm', 'cft', 'Aggregate'],
  ['Aggregate, 40 mm', 'cft', 'Aggregate'],
  ['Steel, 8 mm', 'kg', 'Steel'],
  ['Steel, 10 mm', 'kg', 'Steel'],
  ['Steel, 12 mm', 'kg', 'Steel'],
  ['Steel, 16 mm', 'kg', 'Steel'],
  ['Binding wire', 'kg', 'Steel'],
  ['Fly ash bricks', 'nos', 'BricksAndBlocks'],
  ['Solid blocks', 'nos', 'BricksAndBlocks'],
  ['AAC blocks', 'nos', 'BricksAndBlocks'],
  ['Filling soil', 'loads', 'SiteWork'],
  ['Tiles', 'boxes', 'Flooring'],
  ['Tile adhesive', 'bags', 'Flooring'],
  ['Wall putty', 'bags', 'Painting'],
  ['Paint', 'litres', 'Painting'],
  ['Electrical wire', 'coils', 'Electrical'],
  ['Waterproofing compound', 'litres', 'Waterproofing'],
].map(([name, unit, category]) => ({ name, unit, category }));

export const MOVE_KINDS = {
  Opening: { label: 'Opening stock', icon: 'flag-outline' },
  Receipt: { label: 'Delivery', icon: 'download-outline' },
  Use: { label: 'Used', icon: 'hammer-outline' },
  Count: { label: 'Stock count', icon: 'clipboard-outline' },
};

export const DELIVERY_PAYMENTS = [
  { key: 'Now', label: 'Paid now' },
  { key: 'Later', label: 'Pay later' },
  { key: 'None', label: 'Stock only' },
];
