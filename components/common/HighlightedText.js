// Text whose search matches are marked.
import { StyleSheet, Text } from 'react-native';
import { COLORS, FONTS } from '../../constants/theme';
import AppText from './AppText';

/** @param props.segments A result of splitAtMatches. Other props go to AppText. */
export default function HighlightedText({ segments, ...textProps }) {
  return (
    <AppText {...textProps}>
      {segments.map(({ text, isMatch }, index) => (
        <Text key={index} style={isMatch && styles.match}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: FONTS.medium, color: COLORS.text, backgroundColor: COLORS.warningBorder },
});
