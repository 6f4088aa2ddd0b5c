// The cost, details, files, warranties and AMCs of an appliance.
import { useNavigation } from '@react-navigation/native';
import AttachmentRow from '../../../components/common/AttachmentRow';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import DetailRow from '../../../components/common/DetailRow';
import Section from '../../../components/common/Section';
import TotalCard from '../../../components/common/TotalCard';
import { ROUTES } from '../../../constants/routes';
import { useSummaryFormatter } from '../../../hooks/usePreferences';
import { formatDate } from '../../../utils/dates';
import UpcomingSection from '../../houses/components/UpcomingSection';
import WarrantyRow from '../../warranties/components/WarrantyRow';
import AmcRow from './AmcRow';
import NextServiceRow from './NextServiceRow';

const VISIBLE_AMC_COUNT = 3;

/** @param props The result of getApplianceSummary. */
export default function ApplianceOverview({ appliance, cost, warranties, amcs, nextServices }) {
  const navigation = useNavigation();
  const formatSummary = useSummaryFormatter();
  const { id: applianceId, houseId, purchaseDate, invoices, serialPlatePhotos } = appliance;
  const openRoute = (routeName, params) => navigation.navigate(routeName, { houseId, ...params });

  return (
    <>
      <TotalCard
        label="Total cost so far"
        value={formatSummary(cost.totalPaise)}
        stats={[
          { label: 'Price', value: formatSummary(cost.pricePaise) },
          { label: 'Services', value: formatSummary(cost.servicePaise) },
          { label: 'AMCs', value: formatSummary(cost.amcPaise) },
        ]}
      />
      <Card>
        <DetailRow label="Brand" value={appliance.brand} />
        <DetailRow label="Model" value={appliance.model} />
        <DetailRow label="Serial number" value={appliance.serial} />
        <DetailRow label="Bought on" value={purchaseDate ? formatDate(purchaseDate) : 'Not known'} />
        <DetailRow label="Note" value={appliance.note} />
        {invoices.length > 0 && <AttachmentRow label="Invoice" attachments={invoices} />}
        {serialPlatePhotos.length > 0 && <AttachmentRow label="Serial plate" attachments={serialPlatePhotos} />}
      </Card>
      <UpcomingSection title="Next service" items={nextServices} ItemRow={NextServiceRow} />
      <Section title="Warranties">
        <Card isList>
          {warranties.map((warranty) => (
            <WarrantyRow
              key={warranty.id}
              warranty={warranty}
              title={warranty.coveredPart || 'Main warranty'}
              onPress={() =>
                warranty.isMain
                  ? openRoute(ROUTES.applianceForm, { recordId: applianceId })
                  : openRoute(ROUTES.warrantyForm, { recordId: warranty.id })
              }
            />
          ))}
          <Button
            variant="link"
            isCompact
            icon="add"
            label="Add warranty"
            onPress={() => openRoute(ROUTES.warrantyForm, { initialValues: { applianceId, start: purchaseDate } })}
          />
        </Card>
      </Section>
      <Section title="AMC" detail={amcs.length > VISIBLE_AMC_COUNT && `Latest ${VISIBLE_AMC_COUNT} of ${amcs.length}`}>
        <Card isList>
          {amcs.slice(0, VISIBLE_AMC_COUNT).map((amc) => (
            <AmcRow key={amc.id} amc={amc} />
          ))}
          <Button
            variant="link"
            isCompact
            icon="add"
            label="Add AMC"
            onPress={() => openRoute(ROUTES.amcForm, { applianceId })}
          />
        </Card>
      </Section>
    </>
  );
}
