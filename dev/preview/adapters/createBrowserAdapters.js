import createFileStore from './createFileStore';
import DatePicker from './DatePicker';
import showSystemDialog from './showSystemDialog';
import { saveToDownloads } from './temporaryFiles';

const TOKENS_STORAGE_KEY = 'rigwalk-preview-tokens';

const tokenStore = {
  readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_STORAGE_KEY)),
  writeTokens: async (tokens) => localStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(TOKENS_STORAGE_KEY),
};

const shareSheet = {
  async shareText(message) {
    await showSystemDialog({ title: 'Share', message, confirmLabel: 'Done' });
  },
  async shareFile({ uri }) {
    saveToDownloads(uri);
  },
};

const confirmationDialog = {
  requestConfirmation: ({ cancelLabel = 'Cancel', ...options }) =>
    showSystemDialog({ role: 'alertdialog', cancelLabel, ...options }),
};

const systemSettings = {
  async openSettings() {
    await showSystemDialog({
      title: 'System settings',
      message: 'In a browser, change permissions from the icon beside the address.',
      confirmLabel: 'OK',
    });
  },
};

const socket = {
  // A browser cannot set headers on a WebSocket. The development API reads this subprotocol list.
  openSocket: (url, accessToken) => new WebSocket(url, ['bearer', accessToken]),
};

/** Returns a browser stand-in for each adapter in src/platform. */
export default async function createBrowserAdapters() {
  return {
    tokenStore,
    fileStore: await createFileStore(),
    shareSheet,
    confirmationDialog,
    DatePicker,
    systemSettings,
    socket,
  };
}
