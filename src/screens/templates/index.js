import { SCREEN_ACCESS } from '../../navigation/screenAccess';
import TemplateEditorScreen from './TemplateEditorScreen';
import TemplateListScreen from './TemplateListScreen';

export default [
  { name: 'TemplateList', component: TemplateListScreen, access: SCREEN_ACCESS.ADMIN },
  { name: 'TemplateEditor', component: TemplateEditorScreen, access: SCREEN_ACCESS.ADMIN },
];
