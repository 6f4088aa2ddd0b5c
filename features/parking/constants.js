// The vehicle types of a parking slot.

export const VEHICLE_TYPES = [
  { key: 'Car', label: 'Car', icon: 'car-outline' },
  { key: 'Bike', label: 'Bike', icon: 'bicycle-outline' },
  { key: 'Other', label: 'Other', icon: 'bus-outline' },
];
