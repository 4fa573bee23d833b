import QueryStatus from '../../components/QueryStatus';
import RetryNotice from '../../components/RetryNotice';
import Screen from '../../components/Screen';
import useInspection from '../../hooks/useInspection';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import DeliveryNotice from './DeliveryNotice';
import InspectionActions from './InspectionActions';
import InspectionReport from './InspectionReport';
import InspectionSummaryCard from './InspectionSummaryCard';
import ReceiptActions from './ReceiptActions';

export default function InspectionDetailScreen({ route }) {
  const { inspectionId, isReceipt = false } = route.params;
  const { inspection, isOnServer, query } = useInspection(inspectionId);
  const refreshProps = usePullToRefresh(query.refetch);
  const title = isReceipt ? 'Receipt' : 'Inspection';

  if (!inspection) {
    return (
      <Screen title={title}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const inspectionActions = (
    <InspectionActions inspection={inspection} isOnServer={isOnServer} isReceipt={isReceipt} />
  );
  const header = (
    <>
      <DeliveryNotice inspectionId={inspectionId} isReceipt={isReceipt} />
      {query.isRefetchError && !isReceipt && (
        <RetryNotice
          title="This may be out of date"
          error={query.error}
          onRetry={refreshProps.onRefresh}
        />
      )}
      <InspectionSummaryCard inspection={inspection} />
      {isReceipt && inspectionActions}
    </>
  );

  return (
    <Screen
      title={title}
      actionBar={isReceipt ? <ReceiptActions inspection={inspection} /> : inspectionActions}
    >
      <InspectionReport
        inspection={inspection}
        isOnServer={isOnServer}
        header={header}
        {...refreshProps}
      />
    </Screen>
  );
}
