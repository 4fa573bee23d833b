import * as confirmationDialog from './confirmationDialog';
import DatePicker from './DatePicker';
import * as fileStore from './fileStore';
import * as shareSheet from './shareSheet';
import * as socket from './socket';
import * as systemSettings from './systemSettings';
import * as tokenStore from './tokenStore';

export default {
  confirmationDialog,
  DatePicker,
  fileStore,
  shareSheet,
  socket,
  systemSettings,
  tokenStore,
};
