export default function NotificationSection() {
  return null;
}
