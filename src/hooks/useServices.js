import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** @returns {ReturnType<import('../createServices').createServices>} */
export function useServices() {
  return useContext(ServicesContext);
}
