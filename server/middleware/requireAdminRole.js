import { MEMBER_ROLE } from '@rigwalk/common';
import ApiError from '../ApiError.js';

export default function requireAdminRole(request, response, next) {
  const { role } = request.member;
  if (role !== MEMBER_ROLE.ADMIN) {
    throw new ApiError(403, 'forbidden', `This call requires role "admin", received "${role}"`);
  }
  next();
}
