export default function createPdfViewAdapter() {
  return {};
}
