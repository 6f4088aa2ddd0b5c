// Asks for the password of a protected PDF.
import { useState } from 'react';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import FieldError from '../common/FieldError';
import IconButton from '../common/IconButton';
import TextBox from '../common/TextBox';

export default function PdfPasswordPrompt({ hint = 'The password is not saved.', rejectedPassword, onSubmit }) {
  const [password, setPassword] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const canSubmit = password !== '' && !isSubmitting;
  const isRejected = password === rejectedPassword;

  async function submitPassword() {
    if (!canSubmit) return;
    setIsSubmitting(true);
    await onSubmit(password);
    setIsSubmitting(false);
  }

  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="heading">
        This PDF needs a password
      </AppText>
      <AppText variant="label" tone="secondary">
        Password
      </AppText>
      <TextBox
        label="Password"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        secureTextEntry={!isVisible}
        isInvalid={isRejected}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        trailing={
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? 'Hide password' : 'Show password'}
            tone="muted"
            onPress={() => setIsVisible(!isVisible)}
          />
        }
      />
      <FieldError message={isRejected && 'That password is not right. Check the capital letters.'} />
      <AppText variant="caption" tone="muted">
        {hint}
      </AppText>
      <Button icon="lock-open-outline" label="Open" isDisabled={!canSubmit} onPress={submitPassword} />
    </Card>
  );
}
