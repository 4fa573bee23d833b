import QueryStatus from '../../components/QueryStatus';
import Screen from '../../components/Screen';
import { useTemplate } from '../../hooks/useTemplates';
import TemplateForm from './TemplateForm';

const EMPTY_TEMPLATE = { name: '', vehicle_type: null, is_default: false, items: [] };

function StoredTemplateEditor({ templateId }) {
  const query = useTemplate(templateId);

  if (!query.data) {
    return (
      <Screen title="Edit template">
        <QueryStatus query={query} />
      </Screen>
    );
  }
  return <TemplateForm title="Edit template" template={query.data} />;
}

/** Edits the template with templateId or, without one, a new template that starts as initialFields. */
export default function TemplateEditorScreen({ route }) {
  const { templateId, initialFields = EMPTY_TEMPLATE } = route.params ?? {};

  if (templateId) {
    return <StoredTemplateEditor templateId={templateId} />;
  }
  return <TemplateForm title="New template" template={initialFields} />;
}
