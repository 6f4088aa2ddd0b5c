// An amount in paise, repeated in words so that a missing zero shows.
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatAmountInWords } from '../../utils/amountInWords';
import { formatAmount, parseRupeesToPaise } from '../../utils/money';
import AppText from '../common/AppText';
import TextBox from '../common/TextBox';
import FieldFrame from './FieldFrame';
import useFormField from './useFormField';
import useParsedInput from './useParsedInput';

/** @param props.isProminent Shows the field as the large first field of its form. */
export default function MoneyField({ name, label, detail, hint, isProminent, onChange, inputLabel = label, ...props }) {
  const field = useFormField(name, onChange);
  const inputProps = useParsedInput(field, { parse: parseRupeesToPaise, format: formatAmount });
  const words = typeof field.value === 'number' ? formatAmountInWords(field.value) : hint;

  const prominentProps = isProminent && {
    variant: 'hero',
    placeholder: '0',
    header: (
      <AppText variant="caption" tone="muted" style={styles.label}>
        {label}
      </AppText>
    ),
    footer: (
      <AppText variant="small" tone="secondary" style={styles.words}>
        {words ?? ' '}
      </AppText>
    ),
  };

  return (
    <FieldFrame name={name} errorMessage={field.errorMessage} {...(!isProminent && { label, detail, hint: words })}>
      <TextBox label={inputLabel} prefix="₹" {...inputProps} {...prominentProps} {...props} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.sm },
  words: { paddingBottom: SPACING.sm },
});
