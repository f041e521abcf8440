import { PortalProvider } from '@gorhom/portal';
import { createContext, useEffect, useMemo, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

interface OpenSheet {
  isModal: boolean;
}

interface SheetRegistry {
  openSheets: OpenSheet[];
  setOpenSheets: Dispatch<SetStateAction<OpenSheet[]>>;
}

const SheetRegistryContext = createContext<SheetRegistry | null>(null);

/** Draws every sheet above `children` and below `overlay`. Sheet content sees only the contexts above this host. */
export function SheetHost({ overlay, children }: { overlay: ReactNode; children: ReactNode }) {
  const [openSheets, setOpenSheets] = useState<OpenSheet[]>([]);
  const registry = useMemo(() => ({ openSheets, setOpenSheets }), [openSheets]);
  return (
    <SheetRegistryContext value={registry}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={openSheets.some((sheet) => sheet.isModal)} style={styles.screens}>
          {children}
        </View>
      </PortalProvider>
      {overlay}
    </SheetRegistryContext>
  );
}

/** Lists a sheet with the host while it is open, so that a modal one hides the screens from screen readers. */
export function useSheetRegistration({ isOpen, isModal }: { isOpen: boolean; isModal: boolean }): void {
  const { setOpenSheets } = useRequiredContext(SheetRegistryContext, 'SheetHost');
  useEffect(() => {
    if (!isOpen) return;
    const sheet = { isModal };
    setOpenSheets((sheets) => [...sheets, sheet]);
    return () => setOpenSheets((sheets) => sheets.filter((otherSheet) => otherSheet !== sheet));
  }, [isOpen, isModal, setOpenSheets]);
}

export function useHasOpenSheet(): boolean {
  return useRequiredContext(SheetRegistryContext, 'SheetHost').openSheets.length > 0;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
