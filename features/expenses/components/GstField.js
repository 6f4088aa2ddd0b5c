// The fields gstRate, gstPaise and isGstExtra, with the GST that they give for amountPaise.
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import ChipGroup from '../../../components/common/ChipGroup';
import Column from '../../../components/common/Column';
import Icon from '../../../components/common/Icon';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import MoneyField from '../../../components/forms/MoneyField';
import useFormField from '../../../components/forms/useFormField';
import { SIZES } from '../../../constants/theme';
import { findOption } from '../../../utils/collections';
import { formatAmount, formatRupees } from '../../../utils/money';
import { getFieldNumber } from '../../../utils/numbers';
import { GST_RATES } from '../constants';
import { calculateGst } from '../services/gst';
import GstModeControl from './GstModeControl';

/** @param props.prefix The path of one part of a split bill, such as `parts.0.`. */
export default function GstField({ prefix = '' }) {
  const form = useFormContext();
  const [isEditing, setIsEditing] = useState(false);
  const [amountValue, gstValue, isGstExtra] = useWatch({
    name: [`${prefix}amountPaise`, `${prefix}gstPaise`, 'isGstExtra'],
  });
  const rateField = useFormField(`${prefix}gstRate`, () => form.setValue(`${prefix}gstPaise`, null));
  const { value: gstRate, isReadOnly } = rateField;

  const { totalPaise, gstPaise, preTaxPaise } = calculateGst({
    amountPaise: getFieldNumber(amountValue),
    gstRate,
    gstPaise: getFieldNumber(gstValue, null),
    isGstExtra,
  });
  const rateOptions = findOption(GST_RATES, gstRate)
    ? GST_RATES
    : [...GST_RATES, { key: gstRate, label: `${gstRate}%` }];
  const addedText = gstValue === null ? `${gstRate}%` : formatRupees(gstPaise);

  return (
    <Column gap="sm">
      <Row>
        <Touchable
          aria-label={`GST ${formatRupees(gstPaise)}, edit`}
          isDisabled={isReadOnly}
          onPress={() => setIsEditing(true)}
          style={styles.summary}
        >
          <Row gap="xs">
            <AppText variant="strong">
              <AppText tone="secondary">GST</AppText> {formatRupees(gstPaise)}
            </AppText>
            {!isReadOnly && <Icon name="create-outline" size={SIZES.iconSmall} tone="accent" />}
          </Row>
          {gstPaise !== 0 && (
            <AppText variant="caption" tone="muted">
              {formatRupees(preTaxPaise)} + {addedText} = {formatRupees(totalPaise)}
            </AppText>
          )}
        </Touchable>
        {prefix === '' && <GstModeControl />}
      </Row>
      <ChipGroup
        label="GST rate"
        options={rateOptions}
        value={gstRate}
        isDisabled={isReadOnly}
        onChange={rateField.setValue}
      />
      {(isEditing || gstValue !== null) && (
        <MoneyField
          name={`${prefix}gstPaise`}
          label="GST amount on the bill"
          placeholder={formatAmount(gstPaise)}
          autoFocus={isEditing}
          onChange={() => setIsEditing(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
