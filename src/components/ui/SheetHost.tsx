import { PortalProvider } from '@gorhom/portal';
import { createContext, useEffect, useState, type Dispatch, type PropsWithChildren, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

const ModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws every sheet above `children`, tab bar included. Sheet content sees only the contexts above this host. */
export function SheetHost({ children }: PropsWithChildren) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext value={setModalCount}>
      <View collapsable={false} style={styles.fill}>
        <PortalProvider>
          <View collapsable={false} aria-hidden={modalCount > 0} style={styles.fill}>
            {children}
          </View>
        </PortalProvider>
      </View>
    </ModalCountContext>
  );
}

/** While `isActive`, hides the screens below the sheets from screen readers. */
export function useModalAccessibility(isActive: boolean): void {
  const setModalCount = useRequiredContext(ModalCountContext, 'SheetHost');
  useEffect(() => {
    if (!isActive) return;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isActive, setModalCount]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
