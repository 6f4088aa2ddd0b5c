// Shows route.params.photoId full screen, and swipes through the photos of route.params.filter or of the house.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import QueryStatus from '../../../components/common/QueryStatus';
import Screen from '../../../components/common/Screen';
import ImagePager from '../../../components/media/ImagePager';
import ViewerFrame from '../../../components/media/ViewerFrame';
import { ROUTES } from '../../../constants/routes';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { useDeps } from '../../../contexts/DepsContext';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { shareAttachment } from '../../../services/exportFiles';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import useHouse from '../../houses/hooks/useHouse';
import { confirmPhotoDeletion } from '../components/photoDialogs';
import { getPhotoPosition } from '../services/photoQueries';
import { deletePhotos } from '../services/photoService';
import { describePhoto, getPhotoTitle, getStageLabel } from '../services/photoText';

export default function PhotoViewerScreen({ navigation, route }) {
  const { houseId, filter } = route.params;
  const deps = useDeps();
  const isFocused = useIsFocused();
  const { house, houseName, isCompleted } = useHouse(houseId);
  const query = useLiveQuery(getPhotoPosition, route.params.photoId, { ...filter, houseId });
  const showPhoto = (photoId) => navigation.setParams({ photoId });
  // The iOS back swipe would take a pan that starts near the left edge.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (query.error) {
    return (
      <Screen title="Photo" subtitle={houseName}>
        <QueryStatus query={query} />
      </Screen>
    );
  }
  // ViewerFrame controls the status bar and the Back button, so it is unmounted while another screen covers it.
  if (!query.data || !house || !isFocused) return <View style={styles.backdrop} />;

  const { photo, previousId, nextId, index, photoCount } = query.data;

  async function deletePhoto() {
    if (!(await confirmPhotoDeletion(1))) return;
    // The viewer leaves the photo first, because its live query would report the deleted record.
    if (photoCount > 1) showPhoto(nextId ?? previousId);
    else navigation.goBack();
    await deletePhotos(deps, [photo.id]);
  }

  return (
    <ViewerFrame
      title={formatDate(photo.date)}
      subtitle={houseName}
      onDismiss={() => navigation.goBack()}
      actions={[
        {
          icon: 'share-outline',
          label: 'Share',
          onPress: () => shareAttachment(deps, photo, `${photo.date} ${getPhotoTitle(photo)}`),
        },
        !isCompleted && {
          icon: 'create-outline',
          label: 'Edit photo',
          onPress: () => navigation.navigate(ROUTES.photoForm, { houseId, photoIds: [photo.id] }),
        },
        !isCompleted && { icon: 'trash-outline', label: 'Delete photo', onPress: deletePhoto },
      ]}
    >
      <ImagePager
        image={photo}
        label={describePhoto(photo)}
        index={index}
        imageCount={photoCount}
        onStep={(step) => showPhoto(step > 0 ? nextId : previousId)}
      >
        <ScrollView tabIndex={0} style={styles.details} contentContainerStyle={styles.detailsContent}>
          {photo.caption !== '' && <AppText tone="onNavy">{photo.caption}</AppText>}
          <AppText variant="small" tone="onNavyMuted">
            {joinDetails(getStageLabel(photo), photo.room, photo.isConcealed && 'Concealed work')}
          </AppText>
        </ScrollView>
      </ImagePager>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.navy },
  details: { flexGrow: 0, maxHeight: 2 * SIZES.row },
  detailsContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
