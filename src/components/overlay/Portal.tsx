import { useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Layers in the order in which they opened; the last one is on top. */
const useLayerStore = create<{ layers: Map<string, ReactNode> }>(() => ({ layers: new Map() }));

function setLayer(layerId: string, content: ReactNode): void {
  useLayerStore.setState(({ layers }) => ({ layers: new Map(layers).set(layerId, content) }));
}

function removeLayer(layerId: string): void {
  useLayerStore.setState(({ layers }) => ({
    layers: new Map([...layers].filter(([id]) => id !== layerId)),
  }));
}

/**
 * Renders `children` in `PortalHost`, above every screen and the tab bar. React Native's `Modal` is
 * not used, because iOS cannot present a second modal or the message composer while one is in
 * transition. The children receive the host's contexts, not the caller's.
 */
export function Portal({ children }: PropsWithChildren): ReactNode {
  const layerId = useId();
  useLayoutEffect(() => setLayer(layerId, children), [layerId, children]);
  useLayoutEffect(() => () => removeLayer(layerId), [layerId]);
  return null;
}

/** Draws the open layers over `children`. Only the top one is visible to screen readers. */
export function PortalHost({ children }: PropsWithChildren): ReactNode {
  const layers = useLayerStore((state) => state.layers);
  return (
    <>
      {/* Without `collapsable={false}`, toggling `aria-hidden` would reparent the native views. */}
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          key={layerId}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
