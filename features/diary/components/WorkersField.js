// The workers of the diary form, as one number or by trade.
import { useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import ListRow from '../../../components/common/ListRow';
import FieldFrame from '../../../components/forms/FieldFrame';
import NumberField from '../../../components/forms/NumberField';
import { useRecordForm } from '../../../components/forms/RecordFormContext';
import { pickOption } from '../../../components/overlays/dialogs';
import { useDeps } from '../../../contexts/DepsContext';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { TRADES } from '../constants';
import { findPreviousWorkers, getCrewDefaults } from '../services/diaryQueries';
import { countWorkers } from '../services/diarySchema';
import { describeCrews } from '../services/diaryText';
import CrewRow from './CrewRow';

export default function WorkersField({ houseId }) {
  const deps = useDeps();
  const form = useFormContext();
  const { isReadOnly } = useRecordForm();
  const { fields, append, remove, replace } = useFieldArray({ name: 'crews', keyName: 'key' });
  const [date, workers, crews] = useWatch({ name: ['date', 'workers', 'crews'] });
  const previous = useLiveQuery(findPreviousWorkers, { houseId, date }).data;
  const [expandedIndex, setExpandedIndex] = useState(null);

  function setWorkerCount(count) {
    form.setValue('workers', count);
    form.clearErrors('workers');
  }

  function copyPreviousWorkers() {
    setWorkerCount(previous.crews.length > 0 ? null : previous.workers);
    replace(previous.crews);
  }

  async function addCrew() {
    const trade = await pickOption({ title: 'Trade', options: TRADES });
    if (!trade) return;
    const crew = await getCrewDefaults(deps, { houseId, date, trade });
    append({ ...crew, workers: workers ?? crew.workers }, { shouldFocus: false });
    setWorkerCount(null);
    setExpandedIndex(crew.contactId ? null : fields.length);
  }

  function removeCrew(index) {
    setExpandedIndex(null);
    remove(index);
  }

  if (fields.length > 0) {
    return (
      <FieldFrame name="crews" label="Workers on site" detail={formatCount(countWorkers({ crews }), 'worker')}>
        <Card isList>
          {fields.map((field, index) => (
            <CrewRow
              key={field.key}
              houseId={houseId}
              name={`crews.${index}`}
              crew={crews[index] ?? field}
              isExpanded={index === expandedIndex}
              onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
              onRemove={() => removeCrew(index)}
            />
          ))}
          {!isReadOnly && <Button variant="link" icon="add" label="Add a trade" onPress={addCrew} />}
        </Card>
      </FieldFrame>
    );
  }
  return (
    <Column gap="sm">
      <NumberField
        name="workers"
        label="Workers on site"
        placeholder="0"
        accessory={!isReadOnly && <Button variant="secondary" label="Count by trade" isCompact onPress={addCrew} />}
      />
      {previous && !isReadOnly && (
        <Card isList>
          <ListRow
            icon="repeat-outline"
            title="Same workers as last time"
            titleTone="accent"
            subtitle={`${formatDate(previous.date)}: ${describeCrews(previous.crews) || formatCount(previous.workers, 'worker')}`}
            onPress={copyPreviousWorkers}
          />
        </Card>
      )}
    </Column>
  );
}
