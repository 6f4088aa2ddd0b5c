export default function createNodeNotifications() {
  return {};
}
