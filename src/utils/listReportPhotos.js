import { listAnsweredItems } from './formItems';

/** Returns `{ itemId, file_name, status }` for each photo that a record submits, in item order. */
export default function listReportPhotos(record) {
  return listAnsweredItems(record.values)
    .filter((item) => item.id in record.photos)
    .map((item) => ({ itemId: item.id, ...record.photos[item.id] }));
}
