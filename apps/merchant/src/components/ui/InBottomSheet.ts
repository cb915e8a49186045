import { createContext } from 'react';

/** Apart from the sheet, so that a field elsewhere does not load the sheet's libraries. */
export const InBottomSheet = createContext(false);
