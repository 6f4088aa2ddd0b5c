export default function LockSettings() {
  return null;
}
