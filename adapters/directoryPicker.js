export default function createDirectoryPickerAdapter() {
  return {};
}
