import { FUEL_LEVEL, VEHICLE_TYPE } from '@rigwalk/common';
import { RECORD_STATUS } from '../constants/localStatuses';
import { createChecklistItem } from '../utils/formItems';

const RECORD_FORMAT_VERSION = 1;

/**
 * Returns a new local record. The form writes only `values`. `photos` maps an item id to
 * `{ file_name, status }`, and is separate because a photo can arrive while the form is closed.
 */
export default function createDraft({ member, vehicle, template, type, createId }) {
  const { id, unit_number, vehicle_type, current_mileage } = vehicle;
  // Most trailers have no odometer and no tank.
  const isTrailer = vehicle_type === VEHICLE_TYPE.TRAILER;

  return {
    format_version: RECORD_FORMAT_VERSION,
    id: createId(),
    status: RECORD_STATUS.DRAFT,
    member: { id: member.id, email: member.email, display_name: member.display_name },
    vehicle: { id, unit_number, vehicle_type, current_mileage },
    template: { id: template.id, version: template.version },
    type,
    started_at: new Date().toISOString(),
    submitted_at: null,
    values: {
      acknowledged_defect_ids: [],
      odometer: isTrailer ? String(current_mileage) : '',
      fuel_level: isTrailer ? FUEL_LEVEL.EMPTY : null,
      checklist_items: template.items.map((item) => createChecklistItem(createId(), item)),
      additional_items: [],
      remarks: '',
      signature_name: '',
      signature_confirmed: false,
    },
    photos: {},
    photo_picker_item_id: null,
    is_report_stored: false,
    failure_message: null,
  };
}
