// Finds what a browser renders but React Native refuses or ignores, in a tree of the test renderer.
import { Fragment } from 'react';
import { StyleSheet, processColor } from 'react-native';
import STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const TEXT_HOST_PATTERN = /^(Text|TextInput|RNSVGText|RNSVGTSpan)$/;
const LENGTH_STYLE_PATTERN = /^(margin|padding|top|right|bottom|left)|(width|height|radius|gap|size|basis)$/i;
const KEYWORD_STYLES = {
  display: ['none', 'flex', 'contents'],
  overflow: ['visible', 'hidden', 'scroll'],
  position: ['absolute', 'relative', 'static'],
};

// The values of accessibilityPropsConversions.h in react-native.
const ROLES = `alert alertdialog application article banner button cell checkbox columnheader combobox complementary
  contentinfo definition dialog directory document feed figure form grid group heading img link list listitem log main
  marquee math menu menubar menuitem meter navigation none note option presentation progressbar radio radiogroup region
  row rowgroup rowheader scrollbar searchbox separator slider spinbutton status summary switch tab table tablist tabpanel
  term timer toolbar tooltip tree treegrid treeitem`.split(/\s+/);

const isBoolean = (value) => typeof value === 'boolean';
const isString = (value) => typeof value === 'string';
const isSet = (value) => value !== undefined && value !== null;

// Android's view managers cast each prop to its declared type, and throw if that fails.
const PROP_RULES = [
  [/^role$/, (value) => ROLES.includes(value)],
  [/^(aria-(label|valuetext)|accessibility(Label|Hint)|placeholder)$/, isString],
  [/^aria-value(min|max|now)$/, Number.isInteger],
  [/^aria-(busy|checked|disabled|expanded|hidden|selected)$/, isBoolean],
  [/^(accessible|autoFocus|editable|focusable|multiline|secureTextEntry|selectable)$/, isBoolean],
  [/^accessibilityState$/, (state) => Object.values(state).filter(isSet).every(isBoolean)],
  [/^(numberOfLines|maxLength)$/, Number.isInteger],
];

function isValidStyle(name, value) {
  // @react-navigation/stack sets visibility on every platform.
  if (!(name in STYLE_ATTRIBUTES)) return name === 'visibility';
  if (typeof value === 'number') return Number.isFinite(value);
  if (/color$/i.test(name)) return processColor(value) !== undefined;
  if (LENGTH_STYLE_PATTERN.test(name)) return /^(auto|-?\d[\d.e-]*%)$/.test(value);
  return KEYWORD_STYLES[name]?.includes(value) ?? true;
}

/** React drops an empty string before it reaches the tree, so it is looked for in the props. */
function hasEmptyString(children) {
  if (Array.isArray(children)) return children.some(hasEmptyString);
  return children === '' || (children?.type === Fragment && hasEmptyString(children.props.children));
}

function listHostViolations({ type, props }) {
  const isInvalidProp = ([name, value]) =>
    type === 'TextInput' && name === 'value'
      ? !isString(value)
      : PROP_RULES.some(([pattern, isValid]) => pattern.test(name) && !isValid(value));
  const listEntries = (object) => Object.entries(object ?? {}).filter(([, value]) => isSet(value));
  // The views of Expo modules declare their own props.
  const invalidProps = type.startsWith('ViewManagerAdapter_') ? [] : listEntries(props).filter(isInvalidProp);
  const invalidStyles = listEntries(StyleSheet.flatten(props.style)).filter((entry) => !isValidStyle(...entry));
  return [...invalidProps, ...invalidStyles].map(([name, value]) => `${name} is the ${typeof value} "${value}"`);
}

/** Returns one message per text outside Text, invalid prop and invalid style in instance and its descendants. */
export function listNativeViolations(instance, componentNames = [], isInText = false) {
  const describe = (violation) => `${componentNames.slice(-6).join(' > ')}: ${violation}`;
  if (isString(instance)) return isInText ? [] : [describe(`"${instance}" is outside Text`)];

  const { type, props, children } = instance;
  const isHost = isString(type);
  const isText = isHost ? TEXT_HOST_PATTERN.test(type) : isInText;
  const violations = isHost ? listHostViolations(instance) : [];
  if (isHost && !isText && hasEmptyString(props.children)) violations.push('"" is outside Text');
  const childNames = type.name ? [...componentNames, type.name] : componentNames;
  return [...violations.map(describe), ...children.flatMap((child) => listNativeViolations(child, childNames, isText))];
}
