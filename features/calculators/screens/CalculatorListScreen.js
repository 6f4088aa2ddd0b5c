export default function CalculatorListScreen() {
  return null;
}
