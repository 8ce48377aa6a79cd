import { createContext, use } from 'react';

type ShowSnackbar = (message: string) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('SnackbarContext has no provider');
  return showSnackbar;
}
