// The fields of the delivery form.
import { useWatch } from 'react-hook-form';
import Column from '../../components/common/Column';
import Notice from '../../components/common/Notice';
import Row from '../../components/common/Row';
import AttachmentField from '../../components/forms/AttachmentField';
import DateField from '../../components/forms/DateField';
import MoreSection from '../../components/forms/MoreSection';
import NumberField from '../../components/forms/NumberField';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import ContactField from '../../features/contacts/components/ContactField';
import GstField from '../../features/expenses/components/GstField';
import RecentVendorChips from '../../features/expenses/components/RecentVendorChips';
import { EXPENSE_CATEGORIES } from '../../features/expenses/constants';
import MaterialField from '../../features/materials/components/MaterialField';
import UnitField from '../../features/materials/components/UnitField';
import { findMaterial } from '../../features/materials/services/materialQueries';
import useIsNarrow from '../../hooks/useIsNarrow';
import useLiveQuery from '../../hooks/useLiveQuery';
import DeliveryPaymentFields from './DeliveryPaymentFields';
import useDeliveryChanges from './useDeliveryChanges';

export default function DeliveryFields({ houseId, isNew }) {
  const isNarrow = useIsNarrow();
  const changes = useDeliveryChanges({ houseId, isNew });
  const [materialId, newMaterial, payment, isBillLocked, gstRate, note] = useWatch({
    name: ['materialId', 'newMaterial', 'payment', 'isBillLocked', 'gstRate', 'note'],
  });
  const storedMaterial = useLiveQuery(findMaterial, materialId).data;
  const material = materialId ? storedMaterial : newMaterial;
  const lastSupplier = material?.supplier;
  const hasBillFields = payment !== 'None' && !isBillLocked;

  return (
    <>
      <MaterialField
        houseId={houseId}
        material={material}
        onChange={changes.changeMaterial}
        onCreate={changes.startMaterial}
      />
      {!materialId && newMaterial && (
        <Row isEqualWidth>
          <UnitField name="newMaterial.unit" />
          <NumberField name="newMaterial.reorderLevel" label="Reorder level" placeholder="0" />
        </Row>
      )}
      <Row isEqualWidth>
        <NumberField
          name="qty"
          label="Quantity"
          suffix={material?.unit}
          autoFocus={isNew && materialId !== null}
          onChange={changes.changeQuantity}
        />
        <DateField name="date" label="Date" isCompact={isNarrow} />
      </Row>
      {isBillLocked ? (
        <Notice
          message={`Its bill covers more than this delivery. Change the amount, supplier or photos under ${payment === 'Now' ? 'Expenses' : 'Payments'}.`}
        />
      ) : (
        <>
          <Column gap="sm">
            <ContactField
              name="contactId"
              label="Supplier"
              houseId={houseId}
              isRequired={payment === 'Later'}
              onChange={changes.changeSupplier}
            />
            {isNew && lastSupplier && !lastSupplier.isArchived && (
              <RecentVendorChips
                vendors={[{ contactId: lastSupplier.id, name: lastSupplier.name }]}
                onChange={changes.changeSupplier}
              />
            )}
          </Column>
          <DeliveryPaymentFields houseId={houseId} changes={changes} />
          <AttachmentField name="attachments" label="Bill photos" itemLabel="Bill photo" isPdfAllowed />
        </>
      )}
      <MoreSection summary={hasBillFields ? 'GST, category, note' : 'Note'} isInUse={gstRate > 0 || note !== ''}>
        {hasBillFields && <GstField />}
        {hasBillFields && <SelectField name="category" label="Category" options={EXPENSE_CATEGORIES} />}
        <TextField name="note" label="Note" placeholder="Brand, lorry or challan number" isGrowing />
      </MoreSection>
    </>
  );
}
