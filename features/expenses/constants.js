// The 19 expense categories, the payment modes and the GST rates. Search and import match labels and synonyms.

export const EXPENSE_CATEGORIES = [
  {
    key: 'ApprovalsAndFees',
    label: 'Approvals and fees',
    shortLabel: 'Approvals',
    icon: 'document-text-outline',
    synonyms: ['approval', 'permit', 'registration', 'stamp duty', 'panchayat', 'corporation', 'legal'],
  },
  {
    key: 'DesignFees',
    label: 'Design fees',
    shortLabel: 'Design',
    icon: 'compass-outline',
    synonyms: ['design', 'architect', 'engineer', 'drawing', 'elevation', 'vastu'],
  },
  {
    key: 'SiteWork',
    label: 'Site work',
    icon: 'trail-sign-outline',
    synonyms: ['excavation', 'earthwork', 'jcb', 'levelling', 'filling', 'soil', 'demolition'],
  },
  {
    key: 'Cement',
    label: 'Cement',
    icon: 'cube-outline',
    synonyms: ['opc', 'ppc', 'rmc', 'ready mix', 'சிமெண்ட்', 'सीमेंट'],
  },
  {
    key: 'Steel',
    label: 'Steel',
    icon: 'reorder-four-outline',
    synonyms: ['tmt', 'rod', 'rebar', 'sariya', 'iron', 'binding wire', 'கம்பி', 'सरिया'],
  },
  {
    key: 'Sand',
    label: 'Sand',
    icon: 'layers-outline',
    synonyms: ['m-sand', 'msand', 'p-sand', 'psand', 'river sand', 'மணல்', 'रेत'],
  },
  {
    key: 'Aggregate',
    label: 'Aggregate',
    icon: 'shapes-outline',
    synonyms: ['jelly', 'jalli', 'blue metal', 'gravel', 'gitti', 'ஜல்லி', 'गिट्टी'],
  },
  {
    key: 'BricksAndBlocks',
    label: 'Bricks and blocks',
    shortLabel: 'Bricks',
    icon: 'apps-outline',
    synonyms: ['brick', 'block', 'aac', 'fly ash', 'செங்கல்', 'ईंट'],
  },
  {
    key: 'Labour',
    label: 'Labour',
    icon: 'people-outline',
    synonyms: ['labor', 'wages', 'mason', 'maistry', 'mestri', 'mistri', 'coolie', 'helper', 'கூலி', 'मजदूरी'],
  },
  {
    key: 'CenteringAndEquipment',
    label: 'Centering and equipment',
    shortLabel: 'Centering',
    icon: 'construct-outline',
    synonyms: ['centering', 'centring', 'equipment', 'shuttering', 'scaffolding', 'mixer', 'vibrator'],
  },
  {
    key: 'Plumbing',
    label: 'Plumbing',
    icon: 'water-outline',
    synonyms: ['plumber', 'pipe', 'tap', 'sanitary', 'cpvc'],
  },
  {
    key: 'Electrical',
    label: 'Electrical',
    icon: 'flash-outline',
    synonyms: ['electrician', 'electric', 'wire', 'wiring', 'switch', 'conduit'],
  },
  { key: 'Flooring', label: 'Flooring', icon: 'grid-outline', synonyms: ['tile', 'granite', 'marble'] },
  {
    key: 'Woodwork',
    label: 'Woodwork',
    icon: 'browsers-outline',
    synonyms: ['wood', 'carpenter', 'carpentry', 'timber', 'teak', 'plywood', 'door', 'window'],
  },
  {
    key: 'Painting',
    label: 'Painting',
    icon: 'color-fill-outline',
    synonyms: ['paint', 'painter', 'putty', 'primer', 'emulsion', 'whitewash'],
  },
  {
    key: 'Fabrication',
    label: 'Fabrication',
    icon: 'flame-outline',
    synonyms: ['grill', 'gate', 'railing', 'welding', 'fabricator'],
  },
  {
    key: 'Waterproofing',
    label: 'Waterproofing',
    icon: 'umbrella-outline',
    synonyms: ['water proofing', 'damp proof', 'weathering course'],
  },
  {
    key: 'BorewellAndWater',
    label: 'Borewell and water',
    shortLabel: 'Borewell',
    icon: 'arrow-down-circle-outline',
    synonyms: ['borewell', 'bore well', 'water', 'tanker', 'motor', 'pump', 'sump'],
  },
  {
    key: 'Other',
    label: 'Other',
    icon: 'ellipsis-horizontal-circle-outline',
    synonyms: ['misc', 'miscellaneous', 'sundry'],
  },
];

// The category chips of a house that has no expenses yet.
export const COMMON_CATEGORY_KEYS = ['Cement', 'Labour', 'Sand', 'Steel'];

export const PAYMENT_MODES = [
  { key: 'Cash', label: 'Cash', synonyms: [] },
  { key: 'UPI', label: 'UPI', synonyms: ['gpay', 'google pay', 'phonepe', 'paytm', 'bhim'] },
  { key: 'Cheque', label: 'Cheque', synonyms: ['check', 'chq', 'dd'] },
  { key: 'Card', label: 'Card', synonyms: ['credit card', 'debit card'] },
  {
    key: 'BankTransfer',
    label: 'Bank transfer',
    synonyms: ['bank', 'neft', 'rtgs', 'imps', 'net banking', 'transfer', 'online'],
  },
];

export const GST_RATES = [0, 5, 12, 18, 28].map((rate) => ({ key: rate, label: `${rate}%` }));
