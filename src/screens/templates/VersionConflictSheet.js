import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SheetScrollView from '../../components/SheetScrollView';
import { formatCount } from '../../utils/textFormats';

function describeLatestTemplate({ name, archived, version, items }) {
  return archived
    ? `“${name}” was archived while you were editing. Replacing it also restores it.`
    : `Version ${version} of “${name}”, with ${formatCount(items.length, 'item')}, was saved while you were editing.`;
}

export default function VersionConflictSheet({ latestTemplate, onSaveCopy, onReplace, onClose }) {
  return (
    <BottomSheet title="This template has changed" onClose={onClose}>
      <SheetScrollView>
        <Notice severity="warning" message={describeLatestTemplate(latestTemplate)} />
        <AppText>
          Your changes are not saved yet. Save them as a copy to keep both, or replace the other
          changes with yours.
        </AppText>
        <Button label="Save as a copy" onPress={onSaveCopy} />
        <Button label="Replace with my changes" variant="outline" onPress={onReplace} />
        <Button label="Keep editing" variant="text" onPress={onClose} />
      </SheetScrollView>
    </BottomSheet>
  );
}
