export const ROLE_DESCRIPTIONS = {
  driver: 'Inspects and sees their own reports.',
  admin: 'Runs the fleet and sees every report.',
};
