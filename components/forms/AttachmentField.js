// A list of photos and, with isPdfAllowed, PDFs.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import AttachmentTile from '../media/AttachmentTile';
import { pickMediaSource } from '../media/mediaSources';
import { viewAttachment } from '../media/viewAttachment';
import { confirmDeletion } from '../overlays/dialogs';
import FieldFrame from './FieldFrame';
import useDraftAttachments from './useDraftAttachments';
import useFormField from './useFormField';

const REMOVE_ACTION = { key: 'remove', icon: 'trash-outline', label: 'Remove' };

/** @param props.itemLabel Names one attachment, such as `Bill photo`. */
export default function AttachmentField({ name, label, itemLabel, isPdfAllowed }) {
  const { value: attachments, errorMessage, isReadOnly } = useFormField(name);
  const { addFromSource, removeAttachment } = useDraftAttachments(name);
  const addLabel = `Add ${itemLabel.toLowerCase()}`;

  async function addAttachments() {
    const source = await pickMediaSource({ title: addLabel, isPdfAllowed });
    if (source) await addFromSource(source);
  }

  async function openAttachment(attachment) {
    const actions = isReadOnly ? [] : [REMOVE_ACTION];
    const result = await viewAttachment(attachment, { title: itemLabel, siblings: attachments, actions });
    if (
      result &&
      (await confirmDeletion({ title: `Remove this ${itemLabel.toLowerCase()}?`, confirmLabel: 'Remove' }))
    ) {
      await removeAttachment(result.attachment.id);
    }
  }

  if (isReadOnly && attachments.length === 0) return null;
  return (
    <FieldFrame name={name} errorMessage={errorMessage}>
      <View style={styles.wrappingRow}>
        <View style={styles.labels}>
          <AppText variant="label" tone="secondary">
            {label}
          </AppText>
          {!isReadOnly && (
            <AppText variant="caption" tone="muted">
              {isPdfAllowed ? 'Photo or PDF' : 'Camera or gallery'}
            </AppText>
          )}
        </View>
        <View style={styles.wrappingRow}>
          {attachments.map((attachment, index) => (
            <AttachmentTile
              key={attachment.id}
              attachment={attachment}
              label={`${itemLabel} ${index + 1}`}
              onPress={() => openAttachment(attachment)}
            />
          ))}
          {!isReadOnly && (
            <IconButton
              icon="camera-outline"
              label={addLabel}
              tone="accent"
              onPress={addAttachments}
              style={styles.add}
            />
          )}
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  labels: { flexGrow: 1 },
  add: {
    width: SIZES.thumbnail,
    height: SIZES.thumbnail,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderStyle: 'dashed',
    borderColor: COLORS.textMuted,
    backgroundColor: COLORS.surface,
  },
});
