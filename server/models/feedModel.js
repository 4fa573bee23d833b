// API instances exchange feed notifications through PostgreSQL's LISTEN and NOTIFY.

const FEED_CHANNEL = 'feed';

export const NOTIFICATION_TYPE = Object.freeze({ EVENT: 'event', ACCESS_CHANGE: 'access_change' });

async function sendNotification(database, notification) {
  await database.query({
    name: 'send-feed-notification',
    text: 'SELECT pg_notify($1, $2)',
    values: [FEED_CHANNEL, JSON.stringify(notification)],
  });
}

export function notifyFeedEvent(database, { orgId, event }) {
  return sendNotification(database, { type: NOTIFICATION_TYPE.EVENT, orgId, event });
}

/**
 * Makes every instance close the organization's sockets whose session has lost access to the feed.
 * Call it in the transaction that removes the access: PostgreSQL delivers it on commit.
 */
export function notifyAccessChange(database, { orgId }) {
  return sendNotification(database, { type: NOTIFICATION_TYPE.ACCESS_CHANGE, orgId });
}

/** client must be a dedicated connection, not a pool. */
export async function listenForNotifications(client, onNotification) {
  client.on('notification', ({ payload }) => onNotification(JSON.parse(payload)));
  await client.query(`LISTEN ${FEED_CHANNEL}`);
}
