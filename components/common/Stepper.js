// A number between − and + buttons; label is its accessible name.
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatNumber } from '../../utils/numbers';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

export default function Stepper({ label, value, onChange, min = 0, max = Infinity, step = 1, isDisabled }) {
  const changeValue = (offset) => onChange(Math.min(max, Math.max(min, value + offset)));
  return (
    <Row role="group" aria-label={label} gap="xxs">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isOutlined
        isDisabled={isDisabled || value <= min}
        onPress={() => changeValue(-step)}
      />
      <AppText variant="heading" align="center" isNumeric aria-live="polite" style={styles.value}>
        {formatNumber(value)}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isOutlined
        isDisabled={isDisabled || value >= max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: SPACING.xxl },
});
