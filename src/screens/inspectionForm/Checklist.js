import { Fragment, memo, useDeferredValue } from 'react';
import SectionTitle from '../../components/SectionTitle';
import ChecklistItem from './ChecklistItem';

const INITIAL_ITEM_COUNT = 12;

/** items gives only the ids and sections. Each ChecklistItem reads its own value from the form. */
function Checklist({ items, ...itemProps }) {
  // A long checklist opens with its first items and renders the others in the background.
  const itemCount = useDeferredValue(items.length, INITIAL_ITEM_COUNT);

  return items.slice(0, itemCount).map(({ id, section }, index) => (
    <Fragment key={id}>
      {section !== items[index - 1]?.section && <SectionTitle title={section} hasRule />}
      <ChecklistItem path={`checklist_items.${index}`} {...itemProps} />
    </Fragment>
  ));
}

export default memo(Checklist);
