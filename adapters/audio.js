export default function createAudioAdapter() {
  return {};
}
