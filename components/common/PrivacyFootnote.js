// The privacy promise in one line.
import Footnote from './Footnote';

export default function PrivacyFootnote({ tone }) {
  return <Footnote icon="lock-closed-outline" text="Everything stays on this phone" tone={tone} isCentered />;
}
