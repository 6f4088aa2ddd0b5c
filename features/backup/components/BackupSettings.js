// The Backup section of Settings.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Row from '../../../components/common/Row';
import Section from '../../../components/common/Section';
import { ROUTES } from '../../../constants/routes';
import { SPACING } from '../../../constants/theme';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { getLastBackup } from '../services/backupStatus';
import { describeLastBackup } from '../services/backupText';

function describeQuery({ data, isLoading, error }) {
  if (isLoading || error) return { title: 'Last backup', subtitle: error ? 'The date could not be read' : 'Checking…' };
  return describeLastBackup(data);
}

export default function BackupSettings() {
  const navigation = useNavigation();
  const query = useLiveQuery(getLastBackup);
  return (
    <Section title="Backup">
      <Card isList>
        <View style={styles.content}>
          <ListRow icon="archive-outline" {...describeQuery(query)} />
          <Row isWrapping style={styles.actions}>
            <Button
              label="Export backup"
              style={styles.action}
              onPress={() => navigation.navigate(ROUTES.backupExport)}
            />
            <Button
              variant="secondary"
              label="Import backup"
              style={styles.action}
              onPress={() => navigation.navigate(ROUTES.backupImport)}
            />
          </Row>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  actions: { rowGap: SPACING.sm, paddingHorizontal: SPACING.lg },
  action: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
