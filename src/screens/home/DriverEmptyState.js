import EmptyState from '../../components/EmptyState';

export default function DriverEmptyState() {
  return (
    <EmptyState
      icon="fact-check"
      title="No inspections yet"
      hint="Tap Start inspection before your first trip."
    />
  );
}
