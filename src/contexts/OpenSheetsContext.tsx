import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';

/** The ids of the open sheets, from bottom to top. */
type OpenSheetsState = [string[], Dispatch<SetStateAction<string[]>>];

const OpenSheetsContext = createContext<OpenSheetsState | null>(null);

export function OpenSheetsProvider({ children }: PropsWithChildren): ReactElement {
  const state = useState<string[]>([]);
  return <OpenSheetsContext value={state}>{children}</OpenSheetsContext>;
}

function useOpenSheets(): OpenSheetsState {
  const state = useContext(OpenSheetsContext);
  if (!state) throw new Error('useOpenSheets must be called below OpenSheetsProvider');
  return state;
}

export function useHasOpenSheet(): boolean {
  const [sheetIds] = useOpenSheets();
  return sheetIds.length > 0;
}

/** Registers an open sheet while the caller is mounted. Returns false while another covers it. */
export function useIsTopSheet(): boolean {
  const sheetId = useId();
  const [sheetIds, setSheetIds] = useOpenSheets();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return sheetIds.at(-1) === sheetId;
}
