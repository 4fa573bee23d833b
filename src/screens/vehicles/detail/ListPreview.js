import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconRow from '../../../components/IconRow';
import QueryStatus from '../../../components/QueryStatus';
import SectionTitle from '../../../components/SectionTitle';

export const PREVIEW_ITEM_COUNT = 3;

function PreviewItems({ query, emptyText, renderItem }) {
  if (query.isPending && query.isPaused) {
    return <IconRow icon="cloud-off" text="This will load when you reconnect." />;
  }
  if (!query.data) {
    return <QueryStatus query={query} />;
  }
  if (query.data.length === 0) {
    return <AppText variant="detail">{emptyText}</AppText>;
  }
  return query.data.slice(0, PREVIEW_ITEM_COUNT).map(renderItem);
}

/** A section with the first items of a usePagedQuery result. onOpenList opens all of them. */
export default function ListPreview({ title, query, emptyText, renderItem, onOpenList }) {
  return (
    <>
      <SectionTitle title={title}>
        {query.data?.length > 0 && (
          <Button
            label="See all"
            accessibilityLabel={`See all: ${title}`}
            variant="text"
            onPress={onOpenList}
          />
        )}
      </SectionTitle>
      <PreviewItems query={query} emptyText={emptyText} renderItem={renderItem} />
    </>
  );
}
