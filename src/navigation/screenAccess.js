export const SCREEN_ACCESS = Object.freeze({
  SIGNED_OUT: 'signedOut',
  MEMBER: 'member',
  ADMIN: 'admin',
});
