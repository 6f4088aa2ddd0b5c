// A message with one action, in place of the keypad. A dialog cannot be used, because dialogs are under the lock.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import { SPACING } from '../../../constants/theme';
import LockFrame from './LockFrame';

export default function LockMessage({ title, paragraphs, actionLabel, onAction }) {
  return (
    <LockFrame title={title} footer={<Button variant="secondary" label={actionLabel} onPress={onAction} />}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} tone="onNavyMuted" align="center" style={styles.paragraph}>
          {paragraph}
        </AppText>
      ))}
    </LockFrame>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginTop: SPACING.sm },
});
