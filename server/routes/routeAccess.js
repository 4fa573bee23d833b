export const ROUTE_ACCESS = Object.freeze({ PUBLIC: 'public', MEMBER: 'member', ADMIN: 'admin' });
