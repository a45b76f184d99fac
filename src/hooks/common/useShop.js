import { use } from 'react';
import { ShopContext } from '../../context/ShopProvider.js';

// The shop's row, or null before Shop Setup.
export const useShop = () => use(ShopContext);
