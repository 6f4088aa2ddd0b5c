// Display text of site photos.
import { findOption } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { joinDetails, normalizeSearchText } from '../../../utils/text';
import { PHOTO_STAGES } from '../constants';

export function getStageLabel(photo) {
  return findOption(PHOTO_STAGES, photo.stage).label;
}

export function getPhotoTitle(photo) {
  return photo.caption || photo.room || `${getStageLabel(photo)} photo`;
}

/** Returns the accessible name of photo. */
export function describePhoto(photo) {
  const { caption, date, room, isConcealed } = photo;
  return joinDetails(caption, `${getStageLabel(photo)} photo`, formatDate(date), room, isConcealed && 'Concealed work');
}

/** Returns the entry of rooms that differs from text at most in case and spacing. */
export function findRoomName(rooms, text) {
  return rooms.find((room) => normalizeSearchText(room) === normalizeSearchText(text));
}
