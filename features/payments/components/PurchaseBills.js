// The bill photos of the purchases that a payment covers.
import { ScrollView } from 'react-native';
import Row from '../../../components/common/Row';
import Section from '../../../components/common/Section';
import AttachmentTile from '../../../components/media/AttachmentTile';
import { viewAttachment } from '../../../components/media/viewAttachment';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { formatCount } from '../../../utils/numbers';
import { listPurchaseAttachments } from '../services/paymentService';

// The viewer swipes through the rest.
const MAX_TILE_COUNT = 12;

export default function PurchaseBills({ purchaseIds }) {
  const attachments = useLiveQuery(listPurchaseAttachments, purchaseIds).data ?? [];
  if (attachments.length === 0) return null;
  return (
    <Section title="Bills that this pays" detail={formatCount(attachments.length, 'file')}>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
        <Row>
          {attachments.slice(0, MAX_TILE_COUNT).map((attachment, index) => (
            <AttachmentTile
              key={attachment.id}
              attachment={attachment}
              label={`Purchase bill ${index + 1}`}
              onPress={() => viewAttachment(attachment, { title: 'Bill photo', siblings: attachments })}
            />
          ))}
        </Row>
      </ScrollView>
    </Section>
  );
}
