import { listVehicles } from './vehicleApi';

/**
 * Lists active vehicles and then archived ones as one paged list, since GET /vehicles returns one
 * kind at a time. The cursor of this list is `{ archived, cursor }`.
 */
export default async function listVehiclesWithArchived(httpClient, { cursor, ...params }) {
  const pageParams = cursor ?? { archived: false };
  const page = await listVehicles(httpClient, { ...params, ...pageParams });

  if (page.next_cursor) {
    return { items: page.items, next_cursor: { ...pageParams, cursor: page.next_cursor } };
  }
  if (pageParams.archived) {
    return page;
  }
  const archivedPage = await listVehiclesWithArchived(httpClient, {
    ...params,
    cursor: { archived: true },
  });
  return { ...archivedPage, items: [...page.items, ...archivedPage.items] };
}
