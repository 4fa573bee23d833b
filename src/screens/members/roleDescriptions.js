export const ROLE_DESCRIPTIONS = {
  driver: 'Does inspections and sees only their own.',
  admin: 'Manages the whole fleet and sees every report.',
};
