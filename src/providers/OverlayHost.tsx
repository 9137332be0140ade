import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {View} from 'react-native';
import {Portal} from 'react-native-paper';

const OpenIdsContext = createContext<string[]>([]);
const SetOpenIdsContext = createContext<Dispatch<
  SetStateAction<string[]>
> | null>(null);

/**
 * Where sheets and dialogs are drawn, over the screens and the tab bar. They
 * are not native modals, because iOS refuses to open the camera, the share
 * sheet or a second modal while one is still closing.
 */
export function OverlayHost({children}: {children: ReactNode}): ReactNode {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <SetOpenIdsContext value={setOpenIds}>
      <OpenIdsContext value={openIds}>
        <Portal.Host>
          <View
            aria-hidden={openIds.length > 0}
            collapsable={false}
            className="flex-1">
            {children}
          </View>
        </Portal.Host>
      </OpenIdsContext>
    </SetOpenIdsContext>
  );
}

export function useHasOverlay(): boolean {
  return use(OpenIdsContext).length > 0;
}

/** Counts the caller as an open overlay, and tells whether it is the top one. */
export function useIsTopOverlay(): boolean {
  const id = useId();
  const setOpenIds = use(SetOpenIdsContext);
  useEffect(() => {
    setOpenIds?.(ids => [...ids, id]);
    return () => setOpenIds?.(ids => ids.filter(other => other !== id));
  }, [id, setOpenIds]);
  return use(OpenIdsContext).at(-1) === id;
}
