// A full-screen overlay that shows one of several images, with zoom, swipe and share.
import { useState } from 'react';
import { useDeps } from '../../contexts/DepsContext';
import { shareAttachment } from '../../services/exportFiles';
import ImagePager from './ImagePager';
import ViewerFrame from './ViewerFrame';

/**
 * @param props.images Attachments, each with a title and an optional subtitle.
 * @param props.actions A list of `{ key, icon, label }`. Pressing one closes the viewer with `{ key, attachment }`.
 */
export default function ImageViewer({ images, initialIndex = 0, actions = [], onClose }) {
  const deps = useDeps();
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];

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
      <ImagePager
        image={image}
        label={image.title}
        index={index}
        imageCount={images.length}
        onStep={(step) => setIndex(index + step)}
      />
    </ViewerFrame>
  );
}
