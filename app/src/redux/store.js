import { configureStore } from '@reduxjs/toolkit';
import board from './boardSlice';
import permits from './permitsSlice';
import { persist } from './persistence';
import queue from './queueSlice';
import session from './sessionSlice';
import ticks from './ticksSlice';

export default function createStore() {
  const store = configureStore({
    reducer: { session, board, permits, queue, ticks },
    // These development checks walk the whole board at every poll.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  persist(store);
  return store;
}
