import TemplateEditorScreen from './screens/TemplateEditorScreen';
import TemplateScreen from './screens/TemplateScreen';
import TemplatesScreen from './screens/TemplatesScreen';

export const TEMPLATE_SCREENS = {
  Templates: TemplatesScreen,
  Template: TemplateScreen,
  TemplateEditor: TemplateEditorScreen,
};
