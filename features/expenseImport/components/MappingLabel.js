// The right side of a row that maps something in the sheet to a choice in the app.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import Row from '../../../components/common/Row';
import { SIZES } from '../../../constants/theme';

/** @param props.isDefault True if nothing was matched or chosen. */
export default function MappingLabel({ label, isDefault }) {
  const tone = isDefault ? 'muted' : 'accent';
  return (
    <Row gap="xs" style={styles.container}>
      <AppText variant="label" tone={tone} align="right" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={SIZES.iconSmall} tone={tone} />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '50%' },
  label: { flexShrink: 1 },
});
