export interface Customer {
  id: string;
  name: string;
  /** National digits for a domestic number, E.164 for a foreign one. */
  phone: string | null;
  note: string | null;
  createdAt: number;
  deletedAt: number | null;
  mergedIntoId: string | null;
}

export interface CustomerSummary extends Pick<Customer, 'id' | 'name' | 'phone'> {
  /** Orders that are neither cancelled nor deleted. */
  orderCount: number;
  outstandingAmount: number;
}
