// The loading or error state of a live query. Renders nothing once the query has data.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { RecordNotFoundError, getUserMessage } from '../../utils/errors';
import Button from './Button';
import EmptyState from './EmptyState';

export default function QueryStatus({ query }) {
  if (query.error instanceof RecordNotFoundError) {
    return <EmptyState icon="trash-outline" title={getUserMessage(query.error)} />;
  }
  if (query.error) {
    return (
      <EmptyState icon="alert-circle-outline" title="This could not be loaded" message={getUserMessage(query.error)}>
        <Button variant="secondary" label="Try again" onPress={query.reload} />
      </EmptyState>
    );
  }
  return query.isLoading && <ActivityIndicator aria-label="Loading" color={COLORS.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xxl },
});
