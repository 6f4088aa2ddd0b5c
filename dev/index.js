// Entry point of the browser preview: hands the stand-ins to the app and shows it beside the dev panel.
import { registerRootComponent } from 'expo';
import App from '../App';
import { automation } from './automation';
import PreviewFrame from './panel/PreviewFrame';
import { PHONE_LAYOUT_CSS } from './phoneLayoutCss';
import { adapters } from './standIns';

window.plinthbook = automation;

document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_LAYOUT_CSS}</style>`);

registerRootComponent(() => (
  <PreviewFrame>
    <App adapters={adapters} />
  </PreviewFrame>
));
