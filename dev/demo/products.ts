import type { ApiClient } from '@island-ride/core/api';
import { uploadDrawing } from './pictures';
import { DEMO_PRODUCTS } from './productCatalogue';

/** Adds those that are missing. `api` is an operator's. */
export async function addDemoProducts(api: ApiClient): Promise<void> {
  const { products } = api.store.console;
  const present = new Set((await products.list({ limit: 100 })).items.map(({ name }) => name));
  const pictured = await Promise.all(
    DEMO_PRODUCTS.filter(({ name }) => !present.has(name)).map(async ({ draw, ...product }) => ({
      ...product,
      photoUrl: await uploadDrawing(api, draw()),
    })),
  );
  // The newest is listed first.
  for (const product of pictured.reverse()) await products.create(product);
}
