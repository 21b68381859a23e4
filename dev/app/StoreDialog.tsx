import { type ComponentType, createRef, useImperativeHandle, useState } from 'react';
import { Button, Modal, StyleSheet, Text, View } from 'react-native';

import { corner, space } from '@/design/metrics';
import { lightPalette } from '@/design/palette';

const OUTCOMES = [
  { outcome: 'bought', label: 'Pay' },
  { outcome: 'lapsed', label: 'Pay, and lapse in a minute' },
  { outcome: 'interrupted', label: 'Pay, and lose the reply (to try Restore)' },
  { outcome: 'failed', label: 'Decline the card' },
  { outcome: 'cancelled', label: 'Cancel the purchase' },
] as const;

type PurchaseOutcome = (typeof OUTCOMES)[number]['outcome'];

interface OutcomeRequest {
  resolve(outcome: PurchaseOutcome): void;
}

const dialogRef = createRef<{ openDialog(request: OutcomeRequest): void }>();

export function requestPurchaseOutcome(): Promise<PurchaseOutcome> {
  return new Promise((resolve) => dialogRef.current?.openDialog({ resolve }));
}

/** Stands in for a store's payment sheet, so it is outside the app's providers and uses plain controls. */
function StoreDialog() {
  const [request, setRequest] = useState<OutcomeRequest | null>(null);
  useImperativeHandle(dialogRef, () => ({ openDialog: setRequest }));
  if (!request) return null;

  function selectOutcome(outcome: PurchaseOutcome): void {
    request?.resolve(outcome);
    setRequest(null);
  }

  return (
    <Modal transparent onRequestClose={() => selectOutcome('cancelled')}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>Stand-in store</Text>
          {OUTCOMES.map(({ outcome, label }) => (
            <Button
              key={outcome}
              title={label}
              color={lightPalette.accent}
              onPress={() => selectOutcome(outcome)}
            />
          ))}
        </View>
      </View>
    </Modal>
  );
}

export function withStoreDialog(App: ComponentType): ComponentType {
  return function AppWithStoreDialog() {
    return (
      <>
        <App />
        <StoreDialog />
      </>
    );
  };
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: space.xl, backgroundColor: lightPalette.backdrop },
  dialog: { gap: space.md, padding: space.lg, borderRadius: corner.xl, backgroundColor: lightPalette.card },
  title: { fontSize: 18, fontWeight: 'bold', color: lightPalette.text },
});
