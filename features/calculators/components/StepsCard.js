// The working of a result, in the owner's own numbers.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import Row from '../../../components/common/Row';
import { SIZES, SPACING } from '../../../constants/theme';

const MAX_EXPANDED_STEP_COUNT = 10;

export default function StepsCard({ steps }) {
  const [isOpen, setIsOpen] = useState(steps.length <= MAX_EXPANDED_STEP_COUNT);
  return (
    <Card isList>
      <ListRow
        title="How this is worked out"
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={SIZES.iconSmall} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Column gap="sm" style={styles.steps}>
          {steps.map(([label, expression, value]) => (
            <Column key={label} accessible>
              <Row isSpread isWrapping>
                <AppText variant="small">{label}</AppText>
                <AppText variant="label" isNumeric>
                  {value}
                </AppText>
              </Row>
              <AppText variant="caption" tone="muted">
                {expression}
              </AppText>
            </Column>
          ))}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
