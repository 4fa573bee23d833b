import { useRef, useState } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useSharedValue } from 'react-native-reanimated';

// At the default of 0, the drag gesture takes every touch and the list does not scroll.
const ACTIVATION_DISTANCE = 10;
// onDragEnd waits for this spring to settle, so it is stiffer than the default.
const DROP_ANIMATION_CONFIG = { stiffness: 400, energyThreshold: 1e-4 };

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
export default function DraggableList({ onMove, ...listProps }) {
  const [isDragging, setIsDragging] = useState(false);
  const animatedValuesRef = useRef(null);
  const scrollCorrection = useSharedValue(0);

  function beginDrag() {
    // In its first frame, a drag counts all scrolling since the previous drag as movement, which
    // starts an autoscroll. The list adds the change of outerScrollOffset, so this cancels it.
    scrollCorrection.set(-animatedValuesRef.current.scrollOffset.get());
    setIsDragging(true);
  }

  return (
    <DraggableFlatList
      testID="draggable-list"
      keyExtractor={getRowId}
      activationDistance={ACTIVATION_DISTANCE}
      animationConfig={DROP_ANIMATION_CONFIG}
      outerScrollOffset={scrollCorrection}
      enabled={!isDragging}
      onAnimValInit={(animatedValues) => {
        animatedValuesRef.current = animatedValues;
      }}
      onDragBegin={beginDrag}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        if (from !== to) {
          onMove(from, to);
        }
      }}
      onScrollBeginDrag={() => animatedValuesRef.current.isTouchActiveNative.set(false)}
      {...listProps}
    />
  );
}
