import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the entry point's adapters, with the services that are built on them. */
export const useAdapters = () => useContext(AdaptersContext);
