// Replaces RCTNetworking, the native module under React Native's XMLHttpRequest.

import { DeviceEventEmitter, NativeModules } from 'react-native';
import { runNativeCall } from './appProcess';
import encodeRequestBody from './encodeRequestBody';
import { sendHttpRequest } from './http';

const abortControllersByRequestId = new Map();

function emitEvent(eventName, ...values) {
  DeviceEventEmitter.emit(eventName, values);
}

function emitResponse(requestId, { url, responseType, sentByteCount }, response) {
  if (sentByteCount > 0) {
    emitEvent('didSendNetworkData', requestId, sentByteCount, sentByteCount);
  }
  const responseText = response.bytes.toString(responseType === 'base64' ? 'base64' : 'utf8');
  emitEvent('didReceiveNetworkResponse', requestId, response.status, response.headers, url);
  if (response.isTruncated) {
    emitEvent('didCompleteNetworkResponse', requestId, 'unexpected end of stream', false);
    return;
  }
  emitEvent('didReceiveNetworkData', requestId, responseText);
  emitEvent('didCompleteNetworkResponse', requestId, '', false);
}

function sendRequest(
  method,
  _trackingName,
  url,
  headers,
  data,
  responseType,
  _incrementalUpdates,
  timeoutMs,
  onRequestCreated,
) {
  const requestId = abortControllersByRequestId.size + 1;
  const abortController = new AbortController();
  abortControllersByRequestId.set(requestId, abortController);
  onRequestCreated(requestId);

  let sentByteCount;
  runNativeCall(() => {
    const content = encodeRequestBody(data, headers);
    sentByteCount = content.bytes?.length;
    return sendHttpRequest({ method, url, timeoutMs, signal: abortController.signal, ...content });
  }).then(
    (response) => emitResponse(requestId, { url, responseType, sentByteCount }, response),
    (error) => emitEvent('didCompleteNetworkResponse', requestId, error.message, error.isTimeout),
  );
}

export default {
  sendRequest,
  abortRequest: (requestId) => abortControllersByRequestId.get(requestId).abort(),
  addListener: (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener),
};

export function installNetworking() {
  NativeModules.FileReaderModule = {};

  // setUpXHR installs React Native's XMLHttpRequest, FormData, WebSocket and AbortController. It
  // also installs URL classes, which Expo replaces on a phone.
  const expoGlobals = { URL, URLSearchParams };
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  jest.requireActual('react-native/Libraries/Core/setUpNavigator');
  Object.assign(global, expoGlobals);

  global.fetch = async (url) => {
    const error = new Error(`The app must not call fetch, received "${url}"`);
    console.error(error);
    throw error;
  };
}
