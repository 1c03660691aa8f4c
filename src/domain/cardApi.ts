import {z} from 'zod';

/** The most ids that one `GET /prices` takes. They fit the 8 KB that proxies allow an address. */
export const PRICE_BATCH_LIMIT = 200;

/** `GET /catalogue/version`. `sha256` and `bytes` describe the file before any compression. */
export const catalogueVersionSchema = z.object({
  version: z.string().min(1),
  updatedAt: z.iso.datetime(),
  schema: z.int(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  bytes: z.int().positive(),
  sample: z.boolean(),
});
export type CatalogueVersion = z.infer<typeof catalogueVersionSchema>;

/** `GET /cards/:id/rulings`, oldest first. */
export const rulingsSchema = z.array(z.object({publishedAt: z.iso.date(), comment: z.string()}));
export type Ruling = z.infer<typeof rulingsSchema>[number];

const dollarsSchema = z.number().nonnegative().nullable();

/** `GET /prices?ids=a,b`. An id that the server does not know is left out. */
export const quotesSchema = z.array(
  z.object({
    id: z.string(),
    priceUsd: dollarsSchema,
    priceUsdFoil: dollarsSchema,
    asOf: z.iso.date(),
  }),
);
export type Quote = z.infer<typeof quotesSchema>[number];
