// The headline of a result and its main figures.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import FigureRow from './FigureRow';

export default function ResultCard({ headline, figures }) {
  return (
    <Card isHero role="group" aria-label="Result">
      <View accessible>
        <AppText variant="caption" tone="onNavyMuted">
          {headline.label}
        </AppText>
        <Row isSpread isWrapping style={styles.headline}>
          <AppText variant="hero" tone="onNavy" style={styles.value}>
            {headline.value}
          </AppText>
          {Boolean(headline.purchase) && (
            <AppText variant="title" tone="onNavyAccent">
              {headline.purchase}
            </AppText>
          )}
        </Row>
        {Boolean(headline.caption) && (
          <AppText variant="small" tone="onNavyMuted">
            {headline.caption}
          </AppText>
        )}
      </View>
      {figures.map((figure) => (
        <FigureRow key={figure.label} figure={figure} isOnNavy />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'baseline' },
  value: { flexShrink: 1 },
});
