// The option lists of site photos.

export const PHOTO_STAGES = [
  { key: 'Before', label: 'Before' },
  { key: 'During', label: 'During' },
  { key: 'After', label: 'After' },
];

// A room is free text. These names are offered in addition to those that the house already uses.
export const SUGGESTED_ROOMS = [
  'Hall',
  'Kitchen',
  'Dining room',
  'Main bedroom',
  'Second bedroom',
  'Main bathroom',
  'Common bathroom',
  'Pooja room',
  'Staircase',
  'Balcony',
  'Terrace',
  'Car porch',
  'Outside',
];
