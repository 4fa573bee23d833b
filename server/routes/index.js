import healthRoutes from './healthRoutes.js';

export default [...healthRoutes];
