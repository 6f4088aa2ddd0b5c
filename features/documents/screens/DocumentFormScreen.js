// Renames a document, changes its type or deletes it.
import Notice from '../../../components/common/Notice';
import ChoiceField from '../../../components/forms/ChoiceField';
import TextField from '../../../components/forms/TextField';
import HouseRecordForm from '../../houses/components/HouseRecordForm';
import { DELETION_MESSAGE, DOCUMENT_TYPES } from '../constants';
import { documentRecord } from '../services/documentService';

export default function DocumentFormScreen({ route }) {
  return (
    <HouseRecordForm record={documentRecord} noun="document" deletionMessage={DELETION_MESSAGE}>
      {route.params.isImported && <Notice tone="success" message="The PDF is added. Check its title and type." />}
      <ChoiceField name="type" label="Type" options={DOCUMENT_TYPES} />
      <TextField name="title" label="Title" placeholder="Sale deed, Plot 27" />
    </HouseRecordForm>
  );
}
