import Svg, { Path } from 'react-native-svg';
import { LOGO_PATH, LOGO_VIEW_BOX } from '../../assets/logoShape';

export default function Logo({ size, color }) {
  return (
    <Svg width={size} height={size} viewBox={LOGO_VIEW_BOX} aria-hidden>
      <Path d={LOGO_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
