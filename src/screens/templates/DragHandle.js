import IconButton from '../../components/IconButton';

/** name is the item or section that the handle moves. */
export default function DragHandle({ name, onDragStart }) {
  return (
    <IconButton icon="drag-indicator" accessibilityLabel={`Drag ${name}`} onPressIn={onDragStart} />
  );
}
