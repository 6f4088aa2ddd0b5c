export default function BackupPrompt() {
  return null;
}
