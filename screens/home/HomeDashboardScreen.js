export default function HomeDashboardScreen() {
  return null;
}
