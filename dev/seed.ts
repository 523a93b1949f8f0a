import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Session } from '@/lib/schemas';
import { encodeValue } from '@/lib/storage/serialization';
import { UNLOCK_PRODUCT_ID } from '@/services/BillingService';
import type { InstallMarker } from '@/services/InstallMarker';
import { createRepository } from '@/services/storage/repository';

export async function logIsEmpty() {
  return !(await AsyncStorage.getAllKeys()).some((key) => key.startsWith('log/'));
}

/** Writes whole months, which is far quicker than saving each session. */
export async function seedLog(sessions: Session[]) {
  const months: Record<string, Session[]> = {};
  for (const session of sessions) (months[session.localDate.slice(0, 7)] ??= []).push(session);
  for (const [month, held] of Object.entries(months)) {
    await AsyncStorage.setItem(`log/${month}`, encodeValue(held));
  }
}

export function seedUnlock(installMarker: InstallMarker) {
  return createRepository(installMarker, () => undefined).entitlement.patch({
    unlocked: true,
    productId: UNLOCK_PRODUCT_ID,
    verifiedAt: new Date().toISOString(),
  });
}
