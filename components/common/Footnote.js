// A quiet line of text with an icon, at the end of a screen.
import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function Footnote({ icon = 'information-circle-outline', text, tone = 'muted', isCentered }) {
  return (
    <Row style={isCentered && styles.centered}>
      <Icon name={icon} size={SIZES.iconSmall} tone={tone} />
      <AppText variant="small" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
