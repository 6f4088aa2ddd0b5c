// Calls the last supplier of a material.
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import useContactActions from '../../contacts/hooks/useContactActions';

export default function CallSupplierButton({ material: { houseId, supplier }, isIconOnly, style }) {
  const { callContact } = useContactActions(houseId);
  const props = { icon: 'call-outline', label: `Call ${supplier.name}`, onPress: () => callContact(supplier), style };
  return isIconOnly ? <IconButton tone="warning" {...props} /> : <Button variant="secondary" {...props} />;
}
