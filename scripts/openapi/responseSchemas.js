// The JSON response bodies. Each export becomes a component of the OpenAPI document.

import {
  DEFECT_STATUS,
  FUEL_LEVEL,
  INSPECTION_STATUS,
  INSPECTION_TYPE,
  ITEM_RESULT,
  MEMBER_ROLE,
  MILEAGE_ENTRY_TYPE,
  PHOTO_STATUS,
  RESOLUTION_TYPE,
  SERVICE_STATUS,
  VEHICLE_TYPE,
} from '@rigwalk/common';
import * as z from 'zod';

const id = z.guid();
const text = z.string();
const integer = z.int32().nonnegative();
const timestamp = z.iso.datetime();

function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), next_cursor: text.nullable() });
}

function createOptionalFields(fields, description) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, schema]) => [name, schema.optional().describe(description)]),
  );
}

export const ErrorResponse = z.object({
  error: z.object({
    code: text,
    reason: text.optional(),
    message: text,
    field_errors: z.array(z.object({ path: text, message: text })).optional(),
  }),
});

export const Health = z.object({ status: z.literal('ok') });

export const Organization = z.object({
  id,
  name: text,
  time_zone: text,
  usdot_number: text.nullable(),
  created_at: timestamp,
});

export const Member = z.object({
  id,
  org_id: id,
  user_id: id,
  display_name: text,
  email: text,
  role: z.enum(MEMBER_ROLE),
  active: z.boolean(),
  created_at: timestamp,
});

export const Profile = z.object({ member: Member, organization: Organization });

export const Session = Profile.extend({ access_token: text, refresh_token: text });

export const ResetCode = z.object({ reset_code: text, expires_at: timestamp });

export const InviteCode = z.object({
  code: text,
  org_id: id,
  role: z.enum(MEMBER_ROLE),
  expires_at: timestamp,
  used_by: id.nullable(),
});

export const Vehicle = z.object({
  id,
  org_id: id,
  unit_number: text,
  make: text,
  model: text.nullable(),
  year: integer.nullable(),
  vin: text.nullable(),
  plate: text.nullable(),
  vehicle_type: z.enum(VEHICLE_TYPE),
  current_mileage: integer,
  archived: z.boolean(),
  updated_at: timestamp,
  last_inspected_at: timestamp.nullable(),
  service_status: z.enum(SERVICE_STATUS),
  open_defect_count: integer,
});

export const MileageEntry = z.object({
  id,
  entry_type: z.enum(MILEAGE_ENTRY_TYPE),
  mileage: integer,
  recorded_at: timestamp,
  member_name: text,
  inspection_type: z.enum(INSPECTION_TYPE).nullable(),
  previous_mileage: integer.nullable(),
  reason: text.nullable(),
});

export const ImportRowMessage = z.object({ row_number: integer, message: text });

export const ImportResult = z.object({
  created_count: integer,
  skipped_count: integer,
  columns: z.array(z.object({ header: text, field: text.nullable() })),
  errors: z.array(ImportRowMessage),
  warnings: z.array(ImportRowMessage),
});

export const TemplateItem = z.object({
  id,
  template_id: id,
  section: text,
  label: text,
  position: integer,
  required: z.boolean(),
});

export const Template = z.object({
  id,
  org_id: id,
  name: text,
  vehicle_type: z.enum(VEHICLE_TYPE).nullable(),
  is_default: z.boolean(),
  version: integer,
  archived: z.boolean(),
  updated_at: timestamp,
  items: z.array(TemplateItem),
});

export const Defect = z.object({
  id,
  vehicle_id: id,
  unit_number: text,
  vehicle_type: z.enum(VEHICLE_TYPE),
  section: text,
  item_label: text,
  note: text,
  reported_at: timestamp,
  status: z.enum(DEFECT_STATUS),
  occurrence_count: integer,
  resolution_type: z.enum(RESOLUTION_TYPE).nullable(),
  resolution_note: text.nullable(),
  resolved_at: timestamp.nullable(),
  ...createOptionalFields(
    {
      inspection_id: id,
      driver_name: text,
      photo_key: id.nullable(),
      mechanic_name: text.nullable(),
      resolution_signature_name: text.nullable(),
      acknowledged_at: timestamp.nullable(),
      acknowledgment_signature_name: text.nullable(),
    },
    'Present for an administrator',
  ),
});

export const ItemResult = z.object({
  id,
  inspection_id: id,
  template_item_id: id.nullable(),
  section: text,
  item_label: text,
  result: z.enum(ITEM_RESULT),
  note: text.nullable(),
  photo_key: id.nullable(),
  photo_status: z.enum(PHOTO_STATUS),
  resolved: z.boolean(),
  resolution_note: text.nullable(),
  ...createOptionalFields(
    {
      defect_id: id,
      defect_status: z.enum(DEFECT_STATUS),
      reported_at: timestamp,
      resolution_type: z.enum(RESOLUTION_TYPE).nullable(),
      resolution_note_amended_at: timestamp.nullable(),
      earlier_resolution_notes: z.array(text),
      mechanic_name: text.nullable(),
      resolved_at: timestamp.nullable(),
      resolved_by: id.nullable(),
      resolution_signature_name: text.nullable(),
      resolution_statement: text.nullable(),
      acknowledged_at: timestamp.nullable(),
      acknowledged_by: id.nullable(),
      acknowledgment_signature_name: text.nullable(),
      acknowledgment_statement: text.nullable(),
    },
    'Present when result is defect',
  ),
});

export const AcknowledgedDefect = z.object({
  id,
  section: text,
  item_label: text,
  note: text,
  reported_at: timestamp,
  resolution_type: z.enum(RESOLUTION_TYPE),
  resolution_note: text,
  resolution_note_amended_at: timestamp.nullable(),
  resolved_at: timestamp,
  acknowledgment_statement: text,
});

export const InspectionSummary = z.object({
  id,
  org_id: id,
  vehicle_id: id,
  driver_member_id: id.nullable(),
  template_id: id,
  template_version: integer,
  type: z.enum(INSPECTION_TYPE),
  odometer: integer,
  fuel_level: z.enum(FUEL_LEVEL),
  remarks: text.nullable(),
  signature_name: text,
  started_at: timestamp,
  submitted_at: timestamp,
  received_at: timestamp,
  status: z.enum(INSPECTION_STATUS),
  reviewed_by: id.nullable(),
  defect_count: integer,
  unit_number: text,
  vehicle_type: z.enum(VEHICLE_TYPE),
  driver_name: text,
  photo_key: id.nullable(),
});

export const Inspection = InspectionSummary.extend({
  vin: text.nullable(),
  signature_statement: text,
  reviewer_name: text.nullable(),
  reviewed_at: timestamp.nullable(),
  item_results: z.array(ItemResult),
  acknowledged_defects: z.array(AcknowledgedDefect),
});

export const StoredPhoto = z.object({ photo_key: id });

export const Dashboard = z.object({
  today: z.iso.date(),
  unreviewed_count: integer,
  submitted_today_count: integer,
  open_defect_count: integer,
  uninspected_vehicle_count: integer,
  service_status_counts: z.record(z.enum(SERVICE_STATUS), integer),
});

export const ExportCount = z.object({ inspection_count: integer });

export const DefectPage = createPageSchema(Defect);
export const InspectionPage = createPageSchema(InspectionSummary);
export const InviteCodePage = createPageSchema(InviteCode);
export const MemberPage = createPageSchema(Member);
export const MileageEntryPage = createPageSchema(MileageEntry);
export const TemplatePage = createPageSchema(Template);
export const VehiclePage = createPageSchema(Vehicle);
