// Icons for the usual names of appliances.

const ICON_PATTERNS = {
  'snow-outline': /\b(ac|a\/c|air conditioner|cooler|fridge|refrigerator|freezer)\b/i,
  'flame-outline': /\b(heater|geyser|stove|hob|oven|microwave|chimney)\b/i,
  'shirt-outline': /\b(washing|washer|dryer|iron)\b/i,
  'water-outline': /\b(ro|water purifier|softener|dishwasher)\b/i,
  'cog-outline': /\b(pump|motor|mixer|mixie|grinder)\b/i,
  'battery-charging-outline': /\b(inverter|battery|ups|solar|generator|stabili[sz]er)\b/i,
  'videocam-outline': /\b(cctv|camera|doorbell)\b/i,
  'tv-outline': /\b(tv|television)\b/i,
};

export function getApplianceIcon(applianceName) {
  return Object.keys(ICON_PATTERNS).find((icon) => ICON_PATTERNS[icon].test(applianceName)) ?? 'cube-outline';
}
