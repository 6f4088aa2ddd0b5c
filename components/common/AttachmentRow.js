// A label with the thumbnails of a record's attachments. Children follow the thumbnails.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AttachmentTile from '../media/AttachmentTile';
import { viewAttachment } from '../media/viewAttachment';
import AppText from './AppText';

/**
 * @param props.itemLabel Names one attachment, such as `Bill photo`.
 * @param props.onOpen Takes the pressed attachment. The default opens its viewer.
 */
export default function AttachmentRow({
  label,
  hint,
  itemLabel = label,
  attachments,
  onOpen = (attachment) => viewAttachment(attachment, { title: itemLabel, siblings: attachments }),
  children,
}) {
  return (
    <View style={styles.wrappingRow}>
      <View style={styles.labels}>
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
        {Boolean(hint) && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      <View style={styles.wrappingRow}>
        {attachments.map((attachment, index) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            label={`${itemLabel} ${index + 1}`}
            onPress={() => onOpen(attachment)}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  labels: { flexGrow: 1 },
});
