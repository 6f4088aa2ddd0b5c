// The dialogs and sheets of site photos.
import { confirmDeletion, pickOption } from '../../../components/overlays/dialogs';
import { formatCount } from '../../../utils/numbers';
import { listRoomSuggestions } from '../services/photoService';
import { findRoomName } from '../services/photoText';

export const toRoomOption = (room) => ({ key: room, label: room });

export function confirmPhotoDeletion(photoCount) {
  return confirmDeletion({
    title: photoCount === 1 ? 'Delete this photo?' : `Delete ${formatCount(photoCount, 'photo')}?`,
    message: 'A deleted photo also leaves the diary. This cannot be undone.',
  });
}

/** Resolves to a listed or typed room, to '' for none, or to undefined if the sheet is dismissed. */
export async function pickRoom(deps, houseId, selectedRoom) {
  const rooms = await listRoomSuggestions(deps, houseId);
  return pickOption({
    title: 'Room',
    options: [{ key: '', label: 'No room' }, ...rooms.map(toRoomOption)],
    selectedKey: selectedRoom,
    searchProps: { label: 'Find or add a room', autoCapitalize: 'sentences' },
    getQueryOption: (text) => text && !findRoomName(rooms, text) && { key: text, label: `Add “${text}”`, icon: 'add' },
  });
}
