// A heading above a card of the upcoming items of route.params.houseId. Renders nothing without items or children.
import { useNavigation, useRoute } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Section from '../../../components/common/Section';
import { ROUTES } from '../../../constants/routes';
import { getUpcomingKey } from './UpcomingRow';

/**
 * @param props.ItemRow A component that takes one `item`. Children follow the rows.
 * @param props.maxCount With more items than this, or with isAlwaysLinked, a last row opens the whole list.
 */
export default function UpcomingSection({
  items,
  ItemRow,
  maxCount = Infinity,
  isAlwaysLinked,
  children,
  ...sectionProps
}) {
  const navigation = useNavigation();
  const { houseId } = useRoute().params;
  const hasMore = items.length > maxCount;
  if (items.length === 0 && !children) return null;
  return (
    <Section {...sectionProps}>
      <Card isList role="group" aria-label={sectionProps.title}>
        {items.slice(0, maxCount).map((item) => (
          <ItemRow key={getUpcomingKey(item)} item={item} />
        ))}
        {children}
        {(hasMore || isAlwaysLinked) && (
          <Button
            variant="link"
            isCompact
            label={hasMore ? 'More is due. See all' : 'See the year ahead'}
            onPress={() => navigation.navigate(ROUTES.comingUp, { houseId })}
          />
        )}
      </Card>
    </Section>
  );
}
