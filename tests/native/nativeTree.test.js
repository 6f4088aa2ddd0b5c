import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { listNativeViolations } from '../support/nativeTree';

it.each([
  [{ children: 0 }, '"0" is outside Text'],
  [{ children: '' }, '"" is outside Text'],
  [{ role: 'textbox' }, 'role is the string "textbox"'],
  [{ 'aria-valuenow': 1.5 }, 'aria-valuenow is the number "1.5"'],
  [{ 'aria-hidden': 0 }, 'aria-hidden is the number "0"'],
  [{ style: { width: 'NaN%' } }, 'width is the string "NaN%"'],
  [{ style: { whiteSpace: 'pre' } }, 'whiteSpace is the string "pre"'],
])('detects a View with the props %j', (props, expectedMessage) => {
  render(<View {...props} />);
  expect(listNativeViolations(screen.UNSAFE_root)).toEqual([expect.stringContaining(expectedMessage)]);
});
