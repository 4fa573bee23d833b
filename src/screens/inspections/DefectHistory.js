import { DEFECT_STATUS, SERVICE_STATUS_LABELS } from '@rigwalk/common';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconCircle from '../../components/IconCircle';
import IconRow from '../../components/IconRow';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../constants/theme';
import { formatDateTime } from '../../utils/dateFormats';
import listDefectEvents from './listDefectEvents';
import SignatureStatement from './SignatureStatement';

const EVENT_ICON_PROPS = {
  [DEFECT_STATUS.OPEN]: {
    icon: 'warning',
    color: COLOR_TOKENS.danger,
    backgroundColor: COLOR_TOKENS.dangerSurface,
  },
  [DEFECT_STATUS.RESOLVED]: {
    icon: 'build',
    color: COLOR_TOKENS.warning,
    backgroundColor: COLOR_TOKENS.warningSurface,
  },
  [DEFECT_STATUS.ACKNOWLEDGED]: {
    icon: 'check-circle',
    color: COLOR_TOKENS.success,
    backgroundColor: COLOR_TOKENS.successSurface,
  },
};

const NEXT_STEP_LABELS = {
  [DEFECT_STATUS.OPEN]: SERVICE_STATUS_LABELS.certification_required,
  [DEFECT_STATUS.RESOLVED]: SERVICE_STATUS_LABELS.acknowledgment_required,
};

function DefectEvent({ event }) {
  const hasNextStep = event.status in NEXT_STEP_LABELS;

  return (
    <View accessible style={styles.row}>
      <View style={styles.iconColumn}>
        <IconCircle {...EVENT_ICON_PROPS[event.status]} />
        {hasNextStep && <View style={styles.connector} />}
      </View>
      <View style={[styles.eventText, hasNextStep && styles.spacedEventText]}>
        <View>
          <View style={styles.eventHeader}>
            <AppText variant="detailStrong">{event.title}</AppText>
            <AppText variant="detail">{formatDateTime(event.occurredAt)}</AppText>
          </View>
          {event.signatureName && <AppText variant="detail">{event.signatureName}</AppText>}
        </View>
        {event.note && <AppText>{event.note}</AppText>}
        {event.noteAmendedAt && (
          <IconRow icon="edit" text={`Note amended · ${formatDateTime(event.noteAmendedAt)}`} />
        )}
        {event.earlierNotes?.map((note, index) => (
          <IconRow key={index} icon="history" text={`Earlier note: ${note}`} />
        ))}
        {event.mechanicName && (
          <IconRow icon="engineering" text={`Mechanic: ${event.mechanicName}`} />
        )}
        {event.statement && <SignatureStatement statement={event.statement} />}
      </View>
    </View>
  );
}

/** A timeline of the signatures on a defect, followed by the step that it still needs. */
export default function DefectHistory({ inspection, itemResult }) {
  const nextStepLabel = NEXT_STEP_LABELS[itemResult.defect_status];

  return (
    <View style={styles.history}>
      {listDefectEvents(inspection, itemResult).map((event) => (
        <DefectEvent key={event.title} event={event} />
      ))}
      {nextStepLabel && (
        <View style={[styles.row, styles.nextStep]}>
          <IconCircle
            icon="hourglass-empty"
            color={COLOR_TOKENS.neutral}
            backgroundColor={COLOR_TOKENS.disabledSurface}
          />
          <AppText variant="detail">{nextStepLabel}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  history: {
    marginVertical: SPACING_TOKENS.xs,
    paddingTop: SPACING_TOKENS.md,
    borderTopWidth: 1,
    borderTopColor: COLOR_TOKENS.divider,
  },
  row: { flexDirection: 'row', gap: SPACING_TOKENS.md },
  iconColumn: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    minHeight: SPACING_TOKENS.md,
    backgroundColor: COLOR_TOKENS.divider,
  },
  eventText: { flex: 1, gap: SPACING_TOKENS.xs },
  eventHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING_TOKENS.sm,
  },
  spacedEventText: { paddingBottom: SPACING_TOKENS.md },
  nextStep: { alignItems: 'center' },
});
