// The label, hint and error of a field. It registers the field, so that the form can scroll to its error.
import { useCallback } from 'react';
import AppText from '../common/AppText';
import Column from '../common/Column';
import FieldError from '../common/FieldError';
import Row from '../common/Row';
import { useRecordForm } from './RecordFormContext';

/** @param props.detail Text at the right of the label; hint is text under the input. */
export default function FieldFrame({ name, label, detail, hint, errorMessage, children }) {
  const { fieldViews } = useRecordForm();
  const registerView = useCallback(
    (view) => {
      if (view) fieldViews?.set(name, view);
      else fieldViews?.delete(name);
    },
    [fieldViews, name],
  );

  return (
    <Column ref={registerView} collapsable={false} gap="xs">
      {Boolean(label) && (
        <Row isSpread isWrapping>
          <AppText variant="label" tone="secondary">
            {label}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="small" tone="muted">
              {detail}
            </AppText>
          )}
        </Row>
      )}
      {children}
      <FieldError message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
