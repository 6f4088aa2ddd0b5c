// Picks two photos of route.params.houseId and compares them.
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import { formatDate } from '../../../utils/dates';
import useHouse from '../../houses/hooks/useHouse';
import PhotoComparison from '../components/PhotoComparison';
import PhotoFilters from '../components/PhotoFilters';
import PhotoGrid from '../components/PhotoGrid';
import usePhotoFilter from '../hooks/usePhotoFilter';

export default function PhotoCompareScreen({ navigation, route }) {
  const { houseName, isCompleted } = useHouse(route.params.houseId);
  const { filter, updateFilter, searchAction } = usePhotoFilter(route.params);
  const [photos, setPhotos] = useState([]);
  // The index in photos that the next pick replaces, or null.
  const [replacedIndex, setReplacedIndex] = useState(null);
  const keptPhotos = photos.filter((_, index) => index !== replacedIndex);
  const swapPhotos = () => setPhotos([photos[1], photos[0]]);

  usePreventRemove(replacedIndex !== null, () => setReplacedIndex(null));
  // The stack's edge swipe would take a drag that starts with the slider at the left edge.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (keptPhotos.length === 2) {
    return <PhotoComparison houseName={houseName} photos={photos} onReplace={setReplacedIndex} onSwap={swapPhotos} />;
  }
  const [keptPhoto] = keptPhotos;

  // The older photo of a new pair goes on the left.
  function togglePhoto(photo) {
    if (!keptPhoto) setPhotos([photo]);
    else if (photo.id === keptPhoto.id) setPhotos([]);
    else setPhotos(photo.date < keptPhoto.date ? [photo, keptPhoto] : [keptPhoto, photo]);
  }

  function replacePhoto(photo) {
    if (photo.id === keptPhoto.id) swapPhotos();
    else setPhotos(replacedIndex === 0 ? [photo, keptPhoto] : [keptPhoto, photo]);
    setReplacedIndex(null);
  }

  const instruction = keptPhoto
    ? `Now tap the photo to compare with the one from ${formatDate(keptPhoto.date)}.`
    : 'Tap two photos. Those taken from the same spot compare best.';
  return (
    <Screen
      title={keptPhoto ? 'Choose the other photo' : 'Choose two photos'}
      subtitle={houseName}
      actions={[searchAction]}
      isScrollable={false}
      footer={<Notice tone="accent" message={instruction} />}
    >
      <PhotoFilters filter={filter} onChange={updateFilter} />
      <PhotoGrid
        filter={filter}
        selectedIds={keptPhotos.map((photo) => photo.id)}
        isReadOnly={isCompleted}
        onPress={replacedIndex === null ? togglePhoto : replacePhoto}
      />
    </Screen>
  );
}
