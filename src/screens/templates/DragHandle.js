import IconButton from '../../components/IconButton';

/** name is the item or section that the handle moves. */
export default function DragHandle({ name, isDragging, onDragStart }) {
  return (
    <IconButton
      icon="drag-indicator"
      accessibilityLabel={`Drag ${name}`}
      aria-busy={isDragging}
      onPressIn={onDragStart}
    />
  );
}
