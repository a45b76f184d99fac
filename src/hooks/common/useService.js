import { use } from 'react';
import { ServicesContext } from '../../context/ShopProvider.js';

// { store, clock, newId, device, settings, use } of the open shop.
export const useServices = () => use(ServicesContext);

export const useService = (factory) => useServices().use(factory);
