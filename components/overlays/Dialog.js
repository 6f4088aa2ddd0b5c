// A message with buttons. It closes with the key of the pressed action, or with undefined for Back.
import { useState } from 'react';
import { normalizeSearchText } from '../../utils/text';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Column from '../common/Column';
import Row from '../common/Row';
import TextBox from '../common/TextBox';
import OverlayFrame from './OverlayFrame';

const MAX_INLINE_LABEL_LENGTH = 13;

/**
 * @param props.actions A list of `{ key, label, variant }`, with the main action last.
 * @param props.requiredInput `{ label, text }`: the main action stays disabled until the owner types text.
 */
export default function Dialog({ title, message, content, actions, requiredInput, onClose }) {
  const [inputText, setInputText] = useState('');
  const isInputMissing = requiredInput && normalizeSearchText(inputText) !== normalizeSearchText(requiredInput.text);
  const isInline = actions.length <= 2 && actions.every((action) => action.label.length <= MAX_INLINE_LABEL_LENGTH);

  const buttons = actions.map(({ key, label, variant = 'secondary' }, index) => (
    <Button
      key={label}
      label={label}
      variant={variant}
      isDisabled={index === actions.length - 1 && Boolean(isInputMissing)}
      onPress={() => onClose(key)}
    />
  ));

  return (
    <OverlayFrame title={title} onDismiss={onClose}>
      {Boolean(message) && <AppText tone="secondary">{message}</AppText>}
      {content}
      {requiredInput && (
        <Column gap="xs">
          <AppText variant="label" tone="secondary">
            {requiredInput.label}
          </AppText>
          <TextBox label={requiredInput.label} autoCorrect={false} value={inputText} onChangeText={setInputText} />
        </Column>
      )}
      {isInline ? <Row isEqualWidth>{buttons}</Row> : <Column gap="sm">{buttons.reverse()}</Column>}
    </OverlayFrame>
  );
}
