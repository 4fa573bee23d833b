import {
  idParamsSchema,
  pendingPhotoParamsSchema,
  photoParamsSchema,
  photoQuerySchema,
  photoUploadSchema,
} from '@rigwalk/common';
import { cancelPendingPhoto, getPhoto, uploadPhoto } from '../controllers/photoController.js';
import parsePhotoUpload from '../middleware/parsePhotoUpload.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'post',
    path: '/inspections/:id/photos',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'Upload the JPEG photo of an item result, as the driver of the inspection',
    schemas: { params: idParamsSchema, body: photoUploadSchema },
    parseBody: parsePhotoUpload,
    handler: uploadPhoto,
  },
  {
    method: 'delete',
    path: '/inspections/:id/pending-photos/:item_result_id',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'Mark a pending photo unavailable, as the driver of the inspection',
    schemas: { params: pendingPhotoParamsSchema },
    handler: cancelPendingPhoto,
  },
  {
    method: 'get',
    path: '/photos/:key',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'Download a photo or its thumbnail',
    schemas: { params: photoParamsSchema, query: photoQuerySchema },
    handler: getPhoto,
  },
];
