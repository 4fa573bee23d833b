/** The first element of every query key. Invalidating one refetches all queries of that resource. */
export const QUERY_KEY = Object.freeze({
  ACCOUNT: 'account',
  DASHBOARD: 'dashboard',
  DEFECTS: 'defects',
  INSPECTIONS: 'inspections',
  INVITE_CODES: 'inviteCodes',
  MEMBERS: 'members',
  OFFLINE_CACHE: 'offlineCache',
  TEMPLATES: 'templates',
  VEHICLES: 'vehicles',
});
