import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import QueryStatus from '../../../components/QueryStatus';
import SectionTitle from '../../../components/SectionTitle';

export const PREVIEW_ITEM_COUNT = 3;

/** A section with the first items of a usePagedQuery result. onOpenList opens all of them. */
export default function ListPreview({ title, query, emptyText, renderItem, onOpenList }) {
  const items = query.data?.slice(0, PREVIEW_ITEM_COUNT);

  return (
    <>
      <SectionTitle title={title}>
        {items?.length > 0 && (
          <Button
            label="See all"
            accessibilityLabel={`See all: ${title}`}
            variant="text"
            onPress={onOpenList}
          />
        )}
      </SectionTitle>
      {items ? items.map(renderItem) : <QueryStatus query={query} />}
      {items?.length === 0 && <AppText variant="detail">{emptyText}</AppText>}
    </>
  );
}
