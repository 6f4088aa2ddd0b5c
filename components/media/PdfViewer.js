// A full-screen overlay that shows a PDF attachment, with scroll, zoom, page number and share.
import { ActivityIndicator, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useDeps } from '../../contexts/DepsContext';
import { shareAttachment } from '../../services/exportFiles';
import { getUserMessage } from '../../utils/errors';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import PdfFrame from './PdfFrame';
import PdfPasswordPrompt from './PdfPasswordPrompt';
import PdfToolbar from './PdfToolbar';
import usePdfViewer from './usePdfViewer';
import ViewerFrame from './ViewerFrame';

/**
 * @param props.actions A list of `{ key, icon, label }`. Pressing one closes the viewer with `{ key, attachment }`.
 * @param props.initialPageNumber The page to open at, counted from 1.
 * @param props.highlightPattern A regular expression whose matches are marked on the pages.
 * @param props.passwordHint Text under the password input.
 * @param props.onOpen An async function that receives the password, if any, once the pages are shown.
 */
export default function PdfViewer({ title, subtitle, actions = [], passwordHint, onClose, ...options }) {
  const { attachment } = options;
  const deps = useDeps();
  const viewer = usePdfViewer(options);
  const { phase } = viewer;

  return (
    <ViewerFrame
      title={title}
      subtitle={subtitle ?? attachment.fileName}
      onDismiss={onClose}
      actions={[
        { icon: 'share-outline', label: 'Share', onPress: () => shareAttachment(deps, attachment, title) },
        ...actions.map(({ key, ...action }) => ({ ...action, onPress: () => onClose({ key, attachment }) })),
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {phase !== 'failed' && <PdfFrame onSession={viewer.startSession} />}
          {phase !== 'shown' && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={[StyleSheet.absoluteFill, styles.status]}
              contentContainerStyle={styles.statusContent}
            >
              {phase === 'loading' && <ActivityIndicator aria-label="Opening the PDF" color={COLORS.onNavy} />}
              {phase === 'locked' && (
                <PdfPasswordPrompt
                  hint={passwordHint}
                  rejectedPassword={viewer.rejectedPassword}
                  onSubmit={viewer.submitPassword}
                />
              )}
              {phase === 'failed' && (
                <Card isList>
                  <EmptyState
                    icon="alert-circle-outline"
                    title="This PDF could not be shown"
                    message={getUserMessage(viewer.error)}
                  >
                    <Button label="Try again" onPress={viewer.retry} />
                  </EmptyState>
                </Card>
              )}
            </ScrollView>
          )}
        </View>
        {phase === 'shown' && <PdfToolbar {...viewer} />}
      </KeyboardAvoidingView>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: { backgroundColor: COLORS.navy },
  statusContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
