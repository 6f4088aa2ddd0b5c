export default function ReminderSettings() {
  return null;
}
