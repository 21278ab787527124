import { Image } from 'expo-image';

import markImage from '../../assets/splash-icon.png';

export const AppMark = ({ size }) => (
  <Image source={markImage} accessibilityLabel="" style={{ width: size, height: size }} />
);
