// A list of photos and, with isPdfAllowed, PDFs.
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SIZES } from '../../constants/theme';
import AttachmentRow from '../common/AttachmentRow';
import IconButton from '../common/IconButton';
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
      <AttachmentRow
        label={label}
        hint={!isReadOnly && (isPdfAllowed ? 'Photo or PDF' : 'Camera or gallery')}
        itemLabel={itemLabel}
        attachments={attachments}
        onOpen={openAttachment}
      >
        {!isReadOnly && (
          <IconButton
            icon="camera-outline"
            label={addLabel}
            tone="accent"
            onPress={addAttachments}
            style={styles.add}
          />
        )}
      </AttachmentRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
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
