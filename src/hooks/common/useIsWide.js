import { useWindowDimensions } from 'react-native';
import { size } from '../../styles/theme.js';

export const useIsWide = () => useWindowDimensions().width >= size.wide;
