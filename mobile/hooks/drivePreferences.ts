import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_SORTING, type Sorting } from '@/lib/drive/sorting';

interface DrivePreferences {
  sorting: Sorting;
  isGrid: boolean;
}

export const useDrivePreferences = create(
  persist<DrivePreferences>(() => ({ sorting: DEFAULT_SORTING, isGrid: false }), {
    name: 'kastl.drivePreferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
