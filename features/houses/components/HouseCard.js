// A pressable card that starts with a house's picture, name and status.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Badge from '../../../components/common/Badge';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import Icon from '../../../components/common/Icon';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import MediaImage from '../../../components/media/MediaImage';
import { COLORS, RADIUS, SIZES, SPACING } from '../../../constants/theme';
import useIsNarrow from '../../../hooks/useIsNarrow';
import { findOption } from '../../../utils/collections';
import { HOUSE_STATUSES } from '../constants';
import { describeHouse } from '../services/houseText';

/** @param props.coverPath The thumbnail path of one of the house's photos. */
export default function HouseCard({ house, coverPath, footer, onPress, children }) {
  const { label, tone } = findOption(HOUSE_STATUSES, house.status);
  const isNarrow = useIsNarrow();
  const description = describeHouse(house);
  return (
    <Touchable onPress={onPress}>
      <Card isList>
        <Column gap="sm" style={styles.body}>
          <Row gap="md">
            {coverPath ? (
              <MediaImage path={coverPath} style={styles.cover} />
            ) : (
              <View style={styles.cover}>
                <Icon name="home-outline" size={SPACING.xxl} tone="accent" />
              </View>
            )}
            <Column gap="xxs" isFlexible>
              <AppText variant="heading" numberOfLines={2}>
                {house.name}
              </AppText>
              {description !== '' && (
                <AppText variant="small" tone="muted" numberOfLines={2}>
                  {description}
                </AppText>
              )}
              <Badge label={label} tone={tone} style={styles.badge} />
            </Column>
            {!isNarrow && <Icon name="chevron-forward" size={SIZES.iconSmall} tone="muted" />}
          </Row>
          {children}
        </Column>
        {footer && (
          <Column gap="xs" style={styles.footer}>
            {footer}
          </Column>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACING.lg },
  cover: {
    width: SIZES.thumbnailLarge,
    height: SIZES.thumbnailLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.accentFill,
  },
  badge: { alignSelf: 'flex-start' },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
