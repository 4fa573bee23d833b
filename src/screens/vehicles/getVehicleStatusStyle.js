import { ARCHIVED_STATUS_STYLE, SERVICE_STATUS_STYLES } from '../../constants/statusStyles';

export default function getVehicleStatusStyle({ archived, service_status }) {
  return archived ? ARCHIVED_STATUS_STYLE : SERVICE_STATUS_STYLES[service_status];
}
