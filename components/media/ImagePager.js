// One zoomable image of a sequence, with swipes and buttons that step to the adjacent ones.
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../utils/numbers';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import MediaImage from './MediaImage';
import ZoomableView from './ZoomableView';

/**
 * Children show below the image.
 * @param props.image `{ path, width, height }`.
 * @param props.onStep Called with 1 or -1, and only if index + step is in range.
 */
export default function ImagePager({ image, label, index, imageCount, onStep, children }) {
  const isStepInRange = (step) => index + step >= 0 && index + step < imageCount;
  return (
    <>
      <ZoomableView
        key={image.path}
        aspectRatio={image.width / image.height}
        onSwipe={(step) => isStepInRange(step) && onStep(step)}
      >
        <MediaImage
          path={image.path}
          label={label}
          contentFit="contain"
          allowDownscaling={false}
          style={styles.image}
        />
      </ZoomableView>
      {children}
      {imageCount > 1 && (
        <Row isSpread>
          <IconButton
            icon="chevron-back"
            label="Previous"
            tone="onNavy"
            isDisabled={!isStepInRange(-1)}
            onPress={() => onStep(-1)}
          />
          <AppText variant="small" tone="onNavyMuted" isNumeric>
            {formatNumber(index + 1)} of {formatNumber(imageCount)}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Next"
            tone="onNavy"
            isDisabled={!isStepInRange(1)}
            onPress={() => onStep(1)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
