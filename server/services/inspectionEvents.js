// Feed events. Callers publish after commit, and also after a repeated request that changed
// nothing: the first attempt may have ended between its commit and its event.

import { FEED_EVENT_TYPE } from '@rigwalk/common';

export function publishInspectionSubmitted(feed, { org_id, id, defect_count }) {
  return feed.publishEvent(org_id, {
    type: FEED_EVENT_TYPE.INSPECTION_SUBMITTED,
    id,
    defect_count,
  });
}

export function publishInspectionUpdated(feed, { org_id, id }) {
  return feed.publishEvent(org_id, { type: FEED_EVENT_TYPE.INSPECTION_UPDATED, id });
}
