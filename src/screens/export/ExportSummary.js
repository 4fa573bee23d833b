import { formatInteger, MAX_PDF_INSPECTION_COUNT } from '@rigwalk/common';
import Button from '../../components/Button';
import IconRow from '../../components/IconRow';
import Notice from '../../components/Notice';
import { COLOR_TOKENS } from '../../constants/theme';
import useIsOnline from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount } from '../../utils/textFormats';

function WarningRow({ text }) {
  return <IconRow icon="info-outline" text={text} color={COLOR_TOKENS.warning} />;
}

/** Says what the export will contain, or why a format is unavailable. */
export default function ExportSummary({ countQuery, isRangeValid }) {
  const isOnline = useIsOnline();
  const inspectionCount = countQuery.data;

  if (!isOnline) {
    return <IconRow icon="cloud-off" text="Reconnect to export." />;
  }
  if (!isRangeValid) {
    return <WarningRow text="Change the dates to export." />;
  }
  if (countQuery.isError && !countQuery.isFetching) {
    return (
      <Notice severity="error" message={getErrorMessage(countQuery.error)}>
        <Button label="Try again" variant="outline" onPress={countQuery.refetch} />
      </Notice>
    );
  }
  if (inspectionCount === undefined) {
    return <IconRow icon="hourglass-empty" text="Counting inspections…" />;
  }
  if (inspectionCount === 0) {
    return <WarningRow text="No inspections in this range" />;
  }
  return (
    <>
      <IconRow
        icon="fact-check"
        text={`${formatCount(inspectionCount, 'inspection')} in this range`}
        color={COLOR_TOKENS.success}
      />
      {inspectionCount > MAX_PDF_INSPECTION_COUNT && (
        <WarningRow
          text={`A PDF holds up to ${formatInteger(MAX_PDF_INSPECTION_COUNT)}. Choose fewer days, a vehicle or a driver.`}
        />
      )}
    </>
  );
}
