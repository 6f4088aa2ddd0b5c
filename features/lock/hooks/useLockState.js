// The state of the lock store of deps.
import { useStore } from 'zustand';
import { getLockStore } from '../services/lockState';

export default function useLockState(deps) {
  return useStore(getLockStore(deps));
}
