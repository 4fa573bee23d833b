// Props for StatusPill, by status value.

import { MEMBER_ROLE_LABELS, SERVICE_STATUS_LABELS } from '@rigwalk/common';
import { COLOR_TOKENS } from './theme';

export const INSPECTION_STATUS_STYLES = {
  draft: { label: 'Draft', color: COLOR_TOKENS.neutral },
  queued: { label: 'Queued', color: COLOR_TOKENS.warning },
  failed: { label: 'Failed', color: COLOR_TOKENS.danger },
  submitted: { label: 'Submitted', color: COLOR_TOKENS.info },
  reviewed: { label: 'Reviewed', color: COLOR_TOKENS.success },
};

export const DEFECT_STATUS_STYLES = {
  open: { label: 'Open', color: COLOR_TOKENS.danger },
  resolved: { label: 'Resolved', color: COLOR_TOKENS.warning },
  acknowledged: { label: 'Signed off', color: COLOR_TOKENS.success },
};

export const SERVICE_STATUS_STYLES = {
  ready: { label: SERVICE_STATUS_LABELS.ready, color: COLOR_TOKENS.success },
  certification_required: {
    label: SERVICE_STATUS_LABELS.certification_required,
    color: COLOR_TOKENS.danger,
  },
  acknowledgment_required: {
    label: SERVICE_STATUS_LABELS.acknowledgment_required,
    color: COLOR_TOKENS.warning,
  },
};

export const MEMBER_ROLE_STYLES = {
  admin: { label: MEMBER_ROLE_LABELS.admin, color: COLOR_TOKENS.brand },
  driver: { label: MEMBER_ROLE_LABELS.driver, color: COLOR_TOKENS.charcoal },
};

export const DEFAULT_TEMPLATE_STATUS_STYLE = { label: 'Default', color: COLOR_TOKENS.success };

export const ARCHIVED_STATUS_STYLE = { label: 'Archived', color: COLOR_TOKENS.neutral };
