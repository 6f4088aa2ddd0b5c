// The row that reveals a form's rare choices.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** @param props.isInUse Opens the section unless the owner has closed it, for a record that uses one of its choices. */
export default function MoreSection({ summary, isInUse = false, children }) {
  const [isToggledOpen, setIsToggledOpen] = useState(isInUse || null);
  const isOpen = isToggledOpen ?? isInUse;
  return (
    <Column gap="sm">
      <Touchable aria-expanded={isOpen} onPress={() => setIsToggledOpen(!isOpen)} style={styles.row}>
        <AppText variant="strong" tone="accent">
          More
        </AppText>
        <AppText variant="small" tone="muted" numberOfLines={2} isFlexible>
          {summary}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={SIZES.iconSmall} tone="accent" />
      </Touchable>
      {isOpen && <Column gap="md">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
});
