// Props for StatusPill.

import { MEMBER_ROLE_LABELS } from '@rigwalk/common';
import { COLOR_TOKENS } from './theme';

export const MEMBER_ROLE_STYLES = {
  admin: { label: MEMBER_ROLE_LABELS.admin, color: COLOR_TOKENS.brand },
  driver: { label: MEMBER_ROLE_LABELS.driver, color: COLOR_TOKENS.charcoal },
};
