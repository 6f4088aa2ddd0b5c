// The error message under an input.
import { SIZES } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon name="alert-circle-outline" size={SIZES.iconSmall} tone="danger" />
      <AppText variant="small" tone="danger" isFlexible>
        {message}
      </AppText>
    </Row>
  );
}
