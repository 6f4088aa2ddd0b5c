// The app's version and its privacy promise.
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import Column from '../../components/common/Column';
import Icon from '../../components/common/Icon';
import Logo from '../../components/common/Logo';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import { SIZES } from '../../constants/theme';
import packageManifest from '../../package.json';

const PROMISES = [
  {
    icon: 'phone-portrait-outline',
    title: 'Everything stays on this phone',
    text: 'There is no account and no server. Plinthbook never connects to the internet.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Nobody is watching',
    text: 'There are no adverts, analytics or tracking. A record leaves the app only when you share it.',
  },
  {
    icon: 'archive-outline',
    title: 'The only copy is yours',
    text: 'If the phone is lost, so are the records. Export a backup from time to time and keep it somewhere else.',
  },
];

export default function AboutScreen() {
  return (
    <Screen title="About Plinthbook">
      <Row gap="lg">
        <Logo size={SIZES.thumbnailLarge} />
        <Column>
          <AppText variant="title">Plinthbook</AppText>
          <AppText tone="secondary">Version {packageManifest.version}</AppText>
        </Column>
      </Row>
      <Section title="Our privacy promise">
        {PROMISES.map(({ icon, title, text }) => (
          <Card key={title}>
            <Row>
              <Icon name={icon} tone="accent" />
              <AppText variant="strong" isFlexible>
                {title}
              </AppText>
            </Row>
            <AppText tone="secondary">{text}</AppText>
          </Card>
        ))}
      </Section>
    </Screen>
  );
}
