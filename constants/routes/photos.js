// Site photos. The comment after a name lists its params.

export const PHOTO_ROUTES = {
  photoTimeline: 'PhotoTimeline', // houseId, stage?, isConcealed?
  photoCapture: 'PhotoCapture', // houseId, stage?
  photoViewer: 'PhotoViewer', // houseId, photoId, filter?
  photoForm: 'PhotoForm', // houseId, photoIds
  photoCompare: 'PhotoCompare', // houseId
};
