import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import InspectionDetailScreen from './InspectionDetailScreen';
import PhotoViewerScreen from './PhotoViewerScreen';

export default [
  { name: 'InspectionDetail', component: InspectionDetailScreen, access: SCREEN_ACCESS.MEMBER },
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    access: SCREEN_ACCESS.MEMBER,
    // iOS 26 starts the back swipe anywhere on the screen, which conflicts with panning.
    options: { fullScreenGestureEnabled: false },
  },
];
