import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Offer } from '../domain/purchase/purchaseState';
import { isBackendError } from '../services/backendClient';
import { BillingError } from '../services/billing';
import type { Services } from '../services/services';

export interface OfferStore extends StoreApi<Offer> {
  /** Also contacts the backend, so that nobody pays while the pack cannot be delivered. */
  loadOffer(): Promise<void>;
}

function createFailedOffer(cause: unknown): Offer {
  if (cause instanceof BillingError) {
    const reason = cause.reason === 'unavailable' ? 'billingUnavailable' : 'marketplace';
    return { status: 'failed', reason, cause };
  }
  const reason = isBackendError(cause, 'network') ? 'network' : 'server';
  return { status: 'failed', reason, cause };
}

export function createOfferStore(
  services: Pick<Services, 'backendClient' | 'billing'>,
): OfferStore {
  const store = createStore<Offer>(() => ({ status: 'loading' }));
  const setOffer = (offer: Offer): void => store.setState(offer, true);
  return {
    ...store,
    async loadOffer() {
      setOffer({ status: 'loading' });
      try {
        await services.backendClient.getPackCatalog();
        setOffer({ status: 'ready', price: await services.billing.getPrice() });
      } catch (error) {
        setOffer(createFailedOffer(error));
      }
    },
  };
}
