// Keeps the headline above the keyboard while the owner types, beside Save.
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import Row from '../../../components/common/Row';

/** @param props.headline Undefined while the field invalidLabel has an error. */
export default function CalculatorFooter({ headline, invalidLabel, onSave }) {
  return (
    <Row>
      <Column isFlexible accessible aria-live="polite">
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {headline?.label ?? 'No result yet'}
        </AppText>
        <AppText variant="heading" tone={headline ? 'default' : 'danger'} numberOfLines={1} adjustsFontSizeToFit>
          {headline?.value ?? `Check “${invalidLabel}”`}
        </AppText>
      </Column>
      <Button variant="save" icon="bookmark-outline" label="Save to house" isDisabled={!headline} onPress={onSave} />
    </Row>
  );
}
