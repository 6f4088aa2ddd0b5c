// A label with its value, which can be selected and copied. Renders nothing for an empty value.
import AppText from './AppText';
import Row from './Row';

export default function DetailRow({ label, value }) {
  if (!value) return null;
  return (
    <Row gap="lg">
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <AppText align="right" selectable isFlexible>
        {value}
      </AppText>
    </Row>
  );
}
