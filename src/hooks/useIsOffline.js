import { useStore } from 'zustand';

import { useServices } from './useServices';
import { selectIsOffline } from '../store/networkStore';

export function useIsOffline() {
  return useStore(useServices().networkStore, selectIsOffline);
}
