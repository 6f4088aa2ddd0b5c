// A navy card with one total above its parts.
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import StatRow from './StatRow';

/** @param props.stats The stats of StatRow. */
export default function TotalCard({ label, value, stats }) {
  return (
    <Card isHero role="group" aria-label={label}>
      <Column>
        <AppText variant="caption" tone="onNavyMuted">
          {label}
        </AppText>
        <AppText variant="hero" tone="onNavy">
          {value}
        </AppText>
      </Column>
      <View style={styles.stats}>
        <StatRow isOnNavy stats={stats} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stats: { paddingTop: SPACING.md, borderTopWidth: SIZES.border, borderColor: COLORS.primary },
});
