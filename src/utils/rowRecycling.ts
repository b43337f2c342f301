import { Platform } from 'react-native';

interface Row {
  kind: string;
  key: string;
}

/** FlashList props. In a browser, Tab follows the order of the elements, which recycling would shuffle. */
export const ROW_RECYCLING =
  Platform.OS === 'web'
    ? { getItemType: (row: Row) => row.key, maxItemsInRecyclePool: 0 }
    : { getItemType: (row: Row) => row.kind };
