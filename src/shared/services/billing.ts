export interface Product {
  id: string;
  /** As the store writes it, with its currency. */
  price: string;
}

/** The store's proof that the user owns a product. */
export interface Entitlement {
  productId: string;
  receipt: string;
}

/** Each call rejects when the store fails. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Null when the user cancels. */
  purchase(productId: string): Promise<Entitlement | null>;
  /** Null when the user owns nothing. */
  restore(): Promise<Entitlement | null>;
}
