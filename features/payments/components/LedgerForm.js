export { default } from '../../../components/forms/RecordForm';
