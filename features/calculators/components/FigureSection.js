// A titled card of figures.
import Card from '../../../components/common/Card';
import Section from '../../../components/common/Section';
import FigureRow from './FigureRow';

export default function FigureSection({ title, figures }) {
  return (
    <Section title={title}>
      <Card isList>
        {figures.map((figure) => (
          <FigureRow key={figure.label} figure={figure} />
        ))}
      </Card>
    </Section>
  );
}
