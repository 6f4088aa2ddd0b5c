export default function createPrinterAdapter() {
  return {};
}
