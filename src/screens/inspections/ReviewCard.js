import Card from '../../components/Card';
import IconRow from '../../components/IconRow';
import { COLOR_TOKENS } from '../../constants/theme';
import { formatDateTime } from '../../utils/dateFormats';

/** inspection must be on the server. */
export default function ReviewCard({ inspection }) {
  return (
    <Card>
      <IconRow icon="cloud-done" text={`Received · ${formatDateTime(inspection.received_at)}`} />
      {inspection.reviewed_at ? (
        <IconRow
          icon="verified"
          text={`Reviewed by ${inspection.reviewer_name} · ${formatDateTime(inspection.reviewed_at)}`}
          color={COLOR_TOKENS.success}
        />
      ) : (
        <IconRow icon="hourglass-empty" text="Not reviewed yet" />
      )}
    </Card>
  );
}
