// Entry point of the browser preview: hands the stand-ins to the app and shows it beside the dev panel.
import { registerRootComponent } from 'expo';
import App from '../App';
import { automation } from './automation';
import PreviewFrame from './panel/PreviewFrame';
import { adapters } from './standIns';

window.plinthbook = automation;

// A multiline TextInput grows with its text on a phone; a textarea needs this rule to do the same.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

registerRootComponent(() => (
  <PreviewFrame>
    <App adapters={adapters} />
  </PreviewFrame>
));
