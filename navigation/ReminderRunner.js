export default function ReminderRunner() {
  return null;
}
