// Chooses a house, dates, a report and a format, and shares the file. route.params holds the initial choices.
import { useState } from 'react';
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import QueryStatus from '../../../components/common/QueryStatus';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Section from '../../../components/common/Section';
import SegmentedControl from '../../../components/common/SegmentedControl';
import SelectButton from '../../../components/common/SelectButton';
import { pickDateRange } from '../../../components/overlays/dialogs';
import { useDeps } from '../../../contexts/DepsContext';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useToday from '../../../hooks/useToday';
import { findOption } from '../../../utils/collections';
import { ALL_DATES, formatDateBounds, formatDateRange } from '../../../utils/dateRanges';
import { joinDetails } from '../../../utils/text';
import { HOUSE_STATUSES } from '../../houses/constants';
import { listHouses } from '../../houses/services/houseService';
import OptionSelect from '../components/OptionSelect';
import ReportList from '../components/ReportList';
import { shareReport } from '../components/reportSharing';
import VendorSelect from '../components/VendorSelect';
import { REPORT_FORMATS } from '../constants';

function toHouseOption({ id, name, city, status }) {
  return {
    key: id,
    label: name,
    icon: 'home-outline',
    detail: joinDetails(city, findOption(HOUSE_STATUSES, status).label),
  };
}

function buildInitialRequest({ houseId, contactId = null, report, dateRange = ALL_DATES }) {
  return { houseId, contactId, report: report ?? (contactId ? 'Vendors' : 'BudgetSummary'), dateRange, format: 'Pdf' };
}

export default function ReportsScreen({ route }) {
  const deps = useDeps();
  const today = useToday();
  const houseQuery = useLiveQuery(listHouses);
  const [request, setRequest] = useState(() => buildInitialRequest(route.params));
  const { houseId, report, contactId, dateRange, format } = request;
  const updateRequest = (fields) => setRequest((previousRequest) => ({ ...previousRequest, ...fields }));
  const [rangeText, boundsText] = [formatDateRange(dateRange), formatDateBounds(dateRange)];

  async function pickDates() {
    const pickedRange = await pickDateRange({ range: dateRange, today });
    if (pickedRange) updateRequest({ dateRange: pickedRange });
  }

  if (!houseQuery.data) {
    return (
      <Screen title="Reports">
        <QueryStatus query={houseQuery} />
      </Screen>
    );
  }

  const footer = (
    <Column gap="md">
      {report === 'Vendors' && (
        <VendorSelect houseId={houseId} value={contactId} onChange={(key) => updateRequest({ contactId: key })} />
      )}
      <Row isEqualWidth>
        <SegmentedControl
          label="Format"
          options={REPORT_FORMATS}
          value={format}
          onChange={(key) => updateRequest({ format: key })}
        />
        <Button icon="share-outline" label="Share" onPress={() => shareReport(deps, request)} />
      </Row>
    </Column>
  );

  return (
    <Screen title="Reports" footer={footer}>
      <OptionSelect
        label="House"
        options={houseQuery.data.map(toHouseOption)}
        value={houseId}
        onChange={(key) => updateRequest({ houseId: key, contactId: null })}
      />
      <Section title="Dates" detail={boundsText !== rangeText && boundsText}>
        <SelectButton label="Dates" text={rangeText} onPress={pickDates} />
      </Section>
      <Section title="Report">
        <ReportList value={report} onChange={(key) => updateRequest({ report: key })} />
      </Section>
    </Screen>
  );
}
