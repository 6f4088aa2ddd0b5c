// The active fields of a calculator: mode and unit system, the main inputs, and the assumptions under More.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Column from '../../../components/common/Column';
import Row from '../../../components/common/Row';
import SegmentedControl from '../../../components/common/SegmentedControl';
import MoreSection from '../../../components/forms/MoreSection';
import { SPACING } from '../../../constants/theme';
import { UNIT_SYSTEMS } from '../constants';
import { getUnitSystem, hasAdvancedChanges } from '../services/calculatorValues';
import CalculatorField from './CalculatorField';

const FEET_HINT = `Type feet and inches like 10'6".`;

/** @param rows A list whose entries are a field, or a list of fields that share a line. */
function selectActiveRows(rows, inputs) {
  const isActive = (field) => field.kind === 'preset' || (field.kind !== 'mode' && field.name in inputs);
  return rows.map((row) => [row].flat().filter(isActive)).filter((fields) => fields.length > 0);
}

export default function CalculatorFields({ calculator, editor }) {
  const modeField = calculator.fields.find((field) => field.kind === 'mode');
  const mainRows = selectActiveRows(calculator.fields, editor.inputs);
  const advancedRows = selectActiveRows(calculator.advancedFields, editor.inputs);
  const hasLengths = mainRows.flat().some((field) => field.unitsBySystem);
  const hasAdvancedError = advancedRows.flat().some((field) => field.name in editor.messagesByField);
  const [isMoreInUse] = useState(() => hasAdvancedChanges(calculator, editor.inputs));

  const renderRow = (fields) => (
    <Row key={fields[0].label} isEqualWidth>
      {fields.map((field) => (
        <CalculatorField key={field.label} field={field} rule={calculator.rules[field.name]} editor={editor} />
      ))}
    </Row>
  );

  return (
    <Column gap="md">
      {(modeField || hasLengths) && (
        <View style={styles.controls}>
          {modeField && (
            <View style={styles.control}>
              <SegmentedControl
                label={modeField.label}
                options={modeField.options}
                value={editor.inputs.mode}
                onChange={(mode) => editor.setValues({ mode })}
              />
            </View>
          )}
          {hasLengths && (
            <View style={styles.control}>
              <SegmentedControl
                label="Measure in"
                options={UNIT_SYSTEMS}
                value={getUnitSystem(editor.units)}
                onChange={editor.setUnitSystem}
              />
            </View>
          )}
        </View>
      )}
      {hasLengths && getUnitSystem(editor.units) === 'Feet' && (
        <AppText variant="caption" tone="muted">
          {FEET_HINT}
        </AppText>
      )}
      {mainRows.map(renderRow)}
      {advancedRows.length > 0 && (
        <MoreSection
          summary={hasAdvancedError ? editor.errorSummary : calculator.advancedSummary}
          isInUse={isMoreInUse}
        >
          {advancedRows.map(renderRow)}
        </MoreSection>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  control: { flexGrow: 1 },
});
