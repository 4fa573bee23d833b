import Notice from './Notice';

export default function OpenDefectNotice() {
  return (
    <Notice
      severity="error"
      icon="warning"
      title="This vehicle has an open defect"
      message="Don't drive it until the office signs that it is repaired or needs no repair. You can still inspect it."
    />
  );
}
