import { createRoot } from 'react-dom/client';
import SystemDialog from './SystemDialog';

/** Shows a SystemDialog outside the app's component tree and resolves to whether it was confirmed. */
export default async function showSystemDialog({ message, ...dialogProps }) {
  const root = createRoot(document.createElement('div'));
  const isConfirmed = await new Promise((resolve) => {
    root.render(
      <SystemDialog
        {...dialogProps}
        onConfirm={() => resolve(true)}
        onCancel={() => resolve(false)}
      >
        {message && <div>{message}</div>}
      </SystemDialog>,
    );
  });
  root.unmount();
  return isConfirmed;
}
