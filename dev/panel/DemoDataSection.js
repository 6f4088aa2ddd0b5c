// Adds generated houses to the database.
import Button from '../../components/common/Button';
import Row from '../../components/common/Row';
import Section from '../../components/common/Section';
import { automation } from '../automation';

const SIZE_LABELS = { small: 'Small', usual: 'Usual', large: 'Large' };

export default function DemoDataSection() {
  return (
    <Section title="Load demo data">
      <Row isEqualWidth>
        {Object.entries(SIZE_LABELS).map(([size, label]) => (
          <Button key={size} variant="secondary" label={label} onPress={() => automation.loadDemoData({ size })} />
        ))}
      </Row>
    </Section>
  );
}
