import accountRoutes from './accountRoutes.js';
import authRoutes from './authRoutes.js';
import feedRoutes from './feedRoutes.js';
import healthRoutes from './healthRoutes.js';
import inviteCodeRoutes from './inviteCodeRoutes.js';

export default [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...inviteCodeRoutes,
  ...feedRoutes,
];
