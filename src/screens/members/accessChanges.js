// The changes that an administrator can make to a member. fields is the body of PATCH /members/{id}.

import { MEMBER_ROLE } from '@rigwalk/common';
import { ROLE_DESCRIPTIONS } from './roleDescriptions';

const PROMOTION = {
  fields: { role: MEMBER_ROLE.ADMIN },
  icon: 'admin-panel-settings',
  label: 'Make administrator',
  description: ROLE_DESCRIPTIONS.admin,
  consequence: 'will see every report and can change vehicles, templates and members.',
  successMessage: 'Role changed to Administrator',
};

const DEMOTION = {
  fields: { role: MEMBER_ROLE.DRIVER },
  icon: 'local-shipping',
  label: 'Make driver',
  description: ROLE_DESCRIPTIONS.driver,
  consequence: 'will see only their own inspections and can no longer manage the fleet.',
  successMessage: 'Role changed to Driver',
};

const DEACTIVATION = {
  fields: { active: false },
  icon: 'block',
  label: 'Deactivate',
  description: 'Signs them out. Their reports stay.',
  consequence:
    'will be signed out. Any unsent reports stay on their phone until you reactivate them.',
  successMessage: 'Member deactivated',
  isDestructive: true,
};

const REACTIVATION = {
  fields: { active: true },
  icon: 'how-to-reg',
  label: 'Reactivate',
  description: 'Lets them sign in again.',
  consequence: 'will be able to sign in again with their password.',
  successMessage: 'Member reactivated',
};

export function getRoleChange(member) {
  return member.role === MEMBER_ROLE.ADMIN ? DEMOTION : PROMOTION;
}

export function getActivationChange(member) {
  return member.active ? DEACTIVATION : REACTIVATION;
}
