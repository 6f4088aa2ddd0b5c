// A heading, with an optional detail at its right, above its children.
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

export default function Section({ title, titleTone = 'secondary', detail, style, children }) {
  return (
    <Column gap="sm" style={style}>
      <Row isSpread isWrapping>
        <AppText role="heading" aria-level={2} variant="label" tone={titleTone}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="small" tone="muted" isNumeric>
            {detail}
          </AppText>
        )}
      </Row>
      {children}
    </Column>
  );
}
