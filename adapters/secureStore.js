export default function createSecureStoreAdapter() {
  return {};
}
