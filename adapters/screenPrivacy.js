export default function createScreenPrivacyAdapter() {
  return {};
}
