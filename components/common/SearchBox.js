// A search input with a clear button.
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextBox from './TextBox';

const MAX_QUERY_LENGTH = 100;

export default function SearchBox({ label, value, onChange, ...inputProps }) {
  return (
    <TextBox
      label={label}
      placeholder={label}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      {...inputProps}
      value={value}
      onChangeText={onChange}
      leading={<Icon name="search-outline" tone="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-outline"
            label="Clear search"
            tone="muted"
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -SPACING.md, marginVertical: -SIZES.border },
});
