// The category and the appliance of an entry or an AMC. Choosing an appliance suggests its category.
import { useFormContext } from 'react-hook-form';
import ChoiceField from '../../../components/forms/ChoiceField';
import { useDeps } from '../../../contexts/DepsContext';
import useLiveQuery from '../../../hooks/useLiveQuery';
import ApplianceField from '../../appliances/components/ApplianceField';
import { MAINTENANCE_CATEGORIES } from '../constants';
import { listRecentCategoryKeys, suggestCategory } from '../services/subjects';

const CATEGORY_KEYS = MAINTENANCE_CATEGORIES.map((category) => category.key);

export default function SubjectFields({ houseId }) {
  const deps = useDeps();
  const form = useFormContext();
  const recentKeys = useLiveQuery(listRecentCategoryKeys, houseId).data ?? [];

  async function fillCategory(applianceId) {
    if (!applianceId || ![null, 'Other'].includes(form.getValues('category'))) return;
    form.setValue('category', await suggestCategory(deps, applianceId));
    form.clearErrors('category');
  }

  return (
    <>
      <ChoiceField
        name="category"
        label="Category"
        options={MAINTENANCE_CATEGORIES}
        chipKeys={[...recentKeys, ...CATEGORY_KEYS]}
      />
      <ApplianceField houseId={houseId} onChange={fillCategory} />
    </>
  );
}
