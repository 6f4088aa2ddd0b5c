// An icon on a tinted square, which leads a list row.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SIZES } from '../../constants/theme';
import Icon from './Icon';

export default function IconBox({ name, tone }) {
  return (
    <View style={styles.box}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: SIZES.iconBox,
    height: SIZES.iconBox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.surfaceMuted,
  },
});
