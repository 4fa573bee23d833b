import { createContext } from 'react';
import useRequiredContext from './useRequiredContext';

const PlatformContext = createContext(null);

export function PlatformProvider({ adapters, children }) {
  return <PlatformContext value={adapters}>{children}</PlatformContext>;
}

export function usePlatform() {
  return useRequiredContext(PlatformContext, 'PlatformProvider');
}
