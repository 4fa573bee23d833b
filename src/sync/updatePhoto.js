/** Returns a copy of record in which the photo of itemId has changes applied. */
export default function updatePhoto(record, itemId, changes) {
  const photo = { ...record.photos[itemId], ...changes };
  return { ...record, photos: { ...record.photos, [itemId]: photo } };
}
