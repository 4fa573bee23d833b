import { VEHICLE_TYPE_LABELS } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import IconRow from '../../components/IconRow';
import Touchable from '../../components/Touchable';
import { ARCHIVED_STATUS_STYLE, DEFAULT_TEMPLATE_STATUS_STYLE } from '../../constants/statusStyles';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import { formatCount } from '../../utils/textFormats';
import useTemplateArchiving from './useTemplateArchiving';

function TemplateSummary({ template, statusStyle }) {
  return (
    <View style={styles.summary}>
      <CardHeader title={template.name} statusStyle={statusStyle} />
      <View style={styles.details}>
        <IconRow
          icon="local-shipping"
          text={VEHICLE_TYPE_LABELS[template.vehicle_type] ?? 'Any vehicle type'}
        />
        <IconRow
          icon="checklist"
          text={`${formatCount(template.items.length, 'item')} · Version ${template.version}`}
        />
      </View>
    </View>
  );
}

function TemplateAction({ template, label, ...buttonProps }) {
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${template.name}`}
      variant="text"
      style={styles.action}
      {...buttonProps}
    />
  );
}

export default function TemplateListItem({ template, onEdit, onDuplicate }) {
  const { requestArchiving, isArchiving, restoreTemplate, isRestoring } =
    useTemplateArchiving(template);

  if (template.archived) {
    return (
      <Card style={styles.card}>
        <TemplateSummary template={template} statusStyle={ARCHIVED_STATUS_STYLE} />
        <View style={styles.actions}>
          <TemplateAction
            template={template}
            label="Restore"
            isLoading={isRestoring}
            onPress={restoreTemplate}
          />
          <TemplateAction template={template} label="Duplicate" onPress={onDuplicate} />
        </View>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Touchable onPress={onEdit}>
        <TemplateSummary
          template={template}
          statusStyle={template.is_default && DEFAULT_TEMPLATE_STATUS_STYLE}
        />
      </Touchable>
      <View style={styles.actions}>
        <TemplateAction template={template} label="Edit" onPress={onEdit} />
        <TemplateAction template={template} label="Duplicate" onPress={onDuplicate} />
        <TemplateAction
          template={template}
          label="Archive"
          isLoading={isArchiving}
          onPress={requestArchiving}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: SPACING_TOKENS.sm, padding: SPACING_TOKENS.lg },
  details: { gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: COLOR_TOKENS.divider,
  },
  action: { flexGrow: 1, minWidth: '30%' },
});
