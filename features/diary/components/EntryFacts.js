// The weather and the worker count of an entry, each with its icon.
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import Row from '../../../components/common/Row';
import { SIZES } from '../../../constants/theme';
import { findOption } from '../../../utils/collections';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { WEATHER_OPTIONS } from '../constants';

function Fact({ icon, text }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={SIZES.iconSmall} />
      <AppText variant="small" tone="secondary">
        {text}
      </AppText>
    </Row>
  );
}

/** @param props.isCompact Shows the worker count without its noun. */
export default function EntryFacts({ entry: { weather, workers }, isCompact }) {
  const weatherOption = findOption(WEATHER_OPTIONS, weather);
  return (
    <Row gap="md" isWrapping>
      {weatherOption && <Fact icon={weatherOption.icon} text={weatherOption.label} />}
      {workers > 0 && (
        <Fact icon="people-outline" text={isCompact ? formatNumber(workers) : formatCount(workers, 'worker')} />
      )}
    </Row>
  );
}
