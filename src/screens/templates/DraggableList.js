import { useEffect, useRef, useState } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';

// At the default of 0, the drag gesture takes every touch and the list does not scroll.
const ACTIVATION_DISTANCE = 10;
// onDragEnd waits for this spring to settle, so it is stiffer than the default.
const DROP_ANIMATION_CONFIG = { stiffness: 400, energyThreshold: 1e-4 };
const AUTOSCROLL_THRESHOLD = 30;
// The first frame of a drag uses the scroll offset of the previous drag. That puts the row at an
// edge of the list, where it would start an autoscroll.
const AUTOSCROLL_DELAY_MS = 200;

function getRowId(row) {
  return row.id;
}

/**
 * A DraggableFlatList that calls onMove(fromIndex, toIndex) after a drop.
 *
 * The scroll gesture cancels the drag gesture when it activates first, and DraggableFlatList then
 * keeps the row lifted and the list locked. So a drag disables the scroll gesture, and a scroll
 * that has begun anyway releases the row.
 */
export default function DraggableList({ onMove, onScrollBeginDrag, ...listProps }) {
  const [isDragging, setIsDragging] = useState(false);
  const [canAutoscroll, setCanAutoscroll] = useState(false);
  const animatedValuesRef = useRef(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setCanAutoscroll(isDragging), AUTOSCROLL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isDragging]);

  return (
    <DraggableFlatList
      testID="draggable-list"
      keyExtractor={getRowId}
      activationDistance={ACTIVATION_DISTANCE}
      animationConfig={DROP_ANIMATION_CONFIG}
      autoscrollThreshold={canAutoscroll ? AUTOSCROLL_THRESHOLD : -Infinity}
      enabled={!isDragging}
      onAnimValInit={(animatedValues) => {
        animatedValuesRef.current = animatedValues;
      }}
      onDragBegin={() => setIsDragging(true)}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        setCanAutoscroll(false);
        if (from !== to) {
          onMove(from, to);
        }
      }}
      onScrollBeginDrag={() => {
        animatedValuesRef.current.isTouchActiveNative.set(false);
        onScrollBeginDrag?.();
      }}
      {...listProps}
    />
  );
}
