// The picklists and limits of the diary.
import { toThousandths } from '../../utils/quantities';

export const MAX_VOICE_NOTE_SEC = 300;
export const MAX_WORKER_COUNT = 999;
export const THOUSANDTHS_PER_WORKER = toThousandths(1);
export const WAVEFORM_BAR_COUNT = 28;
export const WAVEFORM_MAX_LEVEL = 9;

export const WEATHER_OPTIONS = [
  { key: 'Sunny', label: 'Sunny', icon: 'sunny-outline' },
  { key: 'Cloudy', label: 'Cloudy', icon: 'cloud-outline' },
  { key: 'Rain', label: 'Rain', icon: 'rainy-outline', isRain: true },
  { key: 'HeavyRain', label: 'Heavy rain', icon: 'thunderstorm-outline', isRain: true },
  { key: 'Windy', label: 'Windy', icon: 'flag-outline' },
];

// contactKind is the kind of a payee who is created for the trade.
export const TRADES = [
  {
    key: 'Mason',
    label: 'Masons',
    icon: 'hammer-outline',
    contactKind: 'Mason',
    synonyms: ['maistry', 'kothanar', 'mistri'],
  },
  {
    key: 'Helper',
    label: 'Helpers',
    icon: 'people-outline',
    contactKind: 'Mason',
    synonyms: ['coolie', 'chithal', 'mazdoor'],
  },
  { key: 'BarBender', label: 'Bar benders', icon: 'reorder-four-outline', contactKind: 'BarBender' },
  { key: 'Centering', label: 'Centering workers', icon: 'layers-outline', contactKind: 'BarBender' },
  { key: 'Carpenter', label: 'Carpenters', icon: 'cut-outline', contactKind: 'Carpenter' },
  { key: 'Electrician', label: 'Electricians', icon: 'flash-outline', contactKind: 'Electrician' },
  { key: 'Plumber', label: 'Plumbers', icon: 'water-outline', contactKind: 'Plumber' },
  { key: 'Painter', label: 'Painters', icon: 'color-fill-outline', contactKind: 'Painter' },
  { key: 'TileLayer', label: 'Tile layers', icon: 'grid-outline', contactKind: 'TileLayer' },
  { key: 'Welder', label: 'Welders', icon: 'flame-outline', contactKind: 'Fabricator' },
  { key: 'Watchman', label: 'Watchmen', icon: 'flashlight-outline', contactKind: 'Other' },
  { key: 'Other', label: 'Other workers', icon: 'person-outline', contactKind: 'Other' },
];
