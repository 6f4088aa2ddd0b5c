import { ROUTES } from '../../constants/routes';

const loadTimelineScreen = () => require('../../features/photos/screens/PhotoTimelineScreen').default;

export const PHOTO_SCREENS = {
  [ROUTES.photoTimeline]: loadTimelineScreen,
  [ROUTES.photoCapture]: loadTimelineScreen,
  [ROUTES.photoViewer]: () => require('../../features/photos/screens/PhotoViewerScreen').default,
  [ROUTES.photoForm]: () => require('../../features/photos/screens/PhotoFormScreen').default,
  [ROUTES.photoCompare]: () => require('../../features/photos/screens/PhotoCompareScreen').default,
};
