// Reads the stored lock and starts the background timeout.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { startAutoLock } from '../services/autoLock';
import { getLockStore, loadLock } from '../services/lockState';

/** Returns true once the first read has ended. */
export default function useLockStartup(adapters) {
  useEffect(() => {
    startAutoLock(adapters);
    loadLock(adapters);
  }, [adapters]);
  return useStore(getLockStore(adapters), (state) => state.status !== 'Loading');
}
