import { createDedicatedClient, pingDatabase } from '../models/database.js';
import { listenForNotifications } from '../models/feedModel.js';

const LISTENER_APPLICATION_NAME = 'rigwalk-feed-listener';
const RECONNECT_DELAY_MS = 500;

/** Keeps one LISTEN connection open, and reconnects after calling onDisconnect when it is lost. */
export default function createFeedListener({ databaseUrl, logger, onNotification, onDisconnect }) {
  let listeningClient;
  let connectionAttempt;
  let reconnectTimer;
  let isStopped = false;

  function scheduleReconnect() {
    if (!isStopped) {
      reconnectTimer = setTimeout(start, RECONNECT_DELAY_MS);
    }
  }

  function handleConnectionLoss(client, error) {
    // One lost connection can emit several errors.
    if (client !== listeningClient) {
      return;
    }
    logger.warn({ err: error }, 'Feed listener lost its database connection');
    listeningClient = undefined;
    client.end();
    onDisconnect();
    scheduleReconnect();
  }

  async function connectClient() {
    const client = createDedicatedClient({
      databaseUrl,
      applicationName: LISTENER_APPLICATION_NAME,
    });
    client.on('error', (error) => handleConnectionLoss(client, error));
    try {
      await client.connect();
      await listenForNotifications(client, onNotification);
      listeningClient = client;
    } catch (error) {
      logger.warn({ err: error }, 'Feed listener cannot connect to the database');
      client.end();
      scheduleReconnect();
    }
  }

  /** Resolves after one connection attempt, whether or not it succeeded. */
  function start() {
    connectionAttempt = connectClient();
    return connectionAttempt;
  }

  /** The connection is otherwise idle, so only a query detects a silent network failure. */
  function checkConnection() {
    const client = listeningClient;
    if (client) {
      pingDatabase(client).catch((error) => handleConnectionLoss(client, error));
    }
  }

  async function stop() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await connectionAttempt;
    await listeningClient?.end();
  }

  return {
    start,
    checkConnection,
    stop,
    isListening: () => !isStopped && Boolean(listeningClient),
  };
}
