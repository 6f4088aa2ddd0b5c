// Shows the current value of a choice that opens in a sheet.
import { SIZES } from '../../constants/theme';
import useIsNarrow from '../../hooks/useIsNarrow';
import AppText from './AppText';
import Icon from './Icon';
import { inputStyles } from './inputStyles';
import Touchable from './Touchable';

/** @param props.isActive Marks a filter that is applied. */
export default function SelectButton({ label, text, placeholder, icon, isActive, isInvalid, isCompact, ...props }) {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      {...props}
      style={[
        inputStyles.box,
        inputStyles.line,
        isCompact && inputStyles.compact,
        isActive && inputStyles.active,
        isInvalid && inputStyles.invalid,
      ]}
    >
      {icon && !isNarrow && <Icon name={icon} size={SIZES.iconSmall} tone="muted" />}
      <AppText variant={isCompact ? 'small' : 'body'} tone={text ? 'default' : 'muted'} numberOfLines={1} isFlexible>
        {text || placeholder}
      </AppText>
      {!icon && !props.isDisabled && <Icon name="chevron-down" size={SIZES.iconSmall} tone="muted" />}
    </Touchable>
  );
}
