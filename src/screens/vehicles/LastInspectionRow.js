import IconRow from '../../components/IconRow';
import { formatAge } from '../../utils/dateFormats';

export default function LastInspectionRow({ vehicle: { last_inspected_at } }) {
  const text = last_inspected_at ? `Inspected ${formatAge(last_inspected_at)}` : 'Never inspected';
  return <IconRow icon="schedule" text={text} />;
}
