// What the owner reviews before a handover. onOpenRoute takes a route name and its params other than houseId.
import { useState } from 'react';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import Section from '../../components/common/Section';
import { ROUTES } from '../../constants/routes';
import useIsNarrow from '../../hooks/useIsNarrow';
import { sumBy } from '../../utils/collections';
import { formatPeriod } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatCount, formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';

const INITIAL_VENDOR_COUNT = 8;

export function WagesSection({ wages, onOpenRoute }) {
  if (wages.length === 0) return null;
  return (
    <Section title="Unsettled wages" titleTone="warning" detail={formatRupees(sumBy(wages, 'unsettledPaise'))}>
      <Card isList role="group" aria-label="Unsettled wages">
        {wages.map(({ contactId, payeeName, unsettledPaise, dayCount, startDate, endDate }) => (
          <ListRow
            key={contactId}
            title={payeeName}
            subtitle={joinDetails(formatCount(dayCount, 'day'), formatPeriod(startDate, endDate))}
            value={formatRupees(unsettledPaise)}
            hasChevron
            onPress={() => onOpenRoute(ROUTES.wageSheet, { contactId })}
          />
        ))}
      </Card>
      <AppText variant="caption" tone="warning">
        Settle these first. They are not in the final cost, and a completed house cannot settle them.
      </AppText>
    </Section>
  );
}

export function AfterPhotosCard({ photoCount, onOpenRoute }) {
  const isNarrow = useIsNarrow();
  const hasPhotos = photoCount > 0;
  return (
    <Card isList>
      <ListRow
        icon={!isNarrow && 'images-outline'}
        title={hasPhotos ? formatCount(photoCount, 'After photo') : 'Add After photos first'}
        subtitle="A completed house takes no new site photos."
        onPress={() => onOpenRoute(ROUTES.photoTimeline, { stage: 'After' })}
        actions={
          <Button
            variant={hasPhotos ? 'secondary' : 'primary'}
            isCompact
            icon="camera-outline"
            label="Add"
            aria-label="Add an After photo"
            onPress={() => onOpenRoute(ROUTES.photoCapture, { stage: 'After' })}
          />
        }
      />
    </Card>
  );
}

export function OwedSection({ vendors, owedPaise, onOpenRoute }) {
  const [maxCount, setMaxCount] = useState(INITIAL_VENDOR_COUNT);
  if (vendors.length === 0) return <Notice tone="success" message="Nothing is owed on contracts or credit." />;
  return (
    <Section title="Still owed" detail={formatRupees(owedPaise)}>
      <Card isList role="group" aria-label="Still owed by vendor">
        {vendors.slice(0, maxCount).map((vendor) => (
          <ListRow
            key={vendor.contactId}
            title={vendor.name}
            value={formatRupees(vendor.owedPaise)}
            hasChevron
            onPress={() => onOpenRoute(ROUTES.contactDetail, { contactId: vendor.contactId })}
          />
        ))}
        {vendors.length > maxCount && (
          <Button
            variant="link"
            label={`See all ${formatNumber(vendors.length)}`}
            onPress={() => setMaxCount(Infinity)}
          />
        )}
      </Card>
      <AppText variant="caption" tone="muted">
        You can pay these later, from the Home tab.
      </AppText>
    </Section>
  );
}
