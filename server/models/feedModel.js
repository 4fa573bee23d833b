// API instances exchange feed notifications through PostgreSQL's LISTEN and NOTIFY.

const FEED_CHANNEL = 'feed';

export const NOTIFICATION_TYPE = Object.freeze({ EVENT: 'event', ACCESS_CHANGE: 'access_change' });

async function sendNotifications(database, notifications) {
  await database.query({
    name: 'send-feed-notifications',
    text: 'SELECT pg_notify($1, payload::text) FROM json_array_elements($2) AS payload',
    values: [FEED_CHANNEL, JSON.stringify(notifications)],
  });
}

/** feedEvents is `[{ orgId, event }]`. */
export function notifyFeedEvents(database, feedEvents) {
  // index keeps the payloads distinct: PostgreSQL merges equal ones within a transaction.
  return sendNotifications(
    database,
    feedEvents.map((feedEvent, index) => ({ type: NOTIFICATION_TYPE.EVENT, index, ...feedEvent })),
  );
}

/**
 * Makes every instance close the organization's sockets whose session has lost access to the feed.
 * Call it in the transaction that removes the access: PostgreSQL delivers it on commit.
 */
export function notifyAccessChange(database, { orgId }) {
  return sendNotifications(database, [{ type: NOTIFICATION_TYPE.ACCESS_CHANGE, orgId }]);
}

/** client must be a dedicated connection, not a pool. */
export async function listenForNotifications(client, onNotification) {
  client.on('notification', ({ payload }) => onNotification(JSON.parse(payload)));
  await client.query(`LISTEN ${FEED_CHANNEL}`);
}
