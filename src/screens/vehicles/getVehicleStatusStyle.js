import { SERVICE_STATUS_STYLES } from '../../constants/statusStyles';
import { COLOR_TOKENS } from '../../constants/theme';

const ARCHIVED_STATUS_STYLE = { label: 'Archived', color: COLOR_TOKENS.neutral };

export default function getVehicleStatusStyle({ archived, service_status }) {
  return archived ? ARCHIVED_STATUS_STYLE : SERVICE_STATUS_STYLES[service_status];
}
