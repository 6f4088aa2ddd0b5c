// The fields of the delivery form that follow another field.
import { useFormContext } from 'react-hook-form';
import { useDeps } from '../../contexts/DepsContext';
import {
  deriveDeliveryPrice,
  getDeliveryDefaults,
  suggestDeliveryPayment,
} from '../../features/materials/services/deliveryQueries';
import { suggestMaterialFields } from '../../features/materials/services/materialService';
import { setFormValues } from '../expenseForm/setFormValues';

/** Returns onChange handlers. On a new delivery, the payment follows the supplier until the owner chooses one. */
export default function useDeliveryChanges({ houseId, isNew }) {
  const deps = useDeps();
  const form = useFormContext();

  function applyChanges(changes) {
    setFormValues(form, changes);
    form.clearErrors(Object.keys(changes));
  }

  function updatePrice(isRateEntered) {
    applyChanges({ isRateEntered, ...deriveDeliveryPrice({ ...form.getValues(), isRateEntered }) });
  }

  async function changeMaterial(materialId, newMaterial = null) {
    const { category } = await getDeliveryDefaults(deps, { houseId, materialId, newMaterial });
    applyChanges({ materialId, newMaterial, category });
  }

  return {
    changeMaterial,
    startMaterial: (name) => changeMaterial(null, { name, ...suggestMaterialFields(name), reorderLevel: null }),
    changeQuantity: () => updatePrice(form.getValues('isRateEntered')),
    changeRate: () => updatePrice(true),
    changeAmount() {
      form.setValue('gstPaise', null);
      updatePrice(false);
    },
    async changeSupplier(contactId) {
      const payment = await suggestDeliveryPayment(deps, { houseId, contactId });
      if (isNew && !form.getValues('isPaymentChosen')) form.setValue('payment', payment);
    },
    changePayment() {
      form.setValue('isPaymentChosen', true);
      form.clearErrors('contactId');
    },
  };
}
