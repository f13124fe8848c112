/** An expected refusal that ends in the foreground: a locked iPhone, or a background read without its permission. */
export class HealthStoreInaccessibleError extends Error {
  override name = 'HealthStoreInaccessibleError';
}
