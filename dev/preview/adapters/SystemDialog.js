import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

/** A modal in the style of a phone's system alert. Without cancelLabel it has one button. */
export default function SystemDialog({
  role,
  title,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}) {
  const dialogRef = useRef(null);

  useEffect(() => {
    dialogRef.current.showModal();
  }, []);

  function handleSubmit(event) {
    event.preventDefault();
    onConfirm();
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      className="system-dialog"
      role={role}
      aria-label={title}
      onClose={() => onCancel()}
    >
      <form onSubmit={handleSubmit}>
        <section>
          <h2>{title}</h2>
          {children}
        </section>
        <footer>
          {cancelLabel && (
            <button type="button" onClick={() => onCancel()}>
              {cancelLabel}
            </button>
          )}
          <button type="submit" data-destructive={isDestructive}>
            {confirmLabel}
          </button>
        </footer>
      </form>
    </dialog>,
    document.body,
  );
}
