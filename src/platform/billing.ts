import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createBilling } from '@/src/plans/createBilling';
import { appStorefront, playStorefront } from '@/src/plans/phoneStorefronts';
import { testStorefront } from '@/src/plans/testStorefront';
import type { Billing } from './billing.types';
import type { AppStoreBridge, PlayBridge } from './storeBridge.types';

/** Null unless the app was built with STORE_BRIDGE=1. */
const bridge = requireOptionalNativeModule<AppStoreBridge & PlayBridge>('StoreBridge');
const phoneStorefronts = bridge
  ? [Platform.OS === 'ios' ? appStorefront(bridge) : playStorefront(bridge)]
  : [];

export const billing: Billing = createBilling([...phoneStorefronts, testStorefront]);
