import { createContext } from 'react';

/** True for a screen above the tab bar, which has the menu and no way back. */
export const InTabsContext = createContext(false);
