import Button from '../../components/Button';
import { usePlatform } from '../../context/PlatformContext';
import useAsyncAction from '../../hooks/useAsyncAction';

export default function ShareButton({ message, ...buttonProps }) {
  const { shareSheet } = usePlatform();
  const [shareMessage] = useAsyncAction(() => shareSheet.shareText(message));

  return <Button icon="share" onPress={shareMessage} {...buttonProps} />;
}
