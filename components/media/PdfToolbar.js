// The page number and the page and zoom buttons of PdfViewer.
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING, TEXT_VARIANTS } from '../../constants/theme';
import { reportError } from '../../contexts/overlays';
import { parseDecimal } from '../../utils/numbers';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

const ZOOM_STEP = 1.5;

export default function PdfToolbar({ session, pageNumber, pageCount, canZoomIn, canZoomOut }) {
  const [typedText, setTypedText] = useState(null);

  function showTypedPage() {
    const typedNumber = parseDecimal(typedText ?? '');
    setTypedText(null);
    if (typedNumber === null) return;
    session.showPage(Math.min(pageCount, Math.max(1, Math.round(typedNumber)))).catch(reportError);
  }

  const renderButton = (icon, label, isEnabled, onPress) => (
    <IconButton icon={icon} label={label} tone="onNavy" isDisabled={!isEnabled} onPress={onPress} />
  );

  return (
    <Row isSpread isWrapping style={styles.toolbar}>
      <Row gap="xs">
        {renderButton('chevron-up', 'Previous page', pageNumber > 1, () => session.showPage(pageNumber - 1))}
        <TextInput
          aria-label="Page number"
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          value={typedText ?? String(pageNumber)}
          onChangeText={setTypedText}
          onBlur={showTypedPage}
          style={styles.pageInput}
        />
        <AppText variant="small" tone="onNavyMuted" isNumeric>
          of {pageCount}
        </AppText>
        {renderButton('chevron-down', 'Next page', pageNumber < pageCount, () => session.showPage(pageNumber + 1))}
      </Row>
      <Row gap="xs">
        {renderButton('remove', 'Zoom out', canZoomOut, () => session.multiplyZoom(1 / ZOOM_STEP))}
        {renderButton('add', 'Zoom in', canZoomIn, () => session.multiplyZoom(ZOOM_STEP))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: SPACING.xs },
  pageInput: {
    width: SIZES.button,
    height: SIZES.touchTarget,
    marginRight: SPACING.xs,
    padding: 0,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: COLORS.navyTrack,
    backgroundColor: COLORS.navyRaised,
    color: COLORS.onNavy,
    fontFamily: TEXT_VARIANTS.label.fontFamily,
    fontSize: TEXT_VARIANTS.label.fontSize,
    textAlign: 'center',
  },
});
