// The Call and WhatsApp buttons of a contact.
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import useContactActions from '../hooks/useContactActions';

/**
 * @param props.contact `{ id, name, phone }`.
 * @param props.isCompact Shows icons only, for the `actions` of a ListRow.
 */
export default function ContactActions({ houseId, contact, isCompact }) {
  const { callContact, messageContact } = useContactActions(houseId);
  const actions = [
    { label: 'Call', icon: 'call-outline', tone: 'default', onPress: () => callContact(contact) },
    { label: 'WhatsApp', icon: 'logo-whatsapp', tone: 'success', onPress: () => messageContact(contact) },
  ];
  return (
    <Row isEqualWidth={!isCompact}>
      {actions.map(({ label, tone, ...props }) =>
        isCompact ? (
          <IconButton key={label} isOutlined label={`${label} ${contact.name}`} tone={tone} {...props} />
        ) : (
          <Button key={label} variant="secondary" isCompact label={label} iconTone={tone} {...props} />
        ),
      )}
    </Row>
  );
}
