// A caption, preceded by the colour that stands for it in a bar or chart.
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES } from '../../constants/theme';
import AppText from './AppText';
import Row from './Row';

export default function Legend({ label, color, isOnNavy }) {
  return (
    <Row gap="xs">
      {color && <View style={[styles.swatch, { backgroundColor: color }]} />}
      <AppText variant="caption" tone={isOnNavy ? 'onNavyMuted' : 'muted'}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SIZES.bar, height: SIZES.bar, borderRadius: RADIUS.bar },
});
