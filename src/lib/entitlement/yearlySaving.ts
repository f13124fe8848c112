import type {PremiumPlan} from '../../../common/schemas/purchases';
import type {BillingProduct} from '../../services/billing';

const MONTHS_PER_YEAR = 12;

/** The yearly plan against twelve monthly payments, rounded down. Null if it saves nothing. */
export function getYearlySavingPercent(
  products: readonly BillingProduct[],
): number | null {
  function findPrice(plan: PremiumPlan): number | undefined {
    return products.find(product => product.plan === plan)?.price;
  }

  const monthlyPrice = findPrice('monthly');
  const yearlyPrice = findPrice('yearly');
  if (!monthlyPrice || !yearlyPrice) {
    return null;
  }
  const savingPercent = Math.floor(
    100 - (100 * yearlyPrice) / (MONTHS_PER_YEAR * monthlyPrice),
  );
  return savingPercent > 0 ? savingPercent : null;
}
