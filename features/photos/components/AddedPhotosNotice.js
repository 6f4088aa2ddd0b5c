// Confirms an import and offers the form for its photos.
import { StyleSheet } from 'react-native';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import { SPACING } from '../../../constants/theme';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';

export default function AddedPhotosNotice({ photos, onEdit }) {
  const dates = [...new Set(photos.map((photo) => photo.date))];
  const dateText = dates.length === 1 ? formatDate(dates[0]) : formatCount(dates.length, 'date');
  return (
    <Notice
      tone="success"
      message={`${formatCount(photos.length, 'photo')} saved under ${dateText}`}
      action={
        <Button
          variant="link"
          label="Add details"
          isCompact
          onPress={() => onEdit(photos.map((photo) => photo.id))}
          style={styles.action}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { marginRight: SPACING.md },
});
