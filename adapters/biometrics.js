export default function createBiometricsAdapter() {
  return {};
}
