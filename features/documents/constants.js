// Document types, in list order. synonyms identify a type in a file name; isEssential marks the papers of every plot.

export const DOCUMENT_TYPES = [
  {
    key: 'SaleDeed',
    label: 'Sale deed',
    isEssential: true,
    synonyms: ['sale deed', 'saledeed', 'kirayam', 'கிரையம்', 'கிரைய பத்திரம்', 'கிரையப் பத்திரம்', 'बिक्री पत्र', 'बैनामा'],
  },
  { key: 'Patta', label: 'Patta', isEssential: true, synonyms: ['patta', 'பட்டா', 'पट्टा'] },
  { key: 'Chitta', label: 'Chitta', isEssential: true, synonyms: ['chitta', 'சிட்டா'] },
  { key: 'EC', label: 'EC', isEssential: true, synonyms: ['ec', 'encumbrance', 'villangam', 'வில்லங்கம்', 'வில்லங்கச்'] },
  {
    key: 'ApprovedPlan',
    label: 'Approved plan',
    isEssential: true,
    synonyms: ['approved plan', 'plan approval', 'sanctioned plan', 'building permit', 'planning permit'],
  },
  { key: 'Agreement', label: 'Agreement', synonyms: ['agreement', 'contract', 'ஒப்பந்தம்', 'अनुबंध'] },
  { key: 'Other', label: 'Other', synonyms: [] },
];

export const SCAN_PAGE_MAX_EDGE_PX = 1700;

export const DELETION_MESSAGE = 'Its PDF is removed from Plinthbook. This cannot be undone.';
