// The comparison screen once both photos are chosen.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import ListRow from '../../../components/common/ListRow';
import Screen from '../../../components/common/Screen';
import MediaImage from '../../../components/media/MediaImage';
import { RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { getPhotoTitle } from '../services/photoText';
import ComparisonSlider from './ComparisonSlider';

const SIDE_LABELS = ['Left', 'Right'];

/** @param props.onReplace Receives the index in photos of the photo to replace. */
export default function PhotoComparison({ houseName, photos, onReplace, onSwap }) {
  const [isCropped, setIsCropped] = useState(true);
  const cropAction = {
    icon: isCropped ? 'contract-outline' : 'expand-outline',
    label: isCropped ? 'Show whole photos' : 'Fill the frame',
    onPress: () => setIsCropped(!isCropped),
  };

  return (
    <Screen
      title="Compare"
      subtitle={houseName}
      actions={[cropAction]}
      isScrollable={false}
      footer={<Button variant="secondary" icon="swap-horizontal-outline" label="Swap sides" onPress={onSwap} />}
    >
      <Column gap="md" isFlexible style={styles.content}>
        <ComparisonSlider photos={photos} contentFit={isCropped ? 'cover' : 'contain'} />
        <AppText variant="small" tone="muted" align="center">
          Drag the handle to compare. Pinch to zoom.
        </AppText>
        <Card isList>
          {photos.map((photo, index) => (
            <ListRow
              key={SIDE_LABELS[index]}
              leading={<MediaImage path={photo.thumbnailPath} style={styles.thumbnail} />}
              title={getPhotoTitle(photo)}
              subtitle={joinDetails(SIDE_LABELS[index], formatDate(photo.date))}
              actions={
                <Button
                  variant="link"
                  label="Change"
                  aria-label={`Change ${SIDE_LABELS[index].toLowerCase()} photo`}
                  isCompact
                  onPress={() => onReplace(index)}
                  style={styles.change}
                />
              }
            />
          ))}
        </Card>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  thumbnail: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADIUS.control },
  change: { marginRight: SPACING.sm },
});
