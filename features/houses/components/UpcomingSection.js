// A heading above a card of upcoming items. Renders nothing without items or children.
import Card from '../../../components/common/Card';
import Section from '../../../components/common/Section';
import { getUpcomingKey } from './UpcomingRow';

/** @param props.ItemRow A component that takes one `item`. Children follow the rows. */
export default function UpcomingSection({ items, ItemRow, children, ...sectionProps }) {
  if (items.length === 0 && !children) return null;
  return (
    <Section {...sectionProps}>
      <Card isList role="group" aria-label={sectionProps.title}>
        {items.map((item) => (
          <ItemRow key={getUpcomingKey(item)} item={item} />
        ))}
        {children}
      </Card>
    </Section>
  );
}
