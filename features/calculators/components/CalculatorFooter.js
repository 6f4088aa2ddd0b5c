// Keeps the headline above the keyboard while the owner types, beside Save.
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import Row from '../../../components/common/Row';

/** @param props.headline Undefined while an input is invalid; errorSummary then replaces it. */
export default function CalculatorFooter({ headline, errorSummary, onSave }) {
  return (
    <Row>
      <Column isFlexible accessible aria-live="polite">
        {headline ? (
          <>
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {headline.label}
            </AppText>
            <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {headline.value}
            </AppText>
          </>
        ) : (
          <AppText variant="label" tone="danger" numberOfLines={2}>
            {errorSummary}
          </AppText>
        )}
      </Column>
      <Button variant="save" icon="bookmark-outline" label="Save to house" isDisabled={!headline} onPress={onSave} />
    </Row>
  );
}
