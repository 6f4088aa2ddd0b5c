export default function createNodeSecureStore() {
  return {};
}
