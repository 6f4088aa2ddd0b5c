// A sheet of options. It closes with the key of the chosen option, or with undefined when dismissed.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { filterOptions } from '../../utils/text';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import SearchBox from '../common/SearchBox';
import OverlayFrame from './OverlayFrame';

const MIN_SEARCHABLE_OPTION_COUNT = 10;
const MAX_VISIBLE_OPTION_COUNT = 40;

/**
 * @param props.options A list of `{ key, label, icon, detail, synonyms }`.
 * @param props.getQueryOption Returns one more option for the typed text, or a falsy value.
 * @param props.searchProps Props of the SearchBox.
 */
export default function OptionSheet({ title, options, selectedKey, getQueryOption, searchProps, onClose }) {
  const [query, setQuery] = useState('');
  const isSearchable = Boolean(getQueryOption) || options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matches = filterOptions(options, query);
  const visibleOptions = [...matches.slice(0, MAX_VISIBLE_OPTION_COUNT), getQueryOption?.(query.trim())].filter(
    Boolean,
  );

  return (
    <OverlayFrame
      title={title}
      isSheet
      onDismiss={onClose}
      toolbar={isSearchable && <SearchBox label="Search" {...searchProps} value={query} onChange={setQuery} />}
    >
      <View style={styles.list}>
        {visibleOptions.map((option, index) => (
          <ListRow
            key={index}
            icon={option.icon}
            title={option.label}
            titleTone={option.key === selectedKey ? 'accent' : option.tone}
            subtitle={option.detail}
            trailing={option.key === selectedKey && <Icon name="checkmark" tone="accent" />}
            onPress={() => onClose(option.key)}
          />
        ))}
      </View>
      {query !== '' && visibleOptions.length === 0 && <AppText tone="muted">Nothing matches “{query}”.</AppText>}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <AppText tone="muted">Type to find one of {matches.length - MAX_VISIBLE_OPTION_COUNT} more.</AppText>
      )}
    </OverlayFrame>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
});
