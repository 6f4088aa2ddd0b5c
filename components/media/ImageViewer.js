// A full-screen overlay that shows one of several images, with zoom, swipe and share.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDeps } from '../../contexts/DepsContext';
import { shareAttachment } from '../../services/exportFiles';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import MediaImage from './MediaImage';
import ViewerFrame from './ViewerFrame';
import ZoomableView from './ZoomableView';

/**
 * @param props.images Attachments, each with a title and an optional subtitle.
 * @param props.actions A list of `{ key, icon, label }`. Pressing one closes the viewer with `{ key, attachment }`.
 */
export default function ImageViewer({ images, initialIndex = 0, actions = [], onClose }) {
  const deps = useDeps();
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];
  const showAdjacent = (step) => images[index + step] && setIndex(index + step);

  return (
    <ViewerFrame
      title={image.title}
      subtitle={image.subtitle}
      onDismiss={onClose}
      actions={[
        { icon: 'share-outline', label: 'Share', onPress: () => shareAttachment(deps, image, image.title) },
        ...actions.map(({ key, ...action }) => ({ ...action, onPress: () => onClose({ key, attachment: image }) })),
      ]}
    >
      <ZoomableView key={image.path} onSwipe={showAdjacent}>
        <MediaImage
          path={image.path}
          label={image.title}
          contentFit="contain"
          allowDownscaling={false}
          style={styles.image}
        />
      </ZoomableView>
      {images.length > 1 && (
        <Row isSpread>
          <IconButton
            icon="chevron-back"
            label="Previous"
            tone="onNavy"
            isDisabled={index === 0}
            onPress={() => showAdjacent(-1)}
          />
          <AppText variant="small" tone="onNavyMuted" isNumeric>
            {index + 1} of {images.length}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Next"
            tone="onNavy"
            isDisabled={index === images.length - 1}
            onPress={() => showAdjacent(1)}
          />
        </Row>
      )}
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
