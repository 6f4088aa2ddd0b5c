// The essential papers that the house does not have yet, each as a button that adds it.
import { StyleSheet } from 'react-native';
import Card from '../../../components/common/Card';
import Chip from '../../../components/common/Chip';
import Row from '../../../components/common/Row';
import Section from '../../../components/common/Section';
import { SPACING } from '../../../constants/theme';
import { DOCUMENT_TYPES } from '../constants';

const ESSENTIAL_TYPE_COUNT = DOCUMENT_TYPES.filter((type) => type.isEssential).length;

export default function MissingPapersCard({ missingTypes, onAdd }) {
  return (
    <Card role="group" aria-label="Not added yet">
      <Section title="Not added yet" detail={`${missingTypes.length} of ${ESSENTIAL_TYPE_COUNT} key papers`}>
        <Row isWrapping style={styles.chips}>
          {missingTypes.map((type) => (
            <Chip
              key={type.key}
              icon="add"
              label={type.label}
              aria-label={`Add ${type.label}`}
              onPress={() => onAdd(type)}
            />
          ))}
        </Row>
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: SPACING.sm },
});
