import { useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FilterChip from '../../components/FilterChip';
import FilterChipRow from '../../components/FilterChipRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useTemplateList } from '../../hooks/useTemplates';
import { copyTemplate } from './templateFormValues';
import TemplateListItem from './TemplateListItem';

const NO_ACTIVE_TEMPLATES_STATE = (
  <EmptyState
    icon="checklist"
    title="No active templates"
    hint="Drivers need a template to start an inspection. Create a new one, or restore one from Archived."
  />
);

const NO_ARCHIVED_TEMPLATES_STATE = (
  <EmptyState
    icon="inventory-2"
    title="No archived templates"
    hint="Archive a template to hide it from drivers. You can restore it here."
  />
);

export default function TemplateListScreen({ navigation }) {
  const [archived, setArchived] = useState(false);
  const query = useTemplateList({ archived });

  function openEditor(params) {
    // A saved template is always active, so the editor returns to the list that shows it.
    setArchived(false);
    navigation.navigate('TemplateEditor', params);
  }

  function renderTemplate({ item: template }) {
    return (
      <TemplateListItem
        template={template}
        onEdit={() => openEditor({ templateId: template.id })}
        onDuplicate={() => openEditor({ initialFields: copyTemplate(template) })}
      />
    );
  }

  return (
    <Screen
      title="Templates"
      actionBar={<Button label="New template" icon="add" onPress={openEditor} />}
    >
      <PagedList
        query={query}
        renderItem={renderTemplate}
        emptyState={archived ? NO_ARCHIVED_TEMPLATES_STATE : NO_ACTIVE_TEMPLATES_STATE}
        header={
          <FilterChipRow>
            <FilterChip label="Active" isActive={!archived} onPress={() => setArchived(false)} />
            <FilterChip label="Archived" isActive={archived} onPress={() => setArchived(true)} />
          </FilterChipRow>
        }
      />
    </Screen>
  );
}
