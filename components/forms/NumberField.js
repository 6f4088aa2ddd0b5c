// A decimal number. Other props go to TextBox.
import { formatNumber, parseDecimal } from '../../utils/numbers';
import Column from '../common/Column';
import Row from '../common/Row';
import TextBox from '../common/TextBox';
import FieldFrame from './FieldFrame';
import useFormField from './useFormField';
import useParsedInput from './useParsedInput';

const formatDecimal = (value) => formatNumber(value, 6);

/**
 * @param props.parse Converts text to the value, and format converts it back.
 * @param props.accessory An element beside the input, such as a unit choice.
 */
export default function NumberField({
  name,
  label,
  inputLabel = label,
  detail,
  hint,
  parse = parseDecimal,
  format = formatDecimal,
  accessory,
  onChange,
  ...props
}) {
  const field = useFormField(name, onChange);
  const inputProps = useParsedInput(field, { parse, format });
  return (
    <FieldFrame name={name} label={label} detail={detail} hint={hint} errorMessage={field.errorMessage}>
      <Row>
        <Column isFlexible>
          <TextBox label={inputLabel} {...inputProps} {...props} />
        </Column>
        {accessory}
      </Row>
    </FieldFrame>
  );
}
