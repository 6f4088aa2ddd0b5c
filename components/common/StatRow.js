// Labelled figures side by side. They wrap when the amounts are too wide for one line.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Legend from './Legend';

/** @param props.stats A list of `{ label, value, tone, swatchColor }`; falsy entries are skipped. */
export default function StatRow({ stats, isOnNavy }) {
  return (
    <View style={styles.row}>
      {stats.filter(Boolean).map(({ label, value, tone, swatchColor }, index, visibleStats) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={index > 0 && index === visibleStats.length - 1 ? styles.lastStat : styles.stat}
        >
          <Legend label={label} color={swatchColor} isOnNavy={isOnNavy} />
          <AppText variant="heading" tone={tone ?? (isOnNavy ? 'onNavy' : 'default')} isNumeric>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The other stats take the free space, so the last one widens only when it wraps onto its own line.
  stat: { flexGrow: 1000 },
  lastStat: { flexGrow: 1, alignItems: 'flex-end' },
});
