import accountRoutes from './accountRoutes.js';
import authRoutes from './authRoutes.js';
import dashboardRoutes from './dashboardRoutes.js';
import defectRoutes from './defectRoutes.js';
import exportRoutes from './exportRoutes.js';
import feedRoutes from './feedRoutes.js';
import healthRoutes from './healthRoutes.js';
import inspectionRoutes from './inspectionRoutes.js';
import inviteCodeRoutes from './inviteCodeRoutes.js';
import memberRoutes from './memberRoutes.js';
import organizationRoutes from './organizationRoutes.js';
import photoRoutes from './photoRoutes.js';
import templateRoutes from './templateRoutes.js';
import vehicleImportRoutes from './vehicleImportRoutes.js';
import vehicleRoutes from './vehicleRoutes.js';

export default [
  ...healthRoutes,
  ...inspectionRoutes,
  ...photoRoutes,
  ...defectRoutes,
  ...vehicleRoutes,
  ...templateRoutes,
  ...dashboardRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...organizationRoutes,
  ...memberRoutes,
  ...inviteCodeRoutes,
  ...feedRoutes,
  ...vehicleImportRoutes,
  ...exportRoutes,
];
