export default function LockSection() {
  return null;
}
