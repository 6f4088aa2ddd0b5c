// One trade of the diary form: its count and, when expanded, its wage and payee.
import { get, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Badge from '../../../components/common/Badge';
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import Row from '../../../components/common/Row';
import Stepper from '../../../components/common/Stepper';
import MoneyField from '../../../components/forms/MoneyField';
import NumberField from '../../../components/forms/NumberField';
import useFormField from '../../../components/forms/useFormField';
import { SIZES, SPACING } from '../../../constants/theme';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { findOption } from '../../../utils/collections';
import { formatRupees } from '../../../utils/money';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import ContactField from '../../contacts/components/ContactField';
import { findContact } from '../../contacts/services/contactService';
import { MAX_WORKER_COUNT, TRADES } from '../constants';
import { isCrewSettled } from '../services/crewService';

export default function CrewRow({ houseId, name, crew, isExpanded, onToggle, onRemove }) {
  const { value: workers, setValue: setWorkers, isReadOnly } = useFormField(`${name}.workers`);
  const hasError = Boolean(get(useFormState({ name }).errors, name));
  const payee = useLiveQuery(findContact, crew.contactId).data;
  const { label, contactKind } = findOption(TRADES, crew.trade);
  const wageText = joinDetails(
    Number.isInteger(crew.ratePaise) && `${formatRupees(crew.ratePaise)} a day`,
    payee?.name,
  );
  const isOpen = isExpanded || hasError;

  if (isReadOnly || isCrewSettled(crew)) {
    return (
      <ListRow
        title={label}
        titleAccessory={isCrewSettled(crew) && <Badge label="Settled" tone="success" />}
        subtitle={wageText}
        value={formatNumber(workers)}
      />
    );
  }

  // An error opens the row, and it must stay open while the correction is typed.
  const keepExpanded = () => !isExpanded && onToggle();
  return (
    <>
      <ListRow
        title={label}
        titleAccessory={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={SIZES.iconSmall} tone="accent" />}
        subtitle={wageText || 'No daily wage'}
        aria-expanded={isOpen}
        onPress={onToggle}
        actions={
          <Stepper
            label={label}
            value={Number.isFinite(workers) ? workers : 0}
            max={MAX_WORKER_COUNT}
            onChange={setWorkers}
          />
        }
      />
      {isOpen && (
        <Column gap="md" style={styles.details}>
          <Row isEqualWidth>
            <NumberField
              name={`${name}.workers`}
              label="Workers"
              inputLabel={`Number of ${label}`}
              hint="A half day is 0.5"
              selectTextOnFocus
              onChange={keepExpanded}
            />
            <MoneyField
              name={`${name}.ratePaise`}
              label="Daily wage, each"
              inputLabel={`Daily wage of ${label}`}
              hint="Empty if on contract"
              onChange={keepExpanded}
            />
          </Row>
          <ContactField
            name={`${name}.contactId`}
            label="Paid to"
            inputLabel={`${label} paid to`}
            houseId={houseId}
            newContactKind={contactKind}
            onChange={keepExpanded}
          />
          <Button variant="danger" label={`Remove ${label.toLowerCase()}`} isCompact onPress={onRemove} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { padding: SPACING.lg, paddingTop: SPACING.xs },
});
