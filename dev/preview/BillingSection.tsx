import type {ReactElement} from 'react';
import type {PurchaseResult} from '../../src/services/billing';
import type {PreviewHandle} from './previewHandle';

const PURCHASE_STATUSES: PurchaseResult['status'][] = [
  'purchased',
  'cancelled',
  'refused',
  'pending',
];

/** The panel's controls for the fake store. */
export function BillingSection({
  preview,
}: {
  preview: PreviewHandle;
}): ReactElement {
  const {billing} = preview.services;

  function refundPurchases(): void {
    preview.store
      .getState()
      .entitlement.forEach(({id}) => billing.refundPurchase(id));
  }

  return (
    <fieldset>
      <legend>Store</legend>
      <label>
        next purchase
        <select
          onChange={event => {
            billing.purchaseStatus =
              PURCHASE_STATUSES[event.target.selectedIndex];
          }}>
          {PURCHASE_STATUSES.map(status => (
            <option key={status}>{status}</option>
          ))}
        </select>
      </label>
      <button onClick={() => billing.approvePendingPurchase()}>
        Approve the pending purchase
      </button>
      <button onClick={refundPurchases}>Refund every purchase</button>
    </fieldset>
  );
}
