// Says whether a warranty or an AMC covers the entry in the form on its date.
import { useWatch } from 'react-hook-form';
import Notice from '../../../components/common/Notice';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { formatDate } from '../../../utils/dates';
import { getCoverage } from '../services/coverage';

export default function CoverageNotice({ houseId }) {
  const [category, applianceId, date] = useWatch({ name: ['category', 'applianceId', 'date'] });
  const coverage = useLiveQuery(getCoverage, { houseId, category, applianceId, date }).data;
  if (!coverage) return null;

  const lines = [
    ...coverage.warranties.map(
      ({ coveredPart, end }) => `Under warranty until ${formatDate(end)}${coveredPart && ` (${coveredPart})`}.`,
    ),
    ...coverage.amcs.map(({ provider, end }) => `Under AMC with ${provider} until ${formatDate(end)}.`),
  ];
  if (lines.length > 0) return <Notice tone="success" icon="shield-checkmark-outline" message={lines.join('\n')} />;
  return applianceId && <Notice icon="shield-outline" message="No warranty or AMC covers this date." />;
}
