import { ITEM_RESULT } from '@rigwalk/common';
import {
  BLOCKED_UPLOAD_STATUSES,
  RECORD_STATUS,
  SETTLED_UPLOAD_STATUSES,
} from '../constants/localStatuses';
import { listAnsweredItems } from './formItems';
import listReportPhotos from './listReportPhotos';
import { formatCount } from './textFormats';

const DEFECT_INSTRUCTION = 'Tell the office before anyone drives this vehicle.';

function hasDefect(record) {
  return listAnsweredItems(record.values).some((item) => item.result === ITEM_RESULT.DEFECT);
}

function describeFailedReport(record) {
  const defectWarning = hasDefect(record)
    ? `\nThe office has not seen this report's defect yet. ${DEFECT_INSTRUCTION}`
    : '';
  return {
    severity: 'error',
    title: 'Not sent. Fix it and sign again',
    message: record.failure_message + defectWarning,
  };
}

function describeUnsentReport(record) {
  const message = 'It is saved on this phone and sends when Rigwalk is open and has a connection.';
  if (hasDefect(record)) {
    return {
      severity: 'warning',
      title: 'The office has not seen this yet',
      message: `This report lists a defect. ${DEFECT_INSTRUCTION} ${message}`,
    };
  }
  return { severity: 'warning', title: 'Waiting to send', message };
}

function describeUnsentPhotos(record) {
  const photos = listReportPhotos(record).filter(
    ({ status }) => !SETTLED_UPLOAD_STATUSES.includes(status),
  );
  if (photos.some(({ status }) => BLOCKED_UPLOAD_STATUSES.includes(status))) {
    return {
      severity: 'error',
      title: "A photo can't be sent",
      message: 'The office has your report. Replace the photo below, or finish without it.',
    };
  }
  return {
    severity: 'warning',
    title: `${formatCount(photos.length, 'photo')} still to send`,
    message: 'The office has your report. Photos send when Rigwalk is open and has a connection.',
  };
}

/** Returns the props of a Notice that tells the driver what a signed local record is waiting for. */
export default function describeDelivery(record) {
  if (record.status === RECORD_STATUS.FAILED) {
    return describeFailedReport(record);
  }
  return record.is_report_stored ? describeUnsentPhotos(record) : describeUnsentReport(record);
}
