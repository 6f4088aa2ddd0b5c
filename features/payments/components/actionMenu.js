// A sheet of actions.
import { pickOption } from '../../../components/overlays/dialogs';

/** Runs the chosen one of actions, a list of `{ label, icon, detail, run }`. Falsy entries are skipped. */
export async function openActionMenu(title, actions) {
  const options = actions.filter(Boolean).map((action) => ({ ...action, key: action }));
  await (await pickOption({ title, options }))?.run();
}
