import { WebSocketServer } from 'ws';
import ApiError from '../ApiError.js';
import { NOTIFICATION_TYPE, notifyFeedEvents } from '../models/feedModel.js';
import { findAdminSessionIds } from '../models/sessionModel.js';
import batchCalls from './batchCalls.js';
import createFeedListener from './feedListener.js';
import {
  CLOSE_REASON,
  closeSubscribers,
  createSubscriberRegistry,
  pingSubscribers,
} from './feedSubscribers.js';

// Shorter than the 60-second idle timeout that common proxies have by default.
export const PING_INTERVAL_MS = 25_000;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2000;
// Clients send no messages.
const MAX_CLIENT_MESSAGE_BYTES = 1024;

/** Delivers the events that any instance publishes to the sockets of this instance. */
export default async function startFeed({ databaseUrl, pool, logger }) {
  const registry = createSubscriberRegistry();
  const socketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_CLIENT_MESSAGE_BYTES,
    closeTimeout: CLOSE_HANDSHAKE_TIMEOUT_MS,
  });

  async function closeUnauthorizedSubscribers(subscribers) {
    try {
      const sessionIds = subscribers.map((subscriber) => subscriber.sessionId);
      const adminSessionIds = await findAdminSessionIds(pool, { sessionIds });
      closeSubscribers(
        subscribers.filter((subscriber) => !adminSessionIds.has(subscriber.sessionId)),
        CLOSE_REASON.ACCESS_REVOKED,
      );
    } catch (error) {
      logger.warn({ err: error }, 'Feed access check failed');
      closeSubscribers(subscribers, CLOSE_REASON.SERVICE_UNAVAILABLE);
    }
  }

  function handleNotification({ type, orgId, event }) {
    const subscribers = registry.listByOrganization(orgId);
    if (subscribers.length === 0) {
      return;
    }
    if (type === NOTIFICATION_TYPE.ACCESS_CHANGE) {
      closeUnauthorizedSubscribers(subscribers);
      return;
    }
    const message = JSON.stringify(event);
    for (const { socket } of subscribers) {
      socket.send(message);
    }
  }

  const listener = createFeedListener({
    databaseUrl,
    logger,
    onNotification: handleNotification,
    // Events are missed until the listener reconnects. A closed socket makes the app refetch.
    onDisconnect: () => closeSubscribers(registry.listAll(), CLOSE_REASON.SERVICE_UNAVAILABLE),
  });
  await listener.start();

  const notifyFeedEvent = batchCalls(async (feedEvents) => {
    await notifyFeedEvents(pool, feedEvents);
    return feedEvents;
  });

  const pingTimer = setInterval(() => {
    listener.checkConnection();
    pingSubscribers(registry.listAll());
  }, PING_INTERVAL_MS);

  return {
    /** Call it after the commit: NOTIFY inside a transaction serializes all commits. */
    publishEvent: (orgId, event) => notifyFeedEvent({ orgId, event }),

    /** Completes the WebSocket handshake of an authorized upgrade request. */
    acceptUpgrade(request, { head, orgId, accessToken }) {
      if (!listener.isListening()) {
        throw new ApiError(503, 'service_unavailable', 'The feed has no database connection');
      }
      socketServer.handleUpgrade(request, request.socket, head, (socket) => {
        const subscriber = registry.addSubscriber(socket, { orgId, accessToken });
        // An access change since the request was authorized was notified before the registration.
        closeUnauthorizedSubscribers([subscriber]);
      });
    },

    async stop() {
      clearInterval(pingTimer);
      closeSubscribers(registry.listAll(), CLOSE_REASON.SERVER_SHUTDOWN);
      await listener.stop();
    },
  };
}
