import { useContext } from 'react';

export default function useRequiredContext(context, providerName) {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`This hook requires a ${providerName} ancestor`);
  }
  return value;
}
