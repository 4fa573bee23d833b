// A subscriber is an open feed socket on this instance: `{ socket, sessionId, isAwaitingPong }`.

// Close codes of RFC 6455 and the IANA registry. The app reconnects after each of them.
export const CLOSE_REASON = Object.freeze({
  SERVER_SHUTDOWN: { code: 1001, text: 'server_shutdown' },
  TOKEN_EXPIRED: { code: 1008, text: 'token_expired' },
  ACCESS_REVOKED: { code: 1008, text: 'access_revoked' },
  SERVICE_UNAVAILABLE: { code: 1013, text: 'service_unavailable' },
});

export function closeSubscribers(subscribers, closeReason) {
  for (const { socket } of subscribers) {
    socket.close(closeReason.code, closeReason.text);
  }
}

/** Pings each socket, and terminates those that did not answer the previous ping. */
export function pingSubscribers(subscribers) {
  for (const subscriber of subscribers) {
    if (subscriber.isAwaitingPong) {
      subscriber.socket.terminate();
    } else {
      subscriber.isAwaitingPong = true;
      subscriber.socket.ping();
    }
  }
}

export function createSubscriberRegistry() {
  const subscribersByOrgId = new Map();

  function listByOrganization(orgId) {
    return subscribersByOrgId.get(orgId) ?? [];
  }

  function listAll() {
    return [...subscribersByOrgId.values()].flat();
  }

  function removeSubscriber(orgId, subscriber) {
    const remainingSubscribers = listByOrganization(orgId).filter((other) => other !== subscriber);
    if (remainingSubscribers.length > 0) {
      subscribersByOrgId.set(orgId, remainingSubscribers);
    } else {
      subscribersByOrgId.delete(orgId);
    }
  }

  /** Registers socket until it closes, which is at the expiry of accessToken at the latest. */
  function addSubscriber(socket, { orgId, accessToken }) {
    const subscriber = { socket, sessionId: accessToken.sessionId, isAwaitingPong: false };
    subscribersByOrgId.set(orgId, [...listByOrganization(orgId), subscriber]);

    const expiryTimer = setTimeout(
      () => closeSubscribers([subscriber], CLOSE_REASON.TOKEN_EXPIRED),
      accessToken.expiresAtMs - Date.now(),
    ).unref();
    socket.on('pong', () => {
      subscriber.isAwaitingPong = false;
    });
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      clearTimeout(expiryTimer);
      removeSubscriber(orgId, subscriber);
    });
    return subscriber;
  }

  return { addSubscriber, listByOrganization, listAll };
}
