// Recent vendors as chips, until one is chosen. A chip also fills in that vendor's last category, mode and GST rate.
import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../../components/common/Chip';
import { SPACING } from '../../../constants/theme';

const VENDOR_CHIP_COUNT = 6;

/** @param props.onChange Receives the contactId of the pressed chip. */
export default function RecentVendorChips({ vendors, onChange }) {
  const form = useFormContext();
  const selectedContactId = useWatch({ name: 'contactId' });

  // A value that the owner has already chosen on this form is kept.
  function applyVendor({ contactId, name, ...lastValues }) {
    form.setValue('contactId', contactId);
    for (const [fieldName, value] of Object.entries(lastValues)) {
      if (form.getValues(fieldName) === form.formState.defaultValues[fieldName]) form.setValue(fieldName, value);
    }
    form.clearErrors(['category', 'contactId']);
    onChange?.(contactId);
  }

  if (selectedContactId || vendors.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {vendors.slice(0, VENDOR_CHIP_COUNT).map((vendor) => (
        <Chip key={vendor.contactId} icon="time-outline" label={vendor.name} onPress={() => applyVendor(vendor)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
});
