export default function createNotificationsAdapter() {
  return {};
}
