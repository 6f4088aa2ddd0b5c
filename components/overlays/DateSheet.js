// Picks a date from a calendar or from typed text. It closes with the date, null for none, or undefined if dismissed.
import { useState } from 'react';
import useToday from '../../hooks/useToday';
import { parseDateText } from '../../utils/dateParsing';
import { addCalendarDays } from '../../utils/dates';
import { dateSchema } from '../../utils/validation';
import Button from '../common/Button';
import Chip from '../common/Chip';
import Column from '../common/Column';
import FieldError from '../common/FieldError';
import MonthCalendar from '../common/MonthCalendar';
import Row from '../common/Row';
import TextBox from '../common/TextBox';
import OverlayFrame from './OverlayFrame';

export default function DateSheet({ title, date, isOptional, onClose }) {
  const today = useToday();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  function submitText() {
    const result = dateSchema.safeParse(parseDateText(text, { today }) ?? text);
    if (result.success) onClose(result.data);
    else setErrorMessage(result.error.issues[0].message);
  }

  return (
    <OverlayFrame title={title} isSheet onDismiss={onClose}>
      <Column gap="xs">
        <Row>
          <Column isFlexible>
            <TextBox
              label="Type a date"
              placeholder="Type a date: day/month/year"
              keyboardType="numbers-and-punctuation"
              isInvalid={Boolean(errorMessage)}
              value={text}
              onChangeText={setText}
              onSubmitEditing={submitText}
            />
          </Column>
          {text !== '' && <Button isCompact label="Set" onPress={submitText} />}
        </Row>
        <FieldError message={errorMessage} />
      </Column>
      <MonthCalendar selectedDate={date} onSelect={onClose} />
      <Row>
        {isOptional && <Chip label="No date" onPress={() => onClose(null)} />}
        <Chip label="Yesterday" onPress={() => onClose(addCalendarDays(today, -1))} />
        <Chip label="Today" onPress={() => onClose(today)} />
      </Row>
    </OverlayFrame>
  );
}
