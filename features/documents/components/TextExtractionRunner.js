export default function TextExtractionRunner() {
  return null;
}
