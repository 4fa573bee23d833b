import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import MenuScreen from './MenuScreen';

export default [
  {
    name: 'Menu',
    component: MenuScreen,
    access: SCREEN_ACCESS.ADMIN,
    options: { presentation: 'transparentModal', animation: 'fade' },
  },
];
