// Query key prefixes that a hook and the feed updater share.

import { QUERY_KEY } from './queryKeys';

export const INSPECTION_LIST_QUERY_KEY = [QUERY_KEY.INSPECTIONS, 'list'];
export const EXPORT_COUNT_QUERY_KEY = [QUERY_KEY.INSPECTIONS, 'exportCount'];
