// The digit keys. The system keyboard is not used, so no keyboard app sees or learns a passcode.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import Touchable from '../../../components/common/Touchable';
import { COLORS, OPACITY, RADIUS, SIZES, SPACING } from '../../../constants/theme';

const DIGIT_ROWS = ['123', '456', '789'];
const ROW_COUNT = DIGIT_ROWS.length + 1;

/** @param props.extraKey `{ icon, label, onPress }` for the bottom left position. */
export default function Keypad({ extraKey, isDisabled, onDigit, onDelete }) {
  const renderDigitKey = (digit) => (
    <Touchable key={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)} style={[styles.key, styles.digitKey]}>
      <AppText variant="hero" tone="onNavy">
        {digit}
      </AppText>
    </Touchable>
  );
  const renderIconKey = ({ icon, label, onPress }) => (
    <Touchable aria-label={label} isDisabled={isDisabled} onPress={onPress} style={styles.key}>
      <Icon name={icon} size={SIZES.iconLarge + SPACING.xs} tone="onNavy" />
    </Touchable>
  );

  return (
    <View style={[styles.keypad, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? renderIconKey(extraKey) : <View style={styles.key} />}
        {renderDigitKey('0')}
        {renderIconKey({ icon: 'backspace-outline', label: 'Delete last digit', onPress: onDelete })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 2, maxHeight: ROW_COUNT * (SIZES.row + SPACING.lg), gap: SPACING.sm },
  disabled: { opacity: OPACITY.disabled },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  key: { flex: 1, minHeight: SIZES.button, alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: RADIUS.control, backgroundColor: COLORS.navyRaised },
});
